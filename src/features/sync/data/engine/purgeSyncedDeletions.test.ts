import { millisecondsInDay } from 'date-fns/constants';

import { deleteReceipts } from '@/features/receipts/data/deleteReceipts';
import { restoreReceipts } from '@/features/receipts/data/restoreReceipts';
import { SyncError } from '@/infrastructure/services/syncServices';
import { addReceiptWithFile, getReceipt } from '@test/support/sync/deviceReceipts';
import {
  createEmptyTarget,
  type EngineDevice,
  openSyncedDevices,
  syncInOrder,
} from '@test/support/sync/openEngineDevice';

let phone: EngineDevice;
let tablet: EngineDevice;
let id: string;
let fileHash: string;

function advanceDays(dayCount: number): void {
  for (const { services } of [phone, tablet])
    services.clock.advanceTime(dayCount * millisecondsInDay);
}

beforeEach(async () => {
  [phone, tablet] = await openSyncedDevices(createEmptyTarget('nas'), {});
  ({ id, fileHash } = await addReceiptWithFile(phone, 'Kiosk'));
  await syncInOrder(phone, tablet);
  await deleteReceipts(phone.services, [id]);
});

it.each([
  [29, false],
  [30, true],
])('%i days after the deletion was synced, isPurged is %s', async (dayCount, isPurged) => {
  await phone.runSync();
  advanceDays(dayCount);

  await phone.runSync();

  expect(getReceipt(phone, id).isPurged).toBe(isPurged);
});

it('does not count the days before the deletion was uploaded', async () => {
  advanceDays(40);

  await phone.runSync();

  expect(getReceipt(phone, id).isPurged).toBe(false);
});

it('does not count the days before the deletion was downloaded', async () => {
  await phone.runSync();
  advanceDays(40);

  await tablet.runSync();

  expect(getReceipt(tablet, id).isPurged).toBe(false);
});

it('does not purge after a failed run', async () => {
  await phone.runSync();
  advanceDays(40);
  jest
    .spyOn(phone.connection.target, 'downloadChanges')
    .mockRejectedValue(new SyncError('timeout', 'No response'));

  await expect(phone.runSync()).rejects.toThrow('No response');

  expect(getReceipt(phone, id).isPurged).toBe(false);
});

it('removes the file from a device that downloads the tombstone', async () => {
  await phone.runSync();
  advanceDays(30);
  await phone.runSync();

  await syncInOrder(phone, tablet);

  expect(await tablet.services.mediaStore.has(fileHash)).toBe(false);
});

it('returns the file of a purged receipt that was restored offline elsewhere', async () => {
  await syncInOrder(phone, tablet);
  await restoreReceipts(tablet.services, [id]);
  advanceDays(30);
  await phone.runSync();

  await syncInOrder(phone, tablet, phone);

  expect(await phone.services.mediaStore.has(fileHash)).toBe(true);
});
