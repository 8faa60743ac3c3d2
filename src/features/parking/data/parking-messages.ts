import { getOpeningStatus, type ParkingZone } from '@ochava/contract';

import { getDayOffset } from '@/core/i18n/day-offset';
import type { Formatters } from '@/core/i18n/formatters';

/**
 * The message keys, indexed by the days until the change, because Spanish phrases each differently.
 */
const UNTIL_MESSAGE_KEYS = ['untilToday', 'untilTomorrow'] as const;

export interface ParkingContext {
  readonly formatters: Formatters;
  readonly now: Date;
  readonly timeZone: string;
}

export interface PaymentStatus {
  readonly kind: 'paid' | 'free' | 'unknown';
  /** The display text, such as "Pay until 20:00" or "Free until Monday 9:00". */
  readonly text: string;
}

export function getPaymentStatus(
  zone: ParkingZone,
  { formatters: { t, formatTimestamp }, now, timeZone }: ParkingContext,
): PaymentStatus {
  if (zone.ratePerHour === 0) return { kind: 'free', text: t('parking.free.always') };
  const status = getOpeningStatus(zone, now, timeZone);
  if (status === null) return { kind: 'unknown', text: t('parking.unknownHours') };

  const { isOpen, nextChange } = status;
  const kind = isOpen ? 'paid' : 'free';
  if (nextChange === 'never') return { kind, text: t(`parking.${kind}.always`) };
  if (nextChange === 'unknown') return { kind, text: t(`parking.${kind}.now`) };

  const messageKey = UNTIL_MESSAGE_KEYS.at(getDayOffset(nextChange, now, timeZone)) ?? 'untilLater';
  const time = formatTimestamp(nextChange, now);
  return { kind, text: t(`parking.${kind}.${messageKey}`, { time }) };
}

/**
 * Returns the spoken summary, such as "Downtown, 2 US dollars per hour. Pay until 20:00."
 * What applies now comes first.
 */
export function describeParkingZone(zone: ParkingZone, context: ParkingContext): string {
  const { t, formatSpokenMoney } = context.formatters;
  const { kind, text: status } = getPaymentStatus(zone, context);
  if (zone.ratePerHour === 0) return `${zone.name}. ${status}.`;
  const rate = formatSpokenMoney(zone.ratePerHour);
  if (kind === 'free') return `${zone.name}. ${status}. ${t('parking.laterRate', { rate })}.`;
  return `${zone.name}, ${rate} ${t('parking.perHour')}. ${status}.`;
}

/** Returns the price that applies now, such as "Free" or "$2/h". */
export function formatCurrentRate(zone: ParkingZone, context: ParkingContext): string {
  const { t, formatMoney } = context.formatters;
  return getPaymentStatus(zone, context).kind === 'free'
    ? t('parking.noCharge')
    : t('parking.hourlyRate', { rate: formatMoney(zone.ratePerHour) });
}
