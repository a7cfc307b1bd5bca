import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';

const RECENTLY_ADDED_COUNT = 20;

// Ties end at the id, because the order of a table's records changes with each write.
function compareByCreation(first: Receipt, second: Receipt): number {
  return second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

export function compareByDate(first: Receipt, second: Receipt): number {
  if (first.date === second.date) return compareByCreation(first, second);
  if (first.date === null) return -1;
  if (second.date === null) return 1;
  return first.date < second.date ? 1 : -1;
}

/** The past entries of a recurring series are all created at the same instant. */
function compareByCreationAndDate(first: Receipt, second: Receipt): number {
  return second.createdAt - first.createdAt || compareByDate(first, second);
}

/** Returns the latest date first. Undated receipts precede all others, as they need attention. */
export function sortReceiptsByDate(receipts: readonly Receipt[]): Receipt[] {
  return [...receipts].sort(compareByDate);
}

/** Returns the most recently added receipt first. */
export function sortReceiptsByCreation(receipts: readonly Receipt[]): Receipt[] {
  return [...receipts].sort(compareByCreation);
}

export function isInInbox(receipt: Receipt): boolean {
  return receipt.status === 'inbox' && isActiveRecord(receipt);
}

export function isFiled(receipt: Receipt): boolean {
  return receipt.status === 'filed' && isActiveRecord(receipt);
}

/** Sorted by creation, so that a row does not move when recognition finds its date. */
export function listInboxReceipts(receipts: readonly Receipt[]): Receipt[] {
  return sortReceiptsByCreation(receipts.filter(isInInbox));
}

/** Keeps the newest receipts in one pass, because sorting all of them would delay the launch. */
export function listRecentlyAddedReceipts(receipts: readonly Receipt[]): Receipt[] {
  const recentReceipts: Receipt[] = [];
  let minCreatedAt = 0;
  for (const receipt of receipts) {
    if (receipt.createdAt < minCreatedAt || !isActiveRecord(receipt)) continue;
    recentReceipts.push(receipt);
    recentReceipts.sort(compareByCreationAndDate);
    if (recentReceipts.length > RECENTLY_ADDED_COUNT) recentReceipts.pop();
    minCreatedAt = recentReceipts[RECENTLY_ADDED_COUNT - 1]?.createdAt ?? 0;
  }
  return recentReceipts;
}
