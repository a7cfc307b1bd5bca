import {
  SYNC_FORMAT_VERSION,
  type SyncCollection,
  type SyncDocument,
} from '@/core/records/syncDocument';
import type { SyncedRecord } from '@/core/records/syncedRecord';
import { createReceiptChanges, getReceiptText } from '@/features/receipts/data/receiptTexts';
import type { DocumentKey } from '@/infrastructure/services/syncServices';
import type { Database, DatabaseChanges } from '@/infrastructure/storage/openDatabase';

export function isDocumentReadable(database: Database, { collection, id }: DocumentKey): boolean {
  const isTextReadable = collection !== 'receipts' || database.receiptTexts.isRecordReadable(id);
  return isTextReadable && database[collection].isRecordReadable(id);
}

/** `record` is a stored record of `collection`. */
export function createLocalDocument(
  database: Database,
  collection: SyncCollection,
  record: SyncedRecord,
): SyncDocument {
  const text = collection === 'receipts' ? getReceiptText(database, record.id) : {};
  return {
    formatVersion: SYNC_FORMAT_VERSION,
    collection,
    record: { ...record, ...text },
  } as SyncDocument;
}

/** Returns the changes that store `documents`, which all belong to `collection`. */
export function createDocumentChanges(
  database: Database,
  collection: SyncCollection,
  documents: readonly SyncDocument[],
): DatabaseChanges {
  if (collection !== 'receipts') return { [collection]: documents.map(({ record }) => record) };

  const receiptDocuments = documents.filter(
    (syncDocument) => syncDocument.collection === 'receipts',
  );
  return createReceiptChanges(
    database,
    receiptDocuments.map(({ record }) => record),
  );
}
