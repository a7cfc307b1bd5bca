import { type CalendarDate, getLocalCalendarDate } from '@/core/calendarDate';

import { useClockValue } from './useClockValue';

/** Returns the date in the device's time zone, and reads it again on foreground. */
export function useToday(): CalendarDate {
  return useClockValue(getLocalCalendarDate);
}
