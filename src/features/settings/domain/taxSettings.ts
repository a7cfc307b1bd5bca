import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import type { TaxSetting, VatPeriod } from '@/core/records/taxSetting';

/** The value of each `TaxSetting` record, by its id. */
export type TaxSettings = { [TSetting in TaxSetting as TSetting['id']]: TSetting['value'] };

/** In effect only until onboarding has stored the user's choices. */
const INITIAL_TAX_SETTINGS: TaxSettings = {
  jurisdiction: { taxCountry: 'DE', ruRegime: null },
  baseCurrency: 'EUR',
  vatPeriods: [],
  mileageRates: [],
};

export function mergeTaxSettingRecords(records: readonly TaxSetting[]): TaxSettings {
  const storedValues = Object.fromEntries(records.map(({ id, value }) => [id, value]));
  return { ...INITIAL_TAX_SETTINGS, ...storedValues };
}

/** Returns one record per value, with `updatedAt` 0 so that any synced edit supersedes it. */
export function createTaxSettingRecords(values: Partial<TaxSettings>): TaxSetting[] {
  return Object.entries(values).map(
    ([id, value]) => ({ id, updatedAt: 0, deletedAt: null, value }) as TaxSetting,
  );
}

export function isOnboarded(records: readonly TaxSetting[]): boolean {
  return records.some((record) => record.id === 'jurisdiction');
}

/** A choice carries forward to later years. The earliest choice also covers the years before it. */
export function isChargingVat(vatPeriods: readonly VatPeriod[], year: number): boolean {
  const startedPeriods = vatPeriods.filter((period) => period.startYear <= year);
  const period = maxBy(startedPeriods, 'startYear') ?? minBy(vatPeriods, 'startYear');
  return period?.chargesVat ?? false;
}
