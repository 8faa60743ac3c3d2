import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import type { InjectOptions } from 'fastify';

import { createAccessToken, revokeAccessToken } from '../../src/core/access-tokens.ts';
import { type Role, ROLES } from '../../src/core/database/tables.ts';
import { createAuthorizationHeaders } from '../test-database.ts';
import { createTestDeployment } from './test-deployment.ts';

interface MediaType {
  readonly example?: InjectOptions['body'];
  readonly examples?: Record<string, { value: InjectOptions['body'] }>;
}
type OpenApiPaths = Record<
  string,
  Record<string, { requestBody?: { content: Record<string, MediaType> } }>
>;

const ROLES_BY_RESOURCE: Record<string, Role> = {
  alerts: 'editor',
  news: 'editor',
  tours: 'editor',
  cards: 'fare-system',
  'taxi-requests': 'dispatcher',
};

const { database, startReplica } = await createTestDeployment();
const server = await startReplica();
const revokedToken = await createAccessToken(database, { name: 'revoked', role: 'editor' });
await revokeAccessToken(database, 'revoked');

const paths: OpenApiPaths = (await server.inject('/docs/json')).json().paths;
const adminOperations = Object.entries(paths)
  .filter(([path]) => path.startsWith('/admin') && path !== '/admin/session')
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      request: {
        method: method as InjectOptions['method'],
        url: path.replace('{id}', randomUUID()),
      },
      role:
        ROLES_BY_RESOURCE[String(path.split('/')[2])] ??
        assert.fail(`${path} has no expected role`),
      mediaTypes: Object.entries(requestBody?.content ?? {}),
    })),
  );

test('the OpenAPI document has admin routes for every role', () => {
  assert.deepEqual(new Set(adminOperations.map(({ role }) => role)), new Set(ROLES));
});

for (const role of ROLES) {
  test(`GET /admin/session returns the role of a ${role} token`, async () => {
    const headers = await createAuthorizationHeaders(database, role);

    assert.equal((await server.inject({ url: '/admin/session', headers })).json().role, role);
  });
}

test('GET /admin/session returns 401 without a token', async () => {
  assert.equal((await server.inject('/admin/session')).statusCode, 401);
});

for (const [index, { name, request, role }] of adminOperations.entries()) {
  // An address per route keeps these attempts under the limit on failed logins.
  const getStatusCode = async (headers: Record<string, string>) =>
    (await server.inject({ ...request, headers, remoteAddress: `192.0.2.${index}` })).statusCode;

  test(`${name} returns 401 without a token`, async () => {
    assert.equal(await getStatusCode({}), 401);
  });

  test(`${name} returns 401 for a revoked token`, async () => {
    assert.equal(await getStatusCode({ authorization: `Bearer ${revokedToken}` }), 401);
  });

  test(`${name} returns 403 for a token of another role`, async () => {
    for (const otherRole of ROLES.filter((candidate) => candidate !== role)) {
      assert.equal(await getStatusCode(await createAuthorizationHeaders(database, otherRole)), 403);
    }
  });
}

for (const { name, request, role, mediaTypes } of adminOperations.filter(
  ({ name }) => !name.includes('{id}'),
)) {
  for (const [contentType, { example, examples }] of mediaTypes) {
    test(`${name} accepts its ${contentType} examples from /docs`, async () => {
      const headers = {
        ...(await createAuthorizationHeaders(database, role)),
        'content-type': contentType,
      };
      const bodies = examples ? Object.values(examples).map(({ value }) => value) : [example];

      for (const body of bodies) {
        const response = await server.inject({ ...request, headers, body });
        assert.ok(response.statusCode < 300, response.body);
      }
    });
  }
}

test('/health is ok with a database and a current timetable', async () => {
  assert.deepEqual((await server.inject('/health')).json(), {
    status: 'ok',
    database: 'up',
    feeds: [],
    unresolved: { alertIds: [], tourIds: [] },
    timetable: { lastServiceDate: '2099-12-31', warning: null },
  });
});

test('the error for an oversized array names the field and the limit', async () => {
  const headers = await createAuthorizationHeaders(database, 'fare-system');
  const cards = Array.from({ length: 500_000 }, () => ({}));

  const response = await server.inject().put('/admin/cards').headers(headers).body({ cards });

  assert.match(response.json().message, /^cards: must have at most 10000 items/);
});
