import { type CalendarDate, getLocalCalendarDate } from '@/core/calendarDate';
import { createBackgroundTask } from '@/core/createBackgroundTask';
import type { Receipt } from '@/core/records/receipt';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import type { AppServices } from '@/infrastructure/services/appServices';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';

import { addDueOccurrences } from './addDueOccurrences';

interface GenerationCallbacks {
  onAdded: (receipts: readonly Receipt[]) => void;
  onError: (error: unknown) => void;
}

/**
 * Adds the due occurrences now, on foreground, and when a recurring entry is added, changed or
 * downloaded. Returns the function that stops it.
 */
export function startOccurrenceGeneration(
  services: AppServices,
  { onAdded, onError }: GenerationCallbacks,
): () => void {
  const { appLifecycle, clock, database } = services;
  let completedRun: { date: CalendarDate; entries: readonly RecurringEntry[] } | null = null;

  async function generateOccurrences(): Promise<void> {
    const date = getLocalCalendarDate(clock.getTimestamp());
    const entries = database.recurringEntries.getRecords();
    if (completedRun?.date === date && completedRun.entries === entries) return;

    const addedReceipts = await addDueOccurrences(services);
    completedRun = { date, entries };
    if (addedReceipts.length > 0) onAdded(addedReceipts);
  }

  const task = createBackgroundTask(generateOccurrences, onError);
  return task.startTask([
    database.recurringEntries.store.subscribe(task.requestRun),
    subscribeToForeground(appLifecycle, task.requestRun),
  ]);
}
