import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';

import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

import { findPrintedRates, findRateOf } from './findPrintedRates';
import { isVatOfGross, negateVatLine, sumGrossAmounts } from './vatArithmetic';
import type { AmountRole } from '../amounts/classifyLabel';
import type { LabeledAmount } from '../amounts/labelAmounts';
import type { Row } from '../layout/row';
import type { PrintedDocument } from '../parseDocument';
import { hasTerm } from '../vocabulary/findTerms';

/** A printed VAT amount that a printed net or gross amount confirms. */
export interface PrintedVatLine extends VatLine {
  vatRate: DecimalString;
  source: LabeledAmount;
}

/** Other amounts that are a percentage of the amount beside them. */
const NON_VAT_ROLES: readonly AmountRole[] = [
  'tipSuggestion',
  'tip',
  'discount',
  'withholding',
  'otherFigure',
];
const MAX_TABLE_ROW_COUNT = 5;
const MAX_TABLE_COLUMN_COUNT = 5;
/** Each labeled VAT amount is compared with all amounts, so their count must be bounded. */
const MAX_LABELED_VAT_COUNT = 12;

/** `baseAmounts` are amounts that may be the net or the gross amount of `source`. */
function listFittingLines(
  source: LabeledAmount,
  baseAmounts: ReadonlySet<MinorUnits>,
  vatRates: readonly DecimalString[],
): PrintedVatLine[] {
  const vatAmount = source.value;
  const grossAmounts = [...baseAmounts]
    .filter((base) => base > vatAmount)
    .flatMap((base) => [base, base + vatAmount]);
  return vatRates.flatMap((vatRate) =>
    grossAmounts
      .filter((grossAmount) => isVatOfGross(vatAmount, grossAmount, vatRate))
      .map((grossAmount) => ({ vatRate, grossAmount, vatAmount, source })),
  );
}

function hasNetAndGross(
  { grossAmount, vatAmount }: VatLine,
  values: ReadonlySet<MinorUnits>,
): boolean {
  return values.has(grossAmount) && values.has(grossAmount - vatAmount);
}

function isInVatTable({ index }: Row, rows: readonly Row[]): boolean {
  const tableRows = rows.slice(Math.max(0, index - MAX_TABLE_ROW_COUNT), index + 1);
  return tableRows.some(({ terms }) => hasTerm(terms, 'vat', 'net'));
}

/**
 * Reads a row such as `A 19% 20,00 3,80 23,80`, whatever the order of its columns. Returns two
 * lines if a small base fits both as the gross and as the net amount.
 */
function readTableRow(
  amounts: readonly LabeledAmount[],
  rows: readonly Row[],
  countryRates: readonly DecimalString[],
): PrintedVatLine[] {
  const row = amounts[0]?.row;
  if (!row || amounts.length < 2 || amounts.length > MAX_TABLE_COLUMN_COUNT) return [];

  const values = new Set(amounts.map(({ value }) => value));
  const printedRates = findPrintedRates(row).map(({ value }) => value);
  const lines = amounts
    .filter(({ role }) => !NON_VAT_ROLES.includes(role))
    .flatMap((amount) => listFittingLines(amount, values, union(printedRates, countryRates)));
  const completeLine = lines.find((line) => hasNetAndGross(line, values));
  if (completeLine) return [completeLine];

  const linesWithPrintedRate = lines.filter(({ vatRate }) => printedRates.includes(vatRate));
  return linesWithPrintedRate.length === 0 && isInVatTable(row, rows)
    ? lines
    : linesWithPrintedRate;
}

/** Reads a row such as `VAT 19% 3.80`, whose net or gross amount is on another row. */
function readLabeledVat(
  amount: LabeledAmount,
  values: ReadonlySet<MinorUnits>,
  countryRates: readonly DecimalString[],
): PrintedVatLine[] {
  const printedRate = findRateOf(amount);
  const lines = listFittingLines(amount, values, printedRate ? [printedRate] : countryRates);
  const completeLine = lines.find((line) => hasNetAndGross(line, values));
  if (completeLine) return [completeLine];
  return printedRate ? lines : [];
}

export function keepLargestPerRate(lines: readonly PrintedVatLine[]): PrintedVatLine[] {
  const largestLines = Object.values(groupBy(lines, ({ vatRate }) => vatRate)).map((rateLines) =>
    maxBy(rateLines, ({ grossAmount }) => grossAmount),
  );
  const keptLines = new Set(largestLines);
  return lines.filter((line) => keptLines.has(line));
}

/** Returned deposit bottles can make one rate negative. Only the sign relative to the sum counts. */
function applySigns(lines: readonly PrintedVatLine[]): PrintedVatLine[] {
  const signedLines = lines.map((line) => (line.source.isNegative ? negateVatLine(line) : line));
  return sumGrossAmounts(signedLines) < 0 ? signedLines.map(negateVatLine) : signedLines;
}

/** A document has a summary with one line per rate, or one line per item, or both. */
function combineLines(
  tableLines: PrintedVatLine[],
  labeledLines: PrintedVatLine[],
): PrintedVatLine[][] {
  const lines = [...tableLines, ...labeledLines];
  return [
    keepLargestPerRate(lines),
    keepLargestPerRate(tableLines),
    uniqBy(lines, ({ vatAmount }) => vatAmount),
    tableLines,
  ].map(applySigns);
}

/** Returns the ways in which the printed VAT lines may make up the total, the most common first. */
export function findVatBreakdowns(
  { rows, amounts, amountsByValue }: PrintedDocument,
  countryRates: readonly DecimalString[],
): PrintedVatLine[][] {
  const tableRows = Object.values(groupBy(amounts, ({ row }) => row.index)).map((rowAmounts) =>
    readTableRow(rowAmounts, rows, countryRates),
  );
  const tableValues = new Set(tableRows.flat().map(({ vatAmount }) => vatAmount));
  const values = new Set(amountsByValue.keys());
  const labeledRows = amounts
    .filter(({ role, value }) => role === 'vat' && !tableValues.has(value))
    .slice(-MAX_LABELED_VAT_COUNT)
    .map((amount) => readLabeledVat(amount, values, countryRates));
  // All rows of a table print the same kind of base: the first alternative is gross, the last net.
  return [0, -1]
    .flatMap((index) =>
      combineLines(
        tableRows.flatMap((lines) => lines.at(index) ?? []),
        labeledRows.flatMap((lines) => lines.at(index) ?? []),
      ),
    )
    .filter((breakdown) => breakdown.length > 0);
}
