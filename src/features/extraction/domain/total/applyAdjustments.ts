import type { MinorUnits } from '@/core/money';

import { type AmountRole, isTotalRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';

export interface AdjustedTotals {
  /** A subtotal plus taxes, charges, tip and rounding, minus discounts and withholding. */
  fromAdjustments: Set<MinorUnits>;
  /** Amounts that adjustments turn into a later total, so that they are not final. */
  intermediateTotals: Set<MinorUnits>;
}

/** The signs with which an amount can change a subtotal. Tills print rounding without one. */
const ADJUSTMENT_SIGNS: Partial<Record<AmountRole, number[]>> = {
  vat: [1],
  surcharge: [1],
  tip: [1],
  discount: [-1],
  withholding: [-1],
  rounding: [-1, 1],
};
const SUM_ROLES: readonly AmountRole[] = ['subtotal', 'net', 'amount', 'total', 'finalTotal'];
const TOTAL_ROLES: readonly AmountRole[] = ['total', 'finalTotal', 'payment', 'rounding'];
/** How many amounts after a subtotal belong to its calculation. */
const MAX_ADJUSTMENT_DISTANCE = 6;
/** Russian shops round down to whole rubles. */
const MAX_CASH_ROUNDING: MinorUnits = 99;

/** An amount without a label may be a charge or a discount whose label is unknown or misread. */
function listPossibleSigns({ role, isNegative }: LabeledAmount): number[] {
  if (role === 'item') return isNegative ? [-1] : [1];
  return ADJUSTMENT_SIGNS[role] ?? [];
}

/** Adjusting a total gives another total. Only after rounding can it be called "Net total". */
function canBeResult(role: AmountRole, previousRole: AmountRole, startRole: AmountRole): boolean {
  if (role === 'item') return previousRole in ADJUSTMENT_SIGNS;
  if (TOTAL_ROLES.includes(role)) return true;
  return SUM_ROLES.includes(role) && (!isTotalRole(startRole) || previousRole === 'rounding');
}

/** Each adjustment is optional, because a till also lists VAT and savings that are included. */
function findAdjustedTotal(
  subtotal: LabeledAmount,
  followingAmounts: readonly LabeledAmount[],
): LabeledAmount | undefined {
  let sums = [subtotal.value];
  let previousRole = subtotal.role;
  for (const amount of followingAmounts) {
    const { role, value } = amount;
    const isNewSum = value !== subtotal.value && sums.includes(value);
    if (isNewSum && canBeResult(role, previousRole, subtotal.role)) return amount;

    sums = [
      ...sums,
      ...listPossibleSigns(amount).flatMap((sign) => sums.map((sum) => sum + sign * value)),
    ];
    previousRole = role;
  }
  return undefined;
}

/** Recovers an unreadable total from a subtotal and the taxes and charges directly after it. */
function addCharges(
  subtotal: LabeledAmount,
  followingAmounts: readonly LabeledAmount[],
): MinorUnits {
  let sum = subtotal.value;
  for (const { role, value } of followingAmounts) {
    const [sign, otherSign] = ADJUSTMENT_SIGNS[role] ?? [];
    if (!sign || otherSign) break;
    sum += sign * value;
  }
  return sum;
}

/** True for the cash in "Total 24.00, voucher 10.00, cash 14.00". */
function isPartialPayment(amount: LabeledAmount, total: LabeledAmount): boolean {
  return (
    amount.role === 'payment' &&
    isTotalRole(total.role) &&
    total.value - amount.value > MAX_CASH_ROUNDING
  );
}

/** The VAT table often repeats the total as it was before cash rounding. */
function listUnroundedTotals(amounts: readonly LabeledAmount[]): MinorUnits[] {
  return amounts.flatMap(({ role, value }, index) => {
    const total = amounts[index + 1];
    const isRounding = role === 'rounding' && value > 0 && value <= MAX_CASH_ROUNDING;
    return isRounding && total && isTotalRole(total.role)
      ? [total.value - value, total.value + value]
      : [];
  });
}

export function applyAdjustments(amounts: readonly LabeledAmount[]): AdjustedTotals {
  const fromAdjustments = new Set<MinorUnits>();
  const intermediateTotals = new Set(listUnroundedTotals(amounts));
  amounts.forEach((subtotal, index) => {
    if (!SUM_ROLES.includes(subtotal.role) || subtotal.value === 0) return;

    const followingAmounts = amounts.slice(index + 1, index + 1 + MAX_ADJUSTMENT_DISTANCE);
    const adjustedTotal = findAdjustedTotal(subtotal, followingAmounts);
    if (adjustedTotal && !isPartialPayment(adjustedTotal, subtotal)) {
      fromAdjustments.add(adjustedTotal.value);
      intermediateTotals.add(subtotal.value);
    } else if (subtotal.role === 'subtotal') {
      const isRepeated = followingAmounts.some(({ value }) => value === subtotal.value);
      fromAdjustments.add(isRepeated ? subtotal.value : addCharges(subtotal, followingAmounts));
    }
  });
  return { fromAdjustments, intermediateTotals };
}
