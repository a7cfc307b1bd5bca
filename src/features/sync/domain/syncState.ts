import type { DeviceSettings, SyncMode } from '@/core/records/deviceSettings';
import type { DocumentKey, SyncFailureCause } from '@/infrastructure/services/syncServices';

import type { FileProblem, RecordProblem } from './syncedVersion';

export type SyncPauseCause =
  SyncFailureCause | 'proRequired' | 'newerFormat' | 'deviceFull' | 'deviceError';

export interface ReportedRecord extends DocumentKey {
  problem: RecordProblem | FileProblem;
}

export interface FileProgress {
  completedCount: number;
  totalCount: number;
}

export interface SyncState {
  mode: SyncMode;
  status: 'off' | 'idle' | 'syncing' | 'paused';
  /** Stays set during a retry, until a run succeeds. */
  failureCause: SyncPauseCause | null;
  lastSyncAt: number | null;
  nextRetryAt: number | null;
  pendingRecordCount: number;
  /** The receipts whose file the NAS is not known to have. Always 0 with cloud sync. */
  pendingFileCount: number;
  /** Set while files are transferred to or from the NAS. */
  fileProgress: FileProgress | null;
  reportedRecords: readonly ReportedRecord[];
  /** Null unless cloud sync is on and the code has been created. */
  recoveryCode: string | null;
}

export type SyncActionResult = { kind: 'succeeded' } | { kind: 'failed'; cause: SyncPauseCause };

/** Returns the state before the first run. */
export function createInitialSyncState({
  syncMode,
  proOwned,
  lastSyncAt,
}: DeviceSettings): SyncState {
  const state: SyncState = {
    mode: syncMode,
    status: 'idle',
    failureCause: null,
    lastSyncAt,
    nextRetryAt: null,
    pendingRecordCount: 0,
    pendingFileCount: 0,
    fileProgress: null,
    reportedRecords: [],
    recoveryCode: null,
  };
  if (syncMode === 'off') return { ...state, status: 'off' };
  return proOwned ? state : { ...state, status: 'paused', failureCause: 'proRequired' };
}
