import type { MinorUnits } from '@/core/money';

import { isTotalRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { hasTerm } from '../vocabulary/findTerms';

/**
 * Returns what is paid to settle a total but is not the price: the total minus a deposit, or plus
 * a cash withdrawal.
 */
export function findSettlementAmounts(amounts: readonly LabeledAmount[]): Set<MinorUnits> {
  const settlementAmounts = new Set<MinorUnits>();
  let total: MinorUnits | undefined;
  for (const { role, label, value } of amounts) {
    if (isTotalRole(role)) total = value;
    if (total === undefined || value === 0) continue;

    if (hasTerm(label, 'deposit')) settlementAmounts.add(total - value);
    if (hasTerm(label, 'cashWithdrawal')) settlementAmounts.add(total + value);
  }
  return settlementAmounts;
}
