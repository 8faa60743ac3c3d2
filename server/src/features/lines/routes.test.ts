import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Line, Vehicle } from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { listLines } from '@ochava/engine/timetable/line-catalog.ts';

import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import { type FeedEntity, resolveTestMessage } from '../../../test/realtime-messages.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { registerLineRoutes } from './routes.ts';

const timetable = buildTimetable({
  L10: [
    'A 07:00, B 07:10',
    'A 08:00, B 08:10, C 08:20',
    { stopTimes: 'C 09:00, A 09:20', directionId: 1 },
  ],
  L9: 'A 08:00, B 08:10',
});

async function requestLines(url: string, entities: FeedEntity[] = []) {
  const server = await createTestHttpServer();
  const realtime = resolveTestMessage(timetable, entities, Date.now());
  registerLineRoutes(server, {
    timetable,
    lines: completeSteps(listLines(timetable)),
    getRealtime: () => realtime,
  });
  return (await server.inject(url)).json();
}

test('GET /lines sorts short names in numeric order', async () => {
  const { lines } = await requestLines('/lines');

  assert.deepEqual(
    lines.map(({ id }: Line) => id),
    ['L9', 'L10'],
  );
});

test('GET /lines describes each direction by its main variant', async () => {
  const { lines } = await requestLines('/lines');

  assert.partialDeepStrictEqual(lines[1].directions, [
    { directionId: 0, headsign: 'C', stopIds: ['A', 'B', 'C'] },
    { directionId: 1, headsign: 'A', stopIds: ['C', 'A'] },
  ]);
});

const position = { latitude: 1, longitude: 2 };
const staleTimestamp = Math.floor(Date.now() / 1000) - 121;

for (const [description, vehicle, expectedTripIds] of [
  ['lists a fresh vehicle of the line', { trip: { tripId: 'L10-1' }, position }, ['L10-1']],
  [
    'omits a vehicle observed 121 s ago',
    { trip: { tripId: 'L10-1' }, position, timestamp: staleTimestamp },
    [],
  ],
  [
    'omits a vehicle at latitude 0 and longitude 0',
    { trip: { tripId: 'L10-1' }, position: { latitude: 0, longitude: 0 } },
    [],
  ],
  ['omits a vehicle of another line', { trip: { tripId: 'L9-1' }, position }, []],
] as const) {
  test(`GET /lines/:id/vehicles ${description}`, async () => {
    const { vehicles } = await requestLines('/lines/L10/vehicles', [{ vehicle }]);

    assert.deepEqual(
      vehicles.map(({ tripId }: Vehicle) => tripId),
      expectedTripIds,
    );
  });
}

test('GET /lines/:id/vehicles rejects an unknown line', async () => {
  assert.equal((await requestLines('/lines/L1/vehicles')).code, 'line_not_found');
});
