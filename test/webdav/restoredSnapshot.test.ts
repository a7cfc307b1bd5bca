import { cp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { createNasConnection } from '@/infrastructure/webdav/createNasConnection';
import { nodeCrypto } from '@test/fakes/nodeCrypto';
import { addReceiptWithFile } from '@test/support/sync/deviceReceipts';
import { openEngineDevice, syncInOrder } from '@test/support/sync/openEngineDevice';

import { type RcloneServer, startRcloneServer } from './startRcloneServer';

let server: RcloneServer;

/** Copies the app's directory on the NAS, and resolves with the function that restores the copy. */
async function createSnapshot(): Promise<() => Promise<void>> {
  const appDirectory = path.join(server.rootDirectory, 'Bonfolio');
  const snapshotDirectory = path.join(server.rootDirectory, 'snapshot');
  await cp(appDirectory, snapshotDirectory, { recursive: true });
  return async () => {
    await rm(appDirectory, { recursive: true });
    await rename(snapshotDirectory, appDirectory);
  };
}

beforeAll(async () => {
  server = await startRcloneServer();
});

afterAll(() => server.stopServer());

it('uploads a receipt again that is newer than the snapshot that the NAS was restored from', async () => {
  const connection = createNasConnection(server.login, { crypto: nodeCrypto });
  const phone = await openEngineDevice(connection);
  await phone.runSync();
  const restoreSnapshot = await createSnapshot();
  const { fileHash } = await addReceiptWithFile(phone, 'Kiosk');
  await phone.runSync();
  await restoreSnapshot();
  const newPhone = await openEngineDevice(connection);

  // The run that detects the loss fails, and its retry uploads.
  await Promise.allSettled([phone.runSync()]);
  await syncInOrder(phone, newPhone);

  expect(await newPhone.services.mediaStore.listHashes()).toEqual([fileHash]);
});
