import type { VatType } from '@/core/figureQuery';
import type { MinorUnits } from '@/core/money';
import { calculateTotals } from '@/features/summary/domain/calculateTotals';
import type { FigureSource } from '@/features/summary/domain/figureSource';
import {
  type FigureReceipt,
  listFiledReceipts,
} from '@/features/summary/domain/listFigureReceipts';

import { createFolderScope } from './createFolderScope';

export interface FolderYear {
  /** Includes the receipts without a date, which belong to no other year either. */
  entries: FigureReceipt[];
  /** Income minus expenses. */
  total: MinorUnits;
  excludedCount: number;
  /** Only the types whose amount is not zero. */
  vatAmounts: { vatType: VatType; amount: MinorUnits }[];
}

export function calculateFolderYear(
  source: FigureSource,
  folderId: string,
  year: number,
): FolderYear {
  const totals = calculateTotals(source, createFolderScope(year, [folderId]));
  const paidVatType = totals.vat.input.vatAmount === 0 ? 'other' : 'input';
  const vatTypes: VatType[] = ['collected', paidVatType];

  return {
    entries: listFiledReceipts(totals),
    total: totals.result.net,
    excludedCount: totals.excludedReceipts.length,
    vatAmounts: vatTypes
      .map((vatType) => ({ vatType, amount: totals.vat[vatType].vatAmount }))
      .filter(({ amount }) => amount !== 0),
  };
}
