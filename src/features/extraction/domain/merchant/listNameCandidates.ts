import { getHorizontalOverlap } from '../layout/boxGeometry';
import type { Cell, Row, RowSpan } from '../layout/row';
import { filterBySpan, type TextSpan } from '../layout/textSpan';
import type { PrintedDocument } from '../parseDocument';
import { hasTerm, type Term } from '../vocabulary/findTerms';
import type { Word } from '../vocabulary/findWords';

export interface NameCandidate extends RowSpan {
  name: string;
  cell: Cell;
  words: Word[];
  terms: Term[];
}

/** What follows a name in a letterhead: the address, or a register or store number. */
const END_OF_NAME = / [•·|] |,? \(?[A-Z#]{0,2}-?\d{4}|(?:,| -) [\p{L} .-]{4,30} \d/u;
const LEADING_DECORATION = /^[^\p{L}\d("«“]+/u;
const TRAILING_DECORATION = /[^\p{L}\d.)"»”]{1,20}$/u;
const UNOPENED_PARENTHESIS = /^[^(]*\)/;
const CYRILLIC_LETTER = /[А-я]/;
const MAX_NAME_WORD_COUNT = 12;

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
    ({ kind, start }) => kind === 'legalForm' && !CYRILLIC_LETTER.test(row.text.charAt(start)),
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
  const name = row.text
    .slice(span.start, span.end)
    .replace(LEADING_DECORATION, '')
    .replace(TRAILING_DECORATION, '');
  return {
    row,
    start: span.start,
    end: span.end,
    name,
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
  const dateCells = new Set(
    dates.flatMap(({ row, start }) => row.cells.filter((cell) => cell.start === start)),
  );
  const isMarked = ({ index, terms }: Row): boolean =>
    hasTerm(terms, 'legalForm', 'seller') || hasTerm(rows[index - 1]?.terms ?? [], 'seller');
  return rows
    .filter((row) => row.index < headerRowCount || (isMarked(row) && !priceRows.has(row)))
    .flatMap((row) =>
      row.cells.filter((cell) => !dateCells.has(cell)).map((cell) => createCandidate(row, cell)),
    )
    .filter(({ words }) => words.length > 0 && words.length <= MAX_NAME_WORD_COUNT);
}

/** True for "GmbH & Co. KG" and "Cafe & Bistro". */
function isGeneric({ name, words, terms }: NameCandidate): boolean {
  return (
    !/\d/.test(name) &&
    words.every((word) => hasTerm(filterBySpan(terms, word), 'legalForm', 'businessType'))
  );
}

function isContinuation(candidate: NameCandidate): boolean {
  const { name, words, terms } = candidate;
  const startsWithLegalForm = terms.some(
    ({ kind, start }) => kind === 'legalForm' && start === words[0]?.start,
  );
  return (
    isGeneric(candidate) ||
    (startsWithLegalForm && !CYRILLIC_LETTER.test(name)) ||
    UNOPENED_PARENTHESIS.test(name)
  );
}

function isWrapped(first: NameCandidate, second: NameCandidate): boolean {
  const isDirectlyBelow =
    second.row.index === first.row.index + 1 &&
    getHorizontalOverlap(first.cell.line.box, second.cell.line.box) > 0;
  return isDirectlyBelow && isContinuation(second);
}

/** Appends each row that cannot stand alone to the name above it. */
export function joinWrappedNames(candidates: readonly NameCandidate[]): NameCandidate[] {
  const names: NameCandidate[] = [];
  for (const candidate of candidates) {
    const previous = names.at(-1);
    if (previous && previous.words.length < MAX_NAME_WORD_COUNT && isWrapped(previous, candidate)) {
      names[names.length - 1] = {
        ...candidate,
        name: `${previous.name} ${candidate.name}`,
        words: [...previous.words, ...candidate.words],
        terms: [...previous.terms, ...candidate.terms],
      };
    } else if (!isGeneric(candidate)) {
      names.push(candidate);
    }
  }
  return names;
}
