import { SyncError, type SyncFailureCause } from '@/infrastructure/services/syncServices';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';

import { NewerSyncFormatError } from '../domain/parseDownloadedDocument';
import type { SyncPauseCause } from '../domain/syncState';

export function hasFailureCause(error: unknown, ...causes: SyncFailureCause[]): boolean {
  return error instanceof SyncError && causes.includes(error.failureCause);
}

/** A connection rejects only with `SyncError`, so any other error originates on the device. */
export function getPauseCause(error: unknown): SyncPauseCause {
  if (error instanceof SyncError) return error.failureCause;
  if (error instanceof NewerSyncFormatError) return 'newerFormat';
  return isDiskFullError(error) ? 'deviceFull' : 'deviceError';
}
