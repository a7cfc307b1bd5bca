import { screen, waitFor } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { createPickedFile } from '@test/factories/createPickedFile';
import { saveReceiptWithOriginal } from '@test/factories/saveReceiptWithOriginal';
import { createBackupBytes } from '@test/support/backup/backupBytes';
import { openPopulatedDevice } from '@test/support/backup/openPopulatedDevice';
import { listCacheUris } from '@test/support/listCacheUris';
import {
  openFreshInstall,
  openTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

async function openBackupScreen(services: TestServices): Promise<void> {
  await renderApp(services);
  await pressControl('tab', /Settings/);
  await pressControl('button', /^Backup and restore/);
}

async function mockPickedArchive(services: TestServices, bytes: Uint8Array): Promise<void> {
  const archive = await createPickedFile(services, 'backup.zip', bytes);
  jest.spyOn(services.filePicker, 'pickArchive').mockResolvedValue(archive);
}

let services: TestServices;

beforeEach(async () => {
  services = await openTestServices({ deviceSettings: { proOwned: true } });
});

it('counts an original that NAS sync has not uploaded', async () => {
  services = await openTestServices({ deviceSettings: { proOwned: true, syncMode: 'nas' } });
  await saveReceiptWithOriginal(services);

  await openBackupScreen(services);

  expect(await screen.findByText(/^1 original/)).toBeOnTheScreen();
});

describe('creating a backup', () => {
  let shareFile: jest.SpyInstance;
  let fileHash: string;

  beforeEach(async () => {
    shareFile = jest.spyOn(services.shareSheet, 'shareFile');
    fileHash = (await saveReceiptWithOriginal(services)).fileHash;
    await openBackupScreen(services);
  });

  it('passes a ZIP to the share sheet', async () => {
    await pressControl('button', 'Create backup');

    expect(await screen.findByRole('heading', { name: 'Backed up today' })).toBeOnTheScreen();
    expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.zip$/), 'application/zip');
  });

  it('names a missing original before it shares anything', async () => {
    await services.mediaStore.remove(fileHash);

    await pressControl('button', 'Create backup');

    expect(
      await screen.findByText('1 original is damaged or not on this device.'),
    ).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });

  it('waits for the user if the app was in the background meanwhile', async () => {
    const { zipDirectory } = services.archiver;
    jest.spyOn(services.archiver, 'zipDirectory').mockImplementation(async (...parameters) => {
      services.appLifecycle.changeState('background');
      services.appLifecycle.changeState('active');
      await zipDirectory(...parameters);
    });

    await pressControl('button', 'Create backup');

    expect(await screen.findByRole('button', { name: 'Save backup' })).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });

  it('says how much space to free', async () => {
    services.fileSystem.freeByteCount = 5_000_000;

    await pressControl('button', 'Create backup');

    expect(await screen.findByText(/Free up 16 MB/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('explains why a file is refused', async () => {
    await mockPickedArchive(services, zipSync({ 'notes.txt': strToU8('text') }));
    await openBackupScreen(services);

    await pressControl('button', /^Restore from a file/);

    expect(
      await screen.findByRole('alert', { name: /It isn’t a Bonfolio backup/ }),
    ).toBeOnTheScreen();
  });

  it('removes the extracted files when the plan is dismissed', async () => {
    await mockPickedArchive(services, await createBackupBytes(await openPopulatedDevice()));
    await openBackupScreen(services);
    await pressControl('button', /^Restore from a file/);
    await screen.findByRole('heading', { name: 'Restore this backup?' });

    await pressControl('button', 'Close');

    await waitFor(() => expect(listCacheUris(services)).toEqual([]));
  });

  it('takes a new phone from onboarding to Home, with its purchase and its data', async () => {
    const newPhone = await openFreshInstall();
    await mockPickedArchive(newPhone, await createBackupBytes(await openPopulatedDevice()));
    await renderApp(newPhone);
    await pressControl('button', 'I already use Bonfolio');
    await pressControl('button', /^Restore a backup/);
    newPhone.billing.storeState = 'owned';

    await pressControl('button', 'Restore purchase');
    await pressControl('button', /^Restore from a file/);
    await pressControl('button', 'Restore');

    expect(await screen.findByRole('button', { name: /Papeterie Sommerfeld/ })).toBeOnTheScreen();
  });
});
