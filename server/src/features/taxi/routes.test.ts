import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, mock, test } from 'node:test';

import { TAXI_SEARCH_TIMEOUT_MS, type TaxiOrder, type TaxiUpdate } from '@ochava/contract';
import { sql } from 'kysely';

import { TEST_CITY, TEST_HASH_SECRET } from '../../../test/test-city.ts';
import { createAuthorizationHeaders, createTestDatabase } from '../../../test/test-database.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { createKeyedHasher } from '../../core/keyed-hash.ts';
import { registerDispatchRoutes } from './dispatch-routes.ts';
import { registerTaxiRoutes, TAXI_PHONE_LIMIT } from './routes.ts';
import { startTaxiCleanup } from './taxi-cleanup.ts';

const HOUR_MS = 3_600_000;
const ORDER = {
  id: randomUUID(),
  pickupLat: -32.95,
  pickupLon: -60.65,
  note: 'Red door',
  phone: '0341 480-2222',
};
const ASSIGNMENT = { status: 'assigned', plate: 'AB 123 CD', etaMin: 5 } as const;

const database = await createTestDatabase();
const headers = await createAuthorizationHeaders(database, 'dispatcher');
const server = await createTestHttpServer({ database });
registerTaxiRoutes(server, {
  database,
  city: TEST_CITY,
  hashValue: createKeyedHasher(TEST_HASH_SECRET),
});
registerDispatchRoutes(server, database);

function orderTaxi(overrides: Partial<TaxiOrder> = {}) {
  return server.inject({ method: 'POST', url: '/taxi', body: { ...ORDER, ...overrides } });
}

function cancelTaxi(id: string = ORDER.id) {
  return server.inject({ method: 'DELETE', url: `/taxi/${id}` });
}

function dispatchUpdate(body: TaxiUpdate) {
  return server.inject({ method: 'PATCH', url: `/admin/taxi-requests/${ORDER.id}`, headers, body });
}

async function getTaxiRequest() {
  return (await server.inject(`/taxi/${ORDER.id}`)).json();
}

async function listOpenRequests() {
  return (await server.inject({ url: '/admin/taxi-requests', headers })).json().taxiRequests;
}

async function getPersonalDataAfter(elapsedMs: number) {
  mock.timers.tick(elapsedMs);
  await startTaxiCleanup(database, server.log).stop();
  const columns = ['phone', 'note', 'pickupLat', 'pickupLon'] as const;
  return Object.values(
    await database.selectFrom('taxiRequests').select(columns).executeTakeFirstOrThrow(),
  );
}

