import { REALTIME_MAX_AGE_MS } from '@ochava/contract';
import {
  type AddedTrip,
  copyScheduledTrip,
  defineTrip,
} from '@ochava/engine/timetable/added-trips.ts';
import { parseGtfsDate, parseGtfsTime } from '@ochava/engine/timetable/gtfs-values.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import {
  type FeedTripUpdate,
  isAddedTrip,
  type TripUpdate,
} from '@ochava/engine/timetable/timetable-realtime.ts';
import { createBlankUpdate } from '@ochava/engine/timetable/trip-closures.ts';
import type { TripMatcher, TripReference } from '@ochava/engine/timetable/trip-matcher.ts';
import { resolveTripReport, type TripReport } from '@ochava/engine/timetable/trip-report.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { getTimestampMs } from './decode-feed-message.ts';
import { collectResults, type DiscardReason, type ResolvedFeed } from './resolved-feed.ts';
import {
  getExtraTripId,
  getReportedTripId,
  isExtraTrip,
  toTripReference,
} from './trip-descriptor.ts';
import { toTripReport } from './trip-report.ts';

const { ADDED, DUPLICATED, NEW, REPLACEMENT } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

/** A vehicle that keeps a headway stands for the nearest scheduled run within this many seconds. */
const MAX_RUN_OFFSET_SECONDS = 1800;

interface ParsedUpdate {
  readonly update: transit_realtime.ITripUpdate;
  readonly reference: TripReference;
  readonly report: TripReport;
}

function resolveExtraTrip(
  { update, reference, report }: ParsedUpdate,
  timetable: Timetable,
): AddedTrip | DiscardReason {
  const isDuplicated = update.trip.scheduleRelationship === DUPLICATED;
  const properties = update.tripProperties;
  const copy = isDuplicated
    ? {
        ...reference,
        tripId: properties?.tripId || reference.tripId,
        startTime: parseGtfsTime(properties?.startTime ?? ''),
        dayNumber: parseGtfsDate(properties?.startDate ?? ''),
      }
    : reference;
  const { startTime, dayNumber } = copy;
  const identity = { tripId: getExtraTripId(timetable, copy), replacedTripIndex: null, report };

  // The deprecated `ADDED` means `DUPLICATED` if it names a scheduled trip, and otherwise `NEW`.
  const isNew = update.trip.scheduleRelationship === NEW;
  const tripIndex = isNew ? undefined : timetable.findTripIndex(reference.tripId ?? '');
  if (tripIndex !== undefined && startTime !== undefined && dayNumber !== undefined) {
    return copyScheduledTrip(timetable, { ...identity, tripIndex, startTime, dayNumber });
  }
  return isDuplicated
    ? 'unknown_trip'
    : defineTrip(timetable, { ...reference, ...identity, mayOmitLastStop: !isNew });
}

function hasEffect(update: TripUpdate): boolean {
  return (
    update.isCancelled ||
    update.skippedPositions.length + update.visitChanges.length > 0 ||
    update.departureDelays.some((delay) => delay !== null)
  );
}

