import type { Cell, Row, RowSpan } from '../layout/row';
import { filterBySpan, type TextSpan } from '../layout/textSpan';
import { hasTerm, type Term } from '../vocabulary/findTerms';
import type { Word } from '../vocabulary/findWords';

export interface NameCandidate extends RowSpan {
  name: string;
  cell: Cell;
  words: Word[];
  terms: Term[];
}

/** What separates a name from its address in a letterhead. */
const PART_SEPARATOR = / [•·|] /;
const LEADING_DECORATION = /^[^\p{L}\d"«“]+/u;
const TRAILING_DECORATION = /[^\p{L}\d.)"»”]{1,20}$/u;
const MAX_NAME_WORD_COUNT = 9;

/** Drops a label before the name, and the address or register number after it. */
function findNameSpan(row: Row, cell: Cell): TextSpan {
  const terms = filterBySpan(row.terms, cell);
  const start = terms.findLast(({ kind }) => kind === 'seller')?.end ?? cell.start;
  const separatorIndex = row.text.slice(start, cell.end).search(PART_SEPARATOR);
  const end = separatorIndex > 0 ? start + separatorIndex : cell.end;
  const nameTerms = filterBySpan(terms, { start, end });
  const [firstWord] = filterBySpan(row.words, { start, end });
  const isAfterName = (term: Term): boolean => term.start !== firstWord?.start;
  const legalForm = nameTerms.findLast((term) => term.kind === 'legalForm' && isAfterName(term));
  const contact = nameTerms.find((term) => term.kind === 'contact' && isAfterName(term));
  const isLegalFormLast = legalForm && !/[А-я]/.test(row.text.charAt(legalForm.start));
  return {
    start,
    end: isLegalFormLast
      ? legalForm.end + Number(row.text[legalForm.end] === '.')
      : (contact?.start ?? end),
  };
}

function createCandidate(row: Row, cell: Cell): NameCandidate | null {
  const span = findNameSpan(row, cell);
  const words = filterBySpan(row.words, span);
  if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) return null;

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
    words,
    terms: filterBySpan(row.terms, span),
  };
}

/** A name is near the top, or else has a legal form or a label. */
export function listNameCandidates(rows: readonly Row[], headerRowCount: number): NameCandidate[] {
  return rows
    .filter(
      ({ index, terms }) =>
        index < headerRowCount ||
        hasTerm(terms, 'legalForm', 'seller') ||
        hasTerm(rows[index - 1]?.terms ?? [], 'seller'),
    )
    .flatMap((row) => row.cells.map((cell) => createCandidate(row, cell)))
    .filter((candidate) => candidate !== null);
}
