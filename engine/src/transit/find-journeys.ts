import type { TransitNetwork } from './network.ts';
import { type RaptorQuery, type RaptorResult, runRaptor } from './raptor.ts';
import { mirrorJourney } from './ride.ts';

export interface JourneyQuery extends RaptorQuery {
  /** If true, `time` is the latest arrival at the destination. */
  readonly isArriveBy: boolean;
}

/**
 * Returns the best journey for each ride count: the one with the earliest arrival or, with
 * `isArriveBy`, the latest departure.
 */
export function findJourneys(network: TransitNetwork, query: JourneyQuery): RaptorResult {
  if (!query.isArriveBy) return runRaptor(network, query);

  const { sources, targets, time, transfers } = query;
  const mirroredQuery = {
    ...query,
    sources: targets,
    targets: sources,
    time: -time,
    transfers: transfers.getMirror(),
  };
  const result = runRaptor(network.getMirror(), mirroredQuery);
  return { ...result, journeys: result.journeys.map(mirrorJourney) };
}
