import { calculateDistanceMeters, type Point } from '@ochava/contract';

import { EdgeIndex } from './edge-spatial-index.ts';
import { SearchLabels } from './search-labels.ts';
import { type SearchDirection, SearchStates } from './search-states.ts';
import { findStepFreeLocation } from './step-free-location.ts';
import { getEdgeArcs, getTailNode, type StreetGraph } from './street-graph.ts';
import { findNearestLocation, locateOnEdge, type StreetLocation } from './street-location.ts';
import type { StreetProfile, WalkProfile } from './street-profiles.ts';
import {
  buildStreetRoute,
  measureTravel,
  type RouteEndpoints,
  type StreetRoute,
  type Travel,
} from './street-route.ts';
import { type SearchOptions, StreetSearch } from './street-search.ts';

const DEFAULT_MAX_OFFSET_M = 500;
const FIRST_SNAP_RADIUS_M = 20;
const SNAP_RADIUS_GROWTH = 3;
/** Preferences never make a route longer than this multiple of the shortest legal one. */
const MAX_DETOUR_RATIO = 1.25;
/** An exact search for a longer bike route would visit most of a city. */
const MAX_EXACT_BIKE_SEARCH_M = 5000;
const LONG_BIKE_SEARCH_GOAL_WEIGHT = 1.35;
const REDUCED_PREFERENCE_WEIGHTS = [0.5, 0.25];

/** A fixed list of points, such as stops or bike stations, snapped once for many searches. */
export interface StreetTargets {
  /** This array has one entry per point, which is null if no usable street is in range, and undefined until `LazyTargets` has snapped it. */
  readonly locations: readonly (StreetLocation | null | undefined)[];
  /** Maps a node to the targets on its incident edges. */
  readonly targetIndexesByNode: ReadonlyMap<number, readonly number[]>;
}

export interface ReachedTarget extends Travel {
  readonly targetIndex: number;
}

interface ReachQuery {
  readonly origin: StreetLocation;
  readonly targets: StreetTargets;
  readonly maxDistanceM: number;
  /** `backward` measures travel from each target to `origin`. */
  readonly direction?: SearchDirection;
}

interface StreetPath {
  readonly arcs: readonly number[];
  readonly distanceM: number;
}

/** Searches a street graph. Threads share the graph, and each has its own router. */
export class StreetRouter {
  readonly #graph: StreetGraph;
  readonly #edgeIndex: EdgeIndex;
  readonly #statesByKey = new Map<string, SearchStates>();
  #labels = new SearchLabels(0);

  constructor(graph: StreetGraph) {
    this.#graph = graph;
    this.#edgeIndex = new EdgeIndex(graph);
  }

