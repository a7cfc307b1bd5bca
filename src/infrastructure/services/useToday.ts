import { useCallback, useSyncExternalStore } from 'react';

import { type CalendarDate, getLocalCalendarDate } from '@/core/calendarDate';

import { subscribeToForeground } from './subscribeToForeground';
import { useServices } from './useServices';

/** Returns the date in the device's time zone, and reads it again on foreground. */
export function useToday(): CalendarDate {
  const { appLifecycle, clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToForeground(appLifecycle, onChange),
    [appLifecycle],
  );

  return useSyncExternalStore(subscribe, () => getLocalCalendarDate(clock.getTimestamp()));
}
