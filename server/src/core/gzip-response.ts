import { gunzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

/** Sends a compressed body as it is, or decompressed if the client does not accept gzip. */
export function sendGzippedBytes(
  request: FastifyRequest,
  reply: FastifyReply,
  gzippedBytes: Uint8Array,
): FastifyReply {
  const acceptsGzip = negotiate(request.headers['accept-encoding'] ?? '', ['gzip']) === 'gzip';
  return acceptsGzip
    ? reply.header('content-encoding', 'gzip').send(gzippedBytes)
    : reply.send(gunzipSync(gzippedBytes));
}
