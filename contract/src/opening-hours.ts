import { z } from 'zod';

import { fromWallClock, MS_PER_MINUTE, toWallClock } from './wall-clock.ts';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** `endMinute` is exclusive. */
const minuteIntervalSchema = z.object({ startMinute: z.int(), endMinute: z.int() });
/**
 * Minutes since Monday 00:00 in the city's time zone. Hours that run from Sunday into Monday are
 * two intervals.
 */
export type WeeklyInterval = z.infer<typeof minuteIntervalSchema>;
/** Minutes since midnight, up to 1440. */
export type DayInterval = z.infer<typeof minuteIntervalSchema>;

const hoursExceptionSchema = z.object({
  dates: z.array(z.iso.date()),
  intervals: z
    .array(minuteIntervalSchema)
    .nullable()
    .describe('Minutes since midnight on each of `dates`; null if unknown'),
});

export const openingHoursSchema = z.object({
  hours: z.string().describe('OSM `opening_hours` syntax; empty if unknown'),
  weeklyIntervals: z
    .array(minuteIntervalSchema)
    .nullable()
    .describe('The usual week, in minutes since Monday 00:00; null if the hours are unknown'),
  exceptions: z
    .array(hoursExceptionSchema)
    .optional()
    .describe('The holidays and seasonal dates on which `weeklyIntervals` does not apply'),
  lastKnownDate: z.iso
    .date()
    .optional()
    .describe('The hours of later dates are unknown. Absent if every week is the same.'),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;
export type HoursSchedule = Omit<OpeningHours, 'hours'>;

export interface OpeningStatus {
  readonly isOpen: boolean;
  /** When `isOpen` next changes. It is `unknown` if a day with unknown hours comes first. */
  readonly nextChange: Date | 'never' | 'unknown';
}

/** Returns the wall-clock time of `instant` in `timeZone`, as minutes since 1970-01-01 00:00. */
export function getLocalMinute(instant: Date, timeZone: string): number {
  return Math.floor(toWallClock(instant, timeZone).getTime() / MS_PER_MINUTE);
}

/** Returns 0 for Monday. 1970-01-01 was a Thursday. */
export function getWeekdayIndex(localMinute: number): number {
  return (Math.floor(localMinute / MINUTES_PER_DAY) + 3) % DAYS_PER_WEEK;
}

function getUsualDayIntervals(week: readonly WeeklyInterval[], localMinute: number): DayInterval[] {
  const dayStartMinute = getWeekdayIndex(localMinute) * MINUTES_PER_DAY;
  return week
    .map(({ startMinute, endMinute }) => ({
      startMinute: Math.max(startMinute - dayStartMinute, 0),
      endMinute: Math.min(endMinute - dayStartMinute, MINUTES_PER_DAY),
    }))
    .filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

/** Returns the intervals of the day that contains `localMinute`, or null if they are unknown. */
function getDayIntervals(
  { weeklyIntervals, exceptions, lastKnownDate }: HoursSchedule,
  localMinute: number,
): readonly DayInterval[] | null {
  if (lastKnownDate !== undefined) {
    const date = new Date(localMinute * MS_PER_MINUTE).toISOString().slice(0, 10);
    if (date > lastKnownDate) return null;
    const exception = exceptions?.find(({ dates }) => dates.includes(date));
    if (exception) return exception.intervals;
  }
  return weeklyIntervals && getUsualDayIntervals(weeklyIntervals, localMinute);
}

function containsMinute(intervals: readonly DayInterval[], minute: number): boolean {
  return intervals.some(
    ({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute,
  );
}

/**
 * Unknown hours count as not open. Takes the result of `getLocalMinute` instead of an instant, so
 * that filtering a list needs one time zone lookup.
 */
export function isOpenAtMinute(schedule: HoursSchedule, localMinute: number): boolean {
  return containsMinute(
    getDayIntervals(schedule, localMinute) ?? [],
    localMinute % MINUTES_PER_DAY,
  );
}

/** Returns null if today's hours are unknown. */
export function getOpeningStatus(
  schedule: HoursSchedule,
  now: Date,
  timeZone: string,
): OpeningStatus | null {
  const currentMinute = getLocalMinute(now, timeZone);
  if (getDayIntervals(schedule, currentMinute) === null) return null;
  const isOpen = isOpenAtMinute(schedule, currentMinute);
  const searchEndMinute = schedule.lastKnownDate ? Infinity : currentMinute + MINUTES_PER_WEEK;

  const todayStartMinute = currentMinute - (currentMinute % MINUTES_PER_DAY);
  for (let dayStart = todayStartMinute; dayStart <= searchEndMinute; dayStart += MINUTES_PER_DAY) {
    const intervals = getDayIntervals(schedule, dayStart);
    if (intervals === null) return { isOpen, nextChange: 'unknown' };
    const changes = [
      0,
      ...intervals.flatMap(({ startMinute, endMinute }) => [startMinute, endMinute]),
    ]
      .filter((minute) => minute < MINUTES_PER_DAY && dayStart + minute > currentMinute)
      .filter((minute) => containsMinute(intervals, minute) !== isOpen);
    if (changes.length === 0) continue;
    const wallClock = new Date((dayStart + Math.min(...changes)) * MS_PER_MINUTE);
    return { isOpen, nextChange: fromWallClock(wallClock, timeZone) };
  }
  return { isOpen, nextChange: 'never' };
}

/** `days` starts on Monday. Intervals that meet at midnight become one. */
export function joinDayIntervals(days: readonly (readonly DayInterval[])[]): WeeklyInterval[] {
  const week: WeeklyInterval[] = [];
  for (const [dayIndex, intervals] of days.entries()) {
    for (const interval of intervals) {
      const startMinute = dayIndex * MINUTES_PER_DAY + interval.startMinute;
      const endMinute = dayIndex * MINUTES_PER_DAY + interval.endMinute;
      const previous = week.at(-1);
      if (previous?.endMinute === startMinute) previous.endMinute = endMinute;
      else week.push({ startMinute, endMinute });
    }
  }
  return week;
}

export interface ComingWeek {
  readonly intervals: readonly WeeklyInterval[];
  /** True if a holiday or a season makes it differ from the usual week. */
  readonly isUnusual: boolean;
}

/** Returns the hours of today and the next 6 days by weekday, or null if any are unknown. */
export function getComingWeek(schedule: HoursSchedule, localMinute: number): ComingWeek | null {
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
    const dayOffset = (weekdayIndex - getWeekdayIndex(localMinute) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return getDayIntervals(schedule, localMinute + dayOffset * MINUTES_PER_DAY);
  });
  if (!days.every((day) => day !== null)) return null;
  const intervals = joinDayIntervals(days);
  const isUnusual =
    schedule.exceptions !== undefined &&
    JSON.stringify(intervals) !== JSON.stringify(schedule.weeklyIntervals);
  return { intervals, isUnusual };
}
