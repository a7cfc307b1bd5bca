import { type FractionControl, throwIfAborted } from '@/core/taskControl';
import { removePickedFiles } from '@/features/receipts/data/files/pickedFiles';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { runInTemporaryDirectory } from '@/infrastructure/storage/temporaryFiles';

import { applyRestore } from './applyRestore';
import { extractBackup } from '../extractBackup';
import { planRestore, type RestorePlan } from './planRestore';
import { createStageControl } from '../../domain/createStageControl';
import {
  InvalidBackupError,
  type InvalidBackupReason,
} from '../../domain/format/InvalidBackupError';

export type RestoreResult =
  | { kind: 'restored' }
  | { kind: 'upToDate' }
  | { kind: 'declined' }
  | { kind: 'invalid'; reason: InvalidBackupReason };

interface RestoreRequest {
  archive: PickedFile;
  /** Is called after the validation and before the first change. */
  confirmPlan: (plan: RestorePlan) => Promise<boolean>;
}

function isPlanEmpty({ mergeCounts, neededFileHashes, blockedRecordCount }: RestorePlan): boolean {
  const counts = [...Object.values(mergeCounts), neededFileHashes.size, blockedRecordCount];
  return counts.every((count) => count === 0);
}

async function restoreInDirectory(
  services: AppServices,
  { archive, confirmPlan }: RestoreRequest,
  directoryUri: string,
  control: FractionControl,
): Promise<RestoreResult> {
  const extractControl = createStageControl(control, 0, 0.8);
  const backup = await extractBackup(services, archive.uri, directoryUri, extractControl)
    // The picker's copy is as large as the backup. Removing it frees space for the records.
    .finally(() => removePickedFiles(services.fileSystem, [archive]));

  const plan = await planRestore(services, backup, createStageControl(control, 0.8, 1));
  throwIfAborted(control.signal);
  if (isPlanEmpty(plan)) return { kind: 'upToDate' };
  if (!(await confirmPlan(plan))) return { kind: 'declined' };

  // A confirmed restore runs to its end, even if its screen closes.
  await applyRestore(services, backup, plan, { ...control, signal: new AbortController().signal });
  return { kind: 'restored' };
}

/**
 * Validates the archive, asks for confirmation and merges it into the stored data. Progress runs
 * from 0 to 1 before the confirmation and again after it. Rejects if a write fails.
 */
export async function restoreBackup(
  services: AppServices,
  request: RestoreRequest,
  control: FractionControl,
): Promise<RestoreResult> {
  try {
    return await runInTemporaryDirectory(services, (directoryUri) =>
      restoreInDirectory(services, request, directoryUri, control),
    );
  } catch (error) {
    if (error instanceof InvalidBackupError) return { kind: 'invalid', reason: error.reason };
    throw error;
  }
}
