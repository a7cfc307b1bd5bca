import chunk from 'lodash/chunk';

import { sortById } from '@/core/records/sortById';
import { type FractionControl, runStepsWithProgress } from '@/core/taskControl';
import { getReceiptText } from '@/features/receipts/data/receiptTexts';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { StoredRecord } from '@/infrastructure/storage/createPartitionStorage';
import type { Database } from '@/infrastructure/storage/openDatabase';

import { encodeBackupJson } from '../../domain/format/backupJson';
import {
  BACKUP_TABLE_NAMES,
  type BackupTableName,
  isValidBackupRecord,
} from '../../domain/format/backupRecords';
import type { ManifestFile } from '../../domain/format/manifest';

/** Limits the memory use, and how long one file blocks the UI. */
const RECORDS_PER_FILE = 100;

interface RecordChunk {
  tableName: BackupTableName;
  records: StoredRecord[];
  path: string;
}

interface WrittenRecords {
  recordFiles: ManifestFile[];
  /** Records that violate their schema are omitted, because a restore would refuse the file. */
  invalidRecordCount: number;
}

function listRecordChunks(database: Database): RecordChunk[] {
  return BACKUP_TABLE_NAMES.flatMap((tableName) => {
    const sortedRecords = sortById<StoredRecord>(database[tableName].getRecords());
    return chunk(sortedRecords, RECORDS_PER_FILE).map((records, index) => ({
      tableName,
      records,
      path: `records/${tableName}-${index + 1}.json`,
    }));
  });
}

function listValidRecords(database: Database, { tableName, records }: RecordChunk): StoredRecord[] {
  const completeRecords =
    tableName === 'receipts'
      ? records.map((record) => ({ ...record, ...getReceiptText(database, record.id) }))
      : records;
  return completeRecords.filter((record) => isValidBackupRecord(tableName, record));
}

/** Writes the records as they are at the time of the call. `receiptTexts` must be loaded. */
export async function writeRecordFiles(
  { crypto, database, fileSystem }: AppServices,
  directoryUri: string,
  control: FractionControl,
): Promise<WrittenRecords> {
  const recordFiles: ManifestFile[] = [];
  let invalidRecordCount = 0;

  await runStepsWithProgress(listRecordChunks(database), control, async (recordChunk) => {
    const { tableName, records, path } = recordChunk;
    const validRecords = listValidRecords(database, recordChunk);
    invalidRecordCount += records.length - validRecords.length;

    const bytes = encodeBackupJson({ [tableName]: validRecords });
    await fileSystem.writeBytes(directoryUri + path, bytes);
    recordFiles.push({ path, byteCount: bytes.length, sha256: await crypto.computeSha256(bytes) });
  });
  return { recordFiles, invalidRecordCount };
}
