import type { Receipt } from '@/core/records/receipt';

import { usePreview } from './usePreview';

const NO_FILE = { fileHash: null, fileType: null };

/** Returns false for a pending receipt whose file is on another device, which may never read it. */
export function useIsRecognizing(receipt: Receipt): boolean {
  const isPending = receipt.recognitionStatus === 'pending';
  const preview = usePreview(isPending ? receipt : NO_FILE, 'thumbnail');

  return isPending && preview?.kind !== 'fileMissing';
}
