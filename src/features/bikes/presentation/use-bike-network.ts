import type { BikePath, BikeStation } from '@ochava/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';

import { getBikePathsQuery, getBikeStationsQuery } from '../data/bike-queries';
import { type MeasuredPath, measurePath } from '../domain/measured-path';

const CLOCK_INTERVAL_MS = 30_000;
const NO_STATIONS: readonly BikeStation[] = [];

export interface BikeNetwork {
  readonly stationsQuery: UseQueryResult<BikeStation[]>;
  readonly pathsQuery: UseQueryResult<BikePath[]>;
  /** The stations, or an empty array until they have loaded. */
  readonly stations: readonly BikeStation[];
  readonly paths: readonly MeasuredPath[];
  /** The current time, used to decide whether counts are stale. */
  readonly now: Date;
}

export function useBikeNetwork(): BikeNetwork {
  const stationsQuery = useApiQuery(getBikeStationsQuery);
  const pathsQuery = useApiQuery(getBikePathsQuery);
  const paths = useMemo(() => pathsQuery.data?.map(measurePath) ?? [], [pathsQuery.data]);
  const now = useNow(CLOCK_INTERVAL_MS);
  return { stationsQuery, pathsQuery, stations: stationsQuery.data ?? NO_STATIONS, paths, now };
}
