import times from 'lodash/times';

import { createFolder, createReceipt, createReceiptText } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';

import { openDatabase } from './openDatabase';
import { UnreadablePartitionError } from './storageErrors';

describe('openDatabase', () => {
  it('loads 5,000 receipts with 2 KB of text each within the Android limits', async () => {
    const receipts = times(5000, () => createReceipt());
    const ocrText = 'x'.repeat(2048);
    const receiptTexts = receipts.map(({ id }) => createReceiptText({ id, ocrText }));
    const { keyValueStorage } = await openTestServices({ receipts, receiptTexts });

    const database = await openDatabase(keyValueStorage);
    await database.loadReceiptTexts();

    expect(database.receipts.getRecords()).toHaveLength(5000);
    expect(database.receiptTexts.getRecords()).toHaveLength(5000);
  });

  it('defers loading the recognized text', async () => {
    const { keyValueStorage } = await openTestServices({ receiptTexts: [createReceiptText()] });

    const database = await openDatabase(keyValueStorage);

    expect(database.receiptTexts.store.getState().isLoaded).toBe(false);
  });

  it('rejects instead of opening empty when the keys cannot be listed', async () => {
    const { keyValueStorage } = await openTestServices();
    jest.spyOn(keyValueStorage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_IOERR'));

    await expect(openDatabase(keyValueStorage)).rejects.toThrow('SQLITE_IOERR');
  });

  it.each(['deviceSettings/', 'taxSettings/'])('rejects when %s is unreadable', async (key) => {
    const { keyValueStorage } = await openTestServices();
    await keyValueStorage.multiSet([[key, '[{']]);

    await expect(openDatabase(keyValueStorage)).rejects.toThrow(UnreadablePartitionError);
  });
});

describe('saveChanges', () => {
  it('keeps stored text that was not yet loaded', async () => {
    const storedText = createReceiptText({ id: 'aa000000-0000-4000-8000-000000000001' });
    const newText = createReceiptText({ id: 'aa000000-0000-4000-8000-000000000002' });
    const { keyValueStorage } = await openTestServices({ receiptTexts: [storedText] });
    const database = await openDatabase(keyValueStorage);

    await database.saveChanges(() => ({ receiptTexts: [newText] }));

    expect(database.receiptTexts.getRecords()).toEqual([storedText, newText]);
  });

  it('does not store a receipt whose text could not be stored', async () => {
    const { database, keyValueStorage } = await openTestServices();
    const receipt = createReceipt();
    jest.spyOn(keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const write = database.saveChanges(() => ({
      receipts: [receipt],
      receiptTexts: [createReceiptText({ id: receipt.id })],
    }));

    await expect(write).rejects.toThrow('SQLITE_FULL');
    expect(database.receipts.getRecords()).toEqual([]);
  });

  it('lets each concurrent change read the result of the previous one', async () => {
    const { database } = await openTestServices({ folders: [createFolder({ sortIndex: 0 })] });
    const incrementSortIndex = (): Promise<void> =>
      database.saveChanges(() => ({
        folders: database.folders
          .getRecords()
          .map((folder) => ({ ...folder, sortIndex: folder.sortIndex + 1 })),
      }));

    await Promise.all([incrementSortIndex(), incrementSortIndex()]);

    expect(database.folders.getRecords()).toMatchObject([{ sortIndex: 2 }]);
  });
});
