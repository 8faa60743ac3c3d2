import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ID_LOOKUP_LIMIT } from '../../src/features/cards/routes.ts';
import { createAuthorizationHeaders } from '../test-database.ts';
import { waitUntil } from '../wait-until.ts';
import { createTaxiOrder, createTestDeployment, CUT_DRAFT } from './test-deployment.ts';

const { database, startReplica } = await createTestDeployment();
const first = await startReplica();
const second = await startReplica();

test('an alert published on one replica reaches the other', async () => {
  const headers = await createAuthorizationHeaders(database, 'editor');

  await first.inject().post('/admin/alerts').headers(headers).body(CUT_DRAFT);
  await waitUntil(async () => (await second.inject('/alerts')).json().alerts.length > 0);

  assert.deepEqual((await second.inject('/alerts')).json(), (await first.inject('/alerts')).json());
});

test('a taxi ordered on one replica can be cancelled on the other', async () => {
  const { id } = (await first.inject().post('/taxi').body(createTaxiOrder())).json();

  await second.inject().delete(`/taxi/${id}`);

  assert.equal((await first.inject(`/taxi/${id}`)).json().status, 'cancelled');
});

test('concurrent orders from one phone on two replicas create one request', async () => {
  const responses = await Promise.all(
    [first, second].map((replica) =>
      replica.inject().post('/taxi').body(createTaxiOrder('+12025550101')),
    ),
  );

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).toSorted(), [201, 409]);
});

test('replicas share the ID lookup limit, regardless of X-Forwarded-For', async () => {
  const lookup = { method: 'POST', url: '/cards/lookup', body: { idNumber: '1234567' } } as const;
  for (let count = 0; count < ID_LOOKUP_LIMIT.maxCount; count++) await first.inject(lookup);

  const response = await second.inject({ ...lookup, headers: { 'x-forwarded-for': '192.0.2.1' } });

  assert.equal(response.statusCode, 429);
});
