import type { Receipt } from '@/core/records/receipt';
import { runSteps } from '@/core/taskControl';
import { createNewReceipt } from '@/features/receipts/data/createNewReceipt';
import { detectFileType } from '@/features/receipts/domain/detectFileType';
import type { AppServices } from '@/infrastructure/services/appServices';

/**
 * Creates an inbox receipt for each of the `fileHashes` that no receipt has, deleted or not.
 * Resolves with the number of new receipts.
 */
export function recoverUnreferencedFiles(
  services: AppServices,
  fileHashes: readonly string[],
  signal: AbortSignal,
): Promise<number> {
  const { database, mediaStore } = services;

  // The lock excludes an import that has stored its file but not yet its receipt.
  return mediaStore.runExclusive(async () => {
    const referencedHashes = new Set(
      database.receipts.getRecords().map(({ fileHash }) => fileHash),
    );
    const unreferencedHashes = fileHashes.filter((fileHash) => !referencedHashes.has(fileHash));
    const receipts: Receipt[] = [];

    await runSteps(unreferencedHashes, signal, async (fileHash) => {
      const bytes = await mediaStore.get(fileHash);
      const fileType = bytes && detectFileType(bytes);
      // A purge has removed the file since, or it is too damaged to be a document.
      if (fileType === null) return;

      const receipt = createNewReceipt(services, 'import');
      receipts.push({ ...receipt, fileHash, fileType, recognitionStatus: 'pending' });
    });

    await database.saveChanges(() => ({ receipts }));
    return receipts.length;
  });
}
