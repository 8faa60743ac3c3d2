import type { CardBalanceRequest, CardReference } from '@ochava/contract';
import type { Selectable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import type { KeyedHasher } from '../../core/keyed-hash.ts';

const ID_NUMBER_LENGTH = 8;
/** Limits the response for a placeholder ID number that a fare system assigns to many cards. */
const MAX_CARDS_PER_ID_NUMBER = 50;

const cardTokenSchema = z.uuid();

export interface CardStore {
  readonly database: Database;
  readonly hashValue: KeyedHasher;
}

/** Pads `idNumber` before hashing, so that `7123456` and `07123456` have the same hash. */
export function hashIdNumber(hashValue: KeyedHasher, idNumber: string): string {
  return hashValue(idNumber.padStart(ID_NUMBER_LENGTH, '0'));
}

export async function findCard(
  { database, hashValue }: CardStore,
  key: CardBalanceRequest,
): Promise<Selectable<Tables['cards']> | undefined> {
  const cards = database.selectFrom('cards').selectAll();
  if ('number' in key) {
    return cards
      .where('numberHash', '=', Buffer.from(hashValue(key.number), 'hex'))
      .executeTakeFirst();
  }
  if (!cardTokenSchema.safeParse(key.cardToken).success) return undefined;
  return cards.where('cardToken', '=', key.cardToken).executeTakeFirst();
}

/** Returns the cards registered to `idNumber`, the one with the latest `balanceAt` first. */
export function listCardsOfIdNumber(
  { database, hashValue }: CardStore,
  idNumber: string,
): Promise<CardReference[]> {
  return database
    .selectFrom('cards')
    .select(['cardToken', 'lastFourDigits'])
    .where('idNumberHash', '=', Buffer.from(hashIdNumber(hashValue, idNumber), 'hex'))
    .orderBy('balanceAt', 'desc')
    .orderBy('lastFourDigits')
    .limit(MAX_CARDS_PER_ID_NUMBER)
    .execute();
}
