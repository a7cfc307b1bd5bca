import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { CalendarDate } from '@/core/calendarDate';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { isActiveRecord } from '@/core/records/syncedRecord';

import { getNextOccurrenceDate } from './schedule';

/** Returns the running entries by next date, and the ended ones with the latest first. */
export function groupEntries(
  entries: readonly RecurringEntry[],
  today: CalendarDate,
): Record<'running' | 'ended', RecurringEntry[]> {
  const [running, ended] = partition(
    entries.filter(isActiveRecord),
    ({ endDate }) => endDate === null,
  );
  return {
    running: sortBy(running, (entry) => getNextOccurrenceDate(entry, today), 'createdAt'),
    ended: sortBy(ended, 'endDate', 'createdAt').reverse(),
  };
}
