import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** A JSON response loads nothing. A route that serves HTML sets its own policy. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
};

/**
 * Adds helmet's headers to every response. This does not use @fastify/helmet, which stores a closure
 * on each reply that keeps the request in memory until a full collection: about 5 kB a request,
 * which takes a large city's server above its memory target.
 */
export function registerSecurityHeaders(server: FastifyInstance): void {
  const setHelmetHeaders = helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  server.addHook('onRequest', (request, reply, done) => {
    // iOS would otherwise write responses and their URLs, which hold positions, to its disk cache.
    reply.header('cache-control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
