import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateDistanceMeters } from '@ochava/contract';

import { createBusNetwork } from './bus-network.ts';
import { DEMO_CITY, DEMO_LINE_ID, DEMO_STOP_ID } from './city-profile.ts';
import { getCurbPoint } from './curbside.ts';
import { findMinimum, getCyclicItem } from './geometry.ts';
import { createOsmFeatures } from './osm-features.ts';
import { encodeOsmPbf } from './osm-pbf.ts';
import { createStreetNetwork, type Edge } from './street-network.ts';

const network = createStreetNetwork();
const { patterns, stopsByEdge } = createBusNetwork(network);

function isBikePath({ street }: Edge) {
  return street.tags.highway === 'cycleway' || 'cycleway' in street.tags;
}

/** Returns the names of the streets in `edges` that are unreachable from the first edge. */
function findDisconnectedStreetNames(edges: readonly Edge[]) {
  const edgesByNode = Map.groupBy(edges, ({ from }) => from);
  const reachedNodes = new Set([getCyclicItem(edges, 0).from]);
  for (const node of reachedNodes) edgesByNode.get(node)?.forEach(({ to }) => reachedNodes.add(to));
  const disconnectedEdges = edges.filter(({ from }) => !reachedNodes.has(from));
  return [...new Set(disconnectedEdges.map(({ street }) => street.tags.name))];
}

test('all streets are connected', () => {
  assert.deepEqual(findDisconnectedStreetNames(network.edges), []);
});

test('all bike paths are connected to each other', () => {
  assert.deepEqual(findDisconnectedStreetNames(network.edges.filter(isBikePath)), []);
});

test('no bus drives against a one-way street', () => {
  const oneWayEdges = patterns
    .flatMap(({ edges }) => edges)
    .filter(({ street }) => street.tags.oneway === 'yes');

  assert.deepEqual(new Set(oneWayEdges.map(({ isForward }) => isForward)), new Set([true]));
});

test('at least 20 lines run in each direction', () => {
  for (const directionId of [0, 1]) {
    assert.ok(patterns.filter((pattern) => pattern.directionId === directionId).length >= 20);
  }
});

test('at least 500 stops have distinct numbers', () => {
  const stopIds = new Set(stopsByEdge.values().map(({ id }) => id));

  assert.equal(stopIds.size, stopsByEdge.size);
  assert.ok(stopIds.size >= 500);
});

test('line 120 and several others serve stop 4512', () => {
  const lineIds = patterns
    .filter(({ edges }) => edges.some((edge) => stopsByEdge.get(edge)?.id === DEMO_STOP_ID))
    .map(({ line }) => line.id);

  assert.ok(lineIds.includes(DEMO_LINE_ID) && lineIds.length >= 4, lineIds.join());
});

test('stop 4512 is the nearest one to the center', () => {
  const [, nearestStop] = findMinimum([...stopsByEdge], ([edge, { alongM }]) =>
    calculateDistanceMeters(getCurbPoint(edge, alongM), DEMO_CITY.center),
  );

  assert.equal(nearestStop.id, DEMO_STOP_ID);
});

test('two runs generate a byte-identical OSM file', () => {
  const firstFile = encodeOsmPbf(createOsmFeatures(network));
  const secondFile = encodeOsmPbf(createOsmFeatures(createStreetNetwork()));

  assert.equal(Buffer.compare(firstFile, secondFile), 0);
});
