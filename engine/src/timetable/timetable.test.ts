import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { buildTimetable } from '../../test/build-timetable.ts';
import { formatGtfsTime } from './gtfs-values.ts';

const POSITIONS = [0, 1, 2];

/** Generates the trips of one line, each as its times at three stops. */
const randomTrips = fc.array(
  fc
    .tuple(fc.nat(20), fc.nat(5), fc.nat(5))
    .map(([start, first, second]) => [start, start + first, start + first + second]),
  { minLength: 1, maxLength: 12 },
);

function buildLine(trips: readonly number[][]) {
  return buildTimetable({
    L: trips.map((times) => times.map((time, index) => `S${index} ${formatGtfsTime(time)}`).join()),
  });
}

test('getArrivalTime returns the source times of every compiled trip', () => {
  return fc.assert(
    fc.property(randomTrips, (trips) => {
      const timetable = buildLine(trips);
      const storedTrips = trips.map((_, index) =>
        POSITIONS.map((position) =>
          timetable.getArrivalTime(timetable.findTripIndex(`L-${index + 1}`) ?? -1, position),
        ),
      );
      assert.deepEqual(storedTrips, trips);
    }),
    { seed: 1 },
  );
});

test('no trip overtakes another trip of its pattern', () => {
  return fc.assert(
    fc.property(randomTrips, (trips) => {
      const timetable = buildLine(trips);
      for (let trip = 1; trip < timetable.tripCount; trip++) {
        if (timetable.getTripPattern(trip) !== timetable.getTripPattern(trip - 1)) continue;
        for (const position of POSITIONS) {
          assert.ok(
            timetable.getDepartureTime(trip, position) >=
              timetable.getDepartureTime(trip - 1, position),
          );
        }
      }
    }),
    { seed: 1 },
  );
});

for (const [timeZone, instant] of [
  ['Pacific/Kiritimati', '2026-06-06T01:00+14:00'],
  ['Pacific/Pago_Pago', '2026-06-06T01:00-11:00'],
]) {
  test(`listServiceDays includes the previous service day while its trips still run in ${timeZone}`, () => {
    const timetable = buildTimetable({ N1: 'A 25:30, B 25:50' }, undefined, { timeZone });

    const serviceDays = timetable.listServiceDays(Date.parse(instant), Date.parse(instant));

    assert.deepEqual(
      serviceDays.map(({ date }) => date),
      ['2026-06-05', '2026-06-06'],
    );
  });
}
