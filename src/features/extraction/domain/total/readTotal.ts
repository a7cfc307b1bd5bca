import max from 'lodash/max';

import type { MinorUnits } from '@/core/money';

import type { ExpectedTotals } from './calculateExpectedTotals';
import { detectRefund } from './detectRefund';
import { findSettlementAmounts } from './findSettlementAmounts';
import {
  hasRole,
  isCorroborated,
  TOTAL_EVIDENCE,
  type TotalCandidate,
  type TotalContext,
} from './totalEvidence';
import { type AmountRole, isTotalRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { CONFIDENCE } from '../confidence';
import { isStorableAmount } from '../exactValues';
import type { FieldReading } from '../fieldReading';
import { createTextReading } from '../layout/createTextReading';
import type { PrintedDocument } from '../parseDocument';
import { rankCandidates, type RankedCandidate, WEIGHT } from '../rankCandidates';

const NON_PRICE_ROLES: readonly AmountRole[] = [
  'payment',
  'change',
  'tipSuggestion',
  'otherFigure',
];
const MIN_SCORE = WEIGHT.strong;
const MIN_LEAD = WEIGHT.moderate;

function listCandidates(
  { amountsByValue }: PrintedDocument,
  context: TotalContext,
): TotalCandidate[] {
  const values = new Set([
    ...amountsByValue.keys(),
    ...context.fromChange,
    ...context.fromAdjustments,
    ...context.fromVat,
  ]);
  return (
    [...values]
      .filter((value) => value >= 0 && isStorableAmount(value))
      // Of candidates with equal evidence, the largest wins.
      .sort((first, second) => second - first)
      .map((value) => ({ value, occurrences: amountsByValue.get(value) ?? [] }))
  );
}

function rateConfidence(
  { candidate, score }: RankedCandidate<TotalCandidate>,
  secondBestScore: number,
  context: TotalContext,
): number {
  const isLabeled = hasRole(candidate, 'finalTotal', 'total', 'amount', 'payment');
  if (!isLabeled || score < MIN_SCORE || score - secondBestScore < MIN_LEAD) return CONFIDENCE.low;
  if (isCorroborated(candidate, context)) return CONFIDENCE.confirmed;

  const isContradicted = context.fromItems !== null || context.fromAdjustments.size > 0;
  return isContradicted ? CONFIDENCE.low : CONFIDENCE.likely;
}

/** Returns the printing of a total that the editor outlines. */
export function selectOccurrence(
  occurrences: readonly LabeledAmount[] = [],
): LabeledAmount | undefined {
  return occurrences.find(({ role }) => isTotalRole(role)) ?? occurrences.at(-1);
}

/** `totalsFromVat` are the totals that the printed VAT lines imply. */
export function readTotal(
  printedDocument: PrintedDocument,
  expectedTotals: ExpectedTotals,
  totalsFromVat: readonly MinorUnits[],
): FieldReading<MinorUnits> | null {
  const { amounts } = printedDocument;
  const prices = amounts.filter(({ role }) => !NON_PRICE_ROLES.includes(role));
  const context = {
    ...expectedTotals,
    fromVat: new Set(totalsFromVat),
    settlementAmounts: findSettlementAmounts(amounts),
    largestPrice: max(prices.map(({ value }) => value)) ?? 0,
    lastFinalTotal: amounts.findLast(({ role, value }) => role === 'finalTotal' && value > 0),
  };
  const [best, secondBest] = rankCandidates(
    listCandidates(printedDocument, context),
    TOTAL_EVIDENCE,
    context,
  );
  if (!best) return null;

  const { value, occurrences } = best.candidate;
  const refund = value === 0 ? 'none' : detectRefund(occurrences, printedDocument);
  const confidence =
    refund === 'possible' ? CONFIDENCE.low : rateConfidence(best, secondBest?.score ?? 0, context);
  return createTextReading(
    refund === 'none' ? value : -value,
    confidence,
    selectOccurrence(occurrences),
  );
}
