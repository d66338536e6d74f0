export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  background: '#F7F3EC',
  surface: '#FFFDF9',
  surfaceMuted: '#EFE9DF',
  border: '#E5DED1',
  inputBorder: '#767C86',
  switchTrack: '#D6CEBF',
  text: '#1B1F27',
  textMuted: '#5A606B',
  accent: '#17695F',
  accentMuted: '#DFEEE9',
  onAccent: '#FFFDF9',
  morning: '#9C4A0C',
  morningMuted: '#FBE9D2',
  night: '#4B52A0',
  nightMuted: '#E6E7F6',
  error: '#A23A2A',
  errorMuted: '#F7E2DC',
  // Roles for content over a sky or the camera. They are the same in both schemes.
  onSky: '#FFFDF9',
  onSkyMuted: '#FFFDF9CC',
  onSkyFill: '#FFFDF924',
  onSkyInverse: '#1B1F27',
  sunlight: '#FFCF8B',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

const darkPalette: Palette = {
  ...lightPalette,
  background: '#0E1218',
  surface: '#171C24',
  surfaceMuted: '#232A35',
  border: '#29303B',
  switchTrack: '#3A4250',
  text: '#F4F0E8',
  textMuted: '#AAB0BA',
  accent: '#7ACBBB',
  accentMuted: '#16332F',
  onAccent: '#0E1218',
  morning: '#F4B56A',
  morningMuted: '#352818',
  night: '#A9B0F0',
  nightMuted: '#23264A',
  error: '#F2A493',
  errorMuted: '#3B211C',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** Pairs of a text role and the fill that it is readable on. */
export const tones = {
  neutral: { text: 'textMuted', fill: 'surfaceMuted' },
  accent: { text: 'accent', fill: 'accentMuted' },
  morning: { text: 'morning', fill: 'morningMuted' },
  night: { text: 'night', fill: 'nightMuted' },
  error: { text: 'error', fill: 'errorMuted' },
} as const satisfies Record<string, { text: ColorRole; fill: ColorRole }>;
export type Tone = keyof typeof tones;
