import {
  createPolyline,
  type Point,
  type Polyline,
  type PolylineProjection,
  projectOntoPolyline,
} from '@ochava/contract';

import { EdgeIndex } from '../streets/edge-spatial-index.ts';
import { getBearingAlong } from '../streets/line-locator.ts';
import {
  calculateTurnDegrees,
  FORBIDDEN,
  getArcCoordinates,
  getArcEdge,
  getArcPenalty,
  getEdgeArcs,
  getEdgeName,
  getFirstArcSlot,
  getForwardArc,
  getNodeLatitude,
  getNodeLongitude,
  getOutgoingArc,
  getReverseArc,
  type StreetGraph,
} from '../streets/street-graph.ts';

const MAX_PARALLEL_DEGREES = 35;

export interface EdgeMatch extends PolylineProjection {
  readonly edge: number;
  /** The bearing of the edge's forward arc at `alongM`. */
  readonly bearing: number;
}

export function isSameHeading(bearing: number, otherBearing: number): boolean {
  return Math.abs(calculateTurnDegrees(bearing, otherBearing)) <= MAX_PARALLEL_DEGREES;
}

export function isParallel(bearing: number, otherBearing: number): boolean {
  return isSameHeading(bearing, otherBearing) || isSameHeading(bearing, (otherBearing + 180) % 360);
}

/** Answers geometric questions about the streets that a bus may drive. It caches the edges that it visits. */
export class BusStreets {
  readonly graph: StreetGraph;
  readonly #edgeIndex: EdgeIndex;
  readonly #polylinesByEdge = new Map<number, Polyline>();

  constructor(graph: StreetGraph) {
    this.graph = graph;
    this.#edgeIndex = new EdgeIndex(graph);
  }

  isArcDrivable(arc: number): boolean {
    return getArcPenalty(this.graph.busPenalties, arc) !== FORBIDDEN;
  }

  isEdgeDrivable(edge: number): boolean {
    return getEdgeArcs(edge).some((arc) => this.isArcDrivable(arc));
  }

  getNodePoint(node: number): Point {
    return { lat: getNodeLatitude(this.graph, node), lon: getNodeLongitude(this.graph, node) };
  }

  getArcName(arc: number): string | null {
    return getEdgeName(this.graph, getArcEdge(arc));
  }

  getEdgePolyline(edge: number): Polyline {
    const polyline =
      this.#polylinesByEdge.get(edge) ??
      createPolyline(getArcCoordinates(this.graph, getForwardArc(edge)));
    this.#polylinesByEdge.set(edge, polyline);
    return polyline;
  }

  /** Lists all arcs that leave `node`, whether or not a bus may drive them. */
  listOutgoingArcs(node: number): number[] {
    const firstSlot = getFirstArcSlot(this.graph, node);
    const length = getFirstArcSlot(this.graph, node + 1) - firstSlot;
    return Array.from({ length }, (_, index) => getOutgoingArc(this.graph, firstSlot + index));
  }

  /** Lists the drivable edges within `radiusM` of `point`, nearest first. */
  findEdgesNear(point: Point, radiusM: number): EdgeMatch[] {
    return this.#edgeIndex
      .findEdgesAround(point, radiusM)
      .filter((edge) => this.isEdgeDrivable(edge))
      .map((edge) => {
        const polyline = this.getEdgePolyline(edge);
        const projection = projectOntoPolyline(polyline, point);
        return { edge, ...projection, bearing: getBearingAlong(polyline, projection.alongM) };
      })
      .filter(({ offsetM }) => offsetM <= radiusM)
      .sort((left, right) => left.offsetM - right.offsetM);
  }

  /** Finds the nearest arc that a bus at `point`, heading `bearing`, may be driving. */
  matchArc(point: Point, bearing: number, radiusM: number): number | undefined {
    return this.findEdgesNear(point, radiusM)
      .filter((match) => isParallel(match.bearing, bearing))
      .map((match) => {
        const arc = getForwardArc(match.edge);
        return isSameHeading(match.bearing, bearing) ? arc : getReverseArc(arc);
      })
      .find((arc) => this.isArcDrivable(arc));
  }
}
