import type { ZonedRecurrence } from './alerts.ts';
import { WEEKDAYS } from './primitives.ts';
import { fromWallClock, MS_PER_MINUTE, toWallClock } from './wall-clock.ts';

const MS_PER_DAY = 86_400_000;

export interface TimeSpan {
  readonly startMs: number;
  readonly endMs: number;
}

function parseClockTimeMs(text: string): number {
  const [hours, minutes] = text.split(':');
  return (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE;
}

/** Lists the spans of `recurrence` that start in `dayCount` days from the day before `fromMs`. */
export function expandRecurrence(
  { weekdays, startTime, endTime, timeZone }: ZonedRecurrence,
  fromMs: number,
  dayCount: number,
): TimeSpan[] {
  const startMs = parseClockTimeMs(startTime);
  const sameDayEndMs = parseClockTimeMs(endTime);
  const endMs = sameDayEndMs > startMs ? sameDayEndMs : sameDayEndMs + MS_PER_DAY;
  const firstMidnightMs =
    toWallClock(new Date(fromMs), timeZone).setUTCHours(0, 0, 0, 0) - MS_PER_DAY;
  const toInstantMs = (wallClockMs: number): number =>
    fromWallClock(new Date(wallClockMs), timeZone).getTime();

  return Array.from({ length: dayCount }, (_, dayIndex) => firstMidnightMs + dayIndex * MS_PER_DAY)
    .filter((midnightMs) => {
      const weekday = WEEKDAYS[new Date(midnightMs).getUTCDay()];
      return weekday && weekdays.includes(weekday);
    })
    .map((midnightMs) => ({
      startMs: toInstantMs(midnightMs + startMs),
      endMs: toInstantMs(midnightMs + endMs),
    }));
}
