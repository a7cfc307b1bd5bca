import type { TaxCountry } from '@/core/records/fields';
import { getDeviceRegion } from '@/infrastructure/localization/getDeviceRegion';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { suggestTaxCountry } from '../domain/suggestTaxCountry';

export function useSuggestedCountry(): TaxCountry {
  return suggestTaxCountry(getDeviceRegion(), useLocalizer().language);
}
