import { type Point, REALTIME_MAX_AGE_MS } from '@ochava/contract';

/** What a realtime feed reported about one trip on one service day. */
interface TripObservation {
  readonly tripIndex: number;
  readonly dayNumber: number;
  readonly observedAtMs: number;
  readonly vehicleId: string | null;
}

export interface TripUpdate extends TripObservation {
  readonly isCancelled: boolean;
  /** Seconds at each position, or null without a prediction. Predicted times never decrease. */
  readonly arrivalDelays: readonly (number | null)[];
  readonly departureDelays: readonly (number | null)[];
  readonly skippedPositions: readonly number[];
  /** The vehicle has left every position below this one, whatever the schedule says. */
  readonly passedStopCount: number;
}

export interface VehicleObservation extends TripObservation, Readonly<Point> {
  readonly bearing: number | null;
}

export function isFresh({ observedAtMs }: TripObservation, nowMs: number): boolean {
  return nowMs - observedAtMs <= REALTIME_MAX_AGE_MS;
}

function findFresh<Observation extends TripObservation>(
  observations: readonly Observation[] | undefined,
  dayNumber: number,
  nowMs: number,
): Observation | undefined {
  return observations?.find((item) => item.dayNumber === dayNumber && isFresh(item, nowMs));
}

/** The immutable content of the latest GTFS-Realtime messages, resolved against a timetable. */
export class RealtimeSnapshot {
  /** Includes stale entries; filter them with `isFresh`. */
  readonly tripUpdates: readonly TripUpdate[];
  readonly vehicles: readonly VehicleObservation[];
  /** The range of all delays in seconds, including 0. */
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

  /** Undefined if the trip has no update that is fresh at `nowMs`. */
  findTripUpdate(tripIndex: number, dayNumber: number, nowMs: number): TripUpdate | undefined {
    return findFresh(this.#updatesByTrip.get(tripIndex), dayNumber, nowMs);
  }

  findVehicle(tripIndex: number, dayNumber: number, nowMs: number): VehicleObservation | undefined {
    return findFresh(this.#vehiclesByTrip.get(tripIndex), dayNumber, nowMs);
  }
}
