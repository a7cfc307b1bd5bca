import { Semaphore } from 'async-mutex';

import type { AppServices } from '@/infrastructure/services/appServices';
import type { RenderedPdfPage } from '@/infrastructure/services/captureServices';

import { createPreviewFile, findPreviewFile, type PreviewRequest } from './previewFiles';
import { findLocalOriginal } from '../files/findLocalOriginal';

/** Each render holds a decoded original in memory. */
const MAX_CONCURRENT_RENDER_COUNT = 2;

/** `fileMissing` means that the original is on another device. */
export type Preview =
  ({ kind: 'ready' } & RenderedPdfPage) | { kind: 'fileMissing' } | { kind: 'unrenderable' };

export interface PreviewCache {
  /** Renders the page unless its file is cached. Never rejects; XML is `unrenderable`. */
  loadPreview(request: PreviewRequest): Promise<Preview>;
  /** Returns the last result of `loadPreview`, for a list row to show while it loads again. */
  getLastPreview(request: PreviewRequest): Preview | null;
}

function getCacheKey({ fileHash, size, pageIndex }: PreviewRequest): string {
  return `${fileHash}/${size}/${pageIndex}`;
}

export function createPreviewCache(services: AppServices): PreviewCache {
  const renderSemaphore = new Semaphore(MAX_CONCURRENT_RENDER_COUNT);
  const pendingPreviews = new Map<string, Promise<Preview>>();
  const lastPreviews = new Map<string, Preview>();
  // The latest request has the highest priority: after a fast scroll, it is a visible row's.
  let nextPriority = 0;

  async function findOrRenderPreview(request: PreviewRequest): Promise<Preview> {
    const cachedPage = await findPreviewFile(services, request);
    if (cachedPage) return { kind: 'ready', ...cachedPage };

    const original = await findLocalOriginal(services, request);
    if (!original) return { kind: 'fileMissing' };
    if (original.fileType === 'xml') return { kind: 'unrenderable' };

    const createFile = (): Promise<RenderedPdfPage> =>
      createPreviewFile(services, original, request);
    return {
      kind: 'ready',
      ...(await renderSemaphore.runExclusive(createFile, 1, nextPriority++)),
    };
  }

  async function refreshPreview(request: PreviewRequest): Promise<Preview> {
    const preview = await findOrRenderPreview(request).catch((): Preview => ({
      kind: 'unrenderable',
    }));
    lastPreviews.set(getCacheKey(request), preview);
    pendingPreviews.delete(getCacheKey(request));
    return preview;
  }

  return {
    loadPreview(request) {
      const pendingPreview = pendingPreviews.get(getCacheKey(request)) ?? refreshPreview(request);
      pendingPreviews.set(getCacheKey(request), pendingPreview);
      return pendingPreview;
    },

    getLastPreview: (request) => lastPreviews.get(getCacheKey(request)) ?? null,
  };
}