function resolveScheduledTrip(
  { update, reference, report }: ParsedUpdate,
  matcher: TripMatcher,
): FeedTripUpdate | DiscardReason {
  const { timetable } = matcher;
  const trip = matcher.matchTrip(reference, report.feedTimeMs);
  if (!trip) {
    return timetable.findTripIndex(reference.tripId ?? '') === undefined
      ? 'unknown_trip'
      : 'not_running';
  }
  const { tripIndex } = trip;
  const { dayNumber } = trip.serviceDay;
  const tripId = getReportedTripId(timetable, trip, reference);

  if (update.trip.scheduleRelationship === REPLACEMENT) {
    const pattern = timetable.getTripPattern(tripIndex);
    const lineId = timetable.getPatternLine(pattern).summary.id;
    const directionId = timetable.getPatternDirection(pattern);
    return defineTrip(timetable, {
      tripId,
      replacedTripIndex: tripIndex,
      report,
      dayNumber,
      lineId,
      directionId,
    });
  }
  const { startTime } = reference;
  if (tripId !== timetable.getTripId(tripIndex) && startTime !== undefined && !report.isCancelled) {
    const offset = Math.abs(startTime - timetable.getDepartureTime(tripIndex, 0));
    const replacedTripIndex = offset <= MAX_RUN_OFFSET_SECONDS ? tripIndex : null;
    return copyScheduledTrip(timetable, {
      tripId,
      replacedTripIndex,
      report,
      tripIndex,
      dayNumber,
      startTime,
    });
  }

  const tripUpdate = resolveTripReport(timetable, trip, report);
  if (hasEffect(tripUpdate)) return tripUpdate;
  return report.feedTimeMs - report.reportTimeMs > REALTIME_MAX_AGE_MS ? 'stale' : 'no_prediction';
}

/** A feed that migrates from `ADDED` publishes each extra trip a second time with that value. */
function isLegacyCopy(
  { trip }: transit_realtime.ITripUpdate,
  updates: readonly transit_realtime.ITripUpdate[],
): boolean {
  return (
    trip.scheduleRelationship === ADDED &&
    updates.some(
      (other) =>
        isExtraTrip(other.trip) &&
        other.trip.scheduleRelationship !== ADDED &&
        [other.trip.tripId, other.tripProperties?.tripId].includes(trip.tripId),
    )
  );
}

function getInstanceKey(timetable: Timetable, update: FeedTripUpdate): string {
  return `${isAddedTrip(update) ? update.tripId : timetable.getTripId(update.tripIndex)} ${update.dayNumber}`;
}

/** Deletes each scheduled trip that an added trip replaces, unless it has an update of its own. */
function listDeletions(timetable: Timetable, updates: readonly FeedTripUpdate[]): TripUpdate[] {
  const keys = new Set(
    updates
      .filter((update) => !isAddedTrip(update))
      .map((update) => getInstanceKey(timetable, update)),
  );
  return updates
    .filter(isAddedTrip)
    .flatMap(({ replacedTripIndex: tripIndex, dayNumber, observedAtMs }) => {
      if (tripIndex === null) return [];
      const update = createBlankUpdate(timetable, { tripIndex, dayNumber, observedAtMs });
      return keys.has(getInstanceKey(timetable, update))
        ? []
        : { ...update, isCancelled: true, isDeleted: true };
    });
}

/** Resolves the trip updates of `message` into changes to scheduled trips and added trips. */
export function resolveTripUpdates(
  message: transit_realtime.FeedMessage,
  matcher: TripMatcher,
  nowMs: number,
): ResolvedFeed<FeedTripUpdate> {
  const { timetable } = matcher;
  const feedTimeMs = getTimestampMs(message.header, nowMs);
  const updates = message.entity.flatMap(({ tripUpdate, isDeleted }) =>
    tripUpdate && !isDeleted ? tripUpdate : [],
  );
  const seenKeys = new Set<string>();

  function resolveUpdate(update: transit_realtime.ITripUpdate): FeedTripUpdate | DiscardReason {
    if (update.trip.modifiedTrip) return 'modified_trip';
    if (isLegacyCopy(update, updates)) return 'duplicate';
    const parsed = {
      update,
      reference: toTripReference(update.trip),
      report: toTripReport(update, feedTimeMs),
    };
    const result = isExtraTrip(update.trip)
      ? resolveExtraTrip(parsed, timetable)
      : resolveScheduledTrip(parsed, matcher);
    if (typeof result === 'string') return result;

    const key = getInstanceKey(timetable, result);
    if (seenKeys.has(key)) return 'duplicate';
    seenKeys.add(key);
    return result;
  }

  const { items, discardCounts } = collectResults(updates.map(resolveUpdate));
  return { items: [...items, ...listDeletions(timetable, items)], discardCounts };
}
