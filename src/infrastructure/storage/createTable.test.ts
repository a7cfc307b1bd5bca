import { createMemoryKeyValueStorage } from '@test/fakes/createMemoryKeyValueStorage';

import { createTable, type Table } from './createTable';
import { UnreadablePartitionError } from './storageErrors';
import type { KeyValueStorage } from '../services/storageServices';

interface Note {
  id: string;
  text: string;
}

const LAYOUT = { name: 'notes', idPrefixLength: 2, maxInlineByteCount: 100 };
/** 60 characters, but 120 UTF-8 bytes. */
const OVERSIZED_TEXT = 'я'.repeat(60);

async function openTable(storage: KeyValueStorage): Promise<Table<Note>> {
  const table = createTable<Note>(storage, LAYOUT);
  await table.loadRecords(await storage.getAllKeys());
  return table;
}

async function createStorage(notes: Note[]): Promise<KeyValueStorage> {
  const storage = createMemoryKeyValueStorage();
  const table = await openTable(storage);
  await table.putRecords(notes);
  return storage;
}

async function readStoredNotes(storage: KeyValueStorage): Promise<readonly Note[]> {
  const table = await openTable(storage);
  return table.getRecords();
}

describe('getRecord', () => {
  it('finds a record that was loaded before the first lookup', async () => {
    const table = await openTable(await createStorage([{ id: 'aa1', text: 'stored' }]));

    expect(table.getRecord('aa1')).toEqual({ id: 'aa1', text: 'stored' });
  });

  it('finds a record that was loaded after the first lookup', async () => {
    const storage = await createStorage([{ id: 'aa1', text: 'stored' }]);
    const table = createTable<Note>(storage, LAYOUT);
    table.getRecord('aa1');

    await table.loadRecordsIncrementally(await storage.getAllKeys());

    expect(table.getRecord('aa1')).toEqual({ id: 'aa1', text: 'stored' });
  });

  it('finds the version that was written after the first lookup', async () => {
    const table = await openTable(await createStorage([{ id: 'aa1', text: 'old' }]));
    table.getRecord('aa1');

    await table.putRecords([{ id: 'aa1', text: 'new' }]);

    expect(table.getRecord('aa1')).toEqual({ id: 'aa1', text: 'new' });
  });
});

describe('putRecords', () => {
  it('replaces the record with the same id', async () => {
    const storage = await createStorage([{ id: 'aa1', text: 'old' }]);
    const table = await openTable(storage);

    await table.putRecords([{ id: 'aa1', text: 'new' }]);

    expect(await readStoredNotes(storage)).toEqual([{ id: 'aa1', text: 'new' }]);
  });

  it('rewrites only the touched partition', async () => {
    const storage = await createStorage([{ id: 'aa1', text: '' }]);
    const table = await openTable(storage);
    const multiSet = jest.spyOn(storage, 'multiSet');

    await table.putRecords([{ id: 'bb1', text: '' }]);

    expect(multiSet.mock.calls).toEqual([[[['notes/bb', '[{"id":"bb1","text":""}]']]]]);
  });

  it('keeps both of two concurrent writes to one partition', async () => {
    const storage = await createStorage([]);
    const table = await openTable(storage);

    await Promise.all(['aa1', 'aa2'].map((id) => table.putRecords([{ id, text: '' }])));

    expect(await readStoredNotes(storage)).toHaveLength(2);
  });

  it('leaves the state unchanged when the write fails', async () => {
    const storage = await createStorage([{ id: 'aa1', text: 'old' }]);
    const table = await openTable(storage);
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(table.putRecords([{ id: 'aa1', text: 'new' }])).rejects.toThrow('SQLITE_FULL');

    expect(table.getRecord('aa1')).toEqual({ id: 'aa1', text: 'old' });
  });

  it('notifies no subscriber when the write fails', async () => {
    const storage = await createStorage([{ id: 'aa1', text: 'old' }]);
    const table = await openTable(storage);
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
    const handleChange = jest.fn();
    table.store.subscribe(handleChange);

    await expect(table.putRecords([{ id: 'aa1', text: 'new' }])).rejects.toThrow('SQLITE_FULL');

    expect(handleChange).not.toHaveBeenCalled();
  });

  it('holds exactly the stored records after a write that failed halfway', async () => {
    const storage = createMemoryKeyValueStorage();
    storage.capacityByteCount = 30;
    const table = await openTable(storage);

    const write = table.putRecords(['aa1', 'bb1'].map((id) => ({ id, text: '' })));

    await expect(write).rejects.toThrow('SQLITE_FULL');
    expect(table.getRecords()).toEqual([{ id: 'aa1', text: '' }]);
  });
});

describe('a record above maxInlineByteCount', () => {
  it('is stored under its own key', async () => {
    const storage = await createStorage([{ id: 'aa1', text: OVERSIZED_TEXT }]);

    expect(await storage.getItem('notes/aa#aa1')).toContain(OVERSIZED_TEXT);
    expect(await storage.getItem('notes/aa')).toBe('[]');
  });

  it('loads with its new value after it has shrunk', async () => {
    const storage = await createStorage([{ id: 'aa1', text: OVERSIZED_TEXT }]);
    const table = await openTable(storage);

    await table.putRecords([{ id: 'aa1', text: 'short' }]);

    expect(await readStoredNotes(storage)).toEqual([{ id: 'aa1', text: 'short' }]);
  });

  it('loads once when an interrupted write has left its inline copy', async () => {
    const storage = await createStorage([{ id: 'aa1', text: 'short' }]);
    const grownNote = { id: 'aa1', text: OVERSIZED_TEXT };
    await storage.multiSet([['notes/aa#aa1', JSON.stringify([grownNote])]]);

    expect(await readStoredNotes(storage)).toEqual([grownNote]);
  });
});

describe.each(['[{"id":"aa1","te', '{}', '[null]'])('the unreadable partition %s', (value) => {
  async function createDamagedStorage(): Promise<KeyValueStorage> {
    const storage = await createStorage([{ id: 'bb1', text: 'intact' }]);
    await storage.multiSet([['notes/aa', value]]);
    return storage;
  }

  it('is reported', async () => {
    const table = await openTable(await createDamagedStorage());

    expect(table.store.getState().unreadablePartitionKeys).toEqual(['notes/aa']);
  });

  it('does not prevent the other partitions from loading', async () => {
    const storage = await createDamagedStorage();

    expect(await readStoredNotes(storage)).toEqual([{ id: 'bb1', text: 'intact' }]);
  });

  it('is never overwritten', async () => {
    const storage = await createDamagedStorage();
    const table = await openTable(storage);

    const write = table.putRecords([{ id: 'aa2', text: '' }]);

    await expect(write).rejects.toThrow(UnreadablePartitionError);
    expect(await storage.getItem('notes/aa')).toBe(value);
  });
});
