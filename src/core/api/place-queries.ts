import type { Place, Point } from '@ochava/contract';
import { keepPreviousData, type UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from './query-client';
import type { TransitApi } from './transit-api';

export function getSuggestedPlacesQuery(transitApi: TransitApi): UseQueryOptions<Place[]> {
  return {
    queryKey: ['reference', 'suggested-places'],
    queryFn: () => unwrapResult(transitApi.searchPlaces('', null)),
  };
}

/**
 * The query key rounds `origin` to about 100 m, so that "the nearest pharmacy" follows the rider
 * and a small location change does not refetch.
 */
export function getPlaceSearchQuery(
  transitApi: TransitApi,
  query: string,
  origin: Point | null,
): UseQueryOptions<Place[]> {
  return {
    queryKey: ['places', query, origin?.lat.toFixed(3), origin?.lon.toFixed(3)],
    queryFn: ({ signal }) => unwrapResult(transitApi.searchPlaces(query, origin, signal)),
    placeholderData: keepPreviousData,
  };
}

export function getPlaceAtQuery(
  transitApi: TransitApi,
  { lat, lon }: Point,
): UseQueryOptions<Place | null> {
  return {
    queryKey: ['place-at', lat, lon],
    queryFn: () => unwrapResult(transitApi.findPlaceAt({ lat, lon })),
    staleTime: Infinity,
  };
}
