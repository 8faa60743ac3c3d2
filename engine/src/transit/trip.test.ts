import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TEST_DATE, toClockTime, toInstant } from '../../test/build-disruption.ts';
import { buildTimetable, buildTripUpdate } from '../../test/build-timetable.ts';
import { findArrivals } from '../timetable/arrival-search.ts';
import { RealtimeSnapshot } from '../timetable/timetable-realtime.ts';
import { findTripProgress } from '../timetable/trip-progress.ts';
import { createTrip } from './trip.ts';

const timetable = buildTimetable({ X: 'A 08:00, B 08:05, C 08:10, D 08:30' }, ['friday']);
const nowMs = Date.parse(toInstant('07:50'));

for (const { description, delays, expectedTimes } of [
  {
    description: 'a 15-minute delay at B and no data from C on',
    delays: [null, 900, null, null],
    expectedTimes: ['08:00', '08:20', '08:20', '08:30'],
  },
  {
    description: 'no data before C and a prediction 7 minutes early at C',
    delays: [null, null, -420, -420],
    expectedTimes: ['08:00', '08:03', '08:03', '08:23'],
  },
]) {
  describe(`with ${description}`, () => {
    const update = buildTripUpdate(timetable, {
      tripId: 'X-1',
      serviceDate: TEST_DATE,
      observedAtMs: nowMs,
      arrivalDelays: delays,
      departureDelays: delays,
    });
    const state = { timetable, realtime: new RealtimeSnapshot([update]), alerts: [], nowMs };

    test('createTrip gives the planner the stop times in order', () => {
      const serviceDay = timetable.getServiceDay(update.dayNumber);

      const trip = createTrip(timetable, { tripIndex: update.tripIndex, serviceDay, update }, 0);

      assert.deepEqual(
        [0, 1, 2, 3].map((position) => toClockTime(new Date(trip.getArrivalTime(position) * 1000))),
        expectedTimes,
      );
    });

    test('findArrivals returns the same times at the stops that allow boarding', () => {
      const arrivals = ['A', 'B', 'C'].flatMap(
        (stopId) => findArrivals(state, { stopId })?.arrivals ?? [],
      );

      assert.deepEqual(
        arrivals.map(({ arrivalTime }) => toClockTime(arrivalTime)),
        expectedTimes.slice(0, 3),
      );
    });

    test('findTripProgress returns the same times', () => {
      const progress = findTripProgress(state, 'X-1', TEST_DATE);

      assert.deepEqual(
        progress?.stopTimes.map(({ arrivalTime }) => toClockTime(arrivalTime)),
        expectedTimes,
      );
    });
  });
}
