import {
  type ActivePeriod,
  type AlertRecurrence,
  fromWallClock,
  toWallClock,
  WEEKDAYS,
} from '@ochava/contract';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const EXPANDED_DAY_COUNT = 42;

function parseClockTimeMs(text: string): number {
  const [hours, minutes] = text.split(':');
  return Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute;
}

/** Lists the periods of `recurrence` in the six weeks that start the day before `from`. */
export function expandRecurrence(
  { weekdays, startTime, endTime }: AlertRecurrence,
  from: Date,
  timeZone: string,
): ActivePeriod[] {
  const startMs = parseClockTimeMs(startTime);
  const sameDayEndMs = parseClockTimeMs(endTime);
  const endMs = sameDayEndMs > startMs ? sameDayEndMs : sameDayEndMs + millisecondsInDay;
  const firstMidnightMs = toWallClock(from, timeZone).setUTCHours(0, 0, 0, 0) - millisecondsInDay;
  const formatInstant = (wallClockMs: number): string =>
    fromWallClock(new Date(wallClockMs), timeZone).toISOString();

  return Array.from(
    { length: EXPANDED_DAY_COUNT },
    (_, dayIndex) => firstMidnightMs + dayIndex * millisecondsInDay,
  )
    .filter((midnightMs) => {
      const weekday = WEEKDAYS[new Date(midnightMs).getUTCDay()];
      return weekday && weekdays.includes(weekday);
    })
    .map((midnightMs) => ({
      start: formatInstant(midnightMs + startMs),
      end: formatInstant(midnightMs + endMs),
    }));
}
