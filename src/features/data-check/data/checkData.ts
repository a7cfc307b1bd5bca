import union from 'lodash/union';

import { runSteps, type TaskControl } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import { countUnreadablePartitions } from '@/infrastructure/storage/countUnreadablePartitions';
import { type FileCondition, verifyFile } from '@/infrastructure/storage/verifyFile';

import { recoverUnreferencedFiles } from './recoverUnreferencedFiles';

export interface DataCheckProgress {
  checkedFileCount: number;
  totalFileCount: number;
}

export interface DataCheckReport {
  fileHashes: Record<FileCondition, string[]>;
  /** The files that had no receipt and are now in the Inbox. */
  recoveredFileCount: number;
  unreadablePartitionCount: number;
}

/** Verifies every original against its hash, and returns files without a receipt to the Inbox. */
export async function checkData(
  services: AppServices,
  { signal, onProgress }: TaskControl<DataCheckProgress>,
): Promise<DataCheckReport> {
  const { database, mediaStore } = services;
  await database.loadReceiptTexts();

  const referencedHashes = database.receipts.getRecords().flatMap(({ fileHash }) => fileHash ?? []);
  const storedHashes = await mediaStore.listHashes();
  const allHashes = union(referencedHashes, storedHashes);
  const fileHashes: DataCheckReport['fileHashes'] = { intact: [], missing: [], damaged: [] };

  await runSteps(allHashes, signal, async (fileHash, index) => {
    const condition = await verifyFile(services, mediaStore.getFileUri(fileHash), fileHash);
    fileHashes[condition].push(fileHash);
    onProgress({ checkedFileCount: index + 1, totalFileCount: allHashes.length });
  });

  return {
    fileHashes,
    recoveredFileCount: await recoverUnreferencedFiles(services, storedHashes, signal),
    unreadablePartitionCount: countUnreadablePartitions(database),
  };
}
