import difference from 'lodash/difference';

import type { AppServices } from '@/infrastructure/services/appServices';

/** Resolves with the hashes that a receipt refers to and the media store lacks. */
export async function listMissingFileHashes({
  database,
  mediaStore,
}: AppServices): Promise<string[]> {
  const fileHashes = database.receipts.getRecords().flatMap((receipt) => receipt.fileHash ?? []);
  return difference(fileHashes, await mediaStore.listHashes());
}
