import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import memoize from 'lodash/memoize';
import { randomUUID } from 'node:crypto';

import type { SyncClients } from '@/infrastructure/firebase/createFirebaseClientFactory';
import { createFirebaseServices } from '@/infrastructure/firebase/createFirebaseServices';
import type { PurchaseProof } from '@/infrastructure/services/billing';
import type { ExchangeRateSource } from '@/infrastructure/services/exchangeRateSource';
import type { CloudConnection } from '@/infrastructure/services/syncServices';
import { createReceiptDocument } from '@test/factories/syncDocuments';

import { createEmulatorClientFactory } from '../../../dev/firebase/createEmulatorClientFactory';

export interface TestDevice extends CloudConnection {
  exchangeRateSource: ExchangeRateSource;
  getClients(): SyncClients;
}

/** Every request that needs an active session. */
export const USER_REQUESTS: [string, (device: TestDevice) => Promise<unknown>][] = [
  ['downloadChanges', (device) => device.target.downloadChanges(null)],
  ['uploadDocuments', (device) => device.target.uploadDocuments([createReceiptDocument()])],
  ['verifyPurchase', (device) => device.verifyPurchase(createPurchaseProof())],
  ['createRecoveryCode', (device) => device.createRecoveryCode()],
  ['deleteCloudData', (device) => device.deleteCloudData()],
];

/** Returns the app's real Firebase services. Reusing an `appId` restores its sign-in. */
export function createDevice(appId: string = randomUUID()): TestDevice {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const clientFactory = createEmulatorClientFactory(inMemoryPersistence, appId);
  const getClients = memoize(clientFactory.createSyncClients);
  const services = createFirebaseServices({ ...clientFactory, createSyncClients: getClients });
  return {
    ...services.connectCloud(),
    exchangeRateSource: services.exchangeRateSource,
    getClients,
  };
}

/** Returns the proof of a new purchase that the emulator's verifier confirms. */
export function createPurchaseProof(): PurchaseProof {
  return { store: 'google', purchaseToken: `test-token-${randomUUID()}` };
}

export async function createSignedInDevice(): Promise<TestDevice> {
  const device = createDevice();
  await device.signIn();
  return device;
}

export async function createEntitledDevice(proof = createPurchaseProof()): Promise<TestDevice> {
  const device = await createSignedInDevice();
  await device.verifyPurchase(proof);
  return device;
}

export interface PairedDevices {
  /** The device that turned cloud sync on. */
  phone: TestDevice;
  /** The device that redeemed `recoveryCode`. */
  tablet: TestDevice;
  recoveryCode: string;
}

export async function createPairedDevices(): Promise<PairedDevices> {
  const phone = await createEntitledDevice();
  const recoveryCode = await phone.createRecoveryCode();
  const tablet = createDevice();
  await tablet.redeemRecoveryCode(recoveryCode);
  return { phone, tablet, recoveryCode };
}

export async function shutDownDevices(): Promise<void> {
  // The apps without an appId belong to the rules environment, which deletes them itself.
  const deviceApps = getApps().filter((app) => app.options.appId !== undefined);
  await Promise.all(deviceApps.map(deleteApp));
}
