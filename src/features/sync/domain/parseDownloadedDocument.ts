import { z } from 'zod';

import {
  SYNC_COLLECTIONS,
  SYNC_FORMAT_VERSION,
  type SyncDocument,
  syncDocumentSchema,
} from '@/core/records/syncDocument';
import type { DocumentKey } from '@/infrastructure/services/syncServices';

export class NewerSyncFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion is ${formatVersion}; the maximum is ${SYNC_FORMAT_VERSION}`);
    this.name = 'NewerSyncFormatError';
  }
}

export interface ParsedDocument extends DocumentKey {
  /** Null if the downloaded value is invalid. */
  syncDocument: SyncDocument | null;
}

const newerFormatSchema = z.object({ formatVersion: z.int().gt(SYNC_FORMAT_VERSION) });

/** The key under which a value is reported that does not name its record. */
const UNIDENTIFIED_KEY: DocumentKey = { collection: 'receipts', id: 'unidentified' };

const documentKeySchema = z
  .object({
    collection: z.enum(SYNC_COLLECTIONS),
    record: z.object({ id: z.string().regex(/^[\w-]{1,64}$/) }),
  })
  .transform(({ collection, record }): DocumentKey => ({ collection, id: record.id }))
  .catch(UNIDENTIFIED_KEY);

/** Throws `NewerSyncFormatError` for a value that a newer version of the app wrote. */
export function parseDownloadedDocument(value: unknown): ParsedDocument {
  const syncDocument = syncDocumentSchema.safeParse(value).data;
  if (syncDocument) {
    return { collection: syncDocument.collection, id: syncDocument.record.id, syncDocument };
  }

  const newerFormat = newerFormatSchema.safeParse(value).data;
  if (newerFormat) throw new NewerSyncFormatError(newerFormat.formatVersion);
  return { ...documentKeySchema.parse(value), syncDocument: null };
}
