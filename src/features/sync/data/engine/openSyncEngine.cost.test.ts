import times from 'lodash/times';

import type { ChangePage } from '@/infrastructure/services/syncServices';
import { createReceipt } from '@test/factories/records';
import { editNote } from '@test/support/sync/deviceReceipts';
import {
  createEmptyTarget,
  type EngineDevice,
  openEngineDevice,
  TARGET_KINDS,
} from '@test/support/sync/openEngineDevice';

const receipt = createReceipt({ id: 'aa000000-0000-4000-8000-000000000000', merchant: 'Kiosk' });
const receipts = [receipt, ...times(4999, () => createReceipt())];

async function listKeysWrittenBySync(device: EngineDevice): Promise<string[]> {
  const multiSet = jest.spyOn(device.services.keyValueStorage, 'multiSet');
  await device.runSync();
  return multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
}

describe.each(TARGET_KINDS)('with 5,000 receipts in %s sync', (targetKind) => {
  let phone: EngineDevice;

  beforeAll(async () => {
    phone = await openEngineDevice(createEmptyTarget(targetKind), { receipts });
    await phone.runSync();
  });

  afterEach(() => jest.restoreAllMocks());

  it('uploads one record for one edit', async () => {
    const uploadDocuments = jest.spyOn(phone.connection.target, 'uploadDocuments');
    await editNote(phone, receipt.id, 'Ink');

    await phone.runSync();

    expect(uploadDocuments.mock.calls.flat(2)).toHaveLength(1);
  });

  it('writes two storage keys for one edit', async () => {
    await editNote(phone, receipt.id, 'Toner');

    expect(await listKeysWrittenBySync(phone)).toEqual(['syncedReceipts/aa', 'syncCheckpoint/']);
  });

  it('downloads no record after a relaunch', async () => {
    const downloadChanges = jest.spyOn(phone.connection.target, 'downloadChanges');
    await phone.relaunchApp();

    await phone.runSync();

    const pages = await Promise.all<ChangePage>(
      downloadChanges.mock.results.map(({ value }) => value),
    );
    expect(pages).toMatchObject([{ documents: [] }]);
  });

  it('writes nothing when nothing has changed', async () => {
    expect(await listKeysWrittenBySync(phone)).toEqual([]);
  });

  it('writes each of the 256 partitions of a new device about once', async () => {
    const keys = await listKeysWrittenBySync(await openEngineDevice(phone.connection));

    expect(keys.filter((key) => key.startsWith('receipts/')).length).toBeLessThanOrEqual(280);
  });
});
