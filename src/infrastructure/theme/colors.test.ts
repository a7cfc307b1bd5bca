import { THEME_NAMES } from '@/core/records/deviceSettings';

import { type ColorName, createColors } from './colors';

const TONES = [
  'accent',
  'neutral',
  'success',
  'warning',
  'error',
  'business',
  'private',
  'rental',
] as const;
const SURFACES = ['background', 'surface', 'surfaceMuted'] as const;

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_COLOR_PAIRS: ColorPair[] = [
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onGradientSecondary', 'gradientEnd'],
  ['accent', 'gradientStart'],
  ['text', 'surfaceRaised'],
  ...SURFACES.map((surface): ColorPair => ['textSecondary', surface]),
  ...TONES.map((tone): ColorPair => [`${tone}Text`, `${tone}Tint`]),
  ...TONES.flatMap((tone) => SURFACES.map((surface): ColorPair => [`${tone}Text`, surface])),
];

function getLinearChannel(hexColor: string, offset: number): number {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio(hexColors: string[]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('in %s mode', (colorScheme) => {
  it.each(THEME_NAMES)('the %s theme has a text contrast of at least 4.5', (themeName) => {
    const colors = createColors(themeName, colorScheme);

    const failingPairs = TEXT_COLOR_PAIRS.filter(
      (pair) => getContrastRatio(pair.map((colorName) => colors[colorName])) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
