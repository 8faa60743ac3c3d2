import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { beforeEach, describe, test } from 'node:test';

import { createCardCsv, waitForUncommittedCards } from '../card-test-server.ts';
import { createAuthorizationHeaders } from '../test-database.ts';
import { waitUntil } from '../wait-until.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import {
  ARRIVALS_URL,
  createTaxiOrder,
  createTestDeployment,
  CUT_DRAFT,
  PLAN_REQUEST,
} from './test-deployment.ts';

const { database, databaseUrl, startReplica } = await createTestDeployment();
const editorHeaders = await createAuthorizationHeaders(database, 'editor');
const proxy = await startDatabaseProxy(databaseUrl);
const server = await startReplica({ DATABASE_URL: proxy.url });
const alert = (
  await server.inject().post('/admin/alerts').headers(editorHeaders).body(CUT_DRAFT)
).json();

async function restoreDatabase() {
  proxy.setState('forwarding');
  await waitUntil(async () => (await server.inject('/health')).json().database === 'up');
}

describe('during a database outage', () => {
  beforeEach(() => proxy.setState('disconnected'));

  test('GET /arrivals still returns arrivals', async () => {
    assert.equal((await server.inject(ARRIVALS_URL)).json().arrivals[0].tripId, 'T');
  });

  test('POST /plan still returns itineraries', async () => {
    const response = await server.inject().post('/plan').body(PLAN_REQUEST);

    assert.partialDeepStrictEqual(response.json().itineraries, [{ legs: [{ tripId: 'T' }] }]);
  });

  test('GET /alerts returns the alerts loaded before the outage', async () => {
    assert.partialDeepStrictEqual((await server.inject('/alerts')).json().alerts, [
      { id: alert.id },
    ]);
  });

  test('routes that query the database return 503', async () => {
    const responses = await Promise.all([
      server.inject().get('/news'),
      server.inject().get('/tours'),
      server.inject().post('/cards/balance').body({ number: '1234567890123456' }),
      server.inject().post('/cards/lookup').body({ idNumber: '1234567' }),
      server.inject().post('/taxi').body(createTaxiOrder()),
      server.inject().post('/admin/alerts').headers(editorHeaders).body(CUT_DRAFT),
    ]);

    for (const response of responses) {
      assert.deepEqual([response.statusCode, response.json().code], [503, 'database_unavailable']);
    }
  });

  test('/health reports the database as down', async () => {
    const health = (await server.inject('/health')).json();

    assert.partialDeepStrictEqual(health, { status: 'degraded', database: 'down' });
  });

  test('the server reconnects without a restart', async () => {
    assert.equal((await server.inject('/news')).statusCode, 503);

    await restoreDatabase();

    assert.equal((await server.inject('/news')).statusCode, 200);
  });

  test('requests to a stalled database time out with 503', async () => {
    await restoreDatabase();
    proxy.setState('stalled');

    // More requests than the pool has connections: some query, some connect and some queue.
    const responses = await Promise.all(Array.from({ length: 15 }, () => server.inject('/news')));

    assert.deepEqual(new Set(responses.map(({ statusCode }) => statusCode)), new Set([503]));
  });

  test('an outage during an upload returns 503 and stores nothing', async () => {
    await restoreDatabase();
    const headers = {
      ...(await createAuthorizationHeaders(database, 'fare-system')),
      'content-type': 'text/csv',
    };
    const body = new PassThrough();
    body.write(createCardCsv(5000));
    const upload = server.inject().put('/admin/cards').headers(headers).body(body).end();
    await waitForUncommittedCards(database);

    proxy.setState('disconnected');
    body.end();

    assert.equal((await upload).statusCode, 503);
    assert.deepEqual(await database.selectFrom('cards').selectAll().execute(), []);
  });
});
