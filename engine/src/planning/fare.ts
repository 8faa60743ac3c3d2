import { type Fare, type FareRules, type Leg, toMajorUnits, toMinorUnits } from '@ochava/contract';

export interface Tariff {
  readonly currency: string;
  readonly fares: readonly Fare[];
  readonly fareRules: FareRules;
}

type FareLeg = Pick<Leg, 'mode' | 'start'>;

function countPaidBoardings(legs: readonly FareLeg[], rules: FareRules): number {
  let paidCount = 0;
  let windowEndMs = -Infinity;
  let remainingFreeTransferCount = 0;
  for (const { start } of legs.filter(({ mode }) => mode === 'bus')) {
    const boardingMs = Date.parse(start);
    if (remainingFreeTransferCount > 0 && boardingMs <= windowEndMs) {
      remainingFreeTransferCount--;
    } else {
      paidCount++;
      windowEndMs = boardingMs + rules.transferWindowMin * 60_000;
      remainingFreeTransferCount = rules.freeTransferCount;
    }
  }
  return paidCount;
}

/**
 * Returns the total fare in major currency units. Bikes are free in a city without `bikeFareId`.
 */
export function calculateFare(
  legs: readonly FareLeg[],
  { currency, fares, fareRules }: Tariff,
): number {
  const getMinorUnits = (fareId: string | undefined): number =>
    toMinorUnits(fares.find(({ id }) => id === fareId)?.amount ?? 0, currency);
  const rentalCount = legs.filter(({ mode }) => mode === 'bike').length;
  const total =
    countPaidBoardings(legs, fareRules) * getMinorUnits(fareRules.busFareId) +
    rentalCount * getMinorUnits(fareRules.bikeFareId);
  return toMajorUnits(total, currency);
}
