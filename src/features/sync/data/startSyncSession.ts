import type { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';

import { SYNC_COLLECTIONS } from '@/core/records/syncDocument';
import {
  getDeviceSettings,
  updateDeviceSettings,
} from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';

import { readRecoveryCode } from './cloudAccount';
import { openSyncEngine, type SyncEngine } from './openSyncEngine';
import { countPendingFiles, countPendingRecords, listReportedRecords } from './syncBacklog';
import { getPauseCause } from './syncFailures';
import { syncWithTarget } from './syncWithTarget';
import { getRetryDelay } from '../domain/getRetryDelay';
import type { SyncPauseCause, SyncState } from '../domain/syncState';

const CHANGE_DELAY_MS = 2_000;
const DEBOUNCE_OPTIONS = { maxWait: 30_000 };

interface SyncSessionOptions {
  /** Held during each run, so that the last run of a stopped session overlaps with nothing. */
  runMutex: Mutex;
  onStateChange: (changes: Partial<SyncState>) => void;
}

export interface SyncSession {
  /** Resolves when a run that started after this call has ended, whether or not it succeeded. */
  syncNow(): Promise<void>;
  stopSession(): void;
}

/** Syncs now, and then whenever it is due, until it is stopped. */
export function startSyncSession(
  services: AppServices,
  { runMutex, onStateChange }: SyncSessionOptions,
): SyncSession {
  const { database, clock } = services;
  const isNasSync = getDeviceSettings(database).syncMode === 'nas';
  const abortController = new AbortController();
  const { signal } = abortController;
  let engine: SyncEngine | null = null;
  let queuedRun: Promise<void> | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromTarget: (() => void) | null = null;

  function publishState(changes: Partial<SyncState>): void {
    if (!signal.aborted) onStateChange(changes);
  }

  function getBacklog(): Partial<SyncState> {
    if (engine === null) return {};
    return {
      pendingRecordCount: countPendingRecords(database, engine.metadata),
      pendingFileCount: isNasSync ? countPendingFiles(database, engine.metadata) : 0,
      reportedRecords: listReportedRecords(engine.metadata),
    };
  }

  async function syncAndSubscribe(): Promise<void> {
    engine ??= await openSyncEngine(services);
    publishState(getBacklog());
    const target = await syncWithTarget(services, engine, {
      signal,
      onFileProgress: (fileProgress) => publishState({ fileProgress }),
      onCloudSetupComplete: async () =>
        publishState({ recoveryCode: await readRecoveryCode(services) }),
    });
    if (signal.aborted) return;

    const cursor = engine.metadata.getCheckpoint()?.cursor ?? null;
    unsubscribeFromTarget = target.subscribeToChanges(cursor, handleTargetChange);
    await updateDeviceSettings(database, { lastSyncAt: clock.getTimestamp() });
  }

  /** Cancels what the previous run set up to trigger the next one. */
  function cancelTriggers(): void {
    clearTimeout(retryTimer);
    handleTargetChange.cancel();
    unsubscribeFromTarget?.();
    unsubscribeFromTarget = null;
  }

  function pauseUntilRetry(failureCause: SyncPauseCause): void {
    failureCount += 1;
    const delayMs = getRetryDelay(failureCount);
    retryTimer = setTimeout(() => void requestRun(), delayMs);
    publishState({ status: 'paused', failureCause, nextRetryAt: clock.getTimestamp() + delayMs });
    if (failureCause === 'signedOut') publishState({ recoveryCode: null });
  }

  async function executeRun(): Promise<void> {
    queuedRun = null;
    if (signal.aborted) return;

    cancelTriggers();
    publishState({ status: 'syncing', nextRetryAt: null });
    try {
      await syncAndSubscribe();
      failureCount = 0;
      publishState({ status: 'idle', failureCause: null });
    } catch (error) {
      if (!signal.aborted) pauseUntilRetry(getPauseCause(error));
    }
    publishState({ ...getBacklog(), fileProgress: null });
  }

  /** All requests that arrive during a run share one further run. */
  function requestRun(): Promise<void> {
    queuedRun ??= runMutex.runExclusive(executeRun);
    return queuedRun;
  }

  function syncNow(): Promise<void> {
    engine?.clearFailedTransfers();
    return requestRun();
  }

  // Downloads change the tables too, but leave nothing pending. A paused session keeps its backoff.
  function syncPendingRecords(): void {
    const backlog = getBacklog();
    publishState(backlog);
    const isWaitingForRetry = failureCount > 0 && !runMutex.isLocked();
    if (backlog.pendingRecordCount !== 0 && !isWaitingForRetry) void requestRun();
  }

  const handleTableChange = debounce(syncPendingRecords, CHANGE_DELAY_MS, DEBOUNCE_OPTIONS);
  const handleTargetChange = debounce(() => void requestRun(), CHANGE_DELAY_MS, DEBOUNCE_OPTIONS);
  const unsubscribeFunctions = [
    subscribeToForeground(services.appLifecycle, () => void syncNow()),
    ...SYNC_COLLECTIONS.map((collection) =>
      database[collection].store.subscribe(handleTableChange),
    ),
  ];
  void requestRun();

  return {
    syncNow,

    stopSession() {
      abortController.abort();
      handleTableChange.cancel();
      cancelTriggers();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
