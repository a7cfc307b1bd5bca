import type { SyncDocument } from '@/core/records/syncDocument';
import { createReceipt, createReceiptText } from '@test/factories/records';
import { createReceiptDocument } from '@test/factories/syncDocuments';
import { editNote, getReceipt, listReceipts } from '@test/support/sync/deviceReceipts';
import {
  createEmptyTarget,
  type EngineDevice,
  openEngineDevice,
  openSyncedDevices,
  syncInOrder,
} from '@test/support/sync/openEngineDevice';

import { listReportedRecords } from './syncBacklog';
import { NewerSyncFormatError } from '../../domain/parseDownloadedDocument';

const receipt = createReceipt({ id: 'aa000000-0000-4000-8000-000000000000' });
const otherReceipt = createReceipt({
  id: 'bb000000-0000-4000-8000-000000000000',
  grossAmount: 500,
});

function listProblems({ engine }: EngineDevice): [id: string, problem: string][] {
  return listReportedRecords(engine.metadata).map(({ id, problem }) => [id, problem]);
}

async function openDeviceWithDownloads(values: unknown[]): Promise<EngineDevice> {
  const connection = createEmptyTarget('nas');
  await connection.target.uploadDocuments(values as SyncDocument[]);
  return openEngineDevice(connection);
}

/** Relaunches with a read error for `unreadableKey`. The stored value stays intact. */
async function relaunchWithReadError(device: EngineDevice, unreadableKey: string): Promise<void> {
  const storage = device.services.keyValueStorage;
  const { getItem } = storage;
  const spy = jest
    .spyOn(storage, 'getItem')
    .mockImplementation((key) =>
      key === unreadableKey ? Promise.reject(new Error('I/O error')) : getItem(key),
    );
  await device.relaunchApp();
  spy.mockRestore();
}

describe('an invalid download', () => {
  const invalidDocument = createReceiptDocument({ id: receipt.id, date: 'yesterday' });

  it('does not stop the other records', async () => {
    const device = await openDeviceWithDownloads([
      invalidDocument,
      createReceiptDocument(otherReceipt),
    ]);

    await device.runSync();

    expect(listReceipts(device)).toEqual([otherReceipt]);
  });

  it('stays reported after a relaunch', async () => {
    const device = await openDeviceWithDownloads([invalidDocument]);
    await device.runSync();

    await device.relaunchApp();

    expect(listProblems(device)).toEqual([[receipt.id, 'invalid']]);
  });

  it('is reported even if it names no record', async () => {
    const device = await openDeviceWithDownloads([null]);

    await device.runSync();

    expect(listProblems(device)).toEqual([['unidentified', 'invalid']]);
  });

  it('is no longer reported once a valid version arrives', async () => {
    const device = await openDeviceWithDownloads([invalidDocument]);
    await device.runSync();
    await device.connection.target.uploadDocuments([createReceiptDocument(receipt)]);

    await device.runSync();

    expect(listProblems(device)).toEqual([]);
  });
});

describe('an invalid local record', () => {
  const receipts = [{ ...receipt, grossAmount: 0.5 }, otherReceipt];

  it('does not stop the other records', async () => {
    const [, tablet] = await openSyncedDevices(createEmptyTarget('cloud'), { receipts });

    expect(listReceipts(tablet)).toEqual([otherReceipt]);
  });

  it('is reported', async () => {
    const [phone] = await openSyncedDevices(createEmptyTarget('cloud'), { receipts });

    expect(listProblems(phone)).toEqual([[receipt.id, 'invalid']]);
  });
});

describe('a rejected upload', () => {
  let phone: EngineDevice;

  beforeEach(async () => {
    [phone] = await openSyncedDevices(createEmptyTarget('cloud'), {});
    await phone.services.database.saveChanges(() => ({ receipts: [receipt, otherReceipt] }));
    jest
      .spyOn(phone.connection.target, 'uploadDocuments')
      .mockResolvedValueOnce({ rejectedKeys: [{ collection: 'receipts', id: receipt.id }] });
    await phone.runSync();
  });

  it('is the only record of its batch that is reported', () => {
    expect(listProblems(phone)).toEqual([[receipt.id, 'rejected']]);
  });

  it('is not repeated by every run', async () => {
    await phone.runSync();

    expect(phone.connection.target.uploadDocuments).toHaveBeenCalledTimes(1);
  });

  it('is retried after an edit', async () => {
    await editNote(phone, receipt.id, 'Ink');

    await phone.runSync();

    expect(listProblems(phone)).toEqual([]);
  });

  it('is retried after the failed transfers are cleared', async () => {
    phone.engine.clearFailedTransfers();

    await phone.runSync();

    expect(listProblems(phone)).toEqual([]);
  });
});

it('keeps the cursor before a document of a newer format', async () => {
  const device = await openDeviceWithDownloads([{ ...createReceiptDocument(), formatVersion: 2 }]);

  await expect(device.runSync()).rejects.toThrow(NewerSyncFormatError);

  expect(device.engine.metadata.getCheckpoint()?.cursor).toBeNull();
});

describe('an unreadable partition', () => {
  let phone: EngineDevice;
  let tablet: EngineDevice;

  beforeEach(async () => {
    [phone, tablet] = await openSyncedDevices(createEmptyTarget('cloud'), {
      receipts: [receipt],
      receiptTexts: [createReceiptText({ id: receipt.id, ocrText: 'Summe 23,80' })],
    });
  });

  it.each(['receipts/aa', 'receiptTexts/aa'])('%s is reported for a download', async (key) => {
    await editNote(tablet, receipt.id, 'Ink');
    await relaunchWithReadError(phone, key);

    await syncInOrder(tablet, phone);

    expect(listProblems(phone)).toEqual([[receipt.id, 'unreadable']]);
  });

  it('receives the skipped download once it is readable again', async () => {
    await editNote(tablet, receipt.id, 'Ink');
    await relaunchWithReadError(phone, 'receipts/aa');
    await syncInOrder(tablet, phone);

    await phone.relaunchApp();
    await phone.runSync();

    expect(getReceipt(phone, receipt.id).note).toBe('Ink');
  });

  it('does not erase the recognized text on other devices', async () => {
    await editNote(phone, receipt.id, 'Ink');
    await relaunchWithReadError(phone, 'receiptTexts/aa');

    await syncInOrder(phone, tablet);

    expect(tablet.services.database.receiptTexts.getRecord(receipt.id)?.ocrText).toBe(
      'Summe 23,80',
    );
  });

  it.each(['syncedReceipts/aa', 'syncCheckpoint/'])('%s does not stop sync', async (key) => {
    await editNote(phone, receipt.id, 'Ink');
    await relaunchWithReadError(phone, key);

    await syncInOrder(phone, tablet);

    expect(getReceipt(tablet, receipt.id).note).toBe('Ink');
  });
});
