import * as canvasModule from '@napi-rs/canvas';
import { createIsomorphicCanvasFactory, getDocumentProxy } from 'unpdf';

import { createWhiteCanvas } from './createWhiteCanvas';

const LOG_ERRORS_ONLY = 0;

// Node 20 lacks this method, and PDF.js renders blank pages without it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, byteLength) {
  const target = new Uint8Array(byteLength ?? this.byteLength);
  target.set(new Uint8Array(this).subarray(0, target.length));
  return target.buffer;
};

/** Draws the page so that its longer side has `maxDimension` pixels. */
export async function drawPdfPage(
  bytes: Uint8Array,
  pageIndex: number,
  maxDimension: number,
): Promise<{ canvas: canvasModule.Canvas; pageCount: number }> {
  const CanvasFactory = await createIsomorphicCanvasFactory(async () => canvasModule);
  // PDF.js detaches the buffer that it receives, so it gets a copy.
  const pdfDocument = await getDocumentProxy(new Uint8Array(bytes), {
    CanvasFactory,
    verbosity: LOG_ERRORS_ONLY,
  });

  try {
    const page = await pdfDocument.getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: maxDimension / Math.max(width, height) });
    const canvas = createWhiteCanvas(viewport.width, viewport.height);
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    return { canvas, pageCount: pdfDocument.numPages };
  } finally {
    await pdfDocument.destroy();
  }
}
