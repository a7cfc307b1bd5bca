import range from 'lodash/range';

const LEADING_PAGE_COUNT = 8;
const TRAILING_PAGE_COUNT = 2;

/** Long documents state their sender at the start, and their total at the start or the end. */
export function listRecognizedPageIndexes(pageCount: number): number[] {
  const leadingEnd = Math.min(LEADING_PAGE_COUNT, pageCount);
  const trailingStart = Math.max(leadingEnd, pageCount - TRAILING_PAGE_COUNT);
  return [...range(leadingEnd), ...range(trailingStart, pageCount)];
}
