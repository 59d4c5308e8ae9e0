import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, TITLE_FONT_SCALES, type TextVariant } from '../theme/typography';

type Alignment = 'left' | 'center' | 'right';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Defaults to the variant's colour. */
  color?: ColorName;
  align?: Alignment;
};

// Both serif faces default to old-style numerals.
const StyledText = styled.Text<{ $variant: TextVariant; $color?: ColorName; $align?: Alignment }>`
  font-family: ${({ theme, $variant }) => theme.typography[$variant].fontFamily};
  font-size: ${({ theme, $variant }) => theme.typography[$variant].fontSize}px;
  line-height: ${({ theme, $variant }) => theme.typography[$variant].lineHeight}px;
  font-variant: lining-nums;
  color: ${({ theme, $variant, $color }) => theme.colors[$color ?? theme.typography[$variant].color]};
  ${({ $align }) => $align && `text-align: ${$align};`}
`;

export function Text({ variant = 'body', color, align, ...props }: TextProps): ReactElement {
  return (
    <StyledText
      maxFontSizeMultiplier={TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      $variant={variant}
      $color={color}
      $align={align}
      {...props}
    />
  );
}
