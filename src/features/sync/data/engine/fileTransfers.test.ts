import { importFiles } from '@/features/capture/data/importFiles';
import { deleteReceipts } from '@/features/receipts/data/deleteReceipts';
import { purgeReceipts } from '@/features/receipts/data/purgeReceipts';
import { type NasConnection, SyncError } from '@/infrastructure/services/syncServices';
import { createPickedPhotos } from '@test/factories/createPickedPhotos';
import { createJpegBytes } from '@test/factories/documentBytes';
import { createMemoryNasServer, NAS_LOGIN } from '@test/fakes/createMemoryNasServer';
import {
  addReceiptWithFile,
  editNote,
  getReceipt,
  listReceipts,
  type ReceiptWithFile,
} from '@test/support/sync/deviceReceipts';
import {
  createEmptyTarget,
  type EngineDevice,
  openSyncedDevices,
  syncInOrder,
} from '@test/support/sync/openEngineDevice';

import { listReportedRecords } from './syncBacklog';

let nas: NasConnection;
let phone: EngineDevice;
let tablet: EngineDevice;

beforeEach(async () => {
  nas = createMemoryNasServer().createConnection(NAS_LOGIN);
  [phone, tablet] = await openSyncedDevices(nas, {});
});

it('copies a file to another device', async () => {
  const { fileHash } = await addReceiptWithFile(phone, 'Kiosk');

  await syncInOrder(phone, tablet);

  expect(await tablet.services.mediaStore.get(fileHash)).toEqual(createJpegBytes('Kiosk'));
});

it('uploads a scan after the cache directory was emptied', async () => {
  const { services } = phone;
  await importFiles(services, await createPickedPhotos(services, ['Kiosk']), { source: 'camera' });
  await services.fileSystem.removeDirectory(services.fileSystem.cacheDirectoryUri);
  const bytes = createJpegBytes('Kiosk');

  await phone.runSync();

  expect(await nas.mediaStore.get(await services.crypto.computeSha256(bytes))).toEqual(bytes);
});

it('uploads the file of two receipts once', async () => {
  const put = jest.spyOn(nas.mediaStore, 'put');
  await addReceiptWithFile(phone, 'Kiosk');
  await addReceiptWithFile(tablet, 'Kiosk');

  await syncInOrder(phone, tablet, phone);

  expect(put).toHaveBeenCalledTimes(1);
});

it('does not upload a receipt while its file upload fails', async () => {
  await addReceiptWithFile(phone, 'Kiosk');
  jest.spyOn(nas.mediaStore, 'put').mockRejectedValue(new SyncError('diskFull', 'Status 507'));

  await expect(phone.runSync()).rejects.toThrow('Status 507');
  await tablet.runSync();

  expect(listReceipts(tablet)).toEqual([]);
});

it('replaces a file that the NAS has lost when its receipt is edited', async () => {
  const { id, fileHash } = await addReceiptWithFile(phone, 'Kiosk');
  await phone.runSync();
  await nas.mediaStore.remove(fileHash);

  await editNote(phone, id, 'Ink');
  await phone.runSync();

  expect(await nas.mediaStore.has(fileHash)).toBe(true);
});

it('reports the progress of file uploads', async () => {
  await addReceiptWithFile(phone, 'Kiosk');
  await addReceiptWithFile(phone, 'Bakery');
  const onFileProgress = jest.fn();

  await phone.runSync({ onFileProgress });

  expect(onFileProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: 2 },
    { completedCount: 1, totalCount: 2 },
  ]);
});

it('reports the progress of file downloads', async () => {
  await addReceiptWithFile(phone, 'Kiosk');
  await addReceiptWithFile(phone, 'Bakery');
  await phone.runSync();
  const onFileProgress = jest.fn();

  await tablet.runSync({ onFileProgress });

  expect(onFileProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: 2 },
    { completedCount: 1, totalCount: 2 },
  ]);
});

it('sends no file request after a relaunch', async () => {
  await addReceiptWithFile(phone, 'Kiosk');
  await phone.runSync();
  await phone.relaunchApp();
  const has = jest.spyOn(nas.mediaStore, 'has');

  await phone.runSync();

  expect(has).not.toHaveBeenCalled();
});

it('reports a file that is too large for the NAS', async () => {
  const { id } = await addReceiptWithFile(phone, 'Kiosk');
  jest.spyOn(nas.mediaStore, 'put').mockRejectedValue(new SyncError('fileTooLarge', 'Status 413'));

  await phone.runSync();

  expect(listReportedRecords(phone.engine.metadata)).toMatchObject([
    { id, problem: 'fileTooLarge' },
  ]);
});

