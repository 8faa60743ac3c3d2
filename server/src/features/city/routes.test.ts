import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_CITY } from '../../../test/test-city.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { registerCityRoutes } from './routes.ts';

const fares = [{ id: 'bus', name: 'Standard', amount: 2.25, validity: '60 minutes' }];
const server = await createTestHttpServer();
registerCityRoutes(server, { city: TEST_CITY, fares });

test("GET /city returns the city's settings", async () => {
  assert.deepEqual((await server.inject('/city')).json(), TEST_CITY);
});

test('GET /fares lists the fares', async () => {
  assert.deepEqual((await server.inject('/fares')).json(), { fares });
});
