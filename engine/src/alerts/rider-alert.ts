import {
  type AffectedSegment,
  type Alert,
  type AlertsResponse,
  expandRecurrence,
  type Notice,
  type ServiceMessage,
} from '@ochava/contract';

import type { ResolvedAlert } from './alert-content.ts';
import { getDraftSchedule } from './prepare-alert.ts';

/** A client that does not read `recurrence` gets its periods for this many days. */
const EXPANDED_DAY_COUNT = 42;

function createMessage(
  { id, draft, impact }: ResolvedAlert,
  timeZone: string,
  now: Date,
): ServiceMessage {
  const { title, body, translations } = draft;
  const schedule = getDraftSchedule(draft, timeZone);
  const fromMs = Math.max(Date.parse(draft.start), now.getTime());
  const spans = schedule.recurrence
    ? expandRecurrence(schedule.recurrence, fromMs, EXPANDED_DAY_COUNT)
    : [];
  const weeklyPeriods = spans.map(({ startMs, endMs }) => ({
    start: new Date(startMs).toISOString(),
    end: new Date(endMs).toISOString(),
  }));
  const activePeriods = [...draft.activePeriods, ...weeklyPeriods];
  return { id, title, body, translations, lineIds: impact.lineIds, ...schedule, activePeriods };
}

function createNotice(
  message: ServiceMessage,
  { draft, impact, unresolvedReason }: ResolvedAlert,
): Notice {
  const { directionId, noticeEffect: effect } = draft;
  const { lineIds, noticeStopIds = [] } = impact;
  const selectsLines = draft.lineIds.length > 0 || draft.excludedLineIds.length > 0;
  const lineSelectors = selectsLines
    ? lineIds.map((lineId) => ({ lineId, ...(directionId !== null && { directionId }) }))
    : [{}];
  const selectors = lineSelectors.flatMap((selector) =>
    noticeStopIds.length > 0 ? noticeStopIds.map((stopId) => ({ ...selector, stopId })) : selector,
  );
  return { ...message, effect, selectors: unresolvedReason ? [] : selectors };
}

/**
 * Converts an alert to what riders receive, with its recurrence expanded from `now`. A closed street
 * that detours some lines and cuts others becomes two alerts, because an alert has one kind.
 */
export function createRiderMessages(
  alert: ResolvedAlert,
  timeZone: string,
  now: Date,
): AlertsResponse {
  const { id, version, draft, impact } = alert;
  const message = createMessage(alert, timeZone, now);
  if (draft.kind === 'notice') return { alerts: [], notices: [createNotice(message, alert)] };

  const createAlert = (kind: Alert['kind'], affectedSegments: AffectedSegment[]): Alert => ({
    ...message,
    version,
    kind,
    affectedSegments,
    lineIds: [...new Set(affectedSegments.map(({ lineId }) => lineId))],
    waypoints: draft.waypoints,
    temporaryStops: impact.temporaryStops,
    detourShape:
      affectedSegments.length > 0
        ? (draft.detourShape ?? affectedSegments[0]?.shape ?? null)
        : null,
  });
  const { affectedSegments, cutSegments = [] } = impact;
  const mainAlert = createAlert(draft.kind, affectedSegments);
  if (cutSegments.length === 0) return { alerts: [mainAlert], notices: [] };

  const cutAlert = createAlert('cut', cutSegments);
  const alerts =
    affectedSegments.length > 0 ? [mainAlert, { ...cutAlert, id: `${id}-cut` }] : [cutAlert];
  return { alerts, notices: [] };
}
