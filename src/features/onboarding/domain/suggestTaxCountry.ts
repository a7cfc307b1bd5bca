import { type Language, TAX_COUNTRIES, type TaxCountry } from '@/core/records/fields';

const COUNTRIES_BY_LANGUAGE: Record<Language, TaxCountry> = {
  de: 'DE',
  en: 'US',
  es: 'ES',
  ru: 'RU',
};

/** Returns the country of `regionCode` if it is supported, and otherwise that of `language`. */
export function suggestTaxCountry(regionCode: string | null, language: Language): TaxCountry {
  return TAX_COUNTRIES.find((country) => country === regionCode) ?? COUNTRIES_BY_LANGUAGE[language];
}
