import { cleanName } from './cleanName';
import type { Cell, Row, RowSpan } from '../layout/row';
import { filterBySpan, type TextSpan } from '../layout/textSpan';
import type { PrintedDocument } from '../parseDocument';
import { hasTerm, type Term } from '../vocabulary/findTerms';
import { hasCyrillicLetter, type Word } from '../vocabulary/findWords';

export interface NameCandidate extends RowSpan {
  name: string;
  cell: Cell;
  words: Word[];
  terms: Term[];
}

/** What follows a name in a letterhead: the address, or a register or store number. */
const END_OF_NAME = / [•·|] |,? \(?[A-Z#]{0,2}-?\d{4}|(?:,| -) [\p{L} .-]{4,30} \d/u;
export const MAX_NAME_WORD_COUNT = 12;

/** False for the unit in `5 KG`, and for fragments in lower case such as `ag`. */
function isPrintedAsLegalForm({ start, end }: Term, { text }: Row): boolean {
  return /\p{Lu}/u.test(text.slice(start, end)) && !/(?:\d ?|\/)KG$/i.test(text.slice(0, end));
}

/** A Russian legal form precedes the name. All others end it. */
function findNameEnd(row: Row, span: TextSpan, terms: readonly Term[]): number {
  const [, secondWord] = filterBySpan(row.words, span);
  const laterTerms = terms.filter(
    ({ start }) => start >= (secondWord?.start ?? span.end) && start < span.end,
  );
  const legalForm = laterTerms.findLast(
    ({ kind, start }) => kind === 'legalForm' && !hasCyrillicLetter(row.text.charAt(start)),
  );
  if (legalForm) return row.text[legalForm.end] === '.' ? legalForm.end + 1 : legalForm.end;
  return laterTerms.find(({ kind }) => kind === 'contact')?.start ?? span.end;
}

/** Drops a label before the name, and the address or register number after it. */
function findNameSpan(row: Row, cell: Cell, terms: readonly Term[]): TextSpan {
  const start = terms.findLast(({ kind }) => kind === 'seller')?.end ?? cell.start;
  const separatorIndex = row.text.slice(start, cell.end).search(END_OF_NAME);
  const end = separatorIndex > 0 ? start + separatorIndex : cell.end;
  return { start, end: findNameEnd(row, { start, end }, terms) };
}

function createCandidate(row: Row, cell: Cell): NameCandidate {
  const cellTerms = filterBySpan(row.terms, cell).filter(
    (term) => term.kind !== 'legalForm' || isPrintedAsLegalForm(term, row),
  );
  const span = findNameSpan(row, cell, cellTerms);
  return {
    row,
    start: span.start,
    end: span.end,
    name: cleanName(row.text.slice(span.start, span.end)),
    cell,
    words: filterBySpan(row.words, span),
    terms: filterBySpan(cellTerms, span),
  };
}

/** A name is above the first price, or else has a legal form or a label. */
export function listNameCandidates(
  { rows, amounts, dates }: PrintedDocument,
  headerRowCount: number,
): NameCandidate[] {
  const priceRows = new Set(amounts.map(({ row }) => row));
  const dateCells = new Set(dates.flatMap((date) => filterBySpan(date.row.cells, date)));
  const isMarked = ({ index, terms }: Row): boolean =>
    hasTerm(terms, 'legalForm', 'seller') || hasTerm(rows[index - 1]?.terms ?? [], 'seller');
  return rows
    .filter((row) => row.index < headerRowCount || (isMarked(row) && !priceRows.has(row)))
    .flatMap((row) => row.cells.map((cell) => createCandidate(row, cell)))
    .filter(
      ({ cell, terms }) => !dateCells.has(cell) || hasTerm(terms, 'legalForm', 'businessType'),
    )
    .filter(({ words }) => words.length > 0 && words.length <= MAX_NAME_WORD_COUNT);
}
