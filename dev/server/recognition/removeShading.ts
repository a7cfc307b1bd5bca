import type { Canvas } from '@napi-rs/canvas';

import { drawScaledImage } from '../documents/drawScaledImage';

/** The shorter side of the image from which the paper's brightness is estimated, in pixels. */
const BACKGROUND_SIZE = 24;

/**
 * Divides each pixel by the brightness of its surroundings. Tesseract applies one threshold to
 * the whole image, which erases faint print and text in a shadow.
 */
export function removeShading(canvas: Canvas): Canvas {
  const { width, height } = canvas;
  const background = drawScaledImage(canvas, BACKGROUND_SIZE / Math.min(width, height));
  const result = drawScaledImage(canvas, 1);
  const context = result.getContext('2d');
  // Color dodge divides by the inverse of the source.
  context.globalCompositeOperation = 'color-dodge';
  context.filter = 'invert(1)';
  context.imageSmoothingQuality = 'low';
  context.drawImage(background, 0, 0, width, height);
  return result;
}
