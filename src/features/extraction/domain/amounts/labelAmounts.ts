import uniq from 'lodash/uniq';

import { type AmountRole, classifyLabel, isTotalRole } from './classifyLabel';
import type { PrintedAmount } from './findAmounts';
import { findHeadingTerms } from '../layout/findHeadingTerms';
import type { Row } from '../layout/row';
import { filterBySpan } from '../layout/textSpan';
import { hasTerm, type Term } from '../vocabulary/findTerms';
import { isLongWord } from '../vocabulary/findWords';

export interface LabeledAmount extends PrintedAmount {
  label: readonly Term[];
  role: AmountRole;
}

/** Amounts that follow one label, such as the three in `Total 10.00 1.90 11.90`. */
interface AmountGroup {
  label: Term[];
  amounts: PrintedAmount[];
}

const MAX_LABEL_WORD_COUNT = 4;
const MAX_TIP_TABLE_ROW_COUNT = 5;
const MIN_SENTENCE_WORD_COUNT = 2;

/** A label precedes its amount, except in "includes 3.80 VAT". */
function findLabel(amount: PrintedAmount, previousEnd: number, isLastInRow: boolean): Term[] {
  const { terms } = amount.row;
  const label = filterBySpan(terms, { start: previousEnd, end: amount.start });
  if (!isLastInRow || label.at(-1)?.kind !== 'included') return label;

  const nextTerm = terms.find(({ start }) => start >= amount.end);
  return nextTerm?.kind === 'vat' ? [nextTerm] : label;
}

function groupByLabel(amounts: readonly PrintedAmount[]): AmountGroup[] {
  const groups: AmountGroup[] = [];
  amounts.forEach((amount, index) => {
    const label = findLabel(amount, amounts[index - 1]?.end ?? 0, amount === amounts.at(-1));
    const group = groups.at(-1);
    if (group && classifyLabel(label) === 'item') group.amounts.push(amount);
    else groups.push({ label, amounts: [amount] });
  });
  return groups;
}

/** True in "The total contains labor costs of 357.00". */
function isInSentence({ row, start }: PrintedAmount, label: readonly Term[]): boolean {
  const words = filterBySpan(row.words, { start: label[0]?.end ?? start, end: start });
  const otherWords = words.filter(
    (word) => isLongWord(word) && filterBySpan(label, word).length === 0,
  );
  return otherWords.length >= MIN_SENTENCE_WORD_COUNT;
}

/** A tax is printed beside its larger base. Any other label means the largest amount. */
function classifyInGroup(amount: PrintedAmount, { label, amounts }: AmountGroup): AmountRole {
  const role = classifyLabel(label);
  const values = uniq(amounts.map(({ value }) => value));
  const isTax = role === 'vat' || role === 'withholding';
  if (amount.value !== (isTax ? Math.min(...values) : Math.max(...values))) return 'item';

  // Two different sums may be net and VAT, in a table without a gross column.
  const isUncertainTotal =
    isTotalRole(role) && (values.length === 2 || isInSentence(amount, label));
  return isUncertainTotal ? 'amount' : role;
}

/** Returns the heading of the amount's column, or a short label that fills the row above. */
function findLabelAbove(amount: PrintedAmount, group: AmountGroup, rows: readonly Row[]): Term[] {
  const rowAbove = rows[amount.row.index - 1];
  if (!rowAbove) return [];

  const heading = rowAbove.cells.length > 1 ? findHeadingTerms(amount, rows) : [];
  const isLabelRow = group.amounts.length === 1 && rowAbove.words.length <= MAX_LABEL_WORD_COUNT;
  return heading.length === 0 && isLabelRow ? rowAbove.terms : heading;
}

/** True for a percentage row in a table of tips, whose totals nobody has paid. */
function isTipSuggestion(row: Row, rows: readonly Row[]): boolean {
  if (!row.text.includes('%') || hasTerm(row.terms, 'vat')) return false;
  if (hasTerm(row.terms, 'tip') && hasTerm(row.terms, 'total')) return true;

  const tableRows = rows.slice(Math.max(0, row.index - MAX_TIP_TABLE_ROW_COUNT), row.index + 1);
  const isBarePercentage = row.terms.length === 0;
  return tableRows.some(
    ({ terms }) => hasTerm(terms, 'tipSuggestion') || (isBarePercentage && hasTerm(terms, 'tip')),
  );
}

function labelGroup(
  group: AmountGroup,
  rows: readonly Row[],
  isBelowAmounts: boolean,
): LabeledAmount[] {
  const { label } = group;
  return group.amounts.map((amount) => {
    if (isTipSuggestion(amount.row, rows)) return { ...amount, label, role: 'tipSuggestion' };

    const hasOwnText = classifyLabel(label) !== 'item' || amount.row.words.some(isLongWord);
    if (hasOwnText || isBelowAmounts) {
      return { ...amount, label, role: classifyInGroup(amount, group) };
    }
    const labelAbove = findLabelAbove(amount, group, rows);
    return { ...amount, label: labelAbove, role: classifyLabel(labelAbove) };
  });
}

/** `amountsByRow` has one entry per row. Returns all amounts in reading order. */
export function labelAmounts(
  amountsByRow: readonly PrintedAmount[][],
  rows: readonly Row[],
): LabeledAmount[] {
  return amountsByRow.flatMap((amounts, rowIndex) => {
    const isBelowAmounts = Boolean(amountsByRow[rowIndex - 1]?.length);
    return groupByLabel(amounts).flatMap((group) => labelGroup(group, rows, isBelowAmounts));
  });
}
