import type { IncomingMessage } from 'node:http';

import { type LoopbackServer, startLoopbackServer } from './startLoopbackServer';

interface MockApi {
  origin: string;
  requests: IncomingMessage[];
  /** The response to every request. Null leaves requests pending. */
  response: { status: number; body?: string | Uint8Array } | null;
}

/** Registers the hooks that run a new loopback server for each test. */
export function setUpMockApi(): MockApi {
  const api: MockApi = { origin: '', requests: [], response: null };
  let server: LoopbackServer;

  beforeEach(async () => {
    server = await startLoopbackServer((request, response) => {
      api.requests.push(request);
      if (api.response) response.writeHead(api.response.status).end(api.response.body);
    });
    Object.assign(api, { origin: server.origin, requests: [], response: null });
  });
  afterEach(() => server.stopServer());

  return api;
}
