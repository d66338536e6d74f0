import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, palettes } from './colors';

/** Fixes the scheme of a subtree, such as the always-dark mission. Null follows the system. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useTheme(): { colorScheme: ColorScheme; colors: Palette } {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = useContext(ColorSchemeOverride) ?? systemScheme;
  return { colorScheme, colors: palettes[colorScheme] };
}

/** Builds one StyleSheet per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
