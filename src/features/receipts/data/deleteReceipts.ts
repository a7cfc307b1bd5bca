import { isActiveRecord, markDeleted } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';

import { getReceipts } from './getReceipts';

/** Moves receipts to the trash. `restoreReceipts` undoes it. */
export function deleteReceipts(
  { database, clock }: AppServices,
  receiptIds: readonly string[],
): Promise<void> {
  return database.saveChanges(() => ({
    receipts: getReceipts(database, receiptIds)
      .filter(isActiveRecord)
      .map((receipt) => markDeleted(receipt, clock.getTimestamp())),
  }));
}
