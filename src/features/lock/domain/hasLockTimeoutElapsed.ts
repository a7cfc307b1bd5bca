const LOCK_TIMEOUT_MS = 60_000;
/** Network time corrections move the wall clock by less than this. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export interface ClockReading {
  timestamp: number;
  monotonicTime: number;
}

/**
 * Uses both clocks, because the user can set the wall clock and the monotonic clock may pause
 * during sleep. A wall clock that was set back hides the real duration, so it counts as elapsed.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.timestamp - start.timestamp;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  const wasClockSetBack = wallDurationMs < monotonicDurationMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallDurationMs, monotonicDurationMs) >= LOCK_TIMEOUT_MS;
}
