import sumBy from 'lodash/sumBy';

import { SYNC_COLLECTIONS, type SyncCollection } from '@/core/records/syncDocument';
import type { SyncedRecord } from '@/core/records/syncedRecord';
import type { Database } from '@/infrastructure/storage/openDatabase';

import type { SyncMetadata } from './openSyncMetadata';
import { isUploadPending } from '../../domain/syncedVersion';
import type { ReportedRecord, SyncState } from '../../domain/syncState';

export function listPendingRecords(
  database: Database,
  metadata: SyncMetadata,
  collection: SyncCollection,
): SyncedRecord[] {
  const records: readonly SyncedRecord[] = database[collection].getRecords();
  return records.filter((record) =>
    isUploadPending(record, metadata.getVersion(collection, record.id)),
  );
}

export function countPendingRecords(database: Database, metadata: SyncMetadata): number {
  return sumBy(
    SYNC_COLLECTIONS,
    (collection) => listPendingRecords(database, metadata, collection).length,
  );
}

function countPendingFiles(database: Database, metadata: SyncMetadata): number {
  return database.receipts
    .getRecords()
    .filter(
      ({ id, fileHash }) =>
        fileHash !== null && fileHash !== metadata.getVersion('receipts', id)?.fileHash,
    ).length;
}

export function listReportedRecords(metadata: SyncMetadata): ReportedRecord[] {
  const reportedRecords: ReportedRecord[] = [];
  for (const collection of SYNC_COLLECTIONS) {
    for (const version of metadata.getVersions(collection)) {
      const problem = version.problem ?? version.fileProblem;
      if (problem !== null) reportedRecords.push({ collection, id: version.id, problem });
    }
  }
  return reportedRecords;
}

export function summarizeBacklog(
  database: Database,
  metadata: SyncMetadata,
  mode: SyncState['mode'],
): Pick<SyncState, 'pendingRecordCount' | 'pendingFileCount' | 'reportedRecords'> {
  return {
    pendingRecordCount: countPendingRecords(database, metadata),
    pendingFileCount: mode === 'nas' ? countPendingFiles(database, metadata) : 0,
    reportedRecords: listReportedRecords(metadata),
  };
}
