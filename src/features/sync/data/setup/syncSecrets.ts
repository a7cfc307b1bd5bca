import type { SecretStorage } from '@/infrastructure/services/storageServices';
import type { NasLogin } from '@/infrastructure/services/syncServices';

/** The steps that remain are stored, so that a failed or killed setup continues with the next run. */
type CloudAccount =
  { kind: 'needsSignIn' } | { kind: 'needsRecoveryCode' } | { kind: 'ready'; recoveryCode: string };

interface SyncSecrets {
  cloudAccount: CloudAccount;
  nasLogin: NasLogin;
}

export async function readSyncSecret<TKey extends keyof SyncSecrets>(
  secretStorage: SecretStorage,
  key: TKey,
): Promise<SyncSecrets[TKey] | null> {
  const json = await secretStorage.getSecret(key);
  return json === null ? null : (JSON.parse(json) as SyncSecrets[TKey]);
}

/** A null `value` removes the secret. */
export function writeSyncSecret<TKey extends keyof SyncSecrets>(
  secretStorage: SecretStorage,
  key: TKey,
  value: SyncSecrets[TKey] | null,
): Promise<void> {
  return value === null
    ? secretStorage.removeSecret(key)
    : secretStorage.setSecret(key, JSON.stringify(value));
}
