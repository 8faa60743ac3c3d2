import { type Point, REALTIME_MAX_AGE_MS } from '@ochava/contract';
import { startOfSecond } from 'date-fns/startOfSecond';

/** The fields that all realtime data about one trip on one service day has in common. */
interface TripObservation {
  readonly tripIndex: number;
  readonly dayNumber: number;
  readonly observedAtMs: number;
  readonly vehicleId: string | null;
}

/** The delays, skipped stops and cancellation of one trip. */
export interface TripDeviation extends TripObservation {
  readonly isCancelled: boolean;
  /** The delay in seconds at each position, or null where the feed gives no prediction. */
  readonly arrivalDelays: readonly (number | null)[];
  readonly departureDelays: readonly (number | null)[];
  readonly skippedPositions: readonly number[];
  /** The vehicle has left every position below this one, regardless of the scheduled times. */
  readonly passedStopCount: number;
}

/** A deviation with the times that result from it. Create it with `createTripUpdate`. */
export interface TripUpdate extends TripDeviation {
  /** The expected time at each position, in seconds since the start of the service day. */
  readonly arrivalTimes: readonly number[];
  readonly departureTimes: readonly number[];
}

export interface VehicleObservation extends TripObservation, Readonly<Point> {
  readonly bearing: number | null;
}

export function isFresh({ observedAtMs }: TripObservation, nowMs: number): boolean {
  return nowMs - observedAtMs <= REALTIME_MAX_AGE_MS;
}

/** Formats the time of an observation as an ISO 8601 instant in whole seconds. */
export function formatObservedAt({ observedAtMs }: TripObservation): string {
  return startOfSecond(observedAtMs).toISOString();
}

function findFreshObservation<Observation extends TripObservation>(
  observations: readonly Observation[] | undefined,
  dayNumber: number,
  nowMs: number,
): Observation | undefined {
  return observations?.find((item) => item.dayNumber === dayNumber && isFresh(item, nowMs));
}

/** The immutable content of the latest GTFS-Realtime messages, resolved against a timetable. */
export class RealtimeSnapshot {
  /** Both lists include stale entries, which `isFresh` detects. */
  readonly tripUpdates: readonly TripUpdate[];
  readonly vehicles: readonly VehicleObservation[];
  /** These bounds, in seconds, enclose 0 and the delay at every stop that a vehicle has yet to leave. */
  readonly minDelay: number = 0;
  readonly maxDelay: number = 0;

  readonly #updatesByTrip: ReadonlyMap<number, readonly TripUpdate[]>;
  readonly #vehiclesByTrip: ReadonlyMap<number, readonly VehicleObservation[]>;

  constructor(
    tripUpdates: readonly TripUpdate[] = [],
    vehicles: readonly VehicleObservation[] = [],
  ) {
    this.tripUpdates = tripUpdates;
    this.vehicles = vehicles;
    this.#updatesByTrip = Map.groupBy(tripUpdates, ({ tripIndex }) => tripIndex);
    this.#vehiclesByTrip = Map.groupBy(vehicles, ({ tripIndex }) => tripIndex);
    for (const { arrivalDelays, departureDelays } of tripUpdates) {
      for (const delay of arrivalDelays.concat(departureDelays)) {
        this.minDelay = Math.min(this.minDelay, delay ?? 0);
        this.maxDelay = Math.max(this.maxDelay, delay ?? 0);
      }
    }
  }

  /** Returns undefined if the trip has no update that is fresh at `nowMs`. */
  findTripUpdate(tripIndex: number, dayNumber: number, nowMs: number): TripUpdate | undefined {
    return findFreshObservation(this.#updatesByTrip.get(tripIndex), dayNumber, nowMs);
  }

  findVehicle(tripIndex: number, dayNumber: number, nowMs: number): VehicleObservation | undefined {
    return findFreshObservation(this.#vehiclesByTrip.get(tripIndex), dayNumber, nowMs);
  }
}
