import { tzOffset } from '@date-fns/tz/tzOffset';
import QuickLRU from 'quick-lru';

import type { City, OffsetTransition } from './city.ts';

export const MS_PER_MINUTE = 60_000;
/** Every time zone changes its offset on a multiple of 15 minutes. */
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** No time zone changes its offset twice in one day. */
const SCAN_INTERVAL_MS = 24 * 60 * MS_PER_MINUTE;
const SCAN_START_MS = Date.UTC(2020, 0);
const SCAN_END_MS = Date.UTC(2050, 0);

/** `tzOffset` formats a date on each call, which is slow. */
const cachedOffsetsMin = new QuickLRU<string, number>({ maxSize: 2000 });
const transitionsByTimeZone = new Map<string, { startMs: number; offsetMin: number }[]>();

function getIntlOffsetMin(timeMs: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${Math.floor(timeMs / OFFSET_INTERVAL_MS)}`;
  let offsetMin = cachedOffsetsMin.get(cacheKey);
  if (offsetMin === undefined) {
    offsetMin = tzOffset(timeZone, new Date(timeMs));
    cachedOffsetsMin.set(cacheKey, offsetMin);
  }
  return offsetMin;
}

function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const transitions = transitionsByTimeZone.get(timeZone);
  const transition = transitions?.findLast(({ startMs }) => startMs <= timeMs) ?? transitions?.[0];
  return (transition?.offsetMin ?? getIntlOffsetMin(timeMs, timeZone)) * MS_PER_MINUTE;
}

/** Lists the offsets of `timeZone` from 2020 through 2049, as this runtime's `Intl` knows them. */
export function listOffsetTransitions(timeZone: string): OffsetTransition[] {
  const getOffsetMin = (timeMs: number): number => getIntlOffsetMin(timeMs, timeZone);
  const startTimesMs = [SCAN_START_MS];
  for (let dayMs = SCAN_START_MS; dayMs < SCAN_END_MS; dayMs += SCAN_INTERVAL_MS) {
    const nextOffsetMin = getOffsetMin(dayMs + SCAN_INTERVAL_MS);
    let timeMs = dayMs;
    while (getOffsetMin(timeMs) !== nextOffsetMin) timeMs += OFFSET_INTERVAL_MS;
    if (timeMs > dayMs) startTimesMs.push(timeMs);
  }
  return startTimesMs.map((timeMs) => ({
    startsAt: new Date(timeMs).toISOString(),
    offsetMin: getOffsetMin(timeMs),
  }));
}

/**
 * Makes every conversion in the city's `timeZone` use its `offsetTransitions` instead of `Intl`.
 * On iOS, `Intl` rejects zone names that Foundation does not list.
 */
export function registerTimeZone({
  timeZone,
  offsetTransitions,
}: Pick<City, 'timeZone' | 'offsetTransitions'>): void {
  if (!offsetTransitions) return;
  transitionsByTimeZone.set(
    timeZone,
    offsetTransitions.map(({ startsAt, offsetMin }) => ({
      startMs: Date.parse(startsAt),
      offsetMin,
    })),
  );
}

/**
 * Returns a date whose UTC fields, such as `getUTCHours`, equal the local time of `instant` in
 * `timeZone`.
 */
export function toWallClock(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() + getUtcOffsetMs(instant.getTime(), timeZone));
}

/** Converts a result of {@link toWallClock} back to its instant. */
export function fromWallClock(wallClock: Date, timeZone: string): Date {
  const estimateMs = wallClock.getTime() - getUtcOffsetMs(wallClock.getTime(), timeZone);
  return new Date(wallClock.getTime() - getUtcOffsetMs(estimateMs, timeZone));
}
