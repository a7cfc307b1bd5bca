import type { CurrencyCode } from '@/core/currencies';
import type { AttentionReason } from '@/core/figureQuery';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';

import { getExclusionReason } from './figureRules';

function getAttentionReason(receipt: Receipt, baseCurrency: CurrencyCode): AttentionReason | null {
  if (receipt.status === 'inbox') return 'inbox';
  const exclusionReason = getExclusionReason(receipt, baseCurrency);
  if (exclusionReason === null) return receipt.needsReview ? 'needsReview' : null;
  return exclusionReason === 'rateMissing' ? 'rateMissing' : 'incomplete';
}

/** Returns the receipts of all years that need user action, each under its most urgent reason. */
export function groupByAttentionReason(
  receipts: readonly Receipt[],
  baseCurrency: CurrencyCode,
): Record<AttentionReason, Receipt[]> {
  const groups: Record<AttentionReason, Receipt[]> = {
    inbox: [],
    incomplete: [],
    rateMissing: [],
    needsReview: [],
  };
  for (const receipt of receipts) {
    const reason = getAttentionReason(receipt, baseCurrency);
    if (reason !== null && isActiveRecord(receipt)) groups[reason].push(receipt);
  }
  return groups;
}
