import { signInAnonymously, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable, type HttpsCallableOptions } from 'firebase/functions';
import { z } from 'zod';

import type { SyncClients } from './createFirebaseClientFactory';
import { createFirestoreTarget } from './createFirestoreTarget';
import { getSignedInUid } from './getSignedInUid';
import { runRequest } from './runRequest';
import { type CloudConnection, SyncError } from '../services/syncServices';

const DELETION_TIMEOUT_MS = 300_000;

const verificationResponseSchema = z.object({ isVerified: z.boolean() });
const recoveryCodeResponseSchema = z.object({ recoveryCode: z.string() });
const redemptionResponseSchema = z.object({ customToken: z.string().nullable() });

export function createCloudConnection(getClients: () => SyncClients): CloudConnection {
  async function callAsUser(
    functionName: string,
    data: unknown = null,
    options?: HttpsCallableOptions,
  ): Promise<unknown> {
    const { auth, functions } = getClients();
    await getSignedInUid(auth);
    const response = await httpsCallable(functions, functionName, options)(data);
    return response.data;
  }

  return {
    target: createFirestoreTarget(getClients),

    signIn: () =>
      runRequest(async () => {
        const { auth } = getClients();
        await auth.authStateReady();
        if (!auth.currentUser) await signInAnonymously(auth);
      }),

    signOut: () => runRequest(() => signOut(getClients().auth)),

    verifyPurchase: (proof) =>
      runRequest(async () => {
        const response = verificationResponseSchema.parse(
          await callAsUser('verifyPurchase', proof),
        );
        if (response.isVerified) return;
        throw new SyncError('purchaseNotVerified', `Store ${proof.store} did not confirm proof`);
      }),

    createRecoveryCode: () =>
      runRequest(async () => {
        const response = recoveryCodeResponseSchema.parse(await callAsUser('createRecoveryCode'));
        return response.recoveryCode;
      }),

    redeemRecoveryCode: (recoveryCode) =>
      runRequest(async () => {
        const { auth, functions } = getClients();
        const response = await httpsCallable(functions, 'redeemRecoveryCode')({ recoveryCode });
        const { customToken } = redemptionResponseSchema.parse(response.data);
        if (!customToken) throw new SyncError('invalidRecoveryCode', 'recoveryCode is unknown');
        await signInWithCustomToken(auth, customToken);
      }),

    deleteCloudData: () =>
      runRequest(async () => {
        await callAsUser('deleteCloudData', null, { timeout: DELETION_TIMEOUT_MS });
        await signOut(getClients().auth);
      }, DELETION_TIMEOUT_MS),
  };
}
