import { parseGtfsDate, parseGtfsTime, parseRunId } from '@ochava/engine/timetable/gtfs-values.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import {
  MILLISECONDS_PER_DAY,
  SECONDS_PER_DAY,
  type ServiceDay,
} from '@ochava/engine/timetable/timetable-calendar.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

type TripDescriptor = transit_realtime.ITripDescriptor;

const { ScheduleRelationship } = bindings.transit_realtime.TripDescriptor;

/** These describe an extra trip, even if they name a scheduled one. */
const EXTRA_TRIP_RELATIONSHIPS = new Set([
  ScheduleRelationship.ADDED,
  ScheduleRelationship.DUPLICATED,
  ScheduleRelationship.NEW,
]);

export interface MatchedTrip {
  readonly tripIndex: number;
  readonly serviceDay: ServiceDay;
}

function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Finds the scheduled trip and the service day that a GTFS-Realtime `TripDescriptor` refers to. */
export class TripMatcher {
  readonly timetable: Timetable;
  /** The runs of each frequency-based trip, by `trip_id`. */
  readonly #runsByTripId: ReadonlyMap<string | undefined, readonly number[]>;
  readonly #tripsByLineId: ReadonlyMap<string, readonly number[]>;

  constructor(timetable: Timetable) {
    const trips = Array.from({ length: timetable.tripCount }, (_, index) => index);
    this.timetable = timetable;
    this.#runsByTripId = Map.groupBy(
      trips,
      (trip) => parseRunId(timetable.getTripId(trip))?.tripId,
    );
    this.#tripsByLineId = Map.groupBy(
      trips,
      (trip) => timetable.getPatternLine(timetable.getTripPattern(trip)).summary.id,
    );
  }

  matchTrip(descriptor: TripDescriptor, feedTimeMs: number): MatchedTrip | undefined {
    if (
      EXTRA_TRIP_RELATIONSHIPS.has(
        descriptor.scheduleRelationship ?? ScheduleRelationship.SCHEDULED,
      )
    ) {
      return undefined;
    }

    const { timetable } = this;
    const candidates = this.#listTrips(descriptor).flatMap((tripIndex) =>
      this.#listServiceDays(descriptor, tripIndex, feedTimeMs)
        .filter((day) => timetable.isPatternActive(timetable.getTripPattern(tripIndex), day))
        .map((serviceDay) => ({ tripIndex, serviceDay })),
    );
    return findMinimum(candidates, ({ tripIndex, serviceDay }) =>
      Math.abs(serviceDay.startMs + this.#getStartTime(tripIndex) * 1000 - feedTimeMs),
    );
  }

  #listTrips({ tripId, routeId, directionId, startTime: startTimeText }: TripDescriptor): number[] {
    const { timetable } = this;
    const tripIndex = tripId ? timetable.findTripIndex(tripId) : undefined;
    if (tripIndex !== undefined) return [tripIndex];

    const startTime = parseGtfsTime(startTimeText ?? '');
    if (startTime === undefined) return [];
    if (tripId) {
      // A run that keeps a headway rather than exact times starts near a scheduled run.
      const runs = this.#runsByTripId.get(tripId) ?? [];
      const nearestRun = findMinimum(runs, (run) => Math.abs(this.#getStartTime(run) - startTime));
      return nearestRun === undefined ? [] : [nearestRun];
    }
    return (this.#tripsByLineId.get(routeId ?? '') ?? []).filter(
      (trip) =>
        this.#getStartTime(trip) === startTime &&
        timetable.getPatternDirection(timetable.getTripPattern(trip)) === directionId,
    );
  }

  #listServiceDays(
    descriptor: TripDescriptor,
    tripIndex: number,
    feedTimeMs: number,
  ): ServiceDay[] {
    const dayNumber = parseGtfsDate(descriptor.startDate ?? '');
    if (dayNumber === undefined) {
      const marginMs = MILLISECONDS_PER_DAY / 2;
      return this.timetable.listServiceDays(feedTimeMs - marginMs, feedTimeMs + marginMs);
    }
    // Some feeds write Saturday 01:30 for the trip that the schedule has on Friday at 25:30.
    const isCalendarDate =
      parseGtfsTime(descriptor.startTime ?? '') === this.#getStartTime(tripIndex) - SECONDS_PER_DAY;
    return [this.timetable.getServiceDay(isCalendarDate ? dayNumber - 1 : dayNumber)];
  }

  #getStartTime(tripIndex: number): number {
    return this.timetable.getDepartureTime(tripIndex, 0);
  }
}
