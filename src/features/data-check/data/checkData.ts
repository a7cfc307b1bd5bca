import difference from 'lodash/difference';
import union from 'lodash/union';

import { runSteps, type TaskControl } from '@/core/taskControl';
import { type NasRepairResult, repairFilesFromNas } from '@/features/sync/data/repairFilesFromNas';
import type { AppServices } from '@/infrastructure/services/appServices';
import { countUnreadablePartitions } from '@/infrastructure/storage/countUnreadablePartitions';
import { type FileCondition, verifyFile } from '@/infrastructure/storage/verifyFile';

import { recoverUnreferencedFiles } from './recoverUnreferencedFiles';

export interface DataCheckProgress {
  checkedFileCount: number;
  totalFileCount: number;
}

type HashesByCondition = Record<FileCondition, string[]>;

export interface DataCheckReport {
  /** After the repair. */
  fileHashes: HashesByCondition;
  nasRepair: NasRepairResult;
  /** The files that had no receipt and are now in the Inbox. */
  recoveredFileCount: number;
  unreadablePartitionCount: number;
}

async function verifyOriginals(
  services: AppServices,
  fileHashes: readonly string[],
  { signal, onProgress }: TaskControl<DataCheckProgress>,
): Promise<HashesByCondition> {
  const hashesByCondition: HashesByCondition = { intact: [], missing: [], damaged: [] };
  await runSteps(fileHashes, signal, async (fileHash, index) => {
    const condition = await verifyFile(
      services,
      services.mediaStore.getFileUri(fileHash),
      fileHash,
    );
    hashesByCondition[condition].push(fileHash);
    onProgress({ checkedFileCount: index + 1, totalFileCount: fileHashes.length });
  });
  return hashesByCondition;
}

/**
 * Verifies every original against its hash, repairs damaged ones from the NAS, and returns files
 * without a receipt to the Inbox.
 */
export async function checkData(
  services: AppServices,
  control: TaskControl<DataCheckProgress>,
): Promise<DataCheckReport> {
  const { database, mediaStore } = services;
  await database.loadReceiptTexts();

  const referencedHashes = database.receipts.getRecords().flatMap(({ fileHash }) => fileHash ?? []);
  const storedHashes = await mediaStore.listHashes();
  const allHashes = union(referencedHashes, storedHashes);
  const { intact, missing, damaged } = await verifyOriginals(services, allHashes, control);
  const nasRepair = await repairFilesFromNas(services, damaged, control.signal);

  return {
    fileHashes: {
      intact: [...intact, ...nasRepair.repairedHashes],
      missing,
      damaged: difference(damaged, nasRepair.repairedHashes),
    },
    nasRepair,
    recoveredFileCount: await recoverUnreferencedFiles(services, storedHashes, control.signal),
    unreadablePartitionCount: countUnreadablePartitions(database),
  };
}
