import { type ColorScheme, palettes } from './colors';

export type ChartSeries = 'credit' | 'debit';

/** Each has a contrast of at least 3:1 on the `surface` role. */
export const chartColors: Record<ColorScheme, Record<ChartSeries, string>> = {
  light: { credit: palettes.light.accent, debit: '#5C9F92' },
  dark: { credit: palettes.dark.accent, debit: '#3D776D' },
};
