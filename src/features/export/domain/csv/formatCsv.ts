import Papa from 'papaparse';

import { CSV_DIALECTS, type CsvDialect } from './csvDialects';

export interface CsvColumn<TItem> {
  title: string;
  /** The value of a `number` column is a `DecimalString`, that of a `date` a `CalendarDate`. */
  type: 'text' | 'number' | 'date';
  getValue: (item: TItem) => string | null;
}

/** Without it, Excel reads the file in the computer's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Papa's `escapeFormulae` option would also turn negative numbers into text. */
function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function formatCsvHeader<TItem>(
  columns: readonly CsvColumn<TItem>[],
  dialect: CsvDialect,
): string {
  const { delimiter } = CSV_DIALECTS[dialect];
  const titles = columns.map((column) => column.title);
  return BYTE_ORDER_MARK + Papa.unparse([titles], { delimiter }) + LINE_BREAK;
}

/** `items` must not be empty. The result ends with a line break, so batches can be concatenated. */
export function formatCsvRows<TItem>(
  items: readonly TItem[],
  columns: readonly CsvColumn<TItem>[],
  dialect: CsvDialect,
): string {
  const { delimiter, decimalSeparator } = CSV_DIALECTS[dialect];
  const rows = items.map((item) =>
    columns.map(({ type, getValue }) => {
      const value = getValue(item);
      if (value === null) return null;
      return type === 'number' ? value.replace('.', decimalSeparator) : escapeFormula(value);
    }),
  );
  const quotes = columns.map((column) => column.type === 'text');
  return Papa.unparse(rows, { delimiter, quotes, newline: LINE_BREAK }) + LINE_BREAK;
}
