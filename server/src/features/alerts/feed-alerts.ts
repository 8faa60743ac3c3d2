import {
  type ActivePeriod,
  type AffectedSegment,
  type Alert,
  type AlertSchedule,
  alertSchema,
  type AlertsResponse,
  createWholeDirectionSegment,
  type Language,
  languageSchema,
  type NoticeEffect,
  type NoticeSelector,
  type ServiceMessage,
} from '@ochava/contract';
import type { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import { deriveClosedStopSegments } from '@ochava/engine/alerts/stop-segments.ts';
import { removeDuplicates } from '@ochava/engine/common/remove-duplicates.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { TripClosure } from '@ochava/engine/timetable/trip-closures.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { isRangeEntityId, joinStopSegments } from './feed-ranges.ts';
import {
  listSelectedLineIds,
  resolveSelector,
  type Selection,
  type SelectorContext,
} from './feed-selectors.ts';

const { Effect } = bindings.transit_realtime.Alert;

type FeedEffect = transit_realtime.IAlert['effect'];

const KINDS_BY_EFFECT = new Map<FeedEffect, Alert['kind']>([
  [Effect.NO_SERVICE, 'cut'],
  [Effect.DETOUR, 'detour'],
  [Effect.STOP_MOVED, 'detour'],
]);

/** Any other effect is `information`. The first three are notices only if they select a trip. */
const NOTICE_EFFECTS = new Map<FeedEffect, NoticeEffect>([
  [Effect.NO_SERVICE, 'cancelledTrip'],
  [Effect.DETOUR, 'modifiedService'],
  [Effect.STOP_MOVED, 'modifiedService'],
  [Effect.REDUCED_SERVICE, 'reducedService'],
  [Effect.SIGNIFICANT_DELAYS, 'delays'],
  [Effect.ADDITIONAL_SERVICE, 'additionalService'],
  [Effect.MODIFIED_SERVICE, 'modifiedService'],
  [Effect.ACCESSIBILITY_ISSUE, 'accessibility'],
]);

export interface FeedAlerts extends AlertsResponse {
  readonly tripClosures: TripClosure[];
}

/** Feeds encode an open end as a date after this one, such as the year 3000. */
const MAX_PERIOD_TIME_MS = Date.UTC(2100, 0);
const MAX_ID_LENGTH = 255;

type FeedText = transit_realtime.IAlert['headerText'];

function convertTime(seconds: transit_realtime.ITimeRange['start']): string | null {
  const timeMs = Number(seconds) * 1000;
  return timeMs > 0 && timeMs < MAX_PERIOD_TIME_MS ? new Date(timeMs).toISOString() : null;
}

function convertPeriod({ start, end }: transit_realtime.ITimeRange): ActivePeriod {
  return { start: convertTime(start) ?? new Date(0).toISOString(), end: convertTime(end) };
}

/** Uses `impact_period`, which says when service is affected, before the two display periods. */
function convertSchedule(alert: transit_realtime.IAlert): AlertSchedule {
  const ranges = [alert.impactPeriod, alert.activePeriod, alert.communicationPeriod].find(
    (list) => list?.length,
  );
  const periods = (ranges ?? []).map(convertPeriod);
  const [first = convertPeriod({})] = periods.sort((left, right) =>
    left.start.localeCompare(right.start),
  );
  if (periods.length < 2) return { ...first, activePeriods: [] };

  const ends = periods.map(({ end }) => end);
  const end = ends.includes(null) ? null : (ends.sort().at(-1) ?? null);
  return { start: first.start, end, activePeriods: periods };
}

function findTranslation(text: FeedText, language: Language | ''): string | undefined {
  const hasLanguage = (tag: string): boolean => tag.toLowerCase().split('-')[0] === language;
  return text?.translation?.find((entry) => hasLanguage(entry.language ?? ''))?.text.trim();
}

function getDefaultText(text: FeedText): string {
  return findTranslation(text, '') ?? text?.translation?.at(0)?.text.trim() ?? '';
}

function convertTexts(
  alert: transit_realtime.IAlert,
): Pick<Alert, 'title' | 'body' | 'translations' | 'url'> {
  const body = getDefaultText(alert.descriptionText);
  const translations: Alert['translations'] = {};
  for (const language of languageSchema.options) {
    const title = findTranslation(alert.headerText, language);
    if (!title) continue;
    translations[language] = {
      title,
      body: findTranslation(alert.descriptionText, language) ?? body,
    };
  }
  const url = alertSchema.shape.url.safeParse(getDefaultText(alert.url)).data;
  return { title: getDefaultText(alert.headerText), body, translations, ...(url && { url }) };
}

/** Only a cut closes the stops that it names. A detour may name stops that are still served. */
function listSegments(
  selection: Selection,
  kind: Alert['kind'],
  network: LineNetwork,
): AffectedSegment[] {
  return (selection.stopIds ?? [undefined]).flatMap((stopId) =>
    listSelectedLineIds(selection, network, stopId).flatMap((lineId) => {
      const directions = network.listDirections(lineId, selection.directionId);
      if (stopId === undefined) return directions.map(createWholeDirectionSegment);
      const segments = deriveClosedStopSegments(directions, stopId);
      return kind === 'cut'
        ? segments
        : segments.map((segment) => ({ ...segment, closedStopIds: [] }));
    }),
  );
}

function listNoticeSelectors(
  { lineIds, directionId, stopIds, trip }: Selection,
  timetable: Timetable,
): NoticeSelector[] {
  return (lineIds ?? [undefined]).flatMap((lineId) =>
    (stopIds ?? [undefined]).map((stopId) => ({
      ...(lineId !== undefined && { lineId }),
      ...(directionId !== null && { directionId }),
      ...(stopId !== undefined && { stopId }),
      ...(trip && {
        tripId: timetable.getTripId(trip.tripIndex),
        serviceDate: trip.serviceDay.date,
      }),
    })),
  );
}

function listNoticeLineIds(selection: Selection, network: LineNetwork): readonly string[] {
  if (selection.lineIds?.length === 1) return selection.lineIds;
  return (selection.stopIds ?? [undefined]).flatMap((stopId) =>
    listSelectedLineIds(selection, network, stopId),
  );
}

function createAlert(
  message: Omit<ServiceMessage, 'lineIds'>,
  kind: Alert['kind'],
  segments: AffectedSegment[],
): Alert {
  return {
    ...message,
    version: 1,
    kind,
    lineIds: removeDuplicates(segments.map(({ lineId }) => lineId)),
    detourShape: null,
    waypoints: [],
    temporaryStops: [],
    affectedSegments: removeDuplicates(segments),
  };
}

function convertAlert(
  entityId: string,
  alert: transit_realtime.IAlert,
  context: SelectorContext,
): Partial<FeedAlerts> {
  const { network, matcher } = context;
  const id = `feed-${entityId}`.slice(0, MAX_ID_LENGTH);
  const message = { id, ...convertTexts(alert), ...convertSchedule(alert) };
  const kind = KINDS_BY_EFFECT.get(alert.effect);
  const selections = (alert.informedEntity ?? []).flatMap((selector) =>
    resolveSelector(selector, message, context),
  );
  const tripClosures = selections.flatMap(({ trip, stopIds }) =>
    trip && kind === 'cut'
      ? { tripIndex: trip.tripIndex, dayNumber: trip.serviceDay.dayNumber, stopIds }
      : [],
  );

  // A selection of one trip does not cut or divert that trip's line.
  const segments = kind
    ? selections
        .filter(({ trip }) => !trip)
        .flatMap((selection) => listSegments(selection, kind, network))
    : [];
  if (kind && segments.length > 0) {
    const affectedSegments = isRangeEntityId(entityId) ? joinStopSegments(segments) : segments;
    return { alerts: [createAlert(message, kind, affectedSegments)], tripClosures };
  }

  const isWholeTripCancelled = tripClosures.some(({ stopIds }) => stopIds === null);
  const effect =
    kind === 'cut' && !isWholeTripCancelled ? 'modifiedService' : NOTICE_EFFECTS.get(alert.effect);
  const notice = {
    ...message,
    effect: effect ?? 'information',
    lineIds: removeDuplicates(
      selections.flatMap((selection) => listNoticeLineIds(selection, network)),
    ),
    selectors: removeDuplicates(
      selections.flatMap((selection) => listNoticeSelectors(selection, matcher.timetable)),
    ),
  };
  return { notices: [notice], tripClosures };
}

/**
 * Converts every alert of `message`. One that cuts or diverts no known line becomes a notice, which
 * has no selectors if the timetable has nothing that it names.
 */
export function convertFeedAlerts(
  message: transit_realtime.FeedMessage,
  context: SelectorContext,
): FeedAlerts {
  const results = message.entity.flatMap(({ id, alert, isDeleted }) =>
    alert && !isDeleted ? convertAlert(id, alert, context) : [],
  );
  return {
    alerts: results.flatMap(({ alerts = [] }) => alerts),
    notices: results.flatMap(({ notices = [] }) => notices),
    tripClosures: results.flatMap(({ tripClosures = [] }) => tripClosures),
  };
}
