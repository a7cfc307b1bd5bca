import sortBy from 'lodash/sortBy';

import { SYNC_COLLECTIONS } from '@/core/records/syncDocument';
import type { SyncedRecord } from '@/core/records/syncedRecord';
import type { Database } from '@/infrastructure/storage/openDatabase';

interface UserChange {
  record: SyncedRecord;
  /** True if a user changed the record again on a device that had received this change. */
  isSuperseded: boolean;
  /** True for a seeded or generated record that no user operation has changed. */
  isInitialVersion: boolean;
}

/** Tracks which user change each record version descends from, without using its timestamp. */
export interface VersionHistory {
  userChanges: UserChange[];
  /** Call after each launch. Observes the current records and every later write. */
  observeDatabase(deviceIndex: number, database: Database): void;
  /** Counts the versions that `runOperation` writes as user changes. */
  recordUserChanges(runOperation: () => Promise<unknown>): Promise<void>;
  findOrigin(record: SyncedRecord): UserChange | undefined;
}

/** Is the same for a receipt with and without its text. */
function getVersionKey(record: SyncedRecord): string {
  const fields = { ...record, ocrText: undefined, extractedFields: undefined };
  return JSON.stringify(sortBy(Object.entries(fields), ([name]) => name));
}

export function createVersionHistory(): VersionHistory {
  const userChanges: UserChange[] = [];
  const originsByVersionKey = new Map<string, UserChange>();
  const latestVersions = new Map<string, SyncedRecord>();
  let isUserOperationRunning = false;

  function findOrigin(record: SyncedRecord): UserChange | undefined {
    return originsByVersionKey.get(getVersionKey(record));
  }

  function addUserChange(record: SyncedRecord): UserChange {
    const userChange = { record, isSuperseded: false, isInitialVersion: !isUserOperationRunning };
    userChanges.push(userChange);
    return userChange;
  }

  function observeRecord(deviceIndex: number, record: SyncedRecord): void {
    const deviceRecordKey = `${deviceIndex}/${record.id}`;
    const previousVersion = latestVersions.get(deviceRecordKey);
    if (previousVersion === record) return;
    latestVersions.set(deviceRecordKey, record);

    const previousOrigin = previousVersion && findOrigin(previousVersion);
    if (isUserOperationRunning && previousOrigin) previousOrigin.isSuperseded = true;
    // A known version was downloaded. An automatic change inherits the origin of its predecessor.
    const inheritedOrigin = isUserOperationRunning ? undefined : previousOrigin;
    const origin = findOrigin(record) ?? inheritedOrigin ?? addUserChange(record);
    originsByVersionKey.set(getVersionKey(record), origin);
  }

  return {
    userChanges,
    findOrigin,

    observeDatabase(deviceIndex, database) {
      for (const table of SYNC_COLLECTIONS.map((collection) => database[collection])) {
        const observeTable = (): void => {
          for (const record of table.getRecords()) observeRecord(deviceIndex, record);
        };
        observeTable();
        table.store.subscribe(observeTable);
      }
    },

    async recordUserChanges(runOperation) {
      isUserOperationRunning = true;
      await runOperation();
      isUserOperationRunning = false;
    },
  };
}
