import type { Card } from '@/features/cards/domain/card';

import { TEST_CARDS, type TestCard } from '../../dev/seed/test-cards.ts';

/** Builds a test card as the device stores it after linking it by number. */
export function buildCard(
  testCard: TestCard = TEST_CARDS.healthy,
  overrides: Partial<Card> = {},
): Card {
  const lastFourDigits = testCard.number.slice(-4);
  return {
    id: `card-${lastFourDigits}`,
    number: testCard.number,
    cardToken: null,
    lastFourDigits,
    alias: '',
    ownerIdNumber: null,
    status: testCard.status,
    lastBalance: testCard.balance,
    balanceAt: '2026-03-04T13:12:00Z',
    readings: [],
    fareId: null,
    isMain: false,
    colorIndex: 0,
    createdAt: '2026-03-01T12:00:00Z',
    ...overrides,
  };
}

/** Builds `count` cards that count toward the card limit and have no server record. */
export function buildUnrelatedCards(count: number): Card[] {
  return Array.from({ length: count }, (_, index) =>
    buildCard({ ...TEST_CARDS.healthy, number: `555500000000000${index}` }, { colorIndex: index }),
  );
}
