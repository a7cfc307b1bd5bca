import sortBy from 'lodash/sortBy';

import { type Area, AREAS } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import { isActiveRecord } from '@/core/records/syncedRecord';

export interface FolderSection {
  area: Area;
  folders: Folder[];
}

/** Returns the active folders of `area` in display order, which is the same on every device. */
export function listAreaFolders(folders: readonly Folder[], area: Area): Folder[] {
  const areaFolders = folders.filter((folder) => isActiveRecord(folder) && folder.area === area);
  return sortBy(areaFolders, ['sortIndex', 'createdAt', 'id']);
}

/** Returns one section per area, empty sections included. */
export function groupFoldersByArea(folders: readonly Folder[]): FolderSection[] {
  return AREAS.map((area) => ({ area, folders: listAreaFolders(folders, area) }));
}

/** Returns the non-empty sections of `areas`. */
export function listFolderSections(
  folders: readonly Folder[],
  areas: readonly Area[],
): FolderSection[] {
  return groupFoldersByArea(folders).filter(
    (section) => areas.includes(section.area) && section.folders.length > 0,
  );
}

/**
 * Returns the areas that "Move to" offers. `sourceArea` is null in the Inbox. The private area never
 * offers rental folders.
 */
export function listTargetAreas(sourceArea: Area | null): Area[] {
  return AREAS.filter((area) => sourceArea !== 'private' || area !== 'rental');
}