describe('a file that does not match its hash', () => {
  let corruptReceipt: { id: string; fileHash: string };
  let intactReceipt: { id: string; fileHash: string };

  beforeEach(async () => {
    corruptReceipt = await addReceiptWithFile(phone, 'Kiosk');
    intactReceipt = await addReceiptWithFile(phone, 'Bakery');
    await phone.runSync();
    await nas.mediaStore.put(corruptReceipt.fileHash, Uint8Array.of(0));
    await tablet.runSync();
  });

  it('is the only file that is not stored', async () => {
    expect(await tablet.services.mediaStore.listHashes()).toEqual([intactReceipt.fileHash]);
  });

  it('is reported', () => {
    expect(listReportedRecords(tablet.engine.metadata)).toMatchObject([
      { id: corruptReceipt.id, problem: 'corruptFile' },
    ]);
  });

  it('is no longer reported once its receipt is purged', async () => {
    await deleteReceipts(tablet.services, [corruptReceipt.id]);
    await purgeReceipts(tablet.services, [corruptReceipt.id]);

    await tablet.runSync();

    expect(listReportedRecords(tablet.engine.metadata)).toEqual([]);
  });
});

describe('after a device without the file has moved a receipt from the cloud to the NAS', () => {
  let fileHash: string;

  beforeEach(async () => {
    [phone, tablet] = await openSyncedDevices(createEmptyTarget('cloud'), {});
    ({ fileHash } = await addReceiptWithFile(phone, 'Kiosk'));
    await syncInOrder(phone, tablet);
    phone.connection = nas;
    tablet.connection = nas;
    await tablet.runSync();
  });

  it('uploads the file from the device that has it', async () => {
    await phone.runSync();

    expect(await nas.mediaStore.has(fileHash)).toBe(true);
  });

  it('does not request the missing file in every run', async () => {
    const get = jest.spyOn(nas.mediaStore, 'get');

    await tablet.runSync();

    expect(get).not.toHaveBeenCalled();
  });

  it('downloads the supplied file after the failed transfers are cleared', async () => {
    tablet.engine.clearFailedTransfers();

    await syncInOrder(phone, tablet);

    expect(await tablet.services.mediaStore.has(fileHash)).toBe(true);
  });
});

describe('during a download of several files', () => {
  /** Runs `operation` while the tablet receives its first file. */
  function runDuringFirstDownload(operation: () => Promise<unknown>): void {
    const { mediaStore } = tablet.services;
    jest.spyOn(mediaStore, 'put').mockImplementationOnce(async (fileHash, bytes) => {
      await mediaStore.put(fileHash, bytes);
      await operation();
    });
  }

  let receipts: [ReceiptWithFile, ReceiptWithFile];

  beforeEach(async () => {
    receipts = [
      await addReceiptWithFile(phone, 'Kiosk'),
      await addReceiptWithFile(phone, 'Bakery'),
    ];
    await phone.runSync();
  });

  it('uploads an edit before the next file', async () => {
    const [{ id }] = receipts;
    runDuringFirstDownload(async () => {
      await editNote(tablet, id, 'Ink');
      jest.spyOn(nas.mediaStore, 'get').mockRejectedValue(new SyncError('timeout', 'GET failed'));
    });

    await expect(tablet.runSync()).rejects.toThrow('GET failed');
    await phone.runSync();

    expect(getReceipt(phone, id).note).toBe('Ink');
  });

  it('also downloads the file of a receipt that arrives with such an upload', async () => {
    const { fileHash } = await addReceiptWithFile(phone, 'Pharmacy');
    runDuringFirstDownload(async () => {
      await phone.runSync();
      await editNote(tablet, receipts[0].id, 'Ink');
    });

    await tablet.runSync();

    expect(await tablet.services.mediaStore.has(fileHash)).toBe(true);
  });

  it('skips the file of a receipt that is purged', async () => {
    const ids = receipts.map(({ id }) => id);
    const get = jest.spyOn(nas.mediaStore, 'get');
    runDuringFirstDownload(async () => {
      await deleteReceipts(tablet.services, ids);
      await purgeReceipts(tablet.services, ids);
    });

    await tablet.runSync();

    expect(get).toHaveBeenCalledTimes(1);
  });
});
