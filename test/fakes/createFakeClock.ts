import type { Clock } from '@/infrastructure/services/deviceServices';

/** Noon on 2026-12-18 in the time zone of the test run. */
export const TEST_TIMESTAMP = new Date(2026, 11, 18, 12).getTime();

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
  /** Changes the wall clock only, as a user does in the device's settings. */
  setTimestamp(timestamp: number): void;
}

export function createFakeClock(initialTimestamp = TEST_TIMESTAMP): FakeClock {
  let currentTimestamp = initialTimestamp;
  let monotonicTime = 0;

  return {
    getTimestamp: () => currentTimestamp,
    getMonotonicTime: () => monotonicTime,

    advanceTime(durationMs) {
      currentTimestamp += durationMs;
      monotonicTime += durationMs;
    },

    setTimestamp(timestamp) {
      currentTimestamp = timestamp;
    },
  };
}
