import { fromWallClock } from '@ochava/contract';
import { parseISO } from 'date-fns/parseISO';

import { InvalidValueError } from './csv-row.ts';

export interface TimestampFormat {
  /** Applies to a timestamp without a UTC offset. */
  readonly timeZone: string;
  /** Resolves a date such as `01/02/2026`, which is otherwise refused. */
  readonly dateOrder?: 'day-first' | 'month-first';
}

const DATE_PATTERN = /(?<first>\d{1,4})[-/.](?<second>\d{1,2})[-/.](?<third>\d{1,4})/;
const TIME_PATTERN =
  /(?<hour>\d{1,2})(?<afterHour>:\d\d(:\d\d([.,]\d+)?)?)\s?((?<half>[ap])\.?\s?m\.?)?/;
const OFFSET_PATTERN = /(?<offset>Z|UTC|[+-]\d\d(:?\d\d)?)/;
const TIMESTAMP_PATTERN = new RegExp(
  `^${DATE_PATTERN.source}((T|,? +)${TIME_PATTERN.source} ?${OFFSET_PATTERN.source}?)?$`,
  'i',
);

const INVALID_TIMESTAMP_PROBLEM = 'is not a timestamp such as 2026-01-31T18:30:00Z';

/** `2026-02-2` is what remains of `2026-02-21` at the end of a file that is cut off. */
const TRUNCATED_DATE_PATTERN = /^\d{4}-\d\d-\d$/;

export const UTC_OFFSET_PROBLEM = 'has a UTC offset beyond 14:00';

type TimestampParts = Partial<Record<string, string>>;

function formatIsoDate(year: string, month: string, day: string): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function toIsoDate(
  { first = '', second = '', third = '' }: TimestampParts,
  dateOrder: TimestampFormat['dateOrder'],
): string {
  if (first.length === 4) return formatIsoDate(first, second, third);
  if (third.length !== 4) {
    throw new InvalidValueError('is ambiguous: the year needs four digits; write YYYY-MM-DD');
  }
  const fitsBothOrders = Number(first) <= 12 && Number(second) <= 12;
  if (!dateOrder && fitsBothOrders && Number(first) !== Number(second)) {
    throw new InvalidValueError(
      'is ambiguous: either the day or the month may come first; write YYYY-MM-DD or set dateOrder',
    );
  }
  const isDayFirst = dateOrder ? dateOrder === 'day-first' : Number(first) > 12;
  return isDayFirst ? formatIsoDate(third, second, first) : formatIsoDate(third, first, second);
}

function toIsoTime({ hour = '0', afterHour = ':00', half }: TimestampParts): string {
  const hourOfDay = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return String(hourOfDay).padStart(2, '0') + afterHour;
}

/** `text` is a whole timestamp with a time, or only its offset. */
export function hasValidUtcOffset(text: string): boolean {
  const [, hours = '00', minutes = '00'] = /[+-](\d\d):?(\d\d)?$/.exec(text) ?? [];
  return `${hours}:${minutes}` <= '14:00';
}

/** Parses ISO 8601 and the numeric forms that spreadsheets and SQL exports write. */
export function parseTimestamp(text: string, { timeZone, dateOrder }: TimestampFormat): Date {
  const parts = TIMESTAMP_PATTERN.exec(text)?.groups;
  if (!parts) throw new InvalidValueError(INVALID_TIMESTAMP_PROBLEM);
  if (TRUNCATED_DATE_PATTERN.test(text)) {
    throw new InvalidValueError(
      'has a one-digit day, so the file may be cut off; write YYYY-MM-DD',
    );
  }
  if (!hasValidUtcOffset(parts.offset ?? '')) throw new InvalidValueError(UTC_OFFSET_PROBLEM);

  const offset = parts.offset?.replace(/z|utc/i, 'Z');
  const date = parseISO(`${toIsoDate(parts, dateOrder)}T${toIsoTime(parts)}${offset ?? 'Z'}`);
  if (Number.isNaN(date.getTime())) throw new InvalidValueError(INVALID_TIMESTAMP_PROBLEM);
  return offset ? date : fromWallClock(date, timeZone);
}
