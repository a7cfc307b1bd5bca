import groupBy from 'lodash/groupBy';
import unionBy from 'lodash/unionBy';

import type { KeyValueStorage } from '../services/storageServices';

export interface StoredRecord {
  id: string;
}

export interface TableLayout {
  name: string;
  /** The number of leading id characters that select a partition; 0 gives one partition. */
  idPrefixLength: number;
  /** A record whose JSON exceeds this many UTF-8 bytes is stored under its own overflow key. */
  maxInlineByteCount?: number;
}

/** Maps the partitions of one table to storage keys, and reads and writes them. */
export interface PartitionStorage<TRecord> {
  getPartitionKey(recordId: string): string;
  /** Returns each stored partition's key with the storage keys that hold its records. */
  listPartitions(allKeys: readonly string[]): [partitionKey: string, storageKeys: string[]][];
  readPartition(storageKeys: readonly string[]): Promise<TRecord[]>;
  /** Omits the ids that are not stored. */
  readRecordsById(recordIds: readonly string[]): Promise<TRecord[]>;
  writePartitions(
    partitions: ReadonlyMap<string, readonly TRecord[]>,
    changedRecords: readonly TRecord[],
  ): Promise<void>;
  removePartitions(): Promise<void>;
}

const OVERFLOW_SEPARATOR = '#';

export function createPartitionStorage<TRecord extends StoredRecord>(
  storage: KeyValueStorage,
  { name, idPrefixLength, maxInlineByteCount }: TableLayout,
): PartitionStorage<TRecord> {
  const keyPrefix = `${name}/`;
  // A record keeps its overflow key when it shrinks, and that key outranks an inline copy. An
  // interrupted write therefore never leaves a record without a valid copy.
  const overflowIds = new Set<string>();

  function getPartitionKey(recordId: string): string {
    return keyPrefix + recordId.slice(0, idPrefixLength);
  }

  function getOverflowKey(recordId: string): string {
    return getPartitionKey(recordId) + OVERFLOW_SEPARATOR + recordId;
  }

  function isTableKey(key: string): boolean {
    return key.startsWith(keyPrefix);
  }

  function needsOverflowKey(record: TRecord): boolean {
    if (maxInlineByteCount === undefined) return false;
    if (overflowIds.has(record.id)) return true;
    return new TextEncoder().encode(JSON.stringify(record)).length > maxInlineByteCount;
  }

  async function readRecords(key: string): Promise<TRecord[]> {
    const records: unknown = JSON.parse((await storage.getItem(key)) ?? 'null');
    if (!Array.isArray(records) || records.includes(null)) {
      throw new TypeError(`The value of key ${key} is not an array of records`);
    }
    return records as TRecord[];
  }

  async function writeOverflowRecords(records: readonly TRecord[]): Promise<void> {
    // One call per key, so that overflowIds matches the storage after a failure.
    for (const record of records) {
      await storage.multiSet([[getOverflowKey(record.id), JSON.stringify([record])]]);
      overflowIds.add(record.id);
    }
  }

  function serializeInlineRecords(records: readonly TRecord[]): string {
    if (overflowIds.size === 0) return JSON.stringify(records);
    return JSON.stringify(records.filter((record) => !overflowIds.has(record.id)));
  }

  function listPartitions(allKeys: readonly string[]): [string, string[]][] {
    const tableKeys = allKeys.filter(isTableKey);
    return Object.entries(groupBy(tableKeys, (key) => key.split(OVERFLOW_SEPARATOR)[0]));
  }

  async function readPartition(storageKeys: readonly string[]): Promise<TRecord[]> {
    const inlineKey = storageKeys.find((key) => !key.includes(OVERFLOW_SEPARATOR));
    const inlineRecords = inlineKey === undefined ? [] : await readRecords(inlineKey);
    const overflowKeys = storageKeys.filter((key) => key !== inlineKey);
    if (overflowKeys.length === 0) return inlineRecords;

    const overflowRecords = (await Promise.all(overflowKeys.map(readRecords))).flat();
    for (const record of overflowRecords) overflowIds.add(record.id);
    return unionBy(overflowRecords, inlineRecords, 'id');
  }

  return {
    getPartitionKey,
    listPartitions,
    readPartition,

    async readRecordsById(recordIds) {
      const ids = new Set(recordIds);
      const partitionKeys = new Set(recordIds.map(getPartitionKey));
      const partitions = await Promise.all(
        listPartitions(await storage.getAllKeys())
          .filter(([partitionKey]) => partitionKeys.has(partitionKey))
          .map(([, storageKeys]) => readPartition(storageKeys)),
      );
      return partitions.flat().filter((record) => ids.has(record.id));
    },

    async writePartitions(partitions, changedRecords) {
      await writeOverflowRecords(changedRecords.filter(needsOverflowKey));
      await storage.multiSet(
        Array.from(partitions, ([key, records]) => [key, serializeInlineRecords(records)]),
      );
    },

    async removePartitions() {
      const allKeys = await storage.getAllKeys();
      await storage.multiRemove(allKeys.filter(isTableKey));
      overflowIds.clear();
    },
  };
}
