import sumBy from 'lodash/sumBy';

import type { FxRate } from '@/core/records/fxRate';
import { createReceiptChanges, getReceiptText } from '@/features/receipts/data/receiptTexts';
import type { ReadonlyTable } from '@/infrastructure/storage/createTable';
import type { Database, DatabaseChanges } from '@/infrastructure/storage/openDatabase';

import {
  BACKUP_TABLE_NAMES,
  type BackupReceipt,
  type BackupRecords,
} from '../../domain/format/backupRecords';
import type { BackupMerges } from '../../domain/mergeCounts';
import { mergeRecord, mergeTaxSetting, type RecordMerge } from '../../domain/mergeRules';

type RecordSource<TRecord> = Pick<ReadonlyTable<TRecord>, 'getRecord' | 'isRecordReadable'>;

function createReceiptSource(database: Database): RecordSource<BackupReceipt> {
  return {
    isRecordReadable: database.receipts.isRecordReadable,
    getRecord(id) {
      const receipt = database.receipts.getRecord(id);
      return receipt && { ...receipt, ...getReceiptText(database, id) };
    },
  };
}

function mergeRate(localRate: FxRate | null, backupRate: FxRate): RecordMerge<FxRate> | null {
  return localRate === null ? { action: 'add', record: backupRate } : null;
}

/** Compares `records` with the stored ones. Skips those whose partition is unreadable. */
export function mergeBackupRecords(
  database: Database,
  records: BackupRecords,
  now: number,
): BackupMerges {
  function mergeTable<TRecord extends { id: string }>(
    source: RecordSource<TRecord>,
    backupRecords: readonly TRecord[],
    mergeVersions: (
      local: TRecord | null,
      backup: TRecord,
      now: number,
    ) => RecordMerge<TRecord> | null,
  ): RecordMerge<TRecord>[] {
    return backupRecords
      .filter(({ id }) => source.isRecordReadable(id))
      .flatMap((record) => mergeVersions(source.getRecord(record.id), record, now) ?? []);
  }

  return {
    taxSettings: mergeTable(database.taxSettings, records.taxSettings, mergeTaxSetting),
    folders: mergeTable(database.folders, records.folders, mergeRecord),
    fxRates: mergeTable(database.fxRates, records.fxRates, mergeRate),
    receipts: mergeTable(createReceiptSource(database), records.receipts, mergeRecord),
    trips: mergeTable(database.trips, records.trips, mergeRecord),
    recurringEntries: mergeTable(database.recurringEntries, records.recurringEntries, mergeRecord),
  };
}

/** Counts the records that `mergeBackupRecords` skips. */
export function countBlockedRecords(database: Database, records: BackupRecords): number {
  return sumBy(
    BACKUP_TABLE_NAMES,
    (name) => records[name].filter(({ id }) => !database[name].isRecordReadable(id)).length,
  );
}

export function createMergeChanges(database: Database, merges: BackupMerges): DatabaseChanges {
  return {
    taxSettings: merges.taxSettings.map(({ record }) => record),
    folders: merges.folders.map(({ record }) => record),
    fxRates: merges.fxRates.map(({ record }) => record),
    ...createReceiptChanges(
      database,
      merges.receipts.map(({ record }) => record),
    ),
    trips: merges.trips.map(({ record }) => record),
    recurringEntries: merges.recurringEntries.map(({ record }) => record),
  };
}

/** Returns the file hashes that the receipts in `records` have on this device after `merges`. */
export function listMergedFileHashes(
  database: Database,
  records: BackupRecords,
  merges: BackupMerges,
): string[] {
  const mergedReceipts = new Map(merges.receipts.map(({ record }) => [record.id, record]));
  return records.receipts.flatMap(
    ({ id }) => (mergedReceipts.get(id) ?? database.receipts.getRecord(id))?.fileHash ?? [],
  );
}
