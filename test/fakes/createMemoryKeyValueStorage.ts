import type { KeyValueStorage } from '@/infrastructure/services/storageServices';

/** Android writes a larger row, but cannot read it back. */
const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;
/** The database size that the app configures on Android. */
const DEFAULT_CAPACITY_BYTE_COUNT = 512 * 1024 * 1024;

export interface MemoryKeyValueStorage extends KeyValueStorage {
  capacityByteCount: number;
}

interface Row {
  value: string;
  byteCount: number;
}

/** Creates an AsyncStorage fake that enforces Android's row limit and database size. */
export function createMemoryKeyValueStorage(): MemoryKeyValueStorage {
  const rows = new Map<string, Row>();
  let totalByteCount = 0;

  function getRowByteCount(key: string): number {
    return rows.get(key)?.byteCount ?? 0;
  }

  const storage: MemoryKeyValueStorage = {
    capacityByteCount: DEFAULT_CAPACITY_BYTE_COUNT,

    getAllKeys: async () => [...rows.keys()],

    async getItem(key) {
      if (getRowByteCount(key) > MAX_ROW_BYTE_COUNT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows.get(key)?.value ?? null;
    },

    // As on iOS, the entries before a failing one stay written.
    async multiSet(entries) {
      for (const [key, value] of entries) {
        const byteCount = Buffer.byteLength(value);
        const nextTotalByteCount = totalByteCount - getRowByteCount(key) + byteCount;
        if (nextTotalByteCount > storage.capacityByteCount) {
          throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        }
        rows.set(key, { value, byteCount });
        totalByteCount = nextTotalByteCount;
      }
    },

    async multiRemove(keys) {
      for (const key of keys) {
        totalByteCount -= getRowByteCount(key);
        rows.delete(key);
      }
    },
  };
  return storage;
}
