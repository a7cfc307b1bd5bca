import { Paths } from 'expo-file-system';

import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';

/** A failed write can remove its partial file, so a full disk may report some free space. */
const MIN_FREE_BYTE_COUNT = 2 * MAX_FILE_SIZE_BYTES;

/**
 * Adds `ENOSPC` for `isDiskFullError` to a failure on a full disk. On iOS, Expo reports only a
 * localized description and the ZIP library reports no cause.
 */
export async function runDiskWrite<TResult>(
  writeFile: () => TResult | Promise<TResult>,
): Promise<TResult> {
  try {
    return await writeFile();
  } catch (error) {
    const freeByteCount = Paths.availableDiskSpace;
    if (freeByteCount < MIN_FREE_BYTE_COUNT) {
      throw new Error(`ENOSPC: a write failed; freeByteCount is ${freeByteCount}`, {
        cause: error,
      });
    }
    throw error;
  }
}
