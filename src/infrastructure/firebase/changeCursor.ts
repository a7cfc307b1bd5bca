import {
  collection,
  documentId,
  type DocumentReference,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import { z } from 'zod';

import { SYNC_COLLECTIONS, type SyncCollection } from '@/core/records/syncDocument';

/** The last document read. The id is needed because a batch shares one server timestamp. */
const positionSchema = z.object({ seconds: z.int(), nanoseconds: z.int(), id: z.string() });
type Position = z.infer<typeof positionSchema>;

const positionsSchema = z.partialRecord(z.enum(SYNC_COLLECTIONS), positionSchema);
type PositionsByCollection = z.infer<typeof positionsSchema>;

export function parseCursor(cursor: string | null): PositionsByCollection {
  return cursor === null ? {} : positionsSchema.parse(JSON.parse(cursor));
}

export function getPosition(snapshot: QueryDocumentSnapshot): Position {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('serverUpdatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

/** Returns the query for the documents of `collectionName` after its position, oldest first. */
export function createChangeQuery(
  userReference: DocumentReference,
  collectionName: SyncCollection,
  positions: PositionsByCollection,
): Query {
  const orderedQuery = query(
    collection(userReference, collectionName),
    orderBy('serverUpdatedAt'),
    orderBy(documentId()),
  );
  const position = positions[collectionName];
  if (!position) return orderedQuery;
  const serverUpdatedAt = new Timestamp(position.seconds, position.nanoseconds);
  return query(orderedQuery, startAfter(serverUpdatedAt, position.id));
}
