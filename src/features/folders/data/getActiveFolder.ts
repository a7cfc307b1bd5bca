import type { Folder } from '@/core/records/folder';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Database } from '@/infrastructure/storage/openDatabase';

/** Returns null if `folderId` is null, unknown or deleted. */
export function getActiveFolder(database: Database, folderId: string | null): Folder | null {
  const folder = folderId === null ? null : database.folders.getRecord(folderId);
  return folder && isActiveRecord(folder) ? folder : null;
}
