import { createReceipt } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';

import { startRecurrence } from './startRecurrence';

const receipt = createReceipt();

it('links the receipt to its recurring entry', async () => {
  const services = await openTestServices({ receipts: [receipt] });
  const { receipts, recurringEntries } = services.database;

  await startRecurrence(services, receipt.id, 'yearly');

  expect(recurringEntries.getRecords()).toMatchObject([
    { id: receipts.getRecord(receipt.id)?.recurringEntryId, startDate: '2026-08-16' },
  ]);
});

it('keeps one entry when it is called twice for a receipt', async () => {
  const services = await openTestServices({ receipts: [receipt] });

  await startRecurrence(services, receipt.id, 'yearly');
  await startRecurrence(services, receipt.id, 'monthly');

  expect(services.database.recurringEntries.getRecords()).toMatchObject([{ interval: 'monthly' }]);
});

it.each([{ date: null }, { grossAmount: null }, { grossAmount: 0 }])(
  'refuses a receipt with %j',
  async (overrides) => {
    const services = await openTestServices({ receipts: [{ ...receipt, ...overrides }] });

    await expect(startRecurrence(services, receipt.id, 'monthly')).rejects.toThrow(RangeError);
  },
);
