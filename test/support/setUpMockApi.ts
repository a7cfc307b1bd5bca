import type { IncomingMessage } from 'node:http';

import { type LoopbackServer, startLoopbackServer } from './startLoopbackServer';

interface MockApi {
  origin: string;
  requests: IncomingMessage[];
  /** The reply to every request. Null leaves requests unanswered. */
  reply: { status: number; body?: string | Uint8Array } | null;
}

/** Registers the hooks that run a new loopback server for each test. */
export function setUpMockApi(): MockApi {
  const api: MockApi = { origin: '', requests: [], reply: null };
  let server: LoopbackServer;

  beforeEach(async () => {
    server = await startLoopbackServer((request, response) => {
      api.requests.push(request);
      if (api.reply) response.writeHead(api.reply.status).end(api.reply.body);
    });
    Object.assign(api, { origin: server.origin, requests: [], reply: null });
  });
  afterEach(() => server.stopServer());

  return api;
}
