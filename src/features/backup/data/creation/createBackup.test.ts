import { strFromU8, unzipSync } from 'fflate';
import times from 'lodash/times';

import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { InsufficientSpaceError } from '@/infrastructure/storage/freeSpace';
import { createTaskControl } from '@test/factories/createTaskControl';
import { createReceipt } from '@test/factories/records';
import { saveReceiptWithOriginal } from '@test/factories/saveReceiptWithOriginal';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';
import { corruptOriginal, corruptReceiptPartition } from '@test/faults/corruptStorage';
import { createBackupBytes } from '@test/support/backup/backupBytes';
import { readManifest } from '@test/support/backup/editArchive';
import { openPopulatedDevice } from '@test/support/backup/openPopulatedDevice';
import { listCacheUris } from '@test/support/listCacheUris';
import { openTestServices } from '@test/support/openTestServices';

import { createBackup } from './createBackup';
import { shareBackup } from './shareBackup';

describe('content', () => {
  it('stores a file that two receipts share once', async () => {
    const services = await openTestServices();
    const { fileHash, fileType } = await saveReceiptWithOriginal(services);
    await services.database.saveChanges(() => ({
      receipts: [createReceipt({ fileHash, fileType })],
    }));

    const { originals } = readManifest(await createBackupBytes(services));

    expect(originals).toMatchObject([{ path: `originals/${fileHash}.jpg` }]);
  });

  it('splits a table into files of 100 records', async () => {
    const services = await openTestServices({ receipts: times(101, () => createReceipt()) });

    const { recordFiles } = readManifest(await createBackupBytes(services));

    expect(recordFiles.map(({ path }) => path)).toEqual([
      'records/taxSettings-1.json',
      'records/receipts-1.json',
      'records/receipts-2.json',
    ]);
  });

  it('holds no secret and no device setting', async () => {
    const services = await openTestServices({
      deviceSettings: { proOwned: true, nasUrl: 'https://nas.example' },
    });
    await services.secretStorage.setSecret('nasLogin', 'test-password');

    const entries = unzipSync(await createBackupBytes(services));

    const archiveText = Object.values(entries)
      .map((bytes) => strFromU8(bytes))
      .join();
    expect(archiveText).not.toMatch(/proOwned|nas\.example|test-password/);
  });
});

describe('omissions', () => {
  it('reports none for intact data', async () => {
    const backup = await createBackup(await openPopulatedDevice(), createTaskControl());

    expect(backup).toMatchObject({ omittedFileCount: 0, hasUnreadableRecords: false });
  });

  it('reports a missing original', async () => {
    const services = await openTestServices();
    await services.mediaStore.remove((await saveReceiptWithOriginal(services)).fileHash);

    expect((await createBackup(services, createTaskControl())).omittedFileCount).toBe(1);
  });

  it('reports a damaged original', async () => {
    const services = await openTestServices();
    await corruptOriginal(services, (await saveReceiptWithOriginal(services)).fileHash);

    expect((await createBackup(services, createTaskControl())).omittedFileCount).toBe(1);
  });

  it('reports an unreadable partition', async () => {
    const receipt = createReceipt();
    const services = await corruptReceiptPartition(
      await openTestServices({ receipts: [receipt] }),
      receipt.id,
    );

    expect((await createBackup(services, createTaskControl())).hasUnreadableRecords).toBe(true);
  });

  it('reports a record that violates its schema', async () => {
    const services = await openTestServices({ receipts: [createReceipt({ date: '2026-02-30' })] });

    expect((await createBackup(services, createTaskControl())).hasUnreadableRecords).toBe(true);
  });
});

it('rejects if the written archive fails verification', async () => {
  const services = await openPopulatedDevice();
  const { fileSystem } = services;
  jest
    .spyOn(fileSystem, 'copyFile')
    .mockImplementation((_sourceUri, targetUri) =>
      fileSystem.writeBytes(targetUri, new Uint8Array()),
    );

  await expect(createBackup(services, createTaskControl())).rejects.toMatchObject({
    reason: 'damaged',
  });
});

it('checks the free space before it copies an original', async () => {
  const services = await openPopulatedDevice();
  const copyFile = jest.spyOn(services.fileSystem, 'copyFile');
  services.fileSystem.freeByteCount = 1_000_000;

  await expect(createBackup(services, createTaskControl())).rejects.toThrow(InsufficientSpaceError);
  expect(copyFile).not.toHaveBeenCalled();
});

it('leaves only the archive in the cache', async () => {
  const services = await openPopulatedDevice();

  await createBackup(services, createTaskControl());

  expect(listCacheUris(services)).toEqual([
    expect.stringMatching(/\/Bonfolio-backup-2026-12-18\.zip$/),
  ]);
});

it.each([0, 0.5, 1])(
  'leaves no file when it is cancelled at progress %d',
  async (cancelFraction) => {
    const services = await openPopulatedDevice();
    const controller = new AbortController();

    const backup = createBackup(services, {
      signal: controller.signal,
      onProgress(fraction) {
        if (fraction >= cancelFraction) controller.abort();
      },
    });

    await expect(backup).rejects.toThrow('cancelled');
    expect(listCacheUris(services)).toEqual([]);
  },
);

it('sets lastBackupAt to the start of the backup when it is shared', async () => {
  const services = await openPopulatedDevice();
  const backup = await createBackup(services, createTaskControl());
  services.clock.advanceTime(60_000);

  await shareBackup(services, backup);

  expect(getDeviceSettings(services.database).lastBackupAt).toBe(TEST_TIMESTAMP);
});
