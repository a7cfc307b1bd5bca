import chunk from 'lodash/chunk';

import {
  type SyncCollection,
  type SyncDocument,
  syncDocumentSchema,
} from '@/core/records/syncDocument';
import type { SyncedRecord } from '@/core/records/syncedRecord';
import { MAX_UPLOAD_BATCH_SIZE } from '@/infrastructure/services/syncServices';
import type { Database } from '@/infrastructure/storage/openDatabase';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { createFileUpdate, type FileUpdate, uploadFile } from './fileTransfers';
import { createLocalDocument, isDocumentReadable } from './localDocuments';
import { listPendingRecords } from './syncBacklog';
import type { SyncRun } from './syncRun';
import {
  createSyncedUpdate,
  type RecordProblem,
  type SyncedVersionUpdate,
} from '../../domain/syncedVersion';
import type { FileProgress } from '../../domain/syncState';
import { TRANSFER_ORDER } from '../../domain/transferOrder';

interface Upload {
  record: SyncedRecord;
  syncDocument: SyncDocument;
  problem: RecordProblem | null;
  fileUpdate?: FileUpdate;
}

function findLocalProblem(database: Database, syncDocument: SyncDocument): RecordProblem | null {
  const { collection, record } = syncDocument;
  if (!isDocumentReadable(database, { collection, id: record.id })) return 'unreadable';
  return syncDocumentSchema.safeParse(syncDocument).success ? null : 'invalid';
}

/** Reads under the write lock, because a running save changes a receipt's text before the receipt. */
function readUploads(
  database: Database,
  collection: SyncCollection,
  ids: readonly string[],
): Promise<Upload[]> {
  return saveChangesWithResult(database, () => ({
    result: ids
      .flatMap<SyncedRecord>((id) => database[collection].getRecord(id) ?? [])
      .map((record) => {
        const syncDocument = createLocalDocument(database, collection, record);
        return { record, syncDocument, problem: findLocalProblem(database, syncDocument) };
      }),
  }));
}

/** Sets the `fileUpdate` of each receipt, and advances `fileProgress`. */
async function sendFiles(
  run: SyncRun,
  uploads: readonly Upload[],
  fileProgress: FileProgress,
): Promise<void> {
  const { nasMediaStore } = run;
  if (nasMediaStore === null) return;

  for (const upload of uploads) {
    if (upload.syncDocument.collection !== 'receipts') continue;
    const { fileHash } = upload.syncDocument.record;
    if (fileHash === null) continue;
    run.reportFileProgress({ ...fileProgress });
    upload.fileUpdate = createFileUpdate(fileHash, await uploadFile(run, nasMediaStore, fileHash));
    fileProgress.completedCount += 1;
  }
}

/** Sets the `problem` of each upload that the target rejects. */
async function sendDocuments(run: SyncRun, uploads: readonly Upload[]): Promise<void> {
  if (uploads.length === 0) return;

  await run.yieldOrAbort();
  const documents = uploads.map(({ syncDocument }) => syncDocument);
  const { rejectedKeys } = await run.target.uploadDocuments(documents);
  const rejectedIds = new Set(rejectedKeys.map(({ id }) => id));
  for (const upload of uploads) {
    if (rejectedIds.has(upload.record.id)) upload.problem = 'rejected';
  }
}

function createVersionUpdate({ services, metadata }: SyncRun, upload: Upload): SyncedVersionUpdate {
  const { record, syncDocument, problem, fileUpdate } = upload;
  if (problem !== null) return { id: record.id, problem };

  const version = metadata.getVersion(syncDocument.collection, record.id);
  return { ...createSyncedUpdate(record, version, services.clock.getTimestamp()), ...fileUpdate };
}

async function uploadBatch(
  run: SyncRun,
  collection: SyncCollection,
  ids: readonly string[],
  fileProgress: FileProgress,
): Promise<void> {
  const uploads = await readUploads(run.services.database, collection, ids);
  const validUploads = uploads.filter(({ problem }) => problem === null);
  await sendFiles(run, validUploads, fileProgress);
  await sendDocuments(run, validUploads);

  const versionUpdates = uploads.map((upload) => createVersionUpdate(run, upload));
  await run.metadata.updateVersions(collection, versionUpdates);
  for (const { record, problem } of uploads) {
    if (problem !== null) run.cache.failedUploads.add(record);
  }
}

function hasFile(record: SyncedRecord): boolean {
  return 'fileHash' in record && record.fileHash !== null;
}

/** Uploads the pending records, and resolves with the number of records that it tried. */
export async function uploadRecords(run: SyncRun): Promise<number> {
  let recordCount = 0;
  for (const collection of TRANSFER_ORDER) {
    await run.yieldOrAbort();
    const records = listPendingRecords(run.services.database, run.metadata, collection).filter(
      (record) => !run.cache.failedUploads.has(record),
    );
    const fileProgress = { completedCount: 0, totalCount: records.filter(hasFile).length };
    // In id order, each batch rewrites only a few partitions of the synced versions.
    const ids = records.map(({ id }) => id).sort();
    for (const batchIds of chunk(ids, MAX_UPLOAD_BATCH_SIZE)) {
      await run.yieldOrAbort();
      await uploadBatch(run, collection, batchIds, fileProgress);
    }
    recordCount += ids.length;
  }
  return recordCount;
}
