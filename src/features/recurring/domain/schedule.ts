import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import times from 'lodash/times';

import { type CalendarDate, convertToLocalDate, getLocalCalendarDate } from '@/core/calendarDate';
import type { RecurrenceInterval, RecurringEntry } from '@/core/records/recurringEntry';

const MONTHS_PER_INTERVAL: Record<RecurrenceInterval, number> = {
  monthly: 1,
  quarterly: 3,
  yearly: 12,
};

export type Schedule = Pick<RecurringEntry, 'interval' | 'startDate'>;

/** Counts from `startDate`, so that the 31st returns after a shorter month. */
function getOccurrenceDate({ interval, startDate }: Schedule, intervalCount: number): CalendarDate {
  const monthCount = intervalCount * MONTHS_PER_INTERVAL[interval];
  return getLocalCalendarDate(addMonths(convertToLocalDate(startDate), monthCount));
}

/** Returns the occurrences after `schedule.startDate`, up to and including `lastDate`. */
export function listOccurrenceDates(schedule: Schedule, lastDate: CalendarDate): CalendarDate[] {
  const monthCount = differenceInCalendarMonths(
    convertToLocalDate(lastDate),
    convertToLocalDate(schedule.startDate),
  );
  const intervalCount = Math.floor(monthCount / MONTHS_PER_INTERVAL[schedule.interval]);
  const dates = times(intervalCount, (index) => getOccurrenceDate(schedule, index + 1));
  return dates.filter((date) => date <= lastDate);
}

export function getNextOccurrenceDate(schedule: Schedule, today: CalendarDate): CalendarDate {
  return getOccurrenceDate(schedule, listOccurrenceDates(schedule, today).length + 1);
}

export function isAfterEndDate({ endDate }: RecurringEntry, date: CalendarDate): boolean {
  return endDate !== null && date > endDate;
}
