import { toWallClock } from '@ochava/contract';
import type { TFunction } from 'i18next';

import { getDayOffset } from './day-offset';

type Instant = Date | string;

/** All times are in the city's zone, on a 24-hour clock. */
export interface TimeFormatters {
  /** "9:05" */
  readonly formatClockTime: (instant: Instant) => string;
  /** "January 9, 2027" */
  readonly formatDate: (instant: Instant) => string;
  /** "Yesterday", "Today", "Tomorrow", "Friday" within the coming week, otherwise "January 9". */
  readonly formatDay: (instant: Instant, now: Date) => string;
  /** The same after a preposition, as in "yesterday" or the Spanish "el viernes". */
  readonly formatDayInSentence: (instant: Instant, now: Date) => string;
  /** "Friday 18:00" */
  readonly formatDayAndTime: (instant: Instant, now: Date) => string;
  /** The same after "from" or "until", as in the Spanish "el viernes a las 18:00". */
  readonly formatDayAndTimeInSentence: (instant: Instant, now: Date) => string;
  /** "9:05" today, otherwise "yesterday 9:05" or "Friday 9:05", for use after a label. */
  readonly formatTimestamp: (instant: Instant, now: Date) => string;
  /** The same after "from" or "until", as in the Spanish "las 9:05". */
  readonly formatTimeInSentence: (instant: Instant, now: Date) => string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createTimeFormatters(t: TFunction, timeZone: string): TimeFormatters {
  const getWallClock = (instant: Instant): Date => toWallClock(new Date(instant), timeZone);

  function getDateFields(
    instant: Instant,
  ): Record<'day' | 'month' | 'year', number | string | undefined> {
    const wallClock = getWallClock(instant);
    const month = t('units.months', { returnObjects: true })[wallClock.getUTCMonth()];
    return { day: wallClock.getUTCDate(), month, year: wallClock.getUTCFullYear() };
  }

  function formatClockTime(instant: Instant): string {
    const wallClock = getWallClock(instant);
    return `${wallClock.getUTCHours()}:${String(wallClock.getUTCMinutes()).padStart(2, '0')}`;
  }

  function formatRelativeDay(instant: Instant, now: Date): string {
    const dayOffset = getDayOffset(new Date(instant), now, timeZone);
    if (dayOffset === -1) return t('units.yesterday');
    if (dayOffset === 0) return t('units.today');
    if (dayOffset === 1) return t('units.tomorrow');

    const weekday = t('units.weekdays', { returnObjects: true })[getWallClock(instant).getUTCDay()];
    if (weekday && dayOffset > 1 && dayOffset < 7) return weekday;

    const fields = getDateFields(instant);
    return fields.year === getDateFields(now).year
      ? t('units.monthAndDay', fields)
      : t('units.fullDate', fields);
  }

  function formatDayInSentence(instant: Instant, now: Date): string {
    const day = formatRelativeDay(instant, now);
    const isAdverb = Math.abs(getDayOffset(new Date(instant), now, timeZone)) <= 1;
    return isAdverb ? day : t('units.inSentence.date', { date: day });
  }

  const formatDayAndTimeInSentence = (instant: Instant, now: Date): string =>
    t('units.inSentence.dayAndTime', {
      day: formatDayInSentence(instant, now),
      time: formatClockTime(instant),
    });

  const formatRelativeDayAndTime = (instant: Instant, now: Date): string =>
    `${formatRelativeDay(instant, now)} ${formatClockTime(instant)}`;

  return {
    formatClockTime,
    formatDate: (instant) => t('units.fullDate', getDateFields(instant)),
    formatDay: (instant, now) => capitalizeText(formatRelativeDay(instant, now)),
    formatDayInSentence,
    formatDayAndTimeInSentence,
    formatDayAndTime: (instant, now) => capitalizeText(formatRelativeDayAndTime(instant, now)),
    formatTimestamp: (instant, now) =>
      getDayOffset(new Date(instant), now, timeZone) === 0
        ? formatClockTime(instant)
        : formatRelativeDayAndTime(instant, now),
    formatTimeInSentence: (instant, now) =>
      getDayOffset(new Date(instant), now, timeZone) === 0
        ? t('units.inSentence.time', { time: formatClockTime(instant) })
        : formatDayAndTimeInSentence(instant, now),
  };
}
