import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';

import { getMerchantKey } from './getMerchantKey';
import { groupReceipts } from './groupReceipts';

export interface Duplicate {
  /** The receipt that the checked one repeats. */
  existingReceipt: Receipt;
  /**
   * `sameValues` means the same date, gross amount and merchant. `samePayment` means the same gross
   * amount on a nearby date, where one of the two has no file.
   */
  reason: 'sameFile' | 'sameValues' | 'samePayment';
}

/** A cheap first pass, so that merchants are normalized only for possible matches. */
function listPossibleMatches(
  candidates: readonly Receipt[],
  receipts: readonly Receipt[],
): Receipt[] {
  const fileHashes = new Set(candidates.map((candidate) => candidate.fileHash));
  const grossAmounts = new Set(candidates.map((candidate) => candidate.grossAmount));
  fileHashes.delete(null);
  grossAmounts.delete(null);
  return receipts
    .filter((receipt) => grossAmounts.has(receipt.grossAmount) || fileHashes.has(receipt.fileHash))
    .filter(isActiveRecord);
}

/** Of two matching receipts the older is the original, unless the newer was filed unconfirmed. */
function isOriginalOf(match: Receipt, candidate: Receipt, candidateIds: Set<string>): boolean {
  if (match.id === candidate.id) return false;
  if (match.createdAt < candidate.createdAt) return true;
  if (match.isDuplicateConfirmed) return false;
  if (!candidateIds.has(match.id)) {
    return match.status === 'filed' || match.createdAt === candidate.createdAt;
  }
  // Exactly one of several matching candidates remains the original.
  return match.createdAt === candidate.createdAt && match.id < candidate.id;
}

/**
 * Returns the `candidates` that repeat one of `receipts`, by candidate id, in linear time. Null
 * fields and deleted receipts never match, and a confirmed candidate is not reported again.
 */
export function findDuplicates(
  candidates: readonly Receipt[],
  receipts: readonly Receipt[],
): Map<string, Duplicate> {
  function getValueKey({ date, grossAmount, merchant }: Receipt): string | null {
    const merchantKey = getMerchantKey(merchant);
    if (date === null || grossAmount === null || merchantKey === null) return null;
    return `${date}/${grossAmount}/${merchantKey}`;
  }

  const possibleMatches = listPossibleMatches(candidates, receipts);
  const receiptsByHash = groupReceipts(possibleMatches, (receipt) => receipt.fileHash);
  const receiptsByValues = groupReceipts(possibleMatches, getValueKey);
  const candidateIds = new Set(candidates.map((candidate) => candidate.id));

  function findOriginal(candidate: Receipt): Duplicate | null {
    const isOriginal = (match: Receipt): boolean => isOriginalOf(match, candidate, candidateIds);
    const fileMatch = receiptsByHash.get(candidate.fileHash)?.find(isOriginal);
    if (fileMatch) return { existingReceipt: fileMatch, reason: 'sameFile' };

    const valueMatch = receiptsByValues.get(getValueKey(candidate))?.find(isOriginal);
    return valueMatch ? { existingReceipt: valueMatch, reason: 'sameValues' } : null;
  }

  const duplicates = new Map<string, Duplicate>();
  for (const candidate of candidates) {
    const duplicate = candidate.isDuplicateConfirmed ? null : findOriginal(candidate);
    if (duplicate) duplicates.set(candidate.id, duplicate);
  }
  return duplicates;
}

export function findDuplicate(candidate: Receipt, receipts: readonly Receipt[]): Duplicate | null {
  return findDuplicates([candidate], receipts).get(candidate.id) ?? null;
}
