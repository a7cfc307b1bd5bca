import { getYear } from '@/core/calendarDate';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { getResultDate } from '@/features/summary/domain/figureRules';

/** Returns the tax years in which a folder has receipts. */
export function listReceiptYears(
  receipts: readonly Receipt[],
  folderId: string,
  hasPaymentDate: boolean,
): number[] {
  const years = receipts
    .filter((receipt) => receipt.folderId === folderId && isActiveRecord(receipt))
    .flatMap((receipt) => getResultDate(receipt, hasPaymentDate) ?? [])
    .map(getYear);
  return [...new Set(years)];
}
