import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import type { MinorUnits } from '@/core/money';
import type { Area } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import { groupFoldersByArea } from '@/features/folders/domain/folderSections';
import { isFiled } from '@/features/receipts/domain/receiptLists';
import { calculateTotals } from '@/features/summary/domain/calculateTotals';
import type { FigureSource } from '@/features/summary/domain/figureSource';
import { listFiledReceipts } from '@/features/summary/domain/listFigureReceipts';

import { createFolderScope } from './createFolderScope';

export interface FolderSummary {
  folder: Folder;
  /** Income minus expenses. */
  total: MinorUnits;
  receiptCount: number;
  allYearsReceiptCount: number;
  /** The receipts that `total` omits because they lack a date, an amount or a rate. */
  excludedCount: number;
}

export interface AreaSummary {
  area: Area;
  /** The sum of the folders' totals. */
  total: MinorUnits;
  folders: FolderSummary[];
}

export function summarizeFolders(source: FigureSource, year: number): AreaSummary[] {
  const totals = calculateTotals(source, createFolderScope(year));
  const filedByFolderId = groupBy(listFiledReceipts(totals), ({ receipt }) => receipt.folderId);
  const excludedByFolderId = groupBy(totals.excludedReceipts, ({ receipt }) => receipt.folderId);
  const allYearsCounts = countBy(source.receipts.filter(isFiled), 'folderId');

  function summarizeFolder(folder: Folder): FolderSummary {
    return {
      folder,
      total: totals.folders.get(folder.id)?.net ?? 0,
      receiptCount: filedByFolderId[folder.id]?.length ?? 0,
      allYearsReceiptCount: allYearsCounts[folder.id] ?? 0,
      excludedCount: excludedByFolderId[folder.id]?.length ?? 0,
    };
  }

  return groupFoldersByArea(source.folders).map((section) => {
    const folders = section.folders.map(summarizeFolder);
    return { area: section.area, total: sumBy(folders, 'total'), folders };
  });
}
