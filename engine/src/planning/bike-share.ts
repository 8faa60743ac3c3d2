import {
  type BikeStation,
  calculateDistanceMeters,
  canRentBike,
  canReturnBike,
  STALE_COUNT_AGE_MS,
  STREET_DETOUR_FACTOR,
} from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { Steps } from '../common/steps.ts';
import { PROFILE_SETTINGS } from '../streets/street-profiles.ts';
import type { StreetRoute } from '../streets/street-route.ts';
import type { StreetRouter } from '../streets/street-router.ts';
import type { Walker } from '../transit/walker.ts';
import {
  type StreetStage,
  sumDurationsS,
  sumWeightedDurationsS,
  type Waypoint,
} from './candidate.ts';
import type { PlanContext } from './plan-context.ts';
import {
  type Access,
  type AccessStart,
  createAccess,
  createWalkStages,
  reverseStages,
  type StopAccesses,
} from './stop-access.ts';

const UNLOCK_DURATION_S = 60;
const RETURN_DURATION_S = 30;
/** The cost of relying on a station's last bike or dock, which another rider may take first. */
const LAST_UNIT_PENALTY_S = 420;
/** The cost of relying on an outdated count grows with its age, up to `MAX_STALE_PENALTY_S`. */
const STALE_PENALTY_PER_SECOND = 0.25;
const MAX_STALE_PENALTY_S = 1200;
const MAX_RIDE_DURATION_S = 3600;
const MIN_FEEDER_RIDE_M = 600;
/** The number of stations that are compared at each endpoint of the trip. */
const STATION_OPTION_COUNT = 3;

type StationRole = 'pickup' | 'dropOff';

/** A usable station near the origin or the destination. */
interface StationOption {
  readonly stationIndex: number;
  readonly waypoint: Waypoint;
  /** The stages from the origin or destination to the station. */
  readonly walkStages: readonly StreetStage[];
  readonly costS: number;
}

export interface BikeOptions {
  /**
   * The walk, bike and walk stages without a bus. It is undefined if no pair of usable stations is
   * in range.
   */
  readonly directStages: readonly StreetStage[] | undefined;
  /** The bike accesses from the origin to stops. */
  readonly sources: StopAccesses;
  /** The bike accesses between stops and the destination. */
  readonly targets: StopAccesses;
}

function toStationWaypoint({ id, name, lat, lon }: BikeStation): Waypoint {
  return { stationId: id, name, lat, lon };
}

/** Returns Infinity if `station` cannot be used in `role`. */
function calculateStationPenaltyS(station: BikeStation, role: StationRole, nowMs: number): number {
  const isUsable = role === 'pickup' ? canRentBike(station) : canReturnBike(station);
  if (!isUsable) return Infinity;
  const availableCount = role === 'pickup' ? station.bikes : station.docks;
  const staleS = Math.max(0, nowMs - Date.parse(station.updatedAt) - STALE_COUNT_AGE_MS) / 1000;
  const stalePenaltyS = Math.min(staleS * STALE_PENALTY_PER_SECOND, MAX_STALE_PENALTY_S);
  return stalePenaltyS + (availableCount === 1 ? LAST_UNIT_PENALTY_S : 0);
}

function createBikeStage(from: Waypoint, to: Waypoint, rideS: number): StreetStage {
  return { mode: 'bike', from, to, durationS: UNLOCK_DURATION_S + rideS + RETURN_DURATION_S };
}

export function findBikeRoute(
  router: StreetRouter,
  { from: fromPoint, to: toPoint }: Pick<StreetStage, 'from' | 'to'>,
): StreetRoute | null {
  const from = router.snapPoint(fromPoint, 'bike');
  const to = router.snapPoint(toPoint, 'bike');
  return from && to && router.findRoute({ from, to });
}

function findStationOptions(
  { stationRouter, stations, walker, nowMs }: PlanContext,
  endpoint: Waypoint,
  role: StationRole,
): StationOption[] {
  return stationRouter
    .findWalks(endpoint, walker)
    .map(({ targetIndex, durationS }) => {
      const station = getItem(stations, targetIndex);
      const waypoint = toStationWaypoint(station);
      const walkStages = createWalkStages(endpoint, waypoint, durationS);
      const costS =
        sumWeightedDurationsS(walkStages, walker) + calculateStationPenaltyS(station, role, nowMs);
      return { stationIndex: targetIndex, waypoint, walkStages, costS };
    })
    .filter(({ costS }) => costS < Infinity)
    .sort((left, right) => left.costS - right.costS)
    .slice(0, STATION_OPTION_COUNT);
}

