import { fromWallClock, toWallClock } from '@ochava/contract';
import { convertToDigits } from '@ochava/engine/search/number-words.ts';
import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { PhraseSet } from './phrases/phrase-set';
import type { Sentence } from './sentence';

const NOON_MINUTE = 12 * 60;
/** On a named day, an earlier hour without "am" means the afternoon, or the end of its night. */
const DAY_START_MINUTE = 5 * 60;

/** The parts of a time that the rider said. */
export interface SpokenTime {
  readonly dayOffset?: number;
  /** Sunday is 0. */
  readonly weekday?: number;
  /** Minutes after midnight as spoken, so "at 8 pm" is 480 with the period "evening". */
  readonly clockMinute?: number;
  readonly period?: 'morning' | 'evening' | 'night';
  /** Minutes from now, as in "in half an hour". */
  readonly delayMin?: number;
  /** True for the latest acceptable time, as in "by 8". */
  readonly isDeadline: boolean;
}

interface TimeExtraction {
  readonly time: SpokenTime | null;
  readonly remainingText: string;
}

function parseNumber(word = ''): number {
  return Number(convertToDigits(word));
}

function parseClock(match: RegExpExecArray, { times }: Sentence): number | undefined {
  const [, , hourWord = '', sign = '', minuteWord = '0'] = match;
  const digits = convertToDigits(times.numberWords.get(hourWord) ?? hourWord);
  const [hour, minute] =
    digits.length > 2
      ? [Number(digits.slice(0, -2)), Number(digits.slice(-2))]
      : [Number(digits), parseNumber(times.numberWords.get(minuteWord) ?? minuteWord)];
  if (!(hour <= 24 && minute < 60)) return undefined;
  if (!times.minus.isEqualTo(sign)) return hour * 60 + minute;
  // A quarter to one is 12:45, which is as ambiguous as any other hour.
  return (hour === 1 ? 13 : hour) * 60 - minute;
}

/** Finds "at 8", "by 8:30" or "a las ocho y media", but not the number of a stop or a house. */
function findClock(sentence: Sentence): RegExpExecArray | undefined {
  const { text, times, values } = sentence;
  const { verb, clockPreposition, plus, minus, clockSuffix, morning, evening, days } = times;
  const minutes = `(?: (${plus.source}|${minus.source}) (\\d\\d?|[a-z]+))?`;
  const pattern = new RegExp(
    `(?:${verb.source} )?(${clockPreposition.source}) (\\w+)${minutes}(?: ${clockSuffix.source})?`,
    'g',
  );

  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    pattern.lastIndex = match.index + 1;
    if (parseClock(match, sentence) === undefined) continue;
    const textBefore = text.slice(0, match.index);
    const textAfter = text.slice(match.index + match[0].length).trim();
    const startsWith = (phrases: PhraseSet): boolean => phrases.trimStart(textAfter) !== textAfter;
    if (clockSuffix.isFoundIn(match[0]) || [morning, evening].some(startsWith)) return match;

    const isAmbiguous = times.ambiguousClockPreposition.isEqualTo(match[1] ?? '');
    const isPhraseEnd =
      textAfter === '' ||
      [values.functionWord, values.closer, ...days, ...times.weekdays].some(startsWith);
    const hasPlace = [values.placePreposition, values.here, values.personalPlace].some((phrases) =>
      phrases.isFoundIn(textBefore),
    );
    const isStopCode = /^\d{3,}$/.test(match[2] ?? '') && !hasPlace;
    if (!startsWith(values.month) && (!isAmbiguous || (isPhraseEnd && !isStopCode))) return match;
  }
  return undefined;
}

/** Finds "in 20 minutes" and "en media hora". */
function findDelay({ text, times }: Sentence): { phrase: string; delayMin: number } | undefined {
  const { verb, delayPreposition, minuteUnit, hourUnit, numberWords } = times;
  const [phrase, word = '', unit = ''] =
    new RegExp(
      `(?:${verb.source} )?${delayPreposition.source} (\\w+) (${minuteUnit.source}|${hourUnit.source})`,
    ).exec(text) ?? [];
  const count = parseNumber(numberWords.get(word) ?? word);
  if (!phrase || Number.isNaN(count)) return undefined;
  const isHourCount = hourUnit.isEqualTo(unit) && !times.half.isEqualTo(word);
  return { phrase, delayMin: isHourCount ? count * 60 : count };
}

