import { createDocumentPerCollection, createReceiptDocument } from '@test/factories/syncDocuments';

import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';
import { getDocumentPath } from './support/storedDocuments';
import {
  createDevice,
  createEntitledDevice,
  createPairedDevices,
  shutDownDevices,
  USER_REQUESTS,
} from './support/testDevices';

const environment = setUpRulesEnvironment();

afterEach(shutDownDevices);

it("deletes the user's records, entitlement and recovery code", async () => {
  const { phone } = await createPairedDevices();
  const uid = await phone.target.getDataSetId();
  const documents = createDocumentPerCollection();
  await phone.target.uploadDocuments(documents);
  const paths = [
    ...documents.map((syncDocument) => getDocumentPath(uid, syncDocument)),
    `users/${uid}`,
    `entitlements/${uid}`,
    `recoveryCodes/${uid}`,
  ];

  await phone.deleteCloudData();

  const storedData = await Promise.all(paths.map(environment.readAsServer));
  expect(storedData.filter((data) => data !== undefined)).toEqual([]);
});

it("keeps another user's records", async () => {
  const device = await createEntitledDevice();
  const otherDevice = await createEntitledDevice();
  await otherDevice.target.uploadDocuments([createReceiptDocument()]);

  await device.deleteCloudData();

  expect((await otherDevice.target.downloadChanges(null)).documents).toHaveLength(1);
});

it('invalidates the recovery code', async () => {
  const { phone, recoveryCode } = await createPairedDevices();

  await phone.deleteCloudData();

  await expect(createDevice().redeemRecoveryCode(recoveryCode)).rejects.toMatchObject({
    failureCause: 'invalidRecoveryCode',
  });
});

it.each(USER_REQUESTS)(
  'makes %s reject with signedOut on another device',
  async (_, sendRequest) => {
    const { phone, tablet } = await createPairedDevices();

    await tablet.deleteCloudData();

    await expect(sendRequest(phone)).rejects.toMatchObject({ failureCause: 'signedOut' });
  },
);

it('leads to a new data set id when sync is turned on again', async () => {
  const device = await createEntitledDevice();
  const dataSetId = await device.target.getDataSetId();

  await device.deleteCloudData();
  await device.signIn();

  expect(await device.target.getDataSetId()).not.toBe(dataSetId);
});
