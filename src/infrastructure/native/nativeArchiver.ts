import trimEnd from 'lodash/trimEnd';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createParentDirectories } from './createParentDirectories';
import { runDiskWrite } from './runDiskWrite';
import type { ArchiveOptions, Archiver } from '../services/storageServices';

/** The library strips the scheme of a URI but does not percent-decode it. */
function convertToPath(uri: string): string {
  return trimEnd(decodeURIComponent(uri.replace('file://', '')), '/');
}

async function runWithProgress(
  onProgress: ArchiveOptions['onProgress'],
  runOperation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await runDiskWrite(runOperation);
  } finally {
    subscription.remove();
  }
}

export const nativeArchiver: Archiver = {
  async zipDirectory(directoryUri, archiveUri, { onProgress, signal } = {}) {
    // Images and PDFs are already compressed, so a higher level would only cost time.
    const options = { compressionLevel: BEST_SPEED, signal };
    await runWithProgress(onProgress, () => {
      createParentDirectories(archiveUri);
      return zip(convertToPath(directoryUri), convertToPath(archiveUri), options);
    });
  },

  async unzipArchive(archiveUri, directoryUri, { onProgress, signal } = {}) {
    await runWithProgress(onProgress, () =>
      unzip(convertToPath(archiveUri), convertToPath(directoryUri), { signal }),
    );
  },

  async listEntries(archiveUri) {
    const entries = await listContents(convertToPath(archiveUri));
    return entries.map(({ path, size, isDirectory }) => ({
      path,
      uncompressedSize: size,
      isDirectory,
    }));
  },
};
