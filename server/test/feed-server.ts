import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';
import { after } from 'node:test';

/** Listens on a free loopback port and returns it. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error(`server.address() is ${address}; expected a TCP address`);
  return address.port;
}

/** Serves `listener` until the current test or file ends, and returns its base URL. */
export async function startFeedServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  after(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}
