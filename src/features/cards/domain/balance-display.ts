import { type City, type Fare, toMinorUnits } from '@ochava/contract';

import type { Card } from './card';

/**
 * Maximum number of affordable rides at which a balance counts as low. Two rides are one round
 * trip.
 */
const LOW_BALANCE_RIDE_COUNT = 2;

export interface RideFare {
  readonly amount: number;
  readonly currency: string;
}

interface KnownBalance {
  readonly amount: number;
  readonly balanceAt: Date;
}

/** `rideCount` is null while the fare is not loaded, and where rides are free. */
export type BalanceDisplay =
  | { readonly kind: 'unknown'; readonly isCardMissing: boolean }
  | (KnownBalance & { readonly kind: 'blocked' | 'negative' | 'insufficient' })
  | (KnownBalance & { readonly kind: 'low'; readonly rideCount: number })
  | (KnownBalance & { readonly kind: 'sufficient'; readonly rideCount: number | null });

export function findRideFare(city: City, fares: readonly Fare[]): RideFare | null {
  const busFare = fares.find((fare) => fare.id === city.fareRules.busFareId);
  return busFare === undefined ? null : { amount: busFare.amount, currency: city.currency };
}

function countRides(balance: number, { amount, currency }: RideFare): number {
  return Math.floor(toMinorUnits(balance, currency) / toMinorUnits(amount, currency));
}

/** Decides what a card shows. The card, its screen-reader label and the voice reply render it. */
export function getBalanceDisplay(card: Card, rideFare: RideFare | null): BalanceDisplay {
  if (card.status === 'unknown' || card.lastBalance === null || card.balanceAt === null) {
    return { kind: 'unknown', isCardMissing: card.status === 'unknown' };
  }
  const balance = { amount: card.lastBalance, balanceAt: new Date(card.balanceAt) };
  if (card.status === 'blocked') return { kind: 'blocked', ...balance };
  if (balance.amount < 0) return { kind: 'negative', ...balance };
  if (rideFare === null || rideFare.amount === 0) {
    return { kind: 'sufficient', rideCount: null, ...balance };
  }
  const rideCount = countRides(balance.amount, rideFare);
  if (rideCount === 0) return { kind: 'insufficient', ...balance };
  return {
    kind: rideCount <= LOW_BALANCE_RIDE_COUNT ? 'low' : 'sufficient',
    rideCount,
    ...balance,
  };
}

/** The first usable card whose last known balance pays `fareAmount`. */
export function findCardCoveringFare(cards: readonly Card[], fareAmount: number): Card | undefined {
  return cards.find(
    ({ status, lastBalance }) =>
      status === 'active' && lastBalance !== null && lastBalance >= fareAmount,
  );
}
