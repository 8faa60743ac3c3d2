import { MINUTES_PER_WEEK, type WeeklyInterval } from '@ochava/contract';
import { addWeeks } from 'date-fns/addWeeks';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import OpeningHours from 'opening_hours';

import { InvalidValueError } from '../../core/csv/csv-row.ts';

/** This many weeks are sampled, so that regular weeks outnumber those with a rule like `Dec 25 off`. */
const SAMPLED_WEEK_COUNT = 7;

/** Drops `PH` and `SH` from weekday lists, and the rules that concern only those holidays. */
function removeHolidayRules(hours: string): string {
  return hours
    .replaceAll(/(?<=Mo|Tu|We|Th|Fr|Sa|Su),\s*[PS]H\b|\b[PS]H,\s*/g, '')
    .split(/;|,(?=\s*[PS]H\b)/)
    .filter((rule) => !/\b[PS]H\b/.test(rule))
    .join(';');
}

/** opening_hours works in the host's zone, so the local fields of its dates are the written times. */
function getLocalMinuteOfWeek(date: Date): number {
  return ((getISODay(date) - 1) * 24 + date.getHours()) * 60 + date.getMinutes();
}

function listWeekIntervals(openingHours: OpeningHours, weekIndex: number): WeeklyInterval[] | null {
  const weekStart = addWeeks(startOfISOWeek(new Date()), weekIndex);
  const intervals = openingHours.getOpenIntervals(weekStart, addWeeks(weekStart, 1));
  if (intervals.some(([, , isUnknown]) => isUnknown)) return null;
  return intervals.map(([start, end]) => ({
    startMinute: getLocalMinuteOfWeek(start),
    endMinute: getLocalMinuteOfWeek(end) || MINUTES_PER_WEEK,
  }));
}

function evaluateComingWeeks(hours: string): (WeeklyInterval[] | null)[] {
  try {
    const openingHours = new OpeningHours(removeHolidayRules(hours));
    return Array.from({ length: SAMPLED_WEEK_COUNT }, (_, weekIndex) =>
      listWeekIntervals(openingHours, weekIndex),
    );
  } catch {
    throw new InvalidValueError('is not in OSM opening_hours syntax, such as Mo-Fr 09:00-17:00');
  }
}

/**
 * Converts OSM `opening_hours` to the pattern that most of the coming weeks have, without holidays.
 * Null means unknown: `hours` is empty or says something like `"on appointment"`.
 */
export function parseWeeklyIntervals(hours: string): WeeklyInterval[] | null {
  if (hours === '') return null;
  const groups = Map.groupBy(evaluateComingWeeks(hours), (week) => JSON.stringify(week));
  return [...groups.values()].toSorted((a, b) => b.length - a.length)[0]?.[0] ?? null;
}
