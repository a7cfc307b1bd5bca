import { z } from 'zod';

import { folderSchema } from '@/core/records/folder';
import { fxRateSchema } from '@/core/records/fxRate';
import { receiptSchema } from '@/core/records/receipt';
import { receiptTextSchema } from '@/core/records/receiptText';
import { recurringEntrySchema } from '@/core/records/recurringEntry';
import { taxSettingSchema } from '@/core/records/taxSetting';
import { tripSchema } from '@/core/records/trip';

import { decodeBackupJson } from './backupJson';
import { BACKUP_MIGRATIONS, migrateBackupRecords } from './backupMigrations';

/** In file order. Device settings are excluded: they hold `proOwned`, the lock and the sync mode. */
export const BACKUP_TABLE_NAMES = [
  'taxSettings',
  'folders',
  'fxRates',
  'receipts',
  'trips',
  'recurringEntries',
] as const;
export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];

/** The content of one record file. A receipt includes its recognized text. */
const backupRecordsSchema = z.strictObject({
  taxSettings: z.array(taxSettingSchema).default([]),
  folders: z.array(folderSchema).default([]),
  fxRates: z.array(fxRateSchema).default([]),
  receipts: z.array(receiptSchema.extend(receiptTextSchema.shape)).default([]),
  trips: z.array(tripSchema).default([]),
  recurringEntries: z.array(recurringEntrySchema).default([]),
});
export type BackupRecords = z.infer<typeof backupRecordsSchema>;
export type BackupReceipt = BackupRecords['receipts'][number];

export const EMPTY_BACKUP_RECORDS: BackupRecords = {
  taxSettings: [],
  folders: [],
  fxRates: [],
  receipts: [],
  trips: [],
  recurringEntries: [],
};

export function isValidBackupRecord(tableName: BackupTableName, record: unknown): boolean {
  return backupRecordsSchema.shape[tableName].safeParse([record]).success;
}

/** Parses a record file of `formatVersion` into records of the current version. */
export function parseBackupRecords(bytes: Uint8Array, formatVersion: number): BackupRecords {
  return decodeBackupJson(bytes, (value) =>
    backupRecordsSchema.parse(migrateBackupRecords(value, formatVersion, BACKUP_MIGRATIONS)),
  );
}

export function concatBackupRecords(parts: readonly Partial<BackupRecords>[]): BackupRecords {
  return {
    taxSettings: parts.flatMap((part) => part.taxSettings ?? []),
    folders: parts.flatMap((part) => part.folders ?? []),
    fxRates: parts.flatMap((part) => part.fxRates ?? []),
    receipts: parts.flatMap((part) => part.receipts ?? []),
    trips: parts.flatMap((part) => part.trips ?? []),
    recurringEntries: parts.flatMap((part) => part.recurringEntries ?? []),
  };
}
