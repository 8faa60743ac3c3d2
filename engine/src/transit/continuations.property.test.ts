import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { buildTimetable } from '../../test/build-timetable.ts';
import { searchTransit } from '../../test/search-transit.ts';
import { Timetable } from '../timetable/timetable.ts';

const LINE_STOPS = ['ABC', 'CDE', 'CFA', 'EGB', 'EDC', 'BHG'];
const ALL_STOPS_TRIP = {
  stopTimes: [...'ABCDEFGH'].map((id) => `${id} 12:00`).join(', '),
  weekdays: ['monday'],
};

const generateInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const trip = fc.record({
  lineIndex: generateInteger(0, LINE_STOPS.length - 1),
  layoverMinutes: generateInteger(1, 5),
  hopMinutes: generateInteger(2, 9),
});
const vehicle = fc.record({
  startMinute: generateInteger(0, 60),
  trips: fc.array(trip, { minLength: 1, maxLength: 3 }),
});
const stopId = fc.noBias(fc.constantFrom(...'ABCDEFGH'));
const scenarios = fc
  .record({
    vehicles: fc.array(vehicle, { minLength: 8, maxLength: 12 }),
    from: stopId,
    to: stopId,
    isArriveBy: fc.boolean(),
  })
  .filter(({ from, to }) => from !== to);

/** Lists each vehicle's trips. Boarding is forbidden at a trip's last stop, and alighting at its first. */
function listVehicleTrips({ vehicles }) {
  return vehicles.map(({ startMinute, trips }) => {
    let minute = startMinute;
    return trips.map(({ lineIndex, layoverMinutes, hopMinutes }) => {
      const [first, middle, last] = LINE_STOPS[lineIndex];
      const start = minute + layoverMinutes;
      minute = start + 2 * hopMinutes;
      const stopTimes = `${first} 08:${start} no-drop-off, ${middle} 08:${start + hopMinutes}, ${last} 08:${minute} no-pickup`;
      return { lineId: `L${lineIndex}`, stopTimes };
    });
  });
}

function buildLinkedTimetable(vehicleTrips) {
  const tripsByLineId = Object.groupBy(vehicleTrips.flat(), ({ lineId }) => lineId);
  const timetable = buildTimetable({ ...tripsByLineId, allStops: [ALL_STOPS_TRIP] });
  const getTripIndex = (item) =>
    timetable.findTripIndex(`${item.lineId}-${tripsByLineId[item.lineId].indexOf(item) + 1}`);
  const links = vehicleTrips.flatMap((trips) =>
    trips
      .slice(1)
      .map((next, index) => [
        getTripIndex(trips[index]),
        [{ toTripIndex: getTripIndex(next), staysOnBoard: true }],
      ]),
  );
  return new Timetable({ ...timetable.data, tripLinks: new Map(links) });
}

function buildJoinedTimetable(vehicleTrips) {
  const joinedTrips = vehicleTrips.map((trips) =>
    trips.map(({ stopTimes }) => stopTimes).join(', '),
  );
  return buildTimetable({ joinedTrips, allStops: [ALL_STOPS_TRIP] });
}

test('linked trips give the same best times as one trip that joins them', async () => {
  const property = fc.property(scenarios, (scenario) => {
    const vehicleTrips = listVehicleTrips(scenario);
    const search = {
      ...scenario,
      time: scenario.isArriveBy ? '10:30' : '08:00',
      maxRideCount: 3,
      isRefined: true,
    };
    const listBestTimes = (timetable) =>
      searchTransit(timetable, search).map((rides) =>
        scenario.isArriveBy ? rides[0].departureTime : rides.at(-1).arrivalTime,
      );

    assert.deepEqual(
      listBestTimes(buildLinkedTimetable(vehicleTrips)),
      listBestTimes(buildJoinedTimetable(vehicleTrips)),
    );
  });

  await fc.assert(property, { seed: 4512, numRuns: 300 });
});
