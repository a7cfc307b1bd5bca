import { getHorizontalOverlap } from './boxGeometry';
import type { Row, RowSpan } from './row';
import { filterBySpan } from './textSpan';
import type { Term } from '../vocabulary/findTerms';

/** Returns the terms that are printed directly above `span`, as in the heading of a column. */
export function findHeadingTerms(span: RowSpan, rows: readonly Row[]): Term[] {
  const rowAbove = rows[span.row.index - 1];
  const [cell] = filterBySpan(span.row.cells, span);
  if (!cell || rowAbove?.page !== span.row.page) return [];

  return rowAbove.cells
    .filter(({ line }) => getHorizontalOverlap(line.box, cell.line.box) > 0)
    .flatMap((heading) => filterBySpan(rowAbove.terms, heading));
}
