import {
  calculateDistanceMeters,
  createPolyline,
  findNearest,
  type Point,
  toPoint,
} from '@ochava/contract';

import { clusterItems } from './cluster-items.ts';
import { calculateCenter } from './element-center.ts';
import type { StreetWay } from './street-ways.ts';
import { ROAD_HIGHWAYS } from './way-access.ts';

/** An unnamed way up to this length joins a street to a roundabout. */
const MAX_APPROACH_LENGTH_M = 150;
/** A larger ring is a loop road, whose side streets do not meet each other. */
const MAX_RING_RADIUS_M = 250;

export interface Roundabout {
  /** The nodes of the ring and of its unnamed approaches. */
  readonly nodeIds: ReadonlySet<number>;
  readonly ringPoints: readonly Point[];
}

function isRingWay({ tags }: StreetWay): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

function isApproach({ tags, coordinates }: StreetWay): boolean {
  return (
    !tags.name &&
    ROAD_HIGHWAYS.has(tags.highway ?? '') &&
    createPolyline(coordinates).lengthM <= MAX_APPROACH_LENGTH_M
  );
}

export function listRoundabouts(ways: readonly StreetWay[]): Roundabout[] {
  const approaches = ways.filter(isApproach);
  const rings = clusterItems(ways.filter(isRingWay), (left, right) =>
    left.nodeIds.some((nodeId) => right.nodeIds.includes(nodeId)),
  );
  return rings.flatMap((ring) => {
    const ringPoints = ring.flatMap(({ coordinates }) => coordinates.map(toPoint));
    const center = calculateCenter(ringPoints);
    if (ringPoints.some((point) => calculateDistanceMeters(center, point) > MAX_RING_RADIUS_M))
      return [];
    const ringNodeIds = new Set(ring.flatMap(({ nodeIds }) => nodeIds));
    const approachNodeIds = approaches
      .filter(({ nodeIds }) => nodeIds.some((nodeId) => ringNodeIds.has(nodeId)))
      .flatMap(({ nodeIds }) => nodeIds);
    return { nodeIds: new Set([...ringNodeIds, ...approachNodeIds]), ringPoints };
  });
}

/** The corner of two streets is on the ring, where a bus or a pedestrian can be, between their entries. */
export function locateCorner({ ringPoints }: Roundabout, entries: readonly Point[]): Point {
  const center = calculateCenter(entries);
  const { lat, lon } = findNearest(ringPoints, center, { maxCount: 1 })[0] ?? center;
  return { lat, lon };
}
