import uniq from 'lodash/uniq';

import type { Receipt } from '@/core/records/receipt';
import { runSteps } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';

export interface OriginalTotals {
  fileCount: number;
  byteCount: number;
}

/** Measures those files of `receipts` that are on this device. A shared file counts once. */
export async function measureOriginals(
  { fileSystem, mediaStore }: AppServices,
  receipts: readonly Receipt[],
  signal: AbortSignal,
): Promise<OriginalTotals> {
  const totals = { fileCount: 0, byteCount: 0 };
  const fileHashes = uniq(receipts.flatMap((receipt) => receipt.fileHash ?? []));
  await runSteps(fileHashes, signal, async (fileHash) => {
    const byteCount = await fileSystem.getFileSize(mediaStore.getFileUri(fileHash));
    if (byteCount === null) return;
    totals.fileCount += 1;
    totals.byteCount += byteCount;
  });
  return totals;
}
