import escapeRegExp from 'lodash/escapeRegExp';

import type { MinorUnits } from '@/core/money';
import { MAX_MERCHANT_LENGTH, type VatLine } from '@/core/records/receipt';

import { CONFIDENCE, MIN_RELIABLE_CONFIDENCE } from './confidence';
import type { FieldReading, FieldReadings } from './fieldReading';
import type { ExactSource } from './findExactSource';
import { locateSpan } from './layout/createTextReading';
import type { Row, RowSpan } from './layout/row';
import { getMatchSpan } from './layout/textSpan';
import type { PrintedDocument } from './parseDocument';
import { selectOccurrence } from './total/readTotal';
import { isVatOfGross } from './vat/vatArithmetic';

function findPrintedText(text: string, rows: readonly Row[]): RowSpan | undefined {
  const pattern = new RegExp(
    `(?<![\\w.,])${escapeRegExp(text.slice(0, MAX_MERCHANT_LENGTH))}(?!\\w)`,
    'i',
  );
  const row = rows.find((candidate) => pattern.test(candidate.text));
  const match = row && pattern.exec(row.text);
  return match ? { row, ...getMatchSpan(match) } : undefined;
}

function createExactReading<Value>(
  value: Value | null | undefined,
  source: ExactSource,
  findSpan: (value: Value) => RowSpan | undefined,
): FieldReading<Value> | null {
  if (value === null || value === undefined || value === '') return null;

  const origin = source.kind === 'e-invoice' ? 'e-invoice' : 'qr';
  return { value, origin, confidence: CONFIDENCE.exact, location: locateSpan(findSpan(value)) };
}

function chooseTotal(
  printed: FieldReadings,
  source: ExactSource,
  { amountsByValue }: PrintedDocument,
): FieldReading<MinorUnits> | null {
  const printedTotal = printed.grossAmount;
  const statedTotal = createExactReading(source.values.grossAmount, source, (value) =>
    selectOccurrence(amountsByValue.get(Math.abs(value))),
  );
  if (!statedTotal || !printedTotal) return statedTotal ?? printedTotal;
  if (source.kind === 'e-invoice' || Math.abs(statedTotal.value) === Math.abs(printedTotal.value))
    return statedTotal;

  // Spanish codes state the total before withholding.
  if (statedTotal.value === printedTotal.value + (printed.withholdingAmount?.value ?? 0)) {
    return { ...printedTotal, confidence: CONFIDENCE.confirmed };
  }
  const isPrintedTotalReliable = printedTotal.confidence >= MIN_RELIABLE_CONFIDENCE;
  // A transfer can be for an installment, or for the rest after a deposit.
  if (source.kind === 'payment-code' && isPrintedTotalReliable) return printedTotal;

  const isContradicted =
    printedTotal.confidence >= CONFIDENCE.confirmed && statedTotal.location === null;
  return isContradicted ? { ...statedTotal, confidence: CONFIDENCE.doubtful } : statedTotal;
}

/** A code has only gross amounts, and the till may have rounded their VAT differently. */
function preferPrintedVat(statedLine: VatLine, printedLines: readonly VatLine[]): VatLine {
  const printedLine = printedLines.find(
    ({ vatRate, grossAmount, vatAmount }) =>
      vatRate !== null &&
      vatRate === statedLine.vatRate &&
      grossAmount === statedLine.grossAmount &&
      isVatOfGross(Math.abs(vatAmount), Math.abs(grossAmount), vatRate),
  );
  return printedLine ?? statedLine;
}

function chooseVatLines(
  printed: FieldReadings,
  source: ExactSource,
  { amountsByValue }: PrintedDocument,
): FieldReading<VatLine[]> | null {
  const statedLines = source.values.vatLines;
  if (!statedLines) return printed.vatLines;

  const printedLines = source.kind === 'e-invoice' ? [] : (printed.vatLines?.value ?? []);
  const vatLines = statedLines.map((line) => preferPrintedVat(line, printedLines));
  const [firstLine] = vatLines;
  return firstLine
    ? createExactReading(vatLines, source, () =>
        amountsByValue.get(Math.abs(firstLine.vatAmount))?.at(-1),
      )
    : null;
}

/** Replaces printed values with stated ones, and locates those in the text. */
export function applyExactSource(
  printed: FieldReadings,
  source: ExactSource,
  printedDocument: PrintedDocument,
): FieldReadings {
  const { values } = source;
  const findText = (text: string): RowSpan | undefined =>
    findPrintedText(text, printedDocument.rows);
  const findDate = (date: string): RowSpan | undefined =>
    printedDocument.dates.find(({ value }) => value === date);
  return {
    date: createExactReading(values.date, source, findDate) ?? printed.date,
    merchant: createExactReading(values.merchant, source, findText) ?? printed.merchant,
    grossAmount: chooseTotal(printed, source, printedDocument),
    currency: createExactReading(values.currency, source, findText) ?? printed.currency,
    vatLines: chooseVatLines(printed, source, printedDocument),
    documentNumber:
      createExactReading(values.documentNumber?.trim(), source, findText) ?? printed.documentNumber,
    // The total of an e-invoice has nothing subtracted from it.
    withholdingAmount: source.kind === 'e-invoice' ? null : printed.withholdingAmount,
  };
}
