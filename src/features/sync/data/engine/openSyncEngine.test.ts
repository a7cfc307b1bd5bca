import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import times from 'lodash/times';

import { stampAutomaticChange } from '@/core/records/syncedRecord';
import { deleteFolder } from '@/features/folders/data/deleteFolder';
import { deleteReceipts } from '@/features/receipts/data/deleteReceipts';
import { moveReceipts } from '@/features/receipts/data/moveReceipts';
import { getTaxSettings, updateTaxSettings } from '@/features/settings/data/taxSettingsStore';
import {
  createFolder,
  createReceipt,
  createReceiptText,
  createRecurringEntry,
  createTrip,
} from '@test/factories/records';
import { interceptRequests } from '@test/fakes/interceptRequests';
import { editNote, getReceipt, listReceipts } from '@test/support/sync/deviceReceipts';
import {
  createEmptyTarget,
  type EngineDevice,
  openEngineDevice,
  openSyncedDevices,
  syncInOrder,
  TARGET_KINDS,
} from '@test/support/sync/openEngineDevice';

const receipt = createReceipt({ date: '2026-10-10' });
const folder = createFolder();
const seedData = {
  receipts: [receipt],
  receiptTexts: [createReceiptText({ id: receipt.id, ocrText: 'Summe 23,80' })],
  folders: [folder],
  trips: [createTrip()],
  recurringEntries: [createRecurringEntry()],
};

function recognizeMerchant(device: EngineDevice, merchant: string): Promise<void> {
  return device.services.database.saveChanges(() => ({
    receipts: [stampAutomaticChange({ ...getReceipt(device, receipt.id), merchant })],
  }));
}

/** Syncs `device`, and runs `runOperation` while its first upload is in flight. */
function syncWithConcurrentOperation(
  device: EngineDevice,
  runOperation: () => Promise<void>,
): Promise<void> {
  const remainingOperations = [runOperation];
  return device.engine.runSync(
    interceptRequests(device.connection, async (sendRequest, { methodName }) => {
      if (methodName === 'uploadDocuments') await remainingOperations.pop()?.();
      return sendRequest();
    }),
  );
}

describe.each(TARGET_KINDS)('with %s sync', (targetKind) => {
  let phone: EngineDevice;
  let tablet: EngineDevice;

  beforeEach(async () => {
    [phone, tablet] = await openSyncedDevices(createEmptyTarget(targetKind), seedData);
  });

  it.each(['receipts', 'receiptTexts', 'folders', 'trips', 'recurringEntries'] as const)(
    'copies %s to another device',
    (tableName) => {
      expect(tablet.services.database[tableName].getRecords()).toEqual(seedData[tableName]);
    },
  );

  it('keeps the date of a receipt through repeated edits and syncs', async () => {
    for (const note of ['Paper', 'Ink', 'Toner']) {
      await editNote(phone, receipt.id, note);
      await syncInOrder(phone, tablet);
    }

    expect(getReceipt(phone, receipt.id)).toMatchObject({ date: '2026-10-10', note: 'Toner' });
    expect(getReceipt(tablet, receipt.id)).toMatchObject({ date: '2026-10-10', note: 'Toner' });
  });

  it('keeps the later of two offline edits', async () => {
    await editNote(phone, receipt.id, 'Earlier');
    tablet.services.clock.advanceTime(60_000);
    await editNote(tablet, receipt.id, 'Later');

    await syncInOrder(tablet, phone);

    expect(getReceipt(phone, receipt.id).note).toBe('Later');
  });

  it('does not revive a deleted receipt from a device that was offline for a week', async () => {
    await deleteReceipts(phone.services, [receipt.id]);
    await phone.runSync();
    tablet.services.clock.advanceTime(millisecondsInWeek);

    await syncInOrder(tablet, phone);

    expect(getReceipt(phone, receipt.id).deletedAt).not.toBeNull();
    expect(getReceipt(tablet, receipt.id).deletedAt).not.toBeNull();
  });

  it('lets an edit replace the one it received from a clock that is an hour fast', async () => {
    phone.services.clock.advanceTime(millisecondsInHour);
    await editNote(phone, receipt.id, 'First');
    await syncInOrder(phone, tablet);

    await editNote(tablet, receipt.id, 'Second');
    await syncInOrder(tablet, phone);

    expect(getReceipt(phone, receipt.id).note).toBe('Second');
    expect(getReceipt(tablet, receipt.id).note).toBe('Second');
  });

  it("prefers a user's edit to a later automatic change", async () => {
    await editNote(phone, receipt.id, 'Ink');
    tablet.services.clock.advanceTime(millisecondsInWeek);
    await recognizeMerchant(tablet, 'Kiosk');

    await syncInOrder(tablet, phone, tablet);

    expect(getReceipt(tablet, receipt.id).note).toBe('Ink');
  });

  it('converges when the loser of a tie is uploaded last', async () => {
    await recognizeMerchant(phone, 'A');
    await recognizeMerchant(tablet, 'B');

    await syncWithConcurrentOperation(phone, () => tablet.runSync());
    await syncInOrder(tablet, phone);

    expect(getReceipt(phone, receipt.id).merchant).toBe('B');
  });

  it('uploads an edit that is saved during an upload', async () => {
    await editNote(phone, receipt.id, 'First');

    await syncWithConcurrentOperation(phone, () => editNote(phone, receipt.id, 'Second'));
    await tablet.runSync();

    expect(getReceipt(tablet, receipt.id).note).toBe('Second');
  });

  it('uploads an edit from before a relaunch', async () => {
    await editNote(phone, receipt.id, 'Ink');
    await phone.relaunchApp();

    await syncInOrder(phone, tablet);

    expect(getReceipt(tablet, receipt.id).note).toBe('Ink');
  });

  it('returns a receipt to the Inbox when its folder was deleted elsewhere', async () => {
    await moveReceipts(phone.services, { receiptIds: [receipt.id], folderId: folder.id });
    await deleteFolder(tablet.services, folder.id);

    await syncInOrder(tablet, phone);

    expect(getReceipt(phone, receipt.id)).toMatchObject({ status: 'inbox', folderId: null });
  });

  it.each(['CHF', 'USD'])(
    'replaces the onboarding currency %s of a joining device',
    async (baseCurrency) => {
      const newDevice = await openEngineDevice(phone.connection, { taxSettings: { baseCurrency } });

      await newDevice.runSync();

      expect(getTaxSettings(newDevice.services.database).baseCurrency).toBe('EUR');
    },
  );

  it('keeps offline edits to different tax settings', async () => {
    await updateTaxSettings(phone.services, { baseCurrency: 'CHF' });
    await updateTaxSettings(tablet.services, { vatPeriods: [] });

    await syncInOrder(phone, tablet);

    expect(getTaxSettings(tablet.services.database)).toMatchObject({
      baseCurrency: 'CHF',
      vatPeriods: [],
    });
  });

  it('keeps and uploads every receipt when the target is replaced by an empty one', async () => {
    const receipts = times(40, () => createReceipt());
    const device = await openEngineDevice(createEmptyTarget(targetKind), { receipts });
    await device.runSync();
    device.connection = createEmptyTarget(targetKind);
    const newDevice = await openEngineDevice(device.connection);

    await syncInOrder(device, newDevice);

    expect(listReceipts(device)).toHaveLength(40);
    expect(listReceipts(newDevice)).toHaveLength(40);
  });
});
