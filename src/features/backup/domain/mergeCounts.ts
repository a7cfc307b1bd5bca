import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { isActiveRecord, type SyncedRecord } from '@/core/records/syncedRecord';
import { isInTrash } from '@/features/receipts/domain/trash';

import type { BackupRecords, BackupTableName } from './format/backupRecords';
import type { MergeAction, RecordMerge } from './mergeRules';

export type BackupMerges = {
  [TName in BackupTableName]: RecordMerge<BackupRecords[TName][number]>[];
};

const ZERO_COUNTS = {
  receipts: 0,
  trips: 0,
  folders: 0,
  recurringEntries: 0,
  trashedReceipts: 0,
  updatedRecords: 0,
  undeletedRecords: 0,
  taxSettings: 0,
};

/** The first five counts are added records. Tombstones and exchange rates are not counted. */
export type MergeCounts = typeof ZERO_COUNTS;

function countActiveRecords(merges: RecordMerge<SyncedRecord>[], action: MergeAction): number {
  return merges.filter((merge) => merge.action === action && isActiveRecord(merge.record)).length;
}

export function countMerges(merges: BackupMerges): MergeCounts {
  const { receipts, trips, folders, recurringEntries, taxSettings } = merges;
  const userRecords = [...receipts, ...trips, ...folders, ...recurringEntries];

  return {
    receipts: countActiveRecords(receipts, 'add'),
    trips: countActiveRecords(trips, 'add'),
    folders: countActiveRecords(folders, 'add'),
    recurringEntries: countActiveRecords(recurringEntries, 'add'),
    trashedReceipts: receipts.filter(({ record }) => isInTrash(record)).length,
    updatedRecords: countActiveRecords(userRecords, 'update'),
    undeletedRecords: countActiveRecords(userRecords, 'undelete'),
    taxSettings: taxSettings.length,
  };
}

export function sumMergeCounts(counts: readonly MergeCounts[]): MergeCounts {
  return mapValues(ZERO_COUNTS, (_zero, name) => sumBy(counts, name));
}
