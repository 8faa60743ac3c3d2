import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toCoordinate } from '@ochava/contract';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';

import { buildTestStreetGraph } from '../../server/test/osm-fixtures.ts';
import { createFootbridgeFeatures } from './footbridge.ts';
import { createOsmFeatures } from './osm-features.ts';
import { toGeographicPoint } from './projection.ts';
import { createStreetNetwork } from './street-network.ts';

const network = createStreetNetwork();
const highways = createOsmFeatures(network)
  .filter(({ tags }) => 'highway' in tags)
  .map(({ tags, path }) => ({ tags, coordinates: path.map(toGeographicPoint).map(toCoordinate) }));
const router = new StreetRouter(buildTestStreetGraph(highways));
const footbridgePath = createFootbridgeFeatures(network).flatMap(({ path }) => path);

function listStepsAcrossRiver(profile) {
  const [from, to] = [footbridgePath[0], footbridgePath.at(-1)].map((position) =>
    router.snapPoint(toGeographicPoint(position), profile),
  );
  return router.findRoute({ from, to }).steps;
}

test('a walk across the river takes both stairs of Heron Footbridge', () => {
  assert.deepEqual(
    listStepsAcrossRiver('walk').map(({ hasStairs }) => hasStairs),
    [true, undefined, true],
  );
});

test('a step-free walk across the river avoids Heron Footbridge', () => {
  const streetNames = listStepsAcrossRiver('stepFree').map(({ streetName }) => streetName);

  assert.ok(!streetNames.includes('Heron Footbridge'), streetNames.join());
});
