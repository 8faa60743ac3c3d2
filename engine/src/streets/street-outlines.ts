import {
  type Bounds,
  calculateBounds,
  calculateDistanceMeters,
  type Coordinate,
  toCoordinate,
  toPoint,
} from '@ochava/contract';

import { simplifyShape } from '../timetable/shape-geometry.ts';
import { EdgeIndex } from './edge-spatial-index.ts';
import {
  calculateTurnDegrees,
  getArcCoordinates,
  getArcEdge,
  getArcLengthM,
  getEdgeName,
  getEndBearing,
  getFirstArcSlot,
  getForwardArc,
  getHeadNode,
  getReverseArc,
  getStartBearing,
  type StreetGraph,
} from './street-graph.ts';

/** A wide area keeps only its longest streets, which bounds the size of the result. */
const MAX_OUTLINE_COUNT = 350;
const MAX_CONTINUATION_DEGREES = 35;
const OUTLINE_TOLERANCE_M = 8;

/** Returns the arcs that continue straight on from `firstArc`, and removes their edges from `edges`. */
function takeContinuation(graph: StreetGraph, firstArc: number, edges: Set<number>): number[] {
  const arcs: number[] = [];
  for (let arc = firstArc; ;) {
    const node = getHeadNode(graph, arc);
    const bearing = getEndBearing(graph, arc);
    const nextArc = graph.outgoingArcs
      .subarray(getFirstArcSlot(graph, node), getFirstArcSlot(graph, node + 1))
      .find(
        (candidate) =>
          edges.has(getArcEdge(candidate)) &&
          Math.abs(calculateTurnDegrees(bearing, getStartBearing(graph, candidate))) <=
            MAX_CONTINUATION_DEGREES,
      );
    if (nextArc === undefined) return arcs;
    edges.delete(getArcEdge(nextArc));
    arcs.push(nextArc);
    arc = nextArc;
  }
}

function intersectsBounds(graph: StreetGraph, edge: number, bounds: Bounds): boolean {
  const { south, west, north, east } = calculateBounds(
    getArcCoordinates(graph, getForwardArc(edge)).map(toPoint),
  );
  return (
    south <= bounds.north && north >= bounds.south && west <= bounds.east && east >= bounds.west
  );
}

/** Returns the named streets that cross `bounds` as simplified lines, longest first. */
export function listStreetOutlines(graph: StreetGraph, bounds: Bounds): Coordinate[][] {
  const center = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
  const radiusM = calculateDistanceMeters(center, { lat: bounds.north, lon: bounds.east });
  const edges = new Set(
    new EdgeIndex(graph)
      .findEdgesAround(center, radiusM)
      .filter((edge) => getEdgeName(graph, edge) !== null && intersectsBounds(graph, edge, bounds)),
  );

  const chains: { arcs: number[]; lengthM: number }[] = [];
  for (const edge of edges) {
    edges.delete(edge);
    const arc = getForwardArc(edge);
    const arcs = [
      ...takeContinuation(graph, getReverseArc(arc), edges).map(getReverseArc).reverse(),
      arc,
      ...takeContinuation(graph, arc, edges),
    ];
    chains.push({ arcs, lengthM: arcs.reduce((sum, item) => sum + getArcLengthM(graph, item), 0) });
  }

  return chains
    .sort((left, right) => right.lengthM - left.lengthM)
    .slice(0, MAX_OUTLINE_COUNT)
    .map(({ arcs }) => arcs.flatMap((arc) => getArcCoordinates(graph, arc)).map(toPoint))
    .map((points) => simplifyShape(points, OUTLINE_TOLERANCE_M).map(toCoordinate));
}
