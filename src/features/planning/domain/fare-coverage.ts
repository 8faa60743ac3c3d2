import { findCardCoveringFare } from '@/features/cards/domain/balance-display';
import type { Card } from '@/features/cards/domain/card';

export type FareCoverage =
  | { readonly kind: 'free' | 'noCards' | 'unknown' | 'none' }
  | { readonly kind: 'all' | 'some'; readonly card: Card; readonly highestFare: number };

/** Determines which of `fares` the last known balance of a linked card covers. */
export function getFareCoverage(fares: readonly number[], cards: readonly Card[]): FareCoverage {
  const paidFares = fares.filter((fare) => fare > 0).sort((left, right) => right - left);
  if (paidFares.length === 0) return { kind: 'free' };
  if (cards.length === 0) return { kind: 'noCards' };

  for (const fare of paidFares) {
    const card = findCardCoveringFare(cards, fare);
    if (card) return { kind: fare === paidFares[0] ? 'all' : 'some', card, highestFare: fare };
  }
  return { kind: cards.every(({ lastBalance }) => lastBalance === null) ? 'unknown' : 'none' };
}
