import type { Folder } from '@/core/records/folder';
import { stampUserEdit } from '@/core/records/syncedRecord';
import type { Jurisdiction } from '@/core/records/taxSetting';
import type { Translate } from '@/infrastructure/localization/createLocalizer';
import type { AppServices } from '@/infrastructure/services/appServices';

import { listMissingDefaultFolders } from '../domain/defaultFolders';

/** Stores the missing default folders of `jurisdiction`, and leaves existing folders unchanged. */
export function addDefaultFolders(
  { database, clock }: AppServices,
  jurisdiction: Jurisdiction,
  translate: Translate,
): Promise<void> {
  function supersedeDeletion(folder: Folder): Folder {
    const deletedFolder = database.folders.getRecord(folder.id);
    if (!deletedFolder) return folder;
    return stampUserEdit({ ...folder, updatedAt: deletedFolder.updatedAt }, clock.getTimestamp());
  }

  return database.saveChanges(() => {
    const folders = database.folders.getRecords();
    const missingFolders = listMissingDefaultFolders(folders, jurisdiction, translate);
    return { folders: missingFolders.map(supersedeDeletion) };
  });
}
