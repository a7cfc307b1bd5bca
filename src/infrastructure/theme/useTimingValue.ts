import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { createTimingConfig } from './motion';
import { useIsMotionReduced } from './useIsMotionReduced';

/** Returns a value that animates to `targetValue`. With reduced motion it has no intermediate values. */
export function useTimingValue(
  targetValue: number,
  duration: number,
  initialValue = targetValue,
): SharedValue<number> {
  const isMotionReduced = useIsMotionReduced();
  const value = useSharedValue(isMotionReduced ? targetValue : initialValue);

  useEffect(() => {
    value.set(
      isMotionReduced ? targetValue : withTiming(targetValue, createTimingConfig(duration)),
    );
  }, [duration, isMotionReduced, targetValue, value]);

  return value;
}
