import type { Line, Stop } from '@ochava/contract';

/** The distinct headsigns that depart from `stop`. They distinguish two stops that share a name. */
export function listStopHeadsigns(stop: Stop, lines: readonly Line[]): string[] {
  const headsigns = lines
    .filter(({ id }) => stop.lineIds.includes(id))
    .flatMap(({ directions }) => directions)
    .filter(({ stopIds }) => stopIds.slice(0, -1).includes(stop.id))
    .map(({ headsign }) => headsign);
  return [...new Set(headsigns)];
}
