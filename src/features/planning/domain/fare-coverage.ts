import type { Card } from '@/features/cards/domain/card';
import { findMainCard, isLinkExpired } from '@/features/cards/domain/card-rules';

type CardProblem = 'none' | 'blocked' | 'notFound' | 'linkExpired' | 'unknown';

export type FareCoverage =
  | { readonly kind: 'free' | 'noCards' }
  | { readonly kind: CardProblem; readonly card: Card }
  | { readonly kind: 'all' | 'some'; readonly card: Card; readonly highestFare: number };

function getCardProblem(card: Card): CardProblem {
  if (card.status === 'blocked') return 'blocked';
  if (card.status === 'unknown') return isLinkExpired(card) ? 'linkExpired' : 'notFound';
  return card.status === 'unchecked' || card.lastBalance === null ? 'unknown' : 'none';
}

/**
 * Determines which of `fares` the last known balance of a linked card covers, or else what is wrong
 * with the main card. `fares` are priced at the main card's fare type, so no other type counts.
 */
export function getFareCoverage(fares: readonly number[], cards: readonly Card[]): FareCoverage {
  const paidFares = fares.filter((fare) => fare > 0).sort((left, right) => right - left);
  const mainCard = findMainCard(cards);
  if (paidFares.length === 0) return { kind: 'free' };
  if (!mainCard) return { kind: 'noCards' };

  const usableCards = [mainCard, ...cards].filter(
    ({ status, fareId }) => status === 'active' && fareId === mainCard.fareId,
  );
  for (const fare of paidFares) {
    const card = usableCards.find(({ lastBalance }) => lastBalance !== null && lastBalance >= fare);
    if (card) return { kind: fare === paidFares[0] ? 'all' : 'some', card, highestFare: fare };
  }
  return { kind: getCardProblem(mainCard), card: mainCard };
}
