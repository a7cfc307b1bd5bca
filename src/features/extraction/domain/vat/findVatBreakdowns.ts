import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

import { findPrintedRates } from './findPrintedRates';
import { isVatOfGross } from './vatArithmetic';
import type { LabeledAmount } from '../amounts/labelAmounts';
import type { Row } from '../layout/row';
import type { PrintedDocument } from '../parseDocument';
import { hasTerm } from '../vocabulary/findTerms';

/** A printed VAT amount that a printed net or gross amount confirms. */
export interface PrintedVatLine extends VatLine {
  source: LabeledAmount;
}

const MAX_TABLE_ROW_COUNT = 5;
const MAX_TABLE_COLUMN_COUNT = 5;
/** Each labeled VAT amount is compared with all amounts, so their count must be bounded. */
const MAX_LABELED_VAT_COUNT = 12;

/** `baseAmounts` are amounts that may be the net or the gross amount of `source`. */
function listFittingLines(
  source: LabeledAmount,
  baseAmounts: readonly MinorUnits[],
  vatRates: readonly DecimalString[],
): PrintedVatLine[] {
  const vatAmount = source.value;
  const grossAmounts = baseAmounts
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
  values: readonly MinorUnits[],
): boolean {
  return values.includes(grossAmount) && values.includes(grossAmount - vatAmount);
}

function isInVatTable({ index }: Row, rows: readonly Row[]): boolean {
  const tableRows = rows.slice(Math.max(0, index - MAX_TABLE_ROW_COUNT), index + 1);
  return tableRows.some(({ terms }) => hasTerm(terms, 'vat', 'net'));
}

/** Reads a row such as `A 19% 20,00 3,80 23,80`, whatever the order of its columns. */
function readTableRow(
  amounts: readonly LabeledAmount[],
  rows: readonly Row[],
  countryRates: readonly DecimalString[],
): PrintedVatLine | undefined {
  const row = amounts[0]?.row;
  if (!row || amounts.length < 2 || amounts.length > MAX_TABLE_COLUMN_COUNT) return undefined;

  const values = amounts.map(({ value }) => value);
  const printedRates = findPrintedRates(row).map(({ value }) => value);
  const lines = amounts
    .filter(({ role }) => !['tipSuggestion', 'tip', 'discount', 'withholding'].includes(role))
    .flatMap((amount) => listFittingLines(amount, values, [...printedRates, ...countryRates]));
  return (
    lines.find((line) => hasNetAndGross(line, values)) ??
    lines.find(
      ({ vatRate }) => printedRates.some((rate) => rate === vatRate) || isInVatTable(row, rows),
    )
  );
}

/** Reads a row such as `VAT 19% 3.80`, whose net or gross amount is on another row. */
function readLabeledVat(
  amount: LabeledAmount,
  values: readonly MinorUnits[],
  countryRates: readonly DecimalString[],
): PrintedVatLine | undefined {
  const printedRates = findPrintedRates(amount.row).map(({ value }) => value);
  const lines = listFittingLines(
    amount,
    values,
    printedRates.length > 0 ? printedRates : countryRates,
  ).slice(-MAX_TABLE_COLUMN_COUNT);
  return lines.find((line) => hasNetAndGross(line, values)) ?? lines.at(-1);
}

function keepLargestPerRate(lines: readonly PrintedVatLine[]): PrintedVatLine[] {
  const largestLines = Object.values(groupBy(lines, ({ vatRate }) => vatRate)).map((rateLines) =>
    maxBy(rateLines, ({ grossAmount }) => grossAmount),
  );
  const keptLines = new Set(largestLines);
  return lines.filter((line) => keptLines.has(line));
}

/**
 * Returns the ways in which the printed VAT lines may make up the total, the most common first: a
 * summary with one line per rate, or one line per item with or without a repetition.
 */
export function findVatBreakdowns(
  { rows, amounts, amountsByValue }: PrintedDocument,
  countryRates: readonly DecimalString[],
): PrintedVatLine[][] {
  const tableLines = Object.values(groupBy(amounts, ({ row }) => row.index)).flatMap(
    (rowAmounts) => readTableRow(rowAmounts, rows, countryRates) ?? [],
  );
  const tableValues = new Set(tableLines.map(({ vatAmount }) => vatAmount));
  const values = [...amountsByValue.keys()];
  const labeledLines = amounts
    .filter(({ role, value }) => role === 'vat' && !tableValues.has(value))
    .slice(-MAX_LABELED_VAT_COUNT)
    .flatMap((amount) => readLabeledVat(amount, values, countryRates) ?? []);
  const lines = [...tableLines, ...labeledLines];
  return [
    keepLargestPerRate(lines),
    keepLargestPerRate(tableLines),
    uniqBy(lines, ({ vatAmount }) => vatAmount),
    tableLines,
  ].filter((breakdown) => breakdown.length > 0);
}
