import type { Receipt } from '@/core/records/receipt';

import { type Duplicate, findDuplicates } from './duplicates';
import { groupReceipts } from './groupReceipts';
import { findPaymentDuplicate } from './paymentMatches';

/** Extends `findDuplicates` to payments that may be recorded already, for filing without the editor. */
export function findInboxDuplicates(
  inboxReceipts: readonly Receipt[],
  receipts: readonly Receipt[],
): Map<string, Duplicate> {
  const duplicates = findDuplicates(inboxReceipts, receipts);
  const candidates = inboxReceipts.filter((receipt) => !duplicates.has(receipt.id));
  const grossAmounts = new Set(candidates.map((candidate) => candidate.grossAmount));
  const receiptsByAmount = groupReceipts(receipts, ({ grossAmount }) =>
    grossAmounts.has(grossAmount) ? String(grossAmount) : null,
  );

  for (const candidate of candidates) {
    const matches = receiptsByAmount.get(String(candidate.grossAmount)) ?? [];
    const duplicate = findPaymentDuplicate(candidate, matches);
    if (duplicate) duplicates.set(candidate.id, duplicate);
  }
  return duplicates;
}
