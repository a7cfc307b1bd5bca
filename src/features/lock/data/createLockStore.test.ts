import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AuthenticationResult } from '@/infrastructure/services/deviceServices';
import { openTestServices, type TestServices } from '@test/support/openTestServices';
import { sendToBackground } from '@test/support/sendToBackground';

import { createLockStore, type LockStore } from './createLockStore';

let services: TestServices;
let store: LockStore;

async function launchApp(lockEnabled: boolean): Promise<void> {
  services = await openTestServices({ deviceSettings: { lockEnabled } });
  store = createLockStore(services);
  store.getState().subscribeToLifecycle();
}

function mockPrompt(result: AuthenticationResult): jest.SpyInstance {
  return jest.spyOn(services.deviceAuthenticator, 'authenticateUser').mockResolvedValue(result);
}

function unlockApp(): Promise<AuthenticationResult> {
  return store.getState().unlockApp('Unlock');
}

describe('with the lock disabled', () => {
  beforeEach(() => launchApp(false));

  it('stays unlocked after an hour in the background', () => {
    sendToBackground(services, 3_600_000);

    expect(store.getState().phase).toBe('unlocked');
  });

  it.each([
    [true, 'authenticated'],
    [false, 'rejected'],
    [false, 'unavailable'],
  ] as const)(
    'stores lockEnabled %s if the prompt to enable it is %s',
    async (expected, result) => {
      mockPrompt(result);

      await store.getState().setLockEnabled(true, 'Turn on');

      expect(getDeviceSettings(services.database).lockEnabled).toBe(expected);
    },
  );
});

describe('after a launch with the lock enabled', () => {
  beforeEach(() => launchApp(true));

  it('is locked in its initial state', () => {
    expect(store.getInitialState().phase).toBe('locked');
  });

  it.each([
    ['unlocked', 'authenticated'],
    ['locked', 'rejected'],
    ['unlocked', 'unavailable'],
  ] as const)('is %s if the prompt is %s', async (expected, result) => {
    mockPrompt(result);

    await unlockApp();

    expect(store.getState().phase).toBe(expected);
  });

  it('stays locked after a short time in the background', () => {
    sendToBackground(services, 5000);

    expect(store.getState().phase).toBe('locked');
  });

  it('opens one prompt for concurrent requests', async () => {
    const authenticateUser = mockPrompt('authenticated');

    await Promise.all([unlockApp(), unlockApp()]);

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('does not count the time on a passcode screen that put the app in the background', async () => {
    services.appLifecycle.changeState('background');
    services.clock.advanceTime(90_000);

    await unlockApp();
    services.appLifecycle.changeState('active');

    expect(store.getState().phase).toBe('unlocked');
  });

  it('locks again if the user left the app before the prompt succeeded', async () => {
    services.appLifecycle.changeState('background');
    await unlockApp();

    services.clock.advanceTime(90_000);
    services.appLifecycle.changeState('active');

    expect(store.getState().phase).toBe('locked');
  });

  it('runs a deferred action after unlocking', async () => {
    const observedPhases: string[] = [];
    store.getState().runWhenUnlocked(() => observedPhases.push(store.getState().phase));

    await unlockApp();

    expect(observedPhases).toEqual(['unlocked']);
  });
});

describe('after unlocking', () => {
  beforeEach(async () => {
    await launchApp(true);
    await unlockApp();
  });

  it.each(['inactive', 'background'] as const)('is covered in the state %s', (state) => {
    services.appLifecycle.changeState(state);

    expect(store.getState().phase).toBe('covered');
  });

  it.each([
    ['unlocked', 59_000],
    ['locked', 61_000],
  ])('is %s after %i ms in the background', (expected, durationMs) => {
    sendToBackground(services, durationMs);

    expect(store.getState().phase).toBe(expected);
  });

  it('does not count inactive time', () => {
    services.appLifecycle.changeState('inactive');
    services.clock.advanceTime(90_000);
    services.appLifecycle.changeState('active');

    expect(store.getState().phase).toBe('unlocked');
  });

  it.each([
    [false, 'authenticated'],
    [true, 'rejected'],
  ] as const)(
    'stores lockEnabled %s if the prompt to disable it is %s',
    async (expected, result) => {
      mockPrompt(result);

      await store.getState().setLockEnabled(false, 'Turn off');

      expect(getDeviceSettings(services.database).lockEnabled).toBe(expected);
    },
  );
});

describe('the timeout', () => {
  beforeEach(async () => {
    await launchApp(true);
    await unlockApp();
  });

  it('elapses after exactly one minute', () => {
    sendToBackground(services, 60_000);

    expect(store.getState().phase).toBe('locked');
  });

  it('elapses although the clock was set back', () => {
    const { appLifecycle, clock } = services;
    const startTimestamp = clock.getTimestamp();
    appLifecycle.changeState('background');
    clock.advanceTime(90_000);

    clock.setTimestamp(startTimestamp);
    appLifecycle.changeState('active');

    expect(store.getState().phase).toBe('locked');
  });
});
