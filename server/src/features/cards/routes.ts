import {
  cardBalanceRequestSchema,
  cardBalanceSchema,
  cardLookupRequestSchema,
  cardLookupResponseSchema,
  type City,
  toMajorUnits,
} from '@ochava/contract';

import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { createSharedRateLimiter, getClientKey } from '../../core/rate-limits.ts';
import { type CardStore, findCard, listCardsOfIdNumber } from './card-queries.ts';
import { assertCurrentSecret } from './card-secret.ts';

export const UNKNOWN_CARD_LIMIT = { name: 'unknown-card', maxCount: 30, windowSeconds: 900 };
export const ID_LOOKUP_LIMIT = { name: 'id-lookup', maxCount: 20, windowSeconds: 900 };

export interface CardDependencies extends CardStore {
  readonly city: City;
}

export function registerCardRoutes(server: HttpServer, dependencies: CardDependencies): void {
  const { database, city, hashValue } = dependencies;
  const unknownCardLimiter = createSharedRateLimiter(database, UNKNOWN_CARD_LIMIT);
  const idLookupLimiter = createSharedRateLimiter(database, ID_LOOKUP_LIMIT);

  async function countUnknownNumber(clientKey: string, number: string): Promise<void> {
    await assertCurrentSecret(database, hashValue);
    await unknownCardLimiter.consumeDistinctAttempt(clientKey, hashValue(number));
  }

  server.post(
    '/cards/balance',
    {
      schema: {
        tags: ['Cards'],
        summary: "Get a card's balance by its number or token",
        body: cardBalanceRequestSchema.meta({ examples: [{ number: '0000 0000 0000 0001' }] }),
        response: { 200: cardBalanceSchema },
      },
    },
    async (request) => {
      const { body } = request;
      const card = await findCard(dependencies, body);
      if ('number' in body) {
        // Past the limit a known number is refused too, or the status code would still reveal it.
        await unknownCardLimiter.assertAttemptLeft(getClientKey(request));
        if (!card) await countUnknownNumber(getClientKey(request), body.number);
      }
      if (!card) {
        // The message omits the value, so that no card number is copied into a client's log.
        const keyName = 'number' in body ? 'number' : 'cardToken';
        throw new HttpError(404, 'card_not_found', `No card has the given ${keyName}`);
      }

      return {
        cardToken: card.cardToken,
        lastFourDigits: card.lastFourDigits,
        balance: toMajorUnits(Number(card.balanceMinorUnits), city.currency),
        balanceAt: card.balanceAt.toISOString(),
        status: card.status,
      };
    },
  );

  server.post(
    '/cards/lookup',
    {
      schema: {
        tags: ['Cards'],
        summary: 'Find the cards registered to an ID number',
        body: cardLookupRequestSchema.meta({ examples: [{ idNumber: '00.000.001' }] }),
        response: { 200: cardLookupResponseSchema },
      },
    },
    async (request) => {
      await idLookupLimiter.consumeAttempt(getClientKey(request));
      const cards = await listCardsOfIdNumber(dependencies, request.body.idNumber);
      if (cards.length === 0) await assertCurrentSecret(database, hashValue);
      return { cards };
    },
  );
}
