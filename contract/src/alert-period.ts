import { expandRecurrence, type TimeSpan } from './alert-recurrence.ts';
import type { ActivePeriod, Alert } from './alerts.ts';

export type AlertSchedule = Readonly<Pick<Alert, 'start' | 'end' | 'activePeriods' | 'recurrence'>>;

/** From the previous day, this many days include the next occurrence of any weekly recurrence. */
const RECURRENCE_SEARCH_DAY_COUNT = 9;

/**
 * An interval in which an alert applies. `start` is inclusive. `end` is exclusive, or null if
 * unbounded.
 */
export interface AlertOccurrence {
  readonly start: Date;
  readonly end: Date | null;
}

interface ParsedSchedule {
  readonly bounds: TimeSpan;
  readonly spans: readonly TimeSpan[];
}

/** Caches parsed periods, because each alert is evaluated for every arrival and ride. */
const parsedSchedules = new WeakMap<AlertSchedule, ParsedSchedule>();

function parsePeriod({ start, end }: ActivePeriod): TimeSpan {
  return { startMs: Date.parse(start), endMs: end === null ? Infinity : Date.parse(end) };
}

/** Returns the parts of `spans` within `bounds`, in order of start. */
function clipSpans(spans: readonly TimeSpan[], bounds: TimeSpan): TimeSpan[] {
  return spans
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(bounds.startMs, startMs),
      endMs: Math.min(bounds.endMs, endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((left, right) => left.startMs - right.startMs);
}

function parseSchedule(alert: AlertSchedule): ParsedSchedule {
  const bounds = parsePeriod(alert);
  const periods =
    alert.activePeriods.length > 0 || alert.recurrence ? alert.activePeriods : [alert];
  return { bounds, spans: clipSpans(periods.map(parsePeriod), bounds) };
}

/** Lists spans in order of start, among which is the one that contains or follows `timeMs`. */
function listCandidateSpans(alert: AlertSchedule, timeMs: number): readonly TimeSpan[] {
  const schedule = parsedSchedules.get(alert) ?? parseSchedule(alert);
  parsedSchedules.set(alert, schedule);
  const { bounds, spans } = schedule;
  if (!alert.recurrence) return spans;

  const fromMs = Math.max(timeMs, bounds.startMs);
  const weeklySpans = expandRecurrence(alert.recurrence, fromMs, RECURRENCE_SEARCH_DAY_COUNT);
  return clipSpans([...spans, ...weeklySpans], bounds);
}

/** Finds the occurrence that contains or follows `time`. Returns null if the alert has ended. */
export function findNextOccurrence(alert: AlertSchedule, time: Date): AlertOccurrence | null {
  const timeMs = time.getTime();
  const next = listCandidateSpans(alert, timeMs).find(({ endMs }) => timeMs < endMs);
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
