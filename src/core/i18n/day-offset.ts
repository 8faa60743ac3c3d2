import { toWallClock } from '@ochava/contract';
import { millisecondsInDay } from 'date-fns/constants';

/** Calendar days in `timeZone` from `now` to `instant`: 0 for today, 1 for tomorrow. */
export function getDayOffset(instant: Date, now: Date, timeZone: string): number {
  const getDayIndex = (date: Date): number =>
    Math.floor(toWallClock(date, timeZone).getTime() / millisecondsInDay);
  return getDayIndex(instant) - getDayIndex(now);
}
