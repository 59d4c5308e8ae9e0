import type { ReactElement, Ref } from 'react';
import type {
  TextInput as NativeTextInput,
  TextInputProps as NativeTextInputProps,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { MAX_FONT_SCALE } from '../theme/typography';

export type TextInputHandle = NativeTextInput;

type InputVariant = 'input' | 'body';

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<TextInputHandle>;
  variant?: InputVariant;
};

const StyledInput = styled.TextInput<{ $variant: InputVariant }>`
  flex-grow: 1;
  flex-shrink: 1;
  min-width: 0px;
  min-height: ${({ theme }) => theme.touchTarget}px;
  padding: 0px;
  outline-style: solid;
  outline-width: 0px;
  font-family: ${({ theme, $variant }) => theme.typography[$variant].fontFamily};
  font-size: ${({ theme, $variant }) => theme.typography[$variant].fontSize}px;
  color: ${({ theme }) => theme.colors.text};
`;

/** A themed input with no frame. The field around it draws the frame. */
export function TextInput({ variant = 'input', ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <StyledInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      $variant={variant}
      {...props}
    />
  );
}
