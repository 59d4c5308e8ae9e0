import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useTransitionDuration } from '../theme/useTransitionDuration';

const THUMB_TRAVEL = 18;

const Track = styled.View<{ $isOn: boolean }>`
  width: 46px;
  padding: 3px;
  border-radius: 14px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'switchTrack']};
`;

const Thumb = styled.View`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme }) => theme.colors.onPrimary};
`;

/** The drawing of a switch. `Switch` and `SwitchRow` are the controls. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = {
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useTransitionDuration(),
  } as const;
  return (
    <Track $isOn={isOn}>
      <Animated.View style={thumbStyle}>
        <Thumb />
      </Animated.View>
    </Track>
  );
}
