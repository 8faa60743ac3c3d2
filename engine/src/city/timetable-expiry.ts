import { toWallClock } from '@ochava/contract';

import type { Timetable } from '../timetable/timetable.ts';
import { MILLISECONDS_PER_DAY, parseServiceDate } from '../timetable/timetable-calendar.ts';

const EXPIRY_WARNING_DAYS = 14;
const SERVICE_GAP_WARNING_DAYS = 7;

function countRemainingDays(lastServiceDate: string, timeZone: string, now: Date): number {
  const localTimeMs = toWallClock(now, timeZone).getTime();
  return parseServiceDate(lastServiceDate) - Math.floor(localTimeMs / MILLISECONDS_PER_DAY);
}

export function isTimetableExpired(lastServiceDate: string, timeZone: string, now: Date): boolean {
  return countRemainingDays(lastServiceDate, timeZone, now) < 0;
}

/** A warning if the timetable has expired at `now` or ends within 14 days; otherwise null. */
export function getExpiryWarning(
  lastServiceDate: string,
  timeZone: string,
  now: Date,
): string | null {
  const remainingDays = countRemainingDays(lastServiceDate, timeZone, now);
  if (remainingDays < 0) return `the timetable expired on ${lastServiceDate}`;
  return remainingDays <= EXPIRY_WARNING_DAYS
    ? `the timetable expires on ${lastServiceDate}`
    : null;
}

/** Detects a feed whose first day is in the future, or whose regular services have all ended. */
function getServiceGapWarning(timetable: Timetable, now: Date): string | null {
  const endMs = now.getTime() + SERVICE_GAP_WARNING_DAYS * MILLISECONDS_PER_DAY;
  const hasService = timetable
    .listServiceDays(now.getTime(), endMs)
    .some(({ activeServices }) => activeServices.includes(1));
  return hasService
    ? null
    : `the timetable has no trip in the next ${SERVICE_GAP_WARNING_DAYS} days`;
}

/** Returns a warning if the timetable has no service at `now` or ends soon; otherwise null. */
export function getTimetableWarning(
  {
    timetable,
    lastServiceDate,
  }: { readonly timetable: Timetable; readonly lastServiceDate: string },
  now: Date,
): string | null {
  return (
    getExpiryWarning(lastServiceDate, timetable.timeZone, now) ??
    getServiceGapWarning(timetable, now)
  );
}
