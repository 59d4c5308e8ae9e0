import { type ReactElement, type ReactNode, useState } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';

export type TouchableProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.45 };

const Target = styled.Pressable`
  min-width: ${({ theme }) => theme.touchTarget}px;
  min-height: ${({ theme }) => theme.touchTarget}px;
`;

/** The base of every control: a button role by default, press feedback and a 44-point target. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <Target
      role="button"
      style={[style, isPressed && !props.disabled && PRESSED_STYLE, isDimmed && DISABLED_STYLE]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
