import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPolyline, toPoint } from '@ochava/contract';
import * as fc from 'fast-check';

import { buildTestStreetGraph, offsetCoordinate } from '../../../server/test/osm-fixtures.ts';
import { StreetRouter } from './street-router.ts';

const GRID_SIZE = 5;
const BLOCK_LENGTH_M = 100;
const NODES = Array.from({ length: GRID_SIZE ** 2 }, (_, node) => node);
const LINKS = NODES.flatMap((node) => [
  ...(node % GRID_SIZE < GRID_SIZE - 1 ? [[node, node + 1]] : []),
  ...(node + GRID_SIZE < NODES.length ? [[node, node + GRID_SIZE]] : []),
]);

const nodeArbitrary = fc.constantFrom(...NODES);
const gridArbitrary = fc.array(
  fc.record({
    highway: fc.constantFrom('residential', 'primary', 'cycleway'),
    oneway: fc.constantFrom('no', 'no', 'yes', '-1'),
  }),
  { minLength: LINKS.length, maxLength: LINKS.length },
);

function getNodeCoordinate(node: number) {
  return offsetCoordinate(
    (node % GRID_SIZE) * BLOCK_LENGTH_M,
    Math.floor(node / GRID_SIZE) * BLOCK_LENGTH_M,
  );
}

/** Runs a breadth-first search over `LINKS` that shares no code with the router. */
function findReferenceDistanceM(grid: { oneway: string }[], fromNode: number, toNode: number) {
  const distancesM = new Map([[fromNode, 0]]);
  for (const [node, distanceM] of distancesM) {
    LINKS.forEach(([start, end], index) => {
      const { oneway } = grid[index];
      const isLegal = (start === node && oneway !== '-1') || (end === node && oneway !== 'yes');
      const neighbor = start === node ? end : start;
      if (isLegal && !distancesM.has(neighbor)) {
        distancesM.set(neighbor, distanceM + BLOCK_LENGTH_M);
      }
    });
  }
  return distancesM.get(toNode);
}

async function assertForRandomTrips(assertTrip) {
  const property = fc.property(gridArbitrary, nodeArbitrary, nodeArbitrary, (grid, ...nodes) => {
    const router = new StreetRouter(
      buildTestStreetGraph(
        LINKS.map((link, index) => ({
          tags: grid[index],
          coordinates: link.map(getNodeCoordinate),
        })),
      ),
    );
    const [from, to] = nodes.map((node) =>
      router.snapPoint(toPoint(getNodeCoordinate(node)), 'bike', 1),
    );
    fc.pre(from !== null && to !== null);
    assertTrip({ router, from, to, shortestM: findReferenceDistanceM(grid, ...nodes) });
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
}

test('findShortestRoute returns the same distance as a reference search', async () => {
  await assertForRandomTrips(({ router, from, to, shortestM }) => {
    assert.equal(router.findShortestRoute({ from, to }).distanceM, shortestM);
  });
});

test('hasPathWithin is true only if the reference distance is within maxDistanceM', async () => {
  await assertForRandomTrips(({ router, from, to, shortestM }) => {
    const results = [-1, 1].map((marginM) =>
      router.hasPathWithin({ from, to }, shortestM + marginM),
    );
    assert.deepEqual(results, [false, true]);
  });
});

test('the preferred route is at most 25% longer than that of a reference search', async () => {
  await assertForRandomTrips(({ router, from, to, shortestM }) => {
    const { distanceM } = router.findRoute({ from, to });
    assert.ok(distanceM >= shortestM && distanceM <= shortestM * 1.25);
  });
});

test("a route's geometry has the length distanceM", async () => {
  await assertForRandomTrips(({ router, from, to }) => {
    const { distanceM, geometry } = router.findRoute({ from, to });
    assert.equal(Math.round(createPolyline(geometry).lengthM), distanceM);
  });
});

test("a route's step distances sum to distanceM", async () => {
  await assertForRandomTrips(({ router, from, to }) => {
    const { distanceM, steps } = router.findRoute({ from, to });
    assert.equal(
      steps.reduce((totalM, step) => totalM + step.distanceM, 0),
      distanceM,
    );
  });
});
