import {
  type ActivePeriod,
  type AffectedSegment,
  type Alert,
  type AlertSchedule,
  createWholeDirectionSegment,
  type Language,
  languageSchema,
} from '@ochava/contract';
import type { LineNetwork } from '@ochava/engine/alerts/line-network.ts';
import { deriveClosedStopSegments } from '@ochava/engine/alerts/stop-segments.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { getOptionalNumber } from '../realtime/decode-feed-message.ts';

const { Effect } = bindings.transit_realtime.Alert;

const KINDS_BY_EFFECT = new Map<transit_realtime.IAlert['effect'], Alert['kind']>([
  [Effect.NO_SERVICE, 'cut'],
  [Effect.DETOUR, 'detour'],
  [Effect.STOP_MOVED, 'detour'],
]);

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

function convertSchedule({ activePeriod }: transit_realtime.IAlert): AlertSchedule {
  const periods = (activePeriod ?? []).map(convertPeriod);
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
): Pick<Alert, 'title' | 'body' | 'translations'> {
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
  return { title: getDefaultText(alert.headerText), body, translations };
}

function convertSelector(
  selector: transit_realtime.IEntitySelector,
  network: LineNetwork,
): AffectedSegment[] {
  const { stopId, trip } = selector;
  const routeId = selector.routeId || trip?.routeId;
  const directionId =
    getOptionalNumber(selector, 'directionId') ?? getOptionalNumber(trip ?? {}, 'directionId');
  const lineIds = routeId ? [routeId] : (network.getStop(stopId ?? '')?.lineIds ?? []);

  return lineIds.flatMap((lineId) => {
    const directions = network.listDirections(lineId, directionId);
    return stopId
      ? deriveClosedStopSegments(directions, stopId)
      : directions.map(createWholeDirectionSegment);
  });
}

function convertEntity(
  { id, alert, isDeleted }: transit_realtime.IFeedEntity,
  network: LineNetwork,
): Alert[] {
  const kind = KINDS_BY_EFFECT.get(alert?.effect);
  // A selector for a single trip does not cut its line. The trip updates feed reports that trip.
  const selectors = (alert?.informedEntity ?? []).filter(({ trip }) => !trip?.tripId);
  if (!alert || !kind || isDeleted || selectors.length === 0) return [];

  const affectedSegments = selectors.flatMap((selector) => convertSelector(selector, network));
  return [
    {
      id: `feed-${id}`.slice(0, MAX_ID_LENGTH),
      version: 1,
      kind,
      ...convertTexts(alert),
      ...convertSchedule(alert),
      lineIds: [...new Set(affectedSegments.map(({ lineId }) => lineId))],
      detourShape: null,
      waypoints: [],
      temporaryStops: [],
      affectedSegments,
    },
  ];
}

/** Converts the cuts and detours of `message`. An alert with no known line or stop has no segments. */
export function convertFeedAlerts(
  message: transit_realtime.FeedMessage,
  network: LineNetwork,
): Alert[] {
  return message.entity.flatMap((entity) => convertEntity(entity, network));
}
