import { createReceiptDocument } from '@test/factories/syncDocuments';

import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';
import {
  createDevice,
  createPairedDevices,
  type PairedDevices,
  shutDownDevices,
  USER_REQUESTS,
} from './support/testDevices';

const environment = setUpRulesEnvironment();
let devices: PairedDevices;

beforeEach(async () => {
  devices = await createPairedDevices();
});
afterEach(shutDownDevices);

it('stores only the hash of a code', async () => {
  const uid = await devices.phone.target.getDataSetId();

  expect(await environment.readAsServer(`recoveryCodes/${uid}`)).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

describe('redeeming a code', () => {
  it('accepts lower case and spaces', async () => {
    const newPhone = createDevice();

    await newPhone.redeemRecoveryCode(devices.recoveryCode.toLowerCase().replaceAll('-', ' '));

    expect(await newPhone.target.getDataSetId()).toBe(await devices.phone.target.getDataSetId());
  });

  it.each(['0000-0000-0000-0000-0000-0000-0000-0000', 'not a code', ''])(
    'rejects "%s" with invalidRecoveryCode',
    async (typedCode) => {
      await expect(createDevice().redeemRecoveryCode(typedCode)).rejects.toMatchObject({
        failureCause: 'invalidRecoveryCode',
      });
    },
  );

  it('is not undone by a later signIn', async () => {
    await devices.tablet.signIn();

    expect(await devices.tablet.target.getDataSetId()).toBe(
      await devices.phone.target.getDataSetId(),
    );
  });
});

describe('replacing a code', () => {
  it('invalidates the previous code', async () => {
    await devices.phone.createRecoveryCode();

    await expect(createDevice().redeemRecoveryCode(devices.recoveryCode)).rejects.toMatchObject({
      failureCause: 'invalidRecoveryCode',
    });
  });

  it.each(['phone', 'tablet'] as const)('keeps the calling %s signed in', async (deviceName) => {
    const device = devices[deviceName];

    await device.createRecoveryCode();

    expect(await device.target.uploadDocuments([createReceiptDocument()])).toEqual({
      rejectedKeys: [],
    });
  });

  it.each(USER_REQUESTS)(
    'makes %s reject with signedOut on another device',
    async (_, sendRequest) => {
      await devices.phone.createRecoveryCode();

      await expect(sendRequest(devices.tablet)).rejects.toMatchObject({
        failureCause: 'signedOut',
      });
    },
  );

  it('signs out the device that turned sync on', async () => {
    await devices.tablet.createRecoveryCode();

    await expect(devices.phone.target.downloadChanges(null)).rejects.toMatchObject({
      failureCause: 'signedOut',
    });
  });

  it('keeps the session of the caller after a token refresh', async () => {
    await devices.tablet.createRecoveryCode();

    await devices.tablet.getClients().auth.currentUser?.getIdToken(true);

    expect(await devices.tablet.target.downloadChanges(null)).toMatchObject({ documents: [] });
  });

  it('lets a signed-out device join again with the new code', async () => {
    await devices.tablet.target.uploadDocuments([createReceiptDocument()]);
    await devices.tablet.target.downloadChanges(null);
    const newCode = await devices.phone.createRecoveryCode();

    await devices.tablet.redeemRecoveryCode(newCode);

    expect((await devices.tablet.target.downloadChanges(null)).documents).toHaveLength(1);
  });
});
