import type { Receipt } from '@/core/records/receipt';
import { type FileFailure, isRetryableFailure } from '@/features/receipts/data/fileFailure';
import type { PickedFile } from '@/infrastructure/services/captureServices';

export interface ImportResult {
  /** In the order of the files. */
  receipts: Receipt[];
  failures: FileFailure[];
}

export function mergeImportResults(results: readonly ImportResult[]): ImportResult {
  return {
    receipts: results.flatMap((result) => result.receipts),
    failures: results.flatMap((result) => result.failures),
  };
}

/** Returns the failed files that still exist and can be imported again. */
export function listRetryableFiles(result: ImportResult): PickedFile[] {
  return result.failures.filter(isRetryableFailure).map((failure) => failure.file);
}
