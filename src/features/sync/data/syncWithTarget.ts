import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import { SyncError, type SyncTarget } from '@/infrastructure/services/syncServices';

import { completeCloudSetup, runWithCloudAccess } from './cloudAccount';
import type { SyncEngine, SyncRunOptions } from './openSyncEngine';
import { readSyncSecret } from './syncSecrets';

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
  // A device backup restores the settings without the secrets.
  const login = await readSyncSecret(services.secretStorage, 'nasLogin');
  if (login === null) throw new SyncError('signedOut', 'No NAS login is stored');

  const nas = services.connectNas(login);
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
