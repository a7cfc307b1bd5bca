const RETRY_DELAYS_MS = [5_000, 30_000, 2 * 60_000, 10 * 60_000];
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** Returns the milliseconds to wait after `failureCount` consecutive failures. */
export function getRetryDelay(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
