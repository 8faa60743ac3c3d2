import type { CardReference } from '@ochava/contract';
import { err, ok, type Result } from 'neverthrow';

import type { AppCore } from '@/core/app-core';

import type { Card } from '../domain/card';
import type { NewCardForm } from '../domain/card-forms';
import { appendCard, isCardLinked, type LinkError } from '../domain/card-rules';
import type { CardStore } from './card-store';
import { fetchBalance, saveBalance } from './refresh-balances';

export type LinkByNumberError = LinkError | 'not-found';

interface LinkDependencies extends Pick<AppCore, 'transitApi' | 'generateId' | 'serverClock'> {
  readonly cardStore: CardStore;
}

/**
 * Queries the server first, to detect a mistyped number and a card that is already linked by ID number.
 * If the server does not answer, the card is linked without a balance.
 *
 * @returns Whether the card was written to storage.
 */
export async function linkCardByNumber(
  { transitApi, generateId, serverClock, cardStore }: LinkDependencies,
  { number, alias, isUnknownCardAllowed }: NewCardForm & { readonly isUnknownCardAllowed: boolean },
): Promise<Result<boolean, LinkByNumberError>> {
  if (isCardLinked(cardStore.getState().cards, { number, cardToken: null }))
    return err('duplicate');

  const balance = await fetchBalance(transitApi, { number });
  if (balance.isOk() && balance.value === null && !isUnknownCardAllowed) return err('not-found');

  const id = generateId();
  const cards = appendCard(cardStore.getState().cards, {
    id,
    number,
    alias,
    cardToken: balance.unwrapOr(null)?.cardToken ?? null,
    lastFourDigits: number.slice(-4),
    ownerIdNumber: null,
    createdAt: serverClock.getNow().toISOString(),
  });
  if (cards.isErr()) return err(cards.error);

  const isSaved = await cardStore.saveState({ cards: cards.value });
  return ok(balance.isOk() ? await saveBalance(cardStore, id, balance.value) : isSaved);
}

/**
 * Links all of `references`, or none.
 *
 * @returns Whether the cards were written to storage.
 */
export async function linkFoundCards(
  { generateId, serverClock, cardStore }: LinkDependencies,
  references: readonly CardReference[],
  ownerIdNumber: string,
): Promise<Result<boolean, LinkError>> {
  const createdAt = serverClock.getNow().toISOString();
  let cards: readonly Card[] = cardStore.getState().cards;
  for (const reference of references) {
    const result = appendCard(cards, {
      ...reference,
      id: generateId(),
      number: null,
      alias: '',
      ownerIdNumber,
      createdAt,
    });
    if (result.isErr()) return err(result.error);
    cards = result.value;
  }
  return ok(await cardStore.saveState({ cards }));
}
