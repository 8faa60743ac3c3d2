import { formatServiceDate, parseServiceDate } from './timetable-calendar.ts';

const DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)$/;
const ZERO_CHARACTER_CODE = 48;

/** NaN if the character is not a digit. */
function readDigit(text: string, index: number): number {
  const digit = text.charCodeAt(index) - ZERO_CHARACTER_CODE;
  return digit >= 0 && digit <= 9 ? digit : NaN;
}

/** The value of `:00` to `:59` at `index`; otherwise NaN. */
function readClockField(text: string, index: number): number {
  const value = readDigit(text, index + 1) * 10 + readDigit(text, index + 2);
  return text[index] === ':' && value < 60 ? value : NaN;
}

/** Seconds for `HH:MM:SS`, `H:MM:SS` or `HH:MM`, where hours may exceed 23; otherwise undefined. */
export function parseGtfsTime(text: string): number | undefined {
  const hourLength = text[1] === ':' ? 1 : 2;
  const hasSeconds = text.length === hourLength + 6;
  if (!hasSeconds && text.length !== hourLength + 3) return undefined;

  const hours =
    hourLength === 1 ? readDigit(text, 0) : readDigit(text, 0) * 10 + readDigit(text, 1);
  const seconds = hasSeconds ? readClockField(text, hourLength + 3) : 0;
  const time = hours * 3600 + readClockField(text, hourLength) * 60 + seconds;
  return Number.isNaN(time) ? undefined : time;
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
