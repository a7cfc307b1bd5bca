import type { Mutex } from 'async-mutex';

import {
  getDeviceSettings,
  updateDeviceSettings,
} from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';
import type { DocumentKey } from '@/infrastructure/services/syncServices';

import { startSyncScheduler } from './startSyncScheduler';
import { summarizeBacklog } from '../engine/syncBacklog';
import { getPauseCause } from '../syncFailures';
import { syncWithTarget } from './syncWithTarget';
import { getRetryDelay } from '../../domain/getRetryDelay';
import type { SyncPauseCause, SyncState } from '../../domain/syncState';
import { openSyncEngine, type SyncEngine } from '../engine/openSyncEngine';
import { readRecoveryCode } from '../setup/cloudAccount';

interface SyncSessionOptions {
  /** Held during each run, so that the last run of a stopped session overlaps with nothing. */
  runMutex: Mutex;
  onStateChange: (changes: Partial<SyncState>) => void;
}

export interface SyncSession {
  /** Resolves when a run that started after this call has ended, whether or not it succeeded. */
  requestSync(): Promise<void>;
  dismissReport(key: DocumentKey): Promise<void>;
  stopSession(): void;
}

/** Syncs now, and then whenever it is due, until it is stopped. */
export function startSyncSession(
  services: AppServices,
  { runMutex, onStateChange }: SyncSessionOptions,
): SyncSession {
  const { database, clock } = services;
  const { syncMode } = getDeviceSettings(database);
  const abortController = new AbortController();
  const { signal } = abortController;
  const scheduler = startSyncScheduler(database, {
    runMutex,
    executeRun,
    onTableChange: syncPendingRecords,
  });
  let engine: SyncEngine | null = null;
  let failureCount = 0;

  function publishState(changes: Partial<SyncState>): void {
    if (!signal.aborted) onStateChange(changes);
  }

  function getBacklog(): Partial<SyncState> {
    return engine === null ? {} : summarizeBacklog(database, engine.metadata, syncMode);
  }

  async function syncAndWatchTarget(): Promise<void> {
    if (engine === null) {
      engine = await openSyncEngine(services);
      publishState(getBacklog());
    }
    const target = await syncWithTarget(services, engine, {
      signal,
      onFileProgress: (fileProgress) => publishState({ fileProgress }),
      onRecordsExchanged: () => publishState(getBacklog()),
      onCloudSetupComplete: async () =>
        publishState({ recoveryCode: await readRecoveryCode(services) }),
    });
    if (signal.aborted) return;

    const cursor = engine.metadata.getCheckpoint()?.cursor ?? null;
    scheduler.watchTarget(target, cursor);
    await updateDeviceSettings(database, { lastSyncAt: clock.getTimestamp() });
  }

  function pauseUntilRetry(failureCause: SyncPauseCause): void {
    failureCount += 1;
    const delayMs = getRetryDelay(failureCount);
    scheduler.scheduleRetry(delayMs);
    publishState({ status: 'paused', failureCause, nextRetryAt: clock.getTimestamp() + delayMs });
    if (failureCause === 'signedOut') publishState({ recoveryCode: null });
  }

  async function executeRun(): Promise<void> {
    if (signal.aborted) return;

    publishState({ status: 'syncing', nextRetryAt: null });
    try {
      await syncAndWatchTarget();
      failureCount = 0;
      publishState({ status: 'idle', failureCause: null });
    } catch (error) {
      if (!signal.aborted) pauseUntilRetry(getPauseCause(error));
    }
    publishState({ ...getBacklog(), fileProgress: null });
  }

  function requestSync(): Promise<void> {
    engine?.clearFailedTransfers();
    return scheduler.requestRun();
  }

  // Downloads change the tables too, but leave nothing pending. A paused session keeps its backoff.
  function syncPendingRecords(): void {
    const backlog = getBacklog();
    publishState(backlog);
    const isWaitingForRetry = failureCount > 0 && !runMutex.isLocked();
    if (backlog.pendingRecordCount !== 0 && !isWaitingForRetry) void scheduler.requestRun();
  }

  const unsubscribeFromForeground = subscribeToForeground(
    services.appLifecycle,
    () => void requestSync(),
  );
  void scheduler.requestRun();

  return {
    requestSync,

    async dismissReport({ collection, id }) {
      await runMutex.runExclusive(() =>
        engine?.metadata.updateVersions(collection, [{ id, problem: null }]),
      );
      publishState(getBacklog());
    },

    stopSession() {
      abortController.abort();
      scheduler.stopScheduler();
      unsubscribeFromForeground();
    },
  };
}
