import type { Receipt } from '@/core/records/receipt';
import { type FileFailure, isRetryableFailure } from '@/features/receipts/data/files/fileFailure';
import type { PickedFile } from '@/infrastructure/services/captureServices';

export interface ImportResult {
  /** In the order of the files. */
  receipts: Receipt[];
  failures: FileFailure[];
}

export const EMPTY_IMPORT_RESULT: ImportResult = { receipts: [], failures: [] };

export function mergeImportResults(results: readonly ImportResult[]): ImportResult {
  return {
    receipts: results.flatMap((result) => result.receipts),
    failures: results.flatMap((result) => result.failures),
  };
}

/** Merges two runs, of which the later one has retried the retryable failures of the earlier one. */
export function appendRetryResult(earlier: ImportResult, later: ImportResult): ImportResult {
  const failures = earlier.failures.filter((failure) => !isRetryableFailure(failure));
  return mergeImportResults([{ ...earlier, failures }, later]);
}

/** Returns the failed files that still exist and can be imported again. */
export function listRetryableFiles(result: ImportResult): PickedFile[] {
  return result.failures.filter(isRetryableFailure).map((failure) => failure.file);
}
