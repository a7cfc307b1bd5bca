import {
  type DocumentReference,
  getDocsFromServer,
  limit,
  type Query,
  query,
  type QueryDocumentSnapshot,
  waitForPendingWrites,
} from 'firebase/firestore';

import { SYNC_COLLECTIONS } from '@/core/records/syncDocument';

import { createChangeQuery, getPosition, parseCursor } from './changeCursor';
import { convertFromFirestore } from './documentConversion';
import { runRequest } from './runRequest';
import type { ChangePage } from '../services/syncServices';

const PAGE_SIZE_PER_COLLECTION = 100;

export function downloadChangePage(
  userReference: DocumentReference,
  cursor: string | null,
): Promise<ChangePage> {
  return runRequest(async () => {
    const positions = parseCursor(cursor);
    const pages = await Promise.all(
      SYNC_COLLECTIONS.map(async (collectionName) => ({
        collectionName,
        snapshots: await fetchPage(createChangeQuery(userReference, collectionName, positions)),
      })),
    );

    for (const { collectionName, snapshots } of pages) {
      const lastSnapshot = snapshots.at(-1);
      if (lastSnapshot) positions[collectionName] = getPosition(lastSnapshot);
    }
    return {
      documents: pages.flatMap(({ snapshots }) => snapshots.map(convertFromFirestore)),
      cursor: JSON.stringify(positions),
      hasMore: pages.some(({ snapshots }) => snapshots.length === PAGE_SIZE_PER_COLLECTION),
    };
  });
}

async function fetchPage(changeQuery: Query): Promise<QueryDocumentSnapshot[]> {
  // The SDK applies pending writes to every result. One would hide the server's version of its
  // document, and the cursor would skip that version.
  await waitForPendingWrites(changeQuery.firestore);
  const page = await getDocsFromServer(query(changeQuery, limit(PAGE_SIZE_PER_COLLECTION)));
  return page.metadata.hasPendingWrites ? fetchPage(changeQuery) : page.docs;
}
