import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateBearingDegrees, calculateDistanceMeters, offsetPoint } from './geo.ts';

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
