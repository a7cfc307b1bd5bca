/**
 * Native modules report a full disk only in their message: POSIX `ENOSPC`, SQLite's `SQLITE_FULL`,
 * and Foundation's `NSFileWriteOutOfSpaceError` (code 640). Where iOS gives only a localized text,
 * the adapters add `ENOSPC` through `runDiskWrite`.
 */
const DISK_FULL_MESSAGE =
  /ENOSPC|no space left|SQLITE_FULL|disk is full|out of space|enough space|Code=640\b/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_MESSAGE.test(String(error));
}
