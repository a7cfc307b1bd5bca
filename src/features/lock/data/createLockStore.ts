import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getDeviceSettings,
  updateDeviceSettings,
} from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type {
  AuthenticationResult,
  LifecycleState,
} from '@/infrastructure/services/deviceServices';

/** Measured with the monotonic clock, so that setting the device's clock back cannot skip it. */
const LOCK_TIMEOUT_MS = 60_000;

interface LockState {
  /**
   * `covered` lasts while the app is not active. It hides the content in the app switcher, and in
   * the frames that are drawn on return before the timeout has been checked.
   */
  phase: 'unlocked' | 'covered' | 'locked';
  /** Returns the function that unsubscribes. */
  subscribeToLifecycle(): () => void;
  /** Also unlocks on `unavailable`: without a passcode, no prompt could ever succeed. */
  unlockApp(promptMessage: string): Promise<AuthenticationResult>;
  /** Changes the setting only if the user authenticates. */
  setLockEnabled(isEnabled: boolean, promptMessage: string): Promise<void>;
  isContentHidden(): boolean;
  runWhenUnlocked(action: () => void): void;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(services: AppServices): LockStore {
  const { appLifecycle, clock, database, deviceAuthenticator } = services;
  const deferredActions: (() => void)[] = [];
  let backgroundStartTime: number | null = null;
  let pendingPrompt: Promise<AuthenticationResult> | null = null;

  const store = createStore<LockState>(() => ({
    phase: getDeviceSettings(database).lockEnabled ? 'locked' : 'unlocked',
    subscribeToLifecycle: () => appLifecycle.subscribeToState(handleLifecycleState),
    unlockApp,
    setLockEnabled,
    isContentHidden,
    runWhenUnlocked,
  }));

  function isContentHidden(): boolean {
    return store.getState().phase !== 'unlocked';
  }

  function runWhenUnlocked(action: () => void): void {
    if (isContentHidden()) deferredActions.push(action);
    else action();
  }

  function revealContent(): void {
    store.setState({ phase: 'unlocked' });
    for (const action of deferredActions.splice(0)) action();
  }

  function handleForeground(): void {
    const isTimedOut =
      backgroundStartTime !== null &&
      clock.getMonotonicTime() - backgroundStartTime >= LOCK_TIMEOUT_MS;
    backgroundStartTime = null;
    if (isTimedOut) store.setState({ phase: 'locked' });
    else if (store.getState().phase === 'covered') revealContent();
  }

  function handleLifecycleState(state: LifecycleState): void {
    if (state === 'active') {
      handleForeground();
    } else if (getDeviceSettings(database).lockEnabled) {
      // System prompts make the app inactive, so only the background starts the timeout.
      if (state === 'background') backgroundStartTime ??= clock.getMonotonicTime();
      if (!isContentHidden()) store.setState({ phase: 'covered' });
    }
  }

  async function unlockApp(promptMessage: string): Promise<AuthenticationResult> {
    // Android cancels a prompt that is requested while another is open.
    pendingPrompt ??= deviceAuthenticator.authenticateUser(promptMessage).finally(() => {
      pendingPrompt = null;
    });
    const result = await pendingPrompt;
    if (result !== 'rejected') {
      // Android's passcode screen puts the app in the background. That time must not lock it again.
      if (backgroundStartTime !== null) backgroundStartTime = clock.getMonotonicTime();
      revealContent();
    }
    return result;
  }

  async function setLockEnabled(lockEnabled: boolean, promptMessage: string): Promise<void> {
    const result = await unlockApp(promptMessage);
    if (result === 'authenticated') await updateDeviceSettings(database, { lockEnabled });
  }

  return store;
}
