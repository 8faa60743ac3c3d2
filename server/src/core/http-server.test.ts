import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { createTestHttpServer } from '../../test/test-http-server.ts';
import type { HttpServerOptions } from './http-server.ts';

const pointSchema = z.object({ origin: z.object({ lat: z.number().max(90) }) });

async function createEchoServer(options: Partial<HttpServerOptions> = {}) {
  const server = await createTestHttpServer({ logLevel: 'silent', ...options });
  server.post('/echo/:id', { schema: { body: pointSchema } }, (request) => request.body);
  server.get('/ping', () => ({}));
  return server;
}

test('a 400 names the invalid field', async () => {
  const server = await createEchoServer();

  const response = await server
    .inject()
    .post('/echo/1')
    .body({ origin: { lat: 91 } });

  assert.equal(response.statusCode, 400);
  assert.equal(response.json().code, 'invalid_request');
  assert.match(response.json().message, /^origin\.lat: /);
});

test('malformed JSON returns 400', async () => {
  const server = await createEchoServer();

  const response = await server
    .inject()
    .post('/echo/1')
    .headers({ 'content-type': 'application/json' })
    .body('{"origin":');

  assert.deepEqual([response.statusCode, response.json().code], [400, 'invalid_request']);
});

test('a request without a body may have the JSON content type', async () => {
  const server = await createEchoServer();
  server.delete('/item', () => ({}));

  const response = await server
    .inject()
    .delete('/item')
    .headers({ 'content-type': 'application/json' });

  assert.equal(response.statusCode, 200);
});

test('a 415 names the accepted content types', async () => {
  const server = await createEchoServer();

  const response = await server
    .inject()
    .post('/echo/1')
    .headers({ 'content-type': 'text/plain' })
    .body('{}');

  assert.equal(response.statusCode, 415);
  assert.match(response.json().message, /must be application\/json/);
});

test('an empty query parameter counts as absent', async () => {
  const server = await createEchoServer();
  server.get('/query', (request) => request.query);

  const response = await server.inject('/query?query=San+Mart%C3%ADn&lat=');

  assert.deepEqual(response.json(), { query: 'San Martín' });
});

test('a malformed URL returns 400 in the common error format', async () => {
  const server = await createEchoServer();

  const response = await server.inject().post('/echo/%E0%A4');

  assert.deepEqual([response.statusCode, response.json().code], [400, 'invalid_request']);
});

test('an oversized body is refused with the limit', async () => {
  const server = await createEchoServer();

  const response = await server
    .inject()
    .post('/echo/1')
    .body({ text: 'x'.repeat(300_000) });

  assert.equal(response.statusCode, 413);
  assert.equal(response.json().message, 'body: exceeds the limit of 16384 bytes');
});

test('an unknown route returns 404 in the common error format', async () => {
  const server = await createEchoServer();

  const response = await server.inject('/unknown');

  assert.deepEqual([response.statusCode, response.json().code], [404, 'route_not_found']);
});

test('an unexpected error returns internal_error without its message', async () => {
  const server = await createEchoServer();
  server.get('/failure', () => Promise.reject(new Error('internal detail')));

  const response = await server.inject('/failure');

  assert.deepEqual(response.json(), { code: 'internal_error', message: 'Internal server error' });
});

test('a response omits the fields that its schema does not declare', async () => {
  const server = await createEchoServer();
  const body = { origin: { lat: 1 }, secret: 'hidden' };
  server.get('/point', { schema: { response: { 200: pointSchema } } }, () => body);

  const response = await server.inject('/point');

  assert.deepEqual(response.json(), { origin: { lat: 1 } });
});

test('a response that violates its schema becomes a 500', async () => {
  const server = await createEchoServer();
  const body = { origin: { lat: 91 } };
  server.get('/point', { schema: { response: { 200: pointSchema } } }, () => body);

  const response = await server.inject('/point');

  assert.equal(response.statusCode, 500);
});

