import assert from 'node:assert/strict';
import { test } from 'node:test';

import { StreetRouter } from '@ochava/engine/streets/street-router.ts';

import { createStreet, findRoute, parsePoint } from '../../../../engine/test/find-test-route.ts';
import { buildTestStreetGraph, createTestElement } from '../../../test/osm-fixtures.ts';

/** A crossroads at 0,0 with one block to its north-east. */
const CROSSROADS = [
  createStreet('South', '0,-100 0,0'),
  createStreet('North', '0,0 0,80'),
  createStreet('West', '0,0 -100,0'),
  createStreet('East', '0,0 80,0'),
  createStreet('Block', '0,80 80,80 80,0'),
];
const DIRECT_M = 100;
const U_TURN_AT_NEXT_JUNCTION_M = 260;
const AROUND_THE_BLOCK_M = 420;

function restrictCrossroads(wayNames: string[], tags) {
  const relation = { ...createTestElement('0,0', { type: 'restriction', ...tags }), wayNames };
  return [...CROSSROADS, relation];
}

function measureLeftTurn(elements, profile) {
  return findRoute(elements, profile, '0,-50', '-50,0').distanceM;
}

for (const [tags, profile, expectedM] of [
  [{ restriction: 'no_left_turn' }, 'bike', U_TURN_AT_NEXT_JUNCTION_M],
  [{ restriction: 'no_left_turn' }, 'bus', AROUND_THE_BLOCK_M],
  [{ restriction: 'no_left_turn' }, 'walk', DIRECT_M],
  [{ restriction: 'no_left_turn', except: 'psv;bicycle' }, 'bike', DIRECT_M],
  [{ restriction: 'no_left_turn', except: 'psv' }, 'bus', DIRECT_M],
  [{ 'restriction:bus': 'no_left_turn' }, 'bus', AROUND_THE_BLOCK_M],
  [{ 'restriction:bus': 'no_left_turn' }, 'bike', DIRECT_M],
  [{ restriction: 'no_left_turn', type: 'restriction:hgv' }, 'bus', DIRECT_M],
  [{ restriction: 'no_left_turn_on_red' }, 'bus', DIRECT_M],
  [{ 'restriction:conditional': 'no_left_turn @ (07:00-09:00)' }, 'bus', AROUND_THE_BLOCK_M],
]) {
  test(`a ${profile} route past ${JSON.stringify(tags)} is ${expectedM} m long`, () => {
    assert.equal(measureLeftTurn(restrictCrossroads(['South', 'West'], tags), profile), expectedM);
  });
}

test('only_straight_on forbids the left turn', () => {
  const elements = restrictCrossroads(['South', 'North'], { restriction: 'only_straight_on' });

  assert.equal(measureLeftTurn(elements, 'bus'), AROUND_THE_BLOCK_M);
});

test('a restriction does not apply to the opposite direction', () => {
  const elements = restrictCrossroads(['West', 'South'], { restriction: 'no_right_turn' });

  assert.equal(measureLeftTurn(elements, 'bus'), DIRECT_M);
});

test('a backward search obeys a restriction', () => {
  const elements = restrictCrossroads(['South', 'West'], { restriction: 'no_left_turn' });
  const router = new StreetRouter(buildTestStreetGraph(elements));

  const [reached] = router.findReachableTargets({
    origin: router.snapPoint(parsePoint('-50,0'), 'bike'),
    targets: router.indexTargets([parsePoint('0,-50')], 'bike'),
    maxDistanceM: 1000,
    direction: 'backward',
  });

  assert.equal(reached.distanceM, U_TURN_AT_NEXT_JUNCTION_M);
});

const VIA_WAY_RESTRICTION = {
  tags: { type: 'restriction', restriction: 'no_right_turn' },
  coordinates: [],
  wayNames: ['South', 'North', 'Block'],
};

test('a restriction with a via way forbids the whole sequence', () => {
  const route = findRoute([...CROSSROADS, VIA_WAY_RESTRICTION], 'bus', '0,-50', '20,80');

  assert.equal(route.distanceM, 270);
});

test('a restriction with a via way does not apply to traffic from another way', () => {
  const route = findRoute([...CROSSROADS, VIA_WAY_RESTRICTION], 'bus', '-50,0', '20,80');

  assert.equal(route.distanceM, 150);
});
