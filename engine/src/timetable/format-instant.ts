const MAX_CACHED_INSTANTS = 50_000;

const cachedInstants = new Map<number, string>();

/**
 * `toISOString` for the whole second of `timeMs`. It is memoized, because all arrivals share the
 * seconds around the present, and formatting them costs more than finding them.
 */
export function formatInstant(timeMs: number): string {
  const seconds = Math.floor(timeMs / 1000);
  let instant = cachedInstants.get(seconds);
  if (instant === undefined) {
    if (cachedInstants.size >= MAX_CACHED_INSTANTS) cachedInstants.clear();
    instant = new Date(seconds * 1000).toISOString();
    cachedInstants.set(seconds, instant);
  }
  return instant;
}
