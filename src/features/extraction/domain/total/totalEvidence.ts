import type { MinorUnits } from '@/core/money';

import type { ExpectedTotals } from './calculateExpectedTotals';
import type { AmountRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { type Evidence, WEIGHT } from '../rankCandidates';
import { hasTerm } from '../vocabulary/findTerms';

export interface TotalCandidate {
  value: MinorUnits;
  /** Every printing of `value`. Empty for a value that only arithmetic gives. */
  occurrences: readonly LabeledAmount[];
}

export interface TotalContext extends ExpectedTotals {
  /** Net plus VAT over all rates, minus any withholding. */
  fromVat: Set<MinorUnits>;
  settlementAmounts: Set<MinorUnits>;
  largestPrice: MinorUnits;
  /** The last amount other than zero that is labeled as the final one. */
  lastFinalTotal: LabeledAmount | undefined;
}

export function hasRole({ occurrences }: TotalCandidate, ...roles: AmountRole[]): boolean {
  return occurrences.some(({ role }) => roles.includes(role));
}

function hasTotalLabel(candidate: TotalCandidate): boolean {
  return hasRole(candidate, 'finalTotal', 'total');
}

function hasFinalTotalLabel(candidate: TotalCandidate): boolean {
  return hasRole(candidate, 'finalTotal');
}

/** "Total paid" counts only this much, because tills also print it for the cash handed over. */
function hasOnlyAmountLabel(candidate: TotalCandidate): boolean {
  const isPaidAmount = candidate.occurrences.some(
    ({ role, label }) => role === 'payment' && hasTerm(label, 'total', 'amount'),
  );
  return (isPaidAmount || hasRole(candidate, 'amount')) && !hasTotalLabel(candidate);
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

function isLargest({ value }: TotalCandidate, { largestPrice }: TotalContext): boolean {
  return value >= largestPrice;
}

/** True for the total of one section or one VAT rate. */
function precedesFinalTotal(
  { occurrences }: TotalCandidate,
  { lastFinalTotal }: TotalContext,
): boolean {
  return (occurrences.at(-1)?.row.index ?? Infinity) < (lastFinalTotal?.row.index ?? 0);
}

function isIntermediate({ value }: TotalCandidate, { intermediateTotals }: TotalContext): boolean {
  return intermediateTotals.has(value);
}

/** A paid invoice ends with "Amount due 0.00". */
function isZeroBalance(candidate: TotalCandidate): boolean {
  return candidate.value === 0 && !hasRole(candidate, 'total');
}

function isSettlementAmount(
  { value }: TotalCandidate,
  { settlementAmounts }: TotalContext,
): boolean {
  return settlementAmounts.has(value);
}

function isMissingFraction({ occurrences }: TotalCandidate): boolean {
  return occurrences.length > 0 && occurrences.every((amount) => amount.isMissingFraction);
}

function isInOtherCurrency({ occurrences }: TotalCandidate): boolean {
  return occurrences.length > 0 && occurrences.every((amount) => amount.isInOtherCurrency);
}

export const TOTAL_EVIDENCE: readonly Evidence<TotalCandidate, TotalContext>[] = [
  { isPresent: hasTotalLabel, weight: WEIGHT.strong },
  { isPresent: hasFinalTotalLabel, weight: WEIGHT.moderate },
  { isPresent: hasOnlyAmountLabel, weight: WEIGHT.moderate },
  { isPresent: isPaidExactly, weight: WEIGHT.moderate },
  { isPresent: equalsCashMinusChange, weight: WEIGHT.strong },
  { isPresent: equalsAdjustedSubtotal, weight: WEIGHT.moderate },
  { isPresent: equalsNetPlusVat, weight: WEIGHT.moderate },
  { isPresent: equalsItemSum, weight: WEIGHT.weak },
  { isPresent: isRepeated, weight: WEIGHT.weak },
  { isPresent: isLargest, weight: WEIGHT.weak },
  { isPresent: isMissingFraction, weight: -WEIGHT.moderate },
  { isPresent: precedesFinalTotal, weight: -WEIGHT.moderate },
  { isPresent: isTendered, weight: -WEIGHT.moderate },
  { isPresent: isInOtherCurrency, weight: -WEIGHT.strong },
  { isPresent: isZeroBalance, weight: -WEIGHT.strong },
  { isPresent: isSettlementAmount, weight: -WEIGHT.decisive },
  { isPresent: isIntermediate, weight: -WEIGHT.decisive },
];

/** True if a second number on the document agrees, which rules out a misread digit. */
export function isCorroborated(candidate: TotalCandidate, context: TotalContext): boolean {
  return [
    isRepeated,
    equalsCashMinusChange,
    equalsAdjustedSubtotal,
    equalsNetPlusVat,
    equalsItemSum,
  ].some((isPresent) => isPresent(candidate, context));
}
