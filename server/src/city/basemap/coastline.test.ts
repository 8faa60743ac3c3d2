import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Coordinate } from '@ochava/contract';

import { buildCoastFeatures } from './coastline.ts';

const BOUNDS = { south: 0, west: 0, north: 10, east: 10 };

/** Takes and returns paths of `lon,lat` positions. */
function closeCoastlines(...ways: string[]) {
  const paths = ways.map((way) =>
    way.split(' ').map((position) => position.split(',').map(Number).reverse() as Coordinate),
  );
  return buildCoastFeatures(paths, BOUNDS).map(({ kind, geometry }) => {
    assert.equal(geometry.type, 'Polygon');
    return `${kind} ${[...new Set(geometry.coordinates[0].map(String))].join(' ')}`;
  });
}

test('the sea is east of a coastline that runs north', () => {
  assert.deepEqual(closeCoastlines('5,-1 5,5 5,11'), ['sea 5,0 5,5 5,10 10,10 10,0']);
});

test('the sea is west of a coastline that runs south', () => {
  assert.deepEqual(closeCoastlines('5,11 5,5 5,-1'), ['sea 5,10 5,5 5,0 0,0 0,10']);
});

test('ways are joined in any order', () => {
  assert.deepEqual(closeCoastlines('5,5 5,11', '5,-1 5,5'), closeCoastlines('5,-1 5,5 5,11'));
});

test('a coastline that the extract clipped extends to the nearest edge', () => {
  assert.deepEqual(closeCoastlines('5,2 5,8'), ['sea 5,0 5,2 5,8 5,10 10,10 10,0']);
});

test('two facing coastlines enclose one strait', () => {
  assert.deepEqual(closeCoastlines('4,-1 4,5 4,11', '6,11 6,5 6,-1'), [
    'sea 4,0 4,5 4,10 6,10 6,5 6,0',
  ]);
});

test('an island with no other coast is surrounded by sea', () => {
  assert.deepEqual(closeCoastlines('4,4 6,4 5,6 4,4'), [
    'sea 0,10 10,10 10,0 0,0',
    'island 4,4 6,4 5,6',
  ]);
});

test('an island that crosses the edge is cut out of the sea', () => {
  assert.deepEqual(closeCoastlines('8,4 12,4 12,6 8,6 8,4'), [
    'sea 10,6 8,6 8,4 10,4 10,0 0,0 0,10 10,10',
  ]);
});

test('a city with no coastline has no sea', () => {
  assert.deepEqual(closeCoastlines(), []);
});
