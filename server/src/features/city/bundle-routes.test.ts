import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { CITY_FORMAT_VERSION } from '@ochava/engine/city/city-file.ts';

import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { registerBundleRoutes } from './bundle-routes.ts';

const cityFileBytes = Buffer.from('city'.repeat(1000));
const server = await createTestHttpServer();
await registerBundleRoutes(server, { cityFileBytes, lastServiceDate: '2027-06-30' });

function getBundle(headers = {}) {
  return server.inject({ url: '/city/bundle', headers: { 'accept-encoding': 'gzip', ...headers } });
}

test('GET /city/bundle serves the compressed city file with its format version', async () => {
  const { rawPayload, headers } = await getBundle();

  assert.deepEqual(gunzipSync(rawPayload), cityFileBytes);
  assert.equal(headers['ochava-format-version'], String(CITY_FORMAT_VERSION));
});

test('GET /city/bundle returns 304 for the current ETag', async () => {
  const { etag } = (await getBundle()).headers;

  assert.equal((await getBundle({ 'if-none-match': etag })).statusCode, 304);
});

test('GET /city/bundle/manifest describes the served file', async () => {
  assert.deepEqual((await server.inject('/city/bundle/manifest')).json(), {
    formatVersion: CITY_FORMAT_VERSION,
    sha256: hash('sha256', cityFileBytes),
    byteCount: 4000,
    downloadByteCount: (await getBundle()).rawPayload.length,
    lastServiceDate: '2027-06-30',
  });
});
