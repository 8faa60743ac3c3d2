import { tzOffset } from '@date-fns/tz/tzOffset';
import QuickLRU from 'quick-lru';

/** Every time zone changes its offset on a multiple of 15 minutes. */
const OFFSET_INTERVAL_MS = 900_000;

/** `tzOffset` formats a date on each call, which is slow on Hermes with the Intl polyfills. */
const cachedOffsetsMs = new QuickLRU<string, number>({ maxSize: 2000 });

function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${Math.floor(timeMs / OFFSET_INTERVAL_MS)}`;
  let offsetMs = cachedOffsetsMs.get(cacheKey);
  if (offsetMs === undefined) {
    offsetMs = tzOffset(timeZone, new Date(timeMs)) * 60_000;
    cachedOffsetsMs.set(cacheKey, offsetMs);
  }
  return offsetMs;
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
