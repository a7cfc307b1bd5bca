import { type CalendarDate, getYear } from '@/core/calendarDate';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { isFiled } from '@/features/receipts/domain/receiptLists';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';

import { getResultDate } from './figureRules';
import type { FigureSource } from './figureSource';

/** Returns `currentYear` and every year that has a figure, the latest first. */
export function listTaxYears(source: FigureSource, currentYear: number): number[] {
  const { hasPaymentDate } = COUNTRY_PROFILES[source.taxSettings.jurisdiction.taxCountry];
  const years = new Set([currentYear]);
  for (const receipt of source.receipts) {
    if (!isFiled(receipt)) continue;
    if (receipt.date !== null) years.add(getYear(receipt.date));
    if (hasPaymentDate && receipt.paymentDate !== null) years.add(getYear(receipt.paymentDate));
  }
  for (const trip of source.trips) {
    if (isActiveRecord(trip)) years.add(getYear(trip.date));
  }
  return [...years].sort((first, second) => second - first);
}

/** Returns the latest year up to `currentYear` that has a filed receipt, or else `currentYear`. */
export function getInitialTaxYear(source: FigureSource, currentYear: number): number {
  const { hasPaymentDate } = COUNTRY_PROFILES[source.taxSettings.jurisdiction.taxCountry];
  const endDate = `${currentYear}-12-31`;
  let latestDate: CalendarDate | null = null;
  for (const receipt of source.receipts) {
    const date = getResultDate(receipt, hasPaymentDate);
    if (date === null || (latestDate !== null && date <= latestDate)) continue;
    if (date <= endDate && isFiled(receipt)) latestDate = date;
  }
  return latestDate === null ? currentYear : getYear(latestDate);
}
