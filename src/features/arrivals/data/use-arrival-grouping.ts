import type { StopArrivals } from '@ochava/contract';

import { getAlertsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { useStopLookup } from '@/core/api/use-stop-lookup';
import type { StopDepartures } from '@/core/components/arrival-row/stop-departures';
import { groupArrivals } from '@/core/transit/arrival-groups';

import { useStarredLines } from './use-starred-lines';

/** Returns a function that groups a stop's arrivals at the current time, starred lines first. */
export function useArrivalGrouping(): (response: StopArrivals) => StopDepartures {
  const alerts = useApiQuery(getAlertsQuery).data ?? [];
  const now = useNow();
  const getStop = useStopLookup();
  const { isLineStarred } = useStarredLines();

  return (response) => {
    const arrivals = [...response.arrivals, ...response.arrivalsAfterClosure];
    const groups = groupArrivals(arrivals, alerts, now, getStop).sort(
      (left, right) => Number(isLineStarred(right.line)) - Number(isLineStarred(left.line)),
    );
    return { response, groups, isLineStarred };
  };
}
