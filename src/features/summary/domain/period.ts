import { type CalendarDate, getLocalCalendarDate } from '@/core/calendarDate';
import type { Period } from '@/core/figureQuery';

export const MONTHS_PER_YEAR = 12;
const MONTHS_PER_QUARTER = 3;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns the index of the first month and the index after the last month. */
function getMonthRange(period: Period): [number, number] {
  switch (period.type) {
    case 'year':
      return [0, MONTHS_PER_YEAR];
    case 'yearToDate':
      return [0, period.quarter * MONTHS_PER_QUARTER];
    case 'quarter':
      return [(period.quarter - 1) * MONTHS_PER_QUARTER, period.quarter * MONTHS_PER_QUARTER];
    case 'month':
      return [period.monthIndex, period.monthIndex + 1];
  }
}

export function getDateRange(period: Period): DateRange {
  const [startMonthIndex, endMonthIndex] = getMonthRange(period);
  return {
    startDate: getLocalCalendarDate(new Date(period.year, startMonthIndex, 1)),
    // Day 0 is the last day of the previous month.
    endDate: getLocalCalendarDate(new Date(period.year, endMonthIndex, 0)),
  };
}

export function isInDateRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
