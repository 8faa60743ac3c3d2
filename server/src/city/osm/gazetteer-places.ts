import {
  calculateBounds,
  calculateDistanceMeters,
  normalizeSearchText,
  type Point,
  toPoint,
} from '@ochava/contract';
import { type GazetteerPlace } from '@ochava/engine/search/gazetteer.ts';

import { calculateCenter, getElementCoordinates } from './element-center.ts';
import { listAliases } from './name-aliases.ts';
import type { OsmElement, OsmExtract, OsmTags } from './osm-elements.ts';
import { getPlaceCategory, isPlace } from './place-categories.ts';

/** Places of one name within this distance are one place that was mapped twice. */
const DUPLICATE_RADIUS_M = 150;
const LARGE_EXTENT_M = 600;
const MANY_TRANSLATIONS_COUNT = 5;
const MAJOR_DESTINATION_VALUES = new Set([
  ...['aerodrome', 'attraction', 'bus_station', 'hospital', 'mall', 'marketplace', 'monument'],
  ...['museum', 'stadium', 'station', 'theatre', 'townhall', 'university', 'zoo'],
]);

function calculateProminence(tags: OsmTags, points: readonly Point[]): number {
  const { south, west, north, east } = calculateBounds(points);
  const extentM = calculateDistanceMeters({ lat: south, lon: west }, { lat: north, lon: east });
  const translationCount = Object.keys(tags).filter((key) => /^name:[a-z]{2}$/.test(key)).length;
  const hasArticle = Boolean(tags.wikipedia ?? tags.wikidata);
  const isMajorDestination = Object.values(tags).some((value) =>
    MAJOR_DESTINATION_VALUES.has(value),
  );
  return (
    0.3 * Number(hasArticle) +
    0.25 * Number(isMajorDestination) +
    0.3 * Math.min(1, translationCount / MANY_TRANSLATIONS_COUNT) +
    0.15 * Math.min(1, extentM / LARGE_EXTENT_M)
  );
}

function createPlace(extract: OsmExtract, element: OsmElement): GazetteerPlace | undefined {
  const { tags } = element;
  const points = getElementCoordinates(extract, element).map(toPoint);
  if (!tags.name || points.length === 0) return undefined;
  return {
    id: `${element.type}/${element.id}`,
    name: tags.name,
    aliases: listAliases(tags),
    category: getPlaceCategory(tags),
    streetName: tags['addr:street'] ?? null,
    prominence: calculateProminence(tags, points),
    ...calculateCenter(points),
  };
}

function removeDuplicates(sameNamePlaces: readonly GazetteerPlace[]): GazetteerPlace[] {
  const keptPlaces: GazetteerPlace[] = [];
  for (const place of sameNamePlaces.toSorted(
    (left, right) => right.prominence - left.prominence,
  )) {
    const isDuplicate = keptPlaces.some(
      (keptPlace) => calculateDistanceMeters(keptPlace, place) <= DUPLICATE_RADIUS_M,
    );
    if (!isDuplicate) keptPlaces.push(place);
  }
  return keptPlaces;
}

export function buildGazetteerPlaces(extract: OsmExtract): GazetteerPlace[] {
  const places = [...extract.nodes, ...extract.ways, ...extract.relations]
    .filter(({ tags }) => isPlace(tags))
    .flatMap((element) => createPlace(extract, element) ?? []);
  const placesByName = Map.groupBy(places, ({ name }) => normalizeSearchText(name));
  return [...placesByName.values()].flatMap(removeDuplicates);
}
