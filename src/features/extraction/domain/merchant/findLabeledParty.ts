import type { NameCandidate } from './listNameCandidates';
import { getHorizontalOverlap } from '../layout/boxGeometry';
import type { Cell, Row } from '../layout/row';
import { filterBySpan } from '../layout/textSpan';
import type { Term } from '../vocabulary/findTerms';

const MAX_ROWS_BELOW_HEADING = 3;

/** A heading such as "Bill to:" ends its cell. With a value after it, it labels only that. */
function listHeadingTerms(row: Row, cell: Cell): Term[] {
  return filterBySpan(row.terms, cell).filter(({ end }) =>
    /^[ :]*$/.test(row.text.slice(end, cell.end)),
  );
}

/** Returns the party that the nearest label before or above a name assigns it to. */
export function findLabeledParty(
  { row, cell }: NameCandidate,
  rows: readonly Row[],
): 'seller' | 'buyer' | undefined {
  const firstCell = row.cells[row.cells.indexOf(cell) - 1] ?? cell;
  const termsBefore = filterBySpan(row.terms, { start: firstCell.start, end: cell.end });
  const rowsAbove = rows.slice(Math.max(0, row.index - MAX_ROWS_BELOW_HEADING), row.index);
  const termsAbove = rowsAbove.flatMap((rowAbove) =>
    rowAbove.cells
      .filter(({ line }) => getHorizontalOverlap(line.box, cell.line.box) > 0)
      .flatMap((cellAbove) => listHeadingTerms(rowAbove, cellAbove)),
  );
  return [...termsAbove, ...termsBefore]
    .map(({ kind }) => kind)
    .findLast((kind) => kind === 'seller' || kind === 'buyer');
}
