import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToForeground } from './subscribeToForeground';
import { useServices } from './useServices';

/** Returns the year in the device's time zone, and reads it again on foreground. */
export function useCurrentYear(): number {
  const { appLifecycle, clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToForeground(appLifecycle, onChange),
    [appLifecycle],
  );

  return useSyncExternalStore(subscribe, () => new Date(clock.getTimestamp()).getFullYear());
}
