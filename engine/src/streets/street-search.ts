import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
} from '@ochava/contract';

import { NO_NODE, type SearchLabels } from './search-labels.ts';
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

export type SearchDirection = 'forward' | 'backward';

interface SearchOptions {
  readonly origin: StreetLocation;
  /** `backward` finds the paths that end at `origin`. */
  readonly direction?: SearchDirection;
  readonly maxDistanceM?: number;
  /**
   * This weight scales penalties and turn costs: 1 applies them in full, and 0 finds the shortest
   * legal path.
   */
  readonly preferenceWeight?: number;
  /** With a goal the search is A*, and without one it is Dijkstra's algorithm. */
  readonly goal?: Point;
}

/** The last arc of a path to a location on an edge, with the cost and distance of that path. */
interface Approach {
  readonly arc: number;
  /** The last junction before the location, or `NO_NODE` if the path stays on the origin's edge. */
  readonly lastNode: number;
  readonly cost: number;
  readonly distanceM: number;
}

/** A shortest-path search from one origin. It is valid until another search reuses `labels`. */
export class StreetSearch {
  readonly #graph: StreetGraph;
  readonly #labels: SearchLabels;
  readonly #origin: StreetLocation;
  readonly #penalties: Uint8Array;
  readonly #isBackward: boolean;
  readonly #maxDistanceM: number;
  readonly #costPerPenaltyPoint: number;
  readonly #turnCost: number;
  readonly #goal: Point | undefined;
  readonly #metersPerLongitudeDegree: number;

  constructor(graph: StreetGraph, labels: SearchLabels, options: SearchOptions) {
    const { origin, direction, maxDistanceM = Infinity, preferenceWeight = 1, goal } = options;
    this.#graph = graph;
    this.#labels = labels;
    this.#origin = origin;
    this.#penalties = getPenalties(graph, origin.profile);
    this.#isBackward = direction === 'backward';
    this.#maxDistanceM = maxDistanceM;
    this.#costPerPenaltyPoint = preferenceWeight / 100;
    this.#turnCost = PROFILE_SETTINGS[origin.profile].turnCostM * preferenceWeight;
    this.#goal = goal;
    this.#metersPerLongitudeDegree = getMetersPerLongitudeDegree(origin.point.lat);

    labels.clearLabels();
    for (const arc of getEdgeArcs(origin.edge)) {
      const remainingM = getArcLengthM(graph, arc) - getDistanceAlongArcM(graph, arc, origin);
      this.#relaxArc(NO_NODE, arc, remainingM);
    }
  }

  /** Returns a lower bound on the cost of any path that the search has not completed yet. */
  getFrontierCost(): number {
    return this.#labels.queue.peekValue() ?? Infinity;
  }

  /** Returns the next node in order of cost, or undefined when none is left within range. */
  settleNextNode(): number | undefined {
    const graph = this.#graph;
    const labels = this.#labels;
    let node = labels.queue.pop();
    while (node !== undefined && labels.isSettled(node)) node = labels.queue.pop();
    if (node === undefined) return undefined;

    labels.markSettled(node);
    const endSlot = getFirstArcSlot(graph, node + 1);
    for (let slot = getFirstArcSlot(graph, node); slot < endSlot; slot++) {
      const arc = getOutgoingArc(graph, slot);
      this.#relaxArc(node, arc, getArcLengthM(graph, arc));
    }
    return node;
  }

  /** Returns the cheapest approach to `target` from the nodes settled so far. */
  findApproach(target: StreetLocation): Approach | undefined {
    let best: Approach | undefined;
    const considerApproach = (lastNode: number, arc: number, lengthM: number): void => {
      const cost = this.#calculateCost(lastNode, arc, lengthM);
      if (cost >= (best?.cost ?? Infinity)) return;
      best = { arc, lastNode, cost, distanceM: this.#getDistanceM(lastNode) + lengthM };
    };

    for (const arc of getEdgeArcs(target.edge)) {
      const alongM = getDistanceAlongArcM(this.#graph, arc, target);
      const tailNode = getTailNode(this.#graph, arc);
      if (target.edge === this.#origin.edge) {
        const gapM = alongM - getDistanceAlongArcM(this.#graph, arc, this.#origin);
        if (gapM >= 0) considerApproach(NO_NODE, arc, gapM);
      }
      if (this.#labels.isSettled(tailNode)) considerApproach(tailNode, arc, alongM);
    }
    return best;
  }

  /**
   * Returns the arcs from the origin to the approached location. The first and last arc are partly
   * traversed.
   */
  traceArcs({ arc, lastNode }: Approach): number[] {
    const arcs = [arc];
    for (let node = lastNode; node !== NO_NODE; node = this.#labels.getParentNode(node)) {
      arcs.push(this.#labels.getParentArc(node));
    }
    return arcs.reverse();
  }

  #relaxArc(fromNode: number, arc: number, lengthM: number): void {
    const labels = this.#labels;
    const headNode = getHeadNode(this.#graph, arc);
    const distanceM = this.#getDistanceM(fromNode) + lengthM;
    if (labels.isSettled(headNode) || distanceM > this.#maxDistanceM) return;

    const cost = this.#calculateCost(fromNode, arc, lengthM);
    if (cost >= labels.getCost(headNode)) return;
    labels.setCost(headNode, cost, distanceM);
    labels.setParent(headNode, fromNode, arc);
    labels.queue.push(headNode, cost + this.#estimateRemainingCost(headNode));
  }

  #getDistanceM(node: number): number {
    return node === NO_NODE ? 0 : this.#labels.getDistanceM(node);
  }

  /** Returns the cost from the origin, through `fromNode`, to `lengthM` further along `arc`. */
  #calculateCost(fromNode: number, arc: number, lengthM: number): number {
    const graph = this.#graph;
    const startCost = fromNode === NO_NODE ? 0 : this.#labels.getCost(fromNode);
    const isAtJunction = lengthM < JUNCTION_RADIUS_M && lengthM < getArcLengthM(graph, arc);
    if (isAtJunction) return startCost + lengthM;

    const penalty = getArcPenalty(this.#penalties, this.#isBackward ? getReverseArc(arc) : arc);
    if (penalty === FORBIDDEN) return Infinity;
    const cost = startCost + lengthM * (1 + penalty * this.#costPerPenaltyPoint);
    if (this.#getDistanceM(fromNode) < JUNCTION_RADIUS_M) return cost;

    const turnDegrees = calculateTurnDegrees(
      getEndBearing(graph, this.#labels.getParentArc(fromNode)),
      getStartBearing(graph, arc),
    );
    return Math.abs(turnDegrees) < MIN_TURN_DEGREES ? cost : cost + this.#turnCost;
  }

  #estimateRemainingCost(node: number): number {
    const goal = this.#goal;
    if (!goal) return 0;
    const northM = (goal.lat - getNodeLatitude(this.#graph, node)) * METERS_PER_LATITUDE_DEGREE;
    const eastM = (goal.lon - getNodeLongitude(this.#graph, node)) * this.#metersPerLongitudeDegree;
    return Math.sqrt(northM * northM + eastM * eastM);
  }
}
