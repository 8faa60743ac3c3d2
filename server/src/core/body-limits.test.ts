import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';

import { createAuthorizationHeaders, createTestDatabase } from '../../test/test-database.ts';
import { createTestHttpServer } from '../../test/test-http-server.ts';
import { BODY_TIMEOUT_MS } from './body-limits.ts';

const database = await createTestDatabase();
const { authorization } = await createAuthorizationHeaders(database, 'fare-system');
const server = await createTestHttpServer({ database });
let onAuthorized = () => {};
server.addHook('preParsing', async () => onAuthorized());
server.post('/public', () => ({}));
server.post('/admin/upload', { config: { role: 'fare-system', allowsSlowBody: true } }, () => ({}));
const { port } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));

/** Sends the first byte of the body `{}`. */
function startRequest(context: TestContext, path: string, token = 'none') {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const socket = connect(Number(port), '127.0.0.1');
  context.after(() => socket.destroy());
  socket.write(
    `POST ${path} HTTP/1.1\r\nHost: test\r\nAuthorization: ${token}\r\n` +
      'Content-Type: application/json\r\nContent-Length: 2\r\n\r\n{',
  );
  return { socket, authorized: new Promise<void>((resolve) => (onAuthorized = resolve)) };
}

test('an unfinished body gets a 408 and loses its connection', async (context) => {
  const { socket, authorized } = startRequest(context, '/public');
  await authorized;

  context.mock.timers.tick(BODY_TIMEOUT_MS);

  assert.match(await text(socket), /^HTTP\/1.1 408.*request_timeout/s);
});

test('an authenticated upload may outlast the body timeout', async (context) => {
  const { socket, authorized } = startRequest(context, '/admin/upload', authorization);
  await authorized;

  context.mock.timers.tick(BODY_TIMEOUT_MS);
  socket.write('}');

  assert.match(String(await once(socket, 'data')), /^HTTP\/1.1 200/);
});

test('an unfinished upload without a token loses its connection', async (context) => {
  const { socket } = startRequest(context, '/admin/upload');
  const [response] = await once(socket, 'data');

  context.mock.timers.tick(BODY_TIMEOUT_MS);
  await once(socket, 'close');

  assert.match(String(response), /^HTTP\/1.1 401/);
});
