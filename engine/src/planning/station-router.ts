import type { Point } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { SearchDirection } from '../streets/search-states.ts';
import type { WalkProfile } from '../streets/street-profiles.ts';
import type { ReachedTarget, StreetRouter, StreetTargets } from '../streets/street-router.ts';
import type { WalkableStopGraph } from '../transit/find-footpaths.ts';
import { applyWalkSpeed, getWalkProfile, type Walker } from '../transit/walker.ts';

const MAX_STATION_OFFSET_M = 200;
const MAX_STATION_WALK_M = 1200;
const MAX_STOP_WALK_M = 250;
/** The maximum length of a bike ride before or after a bus. */
const MAX_FEEDER_RIDE_M = 4000;

/** Memoized street searches over a fixed list of bike station positions. */
export class StationRouter {
  readonly #router: StreetRouter;
  readonly #stations: readonly Point[];
  readonly #walkTargets: Readonly<Record<WalkProfile, StreetTargets>>;
  readonly #bikeTargets: StreetTargets;
  readonly #rides: Record<SearchDirection, ReachedTarget[][]> = { forward: [], backward: [] };
  readonly #stopWalksByGraph = new WeakMap<WalkableStopGraph, ReachedTarget[][]>();

  constructor(router: StreetRouter, stations: readonly Point[]) {
    this.#router = router;
    this.#stations = stations;
    const walk = router.indexTargets(stations, 'walk', MAX_STATION_OFFSET_M);
    this.#walkTargets = { walk, stepFree: router.deriveStepFreeTargets(walk) };
    this.#bikeTargets = router.indexTargets(stations, 'bike', MAX_STATION_OFFSET_M);
  }

  /** Returns the stations within walking distance of `point` that are on the bike network. */
  findWalks(point: Point, walker: Walker): ReachedTarget[] {
    const profile = getWalkProfile(walker);
    const origin = this.#router.snapPoint(point, profile);
    if (!origin) return [];
    return this.#router
      .findReachableTargets({
        origin,
        targets: this.#walkTargets[profile],
        maxDistanceM: MAX_STATION_WALK_M,
      })
      .filter(({ targetIndex }) => this.#bikeTargets.locations[targetIndex])
      .map((walk) => applyWalkSpeed(walk, walker));
  }

  /** Returns the rides from a station or, if `direction` is `backward`, to it. */
  findFeederRides(stationIndex: number, direction: SearchDirection): ReachedTarget[] {
    const origin = this.#bikeTargets.locations[stationIndex];
    if (!origin) return [];
    const query = {
      origin,
      targets: this.#bikeTargets,
      maxDistanceM: MAX_FEEDER_RIDE_M,
      direction,
    };
    return (this.#rides[direction][stationIndex] ??= this.#router.findReachableTargets(query));
  }

  /** Returns the walks between a station and nearby stops. `targetIndex` is a stop index. */
  findStopWalks(stationIndex: number, stopGraph: WalkableStopGraph): ReachedTarget[] {
    const { stopFinder, walker } = stopGraph;
    const walksByStation = this.#stopWalksByGraph.get(stopGraph) ?? [];
    this.#stopWalksByGraph.set(stopGraph, walksByStation);
    const station = getItem(this.#stations, stationIndex);
    return (walksByStation[stationIndex] ??= stopFinder.findWalks(
      station,
      MAX_STOP_WALK_M,
      walker,
    ));
  }
}
