import { CONFIDENCE } from './confidence';
import type { FieldReading } from './fieldReading';
import { createTextReading } from './layout/createTextReading';
import { findHeadingTerms } from './layout/findHeadingTerms';
import type { Row, RowSpan } from './layout/row';
import type { PrintedDocument } from './parseDocument';
import type { Term } from './vocabulary/findTerms';
import type { TermKind } from './vocabulary/vocabulary';

const PUNCTUATION = String.raw`[\s.:#№°[-]{0,6}`;
const ONLY_PUNCTUATION = new RegExp(`^${PUNCTUATION}$`);
/** Letters, digits and separators with at least one digit, such as `RE-2026/0417`. */
const IDENTIFIER = String.raw`[\p{L}/_-]{0,12}\d(?:[\p{L}\d/._-]{0,40}[\p{L}\d])?`;
const LEADING_IDENTIFIER = new RegExp(`^(${PUNCTUATION})(${IDENTIFIER})(?![\\d:%])`, 'u');

function findIdentifier(row: Row, textIndex: number): RowSpan | null {
  const [, punctuation = '', identifier] = LEADING_IDENTIFIER.exec(row.text.slice(textIndex)) ?? [];
  const start = textIndex + punctuation.length;
  return identifier ? { row, start, end: start + identifier.length } : null;
}

function findIdentifierAfter(title: Term, row: Row): RowSpan | null {
  const numberSign = row.terms.find(
    ({ kind, start }) =>
      kind === 'numberSign' &&
      start >= title.end &&
      ONLY_PUNCTUATION.test(row.text.slice(title.end, start)),
  );
  return findIdentifier(row, (numberSign ?? title).end);
}

/** Reads a title that has "No. 417" in the row below. */
function findIdentifierInNextRow(row: Row, rows: readonly Row[]): RowSpan | null {
  const nextRow = rows[row.index + 1];
  const numberSign = nextRow?.terms.find(({ kind, start }) => kind === 'numberSign' && start === 0);
  return nextRow && numberSign ? findIdentifier(nextRow, numberSign.end) : null;
}

/** Reads a table whose headings are in one row, and whose values fill the cells of the next. */
function findIdentifierBelow(title: Term, row: Row, rows: readonly Row[]): RowSpan | null {
  const rowBelow = rows[row.index + 1];
  const cell = rowBelow?.cells.find((span) =>
    findHeadingTerms({ ...span, row: rowBelow }, rows).includes(title),
  );
  const identifier = rowBelow && cell ? findIdentifier(rowBelow, cell.start) : null;
  return identifier?.end === cell?.end ? identifier : null;
}

function findNumberOf(
  titleKind: TermKind,
  { rows, dates, amounts }: PrintedDocument,
): RowSpan | undefined {
  const getPosition = ({ row, start }: RowSpan): string => `${row.index}:${start}`;
  const valuePositions = new Set([...dates, ...amounts].map(getPosition));
  return rows
    .flatMap((row) =>
      row.terms
        .filter(({ kind }) => kind === titleKind)
        .flatMap(
          (title) =>
            findIdentifierAfter(title, row) ??
            findIdentifierInNextRow(row, rows) ??
            findIdentifierBelow(title, row, rows) ??
            [],
        ),
    )
    .find((identifier) => !valuePositions.has(getPosition(identifier)));
}

/** An invoice number outranks the number of the till receipt or card slip. */
export function readDocumentNumber(printedDocument: PrintedDocument): FieldReading<string> | null {
  const span =
    findNumberOf('invoiceTitle', printedDocument) ?? findNumberOf('receiptTitle', printedDocument);
  return span
    ? createTextReading(span.row.text.slice(span.start, span.end), CONFIDENCE.likely, span)
    : null;
}
