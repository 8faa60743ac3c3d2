import type { Card } from '@/features/cards/domain/card';

import { renderApp } from './render-app';
import { createTestServices, seedStore, type TestServices } from './test-services';

/** Opens My cards on a device that has `cards` linked. */
export function renderCards(cards: readonly Card[] = [], services = createTestServices()) {
  seedStore(services, 'cards', { cards });
  return renderApp('/cards', services);
}

export function readStoredCards(services: TestServices): Card[] {
  return JSON.parse(services.keyValueStorage.items.get('store/cards') ?? '').state.cards;
}
