import { useEffect, useMemo, useState } from 'react';

import type { Receipt } from '@/core/records/receipt';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { createRequiredContext } from '@/infrastructure/createRequiredContext';

import type { Preview, PreviewCache } from '../data/rendering/createPreviewCache';
import type { PreviewRequest } from '../data/rendering/previewFiles';

const [PreviewCacheContext, usePreviewCache] =
  createRequiredContext<PreviewCache>('PreviewCacheContext');
export { PreviewCacheContext };

/** Returns null while the page loads, and for a receipt without a file. */
export function usePreview(
  { fileHash, fileType }: Pick<Receipt, 'fileHash' | 'fileType'>,
  size: PreviewRequest['size'],
  pageIndex = 0,
): Preview | null {
  const previewCache = usePreviewCache();
  // A sync can download a file that was missing.
  const lastSyncAt = useDeviceSetting('lastSyncAt');
  const [result, setResult] = useState<{ request: PreviewRequest; preview: Preview } | null>(null);
  const request = useMemo(
    () => (fileHash && fileType ? { fileHash, fileType, size, pageIndex } : null),
    [fileHash, fileType, size, pageIndex],
  );

  useEffect(() => {
    if (!request) return;
    let isCurrent = true;
    void previewCache.loadPreview(request).then((preview) => {
      if (isCurrent) setResult({ request, preview });
    });
    return () => {
      isCurrent = false;
    };
  }, [previewCache, request, lastSyncAt]);

  if (!request) return null;
  // A recycled list row still holds the result for its previous receipt.
  return result?.request === request ? result.preview : previewCache.getLastPreview(request);
}
