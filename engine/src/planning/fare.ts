import {
  type BusLeg,
  type Fare,
  type FareRules,
  type Leg,
  toMajorUnits,
  toMinorUnits,
} from '@ochava/contract';

export interface Tariff {
  readonly currency: string;
  readonly fares: readonly Fare[];
  readonly fareRules: FareRules;
}

type FareLeg = Pick<Leg, 'mode' | 'start' | 'lineId' | 'fromStationId'> &
  Pick<BusLeg, 'staysOnBoard'>;

function countPaidBoardings(boardings: readonly FareLeg[], rules: FareRules): number {
  let paidCount = 0;
  let windowEndMs = -Infinity;
  let remainingFreeTransferCount = 0;
  for (const { start } of boardings) {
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

/** Lists the fare id of each paid boarding. A transfer is free only between lines of one fare. */
function listPaidFareIds(legs: readonly FareLeg[], rules: FareRules): string[] {
  const fareIdsByLineId = new Map<string | null, string>(Object.entries(rules.lineFareIds ?? {}));
  const boardingsByFareId = Map.groupBy(
    legs.filter(({ mode, staysOnBoard }) => mode === 'bus' && !staysOnBoard),
    ({ lineId }) => fareIdsByLineId.get(lineId) ?? rules.busFareId,
  );
  return [...boardingsByFareId].flatMap(([fareId, boardings]) =>
    Array<string>(countPaidBoardings(boardings, rules)).fill(fareId),
  );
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
  const rentalCount = legs.filter(
    (leg) => leg.mode === 'bike' && leg.fromStationId !== null,
  ).length;
  const total =
    listPaidFareIds(legs, fareRules).reduce((sum, fareId) => sum + getMinorUnits(fareId), 0) +
    rentalCount * getMinorUnits(fareRules.bikeFareId);
  return toMajorUnits(total, currency);
}

/** Returns `tariff` with `busFareId` as its bus fare, or unchanged if it has no such fare. */
export function applyBusFare(tariff: Tariff, busFareId: string | undefined): Tariff {
  const fare = tariff.fares.find(({ id }) => id === busFareId);
  return fare ? { ...tariff, fareRules: { ...tariff.fareRules, busFareId: fare.id } } : tariff;
}
