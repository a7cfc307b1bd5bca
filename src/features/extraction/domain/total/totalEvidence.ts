import type { MinorUnits } from '@/core/money';

import type { ExpectedTotals } from './calculateExpectedTotals';
import type { AmountRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { type Evidence, WEIGHT } from '../rankCandidates';

export interface TotalCandidate {
  value: MinorUnits;
  /** Every printing of `value`. Empty for a value that only arithmetic gives. */
  occurrences: readonly LabeledAmount[];
}

export interface TotalContext extends ExpectedTotals {
  /** Net plus VAT over all rates, minus any withholding. */
  fromVat: Set<MinorUnits>;
  largestValue: MinorUnits;
}

function hasRole({ occurrences }: TotalCandidate, ...roles: AmountRole[]): boolean {
  return occurrences.some(({ role }) => roles.includes(role));
}

export function hasTotalLabel(candidate: TotalCandidate): boolean {
  return hasRole(candidate, 'finalTotal', 'total');
}

function hasFinalTotalLabel(candidate: TotalCandidate): boolean {
  return hasRole(candidate, 'finalTotal');
}

function hasOnlyAmountLabel(candidate: TotalCandidate): boolean {
  return hasRole(candidate, 'amount') && !hasTotalLabel(candidate);
}

function isTendered({ value }: TotalCandidate, { tenderedAmounts }: TotalContext): boolean {
  return tenderedAmounts.has(value);
}

function isPaidExactly(candidate: TotalCandidate, context: TotalContext): boolean {
  return candidate.value > 0 && hasRole(candidate, 'payment') && !isTendered(candidate, context);
}

function equalsCashMinusChange({ value }: TotalCandidate, { fromChange }: TotalContext): boolean {
  return fromChange.has(value);
}

function equalsAdjustedSubtotal(
  { value }: TotalCandidate,
  { fromAdjustments }: TotalContext,
): boolean {
  return fromAdjustments.has(value);
}

function equalsNetPlusVat({ value }: TotalCandidate, { fromVat }: TotalContext): boolean {
  return fromVat.has(value);
}

function equalsItemSum({ value }: TotalCandidate, { fromItems }: TotalContext): boolean {
  return value === fromItems;
}

function isRepeated({ value, occurrences }: TotalCandidate): boolean {
  return value > 0 && occurrences[0]?.row !== occurrences.at(-1)?.row;
}

function isLargest({ value }: TotalCandidate, { largestValue }: TotalContext): boolean {
  return value === largestValue;
}

function isIntermediate({ value }: TotalCandidate, { intermediateTotals }: TotalContext): boolean {
  return intermediateTotals.has(value);
}

/** A paid invoice ends with "Amount due 0.00". */
function isSettledBalance(candidate: TotalCandidate): boolean {
  return candidate.value === 0 && !hasRole(candidate, 'total');
}

function isMissingFraction({ occurrences }: TotalCandidate): boolean {
  return occurrences.length > 0 && occurrences.every((amount) => amount.isMissingFraction);
}

function isInOtherCurrency({ occurrences }: TotalCandidate): boolean {
  return occurrences.length > 0 && occurrences.every((amount) => amount.isInOtherCurrency);
}

export const TOTAL_EVIDENCE: readonly Evidence<TotalCandidate, TotalContext>[] = [
  { isPresent: hasTotalLabel, weight: WEIGHT.strong },
  { isPresent: hasFinalTotalLabel, weight: WEIGHT.weak },
  { isPresent: hasOnlyAmountLabel, weight: WEIGHT.moderate },
  { isPresent: isPaidExactly, weight: WEIGHT.moderate },
  { isPresent: equalsCashMinusChange, weight: WEIGHT.strong },
  { isPresent: equalsAdjustedSubtotal, weight: WEIGHT.moderate },
  { isPresent: equalsNetPlusVat, weight: WEIGHT.moderate },
  { isPresent: equalsItemSum, weight: WEIGHT.weak },
  { isPresent: isRepeated, weight: WEIGHT.weak },
  { isPresent: isLargest, weight: WEIGHT.weak },
  { isPresent: isMissingFraction, weight: -WEIGHT.moderate },
  { isPresent: isTendered, weight: -WEIGHT.moderate },
  { isPresent: isInOtherCurrency, weight: -WEIGHT.strong },
  { isPresent: isSettledBalance, weight: -WEIGHT.strong },
  { isPresent: isIntermediate, weight: -WEIGHT.decisive },
];
