import uniq from 'lodash/uniq';

import type { VatPeriod } from '@/core/records/taxSetting';
import { isChargingVat } from '@/features/settings/domain/taxSettings';

/**
 * Returns the years that get a VAT switch, the latest first. The previous year is always among
 * them, so that a change in `currentYear` does not apply retroactively.
 */
export function listVatYears(
  vatPeriods: readonly VatPeriod[],
  taxYears: readonly number[],
  currentYear: number,
): number[] {
  const startYears = vatPeriods.map((period) => period.startYear);
  const pastYears = taxYears.filter((year) => year < currentYear);
  return uniq([currentYear, currentYear - 1, ...startYears, ...pastYears]).sort(
    (first, second) => second - first,
  );
}

/** Returns one period for each of `years`, in which only the status of `toggledYear` differs. */
export function toggleVatYear(
  vatPeriods: readonly VatPeriod[],
  years: readonly number[],
  toggledYear: number,
): VatPeriod[] {
  return years.map((year) => {
    const chargesVat = isChargingVat(vatPeriods, year);
    return { startYear: year, chargesVat: year === toggledYear ? !chargesVat : chargesVat };
  });
}

export function isSameVatStatus(
  firstPeriods: readonly VatPeriod[],
  secondPeriods: readonly VatPeriod[],
): boolean {
  return [...firstPeriods, ...secondPeriods].every(
    ({ startYear }) =>
      isChargingVat(firstPeriods, startYear) === isChargingVat(secondPeriods, startYear),
  );
}
