import { millisecondsInHour } from 'date-fns/constants';

import { createBackgroundTask } from '@/core/createBackgroundTask';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';

import { resolveRate } from './resolveRate';
import { listMissingRates, type MissingRate } from '../../domain/listMissingRates';

/** Above 1, so that one failing request does not block the other rates. */
const MAX_UNREACHABLE_COUNT_PER_RUN = 3;
const NOT_FOUND_RETRY_DELAY_MS = millisecondsInHour;

/**
 * Converts foreign-currency receipts now, after every change to receipts or tax settings, and on
 * foreground. `onError` receives failed writes. Returns the function that stops it.
 */
export function startRateResolver(
  services: AppServices,
  onError: (error: unknown) => void,
): () => void {
  const { appLifecycle, clock, database } = services;
  // By rate id, the receipts that an earlier run left unconverted. They wait for a foreground.
  const deferredReceiptIds = new Map<string, ReadonlySet<string>>();
  // By rate id, when a rate that the service lacks may be requested again.
  const retryTimestamps = new Map<string, number>();

  function isRateDue({ rateId, receiptIds }: MissingRate): boolean {
    if (clock.getTimestamp() < (retryTimestamps.get(rateId) ?? 0)) return false;
    return receiptIds.some((id) => !deferredReceiptIds.get(rateId)?.has(id));
  }

  async function resolveDueRates(signal: AbortSignal): Promise<void> {
    const { baseCurrency } = getTaxSettings(database);
    const receipts = database.receipts.getRecords();
    const dueRates = listMissingRates(receipts, baseCurrency, clock.getTimestamp()).filter(
      isRateDue,
    );
    // Deferred in advance, so that a run that ends early is not repeated by the next save.
    for (const rate of dueRates) deferredReceiptIds.set(rate.rateId, new Set(rate.receiptIds));

    let unreachableCount = 0;
    for (const { rateId, request, receiptIds } of dueRates) {
      if (signal.aborted || unreachableCount === MAX_UNREACHABLE_COUNT_PER_RUN) return;
      if (baseCurrency !== getTaxSettings(database).baseCurrency) return;

      const { kind } = await resolveRate(services, request, receiptIds);
      if (kind === 'found') deferredReceiptIds.delete(rateId);
      else if (kind === 'unreachable') unreachableCount++;
      else retryTimestamps.set(rateId, clock.getTimestamp() + NOT_FOUND_RETRY_DELAY_MS);
    }
  }

  const task = createBackgroundTask(resolveDueRates, onError);

  function retryDeferredRates(): void {
    deferredReceiptIds.clear();
    task.requestRun();
  }

  return task.startTask([
    database.receipts.store.subscribe(task.requestRun),
    database.taxSettings.store.subscribe(retryDeferredRates),
    subscribeToForeground(appLifecycle, retryDeferredRates),
  ]);
}
