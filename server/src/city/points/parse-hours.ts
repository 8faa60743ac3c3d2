import {
  type DayInterval,
  type HoursSchedule,
  joinDayIntervals,
  type OpeningHours,
} from '@ochava/contract';
import { addDays } from 'date-fns/addDays';
import { daysInWeek, minutesInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import HoursEvaluator from 'opening_hours';

import { InvalidValueError } from '../../core/csv/csv-row.ts';
import { replaceHolidaySelectors } from './holiday-rules.ts';
import { findRuleAmbiguity, findTextAmbiguity } from './hours-ambiguity.ts';

/** Holidays and seasons are evaluated for two years from the build. */
const EVALUATED_WEEK_COUNT = 105;
/** A weekday's usual hours are those that it has in most of this many coming weeks. */
const SAMPLED_WEEK_COUNT = 7;
/** opening_hours computes these times for the host's time zone, not the city's. */
const SOLAR_TIME_PATTERN = /\b(dawn|sunrise|sunset|dusk)\b/i;
const PUBLIC_HOLIDAY_PATTERN = /\bPH\b/;

export interface HolidayCalendar {
  /** Selects the public holidays that opening_hours knows. */
  readonly countryCode: string;
  /** `YYYY-MM-DD` dates that replace the country's. */
  readonly holidays?: readonly string[];
}

interface EvaluatedDay {
  readonly date: string;
  readonly intervals: DayInterval[] | null;
}

/** opening_hours throws strings. */
function explainParserError(error: unknown): string {
  if (String(error).includes('no holidays (PH)')) {
    return 'uses PH, but no public holidays are known for this country; list them as "holidays" in city.json';
  }
  if (/no holidays \(SH\)|school holiday/i.test(String(error))) {
    return 'uses SH, but no school holidays are known; write their dates, such as Jul 06-17 off';
  }
  return 'is not in OSM opening_hours syntax, such as Mo-Fr 09:00-17:00';
}

function assertUnambiguous(problem: string | undefined): void {
  if (problem) throw new InvalidValueError(`is ambiguous: ${problem}`);
}

function listDays(weekCount: number): Date[] {
  const firstMonday = startOfISOWeek(new Date());
  return Array.from({ length: weekCount * daysInWeek }, (_, index) => addDays(firstMonday, index));
}

function createCountryEvaluator(hours: string, countryCode: string): HoursEvaluator {
  const address = { country_code: countryCode.toLowerCase(), state: '' };
  return new HoursEvaluator(hours, { lat: 0, lon: 0, address });
}

/** Tests each day alone, since the library's search for the next holiday fails at some year ends. */
function listCountryHolidays(countryCode: string): string[] {
  const evaluator = createCountryEvaluator('PH', countryCode);
  return listDays(EVALUATED_WEEK_COUNT)
    .filter((day) => evaluator.getState(day))
    .map((day) => formatISO(day, { representation: 'date' }));
}

function createEvaluator(
  hours: string,
  { countryCode, holidays }: HolidayCalendar,
): HoursEvaluator {
  assertUnambiguous(findTextAmbiguity(hours));
  const datedHours = PUBLIC_HOLIDAY_PATTERN.test(hours)
    ? replaceHolidaySelectors(hours, holidays ?? listCountryHolidays(countryCode))
    : hours;
  const evaluator = createCountryEvaluator(datedHours, countryCode);
  assertUnambiguous(findRuleAmbiguity(evaluator));
  return evaluator;
}

/** opening_hours works in the host's zone, so the local fields of its dates are the written times. */
function evaluateDay(evaluator: HoursEvaluator, dayStart: Date): EvaluatedDay {
  const date = formatISO(dayStart, { representation: 'date' });
  const openIntervals = evaluator.getOpenIntervals(dayStart, addDays(dayStart, 1));
  if (openIntervals.some(([, , isUnknown]) => isUnknown)) return { date, intervals: null };
  const intervals = openIntervals.map(([start, end]) => ({
    startMinute: start.getHours() * 60 + start.getMinutes(),
    endMinute: end.getHours() * 60 + end.getMinutes() || minutesInDay,
  }));
  return { date, intervals };
}

function groupByIntervals(days: readonly EvaluatedDay[]): EvaluatedDay[][] {
  return [...Map.groupBy(days, ({ intervals }) => JSON.stringify(intervals)).values()];
}

/** `days` starts on a Monday, and so does the result. */
function findUsualDays(days: readonly EvaluatedDay[]): EvaluatedDay['intervals'][] {
  const sampledDays = days.slice(0, SAMPLED_WEEK_COUNT * daysInWeek);
  return Array.from({ length: daysInWeek }, (_, weekdayIndex) => {
    const weekdays = sampledDays.filter((_day, index) => index % daysInWeek === weekdayIndex);
    const [largestGroup] = groupByIntervals(weekdays).toSorted((a, b) => b.length - a.length);
    return largestGroup?.[0]?.intervals ?? null;
  });
}

/** A list of holidays says nothing about the years after its last date. */
function isCoveredByCalendar(date: string, hours: string, { holidays }: HolidayCalendar): boolean {
  if (!holidays || !PUBLIC_HOLIDAY_PATTERN.test(hours)) return true;
  return holidays.some((holiday) => holiday.slice(0, 4) >= date.slice(0, 4));
}

function evaluateSchedule(hours: string, calendar: HolidayCalendar): HoursSchedule {
  const evaluator = createEvaluator(hours, calendar);
  const isWeekStable = evaluator.isWeekStable();
  const days = listDays(isWeekStable ? SAMPLED_WEEK_COUNT : EVALUATED_WEEK_COUNT).map((day) =>
    evaluateDay(evaluator, day),
  );
  const usualDays = findUsualDays(days);
  if (!usualDays.every((day) => day !== null)) return { weeklyIntervals: null };
  const weeklyIntervals = joinDayIntervals(usualDays);
  if (isWeekStable) return { weeklyIntervals };

  const knownDays = days.filter(({ date }) => isCoveredByCalendar(date, hours, calendar));
  const lastKnownDate = knownDays.at(-1)?.date;
  if (lastKnownDate === undefined) {
    throw new InvalidValueError('uses PH, but "holidays" in city.json has no date of this year');
  }
  const unusualDays = knownDays.filter(
    ({ intervals }, index) =>
      JSON.stringify(intervals) !== JSON.stringify(usualDays[index % daysInWeek]),
  );
  const exceptions = groupByIntervals(unusualDays).map((group) => ({
    dates: group.map(({ date }) => date),
    intervals: group[0]?.intervals ?? null,
  }));
  return { weeklyIntervals, exceptions, lastKnownDate };
}

function parseSchedule(hours: string, calendar: HolidayCalendar): HoursSchedule {
  if (hours === '' || SOLAR_TIME_PATTERN.test(hours)) return { weeklyIntervals: null };
  try {
    return evaluateSchedule(hours, calendar);
  } catch (error) {
    throw error instanceof InvalidValueError
      ? error
      : new InvalidValueError(explainParserError(error));
  }
}

/**
 * Returns a function that converts OSM `opening_hours` to a usual week and its exceptions. Results
 * are cached, because evaluation is slow and most places share their hours with others.
 */
export function createHoursParser(calendar: HolidayCalendar): (hours: string) => OpeningHours {
  const cache = new Map<string, OpeningHours>();
  return (hours) => {
    const openingHours = cache.get(hours) ?? { hours, ...parseSchedule(hours, calendar) };
    cache.set(hours, openingHours);
    return openingHours;
  };
}
