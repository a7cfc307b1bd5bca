import { signInAnonymously, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable, type HttpsCallableOptions } from 'firebase/functions';
import { z } from 'zod';

import type { SyncClients } from './createFirebaseClientFactory';
import { createFirestoreTarget } from './createFirestoreTarget';
import { getSignedInUid } from './getSignedInUid';
import { runRequest } from './runRequest';
import { type CloudConnection, SyncError } from '../services/syncServices';

const DELETION_TIMEOUT_MS = 300_000;

const verificationReplySchema = z.object({ isVerified: z.boolean() });
const recoveryCodeReplySchema = z.object({ recoveryCode: z.string() });
const redemptionReplySchema = z.object({ customToken: z.string().nullable() });

export function createCloudConnection(getClients: () => SyncClients): CloudConnection {
  async function callAsUser(
    functionName: string,
    data: unknown = null,
    options?: HttpsCallableOptions,
  ): Promise<unknown> {
    const { auth, functions } = getClients();
    await getSignedInUid(auth);
    const reply = await httpsCallable(functions, functionName, options)(data);
    return reply.data;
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
        const reply = verificationReplySchema.parse(await callAsUser('verifyPurchase', proof));
        if (reply.isVerified) return;
        throw new SyncError('purchaseNotVerified', `Store ${proof.store} did not confirm proof`);
      }),

    createRecoveryCode: () =>
      runRequest(async () => {
        const reply = recoveryCodeReplySchema.parse(await callAsUser('createRecoveryCode'));
        return reply.recoveryCode;
      }),

    redeemRecoveryCode: (recoveryCode) =>
      runRequest(async () => {
        const { auth, functions } = getClients();
        const reply = await httpsCallable(functions, 'redeemRecoveryCode')({ recoveryCode });
        const { customToken } = redemptionReplySchema.parse(reply.data);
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
