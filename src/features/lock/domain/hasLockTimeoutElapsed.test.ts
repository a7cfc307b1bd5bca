import { hasLockTimeoutElapsed } from './hasLockTimeoutElapsed';

describe('hasLockTimeoutElapsed', () => {
  it.each([
    [false, 'just under a minute has passed', 59_999, 59_999],
    [true, 'a minute has passed', 60_000, 60_000],
    [true, 'the monotonic clock paused during an hour of sleep', 3_600_000, 5000],
    [true, 'the wall clock was set back to hide an hour', 10_000, 3_600_000],
    [true, 'the wall clock was set back after sleep', 10_000, 40_000],
    [true, 'the wall clock was set to before the start', -5000, 0],
    [false, 'network time corrected the wall clock by a second', 9000, 10_000],
  ])('returns %s if %s', (expected, _description, timestamp, monotonicTime) => {
    const start = { timestamp: 0, monotonicTime: 0 };

    expect(hasLockTimeoutElapsed(start, { timestamp, monotonicTime })).toBe(expected);
  });
});
