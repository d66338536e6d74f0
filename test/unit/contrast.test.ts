import { chartColors } from '~/theme/chartColors';
import { palettes, tones } from '~/theme/colors';
import { skies } from '~/theme/skies';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['text', ...Object.values(tones).map((tone) => tone.text)];
const ROLE_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((surface) =>
    TEXT_ROLES.map((role) => [role, surface]),
  ),
  ...['accent', 'morning', 'night', 'error'].flatMap((tone) => [
    [tones[tone].text, tones[tone].fill],
    ['text', tones[tone].fill],
  ]),
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
  ['onSkyInverse', 'onSky'],
  ['onSkyInverse', 'sunlight'],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  it.each(ROLE_PAIRS)('has at least 4.5:1 for %s on %s', (textRole, fillRole) => {
    expect(getContrastRatio(colors[textRole], colors[fillRole])).toBeGreaterThanOrEqual(4.5);
  });

  it('has at least 3:1 for an input border', () => {
    expect(getContrastRatio(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

it.each(['light', 'dark'])(
  'has at least 3:1 for the chart bars in the %s scheme',
  (colorScheme) => {
    const ratios = Object.values(chartColors[colorScheme]).map((color) =>
      getContrastRatio(color, palettes[colorScheme].surface),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
  },
);

it.each(Object.entries(skies))(
  'has at least 4.5:1 for text on the upper sky and ground of %s',
  (_dayPhase, { gradient, nearHill }) => {
    const ratios = [gradient[0], gradient[1], nearHill].map((fill) =>
      getContrastRatio(palettes.dark.onSky, fill),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