  /** Returns null if no edge that `profile` may use is within `maxOffsetM`. */
  snapPoint(
    { lat, lon }: Point,
    profile: StreetProfile,
    maxOffsetM = DEFAULT_MAX_OFFSET_M,
  ): StreetLocation | null {
    if (profile === 'stepFree')
      return this.#toStepFreeLocation(this.snapPoint({ lat, lon }, 'walk', maxOffsetM));
    for (let radiusM = FIRST_SNAP_RADIUS_M; ; radiusM *= SNAP_RADIUS_GROWTH) {
      const location = findNearestLocation(this.#graph, this.#edgeIndex, {
        point: { lat, lon },
        profile,
        radiusM: Math.min(radiusM, maxOffsetM),
      });
      if (location || radiusM >= maxOffsetM) return location;
    }
  }

  /** Equals `snapPoint`, without its search, for a point that is known to snap to `walkEdge`. */
  snapToWalkEdge(
    { lat, lon }: Point,
    profile: WalkProfile,
    walkEdge: number,
  ): StreetLocation | null {
    const query = { point: { lat, lon }, profile: 'walk', radiusM: Infinity } as const;
    const location = locateOnEdge(this.#graph, walkEdge, query);
    return profile === 'stepFree' ? this.#toStepFreeLocation(location) : location;
  }

  indexTargets(
    points: readonly Point[],
    profile: StreetProfile,
    maxOffsetM = DEFAULT_MAX_OFFSET_M,
  ): StreetTargets {
    return this.#indexLocations(points.map((point) => this.snapPoint(point, profile, maxOffsetM)));
  }

  /** Equals `indexTargets` for `stepFree`, and snaps only the points that need another edge. */
  deriveStepFreeTargets(walkTargets: StreetTargets): StreetTargets {
    return this.#indexLocations(
      walkTargets.locations.map((item) => this.#toStepFreeLocation(item)),
    );
  }

  /**
   * Returns the targets within `maxDistanceM` of travel, including offsets, in order of distance.
   */
  findReachableTargets({ origin, targets, maxDistanceM, direction }: ReachQuery): ReachedTarget[] {
    const search = this.#startSearch({
      origin,
      direction,
      maxDistanceM: maxDistanceM - origin.offsetM,
    });
    const candidateIndexes = new Set<number>();
    const addCandidates = (node: number): void =>
      targets.targetIndexesByNode.get(node)?.forEach((index) => candidateIndexes.add(index));

    // A target on the origin's own edge can be in range when neither end of the edge is.
    this.getEdgeNodes(origin).forEach(addCandidates);
    for (let node = search.settleNextNode(); node !== undefined; node = search.settleNextNode()) {
      addCandidates(node);
    }

    const reachedTargets: ReachedTarget[] = [];
    for (const targetIndex of candidateIndexes) {
      const to = targets.locations[targetIndex];
      const approach = to && search.findApproach(to);
      if (!approach) continue;
      const { distanceM, durationS } = measureTravel({ from: origin, to }, approach.distanceM);
      if (distanceM <= maxDistanceM) reachedTargets.push({ targetIndex, distanceM, durationS });
    }
    return reachedTargets.sort((left, right) => left.distanceM - right.distanceM);
  }

  /**
   * Returns the route that the endpoints' profile prefers, which is at most 25% longer than the
   * shortest one. The search ends at `maxCostM`, which is a distance with its penalties.
   */
  findRoute(endpoints: RouteEndpoints, maxCostM = Infinity): StreetRoute | null {
    const path = this.#findPreferredPath(endpoints, maxCostM);
    return path && buildStreetRoute(this.#graph, endpoints, path.arcs);
  }

  /** Returns the shortest route that obeys access, one-way and turn rules. */
  findShortestRoute(endpoints: RouteEndpoints): StreetRoute | null {
    const path = this.#findPath(endpoints, 0);
    return path && buildStreetRoute(this.#graph, endpoints, path.arcs);
  }

  /**
   * Returns whether a legal path of at most `maxDistanceM` exists. The search ends at that
   * distance.
   */
  hasPathWithin(endpoints: RouteEndpoints, maxDistanceM: number): boolean {
    const path = this.#findPath(endpoints, 0, maxDistanceM);
    return path !== null && path.distanceM <= maxDistanceM;
  }

  #indexLocations(locations: StreetTargets['locations']): StreetTargets {
    const targetIndexesByNode = new Map<number, number[]>();
    locations.forEach((location, targetIndex) => {
      for (const node of location ? this.getEdgeNodes(location) : []) {
        targetIndexesByNode.set(node, [...(targetIndexesByNode.get(node) ?? []), targetIndex]);
      }
    });
    return { locations, targetIndexesByNode };
  }

  #toStepFreeLocation(walkLocation: StreetLocation | null | undefined): StreetLocation | null {
    return walkLocation ? findStepFreeLocation(this.#graph, this.#edgeIndex, walkLocation) : null;
  }

  #startSearch(options: SearchOptions): StreetSearch {
    const { origin, direction = 'forward' } = options;
    const key = `${origin.profile} ${direction}`;
    const states =
      this.#statesByKey.get(key) ?? new SearchStates(this.#graph, origin.profile, direction);
    this.#statesByKey.set(key, states);
    if (this.#labels.stateCount < states.stateCount)
      this.#labels = new SearchLabels(states.stateCount);
    return new StreetSearch(this.#graph, { states, labels: this.#labels }, options);
  }

  #findPreferredPath(endpoints: RouteEndpoints, maxCostM: number): StreetPath | null {
    const preferredPath = this.#findPath(endpoints, 1, maxCostM);
    if (!preferredPath) return null;
    // No path is shorter than the straight line, so most routes need no second search.
    const straightM = calculateDistanceMeters(endpoints.from.streetPoint, endpoints.to.streetPoint);
    if (preferredPath.distanceM <= straightM * MAX_DETOUR_RATIO) return preferredPath;

    // Only a path below this length rules out the preferred one, which keeps the search narrow.
    const shortestPath =
      this.#findPath(endpoints, 0, preferredPath.distanceM / MAX_DETOUR_RATIO) ?? preferredPath;
    const maxDistanceM = shortestPath.distanceM * MAX_DETOUR_RATIO;
    if (preferredPath.distanceM <= maxDistanceM) return preferredPath;
    for (const preferenceWeight of REDUCED_PREFERENCE_WEIGHTS) {
      const path = this.#findPath(endpoints, preferenceWeight);
      if (path && path.distanceM <= maxDistanceM) return path;
    }
    return shortestPath;
  }

  #findPath(
    { from, to }: RouteEndpoints,
    preferenceWeight: number,
    maxCost = Infinity,
  ): StreetPath | null {
    const isLongRide =
      from.profile === 'bike' &&
      calculateDistanceMeters(from.point, to.point) > MAX_EXACT_BIKE_SEARCH_M;
    const search = this.#startSearch({
      origin: from,
      goalWeight: isLongRide && preferenceWeight === 1 ? LONG_BIKE_SEARCH_GOAL_WEIGHT : 1,
      goal: to.streetPoint,
      preferenceWeight,
    });
    const lastNodes = this.getEdgeNodes(to);
    let approach = search.findApproach(to);
    while (search.getFrontierCost() < Math.min(approach?.cost ?? Infinity, maxCost)) {
      const node = search.settleNextNode();
      if (node !== undefined && lastNodes.includes(node)) approach = search.findApproach(to);
    }
    return approach ? { arcs: search.traceArcs(approach), distanceM: approach.distanceM } : null;
  }

  getEdgeNodes({ edge }: StreetLocation): number[] {
    return getEdgeArcs(edge).map((arc) => getTailNode(this.#graph, arc));
  }
}
