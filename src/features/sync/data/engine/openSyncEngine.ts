import { createTimeSlicer } from '@/core/createTimeSlicer';
import { throwIfAborted } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { MediaStore } from '@/infrastructure/services/storageServices';
import type { SyncTarget } from '@/infrastructure/services/syncServices';
import type { Database } from '@/infrastructure/storage/openDatabase';

import { createPendingChangeDetector } from './createPendingChangeDetector';
import { downloadRecords } from './downloadRecords';
import { isDocumentReadable } from './localDocuments';
import { openSyncMetadata, type SyncMetadata } from './openSyncMetadata';
import { purgeSyncedDeletions } from './purgeSyncedDeletions';
import { reconcileFiles } from './reconcileFiles';
import { listReportedRecords } from './syncBacklog';
import { createSyncCache, type SyncRun } from './syncRun';
import { uploadRecords } from './uploadRecords';
import type { FileProgress } from '../../domain/syncState';

/** Ends a run during which records keep changing; the next run uploads the remainder. */
const MAX_UPLOAD_ROUND_COUNT = 3;

export interface SyncConnection {
  target: SyncTarget;
  mediaStore?: MediaStore;
}

export interface SyncRunOptions {
  signal?: AbortSignal;
  onFileProgress?: (progress: FileProgress) => void;
  /** Called after records were exchanged between two file transfers. */
  onRecordsExchanged?: () => void;
}

export interface SyncEngine {
  metadata: SyncMetadata;
  /** Calls must not overlap. A run that rejects or is killed can be repeated without loss. */
  runSync(connection: SyncConnection, options?: SyncRunOptions): Promise<void>;
  /** Makes the next run retry reported records and missing files, which runs otherwise skip. */
  clearFailedTransfers(): void;
}

async function exchangeRecords(run: SyncRun): Promise<void> {
  await downloadRecords(run);
  for (let roundIndex = 0; roundIndex < MAX_UPLOAD_ROUND_COUNT; roundIndex += 1) {
    if ((await uploadRecords(run)) === 0) return;
    // Moves the cursor past the uploads, and fetches the versions that made an upload stale.
    await downloadRecords(run);
  }
}

/** A first download can take hours, so local edits are exchanged between its transfers. */
async function exchangeFiles(run: SyncRun, { onRecordsExchanged }: SyncRunOptions): Promise<void> {
  const { nasMediaStore } = run;
  if (nasMediaStore === null) return;

  const detectPendingChange = createPendingChangeDetector(run);
  await reconcileFiles(run, {
    nasMediaStore,
    async onBeforeTransfer() {
      if (!detectPendingChange()) return;
      await exchangeRecords(run);
      onRecordsExchanged?.();
    },
  });
}

/** The cursor has passed the downloads that were skipped while their partition was unreadable. */
function hasRecoveredPartition(database: Database, metadata: SyncMetadata): boolean {
  return listReportedRecords(metadata).some(
    (record) => record.problem === 'unreadable' && isDocumentReadable(database, record),
  );
}

function createYieldOrAbort(signal: AbortSignal | undefined): SyncRun['yieldOrAbort'] {
  const timeSlicer = createTimeSlicer();
  return async () => {
    await timeSlicer.yieldWhenDue();
    if (signal) throwIfAborted(signal);
  };
}

export async function openSyncEngine(services: AppServices): Promise<SyncEngine> {
  const { database } = services;
  await database.loadReceiptTexts();
  const metadata = await openSyncMetadata(services.keyValueStorage);
  let cache = createSyncCache();

  async function resetOutdatedMetadata(dataSetId: string): Promise<void> {
    const isSameDataSet = metadata.getCheckpoint()?.dataSetId === dataSetId;
    if (isSameDataSet && !hasRecoveredPartition(database, metadata)) return;
    cache = createSyncCache();
    await metadata.clearMetadata();
    await metadata.saveCheckpoint({ dataSetId, cursor: null });
  }

  async function createRun(
    { target, mediaStore }: SyncConnection,
    { signal, onFileProgress }: SyncRunOptions,
  ): Promise<SyncRun> {
    const yieldOrAbort = createYieldOrAbort(signal);
    await yieldOrAbort();
    const dataSetId = await target.getDataSetId();
    await resetOutdatedMetadata(dataSetId);
    return {
      services,
      target,
      nasMediaStore: mediaStore ?? null,
      dataSetId,
      metadata,
      cache,
      yieldOrAbort,
      reportFileProgress: (progress) => onFileProgress?.(progress),
    };
  }

  return {
    metadata,

    async runSync(connection, options = {}) {
      const run = await createRun(connection, options);
      await exchangeRecords(run);
      await exchangeFiles(run, options);
      await purgeSyncedDeletions(run);
    },

    clearFailedTransfers() {
      cache.failedUploads.clear();
      cache.failedFileTransfers.clear();
    },
  };
}
