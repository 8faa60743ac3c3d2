import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAuthorizationHeaders, createTestDatabase } from '../../test/test-database.ts';
import { createTestHttpServer } from '../../test/test-http-server.ts';
import { runAuditedWrite } from './audit-log.ts';
import { FAILED_LOGIN_LIMIT } from './authentication.ts';
import { HttpError } from './http-error.ts';

const database = await createTestDatabase();
const headers = await createAuthorizationHeaders(database, 'editor');
const server = await createTestHttpServer({ database });
const config = { role: 'editor' } as const;
server.post('/admin/accepted/:id', { config }, (request) =>
  runAuditedWrite(database, request, async () => ({ id: 'target' })),
);
server.post('/admin/rejected', { config }, (request) =>
  runAuditedWrite(database, request, () => Promise.reject(new HttpError(409, 'conflict', ''))),
);

function findAuditEntries(action: string) {
  return database.selectFrom('auditLog').select('targetId').where('action', '=', action).execute();
}

async function exhaustLoginAttempts(remoteAddress: string) {
  for (let count = 0; count < FAILED_LOGIN_LIMIT.maxCount; count++) {
    await server.inject({ method: 'POST', url: '/admin/rejected', remoteAddress });
  }
}

test('an admin write is recorded with its route pattern and target', async () => {
  await server.inject().post('/admin/accepted/1').headers(headers);

  assert.deepEqual(await findAuditEntries('POST /admin/accepted/:id'), [{ targetId: 'target' }]);
});

test('a write that fails leaves no audit entry', async () => {
  const response = await server.inject().post('/admin/rejected').headers(headers);

  assert.equal(response.statusCode, 409);
  assert.deepEqual(await findAuditEntries('POST /admin/rejected'), []);
});

test('failed logins are limited per address', async () => {
  const remoteAddress = '192.0.2.1';
  await exhaustLoginAttempts(remoteAddress);

  const response = await server.inject({ method: 'POST', url: '/admin/rejected', remoteAddress });

  assert.equal(response.statusCode, 429);
});

test('a valid token is accepted from an address over the failed-login limit', async () => {
  const remoteAddress = '192.0.2.2';
  await exhaustLoginAttempts(remoteAddress);

  const url = '/admin/accepted/2';
  const response = await server.inject({ method: 'POST', url, remoteAddress, headers });

  assert.equal(response.statusCode, 200);
});

test('an admin route without a role cannot be registered', async () => {
  const otherServer = await createTestHttpServer({ database });

  assert.throws(() => otherServer.get('/admin/open', () => ({})), /has no config\.role/);
});
