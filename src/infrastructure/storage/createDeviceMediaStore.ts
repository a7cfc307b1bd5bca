import { Mutex } from 'async-mutex';

import { assertFileHash, isFileHash } from '@/core/fileHash';

import { runInTemporaryDirectory } from './temporaryFiles';
import type { Services } from '../services/services';
import type { MediaStore } from '../services/storageServices';

export interface DeviceMediaStore extends MediaStore {
  /** Valid for this launch only. The file has no extension. */
  getFileUri(hash: string): string;
  listHashes(): Promise<string[]>;
  /**
   * Serializes operations that add or remove files. Hold it from `put` until the record is saved,
   * so that the file is not removed as unreferenced in between. It is not reentrant.
   */
  runExclusive<TResult>(runOperation: () => Promise<TResult>): Promise<TResult>;
}

export function createDeviceMediaStore(
  services: Pick<Services, 'fileSystem' | 'crypto'>,
): DeviceMediaStore {
  const { fileSystem } = services;
  const directoryUri = `${fileSystem.documentDirectoryUri}originals/`;
  const mutex = new Mutex();

  function getFileUri(hash: string): string {
    assertFileHash(hash);
    return directoryUri + hash;
  }

  async function has(hash: string): Promise<boolean> {
    return (await fileSystem.getFileSize(getFileUri(hash))) !== null;
  }

  return {
    getFileUri,
    has,
    runExclusive: (runOperation) => mutex.runExclusive(runOperation),

    // The file receives its final name only when it is complete.
    put: (hash, bytes) =>
      runInTemporaryDirectory(services, async (temporaryDirectoryUri) => {
        const temporaryUri = `${temporaryDirectoryUri}original`;
        await fileSystem.writeBytes(temporaryUri, bytes);
        await fileSystem.moveFile(temporaryUri, getFileUri(hash));
      }),

    async get(hash) {
      return (await has(hash)) ? fileSystem.readBytes(getFileUri(hash)) : null;
    },

    async remove(hash) {
      await fileSystem.removeFile(getFileUri(hash));
    },

    async listHashes() {
      const fileNames = await fileSystem.listFileNames(directoryUri);
      return fileNames.filter(isFileHash);
    },
  };
}
