import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PlaceIndex } from '@ochava/engine/search/place-index.ts';

import { createTestElement, importTestElements } from '../../../test/osm-fixtures.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { registerPlaceRoutes } from './routes.ts';

const { gazetteer } = importTestElements([
  createTestElement('0,0 500,0', { highway: 'residential', name: 'Main Street' }),
  createTestElement('300,300', { amenity: 'hospital', name: 'General Hospital' }),
]);
const city = {
  name: 'Test City',
  countryCode: 'US',
  center: { lat: 0, lon: 0 },
};
const stops = [{ id: '1', code: '1', name: 'Harbor', lineIds: ['1'], lat: 0, lon: 0 }];
const server = await createTestHttpServer();
registerPlaceRoutes(server, { placeIndex: new PlaceIndex({ gazetteer, stops, city }) });

async function getPlaceNames(url) {
  return (await server.inject(url)).json().places.map(({ name }) => name);
}

test('GET /places returns the places that match the query', async () => {
  assert.deepEqual(await getPlaceNames('/places?query=main'), ['Main Street']);
});

test('GET /places without a query returns the best-known places', async () => {
  assert.deepEqual(await getPlaceNames('/places'), ['General Hospital']);
});

test('GET /places refuses a query of over 100 characters', async () => {
  assert.equal((await server.inject(`/places?query=${'a'.repeat(101)}`)).statusCode, 400);
});

test('GET /places/reverse returns null far from any street', async () => {
  const response = await server.inject('/places/reverse?lat=0.5&lon=0.5');

  assert.deepEqual(response.json(), { place: null });
});
