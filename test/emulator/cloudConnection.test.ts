import { httpsCallable } from 'firebase/functions';

import type { PurchaseProof } from '@/infrastructure/services/billing';

import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';
import {
  createDevice,
  createEntitledDevice,
  createPairedDevices,
  createPurchaseProof,
  createSignedInDevice,
  shutDownDevices,
  type TestDevice,
} from './support/testDevices';

const environment = setUpRulesEnvironment();

afterEach(shutDownDevices);

async function isEntitled({ target }: TestDevice): Promise<boolean> {
  const entitlement = await environment.readAsServer(`entitlements/${await target.getDataSetId()}`);
  return entitlement !== undefined;
}

async function relaunchDevice(device: TestDevice): Promise<TestDevice> {
  const { appId } = device.getClients().auth.app.options;
  await shutDownDevices();
  return createDevice(appId);
}

/** Resolves with the devices in the order of their verification. */
async function createEntitledDevices(
  deviceCount: number,
  proof: PurchaseProof,
): Promise<TestDevice[]> {
  const devices: TestDevice[] = [];
  while (devices.length < deviceCount) devices.push(await createEntitledDevice(proof));
  return devices;
}

describe('sign-in', () => {
  it('keeps the uid when signIn is called again', async () => {
    const device = await createSignedInDevice();
    const dataSetId = await device.target.getDataSetId();

    await device.signIn();

    expect(await device.target.getDataSetId()).toBe(dataSetId);
  });

  it('keeps the uid after a relaunch', async () => {
    const device = await createSignedInDevice();
    const dataSetId = await device.target.getDataSetId();

    const { target } = await relaunchDevice(device);

    expect(await target.getDataSetId()).toBe(dataSetId);
  });

  it('reports signedOut after a relaunch if another device deleted the user', async () => {
    const { phone, tablet } = await createPairedDevices();
    await tablet.deleteCloudData();

    const { target } = await relaunchDevice(phone);

    await expect(target.getDataSetId()).rejects.toMatchObject({ failureCause: 'signedOut' });
  });

  it('rejects a download with signedOut instead of creating a user', async () => {
    await expect(createDevice().target.downloadChanges(null)).rejects.toMatchObject({
      failureCause: 'signedOut',
    });
  });

  it('rejects a download with signedOut after signOut', async () => {
    const device = await createSignedInDevice();

    await device.signOut();

    await expect(device.target.downloadChanges(null)).rejects.toMatchObject({
      failureCause: 'signedOut',
    });
  });

  it.each([
    ['verifyPurchase', createPurchaseProof()],
    ['createRecoveryCode', null],
    ['deleteCloudData', null],
  ])('is required by the function %s', async (functionName, data) => {
    const callFunction = httpsCallable(createDevice().getClients().functions, functionName);

    await expect(callFunction(data)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('verifyPurchase', () => {
  it('entitles the caller for a confirmed proof', async () => {
    const device = await createSignedInDevice();

    await device.verifyPurchase({ store: 'google', purchaseToken: 'test-token' });

    expect(await isEntitled(device)).toBe(true);
  });

  it('grants nothing for a proof that the store does not confirm', async () => {
    const device = await createSignedInDevice();

    const verification = device.verifyPurchase({ store: 'google', purchaseToken: 'unknown-token' });

    await expect(verification).rejects.toMatchObject({ failureCause: 'purchaseNotVerified' });
    expect(await isEntitled(device)).toBe(false);
  });

  it('entitles only the five newest uids of a purchase', async () => {
    const proof = createPurchaseProof();

    const devices = await createEntitledDevices(6, proof);

    expect(await Promise.all(devices.map(isEntitled))).toEqual([
      false,
      true,
      true,
      true,
      true,
      true,
    ]);
  });

  it('evicts no uid when an entitled uid verifies again', async () => {
    const proof = createPurchaseProof();
    const devices = await createEntitledDevices(5, proof);

    await devices.at(-1)?.verifyPurchase(proof);

    expect(await Promise.all(devices.map(isEntitled))).toEqual([true, true, true, true, true]);
  });
});
