import {
  getPointAlong,
  PATH_TOLERANCE_M,
  type Point,
  type Polyline,
  type PolylineRange,
  projectOntoPolyline,
} from '@ochava/contract';

import { getBearingAlong } from '../streets/line-locator.ts';
import { NO_STATE, type SearchStates } from '../streets/search-states.ts';
import {
  calculateTurnDegrees,
  getArcEdge,
  getArcLengthM,
  getArcPenalty,
  getEndBearing,
  getHeadNode,
  getReverseArc,
  getStartBearing,
  getTailNode,
} from '../streets/street-graph.ts';
import { PROFILE_SETTINGS } from '../streets/street-profiles.ts';
import { type ArcLabel, findCheapestArcs } from './arc-search.ts';
import type { BusStreets } from './bus-streets.ts';
import { MAX_WAYPOINT_STREET_OFFSET_M } from './detour-routing.ts';

/** A bus may leave or rejoin its path this far from the closed stretch. */
const MAX_JUNCTION_DISTANCE_M = 2000;
const MAX_BYPASS_COST_M = 12_000;
const SAMPLE_INTERVAL_M = 15;
/** The cost of each meter of open path that the bus leaves out, which keeps its stops served. */
const SKIPPED_PATH_WEIGHT = 0.5;
const MIN_TURN_DEGREES = 50;
const MIN_U_TURN_DEGREES = 160;
/** A waypoint is passed on any edge that is at most this much further from it than the nearest. */
const WAYPOINT_MARGIN_M = 15;

export interface BypassContext {
  readonly streets: BusStreets;
  readonly states: SearchStates;
  readonly closedEdges: ReadonlySet<number>;
}

interface BypassQuery {
  readonly path: Polyline;
  /** The range of `path` that is closed. */
  readonly pass: PolylineRange;
  /** The range of `path` in which the bus may leave and rejoin it. */
  readonly limits: PolylineRange;
  readonly waypoints: readonly Point[];
}

/** The arcs that replace the range from `fromM` to `toM` of a path. */
export interface Bypass extends PolylineRange {
  readonly arcs: readonly number[];
}

interface BypassLabel extends ArcLabel {
  readonly state: number;
  readonly passedWaypointCount: number;
}

/** Maps each open arc that `path` follows in `range` to the position of its node on the path. */
function matchPathArcs(
  { streets, closedEdges }: BypassContext,
  path: Polyline,
  range: PolylineRange,
  getNode: typeof getHeadNode,
): Map<number, number> {
  const positionsByArc = new Map<number, number>();
  for (let pathM = range.fromM; pathM <= range.toM; pathM += SAMPLE_INTERVAL_M) {
    const arc = streets.matchArc(
      getPointAlong(path, pathM),
      getBearingAlong(path, pathM),
      PATH_TOLERANCE_M,
    );
    if (arc === undefined || closedEdges.has(getArcEdge(arc))) continue;

    const reachM = getArcLengthM(streets.graph, arc) + PATH_TOLERANCE_M;
    const { alongM, offsetM } = projectOntoPolyline(
      path,
      streets.getNodePoint(getNode(streets.graph, arc)),
      {
        fromM: pathM - reachM,
        toM: pathM + reachM,
      },
    );
    if (offsetM < PATH_TOLERANCE_M) positionsByArc.set(arc, alongM);
  }
  return positionsByArc;
}

function findWaypointEdges(streets: BusStreets, waypoint: Point): Set<number> {
  const matches = streets.findEdgesNear(waypoint, MAX_WAYPOINT_STREET_OFFSET_M);
  const maxOffsetM = (matches[0]?.offsetM ?? 0) + WAYPOINT_MARGIN_M;
  return new Set(matches.filter(({ offsetM }) => offsetM <= maxOffsetM).map(({ edge }) => edge));
}

