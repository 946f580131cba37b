import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

type ColorPair = [text: keyof Colors, background: keyof Colors];

const SURFACE_NAMES = ['background', 'surface', 'surfaceVariant'] as const;
const FILL_NAMES = ['accent', 'secondary', 'success', 'warning', 'dangerFill'] as const;

const COLOR_PAIRS: ColorPair[] = [
  ...SURFACE_NAMES.flatMap((surface): ColorPair[] => [
    ['text', surface],
    ['textMuted', surface],
    ['primary', surface],
    ['danger', surface],
  ]),
  ...FILL_NAMES.map((fill): ColorPair => ['onFill', fill]),
  ['onPrimary', 'primary'],
  // A pressed tab card or outlined button.
  ['text', 'divider'],
  ['textMuted', 'divider'],
];

/** As WCAG 2 defines it, for a `#RRGGBB` colour. */
function getRelativeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const value = parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16) / 255;
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (...colorNames) => {
    const luminances = colorNames.map((name) => getRelativeLuminance(colors[name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
