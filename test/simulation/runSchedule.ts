import { millisecondsInHour } from 'date-fns/constants';

import { createDeterministicId } from '@/core/records/createDeterministicId';
import { addDueOccurrences } from '@/features/recurring/data/addDueOccurrences';
import type { SyncConnection } from '@/features/sync/data/engine/openSyncEngine';
import type { NasConnection } from '@/infrastructure/services/syncServices';

import { createVersionHistory, type VersionHistory } from './createVersionHistory';
import { openSimulatedDevice, type SimulatedDevice } from './openSimulatedDevice';
import { AUTOMATIC_OPERATIONS, type OperationName, USER_OPERATIONS } from './operations';
import type { DeviceIndex, Schedule, Step } from './schedules';
import { createFolder, createTrip } from '../factories/records';
import { createRentEntry } from '../factories/recurringRent';
import { createFakeClock, TEST_TIMESTAMP } from '../fakes/createFakeClock';
import { createMemoryCloudTarget } from '../fakes/createMemoryCloudTarget';
import { createMemoryNasServer, NAS_LOGIN } from '../fakes/createMemoryNasServer';
import { nodeCrypto } from '../fakes/nodeCrypto';
import type { SeedData } from '../support/openTestServices';
import { type EngineDevice, openEngineDevice } from '../support/sync/openEngineDevice';

/** Small, so that other devices write between the pages of one download. */
const CLOUD_PAGE_SIZE = 2;
const OPERATIONS = { ...USER_OPERATIONS, ...AUTOMATIC_OPERATIONS };
const DEFAULT_FOLDER = createFolder({ id: createDeterministicId('folder'), updatedAt: 0 });
const TRIP = createTrip({ id: createDeterministicId('trip') });
/** One occurrence is due at the start, and the next three days later. */
const RECURRING_ENTRY = {
  ...createRentEntry(DEFAULT_FOLDER, '2026-10-21'),
  id: createDeterministicId('recurringEntry'),
};
/** Each round distributes the changes that the downloads of the previous round caused. */
const FINAL_ROUND_COUNT = 4;

export interface SimulationResult {
  devices: readonly EngineDevice[];
  /** Joined at the end, so it shows what the target holds. */
  newDevice: EngineDevice;
  history: VersionHistory;
  nas: NasConnection;
}

async function runFinalSyncs(
  devices: readonly EngineDevice[],
  connection: SyncConnection,
): Promise<void> {
  for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex += 1) {
    for (const device of devices) {
      device.connection = connection;
      device.engine.clearFailedTransfers();
      await device.runSync();
      await addDueOccurrences(device.services);
    }
  }
}

/** Runs the steps on three devices whose clocks are an hour apart, then syncs without faults. */
export async function runSchedule({ targetKind, steps }: Schedule): Promise<SimulationResult> {
  const history = createVersionHistory();
  const cloud = { target: createMemoryCloudTarget(CLOUD_PAGE_SIZE) };
  const nas = createMemoryNasServer().createConnection(NAS_LOGIN);
  const finalConnection = targetKind === 'cloud' ? cloud : nas;
  let sequenceNumber = 0;

  function openDevice(deviceIndex: DeviceIndex, seedData: SeedData): Promise<SimulatedDevice> {
    return openSimulatedDevice({
      connection: targetKind === 'nas' ? nas : cloud,
      seedData: { folders: [DEFAULT_FOLDER], ...seedData },
      overrides: {
        clock: createFakeClock(TEST_TIMESTAMP - deviceIndex * millisecondsInHour),
        crypto: { ...nodeCrypto, createUuid: () => createDeterministicId(`${sequenceNumber++}`) },
      },
      onLaunch: ({ services }) => history.observeDatabase(deviceIndex, services.database),
      runSteps,
    });
  }

  async function runOperation(
    device: EngineDevice,
    name: OperationName,
    choice: number,
  ): Promise<void> {
    const applyOperation = (): Promise<unknown> =>
      OPERATIONS[name](device.services, { choice, text: `Text ${sequenceNumber++}` });
    await (name in USER_OPERATIONS ? history.recordUserChanges(applyOperation) : applyOperation());
  }

  async function runStep({ delayMs, deviceIndex, action }: Step): Promise<void> {
    for (const { services } of devices) services.clock.advanceTime(delayMs);
    const device = devices[deviceIndex];
    await addDueOccurrences(device.services);
    if (action.kind === 'operation') return runOperation(device, action.name, action.choice);

    // A concurrent step can select the device whose run it interrupts.
    if (device.isSyncing()) return;
    if (action.kind === 'sync') await device.runSyncWithInjection(action.injection);
    if (action.kind === 'relaunch') await device.relaunchApp();
    if (action.kind === 'switchTarget') device.connection = finalConnection;
  }

  async function runSteps(stepsToRun: readonly Step[]): Promise<void> {
    for (const step of stepsToRun) await runStep(step);
  }

  const devices = [
    await openDevice(0, { trips: [TRIP], recurringEntries: [RECURRING_ENTRY] }),
    await openDevice(1, { taxSettings: { baseCurrency: 'USD' } }),
    await openDevice(2, { taxSettings: { baseCurrency: 'CHF' } }),
  ] as const;
  await runOperation(devices[0], 'addReceipt', 0);
  await runSteps(steps);
  await runFinalSyncs(devices, finalConnection);

  const newDevice = await openEngineDevice(finalConnection);
  await newDevice.runSync();
  return { devices, newDevice, history, nas };
}
