import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStreet, findRoute } from '../../../../engine/test/find-test-route.ts';
import { createTestElement } from '../../../test/osm-fixtures.ts';

const SQUARE = '0,0 400,0 400,300 0,300 0,0';

function measureWalk(outline: string, tags) {
  const elements = [
    createStreet('West', '-100,0 0,0'),
    createStreet('East', '400,300 500,300'),
    createTestElement(outline, { highway: 'pedestrian', ...tags }),
  ];
  return findRoute(elements, 'walk', '0,0', '400,300').distanceM;
}

test('a walk crosses a pedestrian area in a straight line', () => {
  assert.equal(measureWalk(SQUARE, { area: 'yes' }), 500);
});

test('a walk crosses a pedestrian multipolygon in a straight line', () => {
  assert.equal(measureWalk(SQUARE, { type: 'multipolygon' }), 500);
});

test('a walk follows a closed pedestrian street that is no area', () => {
  assert.equal(measureWalk(SQUARE, {}), 700);
});

test('a walk does not leave an L-shaped area', () => {
  assert.equal(measureWalk('0,0 400,0 400,300 380,300 380,20 0,20 0,0', { area: 'yes' }), 700);
});
