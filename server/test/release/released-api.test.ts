import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { getDevelopmentCity } from '../../../dev/cli/development-city.ts';
import { prepareCity } from '../../../dev/cli/prepare-city.ts';
import { startBackend } from '../../../dev/cli/start-backend.ts';
import { DEMO_CITY, DEMO_LINE_ID, DEMO_STOP_ID } from '../../../dev/demo-city/city-profile.ts';
import { seedCity } from '../../../dev/seed/seed-city.ts';
import { TEST_CARDS, TEST_ID_NUMBERS, UNKNOWN_CARD_NUMBER } from '../../../dev/seed/test-cards.ts';
import { createEmptyTestDatabase } from '../test-database.ts';
import { waitUntil } from '../wait-until.ts';
import { getReleasedResponseSchema, RELEASED_RIDER_OPERATIONS } from './released-schemas.ts';

interface RiderRequest {
  readonly operation: string;
  /** Replaces `{id}` in the operation's path. */
  readonly id?: string;
  readonly query?: Record<string, string | number>;
  readonly body?: object;
}

interface SuccessCase extends RiderRequest {
  readonly variant?: string;
  /** Text that the response must contain, since an empty list would satisfy any item schema. */
  readonly expectedText: string;
}

interface ErrorCase extends RiderRequest {
  /** The status and the error code, which an installed app branches on. */
  readonly expectedError: string;
}

// Hooks run in registration order, so the backend stops before its database is dropped.
const resources = new AsyncDisposableStack();
after(() => resources.disposeAsync());

const city = getDevelopmentCity();
await prepareCity(city);
const backend = await startBackend(city, {
  DATABASE_URL: await createEmptyTestDatabase(),
  HOST: '127.0.0.1',
  PORT: '0',
  PLANNER_WORKER_COUNT: '1',
  LOG_LEVEL: 'silent',
});
resources.use(backend);
await seedCity(backend.apiBaseUrl);

