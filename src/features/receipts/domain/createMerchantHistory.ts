import memoize from 'lodash/memoize';

import type { Receipt } from '@/core/records/receipt';
import { findCategory } from '@/features/tax/domain/categories';

import { getMerchantKey } from './getMerchantKey';
import { groupReceipts } from './groupReceipts';
import { isFiled } from './receiptLists';

const RECENT_RECEIPT_COUNT = 3;

/** How a merchant was filed last. `folderId` is null if its recent receipts went to several. */
export type FilingSuggestion = Pick<
  Receipt,
  'area' | 'category' | 'direction' | 'folderId' | 'businessSharePercent'
>;

export interface MerchantHistory {
  /** Returns null for a merchant without a filed receipt. */
  findSuggestion(merchant: string | null): FilingSuggestion | null;
}

function createSuggestion(merchantReceipts: readonly Receipt[]): FilingSuggestion | null {
  const recentReceipts = [...merchantReceipts]
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, RECENT_RECEIPT_COUNT);
  const [latestReceipt] = recentReceipts;
  if (!latestReceipt) return null;

  const { area, category, direction, folderId, businessSharePercent } = latestReceipt;
  const hasSingleFolder = recentReceipts.every((receipt) => receipt.folderId === folderId);
  // Suggesting a deposit's category would exclude the payer's next receipt from the result.
  const isOutsideResult = findCategory(category)?.treatment === 'outsideResult';
  return {
    area,
    direction,
    businessSharePercent,
    category: isOutsideResult ? null : category,
    folderId: hasSingleFolder ? folderId : null,
  };
}

/** Indexes `receipts` once. Create one history for a list, not one per row. */
export function createMerchantHistory(receipts: readonly Receipt[]): MerchantHistory {
  const receiptsByMerchant = groupReceipts(receipts, (receipt) =>
    isFiled(receipt) ? getMerchantKey(receipt.merchant) : null,
  );
  const getSuggestion = memoize((merchantKey: string | null) =>
    createSuggestion(receiptsByMerchant.get(merchantKey) ?? []),
  );

  return { findSuggestion: (merchant) => getSuggestion(getMerchantKey(merchant)) };
}

/** Returns the suggested share, unless `receipt` already has a partial share of its own. */
export function resolveBusinessShare(receipt: Receipt, suggestion: FilingSuggestion): number {
  return receipt.businessSharePercent < 100
    ? receipt.businessSharePercent
    : suggestion.businessSharePercent;
}
