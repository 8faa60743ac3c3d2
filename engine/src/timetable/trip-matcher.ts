import type { DirectionId } from '@ochava/contract';

import { parseRunId } from './gtfs-values.ts';
import type { Timetable } from './timetable.ts';
import { MILLISECONDS_PER_DAY, SECONDS_PER_DAY, type ServiceDay } from './timetable-calendar.ts';

/** The fields with which a realtime feed identifies a trip. Each one is undefined if it is absent. */
export interface TripReference {
  readonly tripId: string | undefined;
  readonly lineId: string | undefined;
  readonly directionId: DirectionId | undefined;
  /** The departure time at the first stop, in seconds since the start of the day `dayNumber`. */
  readonly startTime: number | undefined;
  readonly dayNumber: number | undefined;
}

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

/** Finds the scheduled trip and the service day that a realtime feed refers to. */
export class TripMatcher {
  readonly timetable: Timetable;
  /** The trip indexes of the runs of each frequency-based trip, by `trip_id`. */
  readonly #runsByTripId: ReadonlyMap<string | undefined, readonly number[]>;
  readonly #tripsByLineId: ReadonlyMap<string | undefined, readonly number[]>;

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

  /** Returns the trip that fits `reference` and starts nearest to `feedTimeMs`, if any fits. */
  matchTrip(reference: TripReference, feedTimeMs: number): MatchedTrip | undefined {
    const { timetable } = this;
    const candidates = this.#listTrips(reference).flatMap((tripIndex) =>
      this.#listServiceDays(reference, tripIndex, feedTimeMs)
        .filter((day) => timetable.isPatternActive(timetable.getTripPattern(tripIndex), day))
        .map((serviceDay) => ({ tripIndex, serviceDay })),
    );
    return findMinimum(candidates, ({ tripIndex, serviceDay }) =>
      Math.abs(serviceDay.startMs + this.#getStartTime(tripIndex) * 1000 - feedTimeMs),
    );
  }

  #listTrips({ tripId, lineId, directionId, startTime }: TripReference): number[] {
    const { timetable } = this;
    const tripIndex = tripId ? timetable.findTripIndex(tripId) : undefined;
    if (tripIndex !== undefined) return [tripIndex];

    if (startTime === undefined) return [];
    if (tripId) {
      // A run that keeps a headway rather than exact times starts near a scheduled run.
      const runs = this.#runsByTripId.get(tripId) ?? [];
      const nearestRun = findMinimum(runs, (run) => this.#getStartOffset(run, startTime));
      return nearestRun === undefined ? [] : [nearestRun];
    }
    return (this.#tripsByLineId.get(lineId) ?? []).filter(
      (trip) =>
        this.#getStartOffset(trip, startTime) === 0 &&
        timetable.getPatternDirection(timetable.getTripPattern(trip)) === (directionId ?? 0),
    );
  }

  #listServiceDays(
    { dayNumber, startTime }: TripReference,
    tripIndex: number,
    feedTimeMs: number,
  ): ServiceDay[] {
    if (dayNumber === undefined) {
      const marginMs = MILLISECONDS_PER_DAY / 2;
      return this.timetable.listServiceDays(feedTimeMs - marginMs, feedTimeMs + marginMs);
    }
    const isCalendarDate = this.#isCalendarStartTime(tripIndex, startTime);
    return [this.timetable.getServiceDay(isCalendarDate ? dayNumber - 1 : dayNumber)];
  }

  /** Some feeds write Saturday 01:30 for the trip that the schedule has on Friday at 25:30. */
  #isCalendarStartTime(tripIndex: number, startTime: number | undefined): boolean {
    return startTime === this.#getStartTime(tripIndex) - SECONDS_PER_DAY;
  }

  #getStartOffset(tripIndex: number, startTime: number): number {
    if (this.#isCalendarStartTime(tripIndex, startTime)) return 0;
    return Math.abs(this.#getStartTime(tripIndex) - startTime);
  }

  #getStartTime(tripIndex: number): number {
    return this.timetable.getDepartureTime(tripIndex, 0);
  }
}
