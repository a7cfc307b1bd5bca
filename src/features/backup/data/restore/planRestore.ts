import { type FractionControl, runSteps, runStepsWithProgress } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import { verifyFile } from '@/infrastructure/storage/verifyFile';

import type { ExtractedBackup } from '../extractBackup';
import {
  countBlockedRecords,
  listMergedFileHashes,
  mergeBackupRecords,
} from './mergeBackupRecords';
import { readRecordFiles } from './readRecordFiles';
import { countMerges, type MergeCounts, sumMergeCounts } from '../../domain/mergeCounts';

export interface RestorePlan {
  backupCreatedAt: number;
  mergeCounts: MergeCounts;
  /** The originals that are missing from this device or damaged on it. */
  neededFileHashes: ReadonlySet<string>;
  /** The records that cannot be restored, because their partition is unreadable. */
  blockedRecordCount: number;
}

/** Validates every record and determines what a restore would change. It changes nothing. */
export async function planRestore(
  services: AppServices,
  backup: ExtractedBackup,
  control: FractionControl,
): Promise<RestorePlan> {
  const { clock, database, fileSystem, mediaStore } = services;
  const { createdAt, originals, recordFiles } = backup.manifest;
  const backupFileHashes = new Set(originals.map(({ sha256 }) => sha256));
  const neededFileHashes = new Set<string>();
  const countsPerFile: MergeCounts[] = [];
  let blockedRecordCount = 0;

  async function checkLocalFile(fileHash: string): Promise<void> {
    if (!backupFileHashes.has(fileHash)) return;
    const condition = await verifyFile(services, mediaStore.getFileUri(fileHash), fileHash);
    if (condition !== 'intact') neededFileHashes.add(fileHash);
  }

  await database.loadReceiptTexts();
  await runStepsWithProgress(recordFiles, control, async (recordFile) => {
    const records = await readRecordFiles(fileSystem, backup, [recordFile]);
    const merges = mergeBackupRecords(database, records, clock.getTimestamp());
    countsPerFile.push(countMerges(merges));
    blockedRecordCount += countBlockedRecords(database, records);
    await runSteps(listMergedFileHashes(database, records, merges), control.signal, checkLocalFile);
  });

  const mergeCounts = sumMergeCounts(countsPerFile);
  return { backupCreatedAt: createdAt, mergeCounts, neededFileHashes, blockedRecordCount };
}
