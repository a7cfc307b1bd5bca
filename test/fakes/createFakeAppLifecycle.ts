import { createEmitter } from '@/core/createEmitter';
import type { AppLifecycle, LifecycleState } from '@/infrastructure/services/deviceServices';

export interface FakeAppLifecycle extends AppLifecycle {
  changeState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<LifecycleState>();
  return { subscribeToState: emitter.addListener, changeState: emitter.emitEvent };
}
