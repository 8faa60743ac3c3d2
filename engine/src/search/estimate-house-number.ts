import { calculateBearingDegrees, calculateDistanceMeters, type Point } from '@ochava/contract';

import { type GazetteerStreet, getStreetGeometry } from './gazetteer.ts';
import type { HouseNumber } from './packed-geometry.ts';
import { followStreet } from './street-geometry.ts';

/** Two known numbers give a direction if they differ by at least these amounts. */
const MIN_BASELINE_GAP = 40;
const MIN_BASELINE_M = 40;
/** The number gap at which a street's own spacing weighs as much as the city's. */
const SPACING_PRIOR_GAP = 150;
/** Two numbers whose spacing differs from the city's by a greater factor are not one sequence. */
const MAX_SPACING_FACTOR = 3;
const MAX_BASELINE_GAP = 1500;
const ANCHOR_COUNT = 5;
/** A number that would lie further than this beyond the street's end does not exist. */
const MAX_OVERSHOOT_M = 400;
/** Without a direction, a number takes the position of a known one within this distance. */
const MAX_UNDIRECTED_M = 150;

export function findMedian(values: readonly number[]): number | undefined {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}

/** Meters per house number between two known numbers. */
export function calculateSpacingM(from: HouseNumber, to: HouseNumber): number {
  return calculateDistanceMeters(from, to) / Math.abs(to.number - from.number);
}

function isBaseline(from: HouseNumber, to: HouseNumber, citySpacingM: number): boolean {
  const gap = Math.abs(to.number - from.number);
  const spacingM = calculateSpacingM(from, to);
  const factor = Math.max(spacingM / citySpacingM, citySpacingM / spacingM);
  return (
    gap >= MIN_BASELINE_GAP && spacingM * gap >= MIN_BASELINE_M && factor <= MAX_SPACING_FACTOR
  );
}

/** @param knownNumbers - All on one side of `number`, nearest to it first. */
function extrapolateNumber(
  street: GazetteerStreet,
  number: number,
  knownNumbers: readonly HouseNumber[],
  citySpacingM: number,
): Point | undefined {
  // An anchor that forms no sequence with most of its neighbors is a mapping error.
  for (const anchor of knownNumbers.slice(0, ANCHOR_COUNT)) {
    const getGap = (known: HouseNumber): number =>
      Math.abs(known.number - number) - Math.abs(anchor.number - number);
    const earlierNumbers = knownNumbers.filter((known) => getGap(known) >= MIN_BASELINE_GAP);
    const maxGap = Math.max(MAX_BASELINE_GAP, getGap(earlierNumbers[0] ?? anchor));
    const neighbors = earlierNumbers.filter((known) => getGap(known) <= maxGap);
    const bases = neighbors.filter((known) => isBaseline(known, anchor, citySpacingM));
    const base = bases[Math.floor(bases.length / 2)];
    if (!base || bases.length < neighbors.length / 2) continue;

    const ownSpacingM = findMedian(bases.map((known) => calculateSpacingM(known, anchor))) ?? 0;
    const ownWeight = getGap(base) / (getGap(base) + SPACING_PRIOR_GAP);
    const spacingM = ownWeight * ownSpacingM + (1 - ownWeight) * citySpacingM;
    const { point, offsetM } = followStreet(street, anchor, {
      bearing: calculateBearingDegrees(base, anchor),
      distanceM: Math.abs(number - anchor.number) * spacingM,
    });
    return offsetM <= MAX_OVERSHOOT_M ? point : undefined;
  }
  return undefined;
}

/**
 * Estimates the position of a number that is far from every mapped one, by following the street.
 * Returns undefined if the mapped numbers give no direction, or the street ends long before it.
 *
 * @param citySpacingM - The city's typical distance per house number.
 */
export function estimateHouseNumber(
  street: GazetteerStreet,
  number: number,
  citySpacingM: number,
): Point | undefined {
  const { houseNumbers } = getStreetGeometry(street);
  const lowerNumbers = houseNumbers.filter((known) => known.number < number).reverse();
  const upperNumbers = houseNumbers.filter((known) => known.number > number);
  const [lower, upper] = [lowerNumbers[0], upperNumbers[0]];
  if (lower && upper && isBaseline(lower, upper, citySpacingM)) {
    return followStreet(street, lower, {
      bearing: calculateBearingDegrees(lower, upper),
      distanceM: (number - lower.number) * calculateSpacingM(lower, upper),
    }).point;
  }

  const getGap = (known?: HouseNumber): number => Math.abs((known?.number ?? Infinity) - number);
  const [nearerSide, fartherSide] =
    getGap(lower) <= getGap(upper) ? [lowerNumbers, upperNumbers] : [upperNumbers, lowerNumbers];
  const [nearest] = nearerSide;
  return (
    extrapolateNumber(street, number, nearerSide, citySpacingM) ??
    (getGap(nearest) * citySpacingM <= MAX_UNDIRECTED_M ? nearest : undefined) ??
    extrapolateNumber(street, number, fartherSide, citySpacingM)
  );
}
