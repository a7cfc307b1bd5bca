import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  origin: string;
  stopServer(): Promise<void>;
}

/** Serves HTTP on 127.0.0.1. The default `port` selects a free one. */
export async function startLoopbackServer(
  handleRequest: RequestListener,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