async function sendRequest({ operation, id = '', query, body }: RiderRequest) {
  const [method, path] = operation.split(' ');
  const url = new URL(path.replace('{id}', encodeURIComponent(id)), backend.apiBaseUrl);
  url.search = String(new URLSearchParams(query));
  const headers = body && { 'content-type': 'application/json' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  return { statusCode: response.status, body: await response.json() };
}

/** The simulated dispatcher ignores a phone that ends in 99. */
function createOrder(phone: string) {
  return { id: randomUUID(), pickupLat: center.lat, pickupLon: center.lon, note: '', phone };
}

const { center } = DEMO_CITY;
const remotePoint = { lat: 10, lon: 10 };
const plan = {
  origin: center,
  destination: { lat: 41.4973, lon: -90.4631 },
};
const vehiclesRequest = { operation: 'GET /lines/{id}/vehicles', id: DEMO_LINE_ID };
const arrivalsRequest = { operation: 'GET /arrivals', query: { stopId: DEMO_STOP_ID } };
const openOrder = createOrder('+13125550199');
const cancellableOrder = createOrder('+13125550299');

await waitUntil(async () => (await sendRequest(vehiclesRequest)).body.vehicles.length > 0);
await sendRequest({ operation: 'POST /taxi', body: openOrder });
await sendRequest({ operation: 'POST /taxi', body: cancellableOrder });
const { tripId, serviceDate } = (await sendRequest(arrivalsRequest)).body.arrivals.at(-1);
const [newsItem] = (await sendRequest({ operation: 'GET /news' })).body.news;

const SUCCESS_CASES: SuccessCase[] = [
  { operation: 'GET /city', expectedText: 'Port Alder' },
  { operation: 'GET /fares', expectedText: 'amount' },
  { operation: 'GET /stops', expectedText: 'lineIds' },
  { operation: 'GET /stops/nearby', query: center, expectedText: 'distanceM' },
  { operation: 'GET /lines', expectedText: 'headsign' },
  { ...vehiclesRequest, expectedText: 'vehicleId' },
  { ...arrivalsRequest, expectedText: 'arrivalTime' },
  { operation: 'GET /trips/{id}', id: tripId, query: { serviceDate }, expectedText: 'stopId' },
  { operation: 'GET /alerts', expectedText: 'closedStopId"' },
  ...['alder', 'central ave', DEMO_STOP_ID].map((query) => ({
    operation: 'GET /places',
    variant: `for "${query}"`,
    query: { query, ...center },
    expectedText: 'name',
  })),
  { operation: 'GET /places/reverse', query: center, expectedText: 'name' },
  ...['bus', 'bike'].map((mode) => ({
    operation: 'POST /plan',
    variant: `by ${mode}`,
    body: { ...plan, modes: [mode] },
    expectedText: `"mode":"${mode}"`,
  })),
  { operation: 'GET /bikes/paths', expectedText: 'name' },
  { operation: 'GET /bikes/stations', expectedText: 'updatedAt' },
  { operation: 'GET /recharge-points', expectedText: 'name' },
  { operation: 'GET /parking/zones', expectedText: 'name' },
  ...Object.entries(TEST_CARDS).map(([cardName, { number }]) => ({
    operation: 'POST /cards/balance',
    variant: `for the ${cardName} card`,
    body: { number },
    expectedText: 'balanceAt',
  })),
  {
    operation: 'POST /cards/lookup',
    body: { idNumber: TEST_ID_NUMBERS.withTwoCards },
    expectedText: 'cardToken',
  },
  { operation: 'POST /taxi', body: createOrder('+13125550399'), expectedText: 'searching' },
  { operation: 'POST /taxi', variant: 'repeated', body: openOrder, expectedText: 'searching' },
  { operation: 'GET /taxi/{id}', id: openOrder.id, expectedText: 'searching' },
  { operation: 'DELETE /taxi/{id}', id: cancellableOrder.id, expectedText: 'cancelled' },
  { operation: 'GET /news', expectedText: 'title' },
  { operation: 'GET /news/{id}', id: newsItem.id, expectedText: 'title' },
  { operation: 'GET /tours', expectedText: 'title' },
  { operation: 'GET /health', expectedText: 'lastServiceDate' },
];

const ERROR_CASES: ErrorCase[] = [
  ...[
    'GET /arrivals',
    'GET /stops/nearby',
    'GET /places/reverse',
    'POST /plan',
    'POST /cards/balance',
    'POST /cards/lookup',
  ].map((operation) => ({ operation, expectedError: '400 invalid_request' })),
  { ...arrivalsRequest, query: { stopId: 'unknown' }, expectedError: '404 stop_not_found' },
  { ...vehiclesRequest, id: 'unknown', expectedError: '404 line_not_found' },
  {
    operation: 'GET /trips/{id}',
    id: 'unknown',
    query: { serviceDate },
    expectedError: '404 trip_not_found',
  },
  ...['origin', 'destination'].map((endpoint) => ({
    operation: 'POST /plan',
    body: { ...plan, [endpoint]: remotePoint },
    expectedError: `422 ${endpoint}_outside_city`,
  })),
  {
    operation: 'POST /cards/balance',
    body: { number: UNKNOWN_CARD_NUMBER },
    expectedError: '404 card_not_found',
  },
  { operation: 'POST /taxi', body: createOrder('555'), expectedError: '400 invalid_request' },
  {
    operation: 'POST /taxi',
    body: createOrder(openOrder.phone),
    expectedError: '409 taxi_request_open',
  },
  {
    operation: 'POST /taxi',
    body: { ...createOrder('+13125550499'), pickupLat: remotePoint.lat },
    expectedError: '422 pickup_outside_city',
  },
  { operation: 'GET /taxi/{id}', id: randomUUID(), expectedError: '404 taxi_request_not_found' },
  { operation: 'DELETE /taxi/{id}', id: randomUUID(), expectedError: '404 taxi_request_not_found' },
  { operation: 'GET /news/{id}', id: randomUUID(), expectedError: '404 news_item_not_found' },
];

for (const { variant, expectedText, ...request } of SUCCESS_CASES) {
  const requestName = variant ? `${request.operation} ${variant}` : request.operation;

  test(`${requestName} matches the response schema of release 1.0.0`, async () => {
    const { statusCode, body } = await sendRequest(request);

    assert.ok(statusCode < 300, JSON.stringify(body));
    assert.ok(JSON.stringify(body).includes(expectedText), `The response lacks ${expectedText}`);
    getReleasedResponseSchema(request.operation, statusCode).parse(body);
  });
}

for (const { expectedError, ...request } of ERROR_CASES) {
  test(`${request.operation} returns ${expectedError} in the format of release 1.0.0`, async () => {
    const { statusCode, body } = await sendRequest(request);

    assert.equal(`${statusCode} ${body.code}`, expectedError);
    getReleasedResponseSchema(request.operation, statusCode).parse(body);
  });
}

test('an invalid taxi phone keeps the message prefix that the 1.0.0 app tests for', async () => {
  const { body } = await sendRequest({ operation: 'POST /taxi', body: createOrder('555') });

  assert.match(body.message, /^phone:/);
});

test('every rider operation of release 1.0.0 has a success case', () => {
  const coveredOperations = new Set(SUCCESS_CASES.map(({ operation }) => operation));

  assert.deepEqual(coveredOperations, new Set(RELEASED_RIDER_OPERATIONS));
});
