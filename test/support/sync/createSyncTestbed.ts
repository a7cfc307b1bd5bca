import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { createSyncStore, type SyncStore } from '@/features/sync/data/createSyncStore';
import { SyncError, type SyncFailureCause } from '@/infrastructure/services/syncServices';

import type { FakeServices } from '../../fakes/createFakeServices';
import {
  createMemoryCloudServer,
  type MemoryCloudServer,
} from '../../fakes/createMemoryCloudServer';
import { createMemoryNasServer, type MemoryNasServer } from '../../fakes/createMemoryNasServer';
import { interceptRequests, type RequestInterceptor } from '../../fakes/interceptRequests';
import {
  openFreshInstall,
  openTestServices,
  reopenTestServices,
  type SeedData,
  type TestServices,
} from '../openTestServices';

/** One device's access to the servers. */
interface DeviceNetwork {
  /** The method name of each request so far. */
  requests: string[];
  /** While set, every request fails with this cause. */
  failureCause: SyncFailureCause | null;
  serviceOverrides: Pick<FakeServices, 'connectCloud' | 'connectNas'>;
}

export interface StoreDevice {
  services: TestServices;
  store: SyncStore;
  network: DeviceNetwork;
}

export interface SyncTestbed {
  cloudServer: MemoryCloudServer;
  nasServer: MemoryNasServer;
  createNetwork(): DeviceNetwork;
  /** Opens an onboarded app that owns Pro, with a started store and sync off. */
  openDevice(seedData?: SeedData): Promise<StoreDevice>;
  openDeviceBeforeOnboarding(): Promise<StoreDevice>;
}

function startDevice(services: TestServices, network: DeviceNetwork): StoreDevice {
  const store = createSyncStore(services);
  store.getState().startSync();
  return { services, store, network };
}

export async function relaunchDevice({
  services,
  store,
  network,
}: StoreDevice): Promise<StoreDevice> {
  store.getState().stopSync();
  return startDevice(await reopenTestServices(services), network);
}

/** Creates an in-memory cloud and NAS, and devices that are connected to both. */
export function createSyncTestbed(): SyncTestbed {
  const cloudServer = createMemoryCloudServer();
  const nasServer = createMemoryNasServer();

  function createNetwork(): DeviceNetwork {
    const interceptor: RequestInterceptor = async (sendRequest, { methodName }) => {
      // Signing out needs no network.
      if (methodName === 'signOut') return sendRequest();

      network.requests.push(methodName);
      if (network.failureCause === null) return sendRequest();
      throw new SyncError(network.failureCause, `${methodName} failed`);
    };
    const cloud = interceptRequests(cloudServer.createConnection(), interceptor);
    const network: DeviceNetwork = {
      requests: [],
      failureCause: null,
      serviceOverrides: {
        connectCloud: () => cloud,
        connectNas: (login) => interceptRequests(nasServer.createConnection(login), interceptor),
      },
    };
    return network;
  }

  return {
    cloudServer,
    nasServer,
    createNetwork,

    async openDevice(seedData = {}) {
      const network = createNetwork();
      const deviceSettings = { proOwned: true, ...seedData.deviceSettings };
      const services = await openTestServices(
        { ...seedData, deviceSettings },
        network.serviceOverrides,
      );
      return startDevice(services, network);
    },

    async openDeviceBeforeOnboarding() {
      const network = createNetwork();
      const services = await openFreshInstall(network.serviceOverrides);
      await updateDeviceSettings(services.database, { proOwned: true });
      return startDevice(services, network);
    },
  };
}
