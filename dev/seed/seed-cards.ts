import {
  type CardRecord,
  type City,
  faresResponseSchema,
  toMajorUnits,
  toMinorUnits,
} from '@ochava/contract';
import { subMinutes } from 'date-fns/subMinutes';

import type { AdminClient } from './admin-client.ts';
import { DEMO_BUS_FARE, TEST_CARDS } from './test-cards.ts';

const BALANCE_AGE_MIN = 4;

/** Uploads the test cards. Each balance pays for the same number of rides in every city. */
export async function seedCards(fareSystem: AdminClient, city: City): Promise<void> {
  const { fares } = await fareSystem.getResource('/fares', faresResponseSchema);
  const busFare = fares.find(({ id }) => id === city.fareRules.busFareId)?.amount || DEMO_BUS_FARE;
  const scaleBalance = (balance: number): number =>
    toMajorUnits(toMinorUnits((balance * busFare) / DEMO_BUS_FARE, city.currency), city.currency);

  const cards = Object.values(TEST_CARDS).map(
    ({ number, idNumber, balance, status }): CardRecord => ({
      number,
      idNumber,
      status,
      balance: scaleBalance(balance),
      balanceAt: subMinutes(new Date(), BALANCE_AGE_MIN).toISOString(),
    }),
  );
  await fareSystem.sendRequest('PUT', '/admin/cards', { cards });
}
