import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, type TextVariant } from '../theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Defaults to the variant's colour. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

// Both serif faces default to old-style numerals.
const FONT_VARIANT: TextStyle['fontVariant'] = ['lining-nums'];

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  const variantStyle = typography[variant];
  const textStyle = {
    ...variantStyle,
    color: colors[color ?? variantStyle.color],
    fontVariant: FONT_VARIANT,
    textAlign: align,
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />
  );
}
