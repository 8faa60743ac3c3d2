import { z } from 'zod';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

import { type Card, cardSchema } from '../domain/card';

const cardStateSchema = z.object({ cards: z.array(cardSchema).readonly() });

export type CardStore = PersistedStore<z.infer<typeof cardStateSchema>>;

export function createCardStore(dependencies: StoreDependencies): CardStore {
  return createPersistedStore(dependencies, {
    name: 'cards',
    schema: cardStateSchema,
    initialState: { cards: [] },
  });
}

export const [CardStoreContext, useCardStore] =
  createRequiredContext<CardStore>('CardStoreContext');

export function useCards(): readonly Card[] {
  return useStore(useCardStore(), (state) => state.cards);
}

/** @returns False if no card has `cardId` or the write failed. */
export async function updateCard(
  cardStore: CardStore,
  cardId: string,
  change: Partial<Pick<Card, 'alias' | 'status' | 'fareId' | 'isMain'>>,
): Promise<boolean> {
  const { cards } = cardStore.getState();
  if (!cards.some(({ id }) => id === cardId)) return false;
  return cardStore.saveState({
    cards: cards.map((card) =>
      card.id === cardId
        ? { ...card, ...change }
        : { ...card, isMain: card.isMain && !change.isMain },
    ),
  });
}

/** @returns Whether the change was written to storage. */
export function unlinkCard(cardStore: CardStore, cardId: string): Promise<boolean> {
  return cardStore.saveState(({ cards }) => ({
    cards: cards.filter((card) => card.id !== cardId),
  }));
}
