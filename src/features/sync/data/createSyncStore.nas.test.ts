import { millisecondsInDay } from 'date-fns/constants';

import type { SyncDocument } from '@/core/records/syncDocument';
import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { createReceipt } from '@test/factories/records';
import { createReceiptDocument } from '@test/factories/syncDocuments';
import { TEST_TIMESTAMP } from '@test/fakes/createFakeClock';
import { NAS_LOGIN } from '@test/fakes/createMemoryNasServer';
import {
  createSyncTestbed,
  relaunchDevice,
  type StoreDevice,
  type SyncTestbed,
} from '@test/support/sync/createSyncTestbed';
import { addReceiptWithFile, editNote, listReceipts } from '@test/support/sync/deviceReceipts';

const receipt = createReceipt();
let testbed: SyncTestbed;
let phone: StoreDevice;

function countRuns({ network }: StoreDevice): number {
  return network.requests.filter((methodName) => methodName === 'getDataSetId').length;
}

async function uploadToNas(value: unknown): Promise<void> {
  await testbed.nasServer
    .createConnection(NAS_LOGIN)
    .target.uploadDocuments([value as SyncDocument]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  testbed = createSyncTestbed();
  phone = await testbed.openDevice({ receipts: [receipt] });
  await phone.store.getState().turnOnNas(NAS_LOGIN);
  await jest.runAllTimersAsync();
  phone.network.requests = [];
});

afterEach(() => jest.clearAllTimers());

it('shows the last success', () => {
  expect(phone.store.getState()).toMatchObject({ status: 'idle', lastSyncAt: TEST_TIMESTAMP });
});

it('leaves no timer running while idle', async () => {
  await phone.store.getState().requestSync();

  expect(jest.getTimerCount()).toBe(0);
});

it('keeps the password out of the key-value storage', async () => {
  const { getAllKeys, getItem } = phone.services.keyValueStorage;

  const values = await Promise.all((await getAllKeys()).map(getItem));

  expect(values.join()).not.toContain(NAS_LOGIN.password);
});

it('syncs on launch', async () => {
  await relaunchDevice(phone);
  await jest.runAllTimersAsync();

  expect(countRuns(phone)).toBe(1);
});

it('syncs on foreground', async () => {
  phone.services.appLifecycle.changeState('active');
  await jest.runAllTimersAsync();

  expect(countRuns(phone)).toBe(1);
});

it('syncs once after several quick edits', async () => {
  for (const note of ['Paper', 'Ink', 'Toner']) {
    await editNote(phone, receipt.id, note);
    await jest.advanceTimersByTimeAsync(500);
  }
  await jest.runAllTimersAsync();

  expect(countRuns(phone)).toBe(1);
});

it('does not treat a download as a local change', async () => {
  await uploadToNas(createReceiptDocument());

  await phone.store.getState().requestSync();
  await jest.runAllTimersAsync();

  expect(countRuns(phone)).toBe(1);
});

it('shows the progress of slow file downloads', async () => {
  await addReceiptWithFile(phone, 'Kiosk');
  await addReceiptWithFile(phone, 'Bakery');
  await jest.runAllTimersAsync();
  testbed.nasServer.getDirectory(NAS_LOGIN.url).mediaStore.latencyMs = 1000;
  const tablet = await testbed.openDeviceBeforeOnboarding();

  await tablet.store.getState().turnOnNas(NAS_LOGIN);
  await jest.advanceTimersByTimeAsync(1500);

  expect(tablet.store.getState()).toMatchObject({
    status: 'syncing',
    fileProgress: { completedCount: 1, totalCount: 2 },
  });
});

it('lists a reported record without pausing', async () => {
  await uploadToNas(createReceiptDocument({ id: receipt.id, date: 'yesterday' }));

  await phone.store.getState().requestSync();

  expect(phone.store.getState()).toMatchObject({
    status: 'idle',
    reportedRecords: [{ collection: 'receipts', id: receipt.id, problem: 'invalid' }],
  });
});

it('pauses for data from a newer app version', async () => {
  await uploadToNas({ formatVersion: 2 });

  await phone.store.getState().requestSync();

  expect(phone.store.getState()).toMatchObject({ status: 'paused', failureCause: 'newerFormat' });
});

it('pauses when the device is full', async () => {
  await uploadToNas(createReceiptDocument());
  phone.services.keyValueStorage.capacityByteCount = 0;

  await phone.store.getState().requestSync();

  expect(phone.store.getState()).toMatchObject({ status: 'paused', failureCause: 'deviceFull' });
});

