import type { IncomingFile } from '../../services/captureServices';

type FileMetadata = Omit<IncomingFile, 'uri'>;

const QUEUED_FILE_NAME = /^([\da-f-]{36})_(share|shortcut)_(.*)$/s;
const UNSAFE_CHARACTERS = /[/\\%\p{Control}\p{Surrogate}]/gu;
/** At four bytes per code point, the whole file name stays below the limit of 255 bytes. */
const MAX_NAME_LENGTH = 50;

/** The file name holds the metadata, so that queueing a file takes a single write. */
export function formatQueuedFileName({ id, source, name }: FileMetadata): string {
  const codePoints = [...name.replace(UNSAFE_CHARACTERS, '_')];
  return `${id}_${source}_${codePoints.slice(0, MAX_NAME_LENGTH).join('')}`;
}

/** Returns null for a name that `formatQueuedFileName` did not produce. */
export function parseQueuedFileName(fileName: string): FileMetadata | null {
  const [, id, source, name = ''] = QUEUED_FILE_NAME.exec(fileName) ?? [];
  if (!id) return null;
  return { id, source: source === 'shortcut' ? 'shortcut' : 'share', name };
}
