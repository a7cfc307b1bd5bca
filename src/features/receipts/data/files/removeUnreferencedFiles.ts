import type { AppServices } from '@/infrastructure/services/appServices';

import { getPreviewDirectoryUri } from '../rendering/getPreviewDirectoryUri';

/** Removes the originals and previews of the `fileHashes` that no receipt has, deleted or not. */
export function removeUnreferencedFiles(
  { database, fileSystem, mediaStore }: AppServices,
  fileHashes: readonly string[],
): Promise<void> {
  return mediaStore.runExclusive(async () => {
    const { records, unreadablePartitionKeys } = database.receipts.store.getState();
    // A receipt in an unreadable partition may refer to any file.
    if (unreadablePartitionKeys.length > 0) return;

    const referencedHashes = new Set(records.map((receipt) => receipt.fileHash));
    for (const fileHash of fileHashes.filter((hash) => !referencedHashes.has(hash))) {
      await mediaStore.remove(fileHash);
      await fileSystem.removeDirectory(getPreviewDirectoryUri(fileSystem, fileHash));
    }
  });
}
