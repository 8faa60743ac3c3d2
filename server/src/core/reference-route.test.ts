import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { createTestHttpServer } from '../../test/test-http-server.ts';
import { registerReferenceRoute } from './reference-route.ts';

async function createReferenceServer(getBody: () => { name: string }) {
  const server = await createTestHttpServer();
  const schema = z.object({ name: z.string() });
  registerReferenceRoute(server, { url: '/data', tag: 'Test', summary: 'Data', schema, getBody });
  return server;
}

test('sends plain JSON to a client that accepts no compression', async () => {
  const server = await createReferenceServer(() => ({ name: 'Córdoba' }));

  const response = await server.inject('/data');

  assert.deepEqual(response.json(), { name: 'Córdoba' });
});

test('sends gzip to a client that accepts it', async () => {
  const server = await createReferenceServer(() => ({ name: 'Córdoba' }));

  const response = await server.inject().get('/data').headers({ 'accept-encoding': 'br, gzip' });

  assert.equal(response.headers['content-encoding'], 'gzip');
  assert.equal(gunzipSync(response.rawPayload).toString(), '{"name":"Córdoba"}');
});

test('returns 304 when If-None-Match holds the current ETag', async () => {
  const server = await createReferenceServer(() => ({ name: 'first' }));
  const { etag } = (await server.inject('/data')).headers;

  const response = await server.inject().get('/data').headers({ 'if-none-match': etag });

  assert.deepEqual([response.statusCode, response.body], [304, '']);
});

test('returns the new body when If-None-Match holds an outdated ETag', async () => {
  let body = { name: 'first' };
  const server = await createReferenceServer(() => body);
  const { etag } = (await server.inject('/data')).headers;
  body = { name: 'second' };

  const response = await server.inject().get('/data').headers({ 'if-none-match': etag });

  assert.deepEqual(response.json(), { name: 'second' });
});
