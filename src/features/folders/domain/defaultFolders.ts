import { createDeterministicId } from '@/core/records/createDeterministicId';
import type { Folder } from '@/core/records/folder';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Jurisdiction } from '@/core/records/taxSetting';
import { listFolderPresets } from '@/features/tax/domain/folderPresets';
import type { Translate } from '@/infrastructure/localization/createLocalizer';

import { validateFolderName } from './folderName';

/** Ids and timestamps are equal on every device, so sync merges the folders and any edit wins. */
export function createDefaultFolders(jurisdiction: Jurisdiction, translate: Translate): Folder[] {
  return listFolderPresets(jurisdiction).map((preset, index) => ({
    id: createDeterministicId(`folder/${preset.id}`),
    updatedAt: 0,
    deletedAt: null,
    createdAt: 0,
    name: translate(preset.nameKey),
    area: preset.area,
    taxPreset: preset.id,
    defaultDirection: preset.defaultDirection,
    sortIndex: index,
  }));
}

/** Returns the default folders of `jurisdiction` whose id and name no active folder uses. */
export function listMissingDefaultFolders(
  folders: readonly Folder[],
  jurisdiction: Jurisdiction,
  translate: Translate,
): Folder[] {
  const activeIds = new Set(folders.filter(isActiveRecord).map((folder) => folder.id));
  return createDefaultFolders(jurisdiction, translate).filter(
    (folder) => !activeIds.has(folder.id) && validateFolderName(folder, folders) === null,
  );
}
