import { SyncError } from '@/infrastructure/services/syncServices';
import { createReceipt, createRecurringEntry } from '@test/factories/records';
import { createReceiptDocument } from '@test/factories/syncDocuments';
import { listReceipts } from '@test/support/sync/deviceReceipts';
import {
  createEmptyTarget,
  type EngineDevice,
  openSyncedDevices,
  syncInOrder,
} from '@test/support/sync/openEngineDevice';

let phone: EngineDevice;
let tablet: EngineDevice;

beforeEach(async () => {
  [phone, tablet] = await openSyncedDevices(createEmptyTarget('cloud'), {});
});

it('keeps the pages that it downloaded before a failure', async () => {
  jest
    .spyOn(phone.connection.target, 'downloadChanges')
    .mockResolvedValueOnce({ documents: [createReceiptDocument()], cursor: '9', hasMore: true })
    .mockRejectedValueOnce(new SyncError('timeout', 'No response'));
  await expect(phone.runSync()).rejects.toThrow('No response');

  await phone.runSync();

  expect(listReceipts(phone)).toHaveLength(1);
});

it('uploads the winner of a tie that was overwritten between two pages', async () => {
  const winner = createReceiptDocument({ note: 'B' });
  const loser = createReceiptDocument({ ...winner.record, note: 'A' });
  jest
    .spyOn(phone.connection.target, 'downloadChanges')
    .mockResolvedValueOnce({ documents: [winner], cursor: '8', hasMore: true })
    .mockResolvedValueOnce({ documents: [loser], cursor: '9', hasMore: false });
  const uploadDocuments = jest.spyOn(phone.connection.target, 'uploadDocuments');

  await phone.runSync();

  expect(uploadDocuments).toHaveBeenCalledWith([winner]);
});

it('stores a recurring entry only after the receipts that it generated', async () => {
  const entry = createRecurringEntry();
  await phone.services.database.saveChanges(() => ({
    recurringEntries: [entry],
    receipts: [createReceipt({ recurringEntryId: entry.id })],
  }));
  const receiptCounts: number[] = [];
  tablet.services.database.recurringEntries.store.subscribe(() =>
    receiptCounts.push(listReceipts(tablet).length),
  );

  await syncInOrder(phone, tablet);

  expect(receiptCounts).toEqual([1]);
});
