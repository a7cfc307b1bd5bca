import type { FileSystem } from '../services/storageServices';

/** Stays free, so that records can still be saved while a large file is being written. */
const RESERVED_BYTE_COUNT = 20_000_000;

export class InsufficientSpaceError extends Error {
  readonly missingByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    // `isDiskFullError` recognizes the error code.
    super(`ENOSPC: requiredByteCount is ${requiredByteCount}; freeByteCount is ${freeByteCount}`);
    this.name = 'InsufficientSpaceError';
    this.missingByteCount = requiredByteCount - freeByteCount;
  }
}

/** Rejects with an `InsufficientSpaceError` unless `byteCount` more bytes fit on the disk. */
export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);
  }
}
