import { createTimeSlicer } from '@/core/createTimeSlicer';
import type { FileSystem } from '@/infrastructure/services/storageServices';

import {
  type BackupRecords,
  concatBackupRecords,
  parseBackupRecords,
} from '../../domain/format/backupRecords';
import type { ManifestFile } from '../../domain/format/manifest';
import type { ExtractedBackup } from '../extractBackup';

/** Rejects with `InvalidBackupError` if a record violates its schema. */
export async function readRecordFiles(
  fileSystem: FileSystem,
  { rootUri, manifest }: ExtractedBackup,
  recordFiles: readonly ManifestFile[],
): Promise<BackupRecords> {
  const timeSlicer = createTimeSlicer();
  const parts: BackupRecords[] = [];
  for (const { path } of recordFiles) {
    const bytes = await fileSystem.readBytes(rootUri + path);
    parts.push(parseBackupRecords(bytes, manifest.formatVersion));
    await timeSlicer.yieldWhenDue();
  }
  return concatBackupRecords(parts);
}
