import { createPolyline, getPointAlong, type Point, projectOntoPolyline } from '@ochava/contract';

import type { EdgeIndex } from './edge-spatial-index.ts';
import {
  FORBIDDEN,
  getArcCoordinates,
  getArcLengthM,
  getArcPenalty,
  getEdgeArcs,
  getForwardArc,
  getPenalties,
  isForwardArc,
  type StreetGraph,
} from './street-graph.ts';
import type { StreetProfile } from './street-profiles.ts';

/** A point, and the nearest position on an edge that `profile` may use. */
export interface StreetLocation {
  readonly point: Point;
  readonly profile: StreetProfile;
  readonly edge: number;
  /** Distance from the start of the edge to `streetPoint`. */
  readonly alongM: number;
  readonly streetPoint: Point;
  /** Distance between `point` and `streetPoint`. */
  readonly offsetM: number;
}

export function getDistanceAlongArcM(
  graph: StreetGraph,
  arc: number,
  { alongM }: StreetLocation,
): number {
  return isForwardArc(arc) ? alongM : getArcLengthM(graph, arc) - alongM;
}

interface LocationQuery {
  readonly point: Point;
  readonly profile: StreetProfile;
  readonly radiusM: number;
  readonly isAccepted?: (location: StreetLocation) => boolean;
}

/** Returns null if `edge` is more than `radiusM` from `point`. */
export function locateOnEdge(
  graph: StreetGraph,
  edge: number,
  { point, profile, radiusM }: LocationQuery,
): StreetLocation | null {
  const polyline = createPolyline(getArcCoordinates(graph, getForwardArc(edge)));
  const { alongM, offsetM } = projectOntoPolyline(polyline, point);
  if (offsetM > radiusM) return null;
  return { point, profile, edge, alongM, streetPoint: getPointAlong(polyline, alongM), offsetM };
}

export function findNearestLocation(
  graph: StreetGraph,
  edgeIndex: EdgeIndex,
  { point, profile, radiusM, isAccepted }: LocationQuery,
): StreetLocation | null {
  const penalties = getPenalties(graph, profile);
  let nearest: StreetLocation | null = null;

  for (const edge of edgeIndex.findEdgesAround(point, radiusM)) {
    if (getEdgeArcs(edge).every((arc) => getArcPenalty(penalties, arc) === FORBIDDEN)) continue;
    const location = locateOnEdge(graph, edge, {
      point,
      profile,
      radiusM: nearest?.offsetM ?? radiusM,
    });
    if (location && (isAccepted?.(location) ?? true)) nearest = location;
  }
  return nearest;
}
