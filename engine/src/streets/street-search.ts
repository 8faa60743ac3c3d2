import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
} from '@ochava/contract';

import { ORIGIN_STATE, type SearchLabels } from './search-labels.ts';
import { NO_STATE, type SearchDirection, type SearchStates } from './search-states.ts';
import {
  calculateTurnDegrees,
  FORBIDDEN,
  getArcLengthM,
  getArcPenalty,
  getEdgeArcs,
  getEndBearing,
  getFirstArcSlot,
  getHeadNode,
  getNodeLatitude,
  getNodeLongitude,
  getOutgoingArc,
  getPenalties,
  getReverseArc,
  getStartBearing,
  getTailNode,
  type StreetGraph,
} from './street-graph.ts';
import { getDistanceAlongArcM, type StreetLocation } from './street-location.ts';
import { PROFILE_SETTINGS } from './street-profiles.ts';

const MIN_TURN_DEGREES = 50;
/** A location this close to a junction is at the junction, so one-way rules do not apply yet. */
const JUNCTION_RADIUS_M = 1;

export interface SearchOptions {
  readonly origin: StreetLocation;
  readonly direction?: SearchDirection;
  readonly maxDistanceM?: number;
  /**
   * This weight scales penalties and turn costs: 1 applies them in full, and 0 finds the shortest
   * legal path.
   */
  readonly preferenceWeight?: number;
  /** With a goal the search is A*, and without one it is Dijkstra's algorithm. */
  readonly goal?: Point;
  /** A weight over 1 narrows A*, whose path may then cost that many times the lowest cost. */
  readonly goalWeight?: number;
}

/** The last arc of a path to a location on an edge, with the cost and distance of that path. */
interface Approach {
  readonly arc: number;
  /** The last state before the location, or `ORIGIN_STATE` if the path stays on the origin's edge. */
  readonly lastState: number;
  readonly cost: number;
  readonly distanceM: number;
}

/** A shortest-path search from one origin. It is valid until another search reuses `labels`. */
export class StreetSearch {
  readonly #graph: StreetGraph;
  readonly #labels: SearchLabels;
  readonly #states: SearchStates;
  readonly #origin: StreetLocation;
  readonly #penalties: Uint8Array;
  readonly #isBackward: boolean;
  readonly #maxDistanceM: number;
  readonly #costPerPenaltyPoint: number;
  readonly #turnCost: number;
  readonly #uTurnCost: number;
  readonly #goal: Point | undefined;
  readonly #goalWeight: number;
  readonly #metersPerLongitudeDegree: number;

  constructor(
    graph: StreetGraph,
    { states, labels }: { states: SearchStates; labels: SearchLabels },
    options: SearchOptions,
  ) {
    const { origin, direction, maxDistanceM = Infinity, preferenceWeight = 1, goal } = options;
    this.#graph = graph;
    this.#labels = labels;
    this.#states = states;
    this.#origin = origin;
    this.#penalties = getPenalties(graph, origin.profile);
    this.#isBackward = direction === 'backward';
    this.#maxDistanceM = maxDistanceM;
    this.#costPerPenaltyPoint = preferenceWeight / 100;
    this.#turnCost = PROFILE_SETTINGS[origin.profile].turnCostM * preferenceWeight;
    this.#uTurnCost = PROFILE_SETTINGS[origin.profile].uTurnCostM;
    this.#goal = goal;
    this.#goalWeight = options.goalWeight ?? 1;
    this.#metersPerLongitudeDegree = getMetersPerLongitudeDegree(origin.point.lat);

    labels.clearLabels();
    for (const arc of getEdgeArcs(origin.edge)) {
      const remainingM = getArcLengthM(graph, arc) - getDistanceAlongArcM(graph, arc, origin);
      this.#relaxArc(ORIGIN_STATE, arc, remainingM);
    }
  }

  /** Returns a lower bound on the cost of any path that the search has not completed yet. */
  getFrontierCost(): number {
    return this.#labels.queue.peekValue() ?? Infinity;
  }

  /** Settles the cheapest state and returns its node, or undefined when none is left in range. */
  settleNextNode(): number | undefined {
    const graph = this.#graph;
    const labels = this.#labels;
    let state = labels.queue.pop();
    while (state !== undefined && labels.isSettled(state)) state = labels.queue.pop();
    if (state === undefined) return undefined;

    labels.markSettled(state);
    const node = this.#states.getNode(state);
    const endSlot = getFirstArcSlot(graph, node + 1);
    for (let slot = getFirstArcSlot(graph, node); slot < endSlot; slot++) {
      const arc = getOutgoingArc(graph, slot);
      this.#relaxArc(state, arc, getArcLengthM(graph, arc));
    }
    return node;
  }

