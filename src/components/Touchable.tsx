import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

export type TouchableProps = Omit<PressableProps, 'children' | 'style'> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.45 };

/** The base of every control: a button role by default, press feedback and a 44-point target. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const { touchTarget } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        { minWidth: touchTarget, minHeight: touchTarget },
        style,
        pressed && PRESSED_STYLE,
        disabled && !props['aria-busy'] && DISABLED_STYLE,
      ]}
      {...props}
    />
  );
}
