import { isActiveRecord, stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';

/** Undoes `deleteFolder`. */
export function restoreFolder({ database, clock }: AppServices, folderId: string): Promise<void> {
  return database.saveChanges(() => {
    const folder = database.folders.getRecord(folderId);
    if (!folder || isActiveRecord(folder)) return {};
    return { folders: [stampUserEdit({ ...folder, deletedAt: null }, clock.getTimestamp())] };
  });
}
