import { createReceipt, createReceiptText } from '@test/factories/records';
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
