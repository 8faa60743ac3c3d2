import { createPolyline, getPointAlong, projectOntoPolyline, toCoordinate } from '@ochava/contract';

import type { EdgeIndex } from './edge-spatial-index.ts';
import {
  FORBIDDEN,
  getArcCoordinates,
  getArcPenalty,
  getForwardArc,
  isStairsArc,
  type StreetGraph,
} from './street-graph.ts';
import { findNearestLocation, type StreetLocation } from './street-location.ts';

/**
 * A step-free edge may be this much further from a point than the nearest walkable one, which
 * allows for a position's error. A longer straight line could hide the slope that the stairs climb.
 */
const SNAP_TOLERANCE_M = 10;
const STAIRS_HALF_WIDTH_M = 1;

/** Returns whether the straight line from a location's point to its street runs over stairs. */
function crossesStairs(
  graph: StreetGraph,
  edgeIndex: EdgeIndex,
  location: StreetLocation,
): boolean {
  const { point, streetPoint, offsetM } = location;
  const stairsArcs = edgeIndex
    .findEdgesAround(point, offsetM)
    .map(getForwardArc)
    .filter((arc) => isStairsArc(graph, arc));
  if (stairsArcs.length === 0) return false;

  const line = createPolyline([toCoordinate(point), toCoordinate(streetPoint)]);
  return stairsArcs.some((arc) => {
    const stairs = createPolyline(getArcCoordinates(graph, arc));
    const sampleCount = Math.ceil(stairs.lengthM / STAIRS_HALF_WIDTH_M);
    return Array.from({ length: sampleCount }, (_, index) =>
      projectOntoPolyline(
        line,
        getPointAlong(stairs, ((index + 0.5) / sampleCount) * stairs.lengthM),
      ),
    ).some(
      (sample) =>
        sample.offsetM < STAIRS_HALF_WIDTH_M && sample.alongM > 0 && sample.alongM < line.lengthM,
    );
  });
}

/** Returns the step-free location of a point, given its location for the `walk` profile. */
export function findStepFreeLocation(
  graph: StreetGraph,
  edgeIndex: EdgeIndex,
  walkLocation: StreetLocation,
): StreetLocation | null {
  const { point, edge, offsetM } = walkLocation;
  const profile = 'stepFree';
  const isAccepted = (location: StreetLocation): boolean =>
    !crossesStairs(graph, edgeIndex, location);
  const isStepFreeEdge = getArcPenalty(graph.stepFreePenalties, getForwardArc(edge)) !== FORBIDDEN;
  if (isStepFreeEdge && isAccepted(walkLocation)) return { ...walkLocation, profile };

  const radiusM = offsetM + SNAP_TOLERANCE_M;
  return findNearestLocation(graph, edgeIndex, { point, profile, radiusM, isAccepted });
}
