import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import type { TaxCountry } from '@/core/records/fields';
import type { VatPeriod } from '@/core/records/taxSetting';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { jurisdictionFieldSchema } from '@/features/tax/domain/jurisdictionFieldSchema';

import { isSameVatStatus } from './vatYears';

export const taxSettingsFormSchema = z.object({
  jurisdiction: jurisdictionFieldSchema,
  vatPeriods: z.custom<VatPeriod[]>(),
  // These two options apply only if the jurisdiction changes.
  isAddingDefaultFolders: z.boolean(),
  isUsingCountryCurrency: z.boolean(),
});
export type TaxSettingsFormValues = z.infer<typeof taxSettingsFormSchema>;

export function createFormValues({ jurisdiction, vatPeriods }: TaxSettings): TaxSettingsFormValues {
  return { jurisdiction, vatPeriods, isAddingDefaultFolders: true, isUsingCountryCurrency: false };
}

/** Returns the switch positions for `taxCountry`: all off in a new country where they start off. */
export function getVatPeriodsForCountry(
  { jurisdiction, vatPeriods }: TaxSettings,
  taxCountry: TaxCountry,
): VatPeriod[] {
  const isStoredCountry = taxCountry === jurisdiction.taxCountry;
  if (isStoredCountry || COUNTRY_PROFILES[taxCountry].hasVatQuestion) return vatPeriods;
  return vatPeriods.map((period) => ({ ...period, chargesVat: false }));
}

/** Omits unchanged settings, whose new version would supersede an edit on another device. */
export function getChangedSettings(
  initialSettings: TaxSettings,
  { jurisdiction, vatPeriods, isUsingCountryCurrency }: TaxSettingsFormValues,
): Partial<TaxSettings> {
  const changes: Partial<TaxSettings> = {};
  if (!isSameVatStatus(vatPeriods, initialSettings.vatPeriods)) changes.vatPeriods = vatPeriods;
  if (isEqual(jurisdiction, initialSettings.jurisdiction)) return changes;

  changes.jurisdiction = jurisdiction;
  const { currency } = COUNTRY_PROFILES[jurisdiction.taxCountry];
  if (isUsingCountryCurrency && currency !== initialSettings.baseCurrency) {
    changes.baseCurrency = currency;
  }
  return changes;
}