it('sends no further request of a running sync once it is turned off', async () => {
  await addReceiptWithFile(phone, 'Kiosk');
  testbed.nasServer.getDirectory(NAS_LOGIN.url).mediaStore.latencyMs = 10_000;
  await jest.advanceTimersByTimeAsync(5000);

  await phone.store.getState().turnOffSync();
  await jest.runAllTimersAsync();

  expect(phone.network.requests).toEqual(['getDataSetId', 'downloadChanges', 'has']);
});

it('removes the login when it is turned off', async () => {
  await phone.store.getState().turnOffSync();

  expect(await phone.store.getState().readNasLogin()).toBeNull();
});

describe('after Pro is lost', () => {
  beforeEach(() => updateDeviceSettings(phone.services.database, { proOwned: false }));

  it('pauses', () => {
    expect(phone.store.getState()).toMatchObject({
      status: 'paused',
      failureCause: 'proRequired',
    });
  });

  it('sends nothing', async () => {
    await editNote(phone, receipt.id, 'Ink');
    await jest.runAllTimersAsync();

    expect(phone.network.requests).toEqual([]);
  });

  it('resumes when Pro returns', async () => {
    await editNote(phone, receipt.id, 'Ink');

    await updateDeviceSettings(phone.services.database, { proOwned: true });
    await jest.runAllTimersAsync();

    expect(phone.network.requests).toContain('uploadDocuments');
  });
});

describe('while offline', () => {
  beforeEach(async () => {
    phone.network.failureCause = 'unreachable';
    await phone.store.getState().requestSync();
    phone.network.requests = [];
  });

  it('shows the cause and the time of the next retry', () => {
    expect(phone.store.getState()).toMatchObject({
      status: 'paused',
      failureCause: 'unreachable',
      nextRetryAt: TEST_TIMESTAMP + 5000,
    });
  });

  it.each([
    [4, 0],
    [5, 1],
    [34, 1],
    [35, 2],
    [154, 2],
    [155, 3],
    [755, 4],
    [4355, 6],
  ])('after %i s, has retried %i times', async (secondCount, retryCount) => {
    await jest.advanceTimersByTimeAsync(secondCount * 1000);

    expect(countRuns(phone)).toBe(retryCount);
  });

  it('counts the pending records and files', async () => {
    await editNote(phone, receipt.id, 'Ink');
    await addReceiptWithFile(phone, 'Kiosk');
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.store.getState()).toMatchObject({ pendingRecordCount: 2, pendingFileCount: 1 });
  });

  it('clears the cause after a successful retry', async () => {
    phone.network.failureCause = null;

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.store.getState()).toMatchObject({
      status: 'idle',
      failureCause: null,
      nextRetryAt: null,
    });
  });

  it('cancels the retry when it is stopped', () => {
    phone.store.getState().stopSync();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('after 60 days with a wrong password, during which both devices added a receipt', () => {
  const newLogin = { ...NAS_LOGIN, password: 'new-password' };
  let tablet: StoreDevice;

  beforeEach(async () => {
    testbed.nasServer.password = newLogin.password;
    tablet = await testbed.openDevice();
    await tablet.store.getState().turnOnNas(newLogin);
    await addReceiptWithFile(tablet, 'Bakery');
    await addReceiptWithFile(phone, 'Kiosk');
    phone.services.clock.advanceTime(60 * millisecondsInDay);
    phone = await relaunchDevice(phone);
    await jest.advanceTimersByTimeAsync(millisecondsInDay);
  });

  it('still shows the cause and the last success', () => {
    expect(phone.store.getState()).toMatchObject({
      status: 'paused',
      failureCause: 'wrongPassword',
      lastSyncAt: TEST_TIMESTAMP,
    });
  });

  it('merges both sets once the password is corrected', async () => {
    await phone.store.getState().turnOnNas(newLogin);
    await phone.store.getState().requestSync();
    await tablet.store.getState().requestSync();

    expect(listReceipts(phone)).toHaveLength(3);
    expect(listReceipts(tablet)).toHaveLength(3);
  });
});

it('does not report a damaged change file again after its dismissal', async () => {
  await uploadToNas(null);
  await phone.store.getState().requestSync();

  await phone.store.getState().dismissReport({ collection: 'receipts', id: 'unidentified' });
  const { store } = await relaunchDevice(phone);
  await store.getState().requestSync();

  expect(store.getState().reportedRecords).toEqual([]);
});
