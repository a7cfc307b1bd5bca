import { nativeAppLifecycle } from '@/infrastructure/native/nativeAppLifecycle';
import type { Clock } from '@/infrastructure/services/deviceServices';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '@test/fakes/createFakeAppLifecycle';

import type { StandInContext } from './standInContext';

export interface LifecycleStandIn {
  appLifecycle: FakeAppLifecycle;
  clock: Clock;
  /** Leaves the app, advances its clock by `durationMs`, and returns to it without waiting. */
  sendToBackground(durationMs: number): Promise<void>;
}

export function createLifecycleStandIn({ store, saveState }: StandInContext): LifecycleStandIn {
  const appLifecycle = createFakeAppLifecycle();
  nativeAppLifecycle.subscribeToState(appLifecycle.changeState);

  return {
    appLifecycle,
    clock: {
      getTimestamp: () => Date.now() + store.getState().clockOffsetMs,
      getMonotonicTime: () => performance.now() + store.getState().clockOffsetMs,
    },

    async sendToBackground(durationMs) {
      appLifecycle.changeState('inactive');
      appLifecycle.changeState('background');
      await saveState({ clockOffsetMs: store.getState().clockOffsetMs + durationMs });
      appLifecycle.changeState('active');
    },
  };
}
