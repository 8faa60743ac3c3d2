import {
  type Bounds,
  calculateBounds,
  calculateDistanceMeters,
  createPolyline,
  findNearest,
  normalizeSearchText,
  type Point,
  toPoint,
} from '@ochava/contract';
import { getCountryLanguage } from '@ochava/engine/common/country-language.ts';
import { type GazetteerStreet, listStreetLines } from '@ochava/engine/search/gazetteer.ts';
import {
  type HouseNumber,
  packCoordinates,
  packHouseNumbers,
} from '@ochava/engine/search/packed-geometry.ts';
import { LineLocator } from '@ochava/engine/streets/line-locator.ts';

import type { OsmAddress } from './addresses.ts';
import { clusterItems } from './cluster-items.ts';
import { calculateCenter } from './element-center.ts';
import { findCrossings } from './gazetteer-crossings.ts';
import { listAliases } from './name-aliases.ts';
import type { StreetWay } from './street-ways.ts';

/** Ways of one name within this gap, such as that of a park, belong to the same street. */
const MAX_STREET_GAP_M = 1000;
const LONG_STREET_LENGTH_M = 10_000;
/** Ranks a cycleway below the road that it is named after. */
const PATH_PROMINENCE_FACTOR = 0.3;
const MAX_ADDRESS_OFFSET_M = 80;

interface StreetDraft extends Omit<GazetteerStreet, 'houseNumbers'> {
  readonly ways: readonly StreetWay[];
  readonly bounds: Bounds;
  readonly houseNumbers: HouseNumber[];
}

function clampToBounds({ lat, lon }: Point, bounds: Bounds): Point {
  return {
    lat: Math.min(bounds.north, Math.max(bounds.south, lat)),
    lon: Math.min(bounds.east, Math.max(bounds.west, lon)),
  };
}

function calculateGapM(first: Bounds, second: Bounds): number {
  const nearestInSecond = clampToBounds({ lat: first.south, lon: first.west }, second);
  return calculateDistanceMeters(nearestInSecond, clampToBounds(nearestInSecond, first));
}

function getConjunction(name: string, listFormat: Intl.ListFormat): string {
  return (
    listFormat.formatToParts([name, name]).find(({ type }) => type === 'literal')?.value ?? ' '
  );
}

function createStreetDraft(
  name: string,
  ways: readonly StreetWay[],
  listFormat: Intl.ListFormat,
): StreetDraft {
  const lines = ways.map(({ coordinates }) => coordinates);
  const points = lines.flat().map(toPoint);
  const center = calculateCenter(points);
  const { lat, lon } = findNearest(points, center, { maxCount: 1 })[0] ?? center;
  const lengthM = lines.reduce((totalM, line) => totalM + createPolyline(line).lengthM, 0);
  const isPath = ways.every(({ tags }) =>
    ['cycleway', 'footway', 'path'].includes(tags.highway ?? ''),
  );
  return {
    id: `street/${ways[0]?.id}-${ways[0]?.nodeIds[0]}`,
    name,
    aliases: [...new Set(ways.flatMap(({ tags }) => listAliases(tags)))],
    prominence:
      Math.min(1, Math.sqrt(lengthM / LONG_STREET_LENGTH_M)) *
      (isPath ? PATH_PROMINENCE_FACTOR : 1),
    lat,
    lon,
    conjunction: getConjunction(name, listFormat),
    lines: lines.map(packCoordinates),
    houseNumbers: [],
    crossings: [],
    ways,
    bounds: calculateBounds(points),
  };
}

function groupWaysIntoStreets(
  ways: readonly StreetWay[],
  listFormat: Intl.ListFormat,
): StreetDraft[] {
  return [...Map.groupBy(ways, ({ tags }) => tags.name)].flatMap(([name, sameNameWays]) => {
    if (!name) return [];
    const boundedWays = sameNameWays.map((way) => ({
      ...way,
      bounds: calculateBounds(way.coordinates.map(toPoint)),
    }));
    return clusterItems(
      boundedWays,
      (left, right) => calculateGapM(left.bounds, right.bounds) <= MAX_STREET_GAP_M,
    ).map((cluster) => createStreetDraft(name, cluster, listFormat));
  });
}

/** Returns true for "Av. Pellegrini" and "Avenida Carlos Pellegrini". */
function isShortenedName(shortName: string, fullName: string): boolean {
  const fullWords = normalizeSearchText(fullName).split(' ');
  return normalizeSearchText(shortName)
    .split(' ')
    .every((word) => fullWords.some((fullWord) => fullWord.startsWith(word)));
}

function addHouseNumbers(streets: readonly StreetDraft[], addresses: readonly OsmAddress[]): void {
  const streetsByName = Map.groupBy(streets, ({ name }) => name);
  const locator = new LineLocator(listStreetLines(streets));
  const findNamedStreet = (address: OsmAddress): StreetDraft | undefined =>
    streetsByName
      .get(address.streetName ?? '')
      ?.find(
        ({ bounds }) =>
          calculateDistanceMeters(address, clampToBounds(address, bounds)) <= MAX_STREET_GAP_M / 2,
      );
  const findNearbyStreet = ({ streetName, ...point }: OsmAddress): StreetDraft | undefined =>
    locator
      .findLinesNear(point, MAX_ADDRESS_OFFSET_M)
      .map(({ line }) => line.street)
      .find(
        ({ name, aliases }) =>
          !streetName ||
          isShortenedName(name, streetName) ||
          [name, ...aliases].some((fullName) => isShortenedName(streetName, fullName)),
      );

  for (const address of addresses) {
    const { number, lat, lon } = address;
    (findNamedStreet(address) ?? findNearbyStreet(address))?.houseNumbers.push({
      number,
      lat,
      lon,
    });
  }
}

export function buildGazetteerStreets(
  streetWays: readonly StreetWay[],
  addresses: readonly OsmAddress[],
  countryCode: string,
): GazetteerStreet[] {
  const listFormat = new Intl.ListFormat(getCountryLanguage(countryCode), { style: 'short' });
  const streets = groupWaysIntoStreets(streetWays, listFormat);
  const crossingsByStreetId = findCrossings(streets, streetWays);
  addHouseNumbers(streets, addresses);
  return streets.map(({ ways, bounds, ...street }) => ({
    ...street,
    houseNumbers: packHouseNumbers(
      street.houseNumbers.sort((left, right) => left.number - right.number),
    ),
    crossings: crossingsByStreetId.get(street.id) ?? [],
  }));
}
