import { createTaskControl } from '@test/factories/createTaskControl';
import { createJpegBytes } from '@test/factories/documentBytes';
import { NAS_LOGIN } from '@test/fakes/createMemoryNasServer';
import { corruptOriginal } from '@test/faults/corruptStorage';
import {
  createSyncTestbed,
  type StoreDevice,
  type SyncTestbed,
} from '@test/support/sync/createSyncTestbed';
import { addReceiptWithFile } from '@test/support/sync/deviceReceipts';

import { checkData } from './checkData';

describe('an original that was damaged after its upload to the NAS', () => {
  let testbed: SyncTestbed;
  let device: StoreDevice;
  let fileHash: string;

  beforeEach(async () => {
    testbed = createSyncTestbed();
    device = await testbed.openDevice();
    fileHash = (await addReceiptWithFile(device, 'Summe 23,80')).fileHash;
    await device.store.getState().turnOnNas(NAS_LOGIN);
    await device.store.getState().requestSync();
    await corruptOriginal(device.services, fileHash);
  });

  afterEach(() => device.store.getState().stopSync());

  it('is replaced by the copy on the NAS', async () => {
    await checkData(device.services, createTaskControl());

    expect(await device.services.mediaStore.get(fileHash)).toEqual(createJpegBytes('Summe 23,80'));
  });

  it('is reported as repaired', async () => {
    expect(await checkData(device.services, createTaskControl())).toMatchObject({
      fileHashes: { intact: [fileHash], damaged: [] },
      nasRepair: { repairedHashes: [fileHash], failureCause: null },
    });
  });

  it('is reported with the cause if the NAS is unreachable', async () => {
    device.network.failureCause = 'unreachable';

    expect(await checkData(device.services, createTaskControl())).toMatchObject({
      fileHashes: { damaged: [fileHash] },
      nasRepair: { failureCause: 'unreachable' },
    });
  });

  it('is unchanged if the copy on the NAS is damaged too', async () => {
    await testbed.nasServer.createConnection(NAS_LOGIN).mediaStore.put(fileHash, Uint8Array.of(1));
    const damagedBytes = await device.services.mediaStore.get(fileHash);

    await checkData(device.services, createTaskControl());

    expect(await device.services.mediaStore.get(fileHash)).toEqual(damagedBytes);
  });

  it('is not repaired after sync is turned off', async () => {
    await device.store.getState().turnOffSync();

    const { nasRepair } = await checkData(device.services, createTaskControl());

    expect(nasRepair).toEqual({ repairedHashes: [], failureCause: null });
  });
});
