import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './http-error.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Lets an authenticated request send its body until the server's `requestTimeout`. */
    allowsSlowBody?: boolean;
  }
}

export const BODY_TIMEOUT_MS = 10_000;
/** Bounds the memory that unfinished requests without a token can hold. */
const PUBLIC_BODY_LIMIT_BYTES = 16 * 1024;

function abortUnfinishedBody(request: FastifyRequest, reply: FastifyReply): void {
  if (request.raw.complete) return;
  if (request.routeOptions.config.allowsSlowBody && request.accessToken) return;
  if (reply.sent) {
    request.raw.destroy();
    return;
  }
  const message = `body: was not received within ${BODY_TIMEOUT_MS} ms`;
  reply.send(new HttpError(408, 'request_timeout', message, { connection: 'close' }));
}

/** Node's `requestTimeout` is one value for all routes, so the shorter timeout is a hook. */
export function registerBodyLimits(server: FastifyInstance): void {
  server.addHook('onRoute', (route) => {
    if (!route.config?.role) route.bodyLimit ??= PUBLIC_BODY_LIMIT_BYTES;
  });
  server.addHook('onRequest', (request, reply, done) => {
    if (request.headers['content-length'] || request.headers['transfer-encoding']) {
      const timer = setTimeout(abortUnfinishedBody, BODY_TIMEOUT_MS, request, reply).unref();
      const clearTimer = (): void => clearTimeout(timer);
      request.raw.once('end', clearTimer).once('close', clearTimer);
    }
    done();
  });
}
