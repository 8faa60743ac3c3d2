import type { CardBalance } from '@ochava/contract';
import { err, ok, type Result } from 'neverthrow';

import { appendReading } from './balance-history';
import { type Card, MAX_CARD_COUNT } from './card';

type CardIdentity = Pick<Card, 'number' | 'cardToken'>;
type CardDraft = Pick<
  Card,
  'id' | 'number' | 'cardToken' | 'lastFourDigits' | 'alias' | 'ownerIdNumber' | 'createdAt'
>;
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

/** Returns the card that the rider chose, or else the first one. */
export function findMainCard(cards: readonly Card[]): Card | undefined {
  return cards.find(({ isMain }) => isMain) ?? cards[0];
}

/** True if the server no longer knows the token of a card whose number the phone never had. */
export function isLinkExpired({ status, number }: Card): boolean {
  return status === 'unknown' && number === null;
}

/** Finds the entry with an expired link that `draft`, a card that the server knows, replaces. */
function findExpiredCard(
  cards: readonly Card[],
  draft: Pick<Card, 'cardToken' | 'lastFourDigits' | 'ownerIdNumber'>,
): Card | undefined {
  if (draft.cardToken === null) return undefined;
  return cards.find(
    (card) =>
      isLinkExpired(card) &&
      card.lastFourDigits === draft.lastFourDigits &&
      (draft.ownerIdNumber === null || draft.ownerIdNumber === card.ownerIdNumber),
  );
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

/** Adds `draft`, or renews the expired link of the same card, which keeps its id and history. */
export function appendCard(
  cards: readonly Card[],
  draft: CardDraft,
): Result<readonly Card[], LinkError> {
  if (isCardLinked(cards, draft)) return err('duplicate');
  const expiredCard = findExpiredCard(cards, draft);
  if (expiredCard) {
    const { number, cardToken } = draft;
    const alias = draft.alias || expiredCard.alias;
    const renewedCard: Card = { ...expiredCard, number, cardToken, alias, status: 'unchecked' };
    return ok(cards.map((card) => (card === expiredCard ? renewedCard : card)));
  }
  if (countFreeSlots(cards) <= 0) return err('limit-reached');
  const colorIndex = findUnusedColorIndex(cards);
  return ok([
    ...cards,
    {
      ...draft,
      colorIndex,
      status: 'unchecked',
      lastBalance: null,
      balanceAt: null,
      readings: [],
      fareId: null,
      isMain: false,
    },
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
    fareId: original.fareId ?? duplicate?.fareId ?? null,
    isMain: original.isMain || duplicate?.isMain === true,
    readings: appendReading(original, { balance, balanceAt }),
    cardToken,
    status,
    lastBalance: balance,
    balanceAt,
  };
  return cards
    .filter((card) => card !== duplicate)
    .map((card) => (card === original ? updatedCard : card));
}
