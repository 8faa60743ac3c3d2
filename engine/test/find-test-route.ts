import { type Point, toPoint } from '@ochava/contract';

import {
  buildTestStreetGraph,
  createTestElement,
  type TestElement,
} from '../../server/test/osm-fixtures.ts';
import type { StreetProfile } from '../src/streets/street-profiles.ts';
import type { StreetRoute } from '../src/streets/street-route.ts';
import { StreetRouter } from '../src/streets/street-router.ts';

export function createStreet(name: string, positions: string, tags = {}): TestElement {
  return createTestElement(positions, { highway: 'residential', name, ...tags });
}

export function parsePoint(position: string): Point {
  return toPoint(createTestElement(position, {}).coordinates[0] ?? [NaN, NaN]);
}

/** Returns null if an endpoint has no usable street, or if no route connects them. */
export function findRoute(
  elements: readonly TestElement[],
  profile: StreetProfile,
  fromPosition: string,
  toPosition: string,
): StreetRoute | null {
  const router = new StreetRouter(buildTestStreetGraph(elements));
  const from = router.snapPoint(parsePoint(fromPosition), profile);
  const to = router.snapPoint(parsePoint(toPosition), profile);
  return from && to && router.findRoute({ from, to });
}
