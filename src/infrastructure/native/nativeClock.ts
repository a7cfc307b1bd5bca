import type { Clock } from '../services/deviceServices';

export const nativeClock: Clock = {
  getTimestamp: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
