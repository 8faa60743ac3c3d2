import {
  calculateDistanceMeters,
  type ClosedStreet,
  type Coordinate,
  createPolyline,
  getPointAlong,
  type Point,
  type Polyline,
  projectOntoPolyline,
  toPoint,
} from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { getBearingAlong } from '../streets/line-locator.ts';
import {
  getArcCoordinates,
  getArcEdge,
  getArcLengthM,
  getEdgeArcs,
  getEdgeName,
  getHeadNode,
  getTailNode,
} from '../streets/street-graph.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { type ArcLabel, findCheapestArcs } from './arc-search.ts';
import { type BusStreets, isParallel, isSameHeading } from './bus-streets.ts';
import { MAX_WAYPOINT_STREET_OFFSET_M } from './detour-routing.ts';

/** An end within this distance of a corner is at that corner. */
const CORNER_RADIUS_M = 30;
/** The other carriageways of a divided street are within this distance. */
const MAX_CARRIAGEWAY_OFFSET_M = 35;
const MAX_STRETCH_LENGTH_M = 10_000;
const SAMPLE_INTERVAL_M = 10;
/** The cost factor of a street that does not pass both ends. */
const OTHER_STREET_WEIGHT = 3;

export interface ClosedStretch {
  readonly street: ClosedStreet;
  readonly edges: ReadonlySet<number>;
}

export function joinArcCoordinates({ graph }: BusStreets, arcs: readonly number[]): Coordinate[] {
  return arcs.flatMap((arc, index) => getArcCoordinates(graph, arc).slice(index === 0 ? 0 : 1));
}

function listNamesNear(streets: BusStreets, point: Point): string[] {
  return streets
    .findEdgesNear(point, CORNER_RADIUS_M)
    .flatMap(({ edge }) => getEdgeName(streets.graph, edge) ?? []);
}

/** Returns the nearest edge that has one of `names`, or else the nearest edge. */
function findEndEdge(streets: BusStreets, end: Point, names: ReadonlySet<string | null>): number {
  const edges = streets.findEdgesNear(end, MAX_WAYPOINT_STREET_OFFSET_M).map(({ edge }) => edge);
  return edges.find((edge) => names.has(getEdgeName(streets.graph, edge))) ?? getItem(edges, 0);
}

/** Finds the arcs from the edge at `from` to the edge at `to`, regardless of one-way rules. */
function findStreetArcs(streets: BusStreets, from: Point, to: Point): number[] | undefined {
  const { graph } = streets;
  const endNames = listNamesNear(streets, to);
  const names = new Set<string | null>(
    listNamesNear(streets, from).filter((name) => endNames.includes(name)),
  );
  const firstEdge = findEndEdge(streets, from, names);
  const lastEdge = findEndEdge(streets, to, names);
  if (firstEdge === lastEdge) {
    const measureAlongM = (end: Point): number =>
      projectOntoPolyline(streets.getEdgePolyline(firstEdge), end).alongM;
    const [forwardArc, backwardArc] = getEdgeArcs(firstEdge);
    return [measureAlongM(from) <= measureAlongM(to) ? forwardArc : backwardArc];
  }
  return findCheapestArcs<ArcLabel>({
    sources: getEdgeArcs(firstEdge).map((arc) => {
      const cost = calculateDistanceMeters(from, streets.getNodePoint(getHeadNode(graph, arc)));
      return { arc, cost, parent: null };
    }),
    getKey: ({ arc }) => arc,
    listSuccessors: (parent) =>
      streets
        .listOutgoingArcs(getHeadNode(graph, parent.arc))
        .filter((arc) => streets.isEdgeDrivable(getArcEdge(arc)))
        .map((arc) => {
          const weight = names.has(streets.getArcName(arc)) ? 1 : OTHER_STREET_WEIGHT;
          return { arc, cost: parent.cost + weight * getArcLengthM(graph, arc), parent };
        }),
    getFinalCost: ({ arc, cost }) => (getArcEdge(arc) === lastEdge ? cost : Infinity),
    maxCost: MAX_STRETCH_LENGTH_M * OTHER_STREET_WEIGHT,
  });
}

