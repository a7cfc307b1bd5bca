import { createWebDavClient } from './createWebDavClient';
import { createWebDavMediaStore } from './createWebDavMediaStore';
import { createWebDavSyncTarget } from './createWebDavSyncTarget';
import type { Services } from '../services/services';
import { type NasConnection, type NasLogin, SyncError } from '../services/syncServices';

export function createNasConnection(
  login: NasLogin,
  { crypto }: Pick<Services, 'crypto'>,
): NasConnection {
  const client = createWebDavClient(login);

  return {
    target: createWebDavSyncTarget(client, crypto),
    mediaStore: createWebDavMediaStore(client, crypto),

    async testConnection() {
      const content = crypto.createUuid();
      const path = `Bonfolio/connection-test-${content}.txt`;
      await client.writeFile(path, new TextEncoder().encode(content));
      const storedBytes = await client.readFile(path);
      await client.removeFile(path);

      if (storedBytes === null || new TextDecoder().decode(storedBytes) !== content) {
        throw new SyncError('corruptTransfer', `GET /${path} did not return the uploaded content`);
      }
    },
  };
}
