import type { Services } from '@/infrastructure/services/services';
import type {
  ArchiveOptions,
  Archiver,
  FileSystem,
  KeyValueStorage,
  SecretStorage,
} from '@/infrastructure/services/storageServices';

import type { StandInContext } from './standInContext';
import { getFileRootUrl } from '../protocol';

function assertFreeSpace({ store }: StandInContext): void {
  if (store.getState().storage === 'full') throw new Error('ENOSPC (No space left on device)');
}

/** Reads come from a copy in memory, because one request per key would slow the launch. */
async function loadKeyValueStorage(context: StandInContext): Promise<KeyValueStorage> {
  const serverStorage = context.connectService('keyValueStorage');
  const rows = new Map(await serverStorage.readAllRows());

  return {
    getAllKeys: async () => [...rows.keys()],

    async getItem(key) {
      const isUnreadable = context.store.getState().storage === 'unreadable';
      if (isUnreadable) throw new Error(`EIO: key ${key} is unreadable`);
      return rows.get(key) ?? null;
    },

    async multiSet(entries) {
      assertFreeSpace(context);
      await serverStorage.multiSet(entries);
      for (const [key, value] of entries) rows.set(key, value);
    },

    async multiRemove(keys) {
      await serverStorage.multiRemove(keys);
      for (const key of keys) rows.delete(key);
    },
  };
}

/** Its URIs are URLs of the dev server, so image components load them directly. */
function createFileSystem(context: StandInContext): FileSystem {
  const serverFiles = context.connectService('fileSystem');
  const rootUrl = getFileRootUrl(context.deviceUrl);

  return {
    documentDirectoryUri: `${rootUrl}documents/`,
    cacheDirectoryUri: `${rootUrl}cache/`,
    readBytes: serverFiles.readBytes,
    getFileSize: serverFiles.getFileSize,
    moveFile: serverFiles.moveFile,
    removeFile: serverFiles.removeFile,
    removeDirectory: serverFiles.removeDirectory,
    listFileNames: serverFiles.listFileNames,

    async writeBytes(uri, bytes) {
      assertFreeSpace(context);
      await serverFiles.writeBytes(uri, bytes);
    },

    async copyFile(sourceUri, targetUri) {
      assertFreeSpace(context);
      await serverFiles.copyFile(sourceUri, targetUri);
    },

    async getFreeByteCount() {
      return context.store.getState().storage === 'full' ? 0 : serverFiles.getFreeByteCount();
    },
  };
}

/** The dev server reports only completion, so a cancellation takes effect afterwards. */
async function awaitArchiving(operation: Promise<void>, options?: ArchiveOptions): Promise<void> {
  await operation;
  if (options?.signal?.aborted) throw new Error('options.signal was aborted');
  options?.onProgress?.(1);
}

function createArchiver({ connectService }: StandInContext): Archiver {
  const { zipDirectory, unzipArchive, listEntries } = connectService('archiver');
  return {
    listEntries,
    zipDirectory: (directoryUri, archiveUri, options) =>
      awaitArchiving(zipDirectory(directoryUri, archiveUri), options),
    unzipArchive: (archiveUri, directoryUri, options) =>
      awaitArchiving(unzipArchive(archiveUri, directoryUri), options),
  };
}

function createSecretStorage({ connectService }: StandInContext): SecretStorage {
  const rows = connectService('secretRows');
  return {
    getSecret: rows.getItem,
    setSecret: (key, value) => rows.multiSet([[key, value]]),
    removeSecret: (key) => rows.multiRemove([key]),
  };
}

export async function createStorageStandIns(
  context: StandInContext,
): Promise<Pick<Services, 'keyValueStorage' | 'secretStorage' | 'fileSystem' | 'archiver'>> {
  return {
    keyValueStorage: await loadKeyValueStorage(context),
    secretStorage: createSecretStorage(context),
    fileSystem: createFileSystem(context),
    archiver: createArchiver(context),
  };
}
