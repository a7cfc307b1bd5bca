import sortBy from 'lodash/sortBy';

import { SYNC_COLLECTIONS, type SyncDocument } from '@/core/records/syncDocument';
import { createLocalDocument } from '@/features/sync/data/engine/localDocuments';
import {
  openSyncEngine,
  type SyncConnection,
  type SyncEngine,
  type SyncRunOptions,
} from '@/features/sync/data/engine/openSyncEngine';

import type { FakeServices } from '../../fakes/createFakeServices';
import { createMemoryCloudTarget } from '../../fakes/createMemoryCloudTarget';
import { createMemoryNasServer, NAS_LOGIN } from '../../fakes/createMemoryNasServer';
import {
  openTestServices,
  reopenTestServices,
  type SeedData,
  type TestServices,
} from '../openTestServices';

/** A device whose sync engine runs only when the test calls it. */
export interface EngineDevice {
  services: TestServices;
  engine: SyncEngine;
  connection: SyncConnection;
  runSync(options?: SyncRunOptions): Promise<void>;
  /** Discards everything that is held in memory. */
  relaunchApp(): Promise<void>;
  /** In collection and id order. */
  listDocuments(): SyncDocument[];
}

export const TARGET_KINDS = ['cloud', 'nas'] as const;

export function createEmptyTarget(kind: (typeof TARGET_KINDS)[number]): SyncConnection {
  if (kind === 'nas') return createMemoryNasServer().createConnection(NAS_LOGIN);
  return { target: createMemoryCloudTarget(500) };
}

export async function openEngineDevice(
  connection: SyncConnection,
  seedData: SeedData = {},
  overrides: Partial<FakeServices> = {},
): Promise<EngineDevice> {
  const services = await openTestServices(seedData, overrides);

  const device: EngineDevice = {
    services,
    engine: await openSyncEngine(services),
    connection,
    runSync: (options) => device.engine.runSync(device.connection, options),

    async relaunchApp() {
      device.services = await reopenTestServices(device.services);
      device.engine = await openSyncEngine(device.services);
    },

    listDocuments() {
      const { database } = device.services;
      const documents = SYNC_COLLECTIONS.flatMap((collection) =>
        database[collection]
          .getRecords()
          .map((record) => createLocalDocument(database, collection, record)),
      );
      return sortBy(documents, 'collection', 'record.id');
    },
  };
  return device;
}

export async function syncInOrder(...devices: EngineDevice[]): Promise<void> {
  for (const device of devices) await device.runSync();
}

/** Returns two devices that have both synced `seedData`. */
export async function openSyncedDevices(
  connection: SyncConnection,
  seedData: SeedData,
): Promise<[EngineDevice, EngineDevice]> {
  const firstDevice = await openEngineDevice(connection, seedData);
  const secondDevice = await openEngineDevice(connection);
  await syncInOrder(firstDevice, secondDevice);
  return [firstDevice, secondDevice];
}
