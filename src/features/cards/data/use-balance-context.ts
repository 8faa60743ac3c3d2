import { useCity } from '@/core/api/city-context';
import { getFaresQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { useFormatters } from '@/core/i18n/use-formatters';

import type { BalanceContext } from './balance-messages';

const CLOCK_INTERVAL_MS = 30_000;

export function useBalanceContext(isOutdated: boolean): BalanceContext {
  return {
    formatters: useFormatters(),
    city: useCity(),
    fares: useApiQuery(getFaresQuery).data ?? [],
    now: useNow(CLOCK_INTERVAL_MS),
    isOutdated,
  };
}
