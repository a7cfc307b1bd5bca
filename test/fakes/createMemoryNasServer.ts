import {
  type NasConnection,
  type NasLogin,
  SyncError,
  type SyncTarget,
} from '@/infrastructure/services/syncServices';

import { interceptRequests } from './interceptRequests';
import {
  createMemoryMediaStore,
  type MemoryMediaStore,
} from '../../dev/standIns/createMemoryMediaStore';

export const NAS_LOGIN: NasLogin = {
  url: 'https://nas.example/receipts/',
  user: 'bookkeeper',
  password: 'test-password',
};

interface NasDirectory {
  dataSetId: string;
  /** The JSON array of documents in each change file, by file name. */
  changeFiles: Map<string, string>;
  mediaStore: MemoryMediaStore;
}

export interface MemoryNasServer {
  /** The only password that the server accepts. */
  password: string;
  /** Each URL has its own data set, which is created on first use. */
  getDirectory(url: string): NasDirectory;
  removeDirectory(url: string): void;
  createConnection(login: NasLogin): NasConnection;
}

/** Every upload appends a change file, and the cursor is the list of file names read. */
function createNasTarget(getDirectory: () => NasDirectory): SyncTarget {
  return {
    getDataSetId: async () => getDirectory().dataSetId,

    async downloadChanges(cursor) {
      const readNames = new Set(JSON.parse(cursor ?? '[]') as string[]);
      const unreadFiles = [...getDirectory().changeFiles].filter(([name]) => !readNames.has(name));
      // Newest first, because a real directory listing is not in upload order either.
      const page = unreadFiles.slice(-1);
      return {
        documents: page.flatMap(([, json]) => JSON.parse(json) as unknown[]),
        cursor: JSON.stringify([...readNames, ...page.map(([name]) => name)]),
        hasMore: unreadFiles.length > page.length,
      };
    },

    async uploadDocuments(documents) {
      getDirectory().changeFiles.set(crypto.randomUUID(), JSON.stringify(documents));
      return { rejectedKeys: [] };
    },

    subscribeToChanges: () => () => {},
  };
}

export function createMemoryNasServer(): MemoryNasServer {
  const directories = new Map<string, NasDirectory>();

  const server: MemoryNasServer = {
    password: NAS_LOGIN.password,

    getDirectory(url) {
      const directory = directories.get(url) ?? {
        dataSetId: crypto.randomUUID(),
        changeFiles: new Map(),
        mediaStore: createMemoryMediaStore(),
      };
      directories.set(url, directory);
      return directory;
    },

    removeDirectory(url) {
      directories.delete(url);
    },

    createConnection({ url, user, password }) {
      const getDirectory = (): NasDirectory => server.getDirectory(url);
      const connection: NasConnection = {
        target: createNasTarget(getDirectory),
        mediaStore: {
          put: (hash, bytes) => getDirectory().mediaStore.put(hash, bytes),
          has: (hash) => getDirectory().mediaStore.has(hash),
          get: (hash) => getDirectory().mediaStore.get(hash),
          remove: (hash) => getDirectory().mediaStore.remove(hash),
        },
        testConnection: async () => {},
      };
      return interceptRequests(connection, async (sendRequest) => {
        if (password === server.password) return sendRequest();
        throw new SyncError('wrongPassword', `The password of user "${user}" is wrong`);
      });
    },
  };
  return server;
}
