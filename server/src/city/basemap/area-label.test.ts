import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAreaLabel } from './area-label.ts';

const PARK_TAGS = { leisure: 'park', name: 'Central Park' };

/** `positions` lists `lon,lat` pairs in thousandths of a degree. */
function createRing(positions) {
  return positions.split(' ').map((position) => position.split(',').map((value) => value / 1000));
}

test('the label of an L-shaped area is inside it, although its centroid is outside', () => {
  const coordinates = [createRing('0,0 10,0 10,1 1,1 1,10 0,10 0,0')];

  const [lon, lat] = createAreaLabel(PARK_TAGS, { type: 'Polygon', coordinates }).geometry
    .coordinates;

  assert.ok(Math.min(lon, lat) > 0 && Math.min(lon, lat) < 0.001);
});

test('the label of a multipolygon is at the center of its largest polygon', () => {
  const coordinates = [[createRing('5,5 6,5 6,6 5,6 5,5')], [createRing('0,0 2,0 2,2 0,2 0,0')]];

  const label = createAreaLabel(PARK_TAGS, { type: 'MultiPolygon', coordinates });

  assert.deepEqual(label.geometry.coordinates, [0.001, 0.001]);
});
