import { findMinimum, getCyclicItem, translatePosition, type Vector } from './geometry.ts';
import type { OsmFeature } from './osm-pbf.ts';
import { toClosedPath } from './polygons.ts';
import type { StreetNetwork } from './street-network.ts';

/** The approach road leaves the street grid at its westernmost node between these north offsets. */
const APPROACH_NORTH_RANGE_M = [450, 750] as const;
const APPROACH_LENGTH_M = 160;
const ROUNDABOUT_RADIUS_M = 25;
const RING_NODE_COUNT = 12;

/**
 * A large place with one entrance. It is reached by a street with a number in its name, which meets
 * a second street only at an unnamed roundabout.
 */
export function createGolfClubFeatures({ edges }: StreetNetwork): OsmFeature[] {
  const [minNorthM, maxNorthM] = APPROACH_NORTH_RANGE_M;
  const gridNodes = edges
    .map(({ to }) => to)
    .filter(([, northM]) => northM > minNorthM && northM < maxNorthM);
  const gridNode = findMinimum(gridNodes, ([eastM]) => eastM);
  const center = translatePosition(gridNode, [-1, 0], APPROACH_LENGTH_M);
  const offsetFromCenter = (offset: Vector): Vector => translatePosition(center, offset, 1);
  const ring = Array.from({ length: RING_NODE_COUNT }, (_, index) => {
    const radians = (2 * Math.PI * index) / RING_NODE_COUNT;
    return translatePosition(center, [Math.cos(radians), Math.sin(radians)], ROUNDABOUT_RADIUS_M);
  });
  const entrance = offsetFromCenter([0, 120]);
  const corners: Vector[] = [
    [40, 120],
    [40, 380],
    [-700, 380],
    [-700, -300],
    [-120, -300],
    [-120, 120],
  ];

  return [
    {
      path: [gridNode, getCyclicItem(ring, 0)],
      tags: { highway: 'residential', name: '7 Oaks Road' },
    },
    { path: toClosedPath(ring), tags: { highway: 'residential', junction: 'roundabout' } },
    {
      path: [getCyclicItem(ring, RING_NODE_COUNT / 4), entrance],
      tags: { highway: 'residential', name: 'Fairway Lane' },
    },
    { path: [entrance], tags: { entrance: 'main' } },
    {
      path: toClosedPath([entrance, ...corners.map(offsetFromCenter)]),
      tags: { leisure: 'golf_course', name: 'Evergreen Golf Club' },
    },
  ];
}
