import { isTotalRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';
import type { Row } from '../layout/row';
import { filterBySpan } from '../layout/textSpan';
import type { PrintedDocument } from '../parseDocument';
import { hasTerm } from '../vocabulary/findTerms';
import type { Word } from '../vocabulary/findWords';

const MAX_CODE_LENGTH = 3;

/** True for "Credit note CN-17" and "Refund total", and false for "Return policy". */
function isRefundHeading({ words, terms }: Row): boolean {
  const isHeadingWord = (word: Word, index: number): boolean =>
    hasTerm(
      filterBySpan(terms, word),
      'refund',
      'invoiceTitle',
      'receiptTitle',
      'total',
      'amount',
    ) ||
    (index > 0 && word.key.length <= MAX_CODE_LENGTH);
  return hasTerm(terms, 'refund') && words.every(isHeadingWord);
}

/** A row with another amount is one returned item, and a row after the total is a return policy. */
function hasRefundHeading(
  total: LabeledAmount,
  { rows, amounts, dates }: PrintedDocument,
): boolean {
  const otherValues = [...amounts.filter(({ value }) => value !== total.value), ...dates];
  const rowsWithOtherValues = new Set(otherValues.map(({ row }) => row));
  return rows
    .slice(0, total.row.index + 1)
    .some((row) =>
      row === total.row
        ? hasTerm(total.label, 'refund')
        : !rowsWithOtherValues.has(row) && isRefundHeading(row),
    );
}

/**
 * A refund is `certain` with two signs of it. One is not enough: `=` is misread as a minus sign,
 * and a German "Gutschrift" can also be a self-billed invoice.
 */
export function detectRefund(
  occurrences: readonly LabeledAmount[],
  printedDocument: PrintedDocument,
): 'certain' | 'possible' | 'none' {
  const labeledTotals = occurrences.filter(({ role }) => isTotalRole(role));
  const totals =
    labeledTotals.length > 0 ? labeledTotals : occurrences.filter(({ role }) => role !== 'payment');
  const [firstTotal] = totals;
  if (!firstTotal) return 'none';

  const hasHeading = hasRefundHeading(firstTotal, printedDocument);
  if (!totals.every(({ isNegative }) => isNegative)) return hasHeading ? 'possible' : 'none';

  const isSignRepeated = occurrences.filter(({ isNegative }) => isNegative).length > 1;
  return hasHeading || isSignRepeated ? 'certain' : 'possible';
}
