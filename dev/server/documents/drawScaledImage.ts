import type { Canvas, Image } from '@napi-rs/canvas';

import { createWhiteCanvas } from './createWhiteCanvas';

export function drawScaledImage(image: Image | Canvas, scale: number): Canvas {
  const canvas = createWhiteCanvas(image.width * scale, image.height * scale);
  const context = canvas.getContext('2d');
  // Medium quality uses mipmaps, which keep thin strokes when an image is reduced.
  context.imageSmoothingQuality = scale < 1 ? 'medium' : 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}
