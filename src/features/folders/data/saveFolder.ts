import type { Area, Direction } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import { stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';
import {
  type PlannedWrite,
  saveChangesWithResult,
} from '@/infrastructure/storage/saveChangesWithResult';

import { getActiveFolder } from './getActiveFolder';
import {
  type FolderNameError,
  normalizeFolderName,
  validateFolderName,
} from '../domain/folderName';

export type SaveFolderResult =
  { kind: 'saved'; folder: Folder } | { kind: 'invalidName'; error: FolderNameError };

export type RenameFolderResult = SaveFolderResult | { kind: 'folderMissing' };

interface NewFolder {
  name: string;
  area: Area;
  defaultDirection?: Direction | null;
}

function planFolderWrite(
  { database, clock }: AppServices,
  draft: Folder,
): PlannedWrite<SaveFolderResult> {
  const error = validateFolderName(draft, database.folders.getRecords());
  if (error) return { result: { kind: 'invalidName', error } };

  const name = normalizeFolderName(draft.name);
  const folder = stampUserEdit({ ...draft, name }, clock.getTimestamp());
  return { changes: { folders: [folder] }, result: { kind: 'saved', folder } };
}

/** Adds a folder at the end of its area. */
export function addFolder(
  services: AppServices,
  { name, area, defaultDirection = null }: NewFolder,
): Promise<SaveFolderResult> {
  const { database, clock, crypto } = services;
  return saveChangesWithResult(database, () => {
    const sortIndexes = database.folders.getRecords().map((folder) => folder.sortIndex);
    return planFolderWrite(services, {
      id: crypto.createUuid(),
      updatedAt: 0,
      deletedAt: null,
      createdAt: clock.getTimestamp(),
      name,
      area,
      taxPreset: null,
      defaultDirection,
      sortIndex: Math.max(0, ...sortIndexes) + 1,
    });
  });
}

export function renameFolder(
  services: AppServices,
  folderId: string,
  name: string,
): Promise<RenameFolderResult> {
  return saveChangesWithResult<RenameFolderResult>(services.database, () => {
    const folder = getActiveFolder(services.database, folderId);
    if (!folder) return { result: { kind: 'folderMissing' } };
    return planFolderWrite(services, { ...folder, name });
  });
}
