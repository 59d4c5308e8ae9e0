import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { MAX_FONT_SCALE } from '../theme/typography';

export type TextInputHandle = NativeTextInput;

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<TextInputHandle>;
  variant?: 'input' | 'body';
};

/** A themed input with no frame. The field around it draws the frame and the focus indicator. */
export function TextInput({ variant = 'input', style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark, touchTarget, typography } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  const inputStyle = {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily,
    fontSize,
    color: colors.text,
  } as const;
  return (
    <NativeTextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[inputStyle, style]}
      {...props}
    />
  );
}