/** Removes the arcs beyond the corner at each end, so that the cross streets stay open. */
function trimToCorners(
  streets: BusStreets,
  arcs: readonly number[],
  from: Point,
  to: Point,
): number[] {
  const { graph } = streets;
  const isCornerNear = (node: number, end: Point): boolean =>
    calculateDistanceMeters(streets.getNodePoint(node), end) <= CORNER_RADIUS_M &&
    streets.listOutgoingArcs(node).filter((arc) => streets.isEdgeDrivable(getArcEdge(arc))).length >
      2;
  const startIndex = arcs.findLastIndex((arc) => isCornerNear(getHeadNode(graph, arc), from)) + 1;
  const endIndex = arcs.findIndex((arc) => isCornerNear(getTailNode(graph, arc), to));
  return arcs.slice(startIndex, endIndex === -1 ? undefined : endIndex);
}

/** Groups `arcs` by street name, longest first. */
function groupArcsByName(
  streets: BusStreets,
  arcs: readonly number[],
): { name: string | null; lengthM: number; bearing: number }[] {
  return [...Map.groupBy(arcs, (arc) => streets.getArcName(arc))]
    .map(([name, group]) => {
      const path = createPolyline(joinArcCoordinates(streets, group));
      return { name, lengthM: path.lengthM, bearing: getBearingAlong(path, path.lengthM / 2) };
    })
    .sort((left, right) => right.lengthM - left.lengthM);
}

/** Finds the edges named `name` that run beside `path`. */
function findCarriagewayEdges(streets: BusStreets, path: Polyline, name: string | null): number[] {
  const samples = Array.from({ length: Math.ceil(path.lengthM / SAMPLE_INTERVAL_M) }, (_, index) =>
    getPointAlong(path, index * SAMPLE_INTERVAL_M),
  );
  const nearbyEdges = samples.flatMap((point) =>
    streets.findEdgesNear(point, MAX_CARRIAGEWAY_OFFSET_M).map(({ edge }) => edge),
  );
  return [...new Set(nearbyEdges)].filter((edge) => {
    if (name === null || getEdgeName(streets.graph, edge) !== name) return false;
    const polyline = streets.getEdgePolyline(edge);
    const middleM = polyline.lengthM / 2;
    const { alongM } = projectOntoPolyline(path, getPointAlong(polyline, middleM));
    return (
      alongM > 1 &&
      alongM < path.lengthM - 1 &&
      isParallel(getBearingAlong(polyline, middleM), getBearingAlong(path, alongM))
    );
  });
}

/**
 * Finds the street between two points, from junction to junction and with all its carriageways.
 * Each point must be within `MAX_WAYPOINT_STREET_OFFSET_M` of a street.
 *
 * @throws {AlertDraftError} If the points are not two places on one street.
 */
export function findClosedStretch(streets: BusStreets, from: Point, to: Point): ClosedStretch {
  const arcs = trimToCorners(streets, findStreetArcs(streets, from, to) ?? [], from, to);
  const [main, ...others] = groupArcsByName(streets, arcs);
  // A street may change its name, but a stretch does not turn into another street.
  const isOneStreet =
    main &&
    others.every(
      ({ lengthM, bearing }) =>
        lengthM <= 2 * CORNER_RADIUS_M || isSameHeading(bearing, main.bearing),
    );
  if (!isOneStreet || calculateDistanceMeters(from, to) < SAMPLE_INTERVAL_M) {
    throw new AlertDraftError(
      'closedStreet',
      'notOneStreet',
      'its ends must be two different places on one street',
    );
  }

  const { name } = main;
  const shape = joinArcCoordinates(streets, arcs);
  const findCrossStreetName = (index: number): string | null =>
    listNamesNear(streets, toPoint(getItem(shape, index))).find((other) =>
      [main, ...others].every((group) => group.name !== other || group.lengthM <= CORNER_RADIUS_M),
    ) ?? null;
  return {
    street: {
      name,
      shape,
      fromStreetName: findCrossStreetName(0),
      toStreetName: findCrossStreetName(shape.length - 1),
    },
    edges: new Set([
      ...arcs.map(getArcEdge),
      ...findCarriagewayEdges(streets, createPolyline(shape), name),
    ]),
  };
}
