import type { City, Fare } from '@ochava/contract';

import type { Card } from './card';

export interface RideFare {
  readonly amount: number;
  readonly currency: string;
  /** The name of the fare, or null if the city has only one fare type. */
  readonly typeName: string | null;
}

/**
 * Lists the fares that a card can pay for a bus ride: the city's bus fare, then the reduced ones.
 * A dearer fare is a pass, whose amount is not the price of one ride.
 */
export function listFareTypes({ fareRules }: City, fares: readonly Fare[]): Fare[] {
  const { busFareId, bikeFareId, lineFareIds = {} } = fareRules;
  const busFare = fares.find(({ id }) => id === busFareId);
  if (!busFare) return [];
  const assignedFareIds = [busFareId, bikeFareId, ...Object.values(lineFareIds)];
  const reducedFares = fares.filter(
    ({ id, amount }) => !assignedFareIds.includes(id) && amount <= busFare.amount,
  );
  return [busFare, ...reducedFares];
}

/** A card whose fare type the city has withdrawn pays the bus fare. */
export function findFareType(fareTypes: readonly Fare[], fareId: Card['fareId']): Fare | undefined {
  return fareTypes.find(({ id }) => id === fareId) ?? fareTypes[0];
}

/** Returns null until the fares have loaded. */
export function findRideFare(city: City, fares: readonly Fare[], card: Card): RideFare | null {
  const fareTypes = listFareTypes(city, fares);
  const fare = findFareType(fareTypes, card.fareId);
  if (!fare) return null;
  const typeName = fareTypes.length > 1 ? fare.name : null;
  return { amount: fare.amount, currency: city.currency, typeName };
}
