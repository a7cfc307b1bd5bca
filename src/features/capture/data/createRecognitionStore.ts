import { Mutex } from 'async-mutex';
import without from 'lodash/without';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type BackgroundTask, createBackgroundTask } from '@/core/createBackgroundTask';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import {
  createMerchantHistory,
  type MerchantHistory,
} from '@/features/receipts/domain/createMerchantHistory';
import { sortReceiptsByCreation } from '@/features/receipts/domain/receiptLists';
import { isOnboarded } from '@/features/settings/domain/taxSettings';
import type { AppServices } from '@/infrastructure/services/appServices';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';
import type { Database } from '@/infrastructure/storage/openDatabase';

import type { ReadProgress } from './readStoredFile';
import { recognizeReceipt, resetFailedRecognition } from './recognizeReceipt';

export interface RecognitionState {
  /** The receipt that is being read. */
  activeReceiptId: string | null;
  /** Null until the first page of the active receipt is read. */
  progress: ReadProgress | null;
  /** Receipts that are still pending after a failed write. They wait for a retry or a foreground. */
  unsavedReceiptIds: readonly string[];
  /** `onError` receives failed writes. Returns the function that stops after the active file. */
  startRecognition(onError: (error: unknown) => void): () => void;
  /** Reads a failed or unsaved receipt again. */
  retryRecognition(receiptId: string): Promise<void>;
}

/** Returns the newest receipt first, so that a new scan does not wait behind a bulk import. */
function listQueuedReceipts(database: Database, excludedIds: ReadonlySet<string>): Receipt[] {
  // The tax country decides how dates and currencies are read.
  if (!isOnboarded(database.taxSettings.getRecords())) return [];

  const pendingReceipts = database.receipts
    .getRecords()
    .filter((receipt) => receipt.recognitionStatus === 'pending' && isActiveRecord(receipt));
  return sortReceiptsByCreation(pendingReceipts.filter(({ id }) => !excludedIds.has(id)));
}

/** Reads one file at a time. The queue is the set of pending receipts, so it is persistent. */
export function createRecognitionStore(services: AppServices): StoreApi<RecognitionState> {
  const { appLifecycle, database } = services;
  // A restarted task waits for the file that the stopped one is still reading.
  const runMutex = new Mutex();
  let task: BackgroundTask | null = null;
  let writeCount = 0;

  const store = createStore<RecognitionState>(() => ({
    activeReceiptId: null,
    progress: null,
    unsavedReceiptIds: [],
    startRecognition,
    retryRecognition,
  }));

  async function processReceipt(receipt: Receipt, history: MerchantHistory): Promise<void> {
    try {
      await recognizeReceipt(services, receipt, {
        history,
        onProgress: (progress) => store.setState({ activeReceiptId: receipt.id, progress }),
      });
    } catch (error) {
      store.setState((state) => ({ unsavedReceiptIds: [...state.unsavedReceiptIds, receipt.id] }));
      // A full disk would fail every other receipt too.
      if (!isDiskFullError(error)) task?.requestRun();
      throw error;
    } finally {
      store.setState({ activeReceiptId: null, progress: null });
    }
  }

  async function processQueue(signal: AbortSignal): Promise<void> {
    const receipts = listQueuedReceipts(database, new Set(store.getState().unsavedReceiptIds));
    if (receipts.length === 0) return;

    const history = createMerchantHistory(database.receipts.getRecords());
    for (const receipt of receipts) {
      if (signal.aborted) return;

      writeCount = 0;
      await processReceipt(receipt, history);
      // A write beside this receipt's own has changed the queue or the history, and requested a run.
      if (writeCount > 1) return;
    }
  }

  function startRecognition(onError: (error: unknown) => void): () => void {
    task = createBackgroundTask(
      (signal) => runMutex.runExclusive(() => processQueue(signal)),
      onError,
    );
    const { requestRun } = task;
    return task.startTask([
      database.taxSettings.store.subscribe(requestRun),
      // `lastSyncAt` changes after a sync, which can download the file of a pending receipt.
      database.deviceSettings.store.subscribe(requestRun),
      database.receipts.store.subscribe(() => {
        writeCount++;
        requestRun();
      }),
      subscribeToForeground(appLifecycle, () => {
        store.setState({ unsavedReceiptIds: [] });
        requestRun();
      }),
    ]);
  }

  async function retryRecognition(receiptId: string): Promise<void> {
    await resetFailedRecognition(services, receiptId);
    store.setState((state) => ({ unsavedReceiptIds: without(state.unsavedReceiptIds, receiptId) }));
    task?.requestRun();
  }

  return store;
}
