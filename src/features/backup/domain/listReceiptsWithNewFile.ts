import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';

/** A manual or recurring entry receives its file in an edit, which may be the latest one. */
function getLatestFileTimestamp({ source, createdAt, updatedAt }: Receipt): number {
  return source === 'manual' || source === 'recurring' ? updatedAt : createdAt;
}

/** Returns the receipts whose file may have been added after `startTimestamp`; null means ever. */
export function listReceiptsWithNewFile(
  receipts: readonly Receipt[],
  startTimestamp: number | null,
): Receipt[] {
  return receipts.filter(
    (receipt) =>
      receipt.fileHash !== null &&
      isActiveRecord(receipt) &&
      (startTimestamp === null || getLatestFileTimestamp(receipt) > startTimestamp),
  );
}
