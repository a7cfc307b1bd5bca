import { screen, waitFor } from '@testing-library/react-native';

import type { SyncDocument } from '@/core/records/syncDocument';
import { NAS_LOGIN } from '@test/fakes/createMemoryNasServer';
import { openTestServices } from '@test/support/openTestServices';
import { fillField } from '@test/support/screens/fillField';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';
import {
  createSyncTestbed,
  type StoreDevice,
  type SyncTestbed,
} from '@test/support/sync/createSyncTestbed';

let testbed: SyncTestbed;
let phone: StoreDevice;

async function openSyncScreen(rowName: RegExp): Promise<void> {
  await renderApp(phone.services);
  await pressControl('tab', 'Settings');
  await pressControl('button', rowName);
}

beforeEach(async () => {
  testbed = createSyncTestbed();
  phone = await testbed.openDevice();
  // The rendered app runs its own store.
  phone.store.getState().stopSync();
});

it('keeps the NAS form after a wrong password', async () => {
  await openSyncScreen(/^NAS sync/);
  await fillField('Server URL', NAS_LOGIN.url);
  await fillField('Password', 'wrong');

  await pressControl('button', 'Save');

  expect(await screen.findByText(/^The user or password is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(NAS_LOGIN.url);
});

it('removes the paused banner after a successful retry', async () => {
  await phone.store.getState().turnOnNas(NAS_LOGIN);
  phone.network.failureCause = 'diskFull';
  await renderApp(phone.services);
  await screen.findByText(/^Your NAS is full\. Not synced yet\. Next try at/);

  phone.network.failureCause = null;
  await pressControl('button', 'Retry');

  await waitFor(() => expect(screen.queryByText('Sync paused')).not.toBeOnTheScreen());
});

it('dismisses the report about a damaged change file', async () => {
  const { target } = testbed.nasServer.createConnection(NAS_LOGIN);
  await target.uploadDocuments([{} as SyncDocument]);
  await phone.store.getState().turnOnNas(NAS_LOGIN);
  await openSyncScreen(/^NAS sync/);

  await pressControl('button', 'Dismiss');

  await waitFor(() => expect(screen.queryByText('Couldn’t sync')).not.toBeOnTheScreen());
});

it('turns sync off without Pro', async () => {
  phone.services = await openTestServices({ deviceSettings: { syncMode: 'nas' } });
  await openSyncScreen(/^NAS sync/);

  await pressControl('radio', 'Off');
  await pressControl('button', 'Turn off sync');

  expect(await screen.findByRole('heading', { name: 'Sync is off' })).toBeOnTheScreen();
});

it('states the cause when the cloud data cannot be deleted', async () => {
  await phone.store.getState().turnOnCloud();
  await phone.store.getState().turnOffSync();
  phone.network.failureCause = 'unreachable';
  await openSyncScreen(/^Cloud sync/);

  await pressControl('button', 'Delete my cloud data');
  await pressControl('button', 'Delete cloud data');

  expect(await screen.findByText(/^The cloud can’t be reached/)).toBeOnTheScreen();
});

it('leads a signed-out device from the banner to the recovery code field', async () => {
  phone.services = await openTestServices(
    { deviceSettings: { syncMode: 'cloud', proOwned: true } },
    phone.network.serviceOverrides,
  );
  await renderApp(phone.services);

  await pressControl('button', 'Fix');
  await pressControl('button', 'Enter a recovery code');

  expect(await screen.findByLabelText('Recovery code')).toBeOnTheScreen();
});
