import type { Language, TaxCountry } from '@/core/records/fields';
import type { CustomMileageRate } from '@/core/records/taxSetting';
import type { TripFormContext } from '@/features/mileage/domain/form/tripFormValues';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { createNumberFormatters } from '@/infrastructure/localization/createNumberFormatters';

import { createTaxSettings } from './records';

interface ContextOptions {
  taxCountry?: TaxCountry;
  language?: Language;
  mileageRates?: CustomMileageRate[];
  propertyIds?: string[];
}

export function createTripFormContext({
  taxCountry = 'DE',
  language = 'en',
  mileageRates = [],
  propertyIds = [],
}: ContextOptions = {}): TripFormContext {
  const { currency, distanceUnit } = COUNTRY_PROFILES[taxCountry];
  return {
    currency,
    distanceUnit,
    taxSettings: createTaxSettings({ jurisdiction: { taxCountry, ruRegime: null }, mileageRates }),
    notation: createNumberFormatters(language),
    propertyIds,
  };
}
