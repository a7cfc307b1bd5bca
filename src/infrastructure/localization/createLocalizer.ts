import { I18n } from 'i18n-js';
import { ru as getRussianPluralCategory } from 'make-plural';

import type { Language, TaxCountry } from '@/core/records/fields';

import { createDateFormatters, type DateFormatters } from './createDateFormatters';
import { createNumberFormatters, type NumberFormatters } from './createNumberFormatters';
import { type TranslationKey, TRANSLATIONS } from './translations';

/** Fills each `%{name}` from `values`. A numeric `count` also selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Localizer extends NumberFormatters, DateFormatters {
  language: Language;
  translate: Translate;
}

const PLACEHOLDER = /%\{(\w+)\}/g;

export function createLocalizer(language: Language, taxCountry: TaxCountry): Localizer {
  const numberFormatters = createNumberFormatters(language);
  const i18n = new I18n({ [language]: TRANSLATIONS[language] }, { locale: language });
  i18n.pluralization.register('ru', (_i18n, count) => [getRussianPluralCategory(count)]);
  // One pass, so that a placeholder inside a user's text stays text. Counts are grouped: 5,000.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(PLACEHOLDER, (_placeholder, name: string) =>
      name === 'count' ? numberFormatters.formatNumber(Number(values.count)) : String(values[name]),
    );

  return {
    language,
    translate: (key, values) => i18n.translate(key, values),
    ...numberFormatters,
    ...createDateFormatters(language, taxCountry),
  };
}
