import type { Size } from '@/core/boxes';

const MAX_SCALE = 6;

interface Point {
  x: number;
  y: number;
}

/** The image is scaled around its center, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomBounds {
  image: Size;
  viewport: Size;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function limitOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(imageLength - viewportLength, 0) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Moves the image by `distance`, but no edge of it further in than the viewport's edge. */
export function panImage(zoom: Zoom, distance: Point, { image, viewport }: ZoomBounds): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const displayScale = fitScale * zoom.scale;
  return {
    scale: zoom.scale,
    x: limitOffset(zoom.x + distance.x, image.width * displayScale, viewport.width),
    y: limitOffset(zoom.y + distance.y, image.height * displayScale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, and keeps what is at the viewport's point `focus` in position. */
export function scaleImage(zoom: Zoom, factor: number, focus: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const distance = {
    x: (bounds.viewport.width / 2 + zoom.x - focus.x) * growth,
    y: (bounds.viewport.height / 2 + zoom.y - focus.y) * growth,
  };
  return panImage({ scale, x: zoom.x, y: zoom.y }, distance, bounds);
}
