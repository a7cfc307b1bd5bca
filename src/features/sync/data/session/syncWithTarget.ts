import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { SyncTarget } from '@/infrastructure/services/syncServices';

import type { SyncEngine, SyncRunOptions } from '../engine/openSyncEngine';
import { completeCloudSetup, runWithCloudAccess } from '../setup/cloudAccount';
import { connectStoredNas } from '../setup/connectStoredNas';

interface TargetSyncOptions extends SyncRunOptions {
  /** Called before the first record is transferred, when the recovery code exists. */
  onCloudSetupComplete: () => Promise<void>;
}

async function syncWithCloud(
  services: AppServices,
  engine: SyncEngine,
  options: TargetSyncOptions,
): Promise<SyncTarget> {
  const cloud = services.connectCloud();
  await runWithCloudAccess(services, cloud, async () => {
    await completeCloudSetup(services, cloud);
    await options.onCloudSetupComplete();
    await engine.runSync(cloud, options);
  });
  return cloud.target;
}

async function syncWithNas(
  services: AppServices,
  engine: SyncEngine,
  options: SyncRunOptions,
): Promise<SyncTarget> {
  const nas = await connectStoredNas(services);
  await engine.runSync(nas, options);
  return nas.target;
}

/** Runs the engine against the target of the current `syncMode`, and resolves with that target. */
export function syncWithTarget(
  services: AppServices,
  engine: SyncEngine,
  options: TargetSyncOptions,
): Promise<SyncTarget> {
  switch (getDeviceSettings(services.database).syncMode) {
    case 'cloud':
      return syncWithCloud(services, engine, options);
    case 'nas':
      return syncWithNas(services, engine, options);
    case 'off':
      throw new Error('syncMode is "off"; expected "cloud" or "nas"');
  }
}
