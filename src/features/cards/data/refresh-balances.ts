import type { CardBalance, CardBalanceRequest } from '@ochava/contract';
import { err, ok, okAsync, ResultAsync } from 'neverthrow';

import type { ApiResult, TransitApi } from '@/core/api/transit-api';

import type { Card } from '../domain/card';
import { applyBalance } from '../domain/card-rules';
import { type CardStore, updateCard } from './card-store';

/** The prefix of each card's query key. */
export const BALANCE_QUERY_KEY = ['card-balance'];

interface RefreshDependencies {
  readonly transitApi: TransitApi;
  readonly cardStore: CardStore;
}

/** Fetches a card's balance. The result is null if the server has no such card. */
export function fetchBalance(
  transitApi: TransitApi,
  request: CardBalanceRequest,
): ApiResult<CardBalance | null> {
  return transitApi
    .getCardBalance(request)
    .orElse((error) => (error.code === 'card_not_found' ? ok(null) : err(error)));
}

/**
 * Queries by token, which no rate limit counts, and then by number, since a token becomes invalid
 * if the server's cards are deleted and uploaded again.
 */
function fetchLinkedCardBalance(
  transitApi: TransitApi,
  { cardToken, number }: Card,
): ApiResult<CardBalance | null> {
  const tokenResult = cardToken === null ? okAsync(null) : fetchBalance(transitApi, { cardToken });
  return tokenResult.andThen((balance) =>
    balance === null && number !== null ? fetchBalance(transitApi, { number }) : okAsync(balance),
  );
}

export function saveBalance(
  cardStore: CardStore,
  cardId: string,
  balance: CardBalance | null,
): Promise<boolean> {
  if (balance === null) return updateCard(cardStore, cardId, { status: 'unknown' });
  return cardStore.saveState(({ cards }) => ({ cards: applyBalance(cards, cardId, balance) }));
}

export type RefreshOutcome = 'refreshed' | 'notFound' | 'notSaved';

/** Fetches and stores a card's balance. After an error the card keeps its last balance. */
export function refreshBalance(
  { transitApi, cardStore }: RefreshDependencies,
  cardId: string,
): ApiResult<RefreshOutcome> {
  const card = cardStore.getState().cards.find(({ id }) => id === cardId);
  if (!card) return okAsync('notFound');
  return fetchLinkedCardBalance(transitApi, card).map(async (balance): Promise<RefreshOutcome> => {
    if (!(await saveBalance(cardStore, card.id, balance))) return 'notSaved';
    return balance === null ? 'notFound' : 'refreshed';
  });
}

/** Refreshes every linked card, and fails with the first error once all calls have settled. */
export function refreshBalances(dependencies: RefreshDependencies): ApiResult<unknown> {
  const { cards } = dependencies.cardStore.getState();
  return ResultAsync.combine(cards.map(({ id }) => refreshBalance(dependencies, id)));
}
