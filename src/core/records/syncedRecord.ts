import { z } from 'zod';

import { recordIdSchema, timestampSchema } from './fields';

export const syncedRecordSchema = z.object({
  id: recordIdSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const USER_EDIT_INCREMENT_MS = 1000;

/** Makes `record` supersede its previous version, even if another device's clock is ahead. */
export function stampUserEdit<TRecord extends SyncedRecord>(record: TRecord, now: number): TRecord {
  return { ...record, updatedAt: Math.max(now, record.updatedAt + USER_EDIT_INCREMENT_MS) };
}

/** Makes `record` supersede its previous version, but not a user's edit of that version. */
export function stampAutomaticChange<TRecord extends SyncedRecord>(record: TRecord): TRecord {
  return { ...record, updatedAt: record.updatedAt + 1 };
}

export function markDeleted<TRecord extends SyncedRecord>(record: TRecord, now: number): TRecord {
  return stampUserEdit({ ...record, deletedAt: now }, now);
}

export function isActiveRecord(record: SyncedRecord): boolean {
  return record.deletedAt === null;
}
