import { toMinorUnits } from '@ochava/contract';

import type { Card } from './card';
import { isLinkExpired } from './card-rules';
import type { RideFare } from './fare-type';

/**
 * Maximum number of affordable rides at which a balance counts as low. Two rides are one round
 * trip.
 */
const LOW_BALANCE_RIDE_COUNT = 2;

interface KnownBalance {
  readonly amount: number;
  readonly balanceAt: Date;
}

/** `rideCount` is null while the fare is not loaded, and where rides are free. */
export type BalanceDisplay =
  | { readonly kind: 'unknown'; readonly reason: 'notFound' | 'linkExpired' | 'notChecked' }
  | (KnownBalance & { readonly kind: 'blocked' | 'negative' | 'insufficient' })
  | (KnownBalance & { readonly kind: 'low'; readonly rideCount: number })
  | (KnownBalance & { readonly kind: 'sufficient'; readonly rideCount: number | null });

function countRides(balance: number, { amount, currency }: RideFare): number {
  return Math.floor(toMinorUnits(balance, currency) / toMinorUnits(amount, currency));
}

/** Decides what a card shows. The card, its screen-reader label and the voice reply render it. */
export function getBalanceDisplay(card: Card, rideFare: RideFare | null): BalanceDisplay {
  if (card.status === 'unknown') {
    return { kind: 'unknown', reason: isLinkExpired(card) ? 'linkExpired' : 'notFound' };
  }
  if (card.status === 'unchecked' || card.lastBalance === null || card.balanceAt === null) {
    return { kind: 'unknown', reason: 'notChecked' };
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
