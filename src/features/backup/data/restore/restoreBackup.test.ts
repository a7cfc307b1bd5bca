import { strToU8 } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import times from 'lodash/times';

import { markDeleted } from '@/core/records/syncedRecord';
import { deleteReceipts } from '@/features/receipts/data/deleteReceipts';
import { purgeReceipts } from '@/features/receipts/data/purgeReceipts';
import { saveReceipt } from '@/features/receipts/data/saveReceipt';
import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';
import { saveReceiptWithOriginal } from '@test/factories/saveReceiptWithOriginal';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';
import { corruptOriginal } from '@test/faults/corruptStorage';
import { createBackupBytes, restoreBackupBytes } from '@test/support/backup/backupBytes';
import { editEntries } from '@test/support/backup/editArchive';
import { openPopulatedDevice } from '@test/support/backup/openPopulatedDevice';
import { readDeviceData } from '@test/support/backup/readDeviceData';
import { listCacheUris } from '@test/support/listCacheUris';
import {
  openFreshInstall,
  openTestServices,
  reopenTestServices,
} from '@test/support/openTestServices';

describe('on a fresh install', () => {
  it('restores every record, text and original', async () => {
    const source = await openPopulatedDevice();
    const target = await openFreshInstall();

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await readDeviceData(await reopenTestServices(target))).toEqual(
      await readDeviceData(source),
    );
  });

  it('restores a backup that macOS has unzipped and zipped again', async () => {
    const source = await openPopulatedDevice();
    const target = await openFreshInstall();
    const bytes = editEntries(await createBackupBytes(source), (entries) => ({
      ...mapKeys(entries, (_bytes, path) => `Копия #2 (100%)/${path}`),
      'Копия #2 (100%)/originals/.DS_Store': strToU8('metadata'),
      '__MACOSX/Копия #2 (100%)/._bonfolio-manifest.json': strToU8('metadata'),
    }));

    await restoreBackupBytes(target, bytes);

    expect(await readDeviceData(target)).toEqual(await readDeviceData(source));
  });

  it('stores the base currency before the first receipt', async () => {
    const source = await openTestServices({
      taxSettings: { baseCurrency: 'USD' },
      receipts: [createReceipt()],
    });
    const target = await openFreshInstall();
    const baseCurrencies: string[] = [];
    target.database.receipts.store.subscribe(() =>
      baseCurrencies.push(getTaxSettings(target.database).baseCurrency),
    );

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(baseCurrencies).toEqual(['USD']);
  });

  it('takes the time of the backup as lastBackupAt', async () => {
    const target = await openFreshInstall();
    target.clock.advanceTime(60_000);

    await restoreBackupBytes(target, await createBackupBytes(await openPopulatedDevice()));

    expect(getDeviceSettings(target.database).lastBackupAt).toBe(TEST_TIMESTAMP);
  });

  it('rewrites a partition only where two record files share it', async () => {
    const source = await openTestServices({ receipts: times(600, () => createReceipt()) });
    const target = await openFreshInstall();
    const multiSet = jest.spyOn(target.keyValueStorage, 'multiSet');

    await restoreBackupBytes(target, await createBackupBytes(source));

    const writtenRows = multiSet.mock.calls.flatMap(([entries]) => entries);
    const partitionWriteCount = writtenRows.filter(([key]) => key.startsWith('receipts/')).length;
    // 256 partitions, and 5 boundaries between 6 files.
    expect(partitionWriteCount).toBeLessThanOrEqual(261);
  });

  it('leaves no temporary file', async () => {
    const target = await openFreshInstall();

    await restoreBackupBytes(target, await createBackupBytes(await openPopulatedDevice()));

    expect(listCacheUris(target)).toEqual([]);
  });
});

describe('on a device with data', () => {
  it('finds nothing to restore the second time', async () => {
    const bytes = await createBackupBytes(await openPopulatedDevice());
    const target = await openTestServices();
    await restoreBackupBytes(target, bytes);

    expect(await restoreBackupBytes(target, bytes)).toEqual({ kind: 'upToDate' });
  });

  it('keeps an edit that is made while the plan awaits confirmation', async () => {
    const openedReceipt = createReceipt({ updatedAt: 1000 });
    const source = await openTestServices({
      receipts: [{ ...openedReceipt, updatedAt: 2000, note: 'Backup' }],
    });
    const target = await openTestServices({ receipts: [openedReceipt] });

    await restoreBackupBytes(target, await createBackupBytes(source), async () => {
      await saveReceipt(target, { openedReceipt, values: { note: 'Newer' } });
      return true;
    });

    expect(target.database.receipts.getRecords()).toMatchObject([{ note: 'Newer' }]);
  });

  it('restores a permanently deleted receipt with its original', async () => {
    const services = await openTestServices();
    const { id, fileHash } = await saveReceiptWithOriginal(services);
    const bytes = await createBackupBytes(services);
    await deleteReceipts(services, [id]);
    await purgeReceipts(services, [id]);

    await restoreBackupBytes(services, bytes);

    expect(await readDeviceData(services)).toMatchObject({
      receipts: [{ id, fileHash, grossAmount: 2380, deletedAt: null, isPurged: false }],
      fileHashes: [fileHash],
    });
  });

  it('stores no original for a receipt that stays permanently deleted', async () => {
    const services = await openTestServices();
    const { id } = await saveReceiptWithOriginal(services, { deletedAt: TEST_TIMESTAMP });
    const bytes = await createBackupBytes(services);
    await purgeReceipts(services, [id]);

    await restoreBackupBytes(services, bytes);

    expect(await services.mediaStore.listHashes()).toEqual([]);
  });

  it('replaces a damaged original', async () => {
    const services = await openTestServices();
    const { fileHash } = await saveReceiptWithOriginal(services);
    const bytes = await createBackupBytes(services);
    await corruptOriginal(services, fileHash);

    await restoreBackupBytes(services, bytes);

    expect((await readDeviceData(services)).fileHashes).toEqual([fileHash]);
  });

  it('moves a receipt to the Inbox if its folder stays deleted', async () => {
    const folder = markDeleted(createFolder(), TEST_TIMESTAMP);
    const source = await openTestServices({ receipts: [createFiledReceipt(folder)] });
    const target = await openTestServices({ folders: [folder] });

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(target.database.receipts.getRecords()).toMatchObject([
      { status: 'inbox', folderId: null },
    ]);
  });
});
