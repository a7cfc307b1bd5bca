import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard } from 'react-native';

import { createIncomingFile } from '@test/factories/createIncomingFile';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';
import { sendToBackground } from '@test/support/sendToBackground';

const LOCK_TITLE = 'Bonfolio is locked';

let services: TestServices;
let authenticateUser: jest.SpyInstance;

beforeEach(async () => {
  jest.clearAllMocks();
  services = await openTestServices({ deviceSettings: { lockEnabled: true } });
  authenticateUser = jest.spyOn(services.deviceAuthenticator, 'authenticateUser');
  authenticateUser.mockResolvedValue('rejected');
});

async function unlockApp(): Promise<void> {
  authenticateUser.mockResolvedValueOnce('authenticated');
  await pressControl('button', 'Unlock');
}

async function lockApp(): Promise<void> {
  act(() => sendToBackground(services, 61_000));
  await screen.findByText(LOCK_TITLE);
}

async function openManualEntry(): Promise<void> {
  await renderApp(services);
  await unlockApp();
  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Enter manually/);
}

async function receiveSharedFile(): Promise<void> {
  const { incomingFileSource } = services;
  incomingFileSource.receiveFiles([await createIncomingFile(services)]);
  await waitFor(async () => expect(await incomingFileSource.listIncomingFiles()).toEqual([]));
}

function pressBackButton(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('after a cancelled prompt', () => {
  it('stays locked after Back and a return within 60 s', async () => {
    await renderApp(services);

    pressBackButton();
    pressBackButton();
    act(() => sendToBackground(services, 10_000));

    expect(screen.getByRole('heading')).toHaveTextContent(LOCK_TITLE);
  });

  it('does not prompt again by itself', async () => {
    await renderApp(services);

    await lockApp();

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('announces no toast', async () => {
    await renderApp(services);

    await receiveSharedFile();

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('after unlocking', () => {
  it('shows the same draft, although Back was pressed while locked', async () => {
    await openManualEntry();
    fireEvent.changeText(await screen.findByLabelText('Merchant'), 'Hofladen Weber');
    await lockApp();

    pressBackButton();
    await unlockApp();

    expect(await screen.findByLabelText('Merchant')).toHaveDisplayValue('Hofladen Weber');
  });

  it('has one inbox receipt for a file that was shared before the launch', async () => {
    services.incomingFileSource.receiveFiles([await createIncomingFile(services)]);
    await renderApp(services);

    act(() => sendToBackground(services, 1000));
    await unlockApp();

    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecords()).toMatchObject([{ status: 'inbox', source: 'share' }]);
  });

  it('reports all files that were shared while locked in one toast', async () => {
    await renderApp(services);
    await receiveSharedFile();
    await receiveSharedFile();

    await unlockApp();

    expect(await screen.findByRole('alert', { name: '2 receipts added' })).toBeOnTheScreen();
  });

  it('covers the content in the app switcher', async () => {
    await openManualEntry();

    act(() => services.appLifecycle.changeState('inactive'));

    expect(screen.queryByLabelText('Merchant')).not.toBeOnTheScreen();
  });
});

it('dismisses the keyboard when it locks', async () => {
  await openManualEntry();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await lockApp();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('blocks screen capture only while the lock is enabled', async () => {
  const setBlockingEnabled = jest.spyOn(services.screenCaptureBlocker, 'setBlockingEnabled');
  authenticateUser.mockResolvedValue('authenticated');
  await renderApp(services);

  await pressControl('tab', /Settings/);
  await pressControl('switch', 'App lock');

  expect(setBlockingEnabled.mock.calls).toEqual([[true], [false]]);
});

it('explains a prompt that fails', async () => {
  authenticateUser.mockRejectedValue(new Error('No current activity'));

  await renderApp(services);

  expect(
    await screen.findByRole('alert', { name: /couldn’t check that it’s you/ }),
  ).toBeOnTheScreen();
});

describe('without a device passcode', () => {
  beforeEach(async () => {
    jest.spyOn(services.deviceAuthenticator, 'hasPasscode').mockResolvedValue(false);
    authenticateUser.mockResolvedValue('unavailable');
    await renderApp(services);
  });

  it('opens and says that the lock was turned off', async () => {
    expect(await screen.findByRole('alert', { name: /app lock was turned off/ })).toBeOnTheScreen();
  });

  it('disables and explains the switch', async () => {
    await pressControl('tab', /Settings/);

    expect(await screen.findByRole('switch', { name: /Set a passcode/ })).toBeDisabled();
  });
});
