import type { Theme } from '@react-navigation/native';

import { type ColorScheme, palettes } from '~/theme/colors';
import { fonts } from '~/theme/typography';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, surface, text, border, error } = palettes[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: error },
    // Each font family already has its weight.
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

export const navigationThemes: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
