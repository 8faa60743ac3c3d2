import { tzOffset } from '@date-fns/tz';

import { MILLISECONDS_PER_DAY, parseServiceDate } from '../routing/timetable-calendar.ts';

const EXPIRY_WARNING_DAYS = 14;

/** A warning if the timetable has expired at `now` or ends within 14 days; otherwise null. */
export function getExpiryWarning(
  lastServiceDate: string,
  timeZone: string,
  now: Date,
): string | null {
  const localTimeMs = now.getTime() + tzOffset(timeZone, now) * 60_000;
  const remainingDays =
    parseServiceDate(lastServiceDate) - Math.floor(localTimeMs / MILLISECONDS_PER_DAY);
  if (remainingDays < 0) return `the timetable expired on ${lastServiceDate}`;
  return remainingDays <= EXPIRY_WARNING_DAYS
    ? `the timetable expires on ${lastServiceDate}`
    : null;
}
