import type { CurrencyCode } from '@/core/currencies';
import type { Language, TaxCountry } from '@/core/records/fields';
import type { Jurisdiction } from '@/core/records/taxSetting';
import type { DistanceUnit } from '@/core/records/trip';
import type { TranslationKey } from '@/infrastructure/localization/translations';

interface CountryProfile {
  nameKey: TranslationKey;
  /** The language of the country's own tax terms. */
  language: Language;
  currency: CurrencyCode;
  distanceUnit: DistanceUnit;
  /** Selects the texts under `tax.taxNames`. */
  taxName: 'vat' | 'salesTax';
  /** Whether income and expenses count on their payment date instead of their invoice date. */
  hasPaymentDate: boolean;
  /** Whether invoices subtract withheld income tax. */
  hasWithholding: boolean;
  /** Whether onboarding asks if the user charges VAT. The setting starts on only where it asks. */
  hasVatQuestion: boolean;
}

export const COUNTRY_PROFILES: Record<TaxCountry, CountryProfile> = {
  DE: {
    nameKey: 'tax.countries.DE',
    language: 'de',
    currency: 'EUR',
    distanceUnit: 'km',
    taxName: 'vat',
    hasPaymentDate: true,
    hasWithholding: false,
    hasVatQuestion: true,
  },
  ES: {
    nameKey: 'tax.countries.ES',
    language: 'es',
    currency: 'EUR',
    distanceUnit: 'km',
    taxName: 'vat',
    hasPaymentDate: false,
    hasWithholding: true,
    hasVatQuestion: true,
  },
  US: {
    nameKey: 'tax.countries.US',
    language: 'en',
    currency: 'USD',
    distanceUnit: 'mi',
    taxName: 'salesTax',
    hasPaymentDate: true,
    hasWithholding: false,
    hasVatQuestion: false,
  },
  RU: {
    nameKey: 'tax.countries.RU',
    language: 'ru',
    currency: 'RUB',
    distanceUnit: 'km',
    taxName: 'vat',
    hasPaymentDate: true,
    hasWithholding: false,
    hasVatQuestion: false,
  },
};

export function canChargeVat({ taxCountry, ruRegime }: Jurisdiction): boolean {
  return taxCountry !== 'RU' || ruRegime === 'usn';
}
