import chunk from 'lodash/chunk';

import { type FractionControl, runSteps, runStepsWithProgress } from '@/core/taskControl';
import { returnOrphanedReceiptsToInbox } from '@/features/receipts/data/orphanedReceipts';
import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { isOnboarded } from '@/features/settings/domain/taxSettings';
import type { AppServices } from '@/infrastructure/services/appServices';

import type { ExtractedBackup } from '../extractBackup';
import { createMergeChanges, listMergedFileHashes, mergeBackupRecords } from './mergeBackupRecords';
import type { RestorePlan } from './planRestore';
import { readRecordFiles } from './readRecordFiles';
import {
  type BackupRecords,
  concatBackupRecords,
  EMPTY_BACKUP_RECORDS,
} from '../../domain/format/backupRecords';
import { splitDeferredRecords } from '../../domain/splitDeferredRecords';

/** The cost of a write grows with the table, so one write per record file would be quadratic. */
const MAX_BATCH_COUNT = 40;

/** Returns a function that moves an original to the media store, unless an intact one is there. */
function createOriginalMover(
  { fileSystem, mediaStore }: AppServices,
  { rootUri, manifest }: ExtractedBackup,
  { neededFileHashes }: RestorePlan,
): (fileHash: string) => Promise<void> {
  const unmovedPaths = new Map(manifest.originals.map(({ sha256, path }) => [sha256, path]));

  return async (fileHash) => {
    const path = unmovedPaths.get(fileHash);
    if (path === undefined) return;
    // A purge may have removed a file that was intact at the time of the plan.
    if (!neededFileHashes.has(fileHash) && (await mediaStore.has(fileHash))) return;

    await fileSystem.moveFile(rootUri + path, mediaStore.getFileUri(fileHash));
    unmovedPaths.delete(fileHash);
  };
}

function saveRecords({ clock, database }: AppServices, records: BackupRecords): Promise<void> {
  return database.saveChanges(() =>
    createMergeChanges(database, mergeBackupRecords(database, records, clock.getTimestamp())),
  );
}

async function completeRestore(
  services: AppServices,
  { recurringEntries, taxSettings }: BackupRecords,
  backupCreatedAt: number,
): Promise<void> {
  const { database } = services;
  await returnOrphanedReceiptsToInbox(services);
  await saveRecords(services, { ...EMPTY_BACKUP_RECORDS, recurringEntries });

  // On a new device, everything up to backupCreatedAt is in this backup.
  if (!isOnboarded(database.taxSettings.getRecords())) {
    await updateDeviceSettings(database, { lastBackupAt: backupCreatedAt });
  }
  await saveRecords(services, { ...EMPTY_BACKUP_RECORDS, taxSettings });
}

/** Stores files before their records, so it is safe to interrupt and to repeat. */
export async function applyRestore(
  services: AppServices,
  backup: ExtractedBackup,
  plan: RestorePlan,
  control: FractionControl,
): Promise<void> {
  const { clock, database, fileSystem, mediaStore } = services;
  const { createdAt, recordFiles } = backup.manifest;
  const moveOriginal = createOriginalMover(services, backup, plan);
  const deferredParts: Partial<BackupRecords>[] = [];

  control.onProgress(0);
  const batches = chunk(recordFiles, Math.ceil(recordFiles.length / MAX_BATCH_COUNT));
  await runStepsWithProgress(batches, control, async (batch) => {
    const batchRecords = await readRecordFiles(fileSystem, backup, batch);
    const [records, deferredRecords] = splitDeferredRecords(batchRecords);
    deferredParts.push(deferredRecords);

    await mediaStore.runExclusive(async () => {
      const merges = mergeBackupRecords(database, records, clock.getTimestamp());
      await runSteps(listMergedFileHashes(database, records, merges), control.signal, moveOriginal);
      await saveRecords(services, records);
    });
  });

  await completeRestore(services, concatBackupRecords(deferredParts), createdAt);
}
