import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FORBIDDEN } from '@ochava/engine/streets/street-graph.ts';
import * as fc from 'fast-check';

import { getBikeFacilities } from './bike-facilities.ts';
import { getWayAccess, getWayDirections } from './way-access.ts';
import { getWayPenalties } from './way-penalties.ts';

function parseTags(text: string) {
  return Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));
}

for (const [tags, profile, expectedAccess] of [
  ['highway=motorway', 'walk', 'denied'],
  ['highway=motorway access=yes', 'bike', 'denied'],
  ['highway=motorway', 'bus', 'allowed'],
  ['highway=trunk motorroad=yes', 'bike', 'denied'],
  ['highway=footway', 'bike', 'denied'],
  ['highway=footway bicycle=yes', 'bike', 'allowed'],
  ['highway=residential bicycle=dismount', 'bike', 'denied'],
  ['highway=primary bicycle=use_sidepath', 'bike', 'denied'],
  ['highway=primary foot=use_sidepath', 'walk', 'restricted'],
  ['highway=residential access=private', 'walk', 'denied'],
  ['highway=residential access=private foot=yes', 'walk', 'allowed'],
  ['highway=residential access=destination', 'bike', 'restricted'],
  ['highway=residential vehicle=no', 'bike', 'denied'],
  ['highway=residential motor_vehicle=no', 'bus', 'denied'],
  ['highway=residential motor_vehicle=no psv=yes', 'bus', 'allowed'],
  ['highway=service access=bus', 'bus', 'allowed'],
  ['highway=service access=bus', 'bike', 'denied'],
  ['highway=construction foot=yes', 'walk', 'denied'],
] as const) {
  test(`${tags} is ${expectedAccess} for the ${profile} profile`, () => {
    assert.equal(getWayAccess(parseTags(tags), profile), expectedAccess);
  });
}

for (const [tags, profile, forward, backward] of [
  ['oneway=-1', 'bike', false, true],
  ['junction=roundabout', 'bike', true, false],
  ['oneway=yes cycleway=opposite_lane', 'bike', true, true],
  ['oneway=yes cycleway=opposite_lane', 'bus', true, false],
  ['oneway=yes cycleway:left=separate cycleway:left:oneway=no', 'bike', true, false],
  ['oneway=no oneway:bicycle=yes', 'bike', true, false],
  ['oneway=yes oneway:bus=no', 'bus', true, true],
  ['oneway=reversible', 'bus', false, false],
] as const) {
  test(`${tags} lets a ${profile} go forward: ${forward}, backward: ${backward}`, () => {
    assert.deepEqual(getWayDirections(parseTags(tags), profile), { forward, backward });
  });
}

for (const [tags, forward, backward] of [
  ['highway=cycleway', 'protected', 'protected'],
  ['highway=cycleway oneway=yes', 'protected', undefined],
  ['highway=cycleway access=private', undefined, undefined],
  ['highway=path bicycle=designated', 'protected', 'protected'],
  ['highway=footway bicycle=designated', 'shared', 'shared'],
  ['highway=primary cycleway=lane', 'lane', 'lane'],
  ['highway=primary cycleway:right=track cycleway:left=shared_lane', 'protected', 'shared'],
  ['highway=primary oneway=yes cycleway:left=lane', 'lane', undefined],
  ['highway=primary oneway=yes cycleway:left=opposite_lane', undefined, 'lane'],
  ['highway=primary cycleway=separate', undefined, undefined],
  ['highway=residential cyclestreet=yes', 'shared', 'shared'],
] as const) {
  test(`${tags} has the bike path kinds ${forward} and ${backward}`, () => {
    assert.deepEqual(getBikeFacilities(parseTags(tags), 'right'), { forward, backward });
  });
}

test('for any tags, a bike may ride in each direction that has a bike path', async () => {
  const onewayArbitrary = fc.constantFrom('yes', 'no', '-1', 'reversible', 'constructor');
  const cyclewayArbitrary = fc.constantFrom('lane', 'track', 'opposite_lane', 'no', '');
  const accessArbitrary = fc.constantFrom('yes', 'no', 'designated', 'destination', 'unknown');
  const tagsArbitrary = fc.record(
    {
      highway: fc.constantFrom('primary', 'cycleway', 'footway', 'steps', 'motorway', 'toString'),
      oneway: onewayArbitrary,
      'oneway:bicycle': onewayArbitrary,
      'cycleway:left:oneway': onewayArbitrary,
      cycleway: cyclewayArbitrary,
      'cycleway:left': cyclewayArbitrary,
      access: accessArbitrary,
      bicycle: accessArbitrary,
    },
    { requiredKeys: ['highway'] },
  );

  const property = fc.property(tagsArbitrary, (tags) => {
    const facilities = getBikeFacilities(tags, 'right');
    const [forwardPenalty, backwardPenalty] = getWayPenalties(tags, 'bike', facilities);
    assert.ok(!facilities.forward || forwardPenalty < FORBIDDEN);
    assert.ok(!facilities.backward || backwardPenalty < FORBIDDEN);
  });
  await fc.assert(property, { seed: 3, numRuns: 2000 });
});
