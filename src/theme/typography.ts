import type { TextStyle } from 'react-native';

/** PostScript names of the fonts that app.config.ts embeds. */
export const fonts = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const MAX_TEXT_SCALE = 1.6;
export const MAX_NUMERAL_SCALE = 1.3;
/** Above this font scale, side-by-side content stacks. */
export const LARGE_TEXT_SCALE = 1.35;

// No variant sets a line height, so scaled text is never clipped.
export const textVariants = {
  displayLarge: { fontFamily: fonts.light, fontSize: 120, letterSpacing: -5 },
  display: { fontFamily: fonts.light, fontSize: 68, letterSpacing: -2.5 },
  displaySmall: { fontFamily: fonts.light, fontSize: 48, letterSpacing: -1.5 },
  title: { fontFamily: fonts.bold, fontSize: 34, letterSpacing: -0.9 },
  heading: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: -0.6 },
  value: { fontFamily: fonts.semiBold, fontSize: 26, letterSpacing: -0.6 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 20, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 17, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 17, letterSpacing: -0.2 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, letterSpacing: -0.1 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 15, letterSpacing: -0.1 },
  footnote: { fontFamily: fonts.regular, fontSize: 13 },
  footnoteStrong: { fontFamily: fonts.semiBold, fontSize: 13 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;

/** Titles and numerals are large already, so they scale less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  return textVariants[variant].fontSize >= textVariants.title.fontSize
    ? MAX_NUMERAL_SCALE
    : MAX_TEXT_SCALE;
}
