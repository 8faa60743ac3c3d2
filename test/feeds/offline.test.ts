import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { completeSteps } from '@ochava/engine/common/steps.ts';
import { createApplication } from '@ochava/server/application.ts';
import { readConfiguration } from '@ochava/server/core/configuration.ts';

import { BundleEngine } from '@/core/offline/bundle-engine';

import { createRandom } from '../../benchmark/random.ts';
import { TEST_HASH_SECRET } from '../../server/test/test-city.ts';
import { createTestDatabase } from '../../server/test/test-database.ts';
import { getBuildDirectory, loadRealCity } from './real-data.ts';

const SAMPLE_COUNT = 500;
const WEEK_START_MS = Date.parse('2026-06-01T00:00:00-03:00');
const MINUTES_PER_WEEK = 7 * 24 * 60;
const NO_ALERTS = [];

const { stops, gazetteer } = await loadRealCity('rosario');
const database = await createTestDatabase();
const server = await createApplication(
  readConfiguration({
    DATABASE_URL: String(database.pool.options.connectionString),
    CITY_BUILD_DIRECTORY: getBuildDirectory('rosario'),
    CARD_HASH_SECRET: TEST_HASH_SECRET,
    PLANNER_WORKER_COUNT: '1',
    LOG_LEVEL: 'silent',
  }),
);
after(() => server.close());

const download = await server.inject({
  url: '/city/bundle',
  headers: { 'accept-encoding': 'gzip' },
});
const engine = new BundleEngine(gunzipSync(download.rawPayload));
const dateNowMock = mock.method(Date, 'now');

/** Compares both sources on seeded samples, each at a random time of one week. */
async function assertEqualAnswers(createSample) {
  const random = createRandom(19);
  const pickPoint = () => {
    const { lat, lon } = random.pickItem(gazetteer.places);
    return { lat, lon };
  };
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const nowMs = WEEK_START_MS + random.generateInteger(0, MINUTES_PER_WEEK) * 60_000;
    dateNowMock.mock.mockImplementation(() => nowMs);
    const state = { nowMs, alerts: NO_ALERTS, bikeStations: [] };
    const { request, steps, field } = createSample({ random, pickPoint, state });

    // An address per request keeps the samples under the rate limits.
    const remoteAddress = `10.0.${index >> 8}.${index & 255}`;
    const body = (await server.inject({ ...request, remoteAddress })).json();
    const answer = completeSteps(steps);

    if (answer instanceof Error) assert.equal(answer.code, body.code, JSON.stringify(request));
    else assert.deepEqual(JSON.parse(JSON.stringify(answer)), field ? body[field] : body);
  }
}

test("Rosario's bundle is at most 3.5 MB on the wire", () => {
  assert.ok(download.rawPayload.length <= 3_500_000, `${download.rawPayload.length} bytes`);
});

test('the bundle and the server plan the same trips', () =>
  assertEqualAnswers(({ random, pickPoint, state }) => {
    const laterTime = new Date(state.nowMs + 2 * 3_600_000).toISOString();
    const options = random.pickItem([
      {},
      { departAt: laterTime },
      { arriveBy: laterTime },
      { stepFree: true },
    ]);
    const body = { origin: pickPoint(), destination: pickPoint(), ...options };
    return { request: { method: 'POST', url: '/plan', body }, steps: engine.planTrip(state, body) };
  }));

test('the bundle and the server list the same arrivals', () =>
  assertEqualAnswers(({ random, state }) => {
    const stopId = random.pickItem(stops).id;
    return {
      request: { url: '/arrivals', query: { stopId } },
      steps: engine.getArrivals(state, stopId),
    };
  }));

test('the bundle and the server list the same timetables', () =>
  assertEqualAnswers(({ random, state }) => {
    const { id } = random.pickItem(stops);
    const serviceDate = new Date(state.nowMs).toISOString().slice(0, 10);
    const request = { url: `/stops/${id}/timetable`, query: { serviceDate } };
    return { request, steps: engine.getStopTimetable(state, id, serviceDate) };
  }));

test('the bundle and the server find the same places', () =>
  assertEqualAnswers(({ random, pickPoint }) => {
    const { name } = random.pickItem(random.pickItem([stops, gazetteer.places, gazetteer.streets]));
    const address = `${name} ${random.generateInteger(1, 4000)}`;
    const query = random.pickItem([name, name.slice(0, 5), address]);
    const origin = pickPoint();
    const request = { url: '/places', query: { query, ...origin } };
    return { request, steps: engine.searchPlaces(query, origin), field: 'places' };
  }));
