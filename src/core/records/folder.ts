import { z } from 'zod';

import { AREAS, DIRECTIONS, timestampSchema } from './fields';
import { syncedRecordSchema } from './syncedRecord';

export const MAX_FOLDER_NAME_LENGTH = 60;

export const folderSchema = syncedRecordSchema.extend({
  createdAt: timestampSchema,
  name: z.string().min(1).max(MAX_FOLDER_NAME_LENGTH),
  area: z.enum(AREAS),
  /** The id of the preset that a default folder was created from. */
  taxPreset: z.string().max(100).nullable(),
  defaultDirection: z.enum(DIRECTIONS).nullable(),
  sortIndex: z.int(),
});
export type Folder = z.infer<typeof folderSchema>;
