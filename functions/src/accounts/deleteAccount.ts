import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getEntitlementCollection } from './entitlements';
import { getRecoveryCodeCollection } from './recoveryCodes';
import { runSessionTransaction, type Session, setActiveSessionIds } from './sessions';

/** Deletes the records, the recovery code, the entitlement and the user of `session`. */
export async function deleteAccount(session: Session): Promise<void> {
  const { uid, sessionId } = session;
  const firestore = getFirestore();

  // Uploads stop first. The caller stays signed in, so that it can repeat a failed deletion.
  await runSessionTransaction(session, (transaction) => {
    transaction.delete(getEntitlementCollection().doc(uid));
    transaction.delete(getRecoveryCodeCollection().doc(uid));
    setActiveSessionIds(transaction, uid, [sessionId]);
  });
  await firestore.recursiveDelete(firestore.collection('users').doc(uid));

  // The empty list remains, because the ID tokens of a deleted user are valid for up to an hour.
  await runSessionTransaction(session, (transaction) => setActiveSessionIds(transaction, uid, []));
  await getAuth().deleteUser(uid);
}
