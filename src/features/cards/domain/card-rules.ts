import type { CardBalance } from '@ochava/contract';
import { err, ok, type Result } from 'neverthrow';

import { type Card, MAX_CARD_COUNT } from './card';

type CardIdentity = Pick<Card, 'number' | 'cardToken'>;
type CardDraft = Omit<Card, 'status' | 'lastBalance' | 'balanceAt' | 'colorIndex'>;
export type LinkError = 'duplicate' | 'limit-reached';

function isSameCard(left: CardIdentity, right: CardIdentity): boolean {
  return (
    (left.number !== null && left.number === right.number) ||
    (left.cardToken !== null && left.cardToken === right.cardToken)
  );
}

export function isCardLinked(cards: readonly Card[], identity: CardIdentity): boolean {
  return cards.some((card) => isSameCard(card, identity));
}

export function countFreeSlots(cards: readonly Card[]): number {
  return MAX_CARD_COUNT - cards.length;
}

export function findUnusedColorIndex(cards: readonly Card[]): number {
  const usedIndexes = new Set(cards.map((card) => card.colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) colorIndex += 1;
  return colorIndex;
}

export function appendCard(
  cards: readonly Card[],
  draft: CardDraft,
): Result<readonly Card[], LinkError> {
  if (isCardLinked(cards, draft)) return err('duplicate');
  if (countFreeSlots(cards) <= 0) return err('limit-reached');
  const colorIndex = findUnusedColorIndex(cards);
  return ok([
    ...cards,
    { ...draft, colorIndex, status: 'unchecked', lastBalance: null, balanceAt: null },
  ]);
}

/**
 * Stores the server's answer for `cardId`. A number typed offline can turn out to be a card that
 * is already linked by ID number; the two then merge into the older entry.
 */
export function applyBalance(
  cards: readonly Card[],
  cardId: string,
  { cardToken, status, balance, balanceAt }: CardBalance,
): readonly Card[] {
  const [original, duplicate] = cards.filter(
    (card) => card.id === cardId || card.cardToken === cardToken,
  );
  if (original === undefined) return cards;
  const updatedCard: Card = {
    ...original,
    number: original.number ?? duplicate?.number ?? null,
    ownerIdNumber: original.ownerIdNumber ?? duplicate?.ownerIdNumber ?? null,
    alias: original.alias || (duplicate?.alias ?? ''),
    cardToken,
    status,
    lastBalance: balance,
    balanceAt,
  };
  return cards
    .filter((card) => card !== duplicate)
    .map((card) => (card === original ? updatedCard : card));
}
