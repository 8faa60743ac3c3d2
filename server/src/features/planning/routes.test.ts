import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';

import { buildDisruption, toInstant } from '../../../../engine/test/build-disruption.ts';
import {
  buildPlannerData,
  createPoint,
  formatItineraries,
} from '../../../../engine/test/plan-test-trip.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { shareArrays } from '../../core/city-build/share-arrays.ts';
import { createWorkerPool } from '../../core/worker-pool.ts';
import { QUEUE_SIZE_PER_WORKER, registerPlanningRoutes } from './routes.ts';

const REQUEST = {
  origin: createPoint(0, 200),
  destination: createPoint(4000, 200),
  departAt: toInstant('08:00'),
};
const DISTANT_POINT = createPoint(50_000, 0);

const data = buildPlannerData({ lines: { 120: 'A 08:05, E 08:19' } });
const timetable = shareArrays(data.timetable);
const pool = createWorkerPool({ ...data, timetable }, 1);
const liveData = { realtime: new RealtimeSnapshot(), alerts: [], bikeStations: [] };
const server = await createTestHttpServer({ logLevel: 'silent' });
server.addHook('onClose', () => pool.close());
registerPlanningRoutes(server, {
  pool,
  getRealtime: () => liveData.realtime,
  getAlerts: () => liveData.alerts,
  getBikeStations: () => liveData.bikeStations,
});

function postPlan(overrides = {}) {
  return server.inject({ method: 'POST', url: '/plan', body: { ...REQUEST, ...overrides } });
}

test('POST /plan returns the itineraries as JSON', async () => {
  const response = await postPlan();

  assert.match(response.headers['content-type'], /^application\/json/);
  assert.deepEqual(formatItineraries(response.json()), ['walk, A 08:05 120 E, walk']);
});

test('POST /plan compresses the response for a client that accepts gzip', async () => {
  const headers = { 'accept-encoding': 'gzip' };

  const response = await server.inject({ method: 'POST', url: '/plan', body: REQUEST, headers });

  assert.equal(response.headers['content-encoding'], 'gzip');
  assert.deepEqual(JSON.parse(gunzipSync(response.rawPayload)), (await postPlan()).json());
});

for (const field of ['origin', 'destination']) {
  test(`POST /plan returns 422 ${field}_outside_city for a distant ${field}`, async () => {
    const response = await postPlan({ [field]: DISTANT_POINT });

    assert.deepEqual([response.statusCode, response.json().code], [422, `${field}_outside_city`]);
  });
}

test('POST /plan returns 400 for departAt together with arriveBy', async () => {
  const response = await postPlan({ arriveBy: toInstant('09:00') });

  assert.equal(response.statusCode, 400);
});

test('POST /plan returns 400 for a departAt whose itineraries would end after the year 9999', async () => {
  const response = await postPlan({ departAt: '9999-12-31T23:59:59Z', modes: [] });

  assert.equal(response.statusCode, 400);
});

test('a worker applies a new alert to the next request', async (context) => {
  await postPlan();
  context.mock.property(liveData, 'alerts', [buildDisruption('cut', { lineId: '120' })]);

  const response = await postPlan();

  assert.deepEqual(formatItineraries(response.json()), ['walk, A 08:05 120 E, walk (cut)']);
});

test("a worker reads the main thread's timetable memory, not a copy", async (context) => {
  await postPlan();
  timetable.visitStopSequences[0] += 40;
  context.after(() => (timetable.visitStopSequences[0] -= 40));

  const response = await postPlan();

  assert.equal(response.json().itineraries[0].legs[1].from.stopSequence, 41);
});

test('POST /plan returns 503 with retry-after when the planner queue is full', async () => {
  // Nothing leaves the queue while the only worker is being replaced.
  await pool.threads[0].terminate();
  const requests = Array.from({ length: QUEUE_SIZE_PER_WORKER + 5 }, () => postPlan());

  const firstResponse = await Promise.race(requests);
  await Promise.all(requests);

  assert.deepEqual([firstResponse.statusCode, firstResponse.json().code], [503, 'planner_busy']);
  assert.equal(firstResponse.headers['retry-after'], '1');
});

test('POST /plan serves another address while one address fills the queue', async () => {
  await pool.threads[0].terminate();
  const requests = Array.from({ length: QUEUE_SIZE_PER_WORKER + 5 }, () => postPlan());
  await Promise.race(requests);

  const response = await server.inject({
    method: 'POST',
    url: '/plan',
    body: REQUEST,
    remoteAddress: '192.0.2.1',
  });
  await Promise.all(requests);

  assert.equal(response.statusCode, 200);
});

test('a crashed planner worker is replaced', async () => {
  const [crashedThread] = pool.threads;
  await crashedThread.terminate();

  const response = await postPlan();

  assert.equal(response.statusCode, 200);
  assert.notEqual(pool.threads[0], crashedThread);
});
