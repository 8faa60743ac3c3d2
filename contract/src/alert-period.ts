import type { ActivePeriod, Alert } from './alerts.ts';

export type AlertSchedule = Readonly<Pick<Alert, 'start' | 'end' | 'activePeriods'>>;

/**
 * An interval in which an alert applies. `start` is inclusive. `end` is exclusive, or null if
 * unbounded.
 */
export interface AlertOccurrence {
  readonly start: Date;
  readonly end: Date | null;
}

interface TimeSpan {
  readonly startMs: number;
  readonly endMs: number;
}

/** Caches parsed periods, because each alert is evaluated for every arrival and ride. */
const parsedSchedules = new WeakMap<AlertSchedule, readonly TimeSpan[]>();

function parseEndMs({ end }: ActivePeriod): number {
  return end === null ? Infinity : Date.parse(end);
}

/** Returns the alert's periods in order of start, each clipped to the alert's own start and end. */
function parseSchedule(alert: AlertSchedule): readonly TimeSpan[] {
  const periods = alert.activePeriods.length > 0 ? alert.activePeriods : [alert];
  return periods
    .map((period) => ({
      startMs: Math.max(Date.parse(alert.start), Date.parse(period.start)),
      endMs: Math.min(parseEndMs(alert), parseEndMs(period)),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((left, right) => left.startMs - right.startMs);
}

/** Finds the occurrence that contains or follows `time`. Returns null if the alert has ended. */
export function findNextOccurrence(alert: AlertSchedule, time: Date): AlertOccurrence | null {
  const spans = parsedSchedules.get(alert) ?? parseSchedule(alert);
  parsedSchedules.set(alert, spans);
  const next = spans.find(({ endMs }) => time.getTime() < endMs);
  if (!next) return null;
  return {
    start: new Date(next.startMs),
    end: next.endMs === Infinity ? null : new Date(next.endMs),
  };
}

/** Returns true if the alert applies at any instant from `start` to `end`, both inclusive. */
export function isAlertActiveBetween(alert: AlertSchedule, start: Date, end: Date): boolean {
  const occurrence = findNextOccurrence(alert, start);
  return occurrence !== null && occurrence.start <= end;
}

export function isAlertActive(alert: AlertSchedule, time: Date): boolean {
  return isAlertActiveBetween(alert, time, time);
}
