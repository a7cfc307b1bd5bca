import type { DatabaseChanges } from '@/infrastructure/storage/openDatabase';

import type { StoredRecords } from '../../../dev/server/demo/createSeeder';

const REMAINING_FILE_COUNT = 12;

/** For `createRecords`. It shortens a backup, in which each file operation is an HTTP request. */
export function detachMostFiles({ receipts }: StoredRecords): DatabaseChanges {
  return {
    receipts: receipts
      .filter(({ fileHash }) => fileHash !== null)
      .slice(REMAINING_FILE_COUNT)
      .map((receipt) => ({ ...receipt, fileHash: null, fileType: null })),
  };
}
