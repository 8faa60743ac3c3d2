import type { CardReference } from '@ochava/contract';
import { err, ok, type Result } from 'neverthrow';

import type { ApiResult } from '@/core/api/transit-api';
import type { AppCore } from '@/core/app-core';

import type { Card } from '../domain/card';
import type { NewCardForm } from '../domain/card-forms';
import { appendCard, isCardLinked, type LinkError } from '../domain/card-rules';
import type { CardStore } from './card-store';
import { BALANCE_QUERY_KEY, fetchBalance, saveBalance } from './refresh-balances';

export type LinkByNumberError = LinkError | 'not-found';

interface LinkByNumberRequest extends NewCardForm {
  readonly isUnknownCardAllowed: boolean;
  /** Resolves to true if the rider left the form while the server was queried. */
  readonly isDiscarded: () => Promise<boolean>;
}

interface LinkDependencies extends Pick<
  AppCore,
  'transitApi' | 'generateId' | 'serverClock' | 'queryClient'
> {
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
  { number, alias, isUnknownCardAllowed, isDiscarded }: LinkByNumberRequest,
): Promise<Result<boolean, LinkByNumberError>> {
  if (isCardLinked(cardStore.getState().cards, { number, cardToken: null }))
    return err('duplicate');

  const balance = await fetchBalance(transitApi, { number });
  if (await isDiscarded()) return ok(false);
  if (balance.isOk() && balance.value === null && !isUnknownCardAllowed) return err('not-found');

  const cards = appendCard(cardStore.getState().cards, {
    id: generateId(),
    number,
    alias,
    cardToken: balance.unwrapOr(null)?.cardToken ?? null,
    lastFourDigits: number.slice(-4),
    ownerIdNumber: null,
    createdAt: serverClock.getNow().toISOString(),
  });
  if (cards.isErr()) return err(cards.error);

  const isSaved = await cardStore.saveState({ cards: cards.value });
  const card = cards.value.find((linkedCard) => linkedCard.number === number);
  return ok(
    card && balance.isOk() ? await saveBalance(cardStore, card.id, balance.value) : isSaved,
  );
}

/**
 * Links all of `references`, or none.
 *
 * @returns Whether the cards were written to storage.
 */
export async function linkFoundCards(
  { generateId, serverClock, cardStore, queryClient }: LinkDependencies,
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
  const isSaved = await cardStore.saveState({ cards });
  // A renewed link keeps its card's id, whose last query result is "not found".
  void queryClient.invalidateQueries({ queryKey: BALANCE_QUERY_KEY });
  return ok(isSaved);
}

/**
 * Looks up the ID number of a card whose link has expired, and renews the link.
 *
 * @returns `notFound` unless exactly one unlinked card of that ID has the same last digits.
 */
export function renewCardLink(
  dependencies: LinkDependencies,
  lastFourDigits: string,
  ownerIdNumber: string,
): ApiResult<'renewed' | 'notFound' | 'notSaved'> {
  return dependencies.transitApi.findCardsByIdNumber(ownerIdNumber).map(async (references) => {
    const { cards } = dependencies.cardStore.getState();
    const matches = references.filter(
      (reference) =>
        reference.lastFourDigits === lastFourDigits &&
        !isCardLinked(cards, { ...reference, number: null }),
    );
    if (matches.length !== 1) return 'notFound' as const;
    const result = await linkFoundCards(dependencies, matches, ownerIdNumber);
    return result.unwrapOr(false) ? ('renewed' as const) : ('notSaved' as const);
  });
}
