import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';
import type { FileType } from '@/core/records/receipt';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import type { FileSystem } from '@/infrastructure/services/storageServices';

import { createWriteFailure, type FileFailure } from './fileFailure';
import { detectFileType } from '../../domain/detectFileType';

interface StoredFile {
  kind: 'stored';
  fileHash: string;
  fileType: FileType;
}

/** Reads `file` if it has an accepted size and type. */
export async function readPickedFile(
  fileSystem: FileSystem,
  file: PickedFile,
): Promise<{ kind: 'read'; bytes: Uint8Array; fileType: FileType } | FileFailure> {
  try {
    const byteCount = await fileSystem.getFileSize(file.uri);
    if (byteCount === null) return { kind: 'failed', file, reason: 'unreadable' };
    if (byteCount === 0) return { kind: 'failed', file, reason: 'empty' };
    if (byteCount > MAX_FILE_SIZE_BYTES) {
      return { kind: 'failed', file, reason: 'tooLarge', byteCount };
    }

    const bytes = await fileSystem.readBytes(file.uri);
    const fileType = detectFileType(bytes);
    if (fileType === null) return { kind: 'failed', file, reason: 'unsupported' };
    return { kind: 'read', bytes, fileType };
  } catch {
    return { kind: 'failed', file, reason: 'unreadable' };
  }
}

/**
 * Validates `file` and stores it under its hash. The caller holds `mediaStore.runExclusive` until
 * it has saved the record that refers to the file.
 */
export async function storePickedFile(
  { crypto, fileSystem, mediaStore }: AppServices,
  file: PickedFile,
): Promise<StoredFile | FileFailure> {
  const content = await readPickedFile(fileSystem, file);
  if (content.kind === 'failed') return content;

  try {
    const fileHash = await crypto.computeSha256(content.bytes);
    await mediaStore.put(fileHash, content.bytes);
    return { kind: 'stored', fileHash, fileType: content.fileType };
  } catch (error) {
    return createWriteFailure(file, error);
  }
}

/** Never rejects: a remaining temporary copy must not turn a completed import into a failure. */
export async function removePickedFiles(
  fileSystem: FileSystem,
  files: readonly Pick<PickedFile, 'uri'>[],
): Promise<void> {
  await Promise.allSettled(files.map((file) => fileSystem.removeFile(file.uri)));
}