function listSuccessors(
  { streets, states, closedEdges }: BypassContext,
  waypointEdges: readonly ReadonlySet<number>[],
  parent: BypassLabel,
): BypassLabel[] {
  const { graph } = streets;
  // The source arc belongs to the usual path, so it passes no waypoint.
  let { passedWaypointCount } = parent;
  while (parent.parent && waypointEdges[passedWaypointCount]?.has(getArcEdge(parent.arc)))
    passedWaypointCount++;

  return streets.listOutgoingArcs(getHeadNode(graph, parent.arc)).flatMap((arc) => {
    const state = states.getNextState(parent.state, arc);
    const turnDegrees = Math.abs(
      calculateTurnDegrees(getEndBearing(graph, parent.arc), getStartBearing(graph, arc)),
    );
    const isUTurn = arc === getReverseArc(parent.arc) || turnDegrees >= MIN_U_TURN_DEGREES;
    const isOpen = streets.isArcDrivable(arc) && !closedEdges.has(getArcEdge(arc));
    if (!isOpen || isUTurn || state === NO_STATE) return [];

    // An arc's length is added on leaving it, because the first and last arc are on the usual path.
    const penaltyFactor = 1 + getArcPenalty(graph.busPenalties, parent.arc) / 100;
    const travelCost = parent.parent ? getArcLengthM(graph, parent.arc) * penaltyFactor : 0;
    const turnCost = turnDegrees < MIN_TURN_DEGREES ? 0 : PROFILE_SETTINGS.bus.turnCostM;
    return { arc, state, parent, passedWaypointCount, cost: parent.cost + travelCost + turnCost };
  });
}

/**
 * Finds the cheapest way round `query.pass` that passes `query.waypoints` in order. It obeys access,
 * one-way and turn rules, also where it leaves and rejoins the path, and makes no U-turn.
 */
export function findBypass(context: BypassContext, query: BypassQuery): Bypass | undefined {
  const { streets, states } = context;
  const { path, pass, limits, waypoints } = query;
  const exitRange = {
    fromM: Math.max(limits.fromM, pass.fromM - MAX_JUNCTION_DISTANCE_M),
    toM: pass.fromM,
  };
  const entryRange = {
    fromM: pass.toM,
    toM: Math.min(limits.toM, pass.toM + MAX_JUNCTION_DISTANCE_M),
  };
  const exitPositions = matchPathArcs(context, path, exitRange, getHeadNode);
  const entryPositions = matchPathArcs(context, path, entryRange, getTailNode);
  if (entryPositions.size === 0) return undefined;

  const waypointEdges = waypoints.map((waypoint) => findWaypointEdges(streets, waypoint));
  const arcs = findCheapestArcs<BypassLabel>({
    sources: [...exitPositions].map(([arc, exitM]) => ({
      arc,
      state: states.getNextState(getTailNode(streets.graph, arc), arc),
      cost: SKIPPED_PATH_WEIGHT * Math.abs(pass.fromM - exitM),
      parent: null,
      passedWaypointCount: 0,
    })),
    getKey: ({ state, passedWaypointCount }) => passedWaypointCount * states.stateCount + state,
    listSuccessors: (parent) => listSuccessors(context, waypointEdges, parent),
    getFinalCost: ({ arc, cost, parent, passedWaypointCount }) => {
      const entryM = entryPositions.get(arc);
      const isComplete = parent?.parent && passedWaypointCount === waypoints.length;
      return isComplete && entryM !== undefined
        ? cost + SKIPPED_PATH_WEIGHT * Math.abs(entryM - pass.toM)
        : Infinity;
    },
    maxCost: MAX_BYPASS_COST_M,
  });
  return (
    arcs && {
      arcs: arcs.slice(1, -1),
      fromM: exitPositions.get(arcs.at(0) ?? -1) ?? pass.fromM,
      toM: entryPositions.get(arcs.at(-1) ?? -1) ?? pass.toM,
    }
  );
}
