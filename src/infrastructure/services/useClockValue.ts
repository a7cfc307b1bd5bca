import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToForeground } from './subscribeToForeground';
import { useServices } from './useServices';

/** Reads the clock again on foreground. `convertTimestamp` must round, for example to a day. */
export function useClockValue<TValue extends string | number>(
  convertTimestamp: (timestamp: number) => TValue,
): TValue {
  const { appLifecycle, clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToForeground(appLifecycle, onChange),
    [appLifecycle],
  );

  return useSyncExternalStore(subscribe, () => convertTimestamp(clock.getTimestamp()));
}
