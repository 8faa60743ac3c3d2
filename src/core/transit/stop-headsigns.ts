import type { Line, StopOrStation } from '@ochava/contract';

/** The distinct headsigns that depart from `stop`. They distinguish two stops that share a name. */
export function listStopHeadsigns(stop: StopOrStation, lines: readonly Line[]): string[] {
  const platformIds = (stop.platforms ?? [stop]).map(({ id }) => id);
  const headsigns = lines
    .filter(({ id }) => stop.lineIds.includes(id))
    .flatMap(({ directions }) => directions)
    .filter(({ stopIds }) => stopIds.slice(0, -1).some((id) => platformIds.includes(id)))
    .map(({ headsign }) => headsign);
  return [...new Set(headsigns)];
}
