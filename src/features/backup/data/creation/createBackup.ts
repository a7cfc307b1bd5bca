import { getLocalCalendarDate } from '@/core/calendarDate';
import { type FractionControl, throwIfAborted } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import { createShareableFile } from '@/infrastructure/storage/createShareableFile';
import { runInTemporaryDirectory } from '@/infrastructure/storage/temporaryFiles';

import { extractBackup } from '../extractBackup';
import { writeBackupArchive } from './writeBackupArchive';
import type { BackupOmissions } from '../../domain/backupOmissions';
import { createStageControl } from '../../domain/createStageControl';

export interface CreatedBackup extends BackupOmissions {
  uri: string;
  createdAt: number;
}

/** Writes the backup to a temporary file, and verifies it by extracting it as a restore does. */
export async function createBackup(
  services: AppServices,
  control: FractionControl,
): Promise<CreatedBackup> {
  const createdAt = services.clock.getTimestamp();
  const fileName = `Bonfolio-backup-${getLocalCalendarDate(createdAt)}.zip`;

  const { uri, result } = await createShareableFile(services, fileName, async (archiveUri) => {
    const writeControl = createStageControl(control, 0, 0.6);
    const omissions = await writeBackupArchive(services, archiveUri, createdAt, writeControl);
    await runInTemporaryDirectory(services, (directoryUri) =>
      extractBackup(services, archiveUri, directoryUri, createStageControl(control, 0.6, 1)),
    );
    throwIfAborted(control.signal);
    return omissions;
  });
  return { uri, createdAt, ...result };
}
