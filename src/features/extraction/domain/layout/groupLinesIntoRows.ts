import type { RecognizedLine } from '@/core/recognizedPage';

import { getHorizontalOverlap, getLeveledCenterY, getMedianHeight } from './boxGeometry';
import { estimateSlope } from './estimateSlope';

/** How far the centers of neighbors in one row may differ, in line heights. */
const MAX_CENTER_DISTANCE = 0.5;
/** More than any table has. The limit keeps the work per row constant. */
const MAX_LINES_PER_ROW = 16;

function areStacked({ box: first }: RecognizedLine, { box: second }: RecognizedLine): boolean {
  return getHorizontalOverlap(first, second) >= Math.min(first.width, second.width) / 2;
}

/** Returns the rows from top to bottom, each with its lines from left to right. */
export function groupLinesIntoRows(lines: readonly RecognizedLine[]): RecognizedLine[][] {
  const boxes = lines.map(({ box }) => box);
  const slope = estimateSlope(boxes);
  const maxDistance = getMedianHeight(boxes) * MAX_CENTER_DISTANCE;
  const leveledLines = lines
    .map((line) => ({ line, centerY: getLeveledCenterY(line.box, slope) }))
    .sort((first, second) => first.centerY - second.centerY);

  const rows: RecognizedLine[][] = [];
  let previousCenterY = -Infinity;
  for (const { line, centerY } of leveledLines) {
    const row = rows.at(-1) ?? [];
    const isInRow =
      centerY - previousCenterY <= maxDistance &&
      row.length < MAX_LINES_PER_ROW &&
      !row.some((rowLine) => areStacked(rowLine, line));
    if (isInRow) row.push(line);
    else rows.push([line]);
    previousCenterY = centerY;
  }
  return rows.map((row) => row.sort((first, second) => first.box.x - second.box.x));
}
