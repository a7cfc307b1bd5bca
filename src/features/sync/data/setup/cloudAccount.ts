import type { Services } from '@/infrastructure/services/services';
import { type CloudConnection, SyncError } from '@/infrastructure/services/syncServices';

import { hasFailureCause } from '../syncFailures';
import { readSyncSecret, writeSyncSecret } from './syncSecrets';

export async function readRecoveryCode({ secretStorage }: Services): Promise<string | null> {
  const account = await readSyncSecret(secretStorage, 'cloudAccount');
  return account?.kind === 'ready' ? account.recoveryCode : null;
}

async function verifyPurchase({ billing }: Services, cloud: CloudConnection): Promise<void> {
  const proof = await billing.getPurchaseProof().catch((cause: unknown) => {
    throw new SyncError('purchaseNotVerified', 'getPurchaseProof failed', { cause });
  });
  if (proof === null) throw new SyncError('purchaseNotVerified', 'getPurchaseProof returned null');
  await cloud.verifyPurchase(proof);
}

/** Performs the setup steps that the stored account still needs. */
export async function completeCloudSetup(
  services: Services,
  cloud: CloudConnection,
): Promise<void> {
  const account = await readSyncSecret(services.secretStorage, 'cloudAccount');
  if (account === null || account.kind === 'ready') return;

  if (account.kind === 'needsSignIn') await cloud.signIn();
  await verifyPurchase(services, cloud);
  const recoveryCode = await cloud.createRecoveryCode();
  await writeSyncSecret(services.secretStorage, 'cloudAccount', { kind: 'ready', recoveryCode });
}

/** An anonymous sign-in would create a new user, and silently split this device from the others. */
async function restoreSignIn(services: Services, cloud: CloudConnection): Promise<void> {
  const recoveryCode = await readRecoveryCode(services);
  try {
    if (recoveryCode !== null) return await cloud.redeemRecoveryCode(recoveryCode);
  } catch (error) {
    if (!hasFailureCause(error, 'invalidRecoveryCode')) throw error;
  }
  await writeSyncSecret(services.secretStorage, 'cloudAccount', null);
  throw new SyncError('signedOut', 'No valid recovery code is stored');
}

/** Runs `runOperation`, and once more after restoring a missing sign-in or entitlement. */
export async function runWithCloudAccess(
  services: Services,
  cloud: CloudConnection,
  runOperation: () => Promise<void>,
): Promise<void> {
  try {
    await runOperation();
  } catch (error) {
    if (hasFailureCause(error, 'signedOut')) {
      await restoreSignIn(services, cloud);
    } else if (hasFailureCause(error, 'permissionDenied', 'purchaseNotVerified')) {
      await verifyPurchase(services, cloud);
    } else {
      throw error;
    }
    await runOperation();
  }
}
