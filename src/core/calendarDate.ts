import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day as `YYYY-MM-DD`. It has no time zone, and string order is chronological order. */
export type CalendarDate = string;

/** Returns the day that the device's time zone shows for a `Date` or a timestamp. */
export function getLocalCalendarDate(time: Date | number): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`, for date-fns arithmetic and for date pickers. */
export function convertToLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns null for a day that does not exist. `month` is 1 to 12. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  if (!isExists(year, month - 1, day)) return null;
  return getLocalCalendarDate(new Date(year, month - 1, day));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for January and 11 for December. */
export function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(5, 7)) - 1;
}
