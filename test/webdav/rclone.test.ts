import times from 'lodash/times';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { NasConnection, NasLogin } from '@/infrastructure/services/syncServices';
import { createChangeFileName } from '@/infrastructure/webdav/changeFiles';
import { createNasConnection } from '@/infrastructure/webdav/createNasConnection';
import { createWebDavClient } from '@/infrastructure/webdav/createWebDavClient';
import {
  createWebDavSyncTarget,
  SEGMENT_FILE_COUNT,
} from '@/infrastructure/webdav/createWebDavSyncTarget';
import { describeMediaStoreContract } from '@test/contracts/describeMediaStoreContract';
import { describeSyncTargetContract } from '@test/contracts/describeSyncTargetContract';
import { downloadAllChanges } from '@test/contracts/downloadAllChanges';
import { createReceiptDocument } from '@test/factories/syncDocuments';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import { type RcloneServer, startRcloneServer } from './startRcloneServer';

interface Share extends NasConnection {
  login: NasLogin;
  dataDirectory: string;
}

let server: RcloneServer;

beforeAll(async () => {
  server = await startRcloneServer();
});

afterAll(() => server.stopServer());

function createConnection(login: NasLogin): NasConnection {
  return createNasConnection(login, { crypto: nodeCrypto });
}

/** Returns a connection to a new directory whose name needs percent-encoding. */
async function createShare(): Promise<Share> {
  const shareName = `Belege für ${randomUUID()}`;
  await mkdir(path.join(server.rootDirectory, shareName));
  const login = { ...server.login, url: server.login.url + shareName };
  const dataDirectory = path.join(server.rootDirectory, shareName, 'Bonfolio');
  return { ...createConnection(login), login, dataDirectory };
}

describeSyncTargetContract('the WebDAV sync target', {
  hasNotifications: false,
  async createTargets() {
    const { target, login } = await createShare();
    return [target, createConnection(login).target];
  },
});

describeMediaStoreContract('the WebDAV media store', async () => (await createShare()).mediaStore);

describe('testConnection', () => {
  it('leaves no file on the server', async () => {
    const share = await createShare();

    await share.testConnection();

    expect(await readdir(share.dataDirectory)).toEqual([]);
  });

  it('reports a wrong password', async () => {
    const result = createConnection({ ...server.login, password: 'wrong' }).testConnection();

    await expect(result).rejects.toMatchObject({ failureCause: 'wrongPassword' });
  });

  it('reports a directory that does not exist', async () => {
    const url = `${server.login.url}missing`;

    const result = createConnection({ ...server.login, url }).testConnection();

    await expect(result).rejects.toMatchObject({ failureCause: 'notWebDav' });
  });

  it('reports a read-only server', async () => {
    const { login, stopServer } = await startRcloneServer(['--read-only']);

    const result = createConnection(login).testConnection().finally(stopServer);

    await expect(result).rejects.toMatchObject({ failureCause: 'noWritePermission' });
  });
});

describe('change files', () => {
  it('skips a truncated change file', async () => {
    const { target, dataDirectory } = await createShare();
    await target.uploadDocuments([createReceiptDocument()]);
    const [fileName = ''] = await readdir(path.join(dataDirectory, 'changes/1'));

    await truncate(path.join(dataDirectory, 'changes/1', fileName), 10);

    expect(await downloadAllChanges(target)).toMatchObject({ documents: [] });
  });

  it('continues in the next segment when one is full', async () => {
    const { target, dataDirectory } = await createShare();
    await mkdir(path.join(dataDirectory, 'changes/1'), { recursive: true });
    for (const name of times(SEGMENT_FILE_COUNT, () => createChangeFileName(randomUUID(), 2))) {
      await writeFile(path.join(dataDirectory, 'changes/1', name), '[]');
    }
    const document = createReceiptDocument();

    await target.uploadDocuments([document]);

    expect(await readdir(path.join(dataDirectory, 'changes/2'))).toHaveLength(1);
    expect(await downloadAllChanges(target)).toMatchObject({ documents: [document] });
  });

  it('uploads again when another device closes the segment during the write', async () => {
    const { login, dataDirectory } = await createShare();
    const client = createWebDavClient(login);
    jest.spyOn(client, 'writeFile').mockImplementationOnce(async () => {
      await mkdir(path.join(dataDirectory, 'changes/2'), { recursive: true });
    });

    await createWebDavSyncTarget(client, nodeCrypto).uploadDocuments([createReceiptDocument()]);

    expect(await readdir(path.join(dataDirectory, 'changes/2'))).toHaveLength(1);
  });

  it('starts a new data set after the directory has been emptied', async () => {
    const { target, dataDirectory } = await createShare();
    const previousDataSetId = await target.getDataSetId();

    await rm(dataDirectory, { recursive: true });

    expect(await target.getDataSetId()).not.toBe(previousDataSetId);
  });
});

describe('a stored original', () => {
  const bytes = Uint8Array.of(1, 2, 3, 4);

  async function storeOriginal(): Promise<Share & { hash: string; filePath: string }> {
    const share = await createShare();
    const hash = await nodeCrypto.computeSha256(bytes);
    await share.mediaStore.put(hash, bytes);
    const filePath = path.join(share.dataDirectory, 'files', hash.slice(0, 2), hash);
    return { ...share, hash, filePath };
  }

  it('counts as missing once it is truncated', async () => {
    const { mediaStore, hash, filePath } = await storeOriginal();

    await truncate(filePath, 2);

    expect(await mediaStore.has(hash)).toBe(false);
    expect(await mediaStore.get(hash)).toBeNull();
  });

  it('is repaired by the next upload', async () => {
    const { mediaStore, hash, filePath } = await storeOriginal();
    await truncate(filePath, 2);

    await mediaStore.put(hash, bytes);

    expect(await mediaStore.get(hash)).toEqual(bytes);
  });

  it('is refused if its content does not match the hash', async () => {
    const { mediaStore, hash, filePath } = await storeOriginal();

    await writeFile(filePath, Uint8Array.of(4, 3, 2, 1));

    await expect(mediaStore.get(hash)).rejects.toMatchObject({ failureCause: 'corruptTransfer' });
  });
});
