import type { StoreApi } from 'zustand/vanilla';

import { createSyncStore, type SyncStore } from '@/features/sync/data/createSyncStore';
import { createReceipt } from '@test/factories/records';
import { openTestServices, type SeedData, type TestServices } from '@test/support/openTestServices';
import { editNote, getReceipt, listReceipts } from '@test/support/sync/deviceReceipts';

import { createDevice, createPurchaseProof, shutDownDevices } from './support/testDevices';

interface App {
  services: TestServices;
  store: SyncStore;
}

const receipt = createReceipt();
let phone: App;
let tablet: App;

async function openApp(seedData: SeedData): Promise<App> {
  const cloud = createDevice();
  const services = await openTestServices(
    { ...seedData, deviceSettings: { proOwned: true } },
    { connectCloud: () => cloud },
  );
  jest.spyOn(services.billing, 'getPurchaseProof').mockResolvedValue(createPurchaseProof());
  const store = createSyncStore(services);
  store.getState().startSync();
  return { services, store };
}

function waitForChange(store: Pick<StoreApi<unknown>, 'subscribe'>): Promise<unknown> {
  return new Promise((resolve) => store.subscribe(resolve));
}

beforeEach(async () => {
  phone = await openApp({ receipts: [receipt] });
  tablet = await openApp({});
  await phone.store.getState().turnOnCloud();
  await phone.store.getState().requestSync();
  await tablet.store.getState().joinCloud(phone.store.getState().recoveryCode ?? '');
  await tablet.store.getState().requestSync();
});

afterEach(async () => {
  for (const { store } of [phone, tablet]) store.getState().stopSync();
  await shutDownDevices();
});

it('copies the receipts to a device that joins with the recovery code', () => {
  expect(listReceipts(tablet)).toEqual([receipt]);
});

it('delivers an edit through the snapshot listener', async () => {
  const delivery = waitForChange(tablet.services.database.receipts.store);

  await editNote(phone, receipt.id, 'Ink');
  await delivery;

  expect(getReceipt(tablet, receipt.id).note).toBe('Ink');
});

it('pauses the other device after the recovery code is replaced', async () => {
  await phone.store.getState().replaceRecoveryCode();
  await phone.store.getState().requestSync();

  await tablet.store.getState().requestSync();

  expect([phone, tablet].map(({ store }) => store.getState().failureCause)).toEqual([
    null,
    'signedOut',
  ]);
});
