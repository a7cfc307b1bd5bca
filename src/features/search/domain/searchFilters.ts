import { getYear } from '@/core/calendarDate';
import type { MinorUnits } from '@/core/money';
import type { Area } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';
import { getBaseAmount } from '@/features/receipts/domain/conversion';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import { getResultDate } from '@/features/summary/domain/figureRules';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';

/** Null matches everything. The amounts are inclusive, unsigned and in the base currency. */
export interface SearchFilters {
  year: number | null;
  area: Area | null;
  minAmount: MinorUnits | null;
  maxAmount: MinorUnits | null;
}

export const EMPTY_FILTERS: SearchFilters = {
  year: null,
  area: null,
  minAmount: null,
  maxAmount: null,
};

export function countActiveFilters({ year, area, minAmount, maxAmount }: SearchFilters): number {
  return [year, area, minAmount ?? maxAmount].filter((value) => value !== null).length;
}

function isInTaxYear(receipt: Receipt, year: number, { jurisdiction }: TaxSettings): boolean {
  const date = getResultDate(receipt, COUNTRY_PROFILES[jurisdiction.taxCountry].hasPaymentDate);
  return date !== null && getYear(date) === year;
}

function isInAmountRange(amount: MinorUnits | null, filters: SearchFilters): boolean {
  const { minAmount, maxAmount } = filters;
  if (amount === null) return minAmount === null && maxAmount === null;
  return Math.abs(amount) >= (minAmount ?? 0) && Math.abs(amount) <= (maxAmount ?? Infinity);
}

export function matchesFilters(
  receipt: Receipt,
  filters: SearchFilters,
  taxSettings: TaxSettings,
): boolean {
  return (
    (filters.area === null || receipt.area === filters.area) &&
    (filters.year === null || isInTaxYear(receipt, filters.year, taxSettings)) &&
    isInAmountRange(getBaseAmount(receipt, taxSettings.baseCurrency), filters)
  );
}
