import type { ExclusionReason, FigureScope } from '@/core/figureQuery';
import type { DecimalString } from '@/core/money';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Trip } from '@/core/records/trip';
import { groupFoldersByArea } from '@/features/folders/domain/folderSections';
import type { ReceiptBreakdown } from '@/features/summary/domain/calculateBreakdown';
import { calculateTotals, type Totals } from '@/features/summary/domain/calculateTotals';
import type { FigureSource } from '@/features/summary/domain/figureSource';

import type { ExportOptions } from './exportOptions';

/** A receipt has either a breakdown or an exclusion reason. */
export interface ExportEntry {
  /** Starts at 1, and identifies the receipt in the tables, the CSV file and the image captions. */
  number: number;
  receipt: Receipt;
  breakdown: ReceiptBreakdown | null;
  exclusionReason: ExclusionReason | null;
}

/** Why a receipt's file is not, or not completely, in the export. */
export type FileProblem = 'missing' | 'unreadable' | 'notPrintable' | 'pagesOmitted';
export type FileProblems = ReadonlyMap<ExportEntry, FileProblem>;

/** A snapshot: edits and downloads during the export do not change it. */
export interface ExportContent {
  source: FigureSource;
  scope: FigureScope;
  totals: Totals;
  /** The selected folders by id, in display order. */
  folders: ReadonlyMap<string | null, Folder>;
  /** Oldest first; receipts without a date are last. */
  entries: ExportEntry[];
  trips: Trip[];
}

/** Sorts after every calendar date. */
const MISSING_DATE = 'Z';

function compareByDate(first: Receipt | Trip, second: Receipt | Trip): number {
  if (first.date === second.date) return first.createdAt - second.createdAt;
  return (first.date ?? MISSING_DATE) < (second.date ?? MISSING_DATE) ? -1 : 1;
}

function listEntries({ breakdowns, excludedReceipts }: Totals): ExportEntry[] {
  return [...breakdowns, ...excludedReceipts]
    .sort((first, second) => compareByDate(first.receipt, second.receipt))
    .map((item, index) => ({
      number: index + 1,
      receipt: item.receipt,
      breakdown: 'reason' in item ? null : item,
      exclusionReason: 'reason' in item ? item.reason : null,
    }));
}

/**
 * All folders mean no filter, which also includes the trips of an area that has no folder. Private
 * trips are exported only together with a private folder.
 */
export function createExportScope(
  source: FigureSource,
  { period, folderIds }: Pick<ExportOptions, 'period' | 'folderIds'>,
): FigureScope {
  const folders = source.folders.filter(isActiveRecord);
  const hasAllFolders = folders.every(({ id }) => folderIds.includes(id));
  const isUnfiltered = hasAllFolders && folders.some(({ area }) => area === 'private');
  return { period, area: 'overall', folderIds: isUnfiltered ? undefined : folderIds };
}

export function createExportContent(source: FigureSource, options: ExportOptions): ExportContent {
  const scope = createExportScope(source, options);
  const totals = calculateTotals(source, scope);
  const folders = groupFoldersByArea(source.folders)
    .flatMap((section) => section.folders)
    .filter((folder) => options.folderIds.includes(folder.id));

  return {
    source,
    scope,
    totals,
    folders: new Map(folders.map((folder) => [folder.id, folder])),
    entries: listEntries(totals),
    trips: [...totals.mileage.trips].sort(compareByDate),
  };
}

export function getFolderName(content: ExportContent, record: Receipt | Trip): string | null {
  return content.folders.get(record.folderId)?.name ?? null;
}

/** Returns null for a receipt in the base currency, and for a rate to a previous base currency. */
export function getAppliedRate({ totals }: ExportContent, receipt: Receipt): DecimalString | null {
  return receipt.baseCurrency === totals.currency ? receipt.fxRateToBase : null;
}
