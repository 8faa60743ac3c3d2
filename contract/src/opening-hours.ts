import { z } from 'zod';

import { fromWallClock, toWallClock } from './wall-clock.ts';

export const MINUTES_PER_WEEK = 7 * 24 * 60;

/**
 * Minutes since Monday 00:00 in the city's time zone; `endMinute` is exclusive. Hours that run from
 * Sunday into Monday are two intervals.
 */
const weeklyIntervalSchema = z.object({ startMinute: z.int(), endMinute: z.int() });
export type WeeklyInterval = z.infer<typeof weeklyIntervalSchema>;

export const openingHoursSchema = z.object({
  hours: z.string().describe('OSM `opening_hours` syntax; empty if unknown'),
  weeklyIntervals: z
    .array(weeklyIntervalSchema)
    .nullable()
    .describe('Null if the hours are unknown'),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export interface OpeningStatus {
  readonly isOpen: boolean;
  /** The instant at which `isOpen` next changes, or null if it never changes. */
  readonly nextChange: Date | null;
}

/** Returns the wall-clock time of `instant` in `timeZone`, as minutes since Monday 00:00. */
export function getMinuteOfWeek(instant: Date, timeZone: string): number {
  const wallClock = toWallClock(instant, timeZone);
  const daysSinceMonday = (wallClock.getUTCDay() + 6) % 7;
  return (daysSinceMonday * 24 + wallClock.getUTCHours()) * 60 + wallClock.getUTCMinutes();
}

/**
 * Takes `minuteOfWeek` instead of an instant, so that filtering a list needs one time zone lookup.
 */
export function isOpenAtMinute(
  intervals: readonly WeeklyInterval[],
  minuteOfWeek: number,
): boolean {
  return intervals.some(
    ({ startMinute, endMinute }) => startMinute <= minuteOfWeek && minuteOfWeek < endMinute,
  );
}

export function getOpeningStatus(
  intervals: readonly WeeklyInterval[],
  now: Date,
  timeZone: string,
): OpeningStatus {
  const currentMinute = getMinuteOfWeek(now, timeZone);
  const isOpen = isOpenAtMinute(intervals, currentMinute);
  const minutesToChanges = intervals
    .flatMap(({ startMinute, endMinute }) => [startMinute, endMinute % MINUTES_PER_WEEK])
    .filter((boundary) => isOpenAtMinute(intervals, boundary) !== isOpen)
    .map((boundary) => (boundary - currentMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK);
  if (minutesToChanges.length === 0) return { isOpen, nextChange: null };

  // The minutes are added in wall-clock time, so the result is correct across a daylight saving
  // change.
  const wallClock = toWallClock(now, timeZone);
  wallClock.setUTCMinutes(wallClock.getUTCMinutes() + Math.min(...minutesToChanges), 0, 0);
  return { isOpen, nextChange: fromWallClock(wallClock, timeZone) };
}
