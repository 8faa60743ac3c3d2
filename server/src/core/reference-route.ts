import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { JSON_CONTENT_TYPE, sendGzippedBytes } from './gzip-response.ts';
import type { HttpServer } from './http-server.ts';

const compressWithGzip = promisify(gzip);

interface ReferenceRoute<Body extends object> {
  readonly url: string;
  readonly tag: string;
  readonly summary: string;
  readonly schema: z.ZodType<Body>;
  /** Runs on each request. The body is encoded again only when this returns a different object. */
  readonly getBody: () => NoInfer<Body> | Promise<NoInfer<Body>>;
}

interface EncodedBody {
  readonly contentType: string;
  readonly gzippedBytes: Buffer;
  readonly entityTag: string;
}

export async function encodeBody(bytes: Buffer, contentType: string): Promise<EncodedBody> {
  const entityTag = `"${hash('sha1', bytes, 'base64url')}"`;
  return { contentType, gzippedBytes: await compressWithGzip(bytes), entityTag };
}

function encodeJsonBody(body: unknown): Promise<EncodedBody> {
  return encodeBody(Buffer.from(JSON.stringify(body)), JSON_CONTENT_TYPE);
}

/** Sends status 304 if the client has this body, and otherwise gzip if the client accepts it. */
export function sendEncodedBody(
  request: FastifyRequest,
  reply: FastifyReply,
  { contentType, gzippedBytes, entityTag }: EncodedBody,
): FastifyReply {
  reply.headers({
    etag: `W/${entityTag}`,
    'cache-control': 'no-cache',
    vary: 'Origin, Accept-Encoding',
  });
  if (request.headers['if-none-match']?.includes(entityTag)) return reply.code(304).send();

  return sendGzippedBytes(request, reply.type(contentType), gzippedBytes);
}

/** Registers a GET route for data that rarely changes: validated and compressed once, with an ETag. */
export function registerReferenceRoute<Body extends object>(
  server: HttpServer,
  { url, tag, summary, schema, getBody }: ReferenceRoute<Body>,
): void {
  const encodedBodies = new WeakMap<Body, Promise<EncodedBody>>();
  const compiledSchema = z.compile(schema);
  const response: Record<number, z.ZodType> = { 200: schema };

  function getEncodedBody(body: Body): Promise<EncodedBody> {
    const encodedBody = encodedBodies.get(body) ?? encodeJsonBody(compiledSchema.parse(body));
    encodedBodies.set(body, encodedBody);
    return encodedBody;
  }

  server.get(url, { schema: { tags: [tag], summary, response } }, async (request, reply) =>
    sendEncodedBody(request, reply, await getEncodedBody(await getBody())),
  );
}
