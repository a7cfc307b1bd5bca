import { applyTimeout } from '@/core/timeout';
import type { DocumentRenderer, RenderedPdfPage } from '@/infrastructure/services/captureServices';

import type { LocalOriginal } from '../files/findLocalOriginal';

/** A decoder that never returns would block every file behind it in the queue. */
const RENDER_TIMEOUT_MS = 60_000;

/** Renders one page of a PDF or an image, which counts as a document of one page. */
export function renderPage(
  renderer: DocumentRenderer,
  { uri, fileType }: LocalOriginal,
  { pageIndex, maxDimension }: { pageIndex: number; maxDimension: number },
): Promise<RenderedPdfPage> {
  const rendering =
    fileType === 'pdf'
      ? renderer.renderPdfPage(uri, pageIndex, maxDimension)
      : renderer.renderImage(uri, maxDimension).then((image) => ({ ...image, pageCount: 1 }));
  return applyTimeout(rendering, RENDER_TIMEOUT_MS);
}
