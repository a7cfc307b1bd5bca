import type { Services } from './services';
import { createDeviceMediaStore, type DeviceMediaStore } from '../storage/createDeviceMediaStore';
import { type Database, openDatabase } from '../storage/openDatabase';
import { removeTemporaryFiles } from '../storage/temporaryFiles';

/** The first parameter of every operation: the services and the data opened through them. */
export interface AppServices extends Services {
  database: Database;
  mediaStore: DeviceMediaStore;
}

export async function openAppServices(services: Services): Promise<AppServices> {
  // A failed cleanup must not block the launch; the next launch repeats it.
  const cleanup = Promise.allSettled([removeTemporaryFiles(services.fileSystem)]);
  const database = await openDatabase(services.keyValueStorage);
  await cleanup;
  return { ...services, database, mediaStore: createDeviceMediaStore(services) };
}
