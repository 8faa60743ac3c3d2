import { toMajorUnits, toMinorUnits } from '@ochava/contract';

import type { BalanceReading, Card } from './card';

export const MAX_READING_COUNT = 100;

/** `difference` is relative to the previous reading, so it can span several rides and recharges. */
export interface BalanceChange extends BalanceReading {
  readonly difference: number;
}

/** A card without stored `readings` starts its history at its last balance. */
export function listReadings({
  readings,
  lastBalance,
  balanceAt,
}: Card): readonly BalanceReading[] {
  if (readings.length > 0 || lastBalance === null || balanceAt === null) return readings;
  return [{ balance: lastBalance, balanceAt }];
}

/** Ignores a `reading` that repeats the last balance or is older than it. */
export function appendReading(card: Card, reading: BalanceReading): readonly BalanceReading[] {
  const readings = listReadings(card);
  const lastReading = readings.at(-1);
  const isChange =
    !lastReading ||
    (reading.balance !== lastReading.balance &&
      Date.parse(reading.balanceAt) >= Date.parse(lastReading.balanceAt));
  return isChange ? [...readings, reading].slice(-MAX_READING_COUNT) : readings;
}

/** Lists the changes, newest first. */
export function listBalanceChanges(
  readings: readonly BalanceReading[],
  currency: string,
): BalanceChange[] {
  return readings
    .flatMap((reading, index) => {
      const previous = readings[index - 1];
      if (!previous) return [];
      const minorUnits =
        toMinorUnits(reading.balance, currency) - toMinorUnits(previous.balance, currency);
      return [{ ...reading, difference: toMajorUnits(minorUnits, currency) }];
    })
    .reverse();
}
