import max from 'lodash/max';

import type { MinorUnits } from '@/core/money';

import { calculateExpectedTotals } from './calculateExpectedTotals';
import { detectRefund } from './detectRefund';
import { TOTAL_EVIDENCE, type TotalCandidate, type TotalContext } from './totalEvidence';
import { isTotalRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { CONFIDENCE } from '../confidence';
import { isStorableAmount } from '../exactValues';
import type { FieldReading } from '../fieldReading';
import { createTextReading } from '../layout/createTextReading';
import type { PrintedDocument } from '../parseDocument';
import { rankCandidates, WEIGHT } from '../rankCandidates';

/** A total's label and one more piece of evidence. */
const MIN_LIKELY_SCORE = WEIGHT.strong + WEIGHT.weak;
const MIN_CONFIRMED_SCORE = MIN_LIKELY_SCORE + WEIGHT.moderate;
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

function rateConfidence(score: number, rivalScore: number): number {
  if (score < MIN_LIKELY_SCORE || score - rivalScore < MIN_LEAD) return CONFIDENCE.doubtful;
  return score < MIN_CONFIRMED_SCORE ? CONFIDENCE.likely : CONFIDENCE.confirmed;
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
  totalsFromVat: readonly MinorUnits[],
): FieldReading<MinorUnits> | null {
  const { amounts } = printedDocument;
  const prices = amounts.filter(
    ({ role }) => !['payment', 'change', 'tipSuggestion', 'otherFigure'].includes(role),
  );
  const context = {
    ...calculateExpectedTotals(amounts),
    fromVat: new Set(totalsFromVat),
    largestValue: max(prices.map(({ value }) => value)) ?? 0,
  };
  const [best, rival] = rankCandidates(
    listCandidates(printedDocument, context),
    TOTAL_EVIDENCE,
    context,
  );
  if (!best) return null;

  const { value, occurrences } = best.candidate;
  const refund = value === 0 ? 'none' : detectRefund(occurrences, printedDocument);
  const confidence =
    refund === 'possible' ? CONFIDENCE.doubtful : rateConfidence(best.score, rival?.score ?? 0);
  return createTextReading(
    refund === 'none' ? value : -value,
    confidence,
    selectOccurrence(occurrences),
  );
}
