import { randomUUID } from 'node:crypto';

import { NAS_LOGIN } from '@test/fakes/createMemoryNasServer';
import { createTestDirectory } from '@test/support/createTestDirectory';
import { type LoopbackServer, startLoopbackServer } from '@test/support/startLoopbackServer';

import { createDevServer } from './createDevServer';
import { type ConnectService, createServiceConnector, getDeviceUrl } from '../protocol';

let server: LoopbackServer;

function createDevice(): { deviceUrl: string; connectService: ConnectService } {
  const deviceUrl = getDeviceUrl(server.origin, randomUUID());
  return { deviceUrl, connectService: createServiceConnector(deviceUrl) };
}

beforeAll(async () => {
  server = await startLoopbackServer(createDevServer(createTestDirectory()));
});

afterAll(() => server.stopServer());

describe('createDevServer', () => {
  it('serves a written file at its URI', async () => {
    const { deviceUrl, connectService } = createDevice();
    const uri = `${deviceUrl}files/documents/original`;
    await connectService('fileSystem').writeBytes(uri, Buffer.from('abc'));

    const response = await fetch(uri);

    expect(await response.text()).toBe('abc');
  });

  it('keeps the rows of two devices apart', async () => {
    const firstStorage = createDevice().connectService('keyValueStorage');
    await firstStorage.multiSet([['receipts/0a', 'first']]);
    await createDevice()
      .connectService('keyValueStorage')
      .multiSet([['receipts/0a', 'second']]);

    expect(await firstStorage.readAllRows()).toEqual([['receipts/0a', 'first']]);
  });

  it('serves nothing outside the files of the device', async () => {
    const { deviceUrl, connectService } = createDevice();
    await connectService('secretRows').multiSet([['password', 'secret']]);

    const response = await fetch(`${deviceUrl}files/..%2Fsecrets%2Fpassword.row`);

    expect(response.status).toBe(404);
  });

  it.each<Record<string, string>>([
    { Origin: 'http://site.example' },
    { 'Sec-Fetch-Site': 'cross-site' },
  ])('refuses a request with the headers %j', async (headers) => {
    const response = await fetch(`${createDevice().deviceUrl}calls`, { method: 'POST', headers });

    expect(response.status).toBe(403);
  });

  it('passes the cause of a SyncError to the caller', async () => {
    const nas = createDevice().connectService('nas', { ...NAS_LOGIN, password: 'wrong' });

    await expect(nas.testConnection()).rejects.toMatchObject({
      name: 'SyncError',
      failureCause: 'wrongPassword',
    });
  });
});