function findPeriod(text: string, { times }: Sentence): SpokenTime['period'] {
  if (times.evening.isFoundIn(text)) return times.night.isFoundIn(text) ? 'night' : 'evening';
  return times.morning.isFoundIn(text) ? 'morning' : undefined;
}

/** Separates the day and the time from the rest of `sentence`. "Today" alone is no time. */
export function extractTime(sentence: Sentence): TimeExtraction {
  const { morning, evening, days, weekdays, deadline, deadlinePreposition, departure } =
    sentence.times;
  const clock = findClock(sentence);
  const delay = clock ? undefined : findDelay(sentence);
  const phrase = clock?.[0] ?? delay?.phrase ?? '';
  const text = sentence.text.replace(phrase, '').replace('  ', ' ').trim();
  // The period goes first, because "de la mañana" contains the word for tomorrow.
  const dayText = evening.removeFrom(morning.removeFrom(text));
  const dayOffset = days.map((day) => day.isFoundIn(dayText)).lastIndexOf(true);
  const weekday = weekdays.findIndex((day) => day.isFoundIn(dayText));
  const isNoon = clock && sentence.times.noon.isFoundIn(sentence.text);
  const period = isNoon ? 'evening' : findPeriod(text, sentence);
  if (!clock && !delay && !period && dayOffset < 1 && weekday === -1)
    return { time: null, remainingText: sentence.text };

  const time: SpokenTime = {
    ...(dayOffset !== -1 && { dayOffset }),
    ...(weekday !== -1 && { weekday }),
    ...(clock && { clockMinute: parseClock(clock, sentence) }),
    ...(period && { period }),
    ...(delay && { delayMin: delay.delayMin }),
    isDeadline:
      (deadline.isFoundIn(sentence.text) || deadlinePreposition.isFoundIn(phrase)) &&
      !departure.isFoundIn(phrase),
  };
  const remainingText = [...weekdays, ...days].reduceRight(
    (result, day) => day.removeFrom(result),
    dayText,
  );
  return { time, remainingText };
}

/** Returns the days from the city's date at `now` to the day of `time`, or undefined if it has none. */
export function getSpokenDayOffset(
  { dayOffset, weekday }: SpokenTime,
  now: Date,
  timeZone: string,
): number | undefined {
  if (weekday === undefined) return dayOffset;
  return (weekday - toWallClock(now, timeZone).getUTCDay() + 7) % 7;
}

/** Lists the minutes after midnight that the clock time can mean, the most likely first. */
function listClockMinutes(clockMinute: number, period: SpokenTime['period']): number[] {
  if (clockMinute >= NOON_MINUTE + 60) return [clockMinute];
  const morningMinute = clockMinute % NOON_MINUTE;
  const eveningMinute = morningMinute + NOON_MINUTE;
  if (period === 'night')
    return [morningMinute < DAY_START_MINUTE ? morningMinute + minutesInDay : eveningMinute];
  if (period === 'morning' || clockMinute < 60) return [morningMinute];
  if (period === 'evening') return [eveningMinute];
  return morningMinute < DAY_START_MINUTE
    ? [eveningMinute, morningMinute]
    : [morningMinute, eveningMinute];
}

/**
 * Returns the instant of `time`, or null if it has no hour. Without a day it is the next such time;
 * with "today" it may be in the past.
 */
export function resolveSpokenTime(time: SpokenTime, now: Date, timeZone: string): Date | null {
  const { clockMinute, delayMin, period } = time;
  if (delayMin !== undefined) return new Date(now.getTime() + delayMin * millisecondsInMinute);
  if (clockMinute === undefined) return null;

  const wallClockMs = toWallClock(now, timeZone).getTime();
  const midnightMs = wallClockMs - (wallClockMs % millisecondsInDay);
  const dayOffset = getSpokenDayOffset(time, now, timeZone);
  const listInstants = (offset: number): Date[] =>
    listClockMinutes(clockMinute, period).map((minute) =>
      fromWallClock(
        new Date(midnightMs + (offset * minutesInDay + minute) * millisecondsInMinute),
        timeZone,
      ),
    );
  // The previous day's night can still be running.
  const offsets = dayOffset === undefined ? [-1, 0, 1] : [dayOffset];
  const instants = offsets.flatMap(listInstants);
  if (!dayOffset) instants.sort((left, right) => left.getTime() - right.getTime());
  return instants.find((instant) => instant >= now) ?? instants.at(-1) ?? null;
}
