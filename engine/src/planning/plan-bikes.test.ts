import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createTestElement } from '../../../server/test/osm-fixtures.ts';
import { toInstant } from '../../test/build-disruption.ts';
import {
  buildStation,
  createPoint,
  createTestPlanner,
  formatItineraries,
} from '../../test/plan-test-trip.ts';

const LINES = { 120: 'A 08:05, E 08:19' };

describe('a direct bike itinerary', () => {
  const planTrip = createTestPlanner({ lines: LINES });
  const STATION_EAST_M = { west: 100, west2: 400, east2: 3600, east: 3900 };

  function planBikeTrip(overridesById = {}, request = {}) {
    const bikeStations = Object.entries(STATION_EAST_M).map(([id, eastM]) =>
      buildStation(id, createPoint(eastM, 200), overridesById[id]),
    );
    return planTrip({ modes: ['bike'], ...request }, { bikeStations });
  }

  test('rides between the nearest stations', () => {
    assert.deepEqual(formatItineraries(planBikeTrip()), ['walk, west bike east, walk']);
  });

  test('counts 90 s to unlock and return the bike', () => {
    const { start, end } = planBikeTrip().itineraries[0].legs[1];

    assert.equal((Date.parse(end) - Date.parse(start)) / 1000, 3800 / 4 + 90);
  });

  test('charges the bike fare', () => {
    assert.equal(planBikeTrip().itineraries[0].fare, 1.1);
  });

  test('arrive-by ends at the requested time', () => {
    const [{ legs }] = planBikeTrip({}, { arriveBy: toInstant('09:00') }).itineraries;

    assert.equal(legs.at(-1).end, toInstant('09:00'));
  });

  for (const [overridesById, expectedItinerary] of [
    [{ west: { bikes: 0 } }, 'walk, west2 bike east, walk'],
    [{ west: { updatedAt: '2020-01-01T00:00:00Z' } }, 'walk, west2 bike east, walk'],
    [{ east: { updatedAt: toInstant('06:00') } }, 'walk, west bike east2, walk'],
    [{ west: { isRenting: false } }, 'walk, west2 bike east, walk'],
    [{ east: { docks: 0 } }, 'walk, west bike east2, walk'],
    [{ east: { docks: 30, isReturning: false } }, 'walk, west bike east2, walk'],
  ]) {
    test(`skips the nearest station for ${JSON.stringify(overridesById)}`, () => {
      assert.deepEqual(formatItineraries(planBikeTrip(overridesById)), [expectedItinerary]);
    });
  }

  test('returns no itinerary if no station within walking distance has a bike', () => {
    assert.deepEqual(planBikeTrip({ west: { bikes: 0 }, west2: { bikes: 0 } }).itineraries, []);
  });

  test('prefers a station with several bikes to a nearer station with one bike', () => {
    const response = planBikeTrip({ west: { bikes: 1 } });

    assert.deepEqual(formatItineraries(response), ['walk, west2 bike east, walk']);
  });

  test('uses a station with one bike if no other station has a bike', () => {
    const response = planBikeTrip({ west: { bikes: 1 }, west2: { bikes: 0 } });

    assert.deepEqual(formatItineraries(response), ['walk, west bike east, walk']);
  });

  test('is offered beside the bus by default', () => {
    assert.deepEqual(formatItineraries(planBikeTrip({}, { modes: undefined })), [
      'walk, A 08:05 120 E, walk',
      'walk, west bike east, walk',
    ]);
  });

  test('is not offered if modes has only bus', () => {
    const response = planBikeTrip({}, { modes: ['bus'] });

    assert.deepEqual(formatItineraries(response), ['walk, A 08:05 120 E, walk']);
  });
});

describe('an itinerary with a bike and a bus', () => {
  const home = createPoint(0, 2000);
  const work = createPoint(6000, 200);
  const bikeStations = [
    buildStation('home', createPoint(0, 1900)),
    buildStation('stop', createPoint(0, 100)),
  ];
  const lines = { 120: ['A 08:15, G 08:35', 'A 08:30, G 08:50'], 121: 'G 08:05, A 08:25' };
  const planTrip = createTestPlanner({ lines });

  test('a bike before the bus replaces a long walk', () => {
    const response = planTrip({ origin: home, destination: work }, { bikeStations });

    assert.deepEqual(formatItineraries(response), [
      'walk, home bike stop, walk, A 08:15 120 G, walk',
      'walk, A 08:30 120 G, walk',
    ]);
  });

  test('a bike after the bus replaces a long walk', () => {
    const response = planTrip({ origin: work, destination: home }, { bikeStations });

    assert.equal(formatItineraries(response)[0], 'walk, G 08:05 121 A, walk, stop bike home, walk');
  });

  test('is not offered where a bus alone is better', () => {
    const city = { lines: { ...lines, 130: 'X 08:05, G 08:35' }, stops: { X: home } };

    const response = createTestPlanner(city)({ origin: home, destination: work }, { bikeStations });

    assert.deepEqual(formatItineraries(response), ['X 08:05 130 G, walk']);
  });
});

test('a bike leg detours around a street with an opposing oneway=yes', () => {
  const streets = [
    createTestElement('4000,0 0,0', { highway: 'residential', oneway: 'yes' }),
    createTestElement('0,0 0,200 4000,200 4000,0', { highway: 'residential' }),
  ];
  const [origin, destination] = [createPoint(0, 0), createPoint(4000, 0)];
  const bikeStations = [buildStation('west', origin), buildStation('east', destination)];
  const planTrip = createTestPlanner({ lines: LINES, streets });

  const response = planTrip({ origin, destination, modes: ['bike'] }, { bikeStations });

  assert.equal(response.itineraries[0].legs[0].distanceM, 4400);
});
