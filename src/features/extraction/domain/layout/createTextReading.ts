import clamp from 'lodash/clamp';

import type { Cell, RowSpan } from './row';
import { filterBySpan } from './textSpan';
import { CONFIDENCE } from '../confidence';
import type { FieldLocation, FieldReading } from '../fieldReading';

/** Vision reports 0.3, 0.5 or 1, and its 0.5 is common for correct text. */
const MIN_LINE_CONFIDENCE = 0.45;

/** Assumes characters of equal width, because recognizers report boxes for whole lines. */
function estimateX({ line, start, end }: Cell, textIndex: number): number {
  return line.box.x + line.box.width * clamp((textIndex - start) / (end - start), 0, 1);
}

function convertToFraction(pixels: number, pageSize: number): number {
  return pageSize > 0 ? clamp(pixels / pageSize, 0, 1) : 0;
}

export function locateSpan(span: RowSpan | undefined): FieldLocation | null {
  if (!span) return null;

  const { pageIndex, width, height } = span.row.page;
  const cells = filterBySpan(span.row.cells, span);
  const xValues = cells.flatMap((cell) => [estimateX(cell, span.start), estimateX(cell, span.end)]);
  const yValues = cells.flatMap(({ line: { box } }) => [box.y, box.y + box.height]);
  const x = convertToFraction(Math.min(...xValues), width);
  const y = convertToFraction(Math.min(...yValues), height);
  const right = convertToFraction(Math.max(...xValues), width);
  const bottom = convertToFraction(Math.max(...yValues), height);
  return { pageIndex, box: { x, y, width: right - x, height: bottom - y } };
}

export function isPoorlyRecognized(span: RowSpan): boolean {
  return filterBySpan(span.row.cells, span).some(
    ({ line }) => line.confidence < MIN_LINE_CONFIDENCE,
  );
}

/**
 * `span` is undefined for a calculated value. An unconfirmed value has low confidence if the recognizer
 * was unsure of its line.
 */
export function createTextReading<Value>(
  value: Value,
  confidence: number,
  span: RowSpan | undefined,
): FieldReading<Value> {
  const isLowConfidence = confidence < CONFIDENCE.confirmed && span && isPoorlyRecognized(span);
  return {
    value,
    origin: 'text',
    confidence: isLowConfidence ? CONFIDENCE.low : confidence,
    location: locateSpan(span),
  };
}