describe('taxi routes', () => {
  beforeEach(async () => {
    mock.timers.enable({ apis: ['Date'], now: new Date('2026-01-15T12:00:00Z') });
    await sql`DELETE FROM taxi_requests; DELETE FROM rate_limits`.execute(database);
  });
  afterEach(() => mock.timers.reset());

  test('the expected arrival counts from the estimate, not from a later change of plate', async () => {
    await orderTaxi();
    await dispatchUpdate(ASSIGNMENT);
    const expectedArrivalAt = new Date(Date.now() + 5 * 60_000).toISOString();

    mock.timers.tick(120_000);
    await dispatchUpdate({ plate: 'AB 124 CD' });

    assert.equal((await getTaxiRequest()).expectedArrivalAt, expectedArrivalAt);
  });

  test('a new request is searching, with its phone in E.164', async () => {
    const response = await orderTaxi();

    assert.equal(response.statusCode, 201);
    assert.deepEqual(response.json(), {
      ...ORDER,
      phone: '+543414802222',
      status: 'searching',
      plate: null,
      etaMin: null,
      createdAt: '2026-01-15T12:00:00.000Z',
    });
  });

  test('concurrent orders with the same id create one request', async () => {
    const responses = await Promise.all([orderTaxi(), orderTaxi(), orderTaxi()]);

    assert.deepEqual(responses.map(({ statusCode }) => statusCode).toSorted(), [200, 200, 201]);
    assert.equal((await listOpenRequests()).length, 1);
  });

  test('a second order from the same phone in another format returns 409', async () => {
    await orderTaxi();

    const response = await orderTaxi({ id: randomUUID(), phone: '+54 341 4802222' });

    assert.deepEqual([response.statusCode, response.json().code], [409, 'taxi_request_open']);
  });

  test('refuses an invalid phone', async () => {
    assert.match((await orderTaxi({ phone: '12345' })).json().message, /^phone: /);
  });

  test('names the field of an invalid phone', async () => {
    assert.equal((await orderTaxi({ phone: '12345' })).json().field, 'phone');
  });

  test('names the field that violates the schema', async () => {
    assert.equal((await orderTaxi({ pickupLat: 91 })).json().field, 'pickupLat');
  });

  test('refuses a note of 141 characters', async () => {
    assert.match((await orderTaxi({ note: 'x'.repeat(141) })).json().message, /^note: /);
  });

  test('refuses a pickup outside the city', async () => {
    assert.equal((await orderTaxi({ pickupLat: -34.6 })).json().code, 'pickup_outside_city');
  });

  test('requests are limited per phone', async () => {
    for (let count = 0; count < TAXI_PHONE_LIMIT.maxCount; count++) {
      await cancelTaxi((await orderTaxi({ id: randomUUID() })).json().id);
    }

    assert.equal((await orderTaxi()).statusCode, 429);
  });

  test('GET /taxi/:id returns the plate and the latest ETA', async () => {
    await orderTaxi();
    await dispatchUpdate(ASSIGNMENT);

    await dispatchUpdate({ etaMin: 2 });

    assert.partialDeepStrictEqual(await getTaxiRequest(), { ...ASSIGNMENT, etaMin: 2 });
  });

  test('an assignment without a plate is rejected', async () => {
    await orderTaxi();

    assert.match(
      (await dispatchUpdate({ status: 'assigned', etaMin: 5 })).json().message,
      /^plate: /,
    );
  });

  test('changing a searching request to arrived returns 409', async () => {
    await orderTaxi();

    assert.equal((await dispatchUpdate({ status: 'arrived' })).statusCode, 409);
  });

  test('an assigned request can be cancelled', async () => {
    await orderTaxi();
    await dispatchUpdate(ASSIGNMENT);

    assert.equal((await cancelTaxi()).json().status, 'cancelled');
    assert.deepEqual(await listOpenRequests(), []);
  });

  test('an arrived request cannot be cancelled', async () => {
    await orderTaxi();
    await dispatchUpdate(ASSIGNMENT);
    await dispatchUpdate({ status: 'arrived' });

    assert.equal((await cancelTaxi()).statusCode, 409);
  });

  test('a cancellation can be repeated', async () => {
    await orderTaxi();
    await cancelTaxi();

    assert.equal((await cancelTaxi()).statusCode, 200);
  });

  test('an unknown id returns 404', async () => {
    assert.equal((await getTaxiRequest()).code, 'taxi_request_not_found');
  });

  test('exactly one of several concurrent assignments succeeds', async () => {
    await orderTaxi();

    const responses = await Promise.all(
      ['A', 'B', 'C', 'D'].map((plate) => dispatchUpdate({ ...ASSIGNMENT, plate })),
    );

    const winners = responses.filter(({ statusCode }) => statusCode !== 409);
    assert.deepEqual(
      winners.map((response) => response.json()),
      [await getTaxiRequest()],
    );
  });

  test('an assignment never overwrites a concurrent cancellation', async () => {
    await orderTaxi();

    await Promise.all([cancelTaxi(), dispatchUpdate(ASSIGNMENT)]);

    assert.equal((await getTaxiRequest()).status, 'cancelled');
  });

  test('a request fails after 10 minutes of searching', async () => {
    await orderTaxi();
    mock.timers.tick(TAXI_SEARCH_TIMEOUT_MS);

    assert.equal((await getTaxiRequest()).status, 'failed');
  });

  test('a timed-out request cannot be assigned', async () => {
    await orderTaxi();
    mock.timers.tick(TAXI_SEARCH_TIMEOUT_MS);

    assert.equal((await dispatchUpdate(ASSIGNMENT)).statusCode, 409);
  });

  test('a phone can order again after its request times out', async () => {
    await orderTaxi();
    mock.timers.tick(TAXI_SEARCH_TIMEOUT_MS);

    assert.equal((await orderTaxi({ id: randomUUID() })).statusCode, 201);
  });

  test('phone, note and pickup are kept for 23 hours after the request ends', async () => {
    await orderTaxi();
    await cancelTaxi();

    assert.deepEqual(await getPersonalDataAfter(23 * HOUR_MS), [
      '+543414802222',
      'Red door',
      -32.95,
      -60.65,
    ]);
  });

  test('phone, note and pickup are erased 24 hours after the request ends', async () => {
    await orderTaxi();
    await cancelTaxi();

    assert.deepEqual(await getPersonalDataAfter(24 * HOUR_MS), [null, null, null, null]);
  });

  test('phone, note and pickup are erased a day after an assignment times out', async () => {
    await orderTaxi();
    await dispatchUpdate(ASSIGNMENT);

    assert.deepEqual(await getPersonalDataAfter(28 * HOUR_MS), [null, null, null, null]);
  });
});
