import countBy from 'lodash/countBy';

import { type CalendarDate, getYear } from '@/core/calendarDate';
import type { Period } from '@/core/figureQuery';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Trip } from '@/core/records/trip';
import { groupFoldersByArea } from '@/features/folders/domain/folderSections';
import { calculateTotals, type Totals } from '@/features/summary/domain/calculateTotals';
import type { FigureSource } from '@/features/summary/domain/figureSource';
import { listTaxYears } from '@/features/summary/domain/taxYears';

export interface FolderOption {
  folder: Folder;
  receiptCount: number;
}

export interface SelectionCounts {
  receiptCount: number;
  fileCount: number;
  tripCount: number;
  inboxCount: number;
}

function listExportedReceipts({ breakdowns, excludedReceipts }: Totals): Receipt[] {
  return [...breakdowns, ...excludedReceipts].map(({ receipt }) => receipt);
}

export function listFolderOptions(source: FigureSource, period: Period): FolderOption[] {
  const receipts = listExportedReceipts(calculateTotals(source, { period, area: 'overall' }));
  const receiptCounts = countBy(receipts, 'folderId');
  return groupFoldersByArea(source.folders)
    .flatMap((section) => section.folders)
    .map((folder) => ({ folder, receiptCount: receiptCounts[folder.id] ?? 0 }));
}

function isBusinessOrRental(record: Receipt | Trip): boolean {
  return record.area !== 'private' && isActiveRecord(record);
}

/** An export goes to another person, so private folders start unselected unless they hold all. */
export function listDefaultFolderIds({ receipts, trips, folders }: FigureSource): string[] {
  const hasOnlyPrivateRecords =
    !receipts.some((receipt) => receipt.status === 'filed' && isBusinessOrRental(receipt)) &&
    !trips.some(isBusinessOrRental);
  return folders
    .filter(
      (folder) => isActiveRecord(folder) && (hasOnlyPrivateRecords || folder.area !== 'private'),
    )
    .map((folder) => folder.id);
}

/** In January, an export is for the year that has just ended, if that year has records. */
export function findJustEndedYear(source: FigureSource, today: CalendarDate): number | undefined {
  const currentYear = getYear(today);
  if (today > `${currentYear}-01-31`) return undefined;
  return listTaxYears(source, currentYear).find((year) => year === currentYear - 1);
}

export function countSelection(totals: Totals): SelectionCounts {
  const receipts = listExportedReceipts(totals);
  return {
    receiptCount: receipts.length,
    fileCount: receipts.filter((receipt) => receipt.fileHash !== null).length,
    tripCount: totals.mileage.trips.length,
    inboxCount: totals.inboxReceipts.length,
  };
}
