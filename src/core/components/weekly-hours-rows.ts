import { MINUTES_PER_WEEK, type WeeklyInterval } from '@ochava/contract';
import { daysInWeek, minutesInDay } from 'date-fns/constants';

/** Minutes since the day's midnight. A range that runs into the next day ends after 1440. */
export type TimeRange = readonly [startMinute: number, endMinute: number];

/** Consecutive days with the same hours. Monday has index 0. */
export interface WeeklyHoursRow {
  readonly firstDayIndex: number;
  readonly lastDayIndex: number;
  readonly ranges: readonly TimeRange[];
}

/** Merges the two parts of a Sunday night interval, which the contract splits at Monday 00:00. */
function joinSundayNight(intervals: readonly WeeklyInterval[]): readonly WeeklyInterval[] {
  const monday = intervals.find(({ startMinute }) => startMinute === 0);
  const sunday = intervals.find(({ endMinute }) => endMinute === MINUTES_PER_WEEK);
  if (monday === undefined || sunday === undefined) return intervals;
  const night = { startMinute: sunday.startMinute, endMinute: MINUTES_PER_WEEK + monday.endMinute };
  if (night.endMinute - night.startMinute >= minutesInDay) return intervals;
  return [...intervals.filter((interval) => interval !== monday && interval !== sunday), night];
}

/**
 * Returns the ranges of one day. An interval shorter than a day belongs to its start day, and a
 * longer one is split at each midnight.
 */
function getDayRanges(intervals: readonly WeeklyInterval[], dayIndex: number): TimeRange[] {
  return intervals.flatMap(({ startMinute, endMinute }): TimeRange[] => {
    const start = startMinute - dayIndex * minutesInDay;
    const end = endMinute - dayIndex * minutesInDay;
    if (start >= minutesInDay || end <= 0) return [];
    if (end - start >= minutesInDay) return [[Math.max(start, 0), Math.min(end, minutesInDay)]];
    return start >= 0 ? [[start, end]] : [];
  });
}

export function buildWeeklyHoursRows(weeklyIntervals: readonly WeeklyInterval[]): WeeklyHoursRow[] {
  const intervals = joinSundayNight(weeklyIntervals);
  const rows: WeeklyHoursRow[] = [];
  for (let dayIndex = 0; dayIndex < daysInWeek; dayIndex++) {
    const ranges = getDayRanges(intervals, dayIndex);
    const previousRow = rows.at(-1);
    if (previousRow?.ranges.join() === ranges.join()) {
      rows[rows.length - 1] = { ...previousRow, lastDayIndex: dayIndex };
    } else {
      rows.push({ firstDayIndex: dayIndex, lastDayIndex: dayIndex, ranges });
    }
  }
  return rows;
}
