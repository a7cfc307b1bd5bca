import { monotonicClockModule } from '../../../modules/monotonic-clock/monotonicClockModule';
import type { Clock } from '../services/deviceServices';

export const nativeClock: Clock = {
  getTimestamp: () => Date.now(),
  getMonotonicTime: () => monotonicClockModule.getElapsedMilliseconds(),
};
