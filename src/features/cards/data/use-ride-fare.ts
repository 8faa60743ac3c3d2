import { useCity } from '@/core/api/city-context';
import { getFaresQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';

import { findRideFare, type RideFare } from '../domain/balance-display';

/** Returns the bus fare, or null until the fares have loaded. */
export function useRideFare(): RideFare | null {
  return findRideFare(useCity(), useApiQuery(getFaresQuery).data ?? []);
}
