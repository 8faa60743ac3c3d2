import assert from 'node:assert/strict';
import { test } from 'node:test';

import { METERS_PER_LATITUDE_DEGREE } from '@ochava/contract';

import {
  createTestElement,
  importTestElements,
  type TestElement,
} from '../../../test/osm-fixtures.ts';

const GREENWAY = { highway: 'cycleway', name: 'Greenway' };
const ONE_WAY_LANE = { highway: 'primary', name: 'Main', oneway: 'yes', cycleway: 'lane' };

function listPaths(elements: TestElement[], countryCode?: string) {
  return importTestElements(elements, countryCode).bikePaths.map((path) => {
    const positions = path.geometry.map((coordinate) =>
      coordinate.toReversed().map((degrees) => Math.round(degrees * METERS_PER_LATITUDE_DEGREE)),
    );
    return `${path.name} ${path.kind} ${path.isOneWay ? 'one-way' : 'two-way'} ${positions.join(' ')}`;
  });
}

test('joins two-way ways in any order and orientation', () => {
  const paths = listPaths([
    createTestElement('100,0 200,0', GREENWAY),
    createTestElement('300,0 200,0', GREENWAY),
    createTestElement('0,0 100,0', GREENWAY),
  ]);

  assert.deepEqual(paths, ['Greenway protected two-way 0,0 100,0 200,0 300,0']);
});

test('the geometry of a one-way path follows the direction of travel', () => {
  const paths = listPaths([
    createTestElement('200,0 100,0', { ...ONE_WAY_LANE, oneway: '-1' }),
    createTestElement('0,0 100,0', ONE_WAY_LANE),
  ]);

  assert.deepEqual(paths, ['Main lane one-way 0,0 100,0 200,0']);
});

test('does not join one-way ways that end at the same node', () => {
  const paths = listPaths([
    createTestElement('0,0 100,0', ONE_WAY_LANE),
    createTestElement('200,0 100,0', ONE_WAY_LANE),
  ]);

  assert.equal(paths.length, 2);
});

test('starts a new path where the kind changes', () => {
  const paths = listPaths([
    createTestElement('0,0 100,0', ONE_WAY_LANE),
    createTestElement('100,0 200,0', { ...ONE_WAY_LANE, cycleway: 'track' }),
  ]);

  assert.deepEqual(paths, ['Main lane one-way 0,0 100,0', 'Main protected one-way 100,0 200,0']);
});

test('joins the straightest way at a fork', () => {
  const paths = listPaths([
    createTestElement('0,0 100,0', GREENWAY),
    createTestElement('100,0 100,100', GREENWAY),
    createTestElement('100,0 200,0', GREENWAY),
  ]);

  assert.equal(paths[0], 'Greenway protected two-way 0,0 100,0 200,0');
});

test('an unnamed cycleway takes the name of the road beside it', () => {
  const paths = listPaths([
    createTestElement('0,0 200,0', { highway: 'primary', name: 'Main' }),
    createTestElement('100,-50 100,50', { highway: 'primary', name: 'Cross' }),
    createTestElement('0,12 200,12', { highway: 'cycleway' }),
  ]);

  assert.deepEqual(paths, ['Main protected two-way 0,12 200,12']);
});

test('a lane on the left of a two-way street runs forward where traffic keeps left', () => {
  const street = createTestElement('0,0 100,0', { highway: 'primary', 'cycleway:left': 'lane' });

  assert.deepEqual(listPaths([street], 'GB'), ['null lane one-way 0,0 100,0']);
  assert.deepEqual(listPaths([street], 'FR'), ['null lane one-way 100,0 0,0']);
});
