import type { Place, Point } from '@ochava/contract';
import { useEffect, useState } from 'react';

import { getPlaceSearchQuery } from '@/core/api/place-queries';
import { useApiQuery } from '@/core/api/use-api-query';

const DEBOUNCE_DELAY_MS = 200;
const MAX_PLACE_COUNT = 4;

/** Returns the places and addresses that match `query`, or undefined while they are loading. */
export function usePlaceMatches(query: string, origin: Point | null): Place[] | undefined {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  const { data, isError, isPlaceholderData } = useApiQuery((transitApi) => ({
    ...getPlaceSearchQuery(transitApi, debouncedQuery, origin),
    enabled: debouncedQuery !== '',
  }));

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  if (query === '' || isError) return [];
  if (query !== debouncedQuery || isPlaceholderData) return undefined;
  return data?.filter(({ kind }) => kind !== 'stop').slice(0, MAX_PLACE_COUNT);
}
