import type { ActivePeriod, Alert } from './alerts.ts';

export type AlertSchedule = Pick<Alert, 'start' | 'end' | 'activePeriods'>;

/** One span in which an alert applies. `start` is inclusive, `end` exclusive and null if open. */
export interface AlertOccurrence {
  readonly start: Date;
  readonly end: Date | null;
}

function parseEndMs({ end }: ActivePeriod): number {
  return end === null ? Infinity : Date.parse(end);
}

/** The occurrence that contains `time`, else the next one; null if the alert has ended. */
export function findNextOccurrence(alert: AlertSchedule, time: Date): AlertOccurrence | null {
  const periods = alert.activePeriods.length > 0 ? alert.activePeriods : [alert];
  const alertStartMs = Date.parse(alert.start);
  const alertEndMs = parseEndMs(alert);
  const [next] = periods
    .map((period) => ({
      startMs: Math.max(alertStartMs, Date.parse(period.start)),
      endMs: Math.min(alertEndMs, parseEndMs(period)),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs && time.getTime() < endMs)
    .sort((left, right) => left.startMs - right.startMs);
  if (!next) return null;
  return {
    start: new Date(next.startMs),
    end: next.endMs === Infinity ? null : new Date(next.endMs),
  };
}

/** Whether the alert applies at any instant from `start` to `end`, both inclusive. */
export function isAlertActiveBetween(alert: AlertSchedule, start: Date, end: Date): boolean {
  const occurrence = findNextOccurrence(alert, start);
  return occurrence !== null && occurrence.start <= end;
}

export function isAlertActive(alert: AlertSchedule, time: Date): boolean {
  return isAlertActiveBetween(alert, time, time);
}
