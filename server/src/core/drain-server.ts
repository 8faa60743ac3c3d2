import type { HttpServer } from './http-server.ts';

/** This timeout is shorter than the 30 s after which process managers usually send SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, lets the requests in progress finish, then closes `server`. */
export async function drainServer(server: HttpServer): Promise<void> {
  // `close()` ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  try {
    await server.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}
