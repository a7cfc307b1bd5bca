import type { SyncMode } from '@/core/records/deviceSettings';
import {
  getDeviceSettings,
  updateDeviceSettings,
} from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { NasLogin } from '@/infrastructure/services/syncServices';

import { runWithCloudAccess } from './cloudAccount';
import { readSyncSecret, writeSyncSecret } from './syncSecrets';

async function saveSyncMode(
  { database, secretStorage }: AppServices,
  syncMode: SyncMode,
  nasUrl: string | null = null,
): Promise<void> {
  const settings = getDeviceSettings(database);
  if (settings.syncMode !== syncMode || settings.nasUrl !== nasUrl) {
    await updateDeviceSettings(database, { syncMode, nasUrl, lastSyncAt: null });
  }
  if (syncMode !== 'nas') await writeSyncSecret(secretStorage, 'nasLogin', null);
}

/** Resumes this device's account, or has the next run create one. */
export async function turnOnCloud(services: AppServices): Promise<void> {
  if ((await readSyncSecret(services.secretStorage, 'cloudAccount')) === null) {
    // With a stale sign-in, the new recovery code would sign out that user's other devices.
    await services.connectCloud().signOut();
    await writeSyncSecret(services.secretStorage, 'cloudAccount', { kind: 'needsSignIn' });
  }
  await saveSyncMode(services, 'cloud');
}

export async function joinCloud(services: AppServices, typedCode: string): Promise<void> {
  const recoveryCode = typedCode.trim().toUpperCase();
  await services.connectCloud().redeemRecoveryCode(recoveryCode);
  await writeSyncSecret(services.secretStorage, 'cloudAccount', { kind: 'ready', recoveryCode });
  await saveSyncMode(services, 'cloud');
}

/**
 * Has the next run replace the code. A request that seems to fail may still have revoked the old
 * code, so that code is discarded first and the replacement is retried until it succeeds.
 */
export function requestNewRecoveryCode({ secretStorage }: AppServices): Promise<void> {
  return writeSyncSecret(secretStorage, 'cloudAccount', { kind: 'needsRecoveryCode' });
}

export async function deleteCloudData(services: AppServices): Promise<void> {
  // Turned off first, because a run after a partial deletion would upload everything again.
  if (getDeviceSettings(services.database).syncMode === 'cloud') await turnOffSync(services);

  const cloud = services.connectCloud();
  await runWithCloudAccess(services, cloud, () => cloud.deleteCloudData());
  await writeSyncSecret(services.secretStorage, 'cloudAccount', null);
  await cloud.signOut();
}

/** The password stays as typed, because it may start or end with a space. */
function trimLogin({ url, user, password }: NasLogin): NasLogin {
  return { url: url.trim(), user: user.trim(), password };
}

export function testNasConnection(services: AppServices, typedLogin: NasLogin): Promise<void> {
  return services.connectNas(trimLogin(typedLogin)).testConnection();
}

export async function turnOnNas(services: AppServices, typedLogin: NasLogin): Promise<void> {
  const login = trimLogin(typedLogin);
  await testNasConnection(services, login);
  await writeSyncSecret(services.secretStorage, 'nasLogin', login);
  await saveSyncMode(services, 'nas', login.url);
}

/** Keeps the cloud account, so that its data can be resumed or deleted later. */
export function turnOffSync(services: AppServices): Promise<void> {
  return saveSyncMode(services, 'off');
}
