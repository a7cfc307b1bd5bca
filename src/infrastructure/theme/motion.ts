import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

/** In milliseconds. */
export const DURATIONS = {
  skeletonDelay: 150,
  selection: 180,
  sheet: 280,
  amount: 450,
  chart: 450,
  chartStagger: 25,
  recognitionLoop: 1600,
  toast: 4000,
  longToast: 7000,
} as const;

export const STANDARD_EASING = Easing.bezierFn(0.2, 0, 0, 1);

/** The caller checks `useIsMotionReduced`, because Reanimated reads that setting only at launch. */
export function createTimingConfig(duration: number): WithTimingConfig {
  return { duration, easing: STANDARD_EASING, reduceMotion: ReduceMotion.Never };
}
