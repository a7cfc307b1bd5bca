import { joinLabels } from '@/core/joinLabels';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { getNextOccurrenceDate } from '../domain/schedule';

/** Returns the interval with the next date, or with the end date. */
export function useScheduleLabel(entry: RecurringEntry): string {
  const { translate, formatDate } = useLocalizer();
  const today = useToday();
  const status =
    entry.endDate === null
      ? translate('recurring.nextDate', { date: formatDate(getNextOccurrenceDate(entry, today)) })
      : translate('recurring.endDate', { date: formatDate(entry.endDate) });
  return joinLabels(translate(`recurring.intervals.${entry.interval}`), status);
}
