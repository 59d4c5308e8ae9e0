import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

type SkeletonProps = { width?: DimensionValue; height?: DimensionValue; radius?: number };

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing block that stands in for content while it loads. */
export function Skeleton({ width = '100%', height = 14, radius = 4 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const blockStyle = { width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised };
  return <Animated.View aria-hidden style={[blockStyle, !isMotionReduced && PULSE_ANIMATION]} />;
}
