import type { CalendarDate } from '@/core/calendarDate';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

import { getNextOccurrenceDate } from './schedule';

/** `next on 1 Jan 2027` or `ended on 18 Dec 2026` */
export function formatEntryStatus(
  entry: RecurringEntry,
  today: CalendarDate,
  { translate, formatDate }: Localizer,
): string {
  return entry.endDate === null
    ? translate('recurring.nextDate', { date: formatDate(getNextOccurrenceDate(entry, today)) })
    : translate('recurring.endDate', { date: formatDate(entry.endDate) });
}
