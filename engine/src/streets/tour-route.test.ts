import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toCoordinate } from '@ochava/contract';

import { buildTestStreetGraph } from '../../../server/test/osm-fixtures.ts';
import { createStreet, parsePoint } from '../../test/find-test-route.ts';
import { findTourRoute, type TourPath } from './tour-route.ts';

const graph = buildTestStreetGraph([
  createStreet('South', '0,0 300,0 600,0', { oneway: 'yes' }),
  createStreet('North', '0,200 300,200 600,200'),
  createStreet('West', '0,0 0,200'),
  createStreet('Middle', '300,0 300,200'),
  createStreet('East', '600,0 600,200'),
]);

function routeTour(positions: string[], fields: Partial<TourPath> = {}) {
  const points = positions.map((position) => toCoordinate(parsePoint(position)));
  return findTourRoute(graph, { points, pointNames: [], ...fields });
}

/** A trace of 31 points: up West, then along North. */
const TRACE = [
  ...Array.from({ length: 10 }, (_, index) => `0,${index * 20}`),
  ...Array.from({ length: 21 }, (_, index) => `${index * 30},200`),
];

test('a leg has the length of the streets, not of the straight line', () => {
  assert.deepEqual(
    routeTour(['0,0', '300,200', '600,200'])?.legs.map(({ distanceM }) => distanceM),
    [500, 300],
  );
});

test('a bike tour obeys one-way streets', () => {
  assert.equal(routeTour(['600,0', '300,0'], { mode: 'bike' })?.legs[0]?.distanceM, 700);
});

test('a traced path is one leg with a turn at its corner', () => {
  assert.deepEqual(
    routeTour(TRACE)?.legs.map(({ steps }) =>
      steps.map((step) => `${step.maneuver} ${step.streetName} ${step.distanceM}`),
    ),
    [['depart West 200', 'right North 600']],
  );
});

test('a point of a traced path that has a text ends a leg', () => {
  const pointTexts = TRACE.map((position) => (position === '300,200' ? 'The fountain' : ''));

  assert.equal(routeTour(TRACE, { pointTexts })?.legs.length, 2);
});

test('a point that repeats the previous one has a leg of length 0', () => {
  assert.equal(routeTour(['100,0', '100,0'])?.legs[0]?.distanceM, 0);
});

test('a tour with a point far from every street has no route', () => {
  assert.equal(routeTour(['0,0', '0,2000']), undefined);
});

test('the cover has one line per street', () => {
  assert.deepEqual(
    routeTour(['0,0', '600,200'])?.streets.map((street) => street.length),
    [2, 2, 2, 2, 2],
  );
});
