import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, deleteAsync } from 'expo-file-system/legacy';

import { createParentDirectories } from './createParentDirectories';
import { runDiskWrite } from './runDiskWrite';
import type { FileSystem } from '../services/storageServices';

function writeBytes(uri: string, bytes: Uint8Array): void {
  createParentDirectories(uri);
  const file = new File(uri);
  file.write(bytes);
  // Android stops writing without an error when the disk becomes full.
  if (file.size !== bytes.length) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes to ${uri}`);
  }
}

async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
  createParentDirectories(targetUri);
  if (sourceUri.startsWith('content:')) {
    // File.copy creates an empty file if the content provider streams through a pipe.
    await copyAsync({ from: sourceUri, to: targetUri });
  } else {
    await new File(sourceUri).copy(new File(targetUri), { overwrite: true });
  }
}

async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
  createParentDirectories(targetUri);
  await new File(sourceUri).move(new File(targetUri), { overwrite: true });
}

export const nativeFileSystem: FileSystem = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,

  readBytes: async (uri) => new File(uri).bytes(),
  getFreeByteCount: async () => Paths.availableDiskSpace,

  writeBytes: (uri, bytes) => runDiskWrite(() => writeBytes(uri, bytes)),
  copyFile: (sourceUri, targetUri) => runDiskWrite(() => copyFile(sourceUri, targetUri)),
  moveFile: (sourceUri, targetUri) => runDiskWrite(() => moveFile(sourceUri, targetUri)),

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async removeFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  // Directory.delete would block the JavaScript thread for a backup's thousands of files.
  removeDirectory: (directoryUri) => deleteAsync(directoryUri, { idempotent: true }),

  async listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
};
