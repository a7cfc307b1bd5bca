import { createPdfBytes } from '@test/factories/documentBytes';
import { storeOriginal } from '@test/factories/storeOriginal';
import { openTestServices, type TestServices } from '@test/support/openTestServices';

import { createPreviewCache, type PreviewCache } from './createPreviewCache';
import type { PreviewRequest } from './previewFiles';

let services: TestServices;
let cache: PreviewCache;
let request: PreviewRequest;

beforeEach(async () => {
  services = await openTestServices();
  cache = createPreviewCache(services);
  const file = await storeOriginal(services, await createPdfBytes('One', 'Two', 'Three'), 'pdf');
  request = { ...file, size: 'page', pageIndex: 1 };
  jest.spyOn(services.documentRenderer, 'renderPdfPage');
});

describe('createPreviewCache', () => {
  it('returns the size and page count of a cached page without rendering', async () => {
    await cache.loadPreview(request);

    const preview = await createPreviewCache(services).loadPreview(request);

    expect(preview).toMatchObject({ kind: 'ready', width: 600, height: 1200, pageCount: 3 });
    expect(services.documentRenderer.renderPdfPage).toHaveBeenCalledTimes(1);
  });

  it('renders once for concurrent requests of one page', async () => {
    await Promise.all([cache.loadPreview(request), cache.loadPreview(request)]);

    expect(services.documentRenderer.renderPdfPage).toHaveBeenCalledTimes(1);
  });

  it('renders at most two pages at a time', async () => {
    jest.mocked(services.documentRenderer.renderPdfPage).mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    for (const pageIndex of [0, 1, 2]) void cache.loadPreview({ ...request, pageIndex });
    await jest.advanceTimersByTimeAsync(0);
    jest.useRealTimers();

    expect(services.documentRenderer.renderPdfPage).toHaveBeenCalledTimes(2);
  });

  it('renders again after the system has emptied the cache directory', async () => {
    await cache.loadPreview(request);
    await services.fileSystem.removeDirectory(services.fileSystem.cacheDirectoryUri);

    await cache.loadPreview(request);

    expect(services.documentRenderer.renderPdfPage).toHaveBeenCalledTimes(2);
  });

  it('returns the last result synchronously', async () => {
    const preview = await cache.loadPreview(request);

    expect(cache.getLastPreview(request)).toBe(preview);
  });

  it('reports a file that is not on this device', async () => {
    await services.mediaStore.remove(request.fileHash);

    expect(await cache.loadPreview(request)).toEqual({ kind: 'fileMissing' });
  });

  it('reports a file that cannot be rendered', async () => {
    jest.mocked(services.documentRenderer.renderPdfPage).mockRejectedValue(new Error('Encrypted'));

    expect(await cache.loadPreview(request)).toEqual({ kind: 'unrenderable' });
  });
});
