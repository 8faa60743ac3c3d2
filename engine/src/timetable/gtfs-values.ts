import { formatServiceDate, parseServiceDate } from './timetable-calendar.ts';

const DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)$/;
const TIME_PATTERN = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

/** Seconds for `HH:MM:SS`, `H:MM:SS` or `HH:MM`, where hours may exceed 23; otherwise undefined. */
export function parseGtfsTime(text: string): number | undefined {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const [, hours, minutes, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

export function formatGtfsTime(seconds: number): string {
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** The day number for `YYYYMMDD` or `YYYY-MM-DD`; undefined if there is no such date. */
export function parseGtfsDate(text: string): number | undefined {
  if (!DATE_PATTERN.test(text)) return undefined;
  const date = text.replace(DATE_PATTERN, '$1-$2-$3');
  const dayNumber = parseServiceDate(date);
  return !Number.isNaN(dayNumber) && formatServiceDate(dayNumber) === date ? dayNumber : undefined;
}

/** The id of the run of a frequency-based trip that starts at `startTime`. */
export function formatRunId(tripId: string, startTime: number): string {
  return `${tripId}@${formatGtfsTime(startTime)}`;
}

/** The inverse of `formatRunId`; undefined for the id of any other trip. */
export function parseRunId(id: string): { tripId: string; startTime: string } | undefined {
  const [, tripId, startTime] = /^(.+)@(\d\d:\d\d:\d\d)$/.exec(id) ?? [];
  return tripId && startTime ? { tripId, startTime } : undefined;
}
