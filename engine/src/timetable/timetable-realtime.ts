import { type Point, REALTIME_MAX_AGE_MS } from '@ochava/contract';
import { startOfSecond } from 'date-fns/startOfSecond';

import type { AddedTrip } from './added-trips.ts';

/** The fields that all realtime data about one trip on one service day has in common. */
interface TripObservation {
  readonly tripIndex: number;
  readonly dayNumber: number;
  readonly observedAtMs: number;
  readonly vehicleId: string | null;
}

/** The current values of a visit that differs from the timetable in at least one of them. */
export interface VisitChange {
  readonly position: number;
  readonly stopIndex: number;
  /** The bits of `TimetableData.visitFlags`. */
  readonly flags: number;
  readonly headsign: string;
}

/** The delays, skipped stops and cancellation of one trip. */
export interface TripDeviation extends TripObservation {
  readonly isCancelled: boolean;
  /** A deleted trip is also cancelled, and arrivals omit it. */
  readonly isDeleted: boolean;
  /** The delay in seconds at each position, or null where the feed gives no prediction. */
  readonly arrivalDelays: readonly (number | null)[];
  readonly departureDelays: readonly (number | null)[];
  readonly skippedPositions: readonly number[];
  readonly visitChanges: readonly VisitChange[];
  /** The vehicle has left every position below this one, regardless of the scheduled times. */
  readonly passedStopCount: number;
}

/** A deviation with the times that result from it. Create it with `createTripUpdate`. */
export interface TripUpdate extends TripDeviation {
  /** The expected time at each position, in seconds since the start of the service day. */
  readonly arrivalTimes: Int32Array;
  readonly departureTimes: Int32Array;
}

/** What one entity of a trip updates feed resolves to. */
export type FeedTripUpdate = TripUpdate | AddedTrip;

/** A vehicle's position on a scheduled or an added trip. */
export interface VehicleReport
  extends Pick<TripObservation, 'observedAtMs' | 'vehicleId'>, Readonly<Point> {
  readonly bearing: number | null;
  /** The id of the trip as the feed reports it, which identifies an added trip. */
  readonly tripId: string;
}

/** A report that is matched to a trip of the timetable. */
export type VehicleObservation = VehicleReport & TripObservation;

export function isAddedTrip(update: FeedTripUpdate): update is AddedTrip {
  return 'path' in update;
}

export function findVisitChange(
  update: TripUpdate | undefined,
  position: number,
): VisitChange | undefined {
  return update?.visitChanges.find((change) => change.position === position);
}

export function isFresh(
  { observedAtMs }: Pick<TripObservation, 'observedAtMs'>,
  nowMs: number,
): boolean {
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
  /** All lists include stale entries, which `isFresh` detects. */
  readonly tripUpdates: readonly FeedTripUpdate[];
  readonly addedTrips: readonly AddedTrip[];
  /** The updates that have `visitChanges`. */
  readonly changedTrips: readonly TripUpdate[];
  readonly vehicleReports: readonly VehicleReport[];
  /** The reports that belong to a trip of the timetable. */
  readonly vehicles: readonly VehicleObservation[];
  /** These bounds, in seconds, enclose 0 and the delay at every stop that a vehicle has yet to leave. */
  readonly minDelay: number = 0;
  readonly maxDelay: number = 0;

  readonly #updatesByTrip: ReadonlyMap<number, readonly TripUpdate[]>;
  readonly #vehiclesByTrip: ReadonlyMap<number, readonly VehicleObservation[]>;

  constructor(
    tripUpdates: readonly FeedTripUpdate[] = [],
    vehicleReports: readonly (VehicleReport | VehicleObservation)[] = [],
  ) {
    const scheduledUpdates = tripUpdates.flatMap((update) => (isAddedTrip(update) ? [] : update));
    this.tripUpdates = tripUpdates;
    this.addedTrips = tripUpdates.filter(isAddedTrip);
    this.changedTrips = scheduledUpdates.filter(({ visitChanges }) => visitChanges.length > 0);
    this.vehicleReports = vehicleReports;
    this.vehicles = vehicleReports.filter((vehicle) => 'tripIndex' in vehicle);
    this.#updatesByTrip = Map.groupBy(scheduledUpdates, ({ tripIndex }) => tripIndex);
    this.#vehiclesByTrip = Map.groupBy(this.vehicles, ({ tripIndex }) => tripIndex);
    for (const { arrivalDelays, departureDelays } of scheduledUpdates) {
      for (let position = 0; position < arrivalDelays.length; position++) {
        const arrivalDelay = arrivalDelays[position] ?? 0;
        const departureDelay = departureDelays[position] ?? 0;
        this.minDelay = Math.min(this.minDelay, arrivalDelay, departureDelay);
        this.maxDelay = Math.max(this.maxDelay, arrivalDelay, departureDelay);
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
