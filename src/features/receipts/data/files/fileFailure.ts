import type { PickedFile } from '@/infrastructure/services/captureServices';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';

export interface FileFailure {
  kind: 'failed';
  file: PickedFile;
  reason: 'tooLarge' | 'empty' | 'unsupported' | 'unreadable' | 'diskFull' | 'writeFailed';
  /** The size of a file that is `tooLarge`. */
  byteCount?: number;
}

export function createWriteFailure(file: PickedFile, error: unknown): FileFailure {
  return { kind: 'failed', file, reason: isDiskFullError(error) ? 'diskFull' : 'writeFailed' };
}

/** Returns true if the file is valid, so that it is kept for another attempt. */
export function isRetryableFailure({ reason }: FileFailure): boolean {
  return reason === 'diskFull' || reason === 'writeFailed';
}
