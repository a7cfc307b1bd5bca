import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';

/** The session of the device that created the uid. Its token has no `sessionId` claim. */
const INITIAL_SESSION_ID = 'initial';

/**
 * One device's sign-in. Revoking refresh tokens would leave a device signed in for up to an hour,
 * and would include the caller. So `sessions/{uid}` lists the active sessions, and both the
 * functions and firestore.rules check that list on every request.
 */
export interface Session {
  uid: string;
  sessionId: string;
}

export function getCallerSession({ auth }: CallableRequest<unknown>): Session {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  return { uid: auth.uid, sessionId: auth.token.sessionId ?? INITIAL_SESSION_ID };
}

/** Runs `writeChanges` in a transaction that fails unless `session` is active. */
export function runSessionTransaction(
  session: Session,
  writeChanges: (transaction: Transaction) => void | Promise<void>,
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const activeIds = await getActiveSessionIds(transaction, session.uid);
    if (!activeIds.includes(session.sessionId)) {
      throw new HttpsError('unauthenticated', `sessionId ${session.sessionId} is revoked`);
    }
    await writeChanges(transaction);
  });
}

export async function getActiveSessionIds(
  transaction: Transaction,
  uid: string,
): Promise<string[]> {
  const snapshot = await transaction.get(getSessionListReference(uid));
  return snapshot.get('activeIds') ?? [INITIAL_SESSION_ID];
}

export function setActiveSessionIds(
  transaction: Transaction,
  uid: string,
  activeIds: string[],
): void {
  transaction.set(getSessionListReference(uid), { activeIds });
}

function getSessionListReference(uid: string): DocumentReference {
  return getFirestore().collection('sessions').doc(uid);
}
