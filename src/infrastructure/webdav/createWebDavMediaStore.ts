import { assertFileHash } from '@/core/fileHash';

import type { WebDavClient } from './createWebDavClient';
import type { Crypto } from '../services/deviceServices';
import type { MediaStore } from '../services/storageServices';
import { SyncError } from '../services/syncServices';

function getFilePath(hash: string): string {
  assertFileHash(hash);
  return `Bonfolio/files/${hash.slice(0, 2)}/${hash}`;
}

/** The size file is written after a verified upload. An interrupted upload has none. */
function getSizeFilePath(hash: string): string {
  return `${getFilePath(hash)}.size`;
}

export function createWebDavMediaStore(client: WebDavClient, crypto: Crypto): MediaStore {
  async function has(hash: string): Promise<boolean> {
    const storedByteCount = await client.getFileSize(getFilePath(hash));
    if (storedByteCount === null) return false;

    const sizeFile = await client.readFile(getSizeFilePath(hash));
    return sizeFile !== null && new TextDecoder().decode(sizeFile) === String(storedByteCount);
  }

  return {
    has,

    async put(hash, bytes) {
      await client.writeFile(getFilePath(hash), bytes);
      await client.writeFile(getSizeFilePath(hash), new TextEncoder().encode(String(bytes.length)));
    },

    async get(hash) {
      const bytes = await client.readFile(getFilePath(hash));
      if (bytes === null) return null;

      const actualHash = await crypto.computeSha256(bytes);
      if (actualHash === hash) return bytes;
      if (!(await has(hash))) return null;
      throw new SyncError('corruptTransfer', `File ${hash} was received with hash ${actualHash}`);
    },

    async remove(hash) {
      await client.removeFile(getSizeFilePath(hash));
      await client.removeFile(getFilePath(hash));
    },
  };
}
