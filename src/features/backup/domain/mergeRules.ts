import isEqual from 'lodash/isEqual';

import {
  isActiveRecord,
  stampAutomaticChange,
  stampUserEdit,
  type SyncedRecord,
} from '@/core/records/syncedRecord';
import type { TaxSetting } from '@/core/records/taxSetting';

export type MergeAction = 'add' | 'update' | 'undelete';

export interface RecordMerge<TRecord> {
  action: MergeAction;
  /** The version to store. */
  record: TRecord;
}

type MergeableRecord = SyncedRecord & { isPurged?: boolean };

/** Returns null if `localRecord` stays as it is. A restore deletes nothing and keeps newer edits. */
export function mergeRecord<TRecord extends MergeableRecord>(
  localRecord: TRecord | null,
  backupRecord: TRecord,
  now: number,
): RecordMerge<TRecord> | null {
  if (localRecord === null) return { action: 'add', record: backupRecord };
  if (!isActiveRecord(backupRecord)) return null;

  const isBackupNewer = backupRecord.updatedAt > localRecord.updatedAt;
  if (isActiveRecord(localRecord)) {
    return isBackupNewer ? { action: 'update', record: backupRecord } : null;
  }

  // Until it is purged, a deleted record holds the edits that were made after the backup.
  const content = isBackupNewer || localRecord.isPurged ? backupRecord : localRecord;
  const updatedAt = Math.max(localRecord.updatedAt, backupRecord.updatedAt);
  return {
    action: 'undelete',
    record: stampUserEdit({ ...content, updatedAt, deletedAt: null }, now),
  };
}

/** Like `mergeRecord`, but of two values from onboarding (`updatedAt` 0) the backup's wins. */
export function mergeTaxSetting(
  localSetting: TaxSetting | null,
  backupSetting: TaxSetting,
  now: number,
): RecordMerge<TaxSetting> | null {
  const hasOnlyOnboardingValues = localSetting?.updatedAt === 0 && backupSetting.updatedAt === 0;
  if (hasOnlyOnboardingValues && !isEqual(localSetting.value, backupSetting.value)) {
    return { action: 'update', record: stampAutomaticChange(backupSetting) };
  }
  return mergeRecord(localSetting, backupSetting, now);
}
