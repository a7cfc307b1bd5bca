import { type CalendarDate, getYear } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import type { AreaFilter, ExclusionReason, FigureScope, Period } from '@/core/figureQuery';
import type { Receipt } from '@/core/records/receipt';
import { getBaseAmount } from '@/features/receipts/domain/conversion';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { getVatStatus, type VatStatus } from '@/features/tax/domain/getVatStatus';

import { type DateRange, getDateRange, isInDateRange } from './period';

/** The scope and the settings, resolved once for all receipts. */
export interface FigureRules extends VatStatus {
  taxSettings: TaxSettings;
  dateRange: DateRange;
  area: AreaFilter;
  /** Null for all folders. */
  folderIds: ReadonlySet<string | null> | null;
  baseCurrency: CurrencyCode;
  hasPaymentDate: boolean;
}

export function createFigureRules(taxSettings: TaxSettings, scope: FigureScope): FigureRules {
  return {
    taxSettings,
    dateRange: getDateRange(scope.period),
    area: scope.area,
    folderIds: scope.folderIds ? new Set(scope.folderIds) : null,
    baseCurrency: taxSettings.baseCurrency,
    hasPaymentDate: COUNTRY_PROFILES[taxSettings.jurisdiction.taxCountry].hasPaymentDate,
    ...getVatStatus(taxSettings, scope),
  };
}

/** Follows the VAT status of the invoice's year, which may differ from the year of payment. */
export function hasInputVat(receipt: Receipt, rules: FigureRules): boolean {
  if (!receipt.isVatDeductible || receipt.date === null) return false;
  if (isInDateRange(receipt.date, rules.dateRange)) return rules.hasInputVatDeduction;

  const period: Period = { type: 'year', year: getYear(receipt.date) };
  return getVatStatus(rules.taxSettings, { period, area: rules.area }).hasInputVatDeduction;
}

/** Returns the date on which `receipt` is income or an expense. Its VAT always follows `date`. */
export function getResultDate(receipt: Receipt, hasPaymentDate: boolean): CalendarDate | null {
  return hasPaymentDate ? (receipt.paymentDate ?? receipt.date) : receipt.date;
}

/** Returns why a filed receipt cannot be counted, or null if it can. */
export function getExclusionReason(
  receipt: Receipt,
  baseCurrency: CurrencyCode,
): ExclusionReason | null {
  if (receipt.date === null) return 'dateMissing';
  if (receipt.grossAmount === null) return 'amountMissing';
  return getBaseAmount(receipt, baseCurrency) === null ? 'rateMissing' : null;
}
