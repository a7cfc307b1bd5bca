import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, Archiver } from '@/infrastructure/services/storageServices';

import type { MemoryFileSystem } from './createMemoryFileSystem';

/** Creates an `Archiver` that reads and writes real ZIP bytes in `fileSystem`. */
export function createMemoryArchiver(fileSystem: MemoryFileSystem): Archiver {
  return {
    async zipDirectory(directoryUri, archiveUri, options) {
      const entries = [...fileSystem.files]
        .filter(([uri]) => uri.startsWith(directoryUri))
        .map(
          ([uri, bytes]) => [decodeURIComponent(uri.slice(directoryUri.length)), bytes] as const,
        );
      await fileSystem.writeBytes(archiveUri, zipSync(Object.fromEntries(entries), { level: 0 }));
      options?.onProgress?.(1);
    },

    async unzipArchive(archiveUri, directoryUri, options) {
      const entries = unzipSync(await fileSystem.readBytes(archiveUri));
      for (const [path, bytes] of Object.entries(entries)) {
        const encodedPath = path.split('/').map(encodeURIComponent).join('/');
        await fileSystem.writeBytes(directoryUri + encodedPath, bytes);
      }
      options?.onProgress?.(1);
    },

    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(archiveUri), {
        filter: ({ name, originalSize }) => {
          entries.push({
            path: name,
            uncompressedSize: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });
      return entries;
    },
  };
}
