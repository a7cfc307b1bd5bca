import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';

import type { MinorUnits } from '@/core/money';

import { type AdjustedTotals, applyAdjustments } from './applyAdjustments';
import { isTotalRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';

/** What the other amounts of a document say that its total should be. */
export interface ExpectedTotals extends AdjustedTotals {
  /** Cash minus change. */
  fromChange: Set<MinorUnits>;
  /** The sum of the items. */
  fromItems: MinorUnits | null;
  /** Payments for which the customer got change. */
  tenderedAmounts: Set<MinorUnits>;
}

/** How many amounts before the change the cash may be printed. */
const MAX_PAYMENT_DISTANCE = 3;

function subtractChange(
  amounts: readonly LabeledAmount[],
): Pick<ExpectedTotals, 'fromChange' | 'tenderedAmounts'> {
  const fromChange = new Set<MinorUnits>();
  const tenderedAmounts = new Set<MinorUnits>();
  amounts.forEach((change, index) => {
    if (change.role !== 'change' || change.value === 0) return;

    const largerAmounts = amounts
      .slice(Math.max(0, index - MAX_PAYMENT_DISTANCE), index)
      .filter(({ value }) => value > change.value);
    const payment =
      largerAmounts.findLast(({ role }) => role === 'payment') ??
      largerAmounts.findLast(({ role }) => role === 'item');
    if (!payment) return;

    fromChange.add(payment.value - change.value);
    tenderedAmounts.add(payment.value);
  });
  return { fromChange, tenderedAmounts };
}

/** Without readable labels, a cash sale still ends with total, cash and their difference. */
function labelTrailingChange(amounts: readonly LabeledAmount[]): readonly LabeledAmount[] {
  const [cash, change] = amounts.slice(-2);
  if (!cash || !change || cash.row === change.row) return amounts;

  const isUnlabeled = amounts.every(({ role }) => role === 'item');
  const isTotalPrinted = amounts
    .slice(0, -2)
    .some(({ value }) => value === cash.value - change.value);
  return isUnlabeled && isTotalPrinted
    ? [...amounts.slice(0, -1), { ...change, role: 'change' }]
    : amounts;
}

/** Adds the last amount of each row above the first sum. */
function addItems(amounts: readonly LabeledAmount[]): MinorUnits | null {
  const itemAmounts = takeWhile(
    amounts,
    ({ role }) => !isTotalRole(role) && role !== 'subtotal' && role !== 'payment',
  );
  const prices = itemAmounts.filter(({ row }, index) => amounts[index + 1]?.row !== row);
  return prices.length > 0
    ? Math.abs(sumBy(prices, ({ value, isNegative }) => (isNegative ? -value : value)))
    : null;
}

export function calculateExpectedTotals(amounts: readonly LabeledAmount[]): ExpectedTotals {
  return {
    ...applyAdjustments(amounts),
    ...subtractChange(labelTrailingChange(amounts)),
    fromItems: addItems(amounts),
  };
}
