import { type CollectionReference, FieldValue, getFirestore } from 'firebase-admin/firestore';

import { runSessionTransaction, type Session } from './sessions';

/** Allows for reinstalls, yet a published proof cannot entitle any number of users. */
const MAX_UIDS_PER_PURCHASE = 5;

/** One document per uid. The rules refuse every upload of a uid that has none. */
export function getEntitlementCollection(): CollectionReference {
  return getFirestore().collection('entitlements');
}

/** Entitles `session.uid`, and removes all but the newest entitlements of `purchaseId`. */
export function grantEntitlement(session: Session, purchaseId: string): Promise<void> {
  const entitlements = getEntitlementCollection();
  return runSessionTransaction(session, async (transaction) => {
    const newestFirst = await transaction.get(
      entitlements.where('purchaseId', '==', purchaseId).orderBy('verifiedAt', 'desc'),
    );
    const evictedEntitlements = newestFirst.docs
      .filter((entitlement) => entitlement.id !== session.uid)
      .slice(MAX_UIDS_PER_PURCHASE - 1);

    for (const entitlement of evictedEntitlements) transaction.delete(entitlement.ref);
    transaction.set(entitlements.doc(session.uid), {
      purchaseId,
      verifiedAt: FieldValue.serverTimestamp(),
    });
  });
}
