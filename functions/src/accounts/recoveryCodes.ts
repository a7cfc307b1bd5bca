import { getAuth } from 'firebase-admin/auth';
import { type CollectionReference, getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { calculateSha256 } from '../calculateSha256';
import { generateRecoveryCode, normalizeRecoveryCode } from './recoveryCodeFormat';
import {
  getActiveSessionIds,
  runSessionTransaction,
  type Session,
  setActiveSessionIds,
} from './sessions';

/** Bounds the size of the document that the rules read on every request. */
const MAX_SESSION_COUNT = 100;

/** One document per uid, which holds only the hash of its code. */
export function getRecoveryCodeCollection(): CollectionReference {
  return getFirestore().collection('recoveryCodes');
}

/** Resolves with a new code. The previous code and all sessions but `session` become invalid. */
export async function replaceRecoveryCode(session: Session): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  await runSessionTransaction(session, (transaction) => {
    const codeHash = calculateCodeHash(recoveryCode);
    transaction.set(getRecoveryCodeCollection().doc(session.uid), { codeHash });
    setActiveSessionIds(transaction, session.uid, [session.sessionId]);
  });
  return recoveryCode;
}

/** Resolves with a token for a new session of the code's owner, or null if the code is unknown. */
export async function createCustomTokenForCode(typedCode: string): Promise<string | null> {
  const session = await addSession(calculateCodeHash(typedCode));
  return session && getAuth().createCustomToken(session.uid, { sessionId: session.sessionId });
}

function addSession(codeHash: string): Promise<Session | null> {
  return getFirestore().runTransaction(async (transaction) => {
    const matches = await transaction.get(
      getRecoveryCodeCollection().where('codeHash', '==', codeHash),
    );
    const uid = matches.docs[0]?.id;
    if (!uid) return null;

    const sessionId = randomUUID();
    const activeIds = await getActiveSessionIds(transaction, uid);
    setActiveSessionIds(transaction, uid, [...activeIds, sessionId].slice(-MAX_SESSION_COUNT));
    return { uid, sessionId };
  });
}

/** A code has 128 random bits, so it needs neither a salt nor a slow hash. */
function calculateCodeHash(recoveryCode: string): string {
  return calculateSha256(normalizeRecoveryCode(recoveryCode));
}
