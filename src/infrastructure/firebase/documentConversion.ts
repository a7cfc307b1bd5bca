import { type DocumentData, type QueryDocumentSnapshot, serverTimestamp } from 'firebase/firestore';

import type { SyncDocument } from '@/core/records/syncDocument';

export function convertToFirestore({ record, formatVersion }: SyncDocument): DocumentData {
  // JSON turns -0 into 0. The SDK would send it as a double, which the rules refuse as an amount.
  const recordFields: DocumentData = JSON.parse(JSON.stringify(record));
  return { ...recordFields, formatVersion, serverUpdatedAt: serverTimestamp() };
}

/** Returns an unvalidated `SyncDocument`. */
export function convertFromFirestore(snapshot: QueryDocumentSnapshot): unknown {
  const { formatVersion, serverUpdatedAt, ...record } = snapshot.data();
  return { formatVersion, collection: snapshot.ref.parent.id, record };
}
