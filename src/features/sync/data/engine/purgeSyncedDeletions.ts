import type { Receipt } from '@/core/records/receipt';
import { purgeReceipts } from '@/features/receipts/data/purgeReceipts';
import { isInTrash, TRASH_RETENTION_MS } from '@/features/receipts/domain/trash';

import type { SyncRun } from './syncRun';
import { isUploadPending } from '../../domain/syncedVersion';

/**
 * Call directly after a successful run. The retention starts when this device synced the deletion,
 * so a deletion that was made offline long ago can still be undone here.
 */
export async function purgeSyncedDeletions({ services, metadata }: SyncRun): Promise<void> {
  const now = services.clock.getTimestamp();

  function isExpired(receipt: Receipt): boolean {
    const version = metadata.getVersion('receipts', receipt.id);
    if (version === null || isUploadPending(receipt, version)) return false;
    return (
      version.deletionSyncedAt !== null && now - version.deletionSyncedAt >= TRASH_RETENTION_MS
    );
  }

  const expiredReceipts = services.database.receipts
    .getRecords()
    .filter(isInTrash)
    .filter(isExpired);
  const expiredIds = expiredReceipts.map(({ id }) => id);
  if (expiredIds.length > 0) await purgeReceipts(services, expiredIds);
}
