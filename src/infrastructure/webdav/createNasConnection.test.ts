import type { IncomingMessage, RequestListener } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { nodeCrypto } from '@test/fakes/nodeCrypto';
import { type LoopbackServer, startLoopbackServer } from '@test/support/startLoopbackServer';

import { createNasConnection } from './createNasConnection';

interface MockResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

const servers: LoopbackServer[] = [];

afterEach(async () => {
  jest.restoreAllMocks();
  for (const server of servers.splice(0)) await server.stopServer();
});

/** A minimal WebDAV implementation. Other methods, HEAD among them, receive status 404. */
async function handleRequest(
  request: IncomingMessage,
  resources: Map<string, string>,
): Promise<MockResponse> {
  const { method, url = '' } = request;
  if (method === 'PUT' || method === 'MKCOL') {
    resources.set(url, await readText(request));
    return { status: 201 };
  }

  const content = resources.get(url);
  if (content === undefined) return { status: 404 };
  if (method === 'GET') return { status: 200, body: content };
  if (method === 'DELETE') return { status: 204 };
  if (method !== 'PROPFIND') return { status: 404 };

  const body = `<multistatus xmlns="DAV:"><response><href>${url}</href><propstat>
    <prop><getcontentlength>${content.length}</getcontentlength></prop>
    <status>HTTP/1.1 200 OK</status></propstat></response></multistatus>`;
  return { status: 207, body };
}

/** Resolves with the URL of a server that stops after the test. */
async function startServer(listener: RequestListener): Promise<string> {
  const server = await startLoopbackServer(listener);
  servers.push(server);
  return `${server.origin}/`;
}

function startWebDavServer(responsesByMethod: Record<string, MockResponse> = {}): Promise<string> {
  const resources = new Map([['/', '']]);
  return startServer(async (request, response) => {
    const { status, headers, body } =
      responsesByMethod[request.method ?? ''] ?? (await handleRequest(request, resources));
    response.writeHead(status, headers).end(body);
  });
}

function testConnection(url: string): Promise<void> {
  const login = { url, user: 'tester', password: 'secret' };
  return createNasConnection(login, { crypto: nodeCrypto }).testConnection();
}

it('connects to a server that returns 404 for HEAD on a directory', async () => {
  const url = await startWebDavServer();

  await expect(testConnection(url)).resolves.toBeUndefined();
});

it.each<[string, Record<string, MockResponse>]>([
  ['noWritePermission', { MKCOL: { status: 403 } }],
  ['noWritePermission', { PUT: { status: 403 } }],
  ['permissionDenied', { PROPFIND: { status: 403 } }],
  ['diskFull', { PUT: { status: 507 } }],
  ['fileTooLarge', { PUT: { status: 413 } }],
  ['corruptTransfer', { PUT: { status: 201 } }],
  ['serverError', { PROPFIND: { status: 503 } }],
  ['notWebDav', { PROPFIND: { status: 405 } }],
  ['notWebDav', { PROPFIND: { status: 200, body: '<html>Sign in</html>' } }],
  ['wrongPassword', { PROPFIND: { status: 401, headers: { 'WWW-Authenticate': 'Basic' } } }],
  [
    'unsupportedAuthentication',
    { PROPFIND: { status: 401, headers: { 'WWW-Authenticate': 'Digest realm="nas"' } } },
  ],
])('reports %s for %j', async (failureCause, responsesByMethod) => {
  const url = await startWebDavServer(responsesByMethod);

  await expect(testConnection(url)).rejects.toMatchObject({ failureCause });
});

it('does not follow a redirect to another server', async () => {
  const handleRedirectedRequest: RequestListener = jest.fn((_request, response) => response.end());
  const redirectUrl = await startServer(handleRedirectedRequest);
  const url = await startWebDavServer({
    PROPFIND: { status: 307, headers: { Location: redirectUrl } },
  });

  await expect(testConnection(url)).rejects.toMatchObject({ failureCause: 'redirected' });

  expect(handleRedirectedRequest).not.toHaveBeenCalled();
});

it.each([
  ['untrustedCertificate', 'SSLHandshakeException: Trust anchor for certification path not found'],
  ['untrustedCertificate', 'Das Zertifikat für diesen Server ist ungültig.'],
  ['unreachable', 'Could not connect to the server.'],
])('reports %s for the network error "%s"', async (failureCause, message) => {
  const url = await startWebDavServer();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error(`fetch failed: ${message}`));

  await expect(testConnection(url)).rejects.toMatchObject({ failureCause });
});
