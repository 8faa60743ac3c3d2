import { calculateDistanceMeters } from '@ochava/contract';
import { calculateSpacingM, findMedian } from '@ochava/engine/search/estimate-house-number.ts';
import type { GazetteerStreet } from '@ochava/engine/search/gazetteer.ts';
import { unpackHouseNumbers } from '@ochava/engine/search/packed-geometry.ts';

import type { OsmAddress } from './addresses.ts';

const DEFAULT_SPACING_M = 1.3;
const MIN_SPACING_GAP = 100;
/** A "bis" number further than this from its plain number is not the house next door. */
const MAX_ADJACENT_DISTANCE_M = 100;
const MAX_ADJACENT_NUMBER_GAP = 10;
/** Addresses further apart than this are on two streets of one name. */
const MAX_SAME_STREET_DISTANCE_M = 5000;

/** The median distance per house number, between each street's first and third quartile. */
export function measureNumberSpacingM(streets: readonly GazetteerStreet[]): number {
  const spacingsM = streets.flatMap((street) => {
    const houseNumbers = unpackHouseNumbers(street.houseNumbers);
    const [from, to] = [0.25, 0.75].map(
      (ratio) => houseNumbers[Math.floor(houseNumbers.length * ratio)],
    );
    return from && to && to.number - from.number >= MIN_SPACING_GAP
      ? calculateSpacingM(from, to)
      : [];
  });
  return findMedian(spacingsM.filter((spacingM) => spacingM > 0)) ?? DEFAULT_SPACING_M;
}

/** Whether most "bis" numbers are far from the same plain number of their street. */
export function detectMirroredBis(addresses: readonly OsmAddress[]): boolean {
  const addressesByStreet = Map.groupBy(addresses, ({ streetName }) => streetName);
  const distancesM = addresses
    .filter(({ isBis, streetName }) => isBis && streetName)
    .flatMap((bis) =>
      (addressesByStreet.get(bis.streetName) ?? [])
        .filter(
          ({ isBis, number }) => !isBis && Math.abs(number - bis.number) <= MAX_ADJACENT_NUMBER_GAP,
        )
        .map((plain) => calculateDistanceMeters(plain, bis)),
    )
    .filter((distanceM) => distanceM <= MAX_SAME_STREET_DISTANCE_M);
  return (findMedian(distancesM) ?? 0) > MAX_ADJACENT_DISTANCE_M;
}
