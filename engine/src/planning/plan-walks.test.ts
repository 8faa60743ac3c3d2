import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createTestElement } from '../../../server/test/osm-fixtures.ts';
import { createPoint, createTestPlanner, formatItineraries } from '../../test/plan-test-trip.ts';

const createStreet = (positions) => createTestElement(positions, { highway: 'residential' });

describe('a stop 100 m away across a river', () => {
  const banks = ['0,100 300,100 2000,100 4000,100 6000,100', '0,0 300,0 2000,0'].map(createStreet);
  const bridge = createStreet('300,0 300,100');
  const stops = { X: createPoint(0, 100), Y: createPoint(2000, 100), Z: createPoint(6000, 100) };
  const request = { origin: stops.X, destination: stops.Z };
  const lines = { 120: 'A 08:15, Z 08:30' };

  test('the walk follows streets over the bridge', () => {
    const planTrip = createTestPlanner({ lines, stops, streets: [...banks, bridge] });

    assert.equal(planTrip(request).itineraries[0].legs[0].distanceM, 700);
  });

  test('the stop is not used if no bridge exists', () => {
    const planTrip = createTestPlanner({ lines, stops, streets: banks });

    assert.deepEqual(planTrip(request).itineraries, []);
  });

  test('no transfer crosses the river', () => {
    const transferLines = { 120: 'X 08:05, Y 08:10', 130: 'C 08:15, Z 08:25' };
    const planTrip = createTestPlanner({
      lines: transferLines,
      stops,
      streets: [...banks, bridge],
    });

    assert.deepEqual(planTrip(request).itineraries, []);
  });
});

describe('outside the street graph', () => {
  const stops = {
    X: createPoint(20_000, 0),
    Y: createPoint(20_000, 100),
    Z: createPoint(30_000, 0),
  };
  const lines = { 120: 'A 08:05, X 08:40', 130: 'Y 08:45, Z 09:00' };
  const planTrip = createTestPlanner({ lines, stops });

  test('a walk is a straight line whose distance is multiplied by STREET_DETOUR_FACTOR', () => {
    const walk = planTrip({ destination: createPoint(20_300, 0) }).itineraries[0].legs.at(-1);

    assert.deepEqual([walk.geometry.length, walk.distanceM], [2, 381]);
  });

  test('neighbouring stops have a footpath', () => {
    assert.deepEqual(formatItineraries(planTrip({ destination: stops.Z })), [
      'walk, A 08:05 120 X, walk, Y 08:45 130 Z',
    ]);
  });
});
