import sumBy from 'lodash/sumBy';

import { type Database, TABLE_NAMES } from './openDatabase';

/** Includes the partitions of `receiptTexts` only after that table has loaded. */
export function countUnreadablePartitions(database: Database): number {
  return sumBy(
    TABLE_NAMES,
    (name) => database[name].store.getState().unreadablePartitionKeys.length,
  );
}
