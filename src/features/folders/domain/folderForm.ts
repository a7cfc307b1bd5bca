import { z } from 'zod';

import { AREAS } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';

import { validateFolderName } from './folderName';

const valuesSchema = z.object({ name: z.string(), area: z.enum(AREAS), isIncome: z.boolean() });
export type FolderFormValues = z.infer<typeof valuesSchema>;

/** The message of a `name` issue is a `FolderNameError`. A new folder has no `folderId`. */
export function createFolderFormSchema(
  folders: readonly Folder[],
  folderId?: string,
): typeof valuesSchema {
  return valuesSchema.superRefine(({ name, area }, context) => {
    const error = validateFolderName({ id: folderId, name, area }, folders);
    if (error) context.addIssue({ code: 'custom', path: ['name'], message: error });
  });
}
