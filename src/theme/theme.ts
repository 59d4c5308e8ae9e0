import { type ColorName, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS, TYPOGRAPHY } from './typography';

const SHARED_TOKENS = {
  fonts: FONTS,
  typography: TYPOGRAPHY,
  radius: 6,
  gutter: 16,
  touchTarget: 44,
  maxContentWidth: 640,
  transitionDurationMs: 180,
};

export type Theme = typeof SHARED_TOKENS & { isDark: boolean; colors: Record<ColorName, string> };

export const darkTheme: Theme = { ...SHARED_TOKENS, isDark: true, colors: DARK_COLORS };

export const lightTheme: Theme = { ...SHARED_TOKENS, isDark: false, colors: LIGHT_COLORS };

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}
