import { Mutex } from 'async-mutex';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTimeSlicer } from '@/core/createTimeSlicer';

import {
  createPartitionStorage,
  type StoredRecord,
  type TableLayout,
} from './createPartitionStorage';
import { UnreadablePartitionError } from './storageErrors';
import type { KeyValueStorage } from '../services/storageServices';

interface TableState<TRecord> {
  /** Every record, deleted ones included, in no particular order. */
  records: readonly TRecord[];
  unreadablePartitionKeys: readonly string[];
  isLoaded: boolean;
}

export interface ReadonlyTable<TRecord> {
  store: StoreApi<TableState<TRecord>>;
  getRecords(): readonly TRecord[];
  getRecord(id: string): TRecord | null;
  /** Returns false if the partition of `id` is unreadable, so that the record may exist unseen. */
  isRecordReadable(id: string): boolean;
}

export interface Table<TRecord> extends ReadonlyTable<TRecord> {
  /** `allKeys` is the result of `KeyValueStorage.getAllKeys`. */
  loadRecords(allKeys: readonly string[]): Promise<void>;
  /** Loads one partition after another and yields to the UI between them. */
  loadRecordsIncrementally(allKeys: readonly string[]): Promise<void>;
  /** Inserts or replaces by id. The state takes a record only after it has been stored. */
  putRecords(records: readonly TRecord[]): Promise<void>;
  clearRecords(): Promise<void>;
}

function replaceRecords<TRecord extends StoredRecord>(
  records: readonly TRecord[],
  replacements: readonly TRecord[],
): TRecord[] {
  const replacementsById = new Map(replacements.map((record) => [record.id, record]));
  const unchangedRecords = records.filter((record) => !replacementsById.has(record.id));
  return [...unchangedRecords, ...replacementsById.values()];
}

/** Creates an in-memory table that persists only the partitions that a write touches. */
export function createTable<TRecord extends StoredRecord>(
  storage: KeyValueStorage,
  layout: TableLayout,
): Table<TRecord> {
  const partitionStorage = createPartitionStorage<TRecord>(storage, layout);
  const partitions = new Map<string, readonly TRecord[]>();
  // Null until the first lookup, because the first screen needs no receipt by id.
  let recordsById: Map<string, TRecord> | null = null;
  const unreadablePartitionKeys = new Set<string>();
  const writeMutex = new Mutex();
  const store = createStore<TableState<TRecord>>(() => ({
    records: [],
    unreadablePartitionKeys: [],
    isLoaded: false,
  }));

  function publishState(): void {
    store.setState({
      // concat copies natively; flat() is many times slower without a JIT.
      records: ([] as TRecord[]).concat(...partitions.values()),
      unreadablePartitionKeys: [...unreadablePartitionKeys],
      isLoaded: true,
    });
  }

  function indexRecords(records: readonly TRecord[]): void {
    if (recordsById === null) return;
    for (const record of records) recordsById.set(record.id, record);
  }

  function getRecord(id: string): TRecord | null {
    if (recordsById === null) {
      recordsById = new Map();
      partitions.forEach(indexRecords);
    }
    return recordsById.get(id) ?? null;
  }

  async function loadPartition(partitionKey: string, storageKeys: string[]): Promise<void> {
    try {
      const records = await partitionStorage.readPartition(storageKeys);
      indexRecords(records);
      partitions.set(partitionKey, records);
    } catch {
      unreadablePartitionKeys.add(partitionKey);
    }
  }

  function createChangedPartitions(records: readonly TRecord[]): Map<string, TRecord[]> {
    const recordsByKey = groupBy(records, (record) => partitionStorage.getPartitionKey(record.id));
    const changedPartitions = new Map<string, TRecord[]>();
    for (const [key, replacements] of Object.entries(recordsByKey)) {
      if (unreadablePartitionKeys.has(key)) throw new UnreadablePartitionError(key);
      changedPartitions.set(key, replaceRecords(partitions.get(key) ?? [], replacements));
    }
    return changedPartitions;
  }

  function commitRecords(
    records: readonly TRecord[],
    changedPartitions = createChangedPartitions(records),
  ): void {
    changedPartitions.forEach((partition, key) => partitions.set(key, partition));
    indexRecords(records);
    publishState();
  }

  /** `multiSet` is not atomic on iOS, and the state must equal what the next launch loads. */
  async function commitPartialWrite(records: readonly TRecord[]): Promise<void> {
    const storedRecords = await partitionStorage.readRecordsById(records.map(({ id }) => id));
    const writtenRecords = storedRecords.filter((record) => !isEqual(record, getRecord(record.id)));
    if (writtenRecords.length > 0) commitRecords(writtenRecords);
  }

  async function writeRecords(records: readonly TRecord[]): Promise<void> {
    if (!store.getState().isLoaded) throw new Error(`Table ${layout.name} is not loaded`);

    const changedPartitions = createChangedPartitions(records);
    try {
      await partitionStorage.writePartitions(changedPartitions, records);
    } catch (error) {
      await commitPartialWrite(records);
      throw error;
    }
    commitRecords(records, changedPartitions);
  }

  async function removeAllRecords(): Promise<void> {
    await partitionStorage.removePartitions();
    partitions.clear();
    recordsById = null;
    unreadablePartitionKeys.clear();
    publishState();
  }

  return {
    store,
    getRecords: () => store.getState().records,
    getRecord,
    isRecordReadable: (id) => !unreadablePartitionKeys.has(partitionStorage.getPartitionKey(id)),

    async loadRecords(allKeys) {
      const storedPartitions = partitionStorage.listPartitions(allKeys);
      await Promise.all(
        storedPartitions.map(([key, storageKeys]) => loadPartition(key, storageKeys)),
      );
      publishState();
    },

    async loadRecordsIncrementally(allKeys) {
      const timeSlicer = createTimeSlicer();
      for (const [key, storageKeys] of partitionStorage.listPartitions(allKeys)) {
        await loadPartition(key, storageKeys);
        await timeSlicer.yieldWhenDue();
      }
      publishState();
    },

    async putRecords(records) {
      if (records.length > 0) await writeMutex.runExclusive(() => writeRecords(records));
    },

    clearRecords: () => writeMutex.runExclusive(removeAllRecords),
  };
}
