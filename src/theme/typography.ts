import type { ColorName } from './colors';

/** Each value is both a file name in assets/fonts and that file's PostScript name. */
export const FONTS = {
  display: 'PlayfairDisplay-Bold',
  serif: 'EBGaramond-SemiBold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

type TextStyle = { fontFamily: string; fontSize: number; lineHeight: number; color: ColorName };

export const TYPOGRAPHY = {
  wordmark: { fontFamily: FONTS.display, fontSize: 48, lineHeight: 60, color: 'heading' },
  screenTitle: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 42, color: 'heading' },
  headline: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 36, color: 'text' },
  emptyTitle: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 34, color: 'text' },
  headerTitle: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28, color: 'text' },
  rowTitle: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 25, color: 'text' },
  button: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26, color: 'text' },
  sectionTitle: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 22, color: 'accent' },
  fieldLabel: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 22, color: 'textMuted' },
  articleLead: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 29, color: 'text' },
  article: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 26, color: 'textSecondary' },
  input: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 22, color: 'text' },
  headerAction: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, color: 'accent' },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20, color: 'text' },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20, color: 'text' },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, color: 'textSecondary' },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20, color: 'textSecondary' },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, color: 'textMuted' },
  chip: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, color: 'textSecondary' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** Titles start large, so they stop growing before their words break. */
export const TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.4,
  headline: 1.4,
  emptyTitle: 1.4,
  headerTitle: 1.5,
  rowTitle: 1.5,
};
