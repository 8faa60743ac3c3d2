import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPolyline } from '@ochava/contract';

import {
  buildTestStreetGraph,
  createTestElement,
  offsetCoordinate,
} from '../../../server/test/osm-fixtures.ts';
import { createStreet, findRoute, parsePoint } from '../../test/find-test-route.ts';
import type { StreetRoute } from './street-route.ts';
import { StreetRouter } from './street-router.ts';

/** Creates a block of 1,000 by 100 m whose south-west corner is at 0,0. */
function createBlock(tagsByName: Record<string, Record<string, string>> = {}) {
  return [
    createStreet('South', '0,0 1000,0', tagsByName.South),
    createStreet('North', '0,100 1000,100', tagsByName.North),
    createStreet('West', '0,0 0,100', tagsByName.West),
    createStreet('East', '1000,0 1000,100', tagsByName.East),
  ];
}

function formatSteps({ steps }: StreetRoute) {
  return steps.map((step) => `${step.maneuver} ${step.streetName} ${step.distanceM}`).join(', ');
}

const AROUND_THE_BLOCK_WESTWARD = 'depart East 100, left North 1000, left West 100';
const AROUND_THE_BLOCK_EASTWARD = 'depart West 100, right North 1000, right East 100';

test('a bike route detours around a street with an opposing oneway=yes', () => {
  const route = findRoute(createBlock({ South: { oneway: 'yes' } }), 'bike', '1000,0', '0,0');

  assert.equal(formatSteps(route), AROUND_THE_BLOCK_WESTWARD);
});

test('a bike route runs against oneway=yes if the street has oneway:bicycle=no', () => {
  const block = createBlock({ South: { oneway: 'yes', 'oneway:bicycle': 'no' } });

  assert.equal(formatSteps(findRoute(block, 'bike', '1000,0', '0,0')), 'depart South 1000');
});

test('a bike route runs against oneway=yes if the street has a two-way cycleway', () => {
  const block = createBlock({
    South: { oneway: 'yes', 'cycleway:left': 'track', 'cycleway:left:oneway': 'no' },
  });

  assert.equal(formatSteps(findRoute(block, 'bike', '1000,0', '0,0')), 'depart South 1000');
});

test('a walk ignores oneway=yes', () => {
  const route = findRoute(createBlock({ South: { oneway: 'yes' } }), 'walk', '1000,0', '0,0');

  assert.equal(formatSteps(route), 'depart South 1000');
});

test('a bus circles the block to reach a point behind it on a one-way edge', () => {
  const route = findRoute(createBlock({ South: { oneway: 'yes' } }), 'bus', '600,0', '400,0');

  assert.equal(route.distanceM, 2000);
});

test('a bus avoids a pedestrian street', () => {
  const block = createBlock({ South: { highway: 'pedestrian' } });

  assert.equal(formatSteps(findRoute(block, 'bus', '0,0', '1000,0')), AROUND_THE_BLOCK_EASTWARD);
});

test('a bike takes a small detour to ride on a protected path', () => {
  const block = createBlock({ North: { cycleway: 'track' } });

  assert.equal(formatSteps(findRoute(block, 'bike', '0,0', '1000,0')), AROUND_THE_BLOCK_EASTWARD);
});

for (const [preferred, other] of [
  [{ cycleway: 'track' }, { cycleway: 'lane' }],
  [{ highway: 'primary', cycleway: 'lane' }, { highway: 'residential' }],
  [{ highway: 'residential' }, { highway: 'primary' }],
  [{ surface: 'asphalt' }, { surface: 'dirt' }],
]) {
  test(`a bike prefers ${JSON.stringify(preferred)} to ${JSON.stringify(other)}`, () => {
    const block = createBlock({ North: preferred, South: other });

    assert.match(formatSteps(findRoute(block, 'bike', '0,45', '1000,45')), /North/);
  });
}

test('a bike route is never over 25% longer than the shortest one', () => {
  const streets = [
    createStreet('Avenue', '0,0 1000,0', { highway: 'primary' }),
    createStreet('Greenway', '0,0 0,150 1000,150 1000,0', { highway: 'cycleway' }),
  ];

  assert.equal(formatSteps(findRoute(streets, 'bike', '0,0', '1000,0')), 'depart Avenue 1000');
});

