import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { getNextOccurrenceDate, listOccurrenceDates, type Schedule } from '../domain/schedule';

/** States what saving will add, because a past start date adds several receipts at once. */
export function SchedulePreview({ schedule }: { schedule: Schedule }): ReactElement {
  const { translate, formatDate } = useLocalizer();
  const today = useToday();
  const count = listOccurrenceDates(schedule, today).length;
  const date = formatDate(getNextOccurrenceDate(schedule, today));
  const message =
    count === 0
      ? translate('recurring.preview.next', { date })
      : translate('recurring.preview.withPast', { count, date });

  return <Banner icon="calendar-sync-outline" message={message} />;
}
