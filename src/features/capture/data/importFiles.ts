import chunk from 'lodash/chunk';
import difference from 'lodash/difference';

import { createTimeSlicer } from '@/core/createTimeSlicer';
import type { Receipt, ReceiptSource } from '@/core/records/receipt';
import { createNewReceipt } from '@/features/receipts/data/createNewReceipt';
import { createWriteFailure, type FileFailure } from '@/features/receipts/data/files/fileFailure';
import { removePickedFiles, storePickedFile } from '@/features/receipts/data/files/pickedFiles';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { PickedFile } from '@/infrastructure/services/captureServices';

import { type ImportResult, listRetryableFiles, mergeImportResults } from './importResult';

/** The cost of a write grows with the table, so one write per file would be quadratic. */
const MAX_BATCH_COUNT = 20;

interface ImportFile extends PickedFile {
  /** The id of the new receipt. The file is skipped if a receipt with this id exists. */
  id?: string;
}

interface ImportOptions {
  source: ReceiptSource;
  /** Receives the number of files processed so far, failed ones included. */
  onProgress?: (processedFileCount: number) => void;
}

function createPendingReceipt(
  services: AppServices,
  source: ReceiptSource,
  file: ImportFile,
  { fileHash, fileType }: Pick<Receipt, 'fileHash' | 'fileType'>,
): Receipt {
  const receipt = createNewReceipt(services, source);
  // A receipt cannot be saved under an id whose partition is unreadable.
  const id = file.id && services.database.receipts.isRecordReadable(file.id) ? file.id : receipt.id;
  return { ...receipt, id, fileHash, fileType, recognitionStatus: 'pending' };
}

async function importBatch(
  services: AppServices,
  files: readonly ImportFile[],
  source: ReceiptSource,
  reportProgress: () => Promise<void>,
): Promise<ImportResult> {
  const receiptsByFile = new Map<ImportFile, Receipt>();
  const failures: FileFailure[] = [];
  for (const file of files) {
    const result = await storePickedFile(services, file);
    if (result.kind === 'failed') failures.push(result);
    else receiptsByFile.set(file, createPendingReceipt(services, source, file, result));
    await reportProgress();
  }

  try {
    const receipts = [...receiptsByFile.values()];
    await services.database.saveChanges(() => ({ receipts }));
    return { receipts, failures };
  } catch (error) {
    const writeFailures = [...receiptsByFile.keys()].map((file) => createWriteFailure(file, error));
    return { receipts: [], failures: [...failures, ...writeFailures] };
  }
}

/**
 * Stores each file and then its inbox receipt, which waits for recognition. Removes the temporary
 * copies, except those whose failure can be retried. Never rejects.
 */
export async function importFiles(
  services: AppServices,
  files: readonly ImportFile[],
  { source, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const { database, fileSystem, mediaStore } = services;
  const timeSlicer = createTimeSlicer();
  let processedFileCount = 0;

  function reportProgress(): Promise<void> {
    onProgress?.(++processedFileCount);
    return timeSlicer.yieldWhenDue();
  }

  function isNewFile({ id }: ImportFile): boolean {
    return id === undefined || database.receipts.getRecord(id) === null;
  }

  const results: ImportResult[] = [];
  for (const batch of chunk(files, Math.ceil(files.length / MAX_BATCH_COUNT))) {
    const result = await mediaStore.runExclusive(() =>
      importBatch(services, batch.filter(isNewFile), source, reportProgress),
    );
    await removePickedFiles(fileSystem, difference(batch, listRetryableFiles(result)));
    results.push(result);
  }
  return mergeImportResults(results);
}
