import type { SyncCollection, SyncDocument } from '@/core/records/syncDocument';
import { removeUnreferencedFiles } from '@/features/receipts/data/files/removeUnreferencedFiles';
import type { Database } from '@/infrastructure/storage/openDatabase';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { createDocumentChanges, createLocalDocument, isDocumentReadable } from './localDocuments';
import type { SyncRun } from './syncRun';
import { chooseMergeAction } from '../../domain/chooseMergeAction';
import type { Download } from '../../domain/createDownloadBuffer';
import { createSyncedUpdate, type SyncedVersionUpdate } from '../../domain/syncedVersion';

interface MergeResult {
  versionUpdate: SyncedVersionUpdate;
  documentToStore?: SyncDocument;
}

function mergeDownload({ services, metadata }: SyncRun, download: Download): MergeResult {
  const { database, clock } = services;
  const { collection, id, syncDocument, isOverwritten } = download;
  if (syncDocument === null) return { versionUpdate: { id, problem: 'invalid' } };
  if (!isDocumentReadable(database, download)) {
    return { versionUpdate: { id, problem: 'unreadable' } };
  }

  const localRecord = database[collection].getRecord(id);
  const version = metadata.getVersion(collection, id);
  const action = chooseMergeAction({
    localDocument: localRecord && createLocalDocument(database, collection, localRecord),
    downloadedDocument: syncDocument,
    hasSyncedVersion: version !== null && version.updatedAt !== null,
  });
  if (action === 'uploadLocal') return { versionUpdate: { id, isUploadRequired: true } };

  return {
    versionUpdate: {
      ...createSyncedUpdate(syncDocument.record, version, clock.getTimestamp()),
      isUploadRequired: isOverwritten,
    },
    documentToStore: action === 'storeDownloaded' ? syncDocument : undefined,
  };
}

/** Returns the file hashes of the local receipts that `documents` replace with tombstones. */
function listPurgedFileHashes(database: Database, documents: readonly SyncDocument[]): string[] {
  return documents
    .filter(({ collection, record }) => collection === 'receipts' && record.isPurged)
    .flatMap(({ record }) => database.receipts.getRecord(record.id)?.fileHash ?? []);
}

/** Stores the downloads that win against their local records, and queues the local records that win. */
export async function storeDownloads(
  run: SyncRun,
  collection: SyncCollection,
  downloads: readonly Download[],
): Promise<void> {
  const { database } = run.services;
  const { versionUpdates, purgedFileHashes } = await saveChangesWithResult(database, () => {
    const mergeResults = downloads.map((download) => mergeDownload(run, download));
    const documents = mergeResults.flatMap(({ documentToStore }) => documentToStore ?? []);
    return {
      changes: createDocumentChanges(database, collection, documents),
      result: {
        versionUpdates: mergeResults.map(({ versionUpdate }) => versionUpdate),
        purgedFileHashes: listPurgedFileHashes(database, documents),
      },
    };
  });

  if (purgedFileHashes.length > 0) {
    await removeUnreferencedFiles(run.services, purgedFileHashes);
  }
  await run.metadata.updateVersions(collection, versionUpdates);
}
