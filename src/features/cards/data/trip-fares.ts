import type { TransitApi } from '@/core/api/transit-api';
import type { AppCore } from '@/core/app-core';

import { findMainCard } from '../domain/card-rules';
import type { CardStore } from './card-store';

/** Returns a `TransitApi` that prices every plan at the fare type of the main card. */
export function addFareType(
  { transitApi, queryClient }: AppCore,
  cardStore: CardStore,
): TransitApi {
  const getFareId = ({ cards } = cardStore.getState()): string | undefined =>
    findMainCard(cards)?.fareId ?? undefined;

  cardStore.subscribe((state, previousState) => {
    if (getFareId(state) === getFareId(previousState)) return;
    void queryClient.resetQueries({ queryKey: ['plan'] });
  });

  return {
    ...transitApi,
    planTrip: (request, signal) =>
      transitApi.planTrip({ ...request, busFareId: getFareId() }, signal),
  };
}
