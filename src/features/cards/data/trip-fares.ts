import type { TransitApi } from '@/core/api/transit-api';
import type { AppCore } from '@/core/app-core';

import type { Card } from '../domain/card';
import { findMainCard } from '../domain/card-rules';
import type { CardStore } from './card-store';

function getMainFareId(cards: readonly Card[]): string | undefined {
  return findMainCard(cards)?.fareId ?? undefined;
}

/** Returns a `TransitApi` that prices every plan at the fare type of the main card. */
export function addFareType(
  { transitApi, queryClient }: AppCore,
  cardStore: CardStore,
): TransitApi {
  cardStore.subscribe((state, previousState) => {
    if (getMainFareId(state.cards) === getMainFareId(previousState.cards)) return;
    void queryClient.resetQueries({ queryKey: ['plan'] });
  });

  return {
    ...transitApi,
    planTrip: (request, signal) =>
      transitApi.planTrip(
        { ...request, busFareId: getMainFareId(cardStore.getState().cards) },
        signal,
      ),
  };
}
