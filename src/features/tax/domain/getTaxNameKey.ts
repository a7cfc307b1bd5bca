import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import { COUNTRY_PROFILES } from './countryProfiles';

export function getTaxNameKey(
  { jurisdiction }: TaxSettings,
  form: 'name' | 'included' | 'excluded' | 'payable',
): TranslationKey {
  return `tax.taxNames.${COUNTRY_PROFILES[jurisdiction.taxCountry].taxName}.${form}`;
}
