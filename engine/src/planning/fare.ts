import { type Fare, type FareRules, type Leg, toMajorUnits, toMinorUnits } from '@ochava/contract';

export interface Tariff {
  readonly currency: string;
  readonly fares: readonly Fare[];
  readonly fareRules: FareRules;
}

type FaredLeg = Pick<Leg, 'mode' | 'start'>;

function countPaidBoardings(legs: readonly FaredLeg[], rules: FareRules): number {
  let paidCount = 0;
  let windowEndMs = -Infinity;
  let freeTransfersLeft = 0;
  for (const { start } of legs.filter(({ mode }) => mode === 'bus')) {
    const boardingMs = Date.parse(start);
    if (freeTransfersLeft > 0 && boardingMs <= windowEndMs) {
      freeTransfersLeft--;
    } else {
      paidCount++;
      windowEndMs = boardingMs + rules.transferWindowMin * 60_000;
      freeTransfersLeft = rules.freeTransferCount;
    }
  }
  return paidCount;
}

/** The total in major units. Bikes are free in a city without `bikeFareId`. */
export function calculateFare(
  legs: readonly FaredLeg[],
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
