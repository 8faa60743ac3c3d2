import type { Stop } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { mapInSteps, type Steps } from '../common/steps.ts';
import { type Continuation, mirrorContinuation } from './continuations.ts';
import type { Footpaths } from './footpaths.ts';
import type { Route } from './route.ts';

export type NetworkStop = Readonly<
  Pick<Stop, 'id' | 'name' | 'lat' | 'lon' | 'platformCode' | 'wheelchairAccess'>
>;

/** The points of `listWalkPoints`, at the same indexes, followed by the temporary stops of alerts. */
export interface StopGraph {
  readonly stops: readonly NetworkStop[];
  readonly footpaths: Footpaths;
}

const MIRRORED_ROUTES_PER_STEP = 200;

/** This value is greater than any position in a route. */
export const NO_POSITION = 2 ** 29;

interface NetworkDefinition {
  readonly stops: readonly NetworkStop[];
  readonly routes: readonly Route[];
  readonly continuations: readonly Continuation[];
  readonly epochMs: number;
}

/**
 * The input of RAPTOR: the routes of a time window, with realtime updates and alerts applied.
 *
 * Times are seconds since `epochMs`. A *call* is a (route, position) pair at a stop.
 */
export class TransitNetwork {
  readonly stops: readonly NetworkStop[];
  readonly routes: readonly Route[];
  readonly epochMs: number;
  /** The continuations of each route that has any, in the order of its trips. */
  readonly continuationsByRoute: ReadonlyMap<Route, readonly Continuation[]>;

  readonly #callStarts: Int32Array;
  readonly #callRouteIndexes: Int32Array;
  readonly #callPositions: Int32Array;
  readonly #firstPositions: Int32Array;
  #mirror: TransitNetwork | undefined;

  constructor({ stops, routes, continuations, epochMs }: NetworkDefinition) {
    this.stops = stops;
    this.routes = routes;
    this.epochMs = epochMs;
    this.#firstPositions = new Int32Array(routes.length);
    this.continuationsByRoute = Map.groupBy(
      [...continuations].sort((left, right) => left.from.tripIndex - right.from.tripIndex),
      ({ from }) => from.route,
    );

    // Counting sort by stop: each entry counts down from the end of its stop's calls to their start.
    const callCounts = new Int32Array(stops.length + 1);
    this.#visitCalls((stop) => (callCounts[stop] = (callCounts[stop] ?? 0) + 1));
    let callCount = 0;
    this.#callStarts = callCounts.map((count) => (callCount += count));
    this.#callRouteIndexes = new Int32Array(callCount);
    this.#callPositions = new Int32Array(callCount);
    this.#visitCalls((stop, routeIndex, position) => {
      const call = this.getCallStart(stop) - 1;
      this.#callStarts[stop] = call;
      this.#callRouteIndexes[call] = routeIndex;
      this.#callPositions[call] = position;
    });
  }

  getStop(stop: number): NetworkStop {
    return getItem(this.stops, stop);
  }

  getRoute(routeIndex: number): Route {
    return getItem(this.routes, routeIndex);
  }

  getCallStart(stop: number): number {
    return this.#callStarts[stop] ?? 0;
  }

  getCallEnd(stop: number): number {
    return this.getCallStart(stop + 1);
  }

  getCallRouteIndex(call: number): number {
    return this.#callRouteIndexes[call] ?? 0;
  }

  getCallPosition(call: number): number {
    return this.#callPositions[call] ?? 0;
  }

  /**
   * Returns the position at which each route first calls at any of `stops`, or `NO_POSITION`. Every
   * round of a search needs this, so each call overwrites the previous result.
   */
  findFirstPositions(stops: readonly number[]): Int32Array {
    const starts = this.#callStarts;
    const routeIndexes = this.#callRouteIndexes;
    const positions = this.#callPositions;
    const firstPositions = this.#firstPositions.fill(NO_POSITION);
    for (const stop of stops) {
      for (let call = starts[stop] ?? 0, end = starts[stop + 1] ?? 0; call < end; call++) {
        const routeIndex = routeIndexes[call] ?? 0;
        const position = positions[call] ?? 0;
        if (position < (firstPositions[routeIndex] ?? 0)) firstPositions[routeIndex] = position;
      }
    }
    return firstPositions;
  }

  /** Returns the position at which each route last calls at any of `stops`, or 0. */
  findLastPositions(stops: readonly number[]): Int32Array {
    const starts = this.#callStarts;
    const routeIndexes = this.#callRouteIndexes;
    const positions = this.#callPositions;
    const lastPositions = new Int32Array(this.routes.length);
    for (const stop of stops) {
      for (let call = starts[stop] ?? 0, end = starts[stop + 1] ?? 0; call < end; call++) {
        const routeIndex = routeIndexes[call] ?? 0;
        const position = positions[call] ?? 0;
        if (position > (lastPositions[routeIndex] ?? 0)) lastPositions[routeIndex] = position;
      }
    }
    return lastPositions;
  }

  toDate(time: number): Date {
    return new Date(this.epochMs + time * 1000);
  }

  /**
   * Returns the network in reversed time, in which an earliest arrival corresponds to a latest
   * departure in this network.
   */
  getMirror(): TransitNetwork {
    this.#mirror ??= new TransitNetwork({
      stops: this.stops,
      routes: this.routes.map((route) => route.getMirror()),
      continuations: [...this.continuationsByRoute.values()].flat().map(mirrorContinuation),
      epochMs: this.epochMs,
    });
    return this.#mirror;
  }

  /** Builds the result of `getMirror`, which would otherwise make one long step. */
  *prepareMirror(): Steps<void> {
    if (this.#mirror) return;
    yield* mapInSteps(this.routes, (route) => route.getMirror(), MIRRORED_ROUTES_PER_STEP);
    this.getMirror();
    yield;
  }

  #visitCalls(onCall: (stop: number, routeIndex: number, position: number) => void): void {
    this.routes.forEach((route, routeIndex) => {
      for (let position = 0; position < route.stopCount; position++) {
        onCall(route.getStop(position), routeIndex, position);
      }
    });
  }
}
