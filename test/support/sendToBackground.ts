import type { FakeServices } from '../fakes/createFakeServices';

/** Leaves the app, advances the clock by `durationMs`, and returns to the app. */
export function sendToBackground({ appLifecycle, clock }: FakeServices, durationMs: number): void {
  appLifecycle.changeState('background');
  clock.advanceTime(durationMs);
  appLifecycle.changeState('active');
}