test('the log holds route patterns, and no URL, query, body or address', async () => {
  const logLines: string[] = [];
  const logStream = { write: (line: string) => logLines.push(line) };
  const server = await createEchoServer({ logLevel: 'debug', logStream });

  await server.inject().post('/echo/private-id?query=private-query').body({ text: 'private-body' });
  await server.inject({ url: '/private-path', remoteAddress: '192.0.2.77' });

  assert.match(logLines.join(''), /"route":"\/echo\/:id"/);
  assert.doesNotMatch(logLines.join(''), /private-|192\.0\.2\.77/);
});

test('responses carry security headers', async () => {
  const server = await createEchoServer();

  const { headers } = await server.inject('/ping');

  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['cross-origin-resource-policy'], 'same-origin');
  assert.equal(headers['strict-transport-security'], 'max-age=31536000; includeSubDomains');
  assert.match(String(headers['content-security-policy']), /default-src 'none'/);
});

test('responses forbid caching by default', async () => {
  const server = await createEchoServer();

  const { headers } = await server.inject('/ping');

  assert.equal(headers['cache-control'], 'no-store');
});

test('CORS allows only the configured origins', async () => {
  const server = await createEchoServer({ corsOrigins: ['https://office.example'] });

  const allowed = await server.inject().get('/ping').headers({ origin: 'https://office.example' });
  const other = await server.inject().get('/ping').headers({ origin: 'https://other.example' });

  assert.equal(allowed.headers['access-control-allow-origin'], 'https://office.example');
  assert.equal(other.headers['access-control-allow-origin'], undefined);
});

async function getStatusCodes(
  trustedProxies: string[],
  requests: { remoteAddress: string; forwardedFor?: string }[],
) {
  const server = await createEchoServer({ rateLimitPerMinute: 1, trustedProxies });
  const statusCodes = [];
  for (const { remoteAddress, forwardedFor } of requests) {
    const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
    statusCodes.push((await server.inject({ url: '/ping', remoteAddress, headers })).statusCode);
  }
  return statusCodes;
}

test('a request over the rate limit returns 429 with Retry-After', async () => {
  const server = await createEchoServer({ rateLimitPerMinute: 1 });
  await server.inject('/ping');

  const response = await server.inject('/ping');

  assert.deepEqual([response.statusCode, response.json().code], [429, 'rate_limited']);
  assert.ok(Number(response.headers['retry-after']) > 0);
});

test('a forged X-Forwarded-For does not evade the limit', async () => {
  const statusCodes = await getStatusCodes(
    [],
    [
      { remoteAddress: '192.0.2.1', forwardedFor: '198.51.100.1' },
      { remoteAddress: '192.0.2.1', forwardedFor: '198.51.100.2' },
    ],
  );

  assert.deepEqual(statusCodes, [200, 429]);
});

test('behind a trusted proxy, only the address that the proxy appended counts', async () => {
  const statusCodes = await getStatusCodes(
    ['203.0.113.0/24'],
    [
      { remoteAddress: '203.0.113.9', forwardedFor: '198.51.100.1, 192.0.2.1' },
      { remoteAddress: '203.0.113.9', forwardedFor: '198.51.100.2, 192.0.2.1' },
      { remoteAddress: '203.0.113.9', forwardedFor: '192.0.2.2' },
    ],
  );

  assert.deepEqual(statusCodes, [200, 429, 200]);
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  const statusCodes = await getStatusCodes(
    [],
    [
      { remoteAddress: '2001:db8:0:1::1' },
      { remoteAddress: '2001:db8:0:1::2' },
      { remoteAddress: '2001:db8:0:2::1' },
    ],
  );

  assert.deepEqual(statusCodes, [200, 429, 200]);
});

test('IPv4 clients of a dual-stack listener have separate limits', async () => {
  const statusCodes = await getStatusCodes(
    [],
    [{ remoteAddress: '::ffff:192.0.2.1' }, { remoteAddress: '::ffff:192.0.2.2' }],
  );

  assert.deepEqual(statusCodes, [200, 200]);
});
