import { createMemoryKeyValueStorage } from '@test/fakes/createMemoryKeyValueStorage';

import { migrateStorage } from './migrateStorage';
import { NewerSchemaError } from './storageErrors';
import type { KeyValueStorage } from '../services/storageServices';

async function createStorage(schemaVersion: string): Promise<KeyValueStorage> {
  const storage = createMemoryKeyValueStorage();
  await storage.multiSet([['schemaVersion', schemaVersion]]);
  return storage;
}

it('runs only the migrations after the stored version', async () => {
  const [migrateToVersion2, migrateToVersion3] = [jest.fn(), jest.fn()];

  await migrateStorage(await createStorage('2'), [migrateToVersion2, migrateToVersion3]);

  expect(migrateToVersion2).not.toHaveBeenCalled();
  expect(migrateToVersion3).toHaveBeenCalledTimes(1);
});

it('stores the version of the last migration that succeeded', async () => {
  const storage = createMemoryKeyValueStorage();
  const migrations = [jest.fn(), jest.fn().mockRejectedValue(new Error('SQLITE_FULL'))];

  await expect(migrateStorage(storage, migrations)).rejects.toThrow('SQLITE_FULL');

  expect(await storage.getItem('schemaVersion')).toBe('2');
});

it('refuses data from a newer schema version without writing', async () => {
  const storage = await createStorage('2');
  const multiSet = jest.spyOn(storage, 'multiSet');

  await expect(migrateStorage(storage, [])).rejects.toThrow(NewerSchemaError);

  expect(multiSet).not.toHaveBeenCalled();
});

it('refuses a version that is not a number', async () => {
  await expect(migrateStorage(await createStorage('x'), [])).rejects.toThrow(TypeError);
});
