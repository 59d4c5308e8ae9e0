import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useTransitionDuration } from '../theme/useTransitionDuration';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. Omit it for an indeterminate bar. */
  progress?: number;
};

const INDETERMINATE_STYLE = { width: '35%', transform: [{ translateX: '90%' }] } as const;

const SWEEP_ANIMATION = {
  animationName: {
    from: { transform: [{ translateX: '-100%' }] },
    to: { transform: [{ translateX: '290%' }] },
  },
  animationDuration: 1400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

const Track = styled.View`
  overflow: hidden;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Bar = styled.View`
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const transitionDuration = useTransitionDuration();
  const percentage = progress === undefined ? undefined : Math.round(progress * 100);
  const barStyle =
    percentage === undefined
      ? [INDETERMINATE_STYLE, !isMotionReduced && SWEEP_ANIMATION]
      : ({ width: `${percentage}%`, transitionProperty: 'width', transitionDuration } as const);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Animated.View style={barStyle}>
        <Bar />
      </Animated.View>
    </Track>
  );
}
