import escapeRegExp from 'lodash/escapeRegExp';

import type { MinorUnits } from '@/core/money';
import { MAX_MERCHANT_LENGTH } from '@/core/records/receipt';

import { CONFIDENCE } from './confidence';
import type { FieldReading, FieldReadings } from './fieldReading';
import type { ExactSource } from './findExactSource';
import { locateSpan } from './layout/createTextReading';
import type { Row, RowSpan } from './layout/row';
import { getMatchSpan } from './layout/textSpan';
import type { PrintedDocument } from './parseDocument';
import { selectOccurrence } from './total/readTotal';

function findPrintedText(text: string, rows: readonly Row[]): RowSpan | undefined {
  const literal = escapeRegExp(text.slice(0, MAX_MERCHANT_LENGTH));
  const pattern = new RegExp(String.raw`(?<![\w.,])${literal}(?!\w)`, 'i');
  const row = rows.find((candidate) => pattern.test(candidate.text));
  const match = row && pattern.exec(row.text);
  return match ? { row, ...getMatchSpan(match) } : undefined;
}

/** Returns the values of `source` as exact readings, located in the text where they are printed. */
export function readStatedFields(
  { kind, values }: ExactSource,
  { rows, dates, amountsByValue }: PrintedDocument,
): Partial<FieldReadings> {
  function createReading<Value>(
    value: Value | null | undefined,
    findSpan: (value: Value) => RowSpan | undefined,
  ): FieldReading<Value> | null {
    if (value === null || value === undefined || value === '') return null;

    const origin = kind === 'e-invoice' ? 'e-invoice' : 'qr';
    return { value, origin, confidence: CONFIDENCE.exact, location: locateSpan(findSpan(value)) };
  }

  const findText = (text: string): RowSpan | undefined => findPrintedText(text, rows);
  const findAmount = (amount: MinorUnits): RowSpan | undefined =>
    selectOccurrence(amountsByValue.get(Math.abs(amount)));
  return {
    date: createReading(values.date, (date) => dates.find(({ value }) => value === date)),
    merchant: createReading(values.merchant, findText),
    grossAmount: createReading(values.grossAmount, findAmount),
    currency: createReading(values.currency, findText),
    vatLines: createReading(values.vatLines, ([line]) => line && findAmount(line.vatAmount)),
    documentNumber: createReading(values.documentNumber?.trim(), findText),
  };
}
