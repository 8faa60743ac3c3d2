import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';

import { toCoordinate, type TourDraft } from '@ochava/contract';

import { createStreet, parsePoint } from '../../../../engine/test/find-test-route.ts';
import { buildTestStreetGraph } from '../../../test/osm-fixtures.ts';
import { TEST_CITY } from '../../../test/test-city.ts';
import { createAuthorizationHeaders, createTestDatabase } from '../../../test/test-database.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { createWorkerPool } from '../../core/worker-pool.ts';
import { registerTourRoutes } from './routes.ts';

const STOP = { id: 'A', code: '1', name: 'Plaza', ...TEST_CITY.center, lineIds: [] };
const DRAFT: TourDraft = {
  title: 'Riverside',
  description: 'Along the <b>river</b> & back',
  points: [
    [-32.95, -60.65],
    [-32.94, -60.64],
  ],
  mode: 'bike',
  pointTexts: ['Built in 1852.', ''],
  translations: { es: { title: 'Costanera', description: '', pointTexts: ['De 1852.', ''] } },
  stopIds: ['A'],
};

const database = await createTestDatabase();
const headers = await createAuthorizationHeaders(database, 'editor');
const server = await createTestHttpServer({ database });
const streetGraph = buildTestStreetGraph([createStreet('Corner', '0,0 300,0 300,400')]);
const pool = createWorkerPool({ streetGraph }, 1);
after(() => pool.close());
registerTourRoutes(server, { database, city: TEST_CITY, stops: [STOP], pool });

async function publishTour(overrides: Partial<TourDraft> = {}) {
  const body = { ...DRAFT, ...overrides };
  return (await server.inject({ method: 'POST', url: '/admin/tours', headers, body })).json();
}

function replaceTour(id: string, body: TourDraft) {
  return server.inject({ method: 'PUT', url: `/admin/tours/${id}`, headers, body });
}

async function listTours() {
  return (await server.inject('/tours')).json().tours;
}

describe('tour routes', () => {
  beforeEach(() => database.deleteFrom('tours').execute());

  test('GET /tours returns a published tour unchanged', async () => {
    const { id } = await publishTour();

    assert.deepEqual(await listTours(), [{ ...DRAFT, id, pointNames: [] }]);
  });

  test('a tour that was stored without a mode gets a walking route', async () => {
    const points = JSON.stringify(['0,0', '300,400'].map(parsePoint).map(toCoordinate));
    const row = { title: 'Corner', description: '', points, pointNames: [], stopIds: [] };
    await database.insertInto('tours').values(row).execute();

    const [{ mode, route }] = await listTours();

    assert.deepEqual([mode, route.legs[0].distanceM], ['walk', 700]);
  });

  test('an edit replaces the tour', async () => {
    const { id } = await publishTour();
    const editedDraft = { ...DRAFT, pointNames: ['Plaza "Mayor"', 'Pier, north'] };

    await replaceTour(id, editedDraft);

    assert.deepEqual(await listTours(), [{ ...editedDraft, id }]);
  });

  test('editing an unknown tour returns tour_not_found with the id', async () => {
    const id = randomUUID();

    const response = await replaceTour(id, DRAFT);

    assert.deepEqual(response.json(), {
      code: 'tour_not_found',
      message: `No tour has id "${id}"`,
    });
  });

  test('GET /tours omits a deleted tour', async () => {
    const { id } = await publishTour();

    await server.inject({ method: 'DELETE', url: `/admin/tours/${id}`, headers });

    assert.deepEqual(await listTours(), []);
  });

  test('publishing a listed tour creates a copy with a new id', async () => {
    const original = await publishTour();

    const copy = await publishTour(original);

    assert.deepEqual(await listTours(), [original, copy]);
  });

  test('a repeated POST with the same newId returns tour_exists', async () => {
    const newId = randomUUID();
    await publishTour({ newId });

    assert.equal((await publishTour({ newId })).code, 'tour_exists');
  });

  test('an edit of an outdated version is refused and changes nothing', async () => {
    const { id } = await publishTour();
    const tour = (await server.inject({ url: `/admin/tours/${id}`, headers })).json();
    await replaceTour(id, { ...tour, title: 'First' });

    const response = await replaceTour(id, { ...tour, title: 'Second' });

    assert.equal(response.json().code, 'version_conflict');
    assert.equal((await listTours())[0].title, 'First');
  });

  test('the error for an unknown field names the field', async () => {
    const { id } = await publishTour();
    const body = { ...DRAFT, stops: ['A'] };

    assert.equal((await replaceTour(id, body)).json().message, 'body: Unrecognized key: "stops"');
  });

  test('the error for an unknown stop names its index and id', async () => {
    const { message } = await publishTour({ stopIds: ['A', 'Z'] });

    assert.equal(message, 'stopIds.1: no stop has the id "Z"');
  });

  test('the error for a point in [lon, lat] order names its index and the order', async () => {
    const { message } = await publishTour({
      points: [
        [-60.65, -32.95],
        [-32.94, -60.64],
      ],
    });

    assert.match(message, /^points\.0: .* order of latitude and longitude$/);
  });

  test('the error for translated texts that do not match the points names the language', async () => {
    const translations = { es: { title: 'Costanera', description: '', pointTexts: ['Uno'] } };

    assert.match((await publishTour({ translations })).message, /^translations\.es\.pointTexts: /);
  });

  test('point names must match the points', async () => {
    assert.match((await publishTour({ pointNames: ['Plaza'] })).message, /^pointNames: /);
  });
});

describe('a tour after a timetable change', () => {
  const OTHER_STOP = { ...STOP, code: '2', name: 'Pier', lat: -32.94 };

  beforeEach(() => database.deleteFrom('tours').execute());

  async function readTourWithStops(stops) {
    const replica = await createTestHttpServer({ database });
    registerTourRoutes(replica, { database, city: TEST_CITY, stops, pool });
    return (await replica.inject({ url: '/admin/tours', headers })).json().tours[0];
  }

  async function storeTourWithoutReferences() {
    await publishTour();
    await database.updateTable('tours').set({ stopReferences: null }).execute();
  }

  test('follows its stop to a new id', async () => {
    await publishTour();

    const tour = await readTourWithStops([OTHER_STOP, { ...STOP, id: 'B' }]);

    assert.deepEqual([tour.stopIds, tour.unresolvedStops], [['B'], []]);
  });

  test('reports a removed stop whose id another stop has taken', async () => {
    await publishTour();

    const tour = await readTourWithStops([OTHER_STOP]);

    assert.deepEqual([tour.stopIds, tour.unresolvedStops], [[], ['1 Plaza']]);
  });

  test('follows a stop whose reference an earlier start inferred', async () => {
    await storeTourWithoutReferences();
    await readTourWithStops([STOP]);

    assert.deepEqual((await readTourWithStops([OTHER_STOP, { ...STOP, id: 'B' }])).stopIds, ['B']);
  });

  test('does not infer a reference to a stop far from the tour', async () => {
    await storeTourWithoutReferences();

    const tour = await readTourWithStops([{ ...OTHER_STOP, lat: -32.9 }]);

    assert.deepEqual([tour.stopIds, tour.unresolvedStops], [[], ['A']]);
  });
});
