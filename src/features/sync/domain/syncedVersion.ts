import type { SyncedRecord } from '@/core/records/syncedRecord';

export type RecordProblem = 'invalid' | 'rejected' | 'unreadable';
export type FileProblem = 'fileTooLarge' | 'corruptFile';

/** What this device knows about one record on the target. */
export interface SyncedVersion {
  /** The id of the record. */
  id: string;
  /** Of the version last uploaded or downloaded. Null if there is none. */
  updatedAt: number | null;
  /** True if the target returned a version that loses to the local one. */
  isUploadRequired: boolean;
  /** When this device first synced the record's deletion, by its own clock. */
  deletionSyncedAt: number | null;
  problem: RecordProblem | null;
  /** The hash of the receipt's file, once the NAS is known to have it. */
  fileHash: string | null;
  fileProblem: FileProblem | null;
}

export type SyncedVersionUpdate = Pick<SyncedVersion, 'id'> & Partial<SyncedVersion>;

export function createInitialVersion(id: string): SyncedVersion {
  return {
    id,
    updatedAt: null,
    isUploadRequired: false,
    deletionSyncedAt: null,
    problem: null,
    fileHash: null,
    fileProblem: null,
  };
}

/** Every change raises `updatedAt`, so no outbox has to be written together with the record. */
export function isUploadPending(record: SyncedRecord, version: SyncedVersion | null): boolean {
  return version === null || version.isUploadRequired || version.updatedAt !== record.updatedAt;
}

/** Returns the update for a `record` that both this device and the target now have. */
export function createSyncedUpdate(
  { id, updatedAt, deletedAt }: SyncedRecord,
  version: SyncedVersion | null,
  now: number,
): SyncedVersionUpdate {
  const firstSyncedAt = version?.updatedAt === updatedAt ? version.deletionSyncedAt : null;
  const deletionSyncedAt = deletedAt === null ? null : (firstSyncedAt ?? now);
  return { id, updatedAt, isUploadRequired: false, deletionSyncedAt, problem: null };
}
