import type { Receipt } from '@/core/records/receipt';
import type { SyncedRecord } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { MediaStore } from '@/infrastructure/services/storageServices';
import type { SyncTarget } from '@/infrastructure/services/syncServices';

import type { SyncMetadata } from './openSyncMetadata';
import { createDownloadBuffer, type DownloadBuffer } from '../../domain/createDownloadBuffer';
import type { FileProgress } from '../../domain/syncState';

/**
 * What the runs of one launch remember about a data set. The sets hold record objects, which are
 * immutable, so a record leaves them as soon as it changes.
 */
interface SyncCache {
  /** Outlives a failed run, so that the next one continues the download. */
  downloadBuffer: DownloadBuffer;
  /** Reported as not uploadable. */
  failedUploads: Set<SyncedRecord>;
  /** Receipts whose file is missing or was reported. */
  failedFileTransfers: Set<Receipt>;
  /** Receipts whose file is both on the device and on the NAS. */
  completedFileTransfers: WeakSet<Receipt>;
}

export function createSyncCache(): SyncCache {
  return {
    downloadBuffer: createDownloadBuffer(),
    failedUploads: new Set(),
    failedFileTransfers: new Set(),
    completedFileTransfers: new WeakSet(),
  };
}

/** The first parameter of every step of a sync run. */
export interface SyncRun {
  services: AppServices;
  target: SyncTarget;
  /** Null with cloud sync, which carries no files. */
  nasMediaStore: MediaStore | null;
  dataSetId: string;
  metadata: SyncMetadata;
  cache: SyncCache;
  /** Call between steps. Yields to the UI when due, and rejects if the run was aborted. */
  yieldOrAbort(): Promise<void>;
  reportFileProgress(progress: FileProgress): void;
}
