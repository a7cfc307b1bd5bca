import type { Receipt } from '@/core/records/receipt';

import { type Duplicate, findDuplicates } from './duplicates';
import { groupReceipts } from './groupReceipts';
import { findFiledPayment, findFilelessEntry } from './paymentMatches';

/** Extends `findDuplicates` to payments that may be recorded already, for filing without the editor. */
export function findInboxDuplicates(
  inboxReceipts: readonly Receipt[],
  receipts: readonly Receipt[],
): Map<string, Duplicate> {
  const duplicates = findDuplicates(inboxReceipts, receipts);
  const candidates = inboxReceipts.filter(
    (receipt) => !duplicates.has(receipt.id) && !receipt.isDuplicateConfirmed,
  );
  const grossAmounts = new Set(candidates.map((candidate) => candidate.grossAmount));
  const receiptsByAmount = groupReceipts(receipts, ({ grossAmount }) =>
    grossAmounts.has(grossAmount) ? String(grossAmount) : null,
  );

  for (const candidate of candidates) {
    const matches = receiptsByAmount.get(String(candidate.grossAmount)) ?? [];
    const existingReceipt =
      findFilelessEntry(candidate, matches) ?? findFiledPayment(candidate, matches);
    if (existingReceipt) duplicates.set(candidate.id, { existingReceipt, reason: 'samePayment' });
  }
  return duplicates;
}
