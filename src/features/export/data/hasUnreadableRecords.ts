import type { Database } from '@/infrastructure/storage/openDatabase';

/** An unreadable recurring entry generates no receipts. These tables are all loaded at launch. */
const SOURCE_TABLE_NAMES = ['receipts', 'trips', 'folders', 'recurringEntries'] as const;

/** Returns true if an unreadable partition may hold records that belong in an export. */
export function hasUnreadableRecords(database: Database): boolean {
  return SOURCE_TABLE_NAMES.some(
    (name) => database[name].store.getState().unreadablePartitionKeys.length > 0,
  );
}
