import { stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';

import { getReceipts } from './getReceipts';
import { returnToInboxIfOrphaned } from './orphanedReceipts';
import { isInTrash } from '../domain/trash';

/** Returns receipts from the trash to their folder, or to the Inbox if that folder is deleted. */
export function restoreReceipts(
  { database, clock }: AppServices,
  receiptIds: readonly string[],
): Promise<void> {
  return database.saveChanges(() => ({
    receipts: getReceipts(database, receiptIds)
      .filter(isInTrash)
      .map((receipt) => returnToInboxIfOrphaned(database, { ...receipt, deletedAt: null }))
      .map((receipt) => stampUserEdit(receipt, clock.getTimestamp())),
  }));
}
