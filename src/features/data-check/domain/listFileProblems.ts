import type { Receipt } from '@/core/records/receipt';
import { sortReceiptsByDate } from '@/features/receipts/domain/receiptLists';

const PROBLEM_CONDITIONS = ['damaged', 'missing'] as const;
type ProblemCondition = (typeof PROBLEM_CONDITIONS)[number];

export interface FileProblem {
  receipt: Receipt;
  condition: ProblemCondition;
}

/** Returns the receipts with a damaged file, then those with a missing one; newest first. */
export function listFileProblems(
  receipts: readonly Receipt[],
  fileHashes: Record<ProblemCondition, readonly string[]>,
): FileProblem[] {
  return PROBLEM_CONDITIONS.flatMap((condition) => {
    const affectedHashes = new Set<string | null>(fileHashes[condition]);
    const affectedReceipts = receipts.filter(({ fileHash }) => affectedHashes.has(fileHash));
    return sortReceiptsByDate(affectedReceipts).map((receipt) => ({ receipt, condition }));
  });
}
