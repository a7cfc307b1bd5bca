import sumBy from 'lodash/sumBy';

import type { FractionControl } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import { countUnreadablePartitions } from '@/infrastructure/storage/countUnreadablePartitions';
import { assertFreeSpace } from '@/infrastructure/storage/freeSpace';
import { runInTemporaryDirectory } from '@/infrastructure/storage/temporaryFiles';

import { copyOriginals } from './copyOriginals';
import { measureOriginals } from './measureOriginals';
import { writeRecordFiles } from './writeRecordFiles';
import type { BackupOmissions } from '../../domain/backupOmissions';
import { createStageControl } from '../../domain/createStageControl';
import { encodeBackupJson } from '../../domain/format/backupJson';
import { BACKUP_FORMAT_VERSION } from '../../domain/format/backupMigrations';
import { type Manifest, MANIFEST_NAME } from '../../domain/format/manifest';

async function writeBackupDirectory(
  services: AppServices,
  directoryUri: string,
  createdAt: number,
  control: FractionControl,
): Promise<BackupOmissions> {
  const { database, fileSystem } = services;
  await database.loadReceiptTexts();

  const receipts = database.receipts.getRecords();
  const recordControl = createStageControl(control, 0, 0.2);
  const { recordFiles, invalidRecordCount } = await writeRecordFiles(
    services,
    directoryUri,
    recordControl,
  );

  // The originals need space twice: in this directory and in the archive.
  const { byteCount } = await measureOriginals(services, receipts, control.signal);
  await assertFreeSpace(fileSystem, 2 * byteCount + sumBy(recordFiles, 'byteCount'));

  const copyControl = createStageControl(control, 0.2, 1);
  const { originals, omittedFileCount } = await copyOriginals(
    services,
    receipts,
    directoryUri,
    copyControl,
  );

  const manifest: Manifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    recordFiles,
    originals,
  };
  await fileSystem.writeBytes(directoryUri + MANIFEST_NAME, encodeBackupJson(manifest));

  const hasUnreadableRecords = invalidRecordCount > 0 || countUnreadablePartitions(database) > 0;
  return { omittedFileCount, hasUnreadableRecords };
}

export function writeBackupArchive(
  services: AppServices,
  archiveUri: string,
  createdAt: number,
  control: FractionControl,
): Promise<BackupOmissions> {
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const directoryControl = createStageControl(control, 0, 0.5);
    const omissions = await writeBackupDirectory(
      services,
      directoryUri,
      createdAt,
      directoryControl,
    );
    await services.archiver.zipDirectory(
      directoryUri,
      archiveUri,
      createStageControl(control, 0.5, 1),
    );
    return omissions;
  });
}
