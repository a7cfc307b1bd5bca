import { Mutex } from 'async-mutex';

import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { DocumentKey } from '@/infrastructure/services/syncServices';

import { startSyncSession, type SyncSession } from './startSyncSession';
import { createInitialSyncState, type SyncState } from '../../domain/syncState';

interface SessionController {
  startSync(): void;
  stopSync(): void;
  requestSync(): Promise<void>;
  dismissReport(key: DocumentKey): Promise<void>;
  /** Aborts the current run, runs `operation` once it has ended, and starts a new session. */
  runWhileSuspended(operation: () => Promise<void>): Promise<void>;
}

/** Keeps a session running exactly while sync is started, turned on and covered by Pro. */
export function createSessionController(
  services: AppServices,
  onStateChange: (changes: Partial<SyncState>) => void,
): SessionController {
  const { database } = services;
  const runMutex = new Mutex();
  let settings = getDeviceSettings(database);
  let session: SyncSession | null = null;
  let suspensionCount = 0;
  let unsubscribeFromSettings: (() => void) | null = null;

  function stopSession(): void {
    session?.stopSession();
    session = null;
  }

  function restartSession(): void {
    stopSession();
    settings = getDeviceSettings(database);
    onStateChange(createInitialSyncState(settings));

    const isStarted = unsubscribeFromSettings !== null && suspensionCount === 0;
    if (isStarted && settings.syncMode !== 'off' && settings.proOwned) {
      session = startSyncSession(services, { runMutex, onStateChange });
    }
  }

  function handleSettingsChange(): void {
    const { syncMode, proOwned, lastSyncAt } = getDeviceSettings(database);
    if (syncMode !== settings.syncMode || proOwned !== settings.proOwned) restartSession();
    else onStateChange({ lastSyncAt });
  }

  return {
    startSync() {
      unsubscribeFromSettings ??= database.deviceSettings.store.subscribe(handleSettingsChange);
      restartSession();
    },

    stopSync() {
      unsubscribeFromSettings?.();
      unsubscribeFromSettings = null;
      stopSession();
    },

    async requestSync() {
      await session?.requestSync();
    },

    async dismissReport(key) {
      await session?.dismissReport(key);
    },

    async runWhileSuspended(operation) {
      suspensionCount += 1;
      stopSession();
      try {
        await runMutex.runExclusive(operation);
      } finally {
        suspensionCount -= 1;
        restartSession();
      }
    },
  };
}
