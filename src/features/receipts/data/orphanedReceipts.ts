import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord, stampAutomaticChange } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { Database } from '@/infrastructure/storage/openDatabase';

/** An unknown folder is not a deleted one: it may be unreadable, or arrive with a later sync. */
function isOrphaned(database: Database, { folderId }: Receipt): boolean {
  const folder = folderId === null ? null : database.folders.getRecord(folderId);
  return folder !== null && !isActiveRecord(folder);
}

export function returnToInboxIfOrphaned(database: Database, receipt: Receipt): Receipt {
  return isOrphaned(database, receipt) ? { ...receipt, status: 'inbox', folderId: null } : receipt;
}

function listOrphanedReceipts(database: Database): Receipt[] {
  // Every sync run calls this, and most users have no deleted folder.
  if (database.folders.getRecords().every(isActiveRecord)) return [];
  return database.receipts
    .getRecords()
    .filter((receipt) => isActiveRecord(receipt) && isOrphaned(database, receipt));
}

/** Moves the receipts of deleted folders to the Inbox. Call it on launch, sync and restore. */
export function returnOrphanedReceiptsToInbox({ database }: AppServices): Promise<void> {
  return database.saveChanges(() => ({
    receipts: listOrphanedReceipts(database).map((receipt) =>
      stampAutomaticChange(returnToInboxIfOrphaned(database, receipt)),
    ),
  }));
}
