import chunk from 'lodash/chunk';

import type { Receipt } from '@/core/records/receipt';
import { sortById } from '@/core/records/sortById';
import type { MediaStore } from '@/infrastructure/services/storageServices';

import { createFileUpdate, downloadFile, uploadFile } from './fileTransfers';
import type { SyncRun } from './syncRun';
import type { SyncedVersionUpdate } from '../../domain/syncedVersion';

const TRANSFERS_PER_WRITE = 50;

interface FileTransfer {
  id: string;
  receipt: Receipt;
  fileHash: string;
  isOnDevice: boolean;
}

interface ReconcileOptions {
  nasMediaStore: MediaStore;
  /** May change the receipts. */
  onBeforeTransfer: () => Promise<void>;
}

async function listFileTransfers(run: SyncRun): Promise<FileTransfer[]> {
  const { services, metadata, cache } = run;
  const transfers: FileTransfer[] = [];
  for (const receipt of services.database.receipts.getRecords()) {
    const { id, fileHash } = receipt;
    if (fileHash === null) continue;
    if (cache.completedFileTransfers.has(receipt) || cache.failedFileTransfers.has(receipt))
      continue;

    await run.yieldOrAbort();
    const isOnDevice = await services.mediaStore.has(fileHash);
    const isOnNas = metadata.getVersion('receipts', id)?.fileHash === fileHash;
    if (isOnDevice && isOnNas) cache.completedFileTransfers.add(receipt);
    else transfers.push({ id, receipt, fileHash, isOnDevice });
  }
  return sortById(transfers);
}

async function runFileTransfer(
  run: SyncRun,
  nasMediaStore: MediaStore,
  { id, receipt, fileHash, isOnDevice }: FileTransfer,
): Promise<SyncedVersionUpdate> {
  await run.yieldOrAbort();
  const result = isOnDevice
    ? await uploadFile(run, nasMediaStore, fileHash)
    : await downloadFile(run.services, nasMediaStore, fileHash);
  if (result === 'stored') run.cache.completedFileTransfers.add(receipt);
  else run.cache.failedFileTransfers.add(receipt);
  return { id, ...createFileUpdate(fileHash, result) };
}

function clearProblemsOfRemovedFiles({ services, metadata }: SyncRun): Promise<void> {
  const versionUpdates = metadata
    .getVersions('receipts')
    .filter(
      ({ id, fileProblem }) => fileProblem && !services.database.receipts.getRecord(id)?.fileHash,
    )
    .map(({ id }) => ({ id, fileProblem: null }));
  return metadata.updateVersions('receipts', versionUpdates);
}

async function runFileTransfers(
  run: SyncRun,
  transfers: readonly FileTransfer[],
  { nasMediaStore, onBeforeTransfer }: ReconcileOptions,
): Promise<void> {
  const { receipts } = run.services.database;
  let completedCount = 0;
  for (const batch of chunk(transfers, TRANSFERS_PER_WRITE)) {
    const versionUpdates: SyncedVersionUpdate[] = [];
    try {
      for (const transfer of batch) {
        await onBeforeTransfer();
        run.reportFileProgress({ completedCount, totalCount: transfers.length });
        const isFileReferenced = receipts.getRecord(transfer.id)?.fileHash === transfer.fileHash;
        if (isFileReferenced) {
          versionUpdates.push(await runFileTransfer(run, nasMediaStore, transfer));
        }
        completedCount += 1;
      }
    } finally {
      await run.metadata.updateVersions('receipts', versionUpdates);
    }
  }
}

/**
 * Downloads the files that the device lacks, and uploads those that the NAS lacks. The latter
 * happens after a switch from cloud sync, when another device uploaded a receipt without its file.
 */
export async function reconcileFiles(run: SyncRun, options: ReconcileOptions): Promise<void> {
  let transfers = await listFileTransfers(run);
  while (transfers.length > 0) {
    await runFileTransfers(run, transfers, options);
    // Contains only the receipts that arrived or changed during the transfers.
    transfers = await listFileTransfers(run);
  }
  await clearProblemsOfRemovedFiles(run);
}
