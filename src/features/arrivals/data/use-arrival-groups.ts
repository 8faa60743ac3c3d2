import type { ArrivalsResponse } from '@ochava/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getAlertsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { type ArrivalGroup, groupArrivals } from '@/core/transit/arrival-groups';

import { getArrivalsQuery } from './arrivals-queries';

interface ArrivalGroups {
  readonly query: UseQueryResult<ArrivalsResponse>;
  readonly groups: readonly ArrivalGroup[];
  /** True if every cached arrival has departed, so the upcoming arrivals are unknown. */
  readonly isExpired: boolean;
}

/** Returns a stop's arrival groups, recomputed as time passes between refetches. */
export function useArrivalGroups(stopId: string): ArrivalGroups {
  const query = useApiQuery((transitApi) => getArrivalsQuery(transitApi, stopId));
  const alerts = useApiQuery(getAlertsQuery).data;
  const now = useNow();
  const arrivals = query.data?.arrivals;
  const groups = useMemo(
    () => groupArrivals(arrivals ?? [], alerts ?? [], now),
    [arrivals, alerts, now],
  );
  return { query, groups, isExpired: groups.length === 0 && Boolean(arrivals?.length) };
}
