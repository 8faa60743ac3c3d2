import { REALTIME_MAX_AGE_MS } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { createTripUpdate } from './predicted-times.ts';
import { indexReportsByPosition, listVisitChanges, type ScheduledTrip } from './stop-reports.ts';
import type { Timetable } from './timetable.ts';
import type { TripUpdate } from './timetable-realtime.ts';
import type { MatchedTrip } from './trip-matcher.ts';

/** A larger deviation means that the prediction belongs to another trip or day. */
const MAX_DELAY_SECONDS = 4 * 3600;

/** The prediction of one arrival or departure. `time` takes precedence over `delay`. */
export interface EventReport {
  /** The time in seconds since the Unix epoch. */
  readonly time: number | null;
  readonly delay: number | null;
  /** Only an added trip states its scheduled time, in seconds since the Unix epoch. */
  readonly scheduledTime: number | null;
}

export interface StopReport {
  readonly stopSequence: number | null;
  readonly stopId: string | null;
  readonly assignedStopId: string | null;
  readonly headsign: string | null;
  /** The GTFS `pickup_type` and `drop_off_type`, or null if the scheduled one applies. */
  readonly pickupType: number | null;
  readonly dropOffType: number | null;
  readonly isSkipped: boolean;
  /** This is false if the feed has no prediction from this stop on (`NO_DATA`). */
  readonly hasData: boolean;
  readonly arrival: EventReport;
  readonly departure: EventReport;
}

/** The content of one GTFS-Realtime trip update, before it is applied to the trip's stops. */
export interface TripReport {
  readonly isCancelled: boolean;
  readonly isDeleted: boolean;
  readonly vehicleId: string | null;
  readonly headsign: string | null;
  /** This delay, in seconds, applies until the first stop that has its own prediction. */
  readonly delay: number | null;
  readonly stops: readonly StopReport[];
  /** The timestamps of this report and of the feed message that contains it. */
  readonly reportTimeMs: number;
  readonly feedTimeMs: number;
}

interface StopEvent {
  /** The time in seconds since the Unix epoch. */
  readonly scheduledTime: number;
  readonly statedDelay: number | null;
  readonly hasData: boolean;
  /** The seconds by which this event may precede the delay that propagates through it. */
  readonly slack: number;
}

interface Delays {
  readonly arrivalDelays: (number | null)[];
  readonly departureDelays: (number | null)[];
}

function discardImplausibleDelay(delay: number | null): number | null {
  return delay !== null && Math.abs(delay) <= MAX_DELAY_SECONDS ? delay : null;
}

function getEventDelay(event: EventReport | undefined, scheduledSeconds: number): number | null {
  if (!event) return null;
  return discardImplausibleDelay(event.time ? event.time - scheduledSeconds : event.delay);
}

/** Lists the arrival and then the departure at each stop. */
function listEvents(
  reports: ReadonlyMap<number, StopReport>,
  { timetable, tripIndex, patternIndex, serviceDay }: ScheduledTrip,
): StopEvent[] {
  const events: StopEvent[] = [];
  for (let position = 0; position < timetable.getPatternStopCount(patternIndex); position++) {
    const arrivalTime = serviceDay.startMs / 1000 + timetable.getArrivalTime(tripIndex, position);
    const departureTime =
      serviceDay.startMs / 1000 + timetable.getDepartureTime(tripIndex, position);
    const report = reports.get(position);
    const hasData = report?.hasData ?? true;
    const arrivalDelay = getEventDelay(report?.arrival, arrivalTime);
    const departureDelay = getEventDelay(report?.departure, departureTime);
    // A vehicle waits at its first stop, so only its departure matters there.
    const statedDelay =
      position === 0 ? (departureDelay ?? arrivalDelay) : (arrivalDelay ?? departureDelay);
    // A late vehicle may leave without its scheduled wait, so riders get the earliest departure.
    const lateness = departureDelay === null ? Math.max(0, arrivalDelay ?? 0) : 0;
    const slack = Math.min(lateness, departureTime - arrivalTime);
    events.push(
      { scheduledTime: arrivalTime, statedDelay, hasData, slack: 0 },
      { scheduledTime: departureTime, statedDelay: departureDelay, hasData, slack },
    );
  }
  return events;
}

/** Applies each stated delay to the following events, such that predicted times never decrease. */
function propagateDelays(events: readonly StopEvent[], tripDelay: number | null): Delays {
  let delay = tripDelay;
  let statedTime = -Infinity;
  const delays = events.map(({ scheduledTime, statedDelay, hasData, slack }) => {
    if (!hasData) {
      delay = null;
    } else if (statedDelay !== null) {
      statedTime = Math.max(statedTime, scheduledTime + statedDelay);
      delay = statedTime - scheduledTime;
    }
    return delay === null ? null : delay - slack;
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

/**
 * Counts the stops that the vehicle has left. Feeds omit those stops, so their scheduled times would
 * otherwise list an early vehicle as still approaching.
 */
function countPassedStops(
  { arrivalDelays }: Delays,
  { timetable, tripIndex, serviceDay }: ScheduledTrip,
  observedAtMs: number,
): number {
  const firstPredictedPosition = arrivalDelays.findIndex((delay) => delay !== null);
  if (firstPredictedPosition === -1) return 0;
  const delay = arrivalDelays[firstPredictedPosition] ?? 0;
  const observedTime = (observedAtMs - serviceDay.startMs) / 1000;
  const predictedTime = timetable.getArrivalTime(tripIndex, firstPredictedPosition) + delay;
  // A trip that is not due yet may gain time on the way, which does not mean that it has left.
  const startTime = timetable.getDepartureTime(tripIndex, 0);
  if (startTime >= observedTime && predictedTime > startTime) return 0;

  const scheduleTime = observedTime - delay;
  let count = 0;
  while (
    count < firstPredictedPosition &&
    timetable.getDepartureTime(tripIndex, count) < scheduleTime
  ) {
    count++;
  }
  return count;
}

/** Applies `report` to the stops of `matchedTrip`. */
export function resolveTripReport(
  timetable: Timetable,
  matchedTrip: MatchedTrip,
  report: TripReport,
): TripUpdate {
  const { tripIndex, serviceDay } = matchedTrip;
  const { isCancelled, vehicleId, reportTimeMs, feedTimeMs } = report;
  const trip = { ...matchedTrip, timetable, patternIndex: timetable.getTripPattern(tripIndex) };
  const stopReports = indexReportsByPosition(report, trip);

  // Predictions expire by the report's own timestamp. A cancellation or a skipped stop stays valid
  // for as long as the feed repeats it.
  const hasPredictions = !isCancelled && feedTimeMs - reportTimeMs <= REALTIME_MAX_AGE_MS;
  const delays = hasPredictions
    ? propagateDelays(listEvents(stopReports, trip), discardImplausibleDelay(report.delay))
    : propagateDelays(listEvents(new Map(), trip), null);

  return createTripUpdate(timetable, {
    tripIndex,
    dayNumber: serviceDay.dayNumber,
    observedAtMs: hasPredictions ? reportTimeMs : feedTimeMs,
    vehicleId,
    isCancelled,
    isDeleted: report.isDeleted,
    visitChanges: listVisitChanges(stopReports, trip, report.headsign),
    ...delays,
    skippedPositions: [...stopReports].flatMap(([position, { isSkipped }]) =>
      isSkipped ? position : [],
    ),
    passedStopCount: countPassedStops(delays, trip, reportTimeMs),
  });
}
