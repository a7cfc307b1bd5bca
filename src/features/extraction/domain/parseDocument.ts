import type { CalendarDate } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';
import type { TaxCountry } from '@/core/records/fields';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';

import { findAmounts } from './amounts/findAmounts';
import { labelAmounts, type LabeledAmount } from './amounts/labelAmounts';
import { findCurrencyMarks } from './currency/findCurrencyMarks';
import { readCurrency } from './currency/readCurrency';
import { findDates, type PrintedDate } from './dates/findDates';
import type { DocumentPage } from './documentPage';
import type { FieldReading } from './fieldReading';
import { createRows } from './layout/createRows';
import type { Row } from './layout/row';

export interface RecognizedDocument {
  taxCountry: TaxCountry;
  today: CalendarDate;
  pages: readonly DocumentPage[];
}

/** The rows of a document with the dates and amounts on them, all in reading order. */
export interface PrintedDocument {
  taxCountry: TaxCountry;
  today: CalendarDate;
  rows: Row[];
  dates: PrintedDate[];
  printedCurrency: FieldReading<CurrencyCode> | null;
  /** The currency whose minor units `amounts` are in. */
  currency: CurrencyCode;
  amounts: LabeledAmount[];
  amountsByValue: ReadonlyMap<MinorUnits, LabeledAmount[]>;
}

function groupByValue(amounts: readonly LabeledAmount[]): Map<MinorUnits, LabeledAmount[]> {
  const amountsByValue = new Map<MinorUnits, LabeledAmount[]>(
    amounts.map(({ value }) => [value, []]),
  );
  for (const amount of amounts) amountsByValue.get(amount.value)?.push(amount);
  return amountsByValue;
}

/** `statedCurrency` comes from an e-invoice or a QR code, and outranks the printed one. */
export function parseDocument(
  { taxCountry, today, pages }: RecognizedDocument,
  statedCurrency?: CurrencyCode | null,
): PrintedDocument {
  const homeCurrency = COUNTRY_PROFILES[taxCountry].currency;
  const rows = createRows(pages);
  const contents = rows.map((row) => ({
    row,
    dates: findDates(row, taxCountry),
    currencyMarks: findCurrencyMarks(row),
  }));
  const printedCurrency = readCurrency(
    rows,
    contents.flatMap(({ currencyMarks }) => currencyMarks),
    homeCurrency,
  );
  const currency = statedCurrency ?? printedCurrency?.value ?? homeCurrency;
  const amountsByRow = contents.map(({ row, dates, currencyMarks }) =>
    findAmounts(row, { currency, currencyMarks, dates }),
  );
  const amounts = labelAmounts(amountsByRow, rows);
  return {
    taxCountry,
    today,
    rows,
    dates: contents.flatMap(({ dates }) => dates),
    printedCurrency,
    currency,
    amounts,
    amountsByValue: groupByValue(amounts),
  };
}
