import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { NAS_LOGIN } from '@test/fakes/createMemoryNasServer';
import { createSyncTestbed, type StoreDevice } from '@test/support/sync/createSyncTestbed';
import { addReceiptWithFile } from '@test/support/sync/deviceReceipts';

let phone: StoreDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSyncTestbed().openDevice();
});

it('sends nothing while sync is off', async () => {
  await addReceiptWithFile(phone, 'Kiosk');
  phone.services.appLifecycle.changeState('active');
  await phone.store.getState().requestSync();
  await jest.runAllTimersAsync();

  expect(phone.network.requests).toEqual([]);
});

it('refuses to turn on without Pro', async () => {
  await updateDeviceSettings(phone.services.database, { proOwned: false });

  expect(await phone.store.getState().turnOnNas(NAS_LOGIN)).toEqual({
    kind: 'failed',
    cause: 'proRequired',
  });
});

it('names the cause of a failed connection test', async () => {
  const result = await phone.store.getState().testNasConnection({ ...NAS_LOGIN, password: 'typo' });

  expect(result).toEqual({ kind: 'failed', cause: 'wrongPassword' });
});

it('stays off when the NAS refuses the login', async () => {
  await phone.store.getState().turnOnNas({ ...NAS_LOGIN, password: 'typo' });

  expect(phone.store.getState().status).toBe('off');
});

it('stores the NAS login without the spaces around the URL and the user', async () => {
  const { url, user, password } = NAS_LOGIN;

  await phone.store.getState().turnOnNas({ url: ` ${url}\n`, user: `${user} `, password });

  expect(await phone.store.getState().readNasLogin()).toEqual(NAS_LOGIN);
});
