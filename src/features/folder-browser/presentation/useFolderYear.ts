import type { CalendarDate } from '@/core/calendarDate';
import type { Receipt } from '@/core/records/receipt';
import { getResultDate } from '@/features/summary/domain/figureRules';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';

import { calculateFolderYear, type FolderYear } from '../domain/calculateFolderYear';
import { listReceiptYears } from '../domain/listReceiptYears';

interface FolderYearState {
  folderYear: FolderYear;
  /** The tax years in which the folder has receipts. */
  years: number[];
  /** Returns the date that decides a receipt's tax year. */
  getDate: (receipt: Receipt) => CalendarDate | null;
}

export function useFolderYear(folderId: string, year: number): FolderYearState {
  const source = useFigureSource();
  const { hasPaymentDate } = COUNTRY_PROFILES[source.taxSettings.jurisdiction.taxCountry];

  return {
    folderYear: calculateFolderYear(source, folderId, year),
    years: listReceiptYears(source.receipts, folderId, hasPaymentDate),
    getDate: (receipt) => getResultDate(receipt, hasPaymentDate),
  };
}
