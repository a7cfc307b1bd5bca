import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import type { Box } from '@/core/records/receiptText';

import { getLeveledCenterY, getMedianHeight } from './boxGeometry';

/** Up to about 7 degrees either way. The flattest comes first and wins a tie. */
const SLOPES = [0, ...range(1, 13).flatMap((percent) => [percent / 100, -percent / 100])];
/** A steep slope can pair each label with the amount of the next row, so it must align more. */
const PENALTY_PER_SLOPE_UNIT = 2;

/** Counts the boxes that share their height with the next box, with fractions for near misses. */
function measureAlignment(boxes: readonly Box[], slope: number, tolerance: number): number {
  const centers = new Float64Array(boxes.map((box) => getLeveledCenterY(box, slope))).sort();
  let alignment = 0;
  let previousCenter = -Infinity;
  for (const center of centers) {
    const distance = center - previousCenter;
    if (distance < tolerance) alignment += 1 - distance / tolerance;
    previousCenter = center;
  }
  return alignment;
}

/** Returns by how many pixels the printed rows descend per pixel to the right. */
export function estimateSlope(boxes: readonly Box[]): number {
  const tolerance = getMedianHeight(boxes) / 2;
  const scoreSlope = (slope: number): number =>
    measureAlignment(boxes, slope, tolerance) * (1 - PENALTY_PER_SLOPE_UNIT * Math.abs(slope));
  return maxBy(SLOPES, scoreSlope) ?? 0;
}
