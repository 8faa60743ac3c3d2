import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  isInsidePolygon,
  offsetPoint,
} from './geo.ts';

const ORIGIN = { lat: 60, lon: 10 };

test('offsetPoint moves a point east by the requested haversine distance', () => {
  const point = offsetPoint(ORIGIN, { eastM: 500 });

  assert.equal(calculateDistanceMeters(ORIGIN, point).toFixed(2), '500.00');
});

test('offsetPoint moves a point south for a negative northM', () => {
  const point = offsetPoint(ORIGIN, { northM: -500 });

  assert.equal(calculateBearingDegrees(ORIGIN, point), 180);
});

test('calculateBearingDegrees returns 45 for equal distances north and east at latitude 60', () => {
  const point = offsetPoint(ORIGIN, { northM: 500, eastM: 500 });

  assert.equal(calculateBearingDegrees(ORIGIN, point).toFixed(2), '45.00');
});

test('the haversine distance from Paris to London is 344 km', () => {
  const distanceM = calculateDistanceMeters(
    { lat: 48.8566, lon: 2.3522 },
    { lat: 51.5074, lon: -0.1278 },
  );

  assert.equal(Math.round(distanceM / 1000), 344);
});

const L_SHAPE = [
  [0, 0],
  [0, 2],
  [1, 2],
  [1, 1],
  [2, 1],
  [2, 0],
] as const;

for (const [description, position, expected] of [
  ['inside', [0.5, 1.5], true],
  ['on an edge of', [0, 1], true],
  ['in the concave corner outside', [1.5, 1.5], false],
] as const) {
  test(`isInsidePolygon returns ${expected} for a position ${description} an L shape`, () => {
    assert.equal(isInsidePolygon(position, L_SHAPE), expected);
  });
}

test('isInsidePolygon accepts a ring that repeats its first vertex', () => {
  assert.equal(isInsidePolygon([0.5, 1.5], [...L_SHAPE, L_SHAPE[0]]), true);
});