test('bikePathRatio is the share of the distance on bike paths', () => {
  const route = findRoute(
    createBlock({ South: { cycleway: 'lane' } }),
    'bike',
    '700,0',
    '1000,100',
  );

  assert.equal(route.bikePathRatio.toFixed(2), '0.75');
});

test('bikePathRatio excludes a lane that serves the other direction', () => {
  const block = createBlock({ South: { 'cycleway:right': 'lane' } });

  assert.equal(findRoute(block, 'bike', '900,0', '100,0').bikePathRatio, 0);
});

test('a walk starts and ends at the requested points', () => {
  const { geometry } = findRoute(createBlock(), 'walk', '100,-30', '300,-20');

  assert.deepEqual(
    [geometry[0], geometry.at(-1)],
    [offsetCoordinate(100, -30), offsetCoordinate(300, -20)],
  );
  assert.equal(Math.round(createPolyline(geometry).lengthM), 250);
});

test('the distance, duration and steps of a walk include the offsets from the street', () => {
  const route = findRoute(createBlock(), 'walk', '100,-30', '300,-30');

  assert.deepEqual([route.distanceM, route.durationS], [260, 200]);
  assert.equal(formatSteps(route), 'depart South 260');
});

test('a bus route stays on the street', () => {
  assert.equal(findRoute(createBlock(), 'bus', '100,-30', '300,-30').distanceM, 200);
});

test('a route between equal points has no steps', () => {
  const route = findRoute(createBlock(), 'walk', '100,0', '100,0');

  assert.deepEqual([route.distanceM, route.steps], [0, []]);
});

test('a 10 m section of a staggered junction produces no step', () => {
  const streets = [
    createStreet('Main', '0,0 200,0'),
    createStreet('Cross', '200,0 200,10'),
    createStreet('Main', '200,10 400,10'),
  ];

  assert.equal(formatSteps(findRoute(streets, 'walk', '0,0', '400,10')), 'depart Main 410');
});

test('a step on an unnamed sidewalk names the road beside it', () => {
  const streets = [
    createStreet('Main', '0,0 300,0', { foot: 'no' }),
    createTestElement('0,10 300,10', { highway: 'footway' }),
  ];

  assert.equal(formatSteps(findRoute(streets, 'walk', '0,10', '300,10')), 'depart Main 300');
});

for (const profile of ['walk', 'stepFree']) {
  test(`snapToWalkEdge equals snapPoint for the ${profile} profile`, () => {
    const router = new StreetRouter(buildTestStreetGraph(createBlock()));
    const point = parsePoint('300,20');
    const { edge } = router.snapPoint(point, 'walk');

    assert.deepEqual(router.snapToWalkEdge(point, profile, edge), router.snapPoint(point, profile));
  });
}

test('snapPoint ignores a nearer street that is disconnected from the main component', () => {
  const island = createStreet('Island', '400,-60 600,-60');
  const router = new StreetRouter(buildTestStreetGraph([island, ...createBlock()]));

  assert.equal(Math.round(router.snapPoint(parsePoint('500,-70'), 'walk').offsetM), 70);
});

test('a point beyond maxOffsetM does not snap', () => {
  const router = new StreetRouter(buildTestStreetGraph(createBlock()));

  assert.equal(router.snapPoint(parsePoint('500,-101'), 'walk', 100), null);
});

function findTargetDistances(query: { maxDistanceM: number; direction?: 'backward' }) {
  const router = new StreetRouter(buildTestStreetGraph(createBlock({ South: { oneway: 'yes' } })));
  const targets = router.indexTargets(
    ['400,0', '550,0', '500,100', '0,9000'].map(parsePoint),
    'bike',
  );
  return router
    .findReachableTargets({
      origin: router.snapPoint(parsePoint('500,0'), 'bike'),
      targets,
      ...query,
    })
    .map(({ targetIndex, distanceM }) => `${targetIndex}: ${distanceM}`);
}

test('reachable targets are measured along streets, nearest first', () => {
  assert.deepEqual(findTargetDistances({ maxDistanceM: 2000 }), ['1: 50', '2: 1100']);
});

test('a backward search measures travel from each target to the origin', () => {
  assert.deepEqual(findTargetDistances({ maxDistanceM: 2000, direction: 'backward' }), [
    '0: 100',
    '2: 1100',
  ]);
});

test("a target on the origin's edge is reachable when no junction is in range", () => {
  assert.deepEqual(findTargetDistances({ maxDistanceM: 60 }), ['1: 50']);
});
