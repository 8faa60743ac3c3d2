import { useQueries } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';

import { useIsOnline } from '@/core/api/connectivity';
import { unwrapResult } from '@/core/api/query-client';
import { useAppCore } from '@/core/app-core';
import type { RefreshableQuery } from '@/core/components/connection-banner';

import { useCards, useCardStore } from './card-store';
import { BALANCE_QUERY_KEY, refreshBalance, type RefreshOutcome } from './refresh-balances';

/** The server strictly limits queries for unknown cards, so automatic ones must be rare. */
const UNKNOWN_CARD_OPTIONS = { staleTime: millisecondsInHour, gcTime: millisecondsInHour };

interface BalanceRefresh extends RefreshableQuery {
  /** Resolves to the outcome of each card. */
  readonly refetch: () => Promise<(RefreshOutcome | 'failed')[]>;
  readonly isFetching: boolean;
  /** True while the stored balances cannot be confirmed, so they show "as of" their time. */
  readonly isOutdated: boolean;
}

/** Keeps the balances in the card store current while the calling screen is visible. */
export function useBalanceRefresh(): BalanceRefresh {
  const { transitApi } = useAppCore();
  const cardStore = useCardStore();
  const isOnline = useIsOnline();
  const queries = useQueries({
    subscribed: useIsFocused(),
    queries: useCards().map((card) => ({
      // The key holds the local id: a card number never appears in a query key.
      queryKey: [...BALANCE_QUERY_KEY, card.id],
      queryFn: () => unwrapResult(refreshBalance({ transitApi, cardStore }, card.id)),
      ...(card.status === 'unknown' && UNKNOWN_CARD_OPTIONS),
    })),
  });
  const error = queries.find((query) => query.isError)?.error ?? null;

  return {
    error,
    // Each card shows the time of its own balance.
    dataUpdatedAt: 0,
    isFetching: queries.some((query) => query.isFetching),
    isOutdated: !isOnline || error !== null,
    refetch: async () => {
      const results = await Promise.all(queries.map((query) => query.refetch()));
      return results.map((result) => (result.isSuccess ? result.data : 'failed'));
    },
  };
}
