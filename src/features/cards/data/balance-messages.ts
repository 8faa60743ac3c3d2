import { applyTranslation, type City, type Fare } from '@ochava/contract';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/core/i18n/formatters';

import { type BalanceDisplay, getBalanceDisplay } from '../domain/balance-display';
import type { Card } from '../domain/card';
import { findRideFare } from '../domain/fare-type';
import { spellDigits } from '../domain/number-format';

export interface BalanceContext {
  readonly formatters: Formatters;
  readonly city: City;
  /** Empty until the fares have loaded. */
  readonly fares: readonly Fare[];
  readonly now: Date;
  /** True if the balance could not be refreshed. */
  readonly isOutdated: boolean;
}

export function getCardName(t: TFunction, { alias, lastFourDigits }: Card): string {
  return alias || t('cards.defaultName', { lastFourDigits });
}

export function getSpokenCardName(t: TFunction, { alias, lastFourDigits }: Card): string {
  return alias || t('cards.endingIn', { digits: spellDigits(lastFourDigits) });
}

/** Returns the status line of a balance, as in "About 5 rides". */
function formatBalanceStatus(t: TFunction, display: BalanceDisplay): string {
  switch (display.kind) {
    case 'unknown':
      return t(`cards.balance.${display.reason}`);
    case 'low':
      return t('cards.balance.low', { count: display.rideCount });
    case 'sufficient':
      return display.rideCount === null
        ? t('cards.balance.available')
        : t('cards.balance.rides', { count: display.rideCount });
    default:
      return t(`cards.balance.${display.kind}`);
  }
}

/** Returns the status in two or three words, as in "Blocked". */
export function formatShortBalanceStatus(t: TFunction, display: BalanceDisplay): string {
  if (display.kind === 'sufficient') return formatBalanceStatus(t, display);
  return t(`cards.shortStatus.${display.kind === 'unknown' ? display.reason : display.kind}`);
}

/** Returns what `card` shows at its own fare type, and that type's name if a ride count depends on it. */
export function describeBalance(
  card: Card,
  { formatters, city, fares }: BalanceContext,
): { display: BalanceDisplay; status: string; fareName: string | null } {
  const translatedFares = fares.map((fare) => applyTranslation(fare, formatters.language));
  const rideFare = findRideFare(city, translatedFares, card);
  const display = getBalanceDisplay(card, rideFare);
  const dependsOnFare = ['sufficient', 'low', 'insufficient'].includes(display.kind);
  const fareName = (dependsOnFare && rideFare?.typeName) || null;
  return { display, status: formatBalanceStatus(formatters.t, display), fareName };
}

/**
 * Returns the spoken text of a card, as in "Work: 24.50 US dollars. About 10 rides. Updated 9:38."
 */
export function formatSpokenBalance(card: Card, context: BalanceContext): string {
  const { formatters, now, isOutdated } = context;
  const { t, formatSpokenMoney, formatTimestamp } = formatters;
  const { display, status, fareName } = describeBalance(card, context);
  const name = getSpokenCardName(t, card);
  if (display.kind === 'unknown') return t('cards.balance.spokenUnknown', { name, status });
  return t(isOutdated ? 'cards.balance.spokenOutdated' : 'cards.balance.spoken', {
    name,
    status: fareName && card.fareId !== null ? `${status}, ${fareName}` : status,
    amount: formatSpokenMoney(display.amount),
    time: formatTimestamp(display.balanceAt, now),
  });
}

/** Returns the reply to the voice command "my balance". */
export function formatSpokenBalances(cards: readonly Card[], context: BalanceContext): string {
  if (cards.length === 0) return context.formatters.t('cards.balance.spokenNoCards');
  return cards.map((card) => formatSpokenBalance(card, context)).join(' ');
}
