import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAppCore } from '../app-core';
import type { TransitApi } from './transit-api';

/** Runs a query only while the calling screen is visible, so a covered screen does not poll. */
export function useApiQuery<Data>(
  getOptions: (transitApi: TransitApi) => UseQueryOptions<Data>,
): UseQueryResult<Data> {
  const { transitApi } = useAppCore();
  const isFocused = useIsFocused();
  return useQuery({ ...getOptions(transitApi), subscribed: isFocused });
}
