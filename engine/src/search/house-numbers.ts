import {
  calculateDistanceMeters,
  createPolyline,
  findNearest,
  getPointAlong,
  type Point,
  type Polyline,
  projectOntoPolyline,
  toCoordinate,
} from '@ochava/contract';

import { estimateHouseNumber } from './estimate-house-number.ts';
import { type GazetteerStreet, getStreetGeometry, type HouseNumbering } from './gazetteer.ts';
import type { HouseNumber } from './packed-geometry.ts';
import type { AddressQuery } from './parse-place-query.ts';

/** No number is interpolated between known numbers that exceed either of these two gaps. */
const MAX_NUMBER_GAP = 600;
const MAX_SPAN_M = 900;
const NEIGHBOR_COUNT = 8;
/** Penalty, in house numbers, for a known number on the opposite side of the street. */
const OPPOSITE_SIDE_GAP = 100;
/** A number within this gap of a known number can take that number's position. */
const MAX_EXTRAPOLATED_GAP = 20;
const SAME_BUILDING_RADIUS_M = 15;
const REVERSE_SEARCH_RADIUS_M = 150;
const MAX_REVERSE_OFFSET_M = 50;

interface NumberSpan {
  readonly lower: HouseNumber;
  readonly upper: HouseNumber;
  readonly polyline: Polyline;
}

function isSameSide(left: number, right: number): boolean {
  return (left - right) % 2 === 0;
}

function createSpan(lower: HouseNumber, upper: HouseNumber): NumberSpan {
  return { lower, upper, polyline: createPolyline([lower, upper].map(toCoordinate)) };
}

function isPlausibleSpan({ lower, upper, polyline }: NumberSpan): boolean {
  return upper.number - lower.number <= MAX_NUMBER_GAP && polyline.lengthM <= MAX_SPAN_M;
}

function interpolateNumber(
  houseNumbers: readonly HouseNumber[],
  number: number,
): Point | undefined {
  const lowerNumbers = houseNumbers.filter((known) => known.number < number).slice(-NEIGHBOR_COUNT);
  const upperNumbers = houseNumbers
    .filter((known) => known.number > number)
    .slice(0, NEIGHBOR_COUNT);
  const calculateNumberGap = (known: HouseNumber): number =>
    Math.abs(known.number - number) + (isSameSide(known.number, number) ? 0 : OPPOSITE_SIDE_GAP);
  const calculateSpanCost = ({ lower, upper, polyline }: NumberSpan): number =>
    calculateNumberGap(lower) + calculateNumberGap(upper) + polyline.lengthM;

  const [span] = lowerNumbers
    .flatMap((lower) => upperNumbers.map((upper) => createSpan(lower, upper)))
    .filter(isPlausibleSpan)
    .sort((left, right) => calculateSpanCost(left) - calculateSpanCost(right));
  if (!span) return undefined;
  const fraction = (number - span.lower.number) / (span.upper.number - span.lower.number);
  return getPointAlong(span.polyline, span.polyline.lengthM * fraction);
}

/** `near` chooses between equal numbers, which a street has where it runs through two towns. */
function locateHouseNumber(
  street: GazetteerStreet,
  number: number,
  near: Point,
): Point | undefined {
  const { houseNumbers } = getStreetGeometry(street);
  const findKnownNumber = (maxGap: number): HouseNumber | undefined =>
    houseNumbers
      .filter((known) => Math.abs(known.number - number) <= maxGap)
      .sort(
        (left, right) =>
          Math.abs(left.number - number) - Math.abs(right.number - number) ||
          calculateDistanceMeters(left, near) - calculateDistanceMeters(right, near),
      )[0];
  return (
    findKnownNumber(0) ??
    interpolateNumber(houseNumbers, number) ??
    findKnownNumber(MAX_EXTRAPOLATED_GAP)
  );
}

export function formatHouseNumber(number: number, isBis: boolean): string {
  return isBis ? `${number} bis` : String(number);
}

/** Returns undefined if the street's mapped numbers give no basis for even an estimate. */
export function locateAddress(
  street: GazetteerStreet,
  address: AddressQuery,
  { numbering, near }: { readonly numbering: HouseNumbering; readonly near: Point },
): { readonly point: Point; readonly isApproximate: boolean } | undefined {
  const number = address.isBis && numbering.isBisMirrored ? -address.number : address.number;
  const mappedPoint = locateHouseNumber(street, number, near);
  const point = mappedPoint ?? estimateHouseNumber(street, number, numbering.spacingM);
  return point && { point, isApproximate: !mappedPoint };
}

/** The mapped or interpolated number that is nearest to `point`. */
export function findHouseNumberAt(street: GazetteerStreet, point: Point): number | undefined {
  const { houseNumbers } = getStreetGeometry(street);
  const nearbyNumbers = findNearest(houseNumbers, point, {
    maxCount: NEIGHBOR_COUNT,
    radiusM: REVERSE_SEARCH_RADIUS_M,
  });
  const [nearest] = nearbyNumbers;
  if (nearest && nearest.distanceM <= SAME_BUILDING_RADIUS_M) return nearest.number;

  const [best] = nearbyNumbers
    .map((lower) => {
      const upper = houseNumbers.find(
        ({ number }) => number > lower.number && isSameSide(number, lower.number),
      );
      const span = createSpan(lower, upper ?? lower);
      return isPlausibleSpan(span) ? span : createSpan(lower, lower);
    })
    .map((span) => ({ ...span, ...projectOntoPolyline(span.polyline, point) }))
    .sort((left, right) => left.offsetM - right.offsetM);
  if (!best || best.offsetM > MAX_REVERSE_OFFSET_M) return undefined;

  const fraction = best.alongM === 0 ? 0 : best.alongM / best.polyline.lengthM;
  return (
    best.lower.number + 2 * Math.round(((best.upper.number - best.lower.number) * fraction) / 2)
  );
}
