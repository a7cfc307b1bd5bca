import type { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';

import { SYNC_COLLECTIONS } from '@/core/records/syncDocument';
import type { SyncTarget } from '@/infrastructure/services/syncServices';
import type { Database } from '@/infrastructure/storage/openDatabase';

const CHANGE_DELAY_MS = 2_000;
const DEBOUNCE_OPTIONS = { maxWait: 30_000 };

interface SyncSchedulerOptions {
  runMutex: Mutex;
  /** Must not reject. */
  executeRun: () => Promise<void>;
  /** Called, debounced, after writes to the synced tables. */
  onTableChange: () => void;
}

interface SyncScheduler {
  /** All requests that arrive during a run share one further run. */
  requestRun(): Promise<void>;
  /** Any run that starts earlier cancels it. */
  scheduleRetry(delayMs: number): void;
  /** Requests a run when `target` changes. The next run ends the subscription. */
  watchTarget(target: SyncTarget, cursor: string | null): void;
  stopScheduler(): void;
}

export function startSyncScheduler(
  database: Database,
  { runMutex, executeRun, onTableChange }: SyncSchedulerOptions,
): SyncScheduler {
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromTarget: (() => void) | null = null;

  const handleTableChange = debounce(onTableChange, CHANGE_DELAY_MS, DEBOUNCE_OPTIONS);
  const handleTargetChange = debounce(() => void requestRun(), CHANGE_DELAY_MS, DEBOUNCE_OPTIONS);
  const unsubscribeFunctions = SYNC_COLLECTIONS.map((collection) =>
    database[collection].store.subscribe(handleTableChange),
  );

  function cancelScheduledRuns(): void {
    clearTimeout(retryTimer);
    handleTargetChange.cancel();
    unsubscribeFromTarget?.();
    unsubscribeFromTarget = null;
  }

  function requestRun(): Promise<void> {
    queuedRun ??= runMutex.runExclusive(() => {
      queuedRun = null;
      cancelScheduledRuns();
      return executeRun();
    });
    return queuedRun;
  }

  return {
    requestRun,

    scheduleRetry(delayMs) {
      retryTimer = setTimeout(() => void requestRun(), delayMs);
    },

    watchTarget(target, cursor) {
      unsubscribeFromTarget = target.subscribeToChanges(cursor, handleTargetChange);
    },

    stopScheduler() {
      cancelScheduledRuns();
      handleTableChange.cancel();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
