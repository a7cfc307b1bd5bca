import fs from 'node:fs';
import path from 'node:path';

import type { KeyValueStorage } from '@/infrastructure/services/storageServices';

const ROW_EXTENSION = '.row';

export interface DiskKeyValueStorage extends KeyValueStorage {
  readAllRows(): Promise<[key: string, value: string][]>;
}

/** Stores one file per key. Its I/O is synchronous, so that concurrent calls never interleave. */
export function createDiskKeyValueStorage(directory: string): DiskKeyValueStorage {
  function getRowPath(key: string): string {
    return path.join(directory, encodeURIComponent(key) + ROW_EXTENSION);
  }

  function listKeys(): string[] {
    const fileNames = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
    return fileNames
      .filter((fileName) => fileName.endsWith(ROW_EXTENSION))
      .map((fileName) => decodeURIComponent(path.basename(fileName, ROW_EXTENSION)));
  }

  function readValue(key: string): string {
    return fs.readFileSync(getRowPath(key), 'utf8');
  }

  return {
    getAllKeys: async () => listKeys(),
    getItem: async (key) => (fs.existsSync(getRowPath(key)) ? readValue(key) : null),
    readAllRows: async () => listKeys().map((key) => [key, readValue(key)]),

    async multiSet(entries) {
      fs.mkdirSync(directory, { recursive: true });
      const temporaryPath = path.join(directory, 'temporary');
      for (const [key, value] of entries) {
        fs.writeFileSync(temporaryPath, value);
        fs.renameSync(temporaryPath, getRowPath(key));
      }
    },

    async multiRemove(keys) {
      for (const key of keys) fs.rmSync(getRowPath(key), { force: true });
    },
  };
}
