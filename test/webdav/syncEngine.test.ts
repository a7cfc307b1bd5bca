import { createNasConnection } from '@/infrastructure/webdav/createNasConnection';
import { createJpegBytes } from '@test/factories/documentBytes';
import { nodeCrypto } from '@test/fakes/nodeCrypto';
import { addReceiptWithFile, editNote, getReceipt } from '@test/support/sync/deviceReceipts';
import {
  type EngineDevice,
  openSyncedDevices,
  syncInOrder,
} from '@test/support/sync/openEngineDevice';

import { type RcloneServer, startRcloneServer } from './startRcloneServer';

let server: RcloneServer;
let phone: EngineDevice;
let tablet: EngineDevice;

beforeAll(async () => {
  server = await startRcloneServer();
  const connection = createNasConnection(server.login, { crypto: nodeCrypto });
  [phone, tablet] = await openSyncedDevices(connection, {});
});

afterAll(() => server.stopServer());

it('copies the file of a receipt to another device', async () => {
  const { fileHash } = await addReceiptWithFile(phone, 'Kiosk');

  await syncInOrder(phone, tablet);

  expect(await tablet.services.mediaStore.get(fileHash)).toEqual(createJpegBytes('Kiosk'));
});

it('returns an edit to the device that added the receipt', async () => {
  const { id } = await addReceiptWithFile(phone, 'Bakery');
  await syncInOrder(phone, tablet);

  await editNote(tablet, id, 'Frühstück');
  await syncInOrder(tablet, phone);

  expect(getReceipt(phone, id).note).toBe('Frühstück');
});
