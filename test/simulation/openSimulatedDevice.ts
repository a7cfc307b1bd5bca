import type { SyncConnection } from '@/features/sync/data/openSyncEngine';

import type { Disturbance, Step } from './schedules';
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
  runDisturbedSync(disturbance: Disturbance | null): Promise<void>;
}

export async function openSimulatedDevice(
  options: SimulatedDeviceOptions,
): Promise<SimulatedDevice> {
  let run: { disturbance: Disturbance | null; requestCount: number; writeCount: number } | null =
    null;

  function disturbWrite(): void {
    if (!run?.disturbance) return;
    const { kind, index } = run.disturbance;
    const writeIndex = run.writeCount++;
    if (kind === 'failedWrite' && writeIndex === index) throw new InjectedFault();
    if (kind === 'killedAtWrite' && writeIndex >= index) throw new InjectedFault();
  }

  async function disturbRequest(sendRequest: () => Promise<unknown>): Promise<unknown> {
    if (!run?.disturbance || run.requestCount++ !== run.disturbance.index) return sendRequest();

    const { disturbance } = run;
    if (disturbance.kind === 'lostRequest') throw new InjectedFault();
    if (disturbance.kind === 'concurrentSteps') await options.runSteps(disturbance.steps);
    const response = await sendRequest();
    if (disturbance.kind === 'lostResponse') throw new InjectedFault();
    return response;
  }

  const device = await openEngineDevice(options.connection, options.seedData, {
    ...options.overrides,
    ...interceptWrites(createFakeServices(), disturbWrite),
  });
  const reopenStorage = device.relaunchApp;
  options.onLaunch(device);

  async function relaunchApp(): Promise<void> {
    await reopenStorage();
    options.onLaunch(device);
  }

  async function runDisturbedSync(disturbance: Disturbance | null): Promise<void> {
    run = { disturbance, requestCount: 0, writeCount: 0 };
    try {
      await device.engine.runSync(interceptRequests(device.connection, disturbRequest));
    } catch (error) {
      if (!(error instanceof InjectedFault)) throw error;
    }
    run = null;
    if (disturbance?.kind === 'killedAtWrite') await relaunchApp();
  }

  return Object.assign(device, { relaunchApp, runDisturbedSync, isSyncing: () => run !== null });
}
