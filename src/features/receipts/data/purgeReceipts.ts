import { createBlankReceiptText } from '@/core/records/receiptText';
import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { Database } from '@/infrastructure/storage/openDatabase';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { removeUnreferencedFiles } from './files/removeUnreferencedFiles';
import { getReceipts } from './getReceipts';
import { createTombstone, getRemainingDayCount, isInTrash } from '../domain/trash';

/** Resolves with the file hashes that the purged receipts had. */
function saveTombstones(database: Database, receiptIds: readonly string[]): Promise<string[]> {
  return saveChangesWithResult(database, () => {
    const receipts = getReceipts(database, receiptIds).filter(isInTrash);
    const receiptTexts = receipts
      .filter(({ id }) => database.receiptTexts.getRecord(id) !== null)
      .map(({ id }) => createBlankReceiptText(id));
    return {
      changes: { receiptTexts, receipts: receipts.map(createTombstone) },
      result: receipts.flatMap((receipt) => receipt.fileHash ?? []),
    };
  });
}

/** Deletes receipts permanently. Ignores those that are not in the trash. */
export async function purgeReceipts(
  services: AppServices,
  receiptIds: readonly string[],
): Promise<void> {
  const fileHashes = await saveTombstones(services.database, receiptIds);
  await removeUnreferencedFiles(services, fileHashes);
}

/** Call on launch. Does nothing while sync is on, which purges after a successful run instead. */
export async function purgeExpiredReceipts(services: AppServices): Promise<void> {
  const { database, clock } = services;
  if (getDeviceSettings(database).syncMode !== 'off') return;

  const now = clock.getTimestamp();
  const expiredIds = database.receipts
    .getRecords()
    .filter((receipt) => isInTrash(receipt) && getRemainingDayCount(receipt, now) === 0)
    .map((receipt) => receipt.id);
  if (expiredIds.length > 0) await purgeReceipts(services, expiredIds);
}
