import { assertFileHash, isFileHash } from '@/core/fileHash';

import { runInTemporaryDirectory } from './temporaryFiles';
import type { Services } from '../services/services';
import type { MediaStore } from '../services/storageServices';

export interface DeviceMediaStore extends MediaStore {
  /** Valid for this launch only. The file has no extension. */
  getFileUri(hash: string): string;
  listHashes(): Promise<string[]>;
}

export function createDeviceMediaStore(
  services: Pick<Services, 'fileSystem' | 'crypto'>,
): DeviceMediaStore {
  const { fileSystem } = services;
  const directoryUri = `${fileSystem.documentDirectoryUri}originals/`;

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
