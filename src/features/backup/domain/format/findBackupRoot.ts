import type { ArchiveEntry } from '@/infrastructure/services/storageServices';

import { InvalidBackupError } from './InvalidBackupError';
import { MANIFEST_NAME } from './manifest';

/** Some Windows tools write backslashes. */
const PATH_SEPARATOR = /[/\\]/;
const ABSOLUTE_PATH = /^([a-z]:)?[/\\]/i;
const PARENT_SEGMENT = /(^|[/\\])\.\.([/\\]|$)/;

function assertPathContained({ path }: ArchiveEntry): void {
  if (ABSOLUTE_PATH.test(path) || PARENT_SEGMENT.test(path)) {
    throw new InvalidBackupError('damaged', `Entry path "${path}" is outside the archive root`);
  }
}

/**
 * Validates the entry paths, and returns the path segments of the directory that holds the
 * manifest. A backup that a computer has unzipped and zipped again is nested in a directory.
 */
export function findBackupRoot(entries: readonly ArchiveEntry[]): string[] {
  const manifestPaths = entries
    .filter(({ path }) => path.endsWith(MANIFEST_NAME))
    .map(({ path }) => path.split(PATH_SEPARATOR))
    .filter((segments) => segments.at(-1) === MANIFEST_NAME);

  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined) {
    throw new InvalidBackupError('unrelatedArchive', `No entry is named ${MANIFEST_NAME}`);
  }
  if (manifestPaths.length > 1) {
    const message = `${manifestPaths.length} entries are named ${MANIFEST_NAME}; expected 1`;
    throw new InvalidBackupError('multipleBackups', message);
  }

  entries.forEach(assertPathContained);
  return manifestPath.slice(0, -1);
}
