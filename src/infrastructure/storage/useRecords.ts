import { useStore } from 'zustand';

import type { ReadonlyTable } from './createTable';

/** Returns every record of `table`, deleted ones included, and re-renders after each write. */
export function useRecords<TRecord>(table: ReadonlyTable<TRecord>): readonly TRecord[] {
  return useStore(table.store, (state) => state.records);
}

/** Re-renders only when the record with `id` changes. */
export function useRecord<TRecord>(
  table: ReadonlyTable<TRecord>,
  id: string | null,
): TRecord | null {
  return useStore(table.store, () => (id === null ? null : table.getRecord(id)));
}
