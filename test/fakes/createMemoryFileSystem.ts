import type { FileSystem } from '@/infrastructure/services/storageServices';

import { FileMap } from './FileMap';

export interface MemoryFileSystem extends FileSystem {
  files: Map<string, Uint8Array>;
  /** A write of more bytes fails. Writes do not reduce it. */
  freeByteCount: number;
}

export function createMemoryFileSystem(rootUri = 'file:///app/'): MemoryFileSystem {
  const files = new FileMap();

  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`ENOENT: ${uri} does not exist`);
    return bytes;
  }

  const fileSystem: MemoryFileSystem = {
    files,
    freeByteCount: Number.MAX_SAFE_INTEGER,
    documentDirectoryUri: `${rootUri}documents/`,
    cacheDirectoryUri: `${rootUri}cache/`,

    readBytes: async (uri) => getBytes(uri),
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    getFreeByteCount: async () => fileSystem.freeByteCount,
    copyFile: async (sourceUri, targetUri) => fileSystem.writeBytes(targetUri, getBytes(sourceUri)),

    async writeBytes(uri, bytes) {
      if (bytes.length > fileSystem.freeByteCount) {
        throw new Error('ENOSPC (No space left on device)');
      }
      files.set(uri, bytes);
    },

    async moveFile(sourceUri, targetUri) {
      const bytes = getBytes(sourceUri);
      files.delete(sourceUri);
      files.set(targetUri, bytes);
    },

    async removeFile(uri) {
      files.delete(uri);
    },

    async removeDirectory(directoryUri) {
      for (const uri of files.listUris(directoryUri)) files.delete(uri);
    },

    async listFileNames(directoryUri) {
      return files
        .listUris(directoryUri)
        .map((uri) => uri.slice(directoryUri.length))
        .filter((relativePath) => !relativePath.includes('/'))
        .map(decodeURIComponent);
    },
  };
  return fileSystem;
}
