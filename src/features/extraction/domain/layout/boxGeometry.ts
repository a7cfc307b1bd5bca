import { getCenterX, getCenterY } from '@/core/boxes';
import type { Box } from '@/core/records/receiptText';

/** Returns the y of the center of `box` after leveling a page whose rows have `slope`. */
export function getLeveledCenterY(box: Box, slope: number): number {
  return getCenterY(box) - slope * getCenterX(box);
}

/** Negative for boxes with a horizontal gap between them. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
}

export function getMedianHeight(boxes: readonly Box[]): number {
  const heights = new Float64Array(boxes.map(({ height }) => height)).sort();
  return heights[Math.floor(heights.length / 2)] ?? 0;
}
