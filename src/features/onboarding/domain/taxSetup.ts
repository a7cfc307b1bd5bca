import { z } from 'zod';

import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { jurisdictionFieldSchema } from '@/features/tax/domain/jurisdictionFieldSchema';

export const taxSetupSchema = z.object({
  jurisdiction: jurisdictionFieldSchema,
  /** Ignored for a country where onboarding does not ask. */
  chargesVat: z.boolean(),
});
export type TaxSetup = z.infer<typeof taxSetupSchema>;

export function createInitialTaxSettings(
  { jurisdiction, chargesVat }: TaxSetup,
  currentYear: number,
): TaxSettings {
  const { currency, hasVatQuestion } = COUNTRY_PROFILES[jurisdiction.taxCountry];
  return {
    jurisdiction,
    baseCurrency: currency,
    vatPeriods: [{ startYear: currentYear, chargesVat: hasVatQuestion && chargesVat }],
    mileageRates: [],
  };
}