  /** Returns the cheapest approach to `target` from the nodes settled so far. */
  findApproach(target: StreetLocation): Approach | undefined {
    let best: Approach | undefined;
    const considerApproach = (lastState: number, arc: number, lengthM: number): void => {
      const cost = this.#calculateCost(lastState, arc, lengthM);
      if (cost >= (best?.cost ?? Infinity)) return;
      best = { arc, lastState, cost, distanceM: this.#getDistanceM(lastState) + lengthM };
    };

    for (const arc of getEdgeArcs(target.edge)) {
      const alongM = getDistanceAlongArcM(this.#graph, arc, target);
      const tailNode = getTailNode(this.#graph, arc);
      if (target.edge === this.#origin.edge) {
        const gapM = alongM - getDistanceAlongArcM(this.#graph, arc, this.#origin);
        if (gapM >= 0) considerApproach(ORIGIN_STATE, arc, gapM);
      }
      for (const state of this.#states.listStates(tailNode)) {
        if (!this.#labels.isSettled(state)) continue;
        const isAllowed =
          alongM < JUNCTION_RADIUS_M || this.#states.getNextState(state, arc) !== NO_STATE;
        if (isAllowed) considerApproach(state, arc, alongM);
      }
    }
    return best;
  }

  /**
   * Returns the arcs from the origin to the approached location. The first and last arc are partly
   * traversed.
   */
  traceArcs({ arc, lastState }: Approach): number[] {
    const arcs = [arc];
    for (
      let state = lastState;
      state !== ORIGIN_STATE;
      state = this.#labels.getParentState(state)
    ) {
      arcs.push(this.#labels.getParentArc(state));
    }
    return arcs.reverse();
  }

  #relaxArc(fromState: number, arc: number, lengthM: number): void {
    const labels = this.#labels;
    const headNode = getHeadNode(this.#graph, arc);
    // A path that starts at a junction has not arrived along any arc, so no restriction applies.
    const isStart = fromState === ORIGIN_STATE && lengthM < JUNCTION_RADIUS_M;
    const state = isStart ? headNode : this.#states.getNextState(fromState, arc);
    if (state === NO_STATE || labels.isSettled(state)) return;
    const distanceM = this.#getDistanceM(fromState) + lengthM;
    if (distanceM > this.#maxDistanceM) return;

    const cost = this.#calculateCost(fromState, arc, lengthM);
    if (cost >= labels.getCost(state)) return;
    labels.setCost(state, cost, distanceM);
    labels.setParent(state, fromState, arc);
    labels.queue.push(state, cost + this.#estimateRemainingCost(headNode));
  }

  #getDistanceM(state: number): number {
    return state === ORIGIN_STATE ? 0 : this.#labels.getDistanceM(state);
  }

  /** Returns the cost from the origin, through `fromState`, to `lengthM` further along `arc`. */
  #calculateCost(fromState: number, arc: number, lengthM: number): number {
    const graph = this.#graph;
    const startCost = fromState === ORIGIN_STATE ? 0 : this.#labels.getCost(fromState);
    const isAtJunction = lengthM < JUNCTION_RADIUS_M && lengthM < getArcLengthM(graph, arc);
    if (isAtJunction) return startCost + lengthM;

    const penalty = getArcPenalty(this.#penalties, this.#isBackward ? getReverseArc(arc) : arc);
    if (penalty === FORBIDDEN) return Infinity;
    const cost = startCost + lengthM * (1 + penalty * this.#costPerPenaltyPoint);
    if (this.#getDistanceM(fromState) < JUNCTION_RADIUS_M) return cost;

    const parentArc = this.#labels.getParentArc(fromState);
    if (arc === getReverseArc(parentArc)) return cost + this.#uTurnCost;
    const turnDegrees = calculateTurnDegrees(
      getEndBearing(graph, parentArc),
      getStartBearing(graph, arc),
    );
    return Math.abs(turnDegrees) < MIN_TURN_DEGREES ? cost : cost + this.#turnCost;
  }

  #estimateRemainingCost(node: number): number {
    const goal = this.#goal;
    if (!goal) return 0;
    const northM = (goal.lat - getNodeLatitude(this.#graph, node)) * METERS_PER_LATITUDE_DEGREE;
    const eastM = (goal.lon - getNodeLongitude(this.#graph, node)) * this.#metersPerLongitudeDegree;
    return Math.sqrt(northM * northM + eastM * eastM) * this.#goalWeight;
  }
}
