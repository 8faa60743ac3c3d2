import { createTripUpdate } from './predicted-times.ts';
import type { Timetable } from './timetable.ts';
import {
  type FeedTripUpdate,
  isAddedTrip,
  type TripDeviation,
  type TripUpdate,
} from './timetable-realtime.ts';

/** The effect of a `NO_SERVICE` alert on one trip. */
export interface TripClosure {
  readonly tripIndex: number;
  readonly dayNumber: number;
  /** The stops that the trip does not serve, or null if the whole trip is cancelled. */
  readonly stopIds: readonly string[] | null;
}

type TripDay = Pick<TripClosure, 'tripIndex' | 'dayNumber'>;

/** Creates an update without predictions, which states that the trip runs as scheduled. */
export function createBlankUpdate(
  timetable: Timetable,
  fields: TripDay & Pick<TripDeviation, 'observedAtMs'>,
): TripUpdate {
  const delays = timetable
    .listPatternStops(timetable.getTripPattern(fields.tripIndex))
    .map(() => null);
  return createTripUpdate(timetable, {
    ...fields,
    vehicleId: null,
    isCancelled: false,
    isDeleted: false,
    arrivalDelays: delays,
    departureDelays: delays,
    skippedPositions: [],
    visitChanges: [],
    passedStopCount: 0,
  });
}

function applyClosure(
  timetable: Timetable,
  update: TripUpdate,
  { stopIds }: TripClosure,
): TripUpdate {
  if (stopIds === null) return { ...update, isCancelled: true };
  const closedPositions = timetable
    .listPatternStops(timetable.getTripPattern(update.tripIndex))
    .flatMap(({ id }, position) => (stopIds.includes(id) ? position : []));
  return { ...update, skippedPositions: [...update.skippedPositions, ...closedPositions] };
}

/**
 * Applies `closures` to `updates`, and appends an update for each closed trip that never expires.
 * That one applies when the trip has no fresh update of its own.
 */
export function applyTripClosures(
  timetable: Timetable,
  updates: readonly FeedTripUpdate[],
  closures: readonly TripClosure[],
): FeedTripUpdate[] {
  const closuresByTrip = Map.groupBy(closures, ({ tripIndex }) => tripIndex);
  const closeTrip = (update: TripUpdate): TripUpdate =>
    (closuresByTrip.get(update.tripIndex) ?? [])
      .filter(({ dayNumber }) => dayNumber === update.dayNumber)
      .reduce((result, closure) => applyClosure(timetable, result, closure), update);
  const lastingUpdates = closures.map(({ tripIndex, dayNumber }) =>
    createBlankUpdate(timetable, { tripIndex, dayNumber, observedAtMs: Infinity }),
  );
  return [...updates, ...lastingUpdates].map((update) =>
    isAddedTrip(update) ? update : closeTrip(update),
  );
}
