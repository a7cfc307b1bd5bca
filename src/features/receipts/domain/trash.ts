import { millisecondsInDay } from 'date-fns/constants';

import { createBlankReceipt, type Receipt } from '@/core/records/receipt';
import { stampAutomaticChange } from '@/core/records/syncedRecord';

export const TRASH_RETENTION_DAYS = 30;
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * millisecondsInDay;

export type DeletedReceipt = Receipt & { deletedAt: number };

export function isInTrash(receipt: Receipt): receipt is DeletedReceipt {
  return receipt.deletedAt !== null && !receipt.isPurged;
}

/** Returns the receipts that can be restored, most recently deleted first. */
export function listDeletedReceipts(receipts: readonly Receipt[]): DeletedReceipt[] {
  return receipts.filter(isInTrash).sort((first, second) => second.deletedAt - first.deletedAt);
}

/** Returns the number of started days until the purge; 0 once the retention has expired. */
export function getRemainingDayCount(receipt: DeletedReceipt, now: number): number {
  const remainingMs = receipt.deletedAt + TRASH_RETENTION_MS - now;
  return Math.max(0, Math.ceil(remainingMs / millisecondsInDay));
}

/** Keeps only what stops sync and recurring entries from creating the receipt again. */
export function createTombstone(receipt: DeletedReceipt): Receipt {
  return stampAutomaticChange({
    ...createBlankReceipt(receipt),
    updatedAt: receipt.updatedAt,
    deletedAt: receipt.deletedAt,
    recurringEntryId: receipt.recurringEntryId,
    isPurged: true,
  });
}
