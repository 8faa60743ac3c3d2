import { getOpeningStatus, type ParkingZone } from '@ochava/contract';

export const REMINDER_LEAD_MIN = 10;

/** The time from which a parked car needs a payment. */
export interface ParkingDeadline {
  readonly kind: 'paidHoursStart' | 'paymentEnds';
  readonly time: Date;
}

interface ParkingSession {
  readonly zone: ParkingZone | undefined;
  /** The end of the time that the driver paid for, if they entered one. */
  readonly paidUntil: string | null;
  readonly timeZone: string;
}

/** Returns null if the car needs a payment already, never needs one, or the zone's hours are unknown. */
export function findParkingDeadline(
  { zone, paidUntil, timeZone }: ParkingSession,
  now: Date,
): ParkingDeadline | null {
  const paymentEnd = paidUntil && new Date(paidUntil) > now ? new Date(paidUntil) : null;
  const status =
    zone && zone.ratePerHour > 0 ? getOpeningStatus(zone, paymentEnd ?? now, timeZone) : null;
  if (status && !status.isOpen && status.nextChange instanceof Date)
    return { kind: 'paidHoursStart', time: status.nextChange };
  return paymentEnd && { kind: 'paymentEnds', time: paymentEnd };
}
