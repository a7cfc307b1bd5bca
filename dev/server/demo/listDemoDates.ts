import { addDays } from 'date-fns/addDays';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import range from 'lodash/range';

import { type CalendarDate, convertToLocalDate, getLocalCalendarDate } from '@/core/calendarDate';

const DAYS_PER_YEAR = 365;
/** Keeps each of twelve evenly spaced dates in a month of its own. */
const FIRST_DAY_OFFSET = 1;

/**
 * Returns evenly spaced dates from the start of the last complete year until `today`. In December
 * the current year counts as complete. `phase` shifts them by that fraction of their interval.
 */
export function listDemoDates(
  today: CalendarDate,
  yearlyCount: number,
  phase: number,
): CalendarDate[] {
  const start = startOfYear(subMonths(convertToLocalDate(today), 11));
  return range(2 * yearlyCount)
    .map((index) => FIRST_DAY_OFFSET + Math.floor(((index + phase) * DAYS_PER_YEAR) / yearlyCount))
    .map((dayOffset) => getLocalCalendarDate(addDays(start, dayOffset)))
    .filter((date) => date < today);
}
