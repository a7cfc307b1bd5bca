import isMatch from 'lodash/isMatch';

import type { SyncCollection } from '@/core/records/syncDocument';
import type { KeyValueStorage } from '@/infrastructure/services/storageServices';
import { createTable, type Table } from '@/infrastructure/storage/createTable';

import {
  createInitialVersion,
  type SyncedVersion,
  type SyncedVersionUpdate,
} from '../../domain/syncedVersion';

const CHECKPOINT_ID = 'checkpoint';

interface Checkpoint {
  dataSetId: string;
  cursor: string | null;
}

/** What this device knows about the target. A full sync rebuilds it, so clearing it is safe. */
export interface SyncMetadata {
  getCheckpoint(): Checkpoint | null;
  saveCheckpoint(checkpoint: Checkpoint): Promise<void>;
  getVersion(collection: SyncCollection, id: string): SyncedVersion | null;
  getVersions(collection: SyncCollection): readonly SyncedVersion[];
  updateVersions(
    collection: SyncCollection,
    updates: readonly SyncedVersionUpdate[],
  ): Promise<void>;
  clearMetadata(): Promise<void>;
}

function createVersionTables(
  storage: KeyValueStorage,
): Record<SyncCollection, Table<SyncedVersion>> {
  return {
    folders: createTable(storage, { name: 'syncedFolders', idPrefixLength: 0 }),
    taxSettings: createTable(storage, { name: 'syncedTaxSettings', idPrefixLength: 0 }),
    recurringEntries: createTable(storage, { name: 'syncedRecurringEntries', idPrefixLength: 1 }),
    receipts: createTable(storage, { name: 'syncedReceipts', idPrefixLength: 2 }),
    trips: createTable(storage, { name: 'syncedTrips', idPrefixLength: 2 }),
  };
}

export async function openSyncMetadata(storage: KeyValueStorage): Promise<SyncMetadata> {
  const checkpointTable = createTable<Checkpoint & { id: string }>(storage, {
    name: 'syncCheckpoint',
    idPrefixLength: 0,
  });
  const versionTables = createVersionTables(storage);
  // The checkpoint is cleared first, so that an interrupted clearing is repeated.
  const tables = [checkpointTable, ...Object.values(versionTables)];

  async function clearMetadata(): Promise<void> {
    for (const table of tables) await table.clearRecords();
  }

  const allKeys = await storage.getAllKeys();
  for (const table of tables) await table.loadRecordsIncrementally(allKeys);
  if (tables.some((table) => table.store.getState().unreadablePartitionKeys.length > 0)) {
    await clearMetadata();
  }

  return {
    clearMetadata,
    getCheckpoint: () => checkpointTable.getRecord(CHECKPOINT_ID),
    saveCheckpoint: (checkpoint) =>
      checkpointTable.putRecords([{ ...checkpoint, id: CHECKPOINT_ID }]),
    getVersion: (collection, id) => versionTables[collection].getRecord(id),
    getVersions: (collection) => versionTables[collection].getRecords(),

    updateVersions(collection, updates) {
      const table = versionTables[collection];
      const changedVersions = updates.flatMap((update) => {
        const version = table.getRecord(update.id) ?? createInitialVersion(update.id);
        return isMatch(version, update) ? [] : { ...version, ...update };
      });
      return table.putRecords(changedVersions);
    },
  };
}
