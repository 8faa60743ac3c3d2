import { connect, createServer, type Socket } from 'node:net';
import { finished, pipeline } from 'node:stream';
import { after } from 'node:test';

import pg from 'pg';

import { listenOnLoopback } from '../feed-server.ts';

type ProxyState = 'forwarding' | 'disconnected' | 'stalled';

/** A loopback TCP proxy in front of the test database, which a test can disconnect or stall. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstream = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let state: ProxyState = 'forwarding';

  const server = createServer((socket) => {
    sockets.add(socket);
    finished(socket, () => sockets.delete(socket));
    if (state === 'disconnected') socket.destroy();
    if (state === 'forwarding') pipeline(socket, connect(upstream), socket, () => socket.destroy());
  });

  function setState(nextState: ProxyState) {
    state = nextState;
    for (const socket of sockets) {
      if (state === 'disconnected') socket.destroy();
      if (state === 'stalled') socket.unpipe();
    }
  }

  after(() => {
    setState('disconnected');
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  url.searchParams.delete('host');
  return { url: url.href, setState };
}
