import {
  createFiledReceipt,
  createFolder,
  createReceipt,
  createReceiptText,
} from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';

import { loadSearchEntries } from './loadSearchEntries';

it('omits deleted receipts', async () => {
  const { database } = await openTestServices({ receipts: [createReceipt({ deletedAt: 1 })] });

  expect(await loadSearchEntries(database)).toEqual([]);
});

it('includes text that was stored after the previous load', async () => {
  const receipt = createReceipt();
  const { database } = await openTestServices({ receipts: [receipt] });
  await loadSearchEntries(database);

  await database.saveChanges(() => ({
    receiptTexts: [createReceiptText({ id: receipt.id, ocrText: 'Monitor' })],
  }));

  expect(await loadSearchEntries(database)).toMatchObject([{ ocrText: 'Monitor' }]);
});

it('includes the current name of a renamed folder in the search text', async () => {
  const folder = createFolder({ name: 'Household' });
  const { database } = await openTestServices({
    folders: [folder],
    receipts: [createFiledReceipt(folder)],
  });
  await loadSearchEntries(database);

  await database.saveChanges(() => ({ folders: [{ ...folder, name: 'Warranties' }] }));

  const [entry] = await loadSearchEntries(database);
  expect(entry?.searchText).toContain('warranties');
});
