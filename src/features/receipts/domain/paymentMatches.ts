import { millisecondsInDay } from 'date-fns/constants';
import minBy from 'lodash/minBy';

import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';

import type { Duplicate } from './duplicates';
import { getMerchantKey } from './getMerchantKey';

const MAX_DAY_DIFFERENCE = 10;

function getDayDifference(first: Receipt, second: Receipt): number {
  if (first.date === null || second.date === null) return Infinity;
  return Math.abs(Date.parse(first.date) - Date.parse(second.date)) / millisecondsInDay;
}

/** Returns the candidate with the total of `receipt` whose date is nearest. */
function findSamePayment(
  receipt: Receipt,
  receipts: readonly Receipt[],
  isCandidate: (match: Receipt) => boolean,
): Receipt | null {
  if (receipt.grossAmount === null) return null;

  const matches = receipts
    .filter((match) => match.grossAmount === receipt.grossAmount && match.id !== receipt.id)
    .filter((match) => match.currency === receipt.currency && isActiveRecord(match))
    .filter(
      (match) => isCandidate(match) && getDayDifference(match, receipt) <= MAX_DAY_DIFFERENCE,
    );
  return minBy(matches, (match) => getDayDifference(match, receipt)) ?? null;
}

/** Returns the entry without a file that `importedReceipt` may be the document for. */
export function findFilelessEntry(
  importedReceipt: Receipt,
  receipts: readonly Receipt[],
): Receipt | null {
  if (importedReceipt.fileHash === null) return null;
  return findSamePayment(importedReceipt, receipts, (match) => match.fileHash === null);
}

/** Returns the receipt that the user may already have filed for a generated `occurrence`. */
export function findFiledPayment(
  occurrence: Receipt,
  receipts: readonly Receipt[],
): Receipt | null {
  if (occurrence.source !== 'recurring' || occurrence.fileHash !== null) return null;

  const merchantKey = getMerchantKey(occurrence.merchant);
  return findSamePayment(occurrence, receipts, (match) => {
    if (match.status !== 'filed' || match.recurringEntryId !== null) return false;
    if (match.direction !== occurrence.direction) return false;
    // A document often prints a different name from the one that the user typed.
    const isSimilarDocument = match.fileHash !== null && match.category === occurrence.category;
    return isSimilarDocument || getMerchantKey(match.merchant) === merchantKey;
  });
}

/** Returns the record that may already count the payment of `receipt`, unless that is confirmed. */
export function findPaymentDuplicate(
  receipt: Receipt,
  receipts: readonly Receipt[],
): Duplicate | null {
  if (receipt.isDuplicateConfirmed) return null;

  const existingReceipt =
    findFilelessEntry(receipt, receipts) ?? findFiledPayment(receipt, receipts);
  return existingReceipt && { existingReceipt, reason: 'samePayment' };
}
