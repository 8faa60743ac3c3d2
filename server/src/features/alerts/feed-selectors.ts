import { type AlertSchedule, type DirectionId, isAlertActiveBetween } from '@ochava/contract';
import type { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type {
  MatchedTrip,
  TripMatcher,
  TripReference,
} from '@ochava/engine/timetable/trip-matcher.ts';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import type { transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber } from '../realtime/decode-feed-message.ts';
import { toTripReference } from '../realtime/trip-descriptor.ts';

export interface SelectorContext {
  readonly network: LineNetwork;
  readonly matcher: TripMatcher;
  readonly nowMs: number;
}

/** What all fields of one `informed_entity` select together. A null field selects every value. */
export interface Selection {
  readonly lineIds: readonly string[] | null;
  readonly directionId: DirectionId | null;
  /** A station is expanded to its platforms. */
  readonly stopIds: readonly string[] | null;
  readonly trip: MatchedTrip | null;
}

/** Returns null if `selector` excludes no line of the city. */
function selectLineIds(
  timetable: Timetable,
  selector: transit_realtime.IEntitySelector,
): string[] | null {
  const routeId = selector.routeId || selector.trip?.routeId;
  const routeType = getOptionalNumber(selector, 'routeType');
  const lines = timetable.lines.filter(
    (line) =>
      (!routeId || line.summary.id === routeId) &&
      (routeType === null || line.routeType === routeType) &&
      // A feed with one agency may omit `agency_id` from its routes.
      (!selector.agencyId || !line.agencyId || line.agencyId === selector.agencyId),
  );
  return !routeId && lines.length === timetable.lines.length
    ? null
    : lines.map(({ summary }) => summary.id);
}

function selectStopIds(timetable: Timetable, stopId: string): string[] {
  return timetable.stops
    .filter(({ id, parentStationId }) => id === stopId || parentStationId === stopId)
    .map(({ id }) => id);
}

/**
 * Lists the runs of a trip that an alert concerns. Without a date, these are the runs during the
 * alert's periods in the next week, or the nearest run if the alert has no end.
 */
function selectTrips(
  reference: TripReference,
  schedule: AlertSchedule,
  { matcher, nowMs }: SelectorContext,
): MatchedTrip[] {
  const { timetable } = matcher;
  if (reference.dayNumber !== undefined || schedule.end === null) {
    const trip = matcher.matchTrip(reference, Math.max(nowMs, Date.parse(schedule.start)));
    return trip ? [trip] : [];
  }
  const fromMs = Math.max(nowMs - millisecondsInDay, Date.parse(schedule.start));
  return timetable
    .listServiceDays(fromMs, fromMs + millisecondsInWeek)
    .flatMap(({ dayNumber }) => matcher.matchTrip({ ...reference, dayNumber }, nowMs) ?? [])
    .filter(({ tripIndex, serviceDay }) => {
      const lastPosition = timetable.getPatternStopCount(timetable.getTripPattern(tripIndex)) - 1;
      const toDate = (time: number): Date => new Date(serviceDay.startMs + time * 1000);
      const start = toDate(timetable.getDepartureTime(tripIndex, 0));
      return isAlertActiveBetween(
        schedule,
        start,
        toDate(timetable.getArrivalTime(tripIndex, lastPosition)),
      );
    });
}

/** Returns one selection, one for each run of a selected trip, or none if nothing matches. */
export function resolveSelector(
  selector: transit_realtime.IEntitySelector,
  schedule: AlertSchedule,
  context: SelectorContext,
): Selection[] {
  const { timetable } = context.matcher;
  const reference = toTripReference(selector.trip ?? {});
  const hasTrip = reference.tripId !== undefined || reference.startTime !== undefined;
  const statedDirection = getOptionalNumber(selector, 'directionId');
  const directionId =
    statedDirection === 0 || statedDirection === 1
      ? statedDirection
      : (reference.directionId ?? null);
  const lineIds = selectLineIds(timetable, selector);
  const stopIds = selector.stopId ? selectStopIds(timetable, selector.stopId) : null;
  const hasField =
    Boolean(selector.agencyId) ||
    getOptionalNumber(selector, 'routeType') !== null ||
    lineIds !== null ||
    stopIds !== null;
  if (lineIds?.length === 0 || stopIds?.length === 0) return [];
  if (!hasTrip) return hasField ? [{ lineIds, directionId, stopIds, trip: null }] : [];

  return selectTrips(reference, schedule, context).flatMap((trip) => {
    const pattern = timetable.getTripPattern(trip.tripIndex);
    const lineId = timetable.getPatternLine(pattern).summary.id;
    if (lineIds && !lineIds.includes(lineId)) return [];
    return {
      lineIds: [lineId],
      directionId: timetable.getPatternDirection(pattern),
      stopIds,
      trip,
    };
  });
}

/** Lists the selected lines that serve `stopId`, or all selected lines if it is undefined. */
export function listSelectedLineIds(
  { lineIds }: Selection,
  network: LineNetwork,
  stopId?: string,
): readonly string[] {
  if (stopId === undefined) return lineIds ?? network.lines.map(({ id }) => id);
  const servingLineIds = network.getStop(stopId)?.lineIds ?? [];
  return servingLineIds.filter((id) => !lineIds || lineIds.includes(id));
}
