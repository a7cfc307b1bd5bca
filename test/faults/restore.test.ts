import { isOnboarded } from '@/features/settings/domain/taxSettings';
import { InsufficientSpaceError } from '@/infrastructure/storage/freeSpace';

import { corruptReceiptPartition } from './corruptStorage';
import { FAULT_MODES } from './injectFault';
import { listMissingFileHashes } from './listMissingFileHashes';
import { runWithEachFault } from './runWithEachFault';
import { createReceipt } from '../factories/records';
import { saveReceiptWithOriginal } from '../factories/saveReceiptWithOriginal';
import { createBackupBytes, restoreBackupBytes } from '../support/backup/backupBytes';
import { openPopulatedDevice } from '../support/backup/openPopulatedDevice';
import { readDeviceData } from '../support/backup/readDeviceData';
import { openFreshInstall, openTestServices, type TestServices } from '../support/openTestServices';

let source: TestServices;
let backupBytes: Uint8Array;

function runRestore(services: TestServices): ReturnType<typeof restoreBackupBytes> {
  return restoreBackupBytes(services, backupBytes);
}

beforeAll(async () => {
  source = await openPopulatedDevice();
  backupBytes = await createBackupBytes(source);
});

describe.each(FAULT_MODES)('after a %s at any write of a restore', (mode) => {
  const freshInstallScenario = { openServices: openFreshInstall, runOperation: runRestore };

  it('every restored receipt has its file', async () => {
    for (const { services } of await runWithEachFault(mode, freshInstallScenario)) {
      expect(await listMissingFileHashes(services)).toEqual([]);
    }
  });

  it('onboarding has ended only if everything is restored', async () => {
    for (const { services } of await runWithEachFault(mode, freshInstallScenario)) {
      if (!isOnboarded(services.database.taxSettings.getRecords())) continue;

      expect(await readDeviceData(services)).toEqual(await readDeviceData(source));
    }
  });

  it('restoring again completes it', async () => {
    for (const { services } of await runWithEachFault(mode, freshInstallScenario)) {
      await runRestore(services);

      expect(await readDeviceData(services)).toEqual(await readDeviceData(source));
    }
  });

  it('an existing receipt keeps its values and its file', async () => {
    const runs = await runWithEachFault(mode, {
      async openServices() {
        const services = await openTestServices();
        await saveReceiptWithOriginal(services, { note: 'Existing' });
        return services;
      },
      runOperation: runRestore,
    });

    for (const { services } of runs) {
      const { receipts, fileHashes } = await readDeviceData(services);

      expect(fileHashes).toContain(receipts.find(({ note }) => note === 'Existing')?.fileHash);
    }
  });
});

describe('with a full disk', () => {
  it('a restore is refused before the archive is extracted', async () => {
    const services = await openFreshInstall();
    const unzipArchive = jest.spyOn(services.archiver, 'unzipArchive');
    services.fileSystem.freeByteCount = backupBytes.length;

    await expect(runRestore(services)).rejects.toThrow(InsufficientSpaceError);
    expect(unzipArchive).not.toHaveBeenCalled();
  });

  it('a failed extraction is not reported as a damaged backup', async () => {
    const services = await openFreshInstall();
    jest.spyOn(services.archiver, 'unzipArchive').mockRejectedValue(new Error('ENOSPC'));

    await expect(runRestore(services)).rejects.toThrow('ENOSPC');
  });

  it('a restore completes once the database has space again', async () => {
    const services = await openFreshInstall();
    services.keyValueStorage.capacityByteCount = 2000;
    await expect(runRestore(services)).rejects.toThrow('SQLITE_FULL');
    services.keyValueStorage.capacityByteCount = 1_000_000;

    await runRestore(services);

    expect(await readDeviceData(services)).toEqual(await readDeviceData(source));
  });
});

it('a restore skips an unreadable partition and stores the other records', async () => {
  const blockedReceipt = createReceipt({ id: 'aa000000-0000-4000-8000-000000000000' });
  const otherReceipt = createReceipt({ id: 'bb000000-0000-4000-8000-000000000000' });
  const bytes = await createBackupBytes(
    await openTestServices({ receipts: [blockedReceipt, otherReceipt] }),
  );
  const services = await corruptReceiptPartition(await openTestServices(), blockedReceipt.id);

  await restoreBackupBytes(services, bytes);

  expect(services.database.receipts.getRecords()).toEqual([otherReceipt]);
  expect(await services.keyValueStorage.getItem('receipts/aa')).toBe('[{"id":');
});
