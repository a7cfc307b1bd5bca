import sortBy from 'lodash/sortBy';

import { createEmitter } from '@/core/createEmitter';
import type { SyncDocument } from '@/core/records/syncDocument';
import type { DocumentKey, SyncTarget } from '@/infrastructure/services/syncServices';

interface StoredDocument {
  json: string;
  updatedAt: number;
  /** Stands in for the server's timestamp. */
  sequenceNumber: number;
}

/** Creates the data of one cloud user: the latest document per key. */
export function createMemoryCloudTarget(pageSize: number): SyncTarget {
  const documentsByPath = new Map<string, StoredDocument>();
  const changes = createEmitter();
  const dataSetId = crypto.randomUUID();
  let lastSequenceNumber = 0;

  /** Returns false if the stored version has a higher `updatedAt`. */
  function storeDocument(syncDocument: SyncDocument): boolean {
    const { id, updatedAt } = syncDocument.record;
    const path = `${syncDocument.collection}/${id}`;
    if (updatedAt < (documentsByPath.get(path)?.updatedAt ?? 0)) return false;

    lastSequenceNumber += 1;
    const json = JSON.stringify(syncDocument);
    documentsByPath.set(path, { json, updatedAt, sequenceNumber: lastSequenceNumber });
    return true;
  }

  function listChanges(cursor: string | null): StoredDocument[] {
    const changedDocuments = [...documentsByPath.values()].filter(
      ({ sequenceNumber }) => sequenceNumber > Number(cursor),
    );
    return sortBy(changedDocuments, 'sequenceNumber');
  }

  return {
    getDataSetId: async () => dataSetId,

    async downloadChanges(cursor) {
      const changedDocuments = listChanges(cursor);
      const page = changedDocuments.slice(0, pageSize);
      return {
        documents: page.map(({ json }): unknown => JSON.parse(json)),
        cursor: String(page.at(-1)?.sequenceNumber ?? Number(cursor)),
        hasMore: changedDocuments.length > pageSize,
      };
    },

    async uploadDocuments(documents) {
      const rejectedKeys: DocumentKey[] = [];
      for (const syncDocument of documents) {
        if (storeDocument(syncDocument)) continue;
        rejectedKeys.push({ collection: syncDocument.collection, id: syncDocument.record.id });
      }
      if (rejectedKeys.length < documents.length) changes.emitEvent();
      return { rejectedKeys };
    },

    subscribeToChanges(cursor, listener) {
      if (listChanges(cursor).length > 0) listener();
      return changes.addListener(listener);
    },
  };
}
