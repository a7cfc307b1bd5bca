import { type CalendarDate, getYear } from '@/core/calendarDate';
import type { Receipt } from '@/core/records/receipt';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { getVatStatus } from '@/features/tax/domain/getVatStatus';

export interface ApplicableDetails {
  hasPaymentDate: boolean;
  hasBusinessShare: boolean;
  hasVatDeduction: boolean;
  hasWithholding: boolean;
}

type DetailConditions = Pick<Receipt, 'area' | 'direction' | 'withholdingAmount'> & {
  date: CalendarDate;
};

/** Repetition is a main field for the entries that typically repeat, and a detail for others. */
export function isRepetitionCommon(receipt: Receipt): boolean {
  return receipt.fileHash === null || receipt.recurringEntryId !== null;
}

/** Returns the optional fields that can affect the figures of such a receipt. */
export function getApplicableDetails(
  { area, direction, date, withholdingAmount }: DetailConditions,
  taxSettings: TaxSettings,
): ApplicableDetails {
  const profile = COUNTRY_PROFILES[taxSettings.jurisdiction.taxCountry];
  const isBusinessExpense = area === 'business' && direction === 'expense';
  const period = { type: 'year', year: getYear(date) } as const;
  const { hasInputVatDeduction } = getVatStatus(taxSettings, { period, area });

  return {
    hasPaymentDate: profile.hasPaymentDate,
    hasBusinessShare: isBusinessExpense,
    hasVatDeduction: isBusinessExpense && hasInputVatDeduction,
    hasWithholding: withholdingAmount !== null || (profile.hasWithholding && area !== 'private'),
  };
}
