import {
  type AffectedSegment,
  type Alert,
  type AlertsResponse,
  findNextOccurrence,
  isStopSegment,
  type Notice,
  type NoticeEffect,
  type ServiceMessage,
} from '@ochava/contract';
import { removeDuplicates } from '@ochava/engine/common/remove-duplicates.ts';
import { getUnixTime } from 'date-fns/getUnixTime';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { formatRangeEntityId } from './feed-ranges.ts';

const { Alert: FeedAlert, FeedMessage } = bindings.transit_realtime;
const { Effect } = FeedAlert;

type Selector = transit_realtime.IEntitySelector;

/** A recurrence without an end has infinitely many periods. */
const MAX_PERIOD_COUNT = 100;

const EFFECTS_BY_NOTICE_EFFECT: Readonly<Record<NoticeEffect, transit_realtime.Alert.Effect>> = {
  information: Effect.OTHER_EFFECT,
  delays: Effect.SIGNIFICANT_DELAYS,
  reducedService: Effect.REDUCED_SERVICE,
  additionalService: Effect.ADDITIONAL_SERVICE,
  modifiedService: Effect.MODIFIED_SERVICE,
  accessibility: Effect.ACCESSIBILITY_ISSUE,
  cancelledTrip: Effect.REDUCED_SERVICE,
};

/** One feed entity of a message, which has a single effect. */
interface EntityScope {
  readonly id: string;
  readonly effect: transit_realtime.Alert.Effect;
  readonly selectors: Selector[];
}

function listPeriods(message: ServiceMessage, now: Date): transit_realtime.ITimeRange[] {
  const periods: transit_realtime.ITimeRange[] = [];
  let occurrence = findNextOccurrence(message, now);
  while (occurrence && periods.length < MAX_PERIOD_COUNT) {
    const { start, end } = occurrence;
    periods.push({ start: getUnixTime(start), ...(end && { end: getUnixTime(end) }) });
    occurrence = end && findNextOccurrence(message, end);
  }
  return periods;
}

/** The untranslated text has no language, which makes it the default. */
function convertText(
  message: ServiceMessage,
  field: 'title' | 'body',
): transit_realtime.ITranslatedString {
  const translations = Object.entries(message.translations).map(([language, text]) => ({
    language,
    text: text[field],
  }));
  return { translation: [{ text: message[field] }, ...translations] };
}

function selectDirection({ lineId, directionId }: AffectedSegment): Selector {
  return { routeId: lineId, directionId };
}

function selectStops(segment: AffectedSegment, stopIds: readonly string[]): Selector[] {
  return stopIds.map((stopId) => ({ ...selectDirection(segment), stopId }));
}

/** The nth entity has the nth cut range of each direction. */
function listRangeScopes({ id, affectedSegments }: Alert): EntityScope[] {
  const ranges = affectedSegments.filter(({ stopIds }) => stopIds.length > 1);
  const groups = [
    ...Map.groupBy(ranges, ({ lineId, directionId }) => `${directionId} ${lineId}`).values(),
  ];
  const length = Math.max(0, ...groups.map((group) => group.length));
  return Array.from({ length }, (_, index) => ({
    id: formatRangeEntityId(id, index),
    effect: Effect.NO_SERVICE,
    selectors: groups
      .flatMap((group) => group[index] ?? [])
      .flatMap((range) => selectStops(range, range.stopIds)),
  }));
}

function listAlertScopes(alert: Alert): EntityScope[] {
  const { id, kind, affectedSegments } = alert;
  const closedStops = affectedSegments.flatMap((segment) =>
    selectStops(segment, segment.closedStopIds),
  );
  const stopScope = {
    id: `${id}/stops`,
    effect: Effect.NO_SERVICE,
    selectors: removeDuplicates(closedStops),
  };
  if (kind === 'detour') {
    const directions = affectedSegments
      .filter((segment) => !isStopSegment(segment))
      .map(selectDirection);
    return [{ id, effect: Effect.DETOUR, selectors: removeDuplicates(directions) }, stopScope];
  }
  const wholeDirections = affectedSegments
    .filter(({ stopIds }) => stopIds.length === 0)
    .map(selectDirection);
  return [
    { id, effect: Effect.NO_SERVICE, selectors: wholeDirections },
    ...listRangeScopes(alert),
    stopScope,
  ];
}

function createNoticeScope(
  { id, effect, selectors }: Notice,
  allLineIds: readonly string[],
): EntityScope {
  return {
    id,
    effect: EFFECTS_BY_NOTICE_EFFECT[effect],
    selectors: selectors.flatMap(({ lineId, directionId, stopId }): Selector[] =>
      lineId === undefined && stopId === undefined
        ? allLineIds.map((routeId) => ({ routeId }))
        : [{ routeId: lineId, directionId, stopId }],
    ),
  };
}

function createEntities(
  message: ServiceMessage,
  scopes: readonly EntityScope[],
  now: Date,
): transit_realtime.IFeedEntity[] {
  const activePeriod = listPeriods(message, now);
  const texts = {
    headerText: convertText(message, 'title'),
    descriptionText: convertText(message, 'body'),
  };
  // An entity without a period would always apply, and one without a selector is invalid.
  return scopes
    .filter(({ selectors }) => activePeriod.length > 0 && selectors.length > 0)
    .map(({ id, effect, selectors }) => ({
      id,
      alert: { effect, informedEntity: selectors, activePeriod, ...texts },
    }));
}

/** Encodes `messages` as a full GTFS-Realtime dataset. */
export function encodeAlertFeed(
  { alerts, notices }: AlertsResponse,
  allLineIds: readonly string[],
  now: Date,
): Uint8Array {
  return FeedMessage.encode({
    header: {
      gtfsRealtimeVersion: '2.0',
      incrementality: bindings.transit_realtime.FeedHeader.Incrementality.FULL_DATASET,
      timestamp: getUnixTime(now),
    },
    entity: [
      ...alerts.flatMap((alert) => createEntities(alert, listAlertScopes(alert), now)),
      ...notices.flatMap((notice) =>
        createEntities(notice, [createNoticeScope(notice, allLineIds)], now),
      ),
    ],
  }).finish();
}
