import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import sortBy from 'lodash/sortBy';

import type { SyncDocument } from '@/core/records/syncDocument';

/** Targets return the keys of an object in any order. */
function serializeWithSortedKeys(syncDocument: SyncDocument): string {
  return JSON.stringify(syncDocument, (_key, value: object) =>
    isPlainObject(value)
      ? Object.fromEntries(sortBy(Object.entries(value), ([key]) => key))
      : value,
  );
}

/**
 * Orders two versions of a record in the same way on every device. The result is positive if
 * `first` wins, negative if `second` wins, and 0 if they are equal.
 */
export function compareDocuments(first: SyncDocument, second: SyncDocument): number {
  const timeDifference = first.record.updatedAt - second.record.updatedAt;
  if (timeDifference !== 0) return timeDifference;
  if (isEqual(first.record, second.record)) return 0;
  return serializeWithSortedKeys(first) > serializeWithSortedKeys(second) ? 1 : -1;
}
