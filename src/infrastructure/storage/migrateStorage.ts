import { NewerSchemaError } from './storageErrors';
import type { KeyValueStorage } from '../services/storageServices';

const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Must be idempotent: it runs again if the app is terminated before the version is stored. */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index n upgrades schema version n + 1 to n + 2. */
export const MIGRATIONS: readonly Migration[] = [];

function storeSchemaVersion(storage: KeyValueStorage, version: number): Promise<void> {
  return storage.multiSet([[SCHEMA_VERSION_KEY, String(version)]]);
}

/** Version 1 has no version key, so that a first launch succeeds on a full disk. */
async function readSchemaVersion(storage: KeyValueStorage): Promise<number> {
  const storedValue = (await storage.getItem(SCHEMA_VERSION_KEY)) ?? '1';
  if (!/^[1-9]\d*$/.test(storedValue)) {
    throw new TypeError(`${SCHEMA_VERSION_KEY} is "${storedValue}"; expected a positive integer`);
  }
  return Number(storedValue);
}

/** Upgrades the stored data step by step. Rejects without writing if the data is too new. */
export async function migrateStorage(
  storage: KeyValueStorage,
  migrations: readonly Migration[],
): Promise<void> {
  const supportedVersion = migrations.length + 1;
  let version = await readSchemaVersion(storage);
  if (version > supportedVersion) throw new NewerSchemaError(version, supportedVersion);

  for (const runMigration of migrations.slice(version - 1)) {
    await runMigration(storage);
    version += 1;
    await storeSchemaVersion(storage, version);
  }
}
