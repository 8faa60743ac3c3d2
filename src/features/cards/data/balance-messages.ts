import type { TFunction } from 'i18next';

import type { Formatters } from '@/core/i18n/formatters';

import { type BalanceDisplay, getBalanceDisplay, type RideFare } from '../domain/balance-display';
import type { Card } from '../domain/card';
import { spellDigits } from '../domain/number-format';

export interface BalanceContext {
  readonly formatters: Formatters;
  readonly rideFare: RideFare | null;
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
export function formatBalanceStatus(t: TFunction, display: BalanceDisplay): string {
  switch (display.kind) {
    case 'unknown':
      return t(display.isCardMissing ? 'cards.balance.notFound' : 'cards.balance.notChecked');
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

/**
 * Returns the spoken text of a card, as in "Work: 24.50 US dollars. About 10 rides. Updated 9:38."
 */
export function formatSpokenBalance(
  card: Card,
  { formatters, rideFare, now, isOutdated }: BalanceContext,
): string {
  const { t, formatSpokenMoney, formatTimestamp } = formatters;
  const display = getBalanceDisplay(card, rideFare);
  const name = getSpokenCardName(t, card);
  const status = formatBalanceStatus(t, display);
  if (display.kind === 'unknown') return t('cards.balance.spokenUnknown', { name, status });
  return t(isOutdated ? 'cards.balance.spokenOutdated' : 'cards.balance.spoken', {
    name,
    status,
    amount: formatSpokenMoney(display.amount),
    time: formatTimestamp(display.balanceAt, now),
  });
}

/** Returns the reply to the voice command "my balance". */
export function formatSpokenBalances(cards: readonly Card[], context: BalanceContext): string {
  if (cards.length === 0) return context.formatters.t('cards.balance.spokenNoCards');
  return cards.map((card) => formatSpokenBalance(card, context)).join(' ');
}