function estimatePairCostS(pickup: StationOption, dropOff: StationOption, walker: Walker): number {
  const rideM = calculateDistanceMeters(pickup.waypoint, dropOff.waypoint) * STREET_DETOUR_FACTOR;
  const rideS = rideM / PROFILE_SETTINGS.bike.speedMetersPerSecond;
  const ride = createBikeStage(pickup.waypoint, dropOff.waypoint, rideS);
  return pickup.costS + sumWeightedDurationsS([ride], walker) + dropOff.costS;
}

function findDirectStages(
  { streetRouter, walker }: PlanContext,
  pickups: readonly StationOption[],
  dropOffs: readonly StationOption[],
): StreetStage[] | undefined {
  const [pair] = pickups
    .flatMap((pickup) =>
      dropOffs.map((dropOff) => ({
        pickup,
        dropOff,
        costS: estimatePairCostS(pickup, dropOff, walker),
      })),
    )
    .filter(({ pickup, dropOff }) => pickup.stationIndex !== dropOff.stationIndex)
    .sort((left, right) => left.costS - right.costS);
  if (!pair) return undefined;

  const { pickup, dropOff } = pair;
  const route = findBikeRoute(streetRouter, { from: pickup.waypoint, to: dropOff.waypoint });
  if (!route || route.durationS > MAX_RIDE_DURATION_S) return undefined;

  const ride = { ...createBikeStage(pickup.waypoint, dropOff.waypoint, route.durationS), route };
  return [...pickup.walkStages, ride, ...reverseStages(dropOff.walkStages)];
}

function keepCheaperAccess<Item extends Access | AccessStart>(
  accesses: Map<number, Item>,
  key: number,
  access: Item,
): void {
  if (access.costS < (accesses.get(key)?.costS ?? Infinity)) accesses.set(key, access);
}

/**
 * Returns, by station index, the cheapest walk and ride to each station that is usable in
 * `transferRole`.
 */
function findStationAccesses(
  { stationRouter, stations, walker, nowMs }: PlanContext,
  options: readonly StationOption[],
  transferRole: StationRole,
): Map<number, AccessStart> {
  const accesses = new Map<number, AccessStart>();
  const direction = transferRole === 'dropOff' ? 'forward' : 'backward';
  for (const option of options) {
    for (const reached of stationRouter.findFeederRides(option.stationIndex, direction)) {
      if (reached.distanceM < MIN_FEEDER_RIDE_M) continue;
      const station = getItem(stations, reached.targetIndex);
      const ride = createBikeStage(option.waypoint, toStationWaypoint(station), reached.durationS);
      const stages = [...option.walkStages, ride];
      keepCheaperAccess(accesses, reached.targetIndex, {
        waypoint: ride.to,
        stages,
        durationS: sumDurationsS(stages),
        costS:
          option.costS +
          sumWeightedDurationsS([ride], walker) +
          calculateStationPenaltyS(station, transferRole, nowMs),
      });
    }
  }
  return accesses;
}

/**
 * Returns the accesses to the stops around the stations that are usable in `transferRole`. Their stages
 * start at the endpoint of `options`.
 */
function findBikeAccesses(
  context: PlanContext,
  options: readonly StationOption[],
  transferRole: StationRole,
): StopAccesses {
  const { stationRouter, stopGraph } = context;
  const accesses = new Map<number, Access>();
  for (const [stationIndex, start] of findStationAccesses(context, options, transferRole)) {
    for (const walk of stationRouter.findStopWalks(stationIndex, stopGraph)) {
      keepCheaperAccess(accesses, walk.targetIndex, createAccess(stopGraph, start, walk));
    }
  }
  return accesses;
}

export function* findBikeOptions(
  context: PlanContext,
  origin: Waypoint,
  destination: Waypoint,
): Steps<BikeOptions> {
  const pickups = findStationOptions(context, origin, 'pickup');
  const dropOffs = findStationOptions(context, destination, 'dropOff');
  yield;
  const directStages = findDirectStages(context, pickups, dropOffs);
  yield;
  const sources = findBikeAccesses(context, pickups, 'dropOff');
  yield;
  const targets = findBikeAccesses(context, dropOffs, 'pickup');
  return { directStages, sources, targets };
}
