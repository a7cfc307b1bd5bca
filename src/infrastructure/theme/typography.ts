import type { TextStyle } from 'react-native';

import type { Language, TaxCountry } from '@/core/records/fields';

export type FontFamily = 'Outfit' | 'Onest';
export type FontWeight = 400 | 500 | 600 | 700;

export const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 42, weight: 600, maxScale: 1.3 },
  titleLarge: { fontSize: 32, lineHeight: 40, weight: 700, maxScale: 1.3 },
  title: { fontSize: 24, lineHeight: 30, weight: 600, maxScale: 1.6 },
  heading: { fontSize: 18, lineHeight: 24, weight: 600, maxScale: 2 },
  headerTitle: { fontSize: 18, lineHeight: 23, weight: 600, maxScale: 1.5 },
  body: { fontSize: 16, lineHeight: 22, weight: 400, maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: 500, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400, maxScale: 2 },
  overline: { fontSize: 13, lineHeight: 18, weight: 600, maxScale: 2 },
  fieldLabel: { fontSize: 12, lineHeight: 16, weight: 400, maxScale: 2 },
  tabLabel: { fontSize: 11, lineHeight: 14, weight: 500, maxScale: 1 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const ONEST_TITLE_LARGE_SIZE = 28;
const ONEST_LETTER_SPACING = -0.2;
const OVERLINE_STYLE: TextStyle = { letterSpacing: 0.5, textTransform: 'uppercase' };

/** Outfit has no Cyrillic letters and no ruble sign. */
export function selectFontFamily(language: Language, taxCountry: TaxCountry): FontFamily {
  return language === 'ru' || taxCountry === 'RU' ? 'Onest' : 'Outfit';
}

/** Each weight is a font of its own, so the style sets no `fontWeight`. */
export function getTextStyle(
  fontFamily: FontFamily,
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): TextStyle & { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const isOnest = fontFamily === 'Onest';

  return {
    fontFamily: `${fontFamily}_${weight}`,
    fontSize: isOnest && variant === 'titleLarge' ? ONEST_TITLE_LARGE_SIZE : fontSize,
    lineHeight,
    // On iOS, a letter spacing of 0 disables kerning.
    letterSpacing: isOnest ? ONEST_LETTER_SPACING : undefined,
    ...(variant === 'overline' && OVERLINE_STYLE),
  };
}
