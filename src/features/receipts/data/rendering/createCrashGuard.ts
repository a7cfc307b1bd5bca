import type { FileSystem } from '@/infrastructure/services/storageServices';

import { getPreviewDirectoryUri } from './getPreviewDirectoryUri';

/** Above 1, because the user or the system can also end the process during an attempt. */
const MAX_UNFINISHED_ATTEMPT_COUNT = 2;

export interface CrashGuard {
  /** Rejects without calling `runOperation` once too many attempts have ended the process. */
  runAttempt<TResult>(runOperation: () => Promise<TResult>): Promise<TResult>;
  resetAttempts(): Promise<void>;
}

/**
 * Prevents an original that crashes a native decoder from doing so on every launch. The attempt
 * count is a cache file, which remains only if the process ends during the operation.
 */
export function createCrashGuard(
  fileSystem: FileSystem,
  fileHash: string,
  operationName: string,
): CrashGuard {
  const uri = `${getPreviewDirectoryUri(fileSystem, fileHash)}attempts_${operationName}`;

  async function readAttemptCount(): Promise<number> {
    if ((await fileSystem.getFileSize(uri)) === null) return 0;
    const [attemptCount = 0] = await fileSystem.readBytes(uri);
    return attemptCount;
  }

  function resetAttempts(): Promise<void> {
    return fileSystem.removeFile(uri);
  }

  return {
    resetAttempts,

    async runAttempt(runOperation) {
      const attemptCount = await readAttemptCount();
      if (attemptCount >= MAX_UNFINISHED_ATTEMPT_COUNT) {
        throw new Error(`${operationName} of ${fileHash} has ${attemptCount} unfinished attempts`);
      }
      await fileSystem.writeBytes(uri, Uint8Array.of(attemptCount + 1));
      return runOperation().finally(resetAttempts);
    },
  };
}
