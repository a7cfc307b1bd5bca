import type { Folder } from '@/core/records/folder';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecord } from '@/infrastructure/storage/useRecords';

/** Returns null if `folderId` is null, unknown or deleted. */
export function useFolder(folderId: string | null): Folder | null {
  const folder = useRecord(useServices().database.folders, folderId);
  return folder && isActiveRecord(folder) ? folder : null;
}
