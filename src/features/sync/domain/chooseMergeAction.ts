import type { SyncDocument } from '@/core/records/syncDocument';

import { compareDocuments } from './compareDocuments';

interface MergeInput {
  localDocument: SyncDocument | null;
  downloadedDocument: SyncDocument;
  /** Whether this device has synced any version of the record with this data set. */
  hasSyncedVersion: boolean;
}

export function chooseMergeAction({
  localDocument,
  downloadedDocument,
  hasSyncedVersion,
}: MergeInput): 'storeDownloaded' | 'uploadLocal' | 'none' {
  if (localDocument === null) return 'storeDownloaded';

  const order = compareDocuments(localDocument, downloadedDocument);
  if (order === 0) return 'none';

  // The onboarding values of a joining device must not win a tie against those already in use.
  const isOnboardingValue = localDocument.record.updatedAt === 0 && !hasSyncedVersion;
  return order < 0 || isOnboardingValue ? 'storeDownloaded' : 'uploadLocal';
}
