import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, mock, test } from 'node:test';

import { arrivalsBatchQuerySchema, joinStopIds } from '@ochava/contract';

import { buildDisruption } from '../../../../engine/test/build-disruption.ts';
import { buildTimetable } from '../../../../engine/test/build-timetable.ts';
import {
  createArrivalsClient,
  createFridayClient,
  FRIDAY_08_00_MS,
  listTimes,
} from '../../../test/arrivals-client.ts';

const LINES = {
  120: ['08:05', '08:10', '08:15', '08:20', '08:25', '24:30'].map(
    (time) => `A ${time}, B ${time}:30, C 25:00`,
  ),
};

async function getJson(url: string, alerts = []) {
  const { server } = await createFridayClient(LINES, [], alerts);
  return (await server.inject({ url })).json();
}

describe('stop service routes', () => {
  beforeEach(() => mock.timers.enable({ apis: ['Date'], now: FRIDAY_08_00_MS }));
  afterEach(() => mock.timers.reset());

  describe('GET /arrivals/batch', () => {
    test('lists the next 2 arrivals of each known stop', async () => {
      const { stops } = await getJson('/arrivals/batch?stopIds=B,unknown,A');

      assert.deepEqual(
        stops.map(({ stop, arrivals }) => [stop.id, ...listTimes(arrivals)]),
        [
          ['B', '08:05', '08:10'],
          ['A', '08:05', '08:10'],
        ],
      );
    });

    test('an id may contain a comma or a percent sign', () => {
      const stopIds = ['a,b', '%2C', 'c'];

      assert.deepEqual(arrivalsBatchQuerySchema.parse({ stopIds: joinStopIds(stopIds) }), {
        stopIds,
      });
    });

    test('refuses 41 stops and names the limit', async () => {
      const response = await getJson(`/arrivals/batch?stopIds=${'A,'.repeat(40)}A`);

      assert.match(JSON.stringify(response), /stopId.*40/);
    });
  });

  describe('GET /arrivals', () => {
    const period = { start: '2026-06-05T08:00:00Z', end: '2026-06-05T08:22:00Z' };

    test('has the first arrival after a closure that covers the next 3', async () => {
      const segment = { lineId: '120', stopIds: ['A'], closedStopIds: ['A'] };

      const response = await getJson('/arrivals?stopId=A', [
        buildDisruption('cut', segment, period),
      ]);

      assert.deepEqual(listTimes(response.arrivalsAfterClosure), ['08:25']);
    });

    test('has no arrival after a cut without an end', async () => {
      const cut = buildDisruption('cut', { lineId: '120' }, { ...period, end: null });

      assert.deepEqual((await getJson('/arrivals?stopId=A', [cut])).arrivalsAfterClosure, []);
    });

    test('distinguishes a day without service from one outside the calendar', async () => {
      const saturday = await getJson('/arrivals?stopId=A&startTime=2026-06-06T08:00:00Z');
      const laterDay = await getJson('/arrivals?stopId=A&startTime=2100-01-01T08:00:00Z');

      assert.deepEqual([saturday.arrivals, saturday.isUnpublished], [[], undefined]);
      assert.deepEqual([laterDay.arrivals, laterDay.isUnpublished], [[], true]);
    });

    test("a drop-off stop names its line's boarding stop, not a nearer stop of another line", async () => {
      const timetable = buildTimetable(
        { 120: ['A 08:05, End 08:10', 'Start 08:15, A 08:20'], 130: 'Other 08:00, A 08:05' },
        undefined,
        {
          stopPoints: {
            End: { lat: 1, lon: 1 },
            Other: { lat: 1.0001, lon: 1 },
            Start: { lat: 1.001, lon: 1 },
          },
        },
      );
      const { server } = await createArrivalsClient(timetable);

      const response = (await server.inject({ url: '/arrivals?stopId=End' })).json();

      assert.deepEqual([response.isDropOffOnly, response.boardingStop.id], [true, 'Start']);
    });
  });

  describe('GET /stops/:id/timetable', () => {
    test('keeps a trip after midnight with its service day', async () => {
      const { departures } = await getJson('/stops/A/timetable?serviceDate=2026-06-12');

      assert.deepEqual(departures.at(-1), {
        lineId: '120',
        directionId: 0,
        headsign: 'C',
        tripId: '120-6',
        departureTime: '2026-06-13T00:30:00.000Z',
      });
    });

    test('defaults to today', async () => {
      assert.equal((await getJson('/stops/A/timetable')).serviceDate, '2026-06-05');
    });

    test('has no departure at the last stop', async () => {
      assert.deepEqual((await getJson('/stops/C/timetable')).departures, []);
    });

    test('distinguishes a day without service from one outside the calendar', async () => {
      const saturday = await getJson('/stops/A/timetable?serviceDate=2026-06-06');
      const laterDay = await getJson('/stops/A/timetable?serviceDate=2100-01-01');

      assert.deepEqual([saturday.isPublished, laterDay.isPublished], [true, false]);
    });

    test('returns stop_not_found for an unknown stop', async () => {
      assert.match(JSON.stringify(await getJson('/stops/Z/timetable')), /stop_not_found/);
    });
  });
});
