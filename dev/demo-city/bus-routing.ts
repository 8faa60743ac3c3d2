import FlatQueue from 'flatqueue';

import {
  calculateDistance,
  calculateDotProduct,
  calculateLength,
  findMinimum,
  getCyclicItem,
  getDirection,
  type Vector,
} from './geometry.ts';
import type { Edge, StreetNetwork } from './street-network.ts';

interface SearchLabel {
  readonly edge: Edge;
  readonly cost: number;
  readonly passedWaypointCount: number;
  readonly previous: SearchLabel | null;
}

/** Cost per metre of each `highway` value that a bus may drive on. */
const COST_FACTORS: Readonly<Record<string, number>> = {
  primary: 1,
  secondary: 1,
  tertiary: 1.05,
  residential: 1.7,
};
const RIGHT_ANGLE_TURN_COST = 160;
const WAYPOINT_RADIUS_M = 130;
const MIN_TERMINAL_EDGE_LENGTH_M = 50;

function isDrivable({ street, isForward }: Edge): boolean {
  return street.tags.highway in COST_FACTORS && (isForward || street.tags.oneway !== 'yes');
}

/** Returns the cheapest drivable path that passes near all `waypoints` in order. */
export function findBusPath(network: StreetNetwork, waypoints: readonly Vector[]): Edge[] {
  const origin = findTerminalNode(network, getCyclicItem(waypoints, 0));
  const destination = findTerminalNode(network, getCyclicItem(waypoints, -1));
  const innerWaypoints = waypoints.slice(1, -1);
  const settledEdgeSets = waypoints.map(() => new Set<Edge>());
  const queue = new FlatQueue<SearchLabel>();

  const expandNode = (node: Vector, previous: SearchLabel | null): void => {
    for (const edge of network.getOutgoingEdges(node)) {
      if (!isDrivable(edge) || edge.to === previous?.edge.from) continue;
      const label = extendLabel(previous, edge, innerWaypoints);
      const remainingWaypoints = innerWaypoints.slice(label.passedWaypointCount);
      queue.push(label, label.cost + estimateCost(edge.to, remainingWaypoints, destination));
    }
  };

  expandNode(origin, null);
  for (let label = queue.pop(); label; label = queue.pop()) {
    const { edge, passedWaypointCount } = label;
    if (edge.to === destination && passedWaypointCount === innerWaypoints.length) {
      return toPath(label);
    }

    const settledEdges = getCyclicItem(settledEdgeSets, passedWaypointCount);
    if (settledEdges.has(edge)) continue;
    settledEdges.add(edge);
    expandNode(edge.to, label);
  }
  throw new Error(`no bus path passes waypoints ${JSON.stringify(waypoints)}`);
}

/**
 * Returns the A* heuristic: the straight-line distance minus the diameter of each waypoint's area.
 */
function estimateCost(start: Vector, waypoints: readonly Vector[], destination: Vector): number {
  let cost = 0;
  let position = start;
  for (const waypoint of waypoints) {
    cost += calculateDistance(position, waypoint) - 2 * WAYPOINT_RADIUS_M;
    position = waypoint;
  }
  return cost + calculateDistance(position, destination);
}

/** Returns the nearest main-street intersection whose edges are all long enough for a stop. */
function findTerminalNode(network: StreetNetwork, position: Vector): Vector {
  const candidates = network.forwardEdges.filter(({ street, from }) => {
    if (street.tags.highway === 'residential' || street.tags.highway === 'cycleway') return false;
    const edges = network.getOutgoingEdges(from);
    return (
      edges.length > 2 && edges.every((edge) => calculateLength(edge) > MIN_TERMINAL_EDGE_LENGTH_M)
    );
  });
  return findMinimum(candidates, ({ from }) => calculateDistance(from, position)).from;
}

function extendLabel(
  previous: SearchLabel | null,
  edge: Edge,
  waypoints: readonly Vector[],
): SearchLabel {
  const previousCount = previous?.passedWaypointCount ?? 0;
  const nextWaypoint = waypoints[previousCount];
  const isAtWaypoint = nextWaypoint && calculateDistance(edge.to, nextWaypoint) < WAYPOINT_RADIUS_M;
  const edgeCost = calculateLength(edge) * (COST_FACTORS[edge.street.tags.highway] ?? Infinity);
  return {
    edge,
    previous,
    cost: edgeCost + (previous ? previous.cost + calculateTurnCost(previous.edge, edge) : 0),
    passedWaypointCount: isAtWaypoint ? previousCount + 1 : previousCount,
  };
}

function calculateTurnCost(fromEdge: Edge, toEdge: Edge): number {
  return (
    RIGHT_ANGLE_TURN_COST * (1 - calculateDotProduct(getDirection(fromEdge), getDirection(toEdge)))
  );
}

function toPath({ previous, edge }: SearchLabel): Edge[] {
  return previous ? [...toPath(previous), edge] : [edge];
}
