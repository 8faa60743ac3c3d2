import { REALTIME_MAX_AGE_MS } from '@ochava/contract';
import { getItem } from '@ochava/engine/common/get-item.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { TripUpdate } from '@ochava/engine/timetable/timetable-realtime.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber, getTimestampMs } from './decode-feed-message.ts';
import type { MatchedTrip, TripMatcher } from './trip-matcher.ts';
import { getVehicleId } from './vehicle-positions.ts';

type StopTimeUpdate = transit_realtime.TripUpdate.IStopTimeUpdate;

const { CANCELED, DELETED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const { NO_DATA, SKIPPED } =
  bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** A larger deviation means that the prediction belongs to another trip or day. */
const MAX_DELAY_SECONDS = 4 * 3600;

interface ScheduledTrip extends MatchedTrip {
  readonly timetable: Timetable;
  readonly patternIndex: number;
}

interface StopEvent {
  /** Seconds since the Unix epoch. */
  readonly scheduledTime: number;
  readonly statedDelay: number | null;
  readonly hasData: boolean;
}

interface Delays {
  readonly arrivalDelays: (number | null)[];
  readonly departureDelays: (number | null)[];
}

/** The updates by position. `stop_sequence` decides, unless `stop_id` names another stop of the trip. */
function locateUpdates(
  updates: readonly StopTimeUpdate[],
  { timetable, patternIndex }: ScheduledTrip,
): Map<number, StopTimeUpdate> {
  const stopIds = timetable.listPatternStops(patternIndex).map(({ id }) => id);
  const sequences = stopIds.map((_, position) => timetable.getStopSequence(patternIndex, position));
  const updatesByPosition = new Map<number, StopTimeUpdate>();
  let nextPosition = 0;
  for (const update of updates) {
    const sequencePosition = sequences.indexOf(getOptionalNumber(update, 'stopSequence') ?? -1);
    const position =
      !update.stopId || update.stopId === stopIds[sequencePosition]
        ? sequencePosition
        : stopIds.indexOf(update.stopId, nextPosition);
    if (position !== -1) {
      updatesByPosition.set(position, update);
      nextPosition = position + 1;
    } else if (sequencePosition >= nextPosition) {
      // Another platform, or a stop that the timetable lacks; a later exact match replaces it.
      updatesByPosition.set(sequencePosition, update);
    }
  }
  return updatesByPosition;
}

function discardImplausible(delay: number | null): number | null {
  return delay !== null && Math.abs(delay) <= MAX_DELAY_SECONDS ? delay : null;
}

function getEventDelay(event: StopTimeUpdate['arrival'], scheduledSeconds: number): number | null {
  if (!event) return null;
  const time = getOptionalNumber(event, 'time');
  return discardImplausible(time ? time - scheduledSeconds : getOptionalNumber(event, 'delay'));
}

/** The arrival and then the departure at each stop. */
function listEvents(
  updates: ReadonlyMap<number, StopTimeUpdate>,
  { timetable, tripIndex, patternIndex, serviceDay }: ScheduledTrip,
): StopEvent[] {
  const events: StopEvent[] = [];
  for (let position = 0; position < timetable.getPatternStopCount(patternIndex); position++) {
    const arrivalTime = serviceDay.startMs / 1000 + timetable.getArrivalTime(tripIndex, position);
    const departureTime =
      serviceDay.startMs / 1000 + timetable.getDepartureTime(tripIndex, position);
    const update = updates.get(position);
    const hasData = update?.scheduleRelationship !== NO_DATA;
    const arrivalDelay = getEventDelay(update?.arrival, arrivalTime);
    const departureDelay = getEventDelay(update?.departure, departureTime);
    // A vehicle waits at its first stop, so only its departure matters there.
    const statedDelay =
      position === 0 ? (departureDelay ?? arrivalDelay) : (arrivalDelay ?? departureDelay);
    events.push(
      { scheduledTime: arrivalTime, statedDelay, hasData },
      { scheduledTime: departureTime, statedDelay: departureDelay, hasData },
    );
  }
  return events;
}

/** Applies each stated delay to the following events, such that predicted times never decrease. */
function propagateDelays(events: readonly StopEvent[], tripDelay: number | null): Delays {
  let delay = tripDelay;
  let statedTime = -Infinity;
  const delays = events.map(({ scheduledTime, statedDelay, hasData }) => {
    if (!hasData) {
      delay = null;
    } else if (statedDelay !== null) {
      statedTime = Math.max(statedTime, scheduledTime + statedDelay);
      delay = statedTime - scheduledTime;
    }
    return delay;
  });

  // A vehicle that recovers its delay reaches the stops in between no later than the next stated time.
  let nextTime = Infinity;
  for (let index = events.length - 1; index >= 0; index--) {
    const eventDelay = getItem(delays, index);
    if (eventDelay === null) continue;
    const { scheduledTime } = getItem(events, index);
    nextTime = Math.min(nextTime, scheduledTime + eventDelay);
    delays[index] = nextTime - scheduledTime;
  }
  return {
    arrivalDelays: delays.filter((_, index) => index % 2 === 0),
    departureDelays: delays.filter((_, index) => index % 2 === 1),
  };
}

/** Feeds omit the stops behind a vehicle, where the schedule would still announce an early one. */
function countPassedStops(
  { arrivalDelays }: Delays,
  { timetable, tripIndex, serviceDay }: ScheduledTrip,
  observedAtMs: number,
): number {
  const firstPredictedPosition = arrivalDelays.findIndex((delay) => delay !== null);
  const scheduleTime =
    (observedAtMs - serviceDay.startMs) / 1000 - (arrivalDelays[firstPredictedPosition] ?? 0);
  let count = 0;
  while (
    count < firstPredictedPosition &&
    timetable.getDepartureTime(tripIndex, count) < scheduleTime
  ) {
    count++;
  }
  return count;
}

function resolveTripUpdate(
  report: transit_realtime.ITripUpdate,
  trip: ScheduledTrip,
  feedTimeMs: number,
): TripUpdate {
  const { scheduleRelationship } = report.trip;
  const isCancelled = scheduleRelationship === CANCELED || scheduleRelationship === DELETED;
  const updates = locateUpdates(report.stopTimeUpdate ?? [], trip);

  // Predictions age from their own timestamp. A cancellation or a skip holds while the feed repeats it.
  const reportTimeMs = getTimestampMs(report, feedTimeMs);
  const hasPredictions = !isCancelled && feedTimeMs - reportTimeMs <= REALTIME_MAX_AGE_MS;
  const delays = hasPredictions
    ? propagateDelays(
        listEvents(updates, trip),
        discardImplausible(getOptionalNumber(report, 'delay')),
      )
    : propagateDelays(listEvents(new Map(), trip), null);

  return {
    tripIndex: trip.tripIndex,
    dayNumber: trip.serviceDay.dayNumber,
    observedAtMs: hasPredictions ? reportTimeMs : feedTimeMs,
    vehicleId: getVehicleId(report.vehicle),
    isCancelled,
    ...delays,
    skippedPositions: [...updates.keys()].filter(
      (position) => updates.get(position)?.scheduleRelationship === SKIPPED,
    ),
    passedStopCount: countPassedStops(delays, trip, reportTimeMs),
  };
}

/** The trip updates of `message` that refer to a scheduled trip. */
export function resolveTripUpdates(
  message: transit_realtime.FeedMessage,
  matcher: TripMatcher,
  nowMs: number,
): TripUpdate[] {
  const { timetable } = matcher;
  const feedTimeMs = getTimestampMs(message.header, nowMs);
  return message.entity.flatMap(({ tripUpdate: report, isDeleted }) => {
    const trip = report && !isDeleted && matcher.matchTrip(report.trip, feedTimeMs);
    if (!trip) return [];
    const patternIndex = timetable.getTripPattern(trip.tripIndex);
    return resolveTripUpdate(report, { ...trip, timetable, patternIndex }, feedTimeMs);
  });
}
