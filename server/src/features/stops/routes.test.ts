import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { NearbyStop } from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { listLines } from '@ochava/engine/timetable/line-catalog.ts';
import { listStops } from '@ochava/engine/timetable/stop-catalog.ts';

import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { registerStopRoutes } from './routes.ts';

const timetable = buildTimetable({ L10: 'A 08:00, B 08:10, C 08:20', L9: 'A 08:00, C 08:10' });
const server = await createTestHttpServer();
registerStopRoutes(server, {
  stops: completeSteps(listStops(timetable, completeSteps(listLines(timetable)))),
});

test('GET /stops lists the lineIds of a stop in numeric name order', async () => {
  const { stops } = (await server.inject('/stops')).json();

  assert.deepEqual(stops[0], {
    id: 'A',
    code: 'A',
    name: 'A',
    lat: 0,
    lon: 0,
    lineIds: ['L9', 'L10'],
  });
});

test('GET /stops/nearby lists the stops within 1 km, nearest first', async () => {
  const { stops } = (await server.inject('/stops/nearby?lat=0&lon=0.008')).json();

  assert.deepEqual(
    stops.map(({ id, distanceM }: NearbyStop) => `${id} ${distanceM}`),
    ['B 222', 'A 890'],
  );
});

test('GET /stops/nearby rejects an invalid latitude', async () => {
  assert.equal((await server.inject('/stops/nearby?lat=91&lon=0')).statusCode, 400);
});
