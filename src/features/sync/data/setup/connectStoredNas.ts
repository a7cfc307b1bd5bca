import type { AppServices } from '@/infrastructure/services/appServices';
import { type NasConnection, SyncError } from '@/infrastructure/services/syncServices';

import { readSyncSecret } from './syncSecrets';

export async function connectStoredNas(services: AppServices): Promise<NasConnection> {
  // A device backup restores the settings without the secrets.
  const login = await readSyncSecret(services.secretStorage, 'nasLogin');
  if (login === null) throw new SyncError('signedOut', 'No NAS login is stored');
  return services.connectNas(login);
}
