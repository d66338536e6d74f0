import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, palettes } from './colors';

/** Sets the scheme of a subtree: the system's at the root, and dark for a mission. */
export const ColorSchemeProvider = createContext<ColorScheme>('light');

/** Call it once, at the entry point; each call subscribes to the system's appearance. */
export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme(): { colorScheme: ColorScheme; colors: Palette } {
  const colorScheme = useContext(ColorSchemeProvider);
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
