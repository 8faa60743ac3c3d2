import { after } from 'node:test';

import { registerAuthentication } from '../src/core/authentication.ts';
import type { Database } from '../src/core/database/database.ts';
import {
  createHttpServer,
  type HttpServer,
  type HttpServerOptions,
} from '../src/core/http-server.ts';

interface TestHttpServerOptions extends Partial<HttpServerOptions> {
  /** Enables the authentication of `/admin` routes. */
  readonly database?: Database;
}

/** Creates the production HTTP stack with no feature. It closes after the current test or file. */
export async function createTestHttpServer({
  database,
  ...options
}: TestHttpServerOptions = {}): Promise<HttpServer> {
  const server = await createHttpServer({
    trustedProxies: [],
    corsOrigins: [],
    rateLimitPerMinute: 100_000,
    logLevel: 'error',
    ...options,
  });
  if (database) registerAuthentication(server, database);
  after(() => server.close());
  return server;
}
