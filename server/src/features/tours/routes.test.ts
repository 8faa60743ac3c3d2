import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import type { TourDraft } from '@ochava/contract';

import { TEST_CITY } from '../../../test/test-city.ts';
import { createAuthorizationHeaders, createTestDatabase } from '../../../test/test-database.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { registerTourRoutes } from './routes.ts';

const STOP = { id: 'A', code: '1', name: 'Plaza', ...TEST_CITY.center, lineIds: [] };
const DRAFT: TourDraft = {
  title: 'Riverside',
  description: 'Along the <b>river</b> & back',
  points: [
    [-32.95, -60.65],
    [-32.94, -60.64],
  ],
  stopIds: ['A'],
};

const database = await createTestDatabase();
const headers = await createAuthorizationHeaders(database, 'editor');
const server = await createTestHttpServer({ database });
registerTourRoutes(server, { database, city: TEST_CITY, stops: [STOP] });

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

  test('riders get a published tour as it was typed', async () => {
    const { id } = await publishTour();

    assert.deepEqual(await listTours(), [{ ...DRAFT, id, pointNames: [] }]);
  });

  test('an edit replaces the tour', async () => {
    const { id } = await publishTour();
    const editedDraft = { ...DRAFT, pointNames: ['Plaza "Mayor"', 'Pier, north'] };

    await replaceTour(id, editedDraft);

    assert.deepEqual(await listTours(), [{ ...editedDraft, id }]);
  });

  test('editing an unknown tour gets a 404', async () => {
    assert.equal((await replaceTour(randomUUID(), DRAFT)).json().code, 'tour_not_found');
  });

  test('a deleted tour disappears', async () => {
    const { id } = await publishTour();

    await server.inject({ method: 'DELETE', url: `/admin/tours/${id}`, headers });

    assert.deepEqual(await listTours(), []);
  });

  test('publishing a listed tour creates a copy with a new id', async () => {
    const original = await publishTour();

    const copy = await publishTour(original);

    assert.deepEqual(await listTours(), [original, copy]);
  });

  test('a misspelled field is named', async () => {
    const { id } = await publishTour();
    const body = { ...DRAFT, stops: ['A'] };

    assert.equal((await replaceTour(id, body)).json().message, 'body: Unrecognized key: "stops"');
  });

  test('an unknown stop is named', async () => {
    const { message } = await publishTour({ stopIds: ['A', 'Z'] });

    assert.equal(message, 'stopIds.1: no stop has the id "Z"');
  });

  test('a point in [lon, lat] order is named', async () => {
    const { message } = await publishTour({ points: [[-60.65, -32.95]] });

    assert.match(message, /^points\.0: .* order of latitude and longitude$/);
  });

  test('point names must match the points', async () => {
    assert.match((await publishTour({ pointNames: ['Plaza'] })).message, /^pointNames: /);
  });
});
