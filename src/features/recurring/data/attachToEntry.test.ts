import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import {
  createFiledReceipt,
  createFolder,
  createReceipt,
  createReceiptText,
} from '@test/factories/records';
import { openTestServices, type TestServices } from '@test/support/openTestServices';

import { attachToEntry } from './attachToEntry';

const entry = createFiledReceipt(createFolder(), { date: '2026-08-10', merchant: 'Hosting' });
const invoice = createReceipt({
  fileHash: 'a'.repeat(64),
  fileType: 'pdf',
  note: 'Annual plan',
  vatLines: [{ vatRate: '19', grossAmount: 2380, vatAmount: 380 }],
});

async function attachInvoice(entryOverrides: Partial<Receipt> = {}): Promise<TestServices> {
  const services = await openTestServices({
    receipts: [{ ...entry, ...entryOverrides }, invoice],
    receiptTexts: [createReceiptText({ id: invoice.id, ocrText: 'Summe 23,80' })],
  });
  await attachToEntry(services, invoice, entry.id);
  return services;
}

it('leaves only the entry, with its own values and the file', async () => {
  const { database } = await attachInvoice();

  expect(database.receipts.getRecords().filter(isActiveRecord)).toMatchObject([
    { id: entry.id, date: '2026-08-10', merchant: 'Hosting', fileHash: invoice.fileHash },
  ]);
});

it('copies the recognized text', async () => {
  const { database } = await attachInvoice();

  expect(database.receiptTexts.getRecord(entry.id)?.ocrText).toBe('Summe 23,80');
});

it('copies the VAT to an entry that has none', async () => {
  const { database } = await attachInvoice();

  expect(database.receipts.getRecord(entry.id)?.vatLines).toMatchObject([{ vatAmount: 380 }]);
});

it('keeps the VAT that the user entered', async () => {
  const { database } = await attachInvoice({
    vatLines: [{ vatRate: '7', grossAmount: 2380, vatAmount: 156 }],
  });

  expect(database.receipts.getRecord(entry.id)?.vatLines).toMatchObject([{ vatAmount: 156 }]);
});

it('keeps both notes', async () => {
  const { database } = await attachInvoice({ note: 'Shop server' });

  expect(database.receipts.getRecord(entry.id)?.note).toBe('Shop server\nAnnual plan');
});

it.each([
  ['was deleted', { deletedAt: 1 }],
  ['received a file', { fileHash: 'b'.repeat(64) }],
])('keeps the imported receipt if the entry %s meanwhile', async (_description, overrides) => {
  const { database } = await attachInvoice(overrides);

  expect(database.receipts.getRecord(invoice.id)).toEqual(invoice);
});
