import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStreet, findRoute } from '../../../../engine/test/find-test-route.ts';
import { createTestElement } from '../../../test/osm-fixtures.ts';

const DIRECT_M = 200;
const DETOUR_M = 600;
const BYPASS = createStreet('Bypass', '0,0 0,200 200,200 200,0');

function createShortcut(wayTags, nodeTags = {}) {
  const shortcut = createStreet('Shortcut', '0,0 100,0 200,0', wayTags);
  return [BYPASS, shortcut, createTestElement('100,0', nodeTags)];
}

for (const [tags, profile, expectedM] of [
  [{ barrier: 'gate' }, 'walk', DIRECT_M],
  [{ barrier: 'gate', access: 'private', locked: 'yes' }, 'walk', DETOUR_M],
  [{ barrier: 'gate', access: 'private' }, 'bike', DETOUR_M],
  [{ barrier: 'gate', locked: 'yes' }, 'walk', DETOUR_M],
  [{ barrier: 'gate', access: 'private', foot: 'yes' }, 'walk', DIRECT_M],
  [{ barrier: 'fence' }, 'walk', DETOUR_M],
  [{ barrier: 'bollard' }, 'bike', DIRECT_M],
  [{ barrier: 'bollard' }, 'bus', DETOUR_M],
  [{ barrier: 'bollard', psv: 'yes' }, 'bus', DIRECT_M],
  [{ barrier: 'stile' }, 'walk', DIRECT_M],
  [{ barrier: 'stile', foot: 'yes' }, 'stepFree', DETOUR_M],
  [{ highway: 'crossing', kerb: 'raised' }, 'stepFree', DIRECT_M],
]) {
  test(`a ${profile} route past a road node ${JSON.stringify(tags)} is ${expectedM} m long`, () => {
    assert.equal(findRoute(createShortcut({}, tags), profile, '0,0', '200,0').distanceM, expectedM);
  });
}

for (const [wayTags, nodeTags, expectedM] of [
  [{ highway: 'steps' }, {}, DETOUR_M],
  [{ highway: 'steps', conveying: 'forward', foot: 'designated' }, {}, DETOUR_M],
  [{ wheelchair: 'no' }, {}, DETOUR_M],
  [{ incline: '-9%' }, {}, DETOUR_M],
  [{ incline: '5°' }, {}, DETOUR_M],
  [{ incline: '8%' }, {}, DIRECT_M],
  [{ incline: 'up' }, {}, DIRECT_M],
  [{}, { barrier: 'kerb', kerb: 'raised' }, DETOUR_M],
  [{}, { barrier: 'kerb', 'kerb:height': '12 cm' }, DETOUR_M],
  [{}, { barrier: 'kerb', kerb: 'lowered' }, DIRECT_M],
  [{}, { highway: 'crossing', wheelchair: 'no' }, DETOUR_M],
]) {
  test(`a step-free route past a footway ${JSON.stringify([wayTags, nodeTags])} is ${expectedM} m long`, () => {
    const elements = createShortcut({ highway: 'footway', ...wayTags }, nodeTags);

    assert.equal(findRoute(elements, 'stepFree', '0,0', '200,0').distanceM, expectedM);
  });
}

test('the street in front of a locked gate stays reachable', () => {
  const elements = createShortcut({}, { barrier: 'gate', locked: 'yes' });

  assert.equal(findRoute(elements, 'walk', '0,0', '95,0').distanceM, 95);
});

test('a private gate where a driveway meets a road does not close the road', () => {
  const elements = [
    ...createShortcut({}, { barrier: 'gate', access: 'private' }),
    createStreet('Driveway', '100,0 100,-50', { highway: 'service' }),
  ];

  assert.equal(findRoute(elements, 'bus', '0,0', '200,0').distanceM, DIRECT_M);
});

for (const stairsTags of [{}, { access: 'private' }]) {
  test(`a step-free route does not start with a straight line down stairs ${JSON.stringify(stairsTags)}`, () => {
    const elements = [
      createStreet('Street', '0,0 100,0 200,0'),
      createStreet('Stairs', '100,0 100,6', { highway: 'steps', ...stairsTags }),
    ];

    assert.equal(findRoute(elements, 'stepFree', '100,7', '200,0'), null);
  });
}

test('a step-free route starts on the street for a point beside an isolated landing', () => {
  const elements = [
    createStreet('Street', '0,0 100,0 150,0 200,0'),
    createStreet('Lane', '150,0 150,-50'),
    createStreet('Stairs', '100,0 100,6', { highway: 'steps' }),
    createStreet('Landing', '100,6 110,6', { highway: 'footway' }),
  ];

  assert.equal(findRoute(elements, 'stepFree', '110,4', '200,0').distanceM, 94);
});
