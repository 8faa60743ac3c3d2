import {
  type DefaultError,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAppCore } from '../app-core';
import type { TransitApi } from './transit-api';

/** The options of a query that caches `Response` and returns its part `Data`. */
export type SelectingQueryOptions<Response, Data> = UseQueryOptions<Response, DefaultError, Data>;

/** Runs a query only while the calling screen is visible, so a covered screen does not poll. */
export function useApiQuery<Response, Data = Response>(
  getOptions: (transitApi: TransitApi) => SelectingQueryOptions<Response, Data>,
): UseQueryResult<Data> {
  const { transitApi } = useAppCore();
  const isFocused = useIsFocused();
  return useQuery({ ...getOptions(transitApi), subscribed: isFocused });
}
