import type { SyncConnection } from '@/features/sync/data/engine/openSyncEngine';

import type { Injection, Step } from './schedules';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { interceptRequests } from '../fakes/interceptRequests';
import { interceptWrites } from '../faults/interceptWrites';
import type { SeedData } from '../support/openTestServices';
import { type EngineDevice, openEngineDevice } from '../support/sync/openEngineDevice';

class InjectedFault extends Error {}

interface SimulatedDeviceOptions {
  connection: SyncConnection;
  seedData: SeedData;
  overrides: Partial<FakeServices>;
  onLaunch: (device: EngineDevice) => void;
  runSteps: (steps: readonly Step[]) => Promise<void>;
}

export interface SimulatedDevice extends EngineDevice {
  isSyncing(): boolean;
  runSyncWithInjection(injection: Injection | null): Promise<void>;
}

export async function openSimulatedDevice(
  options: SimulatedDeviceOptions,
): Promise<SimulatedDevice> {
  let run: { injection: Injection | null; requestCount: number; writeCount: number } | null = null;

  function interceptWrite(): void {
    if (!run?.injection) return;
    const { kind, index } = run.injection;
    const writeIndex = run.writeCount++;
    if (kind === 'failedWrite' && writeIndex === index) throw new InjectedFault();
    if (kind === 'killedAtWrite' && writeIndex >= index) throw new InjectedFault();
  }

  async function interceptRequest(sendRequest: () => Promise<unknown>): Promise<unknown> {
    if (!run?.injection || run.requestCount++ !== run.injection.index) return sendRequest();

    const { injection } = run;
    if (injection.kind === 'lostRequest') throw new InjectedFault();
    if (injection.kind === 'concurrentSteps') await options.runSteps(injection.steps);
    const response = await sendRequest();
    if (injection.kind === 'lostResponse') throw new InjectedFault();
    return response;
  }

  const device = await openEngineDevice(options.connection, options.seedData, {
    ...options.overrides,
    ...interceptWrites(createFakeServices(), interceptWrite),
  });
  const reopenStorage = device.relaunchApp;
  options.onLaunch(device);

  async function relaunchApp(): Promise<void> {
    await reopenStorage();
    options.onLaunch(device);
  }

  async function runSyncWithInjection(injection: Injection | null): Promise<void> {
    run = { injection, requestCount: 0, writeCount: 0 };
    try {
      await device.engine.runSync(interceptRequests(device.connection, interceptRequest));
    } catch (error) {
      if (!(error instanceof InjectedFault)) throw error;
    }
    run = null;
    if (injection?.kind === 'killedAtWrite') await relaunchApp();
  }

  return Object.assign(device, {
    relaunchApp,
    runSyncWithInjection,
    isSyncing: () => run !== null,
  });
}
