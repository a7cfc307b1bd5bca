import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileSystem } from '@/infrastructure/services/storageServices';

import { resolveContainedPath } from './resolveContainedPath';

export interface DiskFileSystem extends FileSystem {
  /** Throws for a URI outside the root directory. */
  resolvePath(uri: string): string;
  /** Like `resolvePath`, and creates the missing parent directories. */
  prepareTargetPath(uri: string): Promise<string>;
}

/** Creates a `FileSystem` that maps the URIs below `rootUri` to the files in `rootDirectory`. */
export function createDiskFileSystem(
  rootDirectory: string,
  rootUri = `${pathToFileURL(path.resolve(rootDirectory)).href}/`,
): DiskFileSystem {
  function resolvePath(uri: string): string {
    if (!uri.startsWith(rootUri)) throw new RangeError(`uri ${uri} is outside ${rootUri}`);
    return resolveContainedPath(rootDirectory, decodeURIComponent(uri.slice(rootUri.length)));
  }

  async function prepareTargetPath(uri: string): Promise<string> {
    const targetPath = resolvePath(uri);
    await fs.mkdir(path.dirname(targetPath), { recursive: true });
    return targetPath;
  }

  return {
    documentDirectoryUri: `${rootUri}documents/`,
    cacheDirectoryUri: `${rootUri}cache/`,
    resolvePath,
    prepareTargetPath,

    readBytes: async (uri) => new Uint8Array(await fs.readFile(resolvePath(uri))),
    writeBytes: async (uri, bytes) => fs.writeFile(await prepareTargetPath(uri), bytes),
    removeFile: async (uri) => fs.rm(resolvePath(uri), { force: true }),
    removeDirectory: async (uri) => fs.rm(resolvePath(uri), { force: true, recursive: true }),

    async copyFile(sourceUri, targetUri) {
      await fs.copyFile(resolvePath(sourceUri), await prepareTargetPath(targetUri));
    },

    async moveFile(sourceUri, targetUri) {
      await fs.rename(resolvePath(sourceUri), await prepareTargetPath(targetUri));
    },

    async getFileSize(uri) {
      const filePath = resolvePath(uri);
      return existsSync(filePath) ? (await fs.stat(filePath)).size : null;
    },

    async listFileNames(directoryUri) {
      const directory = resolvePath(directoryUri);
      if (!existsSync(directory)) return [];
      const entries = await fs.readdir(directory, { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },

    async getFreeByteCount() {
      await fs.mkdir(rootDirectory, { recursive: true });
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
