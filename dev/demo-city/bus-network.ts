import { findBusPath } from './bus-routing.ts';
import { DEMO_STOP_ID } from './city-profile.ts';
import { calculateDistance, calculateLength, findMinimum, getCyclicItem } from './geometry.ts';
import { LINE_DEFINITIONS, type LineDefinition, WAYPOINTS } from './line-definitions.ts';
import { type Edge, findCornerName, type StreetNetwork } from './street-network.ts';

/** One direction of a line. */
export interface BusPattern {
  readonly line: LineDefinition;
  readonly directionId: number;
  readonly originName: string;
  readonly headsign: string;
  readonly edges: readonly Edge[];
}

export interface BusStop {
  readonly id: string;
  readonly name: string;
  /** Distance from the start of the stop's edge. */
  readonly alongM: number;
}

export interface BusNetwork {
  readonly patterns: readonly BusPattern[];
  /** A pattern serves the stop of every edge that it drives along. */
  readonly stopsByEdge: ReadonlyMap<Edge, BusStop>;
}

const FIRST_STOP_NUMBER = 4001;
const STOP_SPACING_M = 240;
const MIN_STOP_EDGE_LENGTH_M = 55;
const CORNER_DISTANCE_M = 22;

export function createBusNetwork(network: StreetNetwork): BusNetwork {
  const patterns = LINE_DEFINITIONS.flatMap((line) =>
    [line.waypointNames, line.waypointNames.toReversed()].map((names, directionId) => ({
      line,
      directionId,
      originName: getCyclicItem(names, 0),
      headsign: getCyclicItem(names, -1),
      edges: findBusPath(
        network,
        names.map((name) => WAYPOINTS[name]),
      ),
    })),
  );
  const centralEdge = findMinimum(getCyclicItem(patterns, 0).edges, ({ to }) =>
    calculateDistance(to, [0, 0]),
  );

  const stopNames = new Map([[centralEdge, findCornerName(network, centralEdge) ?? DEMO_STOP_ID]]);
  for (const { edges, originName, headsign } of patterns) {
    stopNames.set(getCyclicItem(edges, 0), originName).set(getCyclicItem(edges, -1), headsign);
  }
  for (const { edges } of patterns) addIntermediateStops(network, edges, stopNames);

  return { patterns, stopsByEdge: numberStops(stopNames) };
}

/** Adds an entry to `stopNames` wherever `edges` run too far without a stop. */
function addIntermediateStops(
  network: StreetNetwork,
  edges: readonly Edge[],
  stopNames: Map<Edge, string>,
): void {
  let gapM = 0;
  for (const [index, edge] of edges.entries()) {
    gapM = stopNames.has(edge) ? 0 : gapM + calculateLength(edge);
    if (gapM < STOP_SPACING_M || calculateLength(edge) < MIN_STOP_EDGE_LENGTH_M) continue;

    const cornerName = findCornerName(network, edge);
    if (cornerName && !stopNames.has(getCyclicItem(edges, index + 1))) {
      stopNames.set(edge, cornerName);
      gapM = 0;
    }
  }
}

/** The first stop gets {@link DEMO_STOP_ID}, and the others consecutive numbers that omit it. */
function numberStops(stopNames: ReadonlyMap<Edge, string>): Map<Edge, BusStop> {
  const consecutiveIds = Array.from(stopNames, (_, index) => String(FIRST_STOP_NUMBER + index));
  const ids = [...new Set([DEMO_STOP_ID, ...consecutiveIds])];
  return new Map(
    Array.from(stopNames, ([edge, name], index) => [
      edge,
      { id: getCyclicItem(ids, index), name, alongM: calculateLength(edge) - CORNER_DISTANCE_M },
    ]),
  );
}
