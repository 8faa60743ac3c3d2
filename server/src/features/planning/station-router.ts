import type { Point } from '@ochava/contract';

import type {
  ReachedTarget,
  StreetRouter,
  StreetTargets,
} from '../../routing/street/street-router.ts';
import type { SearchDirection } from '../../routing/street/street-search.ts';

const MAX_STATION_OFFSET_M = 200;
const MAX_STATION_WALK_M = 1200;
/** The longest bike ride before or after a bus. */
const MAX_FEEDER_RIDE_M = 4000;

/** Street searches over a fixed list of bike station positions; `targetIndex` indexes that list. */
export class StationRouter {
  readonly #router: StreetRouter;
  readonly #walkTargets: StreetTargets;
  readonly #bikeTargets: StreetTargets;
  readonly #rides = {
    forward: new Map<number, ReachedTarget[]>(),
    backward: new Map<number, ReachedTarget[]>(),
  };

  constructor(router: StreetRouter, stations: readonly Point[]) {
    this.#router = router;
    this.#walkTargets = router.indexTargets(stations, 'walk', MAX_STATION_OFFSET_M);
    this.#bikeTargets = router.indexTargets(stations, 'bike', MAX_STATION_OFFSET_M);
  }

  /** The stations within walking distance of `point` that are on the bike network. */
  findWalks(point: Point): ReachedTarget[] {
    const origin = this.#router.snapPoint(point, 'walk');
    if (!origin) return [];
    return this.#router
      .findReachableTargets({
        origin,
        targets: this.#walkTargets,
        maxDistanceM: MAX_STATION_WALK_M,
      })
      .filter(({ targetIndex }) => this.#bikeTargets.locations[targetIndex]);
  }

  /** The rides from a station or, if `direction` is `backward`, to it. */
  findFeederRides(stationIndex: number, direction: SearchDirection): ReachedTarget[] {
    const origin = this.#bikeTargets.locations[stationIndex];
    if (!origin) return [];
    const rides =
      this.#rides[direction].get(stationIndex) ??
      this.#router.findReachableTargets({
        origin,
        targets: this.#bikeTargets,
        maxDistanceM: MAX_FEEDER_RIDE_M,
        direction,
      });
    this.#rides[direction].set(stationIndex, rides);
    return rides;
  }
}
