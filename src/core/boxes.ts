import type { Box } from './records/receiptText';

export type Size = Pick<Box, 'width' | 'height'>;

export function getCenterX(box: Box): number {
  return box.x + box.width / 2;
}

export function getCenterY(box: Box): number {
  return box.y + box.height / 2;
}

/** Returns the smallest box that contains all `boxes`, which must not be empty. */
export function uniteBoxes(boxes: readonly Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}
