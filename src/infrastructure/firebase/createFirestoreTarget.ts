import {
  doc,
  type DocumentReference,
  limitToLast,
  onSnapshot,
  query,
  type Unsubscribe,
} from 'firebase/firestore';

import { SYNC_COLLECTIONS } from '@/core/records/syncDocument';

import { createChangeQuery, parseCursor } from './changeCursor';
import type { SyncClients } from './createFirebaseClientFactory';
import { downloadChangePage } from './downloadChangePage';
import { getSignedInUid } from './getSignedInUid';
import { runRequest } from './runRequest';
import { uploadDocuments } from './uploadDocuments';
import type { SyncTarget } from '../services/syncServices';

export function createFirestoreTarget(getClients: () => SyncClients): SyncTarget {
  function getUserReference(): Promise<DocumentReference> {
    return runRequest(async () => {
      const { auth, firestore } = getClients();
      return doc(firestore, 'users', await getSignedInUid(auth));
    });
  }

  return {
    // A uid is random and is deleted together with its data, so it identifies the data set.
    getDataSetId: async () => (await getUserReference()).id,
    downloadChanges: async (cursor) => downloadChangePage(await getUserReference(), cursor),
    uploadDocuments: async (documents) => uploadDocuments(await getUserReference(), documents),

    // A failure also calls `listener`: the download that follows reports the cause.
    subscribeToChanges(cursor, listener) {
      let isSubscribed = true;
      let removeListeners: Unsubscribe | undefined;
      getUserReference()
        .then((userReference) => {
          if (isSubscribed) removeListeners = addSnapshotListeners(userReference, cursor, listener);
        })
        .catch(() => {
          if (isSubscribed) listener();
        });
      return () => {
        isSubscribed = false;
        removeListeners?.();
      };
    },
  };
}

function addSnapshotListeners(
  userReference: DocumentReference,
  cursor: string | null,
  listener: () => void,
): Unsubscribe {
  const positions = parseCursor(cursor);
  const unsubscribeFunctions = SYNC_COLLECTIONS.map((collectionName) =>
    onSnapshot(query(createChangeQuery(userReference, collectionName, positions), limitToLast(1)), {
      next(snapshot) {
        if (!snapshot.empty && !snapshot.metadata.hasPendingWrites) listener();
      },
      error: () => listener(),
    }),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
