import { type Folder, MAX_FOLDER_NAME_LENGTH } from '@/core/records/folder';
import { isActiveRecord } from '@/core/records/syncedRecord';

export type FolderNameError = 'empty' | 'tooLong' | 'duplicate';

/** `id` is omitted for a folder that does not exist yet. */
type NamedFolder = Pick<Folder, 'name' | 'area'> & { id?: string };

export function normalizeFolderName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns null for a valid name. Names are unique within an area, ignoring case. */
export function validateFolderName(
  { id, name, area }: NamedFolder,
  folders: readonly Folder[],
): FolderNameError | null {
  const normalizedName = normalizeFolderName(name);
  if (normalizedName === '') return 'empty';
  if (normalizedName.length > MAX_FOLDER_NAME_LENGTH) return 'tooLong';

  const isDuplicate = folders
    .filter((folder) => isActiveRecord(folder) && folder.area === area && folder.id !== id)
    .some((folder) => folder.name.toLowerCase() === normalizedName.toLowerCase());
  return isDuplicate ? 'duplicate' : null;
}
