import type { Size } from '@/core/boxes';

/** Scales a size down until its longer side is at most `maxDimension`. Never enlarges. */
export function limitImageSize({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
