import { sortById } from '@/core/records/sortById';
import type { BackupRecords } from '@/features/backup/domain/format/backupRecords';
import { getReceiptText } from '@/features/receipts/data/receiptTexts';
import type { AppServices } from '@/infrastructure/services/appServices';

interface DeviceData extends BackupRecords {
  /** Computed from the content of the stored originals, not from their names. */
  fileHashes: string[];
}

async function computeFileHashes({
  crypto,
  fileSystem,
  mediaStore,
}: AppServices): Promise<string[]> {
  const uris = (await mediaStore.listHashes()).sort().map(mediaStore.getFileUri);
  return Promise.all(
    uris.map(async (uri) => crypto.computeSha256(await fileSystem.readBytes(uri))),
  );
}

/** Resolves with everything that a backup must preserve, in id order. */
export async function readDeviceData(services: AppServices): Promise<DeviceData> {
  const { database } = services;
  await database.loadReceiptTexts();

  return {
    taxSettings: sortById(database.taxSettings.getRecords()),
    folders: sortById(database.folders.getRecords()),
    fxRates: sortById(database.fxRates.getRecords()),
    receipts: sortById(database.receipts.getRecords()).map((receipt) => ({
      ...receipt,
      ...getReceiptText(database, receipt.id),
    })),
    trips: sortById(database.trips.getRecords()),
    recurringEntries: sortById(database.recurringEntries.getRecords()),
    fileHashes: await computeFileHashes(services),
  };
}
