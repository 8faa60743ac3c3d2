import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, mock, test } from 'node:test';

import { buildDisruption } from '../../../../engine/test/build-disruption.ts';
import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import {
  createArrivalsClient,
  createDelay,
  createFridayClient,
  FRIDAY_08_00_MS,
  listTimes,
} from '../../../test/arrivals-client.ts';
import { importTestFeed } from '../../../test/gtfs-files.ts';

describe('arrival routes', () => {
  beforeEach(() => mock.timers.enable({ apis: ['Date'], now: FRIDAY_08_00_MS }));
  afterEach(() => mock.timers.reset());

  describe('GET /arrivals from the schedule', () => {
    test('lists the next 3 arrivals per line and headsign in time order', async () => {
      const { getArrivals } = await createFridayClient({
        120: [
          'A 07:59, C 09:00',
          'A 08:05, C 09:05',
          'A 08:10, C 09:10',
          'A 08:15, C 09:15',
          'A 08:20, C 09:20',
          'A 08:30, B 08:40',
        ],
        130: 'A 08:07, C 09:00',
      });

      assert.deepEqual(listTimes(await getArrivals('A')), [
        '08:05',
        '08:07',
        '08:10',
        '08:15',
        '08:30',
      ]);
    });

    test('lists nothing beyond 24 hours', async () => {
      const { getArrivals } = await createFridayClient({
        120: ['A 08:00, B 09:00', 'A 08:01, B 09:01'],
      });

      assert.deepEqual(listTimes(await getArrivals('A', '2026-06-04T05:00:00-03:00')), ['08:00']);
    });

    test('a Friday-only trip at 25:30:00 is listed on Saturday at 01:20', async () => {
      const { getArrivals } = await createFridayClient({ N1: 'A 25:30, B 25:50' });

      assert.partialDeepStrictEqual(await getArrivals('A', '2026-06-06T01:20:00Z'), [
        { arrivalTime: '2026-06-06T01:30:00.000Z', serviceDate: '2026-06-05' },
      ]);
    });

    for (const [date, expectedTime] of [
      ['2026-03-08', '15:00'],
      ['2026-11-01', '16:00'],
    ]) {
      test(`08:00:00 in America/Los_Angeles on ${date} is ${expectedTime}Z`, async () => {
        const { getArrivals } = await createArrivalsClient(
          buildTimetable({ 1: 'A 08:00, B 08:10' }, ['sunday'], {
            timeZone: 'America/Los_Angeles',
          }),
        );

        assert.deepEqual(listTimes(await getArrivals('A', `${date}T12:00:00Z`)), [expectedTime]);
      });
    }

    test('a trip that ends at this stop is not listed', async () => {
      const { getArrivals } = await createFridayClient({ 120: 'A 08:05, B 08:10' });

      assert.deepEqual(await getArrivals('B'), []);
    });

    test('a visit with pickup_type=1 is not listed', async () => {
      const { getArrivals } = await createFridayClient({
        120: 'A 08:05, B 08:10 no-pickup, C 08:15',
      });

      assert.deepEqual(await getArrivals('B'), []);
    });

    test('lists a vehicle that waits at the stop with its departure time', async () => {
      const { getArrivals } = await createFridayClient({ 120: 'A 07:30, B 07:55-08:05, C 08:15' });

      assert.deepEqual(listTimes(await getArrivals('B')), ['08:05']);
    });

    test('lists the platforms of a parent station together', async () => {
      const { timetable } = await importTestFeed({
        'stops.txt': 'stop_id,stop_lat,stop_lon,parent_station\nA,10,20,S\nB,10,20,S\nC,11,20,',
      });
      const { getArrivals } = await createArrivalsClient(timetable);

      assert.deepEqual(listTimes(await getArrivals('S', '2026-06-05T07:00:00Z')), [
        '08:00',
        '08:10',
      ]);
    });
  });

  describe('GET /arrivals at a stop that a detour of line 120 closes until 09:00', () => {
    const detour = buildDisruption(
      'detour',
      { lineId: '120', closedStopIds: ['A'] },
      { start: '2026-06-05T07:00:00Z', end: '2026-06-05T09:00:00Z' },
    );

    for (const [description, lines, expectedArrival] of [
      ['skips a trip during the detour', { 120: 'A 08:10, B 08:20' }, 'skipped detour'],
      ['does not affect a trip after the detour', { 120: 'A 09:10, B 09:20' }, 'normal'],
      ['does not affect another line', { 130: 'A 08:15, B 08:25' }, 'normal'],
    ] as const) {
      test(description, async () => {
        const { getArrivals } = await createFridayClient(lines, [], [detour]);

        const arrivals = await getArrivals('A');

        assert.deepEqual(
          arrivals.map(({ status, alertIds }) => [status, ...alertIds].join(' ')),
          [expectedArrival],
        );
      });
    }
  });

  describe('GET /trips/:id', () => {
    test('lists the remaining visits with their predictions', async () => {
      const { server } = await createFridayClient({ 120: 'A 07:50, B 07:58, C 08:10' }, [
        createDelay('120-1', 1, 5),
      ]);

      const response = await server.inject('/trips/120-1?serviceDate=2026-06-05');

      assert.deepEqual(listTimes(response.json().stopTimes), ['08:03 realtime', '08:15 realtime']);
    });

    test('lists no visit for a finished trip', async () => {
      const { server } = await createFridayClient({ 120: 'A 07:00, B 07:10' });

      const response = await server.inject('/trips/120-1?serviceDate=2026-06-05');

      assert.deepEqual(response.json().stopTimes, []);
    });
  });

  for (const [url, expectedStatus, expectedCode] of [
    ['/arrivals?stopId=Z', 404, 'stop_not_found'],
    ['/arrivals', 400, 'invalid_request'],
    ['/arrivals?stopId=A&startTime=tomorrow', 400, 'invalid_request'],
    ['/trips/unknown?serviceDate=2026-06-05', 404, 'trip_not_found'],
    ['/trips/120-1?serviceDate=2026-06-06', 404, 'trip_not_found'],
  ] as const) {
    test(`GET ${url} returns ${expectedStatus}`, async () => {
      const { server } = await createFridayClient({ 120: 'A 08:10, B 08:20' });

      const response = await server.inject(url);

      assert.deepEqual([response.statusCode, response.json().code], [expectedStatus, expectedCode]);
    });
  }
});
