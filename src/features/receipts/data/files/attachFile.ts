import { isActiveRecord, stampUserEdit } from '@/core/records/syncedRecord';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { saveChangesWithResult } from '@/infrastructure/storage/saveChangesWithResult';

import { createWriteFailure, type FileFailure, isRetryableFailure } from './fileFailure';
import { removePickedFiles, storePickedFile } from './pickedFiles';

/** `receiptChanged` means that the receipt was deleted, or received a file, in the meantime. */
type AttachFileResult = { kind: 'attached' } | { kind: 'receiptChanged' } | FileFailure;

async function storeAndLinkFile(
  services: AppServices,
  receiptId: string,
  file: PickedFile,
): Promise<AttachFileResult> {
  const { database, clock } = services;
  const storedFile = await storePickedFile(services, file);
  if (storedFile.kind === 'failed') return storedFile;

  const { fileHash, fileType } = storedFile;
  return saveChangesWithResult<AttachFileResult>(database, () => {
    const receipt = database.receipts.getRecord(receiptId);
    if (!receipt || !isActiveRecord(receipt) || receipt.fileHash !== null) {
      return { result: { kind: 'receiptChanged' } };
    }
    const receipts = [stampUserEdit({ ...receipt, fileHash, fileType }, clock.getTimestamp())];
    return { changes: { receipts }, result: { kind: 'attached' } };
  });
}

/** Attaches `file` to a stored receipt that has none. Its values stay as the user entered them. */
export async function attachFile(
  services: AppServices,
  receiptId: string,
  file: PickedFile,
): Promise<AttachFileResult> {
  const result = await services.mediaStore
    .runExclusive(() => storeAndLinkFile(services, receiptId, file))
    .catch((error: unknown) => createWriteFailure(file, error));
  const isRetryable = result.kind === 'failed' && isRetryableFailure(result);
  if (!isRetryable) await removePickedFiles(services.fileSystem, [file]);
  return result;
}
