import { useEffect } from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createTimingConfig } from './motion';
import { useIsMotionReduced } from './useIsMotionReduced';

/** Returns a value that animates to `targetValue`. With reduced motion it has no intermediate values. */
export function useTimingValue(
  targetValue: number,
  duration: number,
  initialValue = targetValue,
  delay = 0,
): SharedValue<number> {
  const isMotionReduced = useIsMotionReduced();
  const value = useSharedValue(isMotionReduced ? targetValue : initialValue);

  useEffect(() => {
    value.set(
      isMotionReduced
        ? targetValue
        : withDelay(
            delay,
            withTiming(targetValue, createTimingConfig(duration)),
            ReduceMotion.Never,
          ),
    );
  }, [delay, duration, isMotionReduced, targetValue, value]);

  return value;
}
