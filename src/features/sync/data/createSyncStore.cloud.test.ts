import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { createReceipt } from '@test/factories/records';
import {
  createSyncTestbed,
  relaunchDevice,
  type StoreDevice,
  type SyncTestbed,
} from '@test/support/sync/createSyncTestbed';
import { editNote, getReceipt, listReceipts } from '@test/support/sync/deviceReceipts';

const receipt = createReceipt();
let testbed: SyncTestbed;
let phone: StoreDevice;

function getRecoveryCode({ store }: StoreDevice): string {
  return store.getState().recoveryCode ?? '';
}

function listServerCodes(): (string | null)[] {
  return testbed.cloudServer.users.map((user) => user.recoveryCode);
}

async function turnOnCloud({ store }: StoreDevice): Promise<void> {
  await store.getState().turnOnCloud();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  testbed = createSyncTestbed();
  phone = await testbed.openDevice({ receipts: [receipt], taxSettings: { baseCurrency: 'CHF' } });
});

afterEach(() => jest.clearAllTimers());

describe('turning on cloud sync', () => {
  it('shows the recovery code', async () => {
    await turnOnCloud(phone);

    expect(listServerCodes()).toEqual([getRecoveryCode(phone)]);
  });

  it('keeps the recovery code across launches', async () => {
    await turnOnCloud(phone);

    const relaunchedPhone = await relaunchDevice(phone);
    await jest.runAllTimersAsync();

    expect(relaunchedPhone.store.getState().recoveryCode).toBe(getRecoveryCode(phone));
  });

  it('resumes the same account after sync was off', async () => {
    await turnOnCloud(phone);
    const recoveryCode = getRecoveryCode(phone);
    await phone.store.getState().turnOffSync();

    await turnOnCloud(phone);

    expect(listServerCodes()).toEqual([recoveryCode]);
  });

  it.each(['timeout', 'signInRefused'] as const)(
    'pauses after a sign-in with %s',
    async (failureCause) => {
      phone.network.failureCause = failureCause;

      await turnOnCloud(phone);

      expect(phone.store.getState()).toMatchObject({ status: 'paused', failureCause });
    },
  );

  it('completes with the retry of a refused sign-in', async () => {
    phone.network.failureCause = 'signInRefused';
    await turnOnCloud(phone);
    phone.network.failureCause = null;

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.store.getState()).toMatchObject({ status: 'idle', pendingRecordCount: 0 });
  });

  it.each(['notOwned', 'error'] as const)(
    'pauses while the app store answers %s',
    async (storeState) => {
      phone.services.billing.storeState = storeState;

      await turnOnCloud(phone);

      expect(phone.store.getState().failureCause).toBe('purchaseNotVerified');
    },
  );
});

it('refuses an unknown recovery code', async () => {
  expect(await phone.store.getState().joinCloud('0000-0000')).toEqual({
    kind: 'failed',
    cause: 'invalidRecoveryCode',
  });
});

describe('with a second device that joined before onboarding', () => {
  let tablet: StoreDevice;

  beforeEach(async () => {
    await turnOnCloud(phone);
    tablet = await testbed.openDeviceBeforeOnboarding();
    await tablet.store.getState().joinCloud(` ${getRecoveryCode(phone).toLowerCase()}\n`);
    await jest.runAllTimersAsync();
  });

  it('copies the receipts', () => {
    expect(listReceipts(tablet)).toEqual([receipt]);
  });

  it('copies the tax settings', () => {
    expect(getTaxSettings(tablet.services.database).baseCurrency).toBe('CHF');
  });

  it('delivers an edit without any action on the other device', async () => {
    await editNote(phone, receipt.id, 'Ink');
    await jest.runAllTimersAsync();

    expect(getReceipt(tablet, receipt.id).note).toBe('Ink');
  });

  it('verifies the purchase again when the entitlement is missing', async () => {
    for (const user of testbed.cloudServer.users) user.isEntitled = false;

    await editNote(phone, receipt.id, 'Ink');
    await phone.store.getState().requestSync();

    expect(phone.store.getState()).toMatchObject({ status: 'idle', pendingRecordCount: 0 });
  });

  it('restores a lost sign-in with the stored recovery code', async () => {
    await phone.services.connectCloud().signOut();

    await editNote(phone, receipt.id, 'Ink');
    await jest.runAllTimersAsync();

    expect(getReceipt(tablet, receipt.id).note).toBe('Ink');
  });

  it('shows no recovery code while its replacement is unconfirmed', async () => {
    phone.network.failureCause = 'timeout';

    await phone.store.getState().replaceRecoveryCode();
    await phone.store.getState().requestSync();

    expect(phone.store.getState().recoveryCode).toBeNull();
  });

  it('keeps the account for another attempt when the deletion fails', async () => {
    phone.network.failureCause = 'unreachable';

    await phone.store.getState().deleteCloudData();

    expect(await phone.store.getState().hasCloudAccount()).toBe(true);
  });

  describe('after the recovery code is replaced', () => {
    beforeEach(async () => {
      await phone.store.getState().replaceRecoveryCode();
      await phone.store.getState().requestSync();
      await tablet.store.getState().requestSync();
    });

    it('shows the new code', () => {
      expect(listServerCodes()).toEqual([getRecoveryCode(phone)]);
    });

    it('signs out the other device', () => {
      expect(tablet.store.getState()).toMatchObject({
        failureCause: 'signedOut',
        recoveryCode: null,
      });
    });

    it("uploads the other device's edits once it has joined again", async () => {
      await editNote(tablet, receipt.id, 'Ink');

      await tablet.store.getState().joinCloud(getRecoveryCode(phone));
      await jest.runAllTimersAsync();

      expect(getReceipt(phone, receipt.id).note).toBe('Ink');
    });
  });

  describe('after the cloud data is deleted', () => {
    beforeEach(() => phone.store.getState().deleteCloudData());

    it('turns sync off', () => {
      expect(phone.store.getState().status).toBe('off');
    });

    it('keeps the receipts on both devices', async () => {
      await tablet.store.getState().requestSync();

      expect([...listReceipts(phone), ...listReceipts(tablet)]).toEqual([receipt, receipt]);
    });

    it('does not let the other device create the data again', async () => {
      await editNote(tablet, receipt.id, 'Ink');
      await jest.advanceTimersByTimeAsync(60_000);

      expect(testbed.cloudServer.users).toEqual([]);
    });

    it('creates a new account when it is turned on again', async () => {
      await turnOnCloud(phone);

      expect(listServerCodes()).toEqual([getRecoveryCode(phone)]);
    });
  });
});
