import {
  type Bounds,
  calculateBounds,
  calculateDistanceMeters,
  isInsideBounds,
  type Point,
  toPoint,
} from '@ochava/contract';
import { getCountryLanguage } from '@ochava/engine/common/country-language.ts';
import type { GazetteerPlace } from '@ochava/engine/search/gazetteer.ts';
import { PLACE_TYPE_PHRASES } from '@ochava/engine/search/place-types.ts';
import { isMinorWord } from '@ochava/engine/search/search-vocabulary.ts';
import { splitIntoWords } from '@ochava/engine/search/search-words.ts';

import { calculateCenter, getElementCoordinates } from './element-center.ts';
import { listAliases } from './name-aliases.ts';
import type { OsmElement, OsmExtract, OsmTags } from './osm-elements.ts';
import { getPlaceCategory, isPlace, listPlaceTypes } from './place-categories.ts';

/** Places of one name within this distance are one place that was mapped twice. */
const DUPLICATE_RADIUS_M = 150;
const STATION_WORDS = new Set(['estacion', 'station', 'terminal']);
const LARGE_EXTENT_M = 600;
const MANY_TRANSLATIONS_COUNT = 5;
const MAJOR_DESTINATION_VALUES = new Set([
  ...['aerodrome', 'attraction', 'bus_station', 'hospital', 'mall', 'marketplace', 'monument'],
  ...['museum', 'stadium', 'station', 'theatre', 'townhall', 'university', 'zoo'],
]);

interface PlaceOptions {
  /** Selects the language of the name of an unnamed place. */
  readonly countryCode: string;
  readonly findEntrance: (element: OsmElement) => Point | undefined;
}

/** Its point is the center of `bounds`. */
interface PlaceDraft extends GazetteerPlace {
  readonly element: OsmElement;
  readonly bounds: Bounds;
}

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

/** An unnamed place is named after its type, and its brand or operator. */
function getPlaceName(tags: OsmTags, countryCode: string): string {
  const [type] = listPlaceTypes(tags);
  if (tags.name || !type) return tags.name ?? '';
  const [typeName] =
    PLACE_TYPE_PHRASES[type][getCountryLanguage(countryCode) === 'es' ? 'es' : 'en'];
  return [typeName, tags.brand ?? tags.operator].filter(Boolean).join(' ');
}

function createDraft(
  extract: OsmExtract,
  element: OsmElement,
  countryCode: string,
): PlaceDraft | undefined {
  const { tags } = element;
  const points = getElementCoordinates(extract, element).map(toPoint);
  if (points.length === 0) return undefined;
  return {
    id: `${element.type}/${element.id}`,
    name: getPlaceName(tags, countryCode),
    aliases: listAliases(tags),
    category: getPlaceCategory(tags),
    types: listPlaceTypes(tags),
    streetName: tags['addr:street'] ?? null,
    prominence: calculateProminence(tags, points),
    ...calculateCenter(points),
    element,
    bounds: calculateBounds(points),
  };
}

/** Equal for names that differ in word order, articles, middle initials or the word for a station. */
function createNameKey({ name }: PlaceDraft): string {
  return splitIntoWords(name)
    .filter((word, index, words) => {
      if (word.length > 1) return !isMinorWord(word);
      return /\d/.test(word) || index === 0 || index === words.length - 1;
    })
    .map((word) => (STATION_WORDS.has(word) ? 'station' : word))
    .toSorted()
    .join(' ');
}

function isSamePlace(left: PlaceDraft, right: PlaceDraft): boolean {
  const isNested = isInsideBounds(left, right.bounds) || isInsideBounds(right, left.bounds);
  const isOneCategory = left.category === right.category || !left.category || !right.category;
  if (isNested && isOneCategory) return true;
  const isNear = calculateDistanceMeters(left, right) <= DUPLICATE_RADIUS_M;
  return isNear && (isOneCategory || left.name === right.name);
}

/** Keeps the most prominent of each place's elements, with the names and types of the others. */
function mergeDuplicates(namesakes: readonly PlaceDraft[]): PlaceDraft[] {
  const places: PlaceDraft[] = [];
  for (const draft of namesakes.toSorted((left, right) => right.prominence - left.prominence)) {
    const index = places.findIndex((place) => isSamePlace(place, draft));
    const place = places[index];
    if (!place) {
      places.push(draft);
      continue;
    }
    const names = new Set([...place.aliases, draft.name, ...draft.aliases]);
    places[index] = {
      ...place,
      aliases: [...names].filter((alias) => alias !== place.name),
      category: place.category ?? draft.category,
      types: [...new Set([...place.types, ...draft.types])],
      streetName: place.streetName ?? draft.streetName,
    };
  }
  return places;
}

export function buildGazetteerPlaces(
  extract: OsmExtract,
  { countryCode, findEntrance }: PlaceOptions,
): GazetteerPlace[] {
  const drafts = [...extract.nodes, ...extract.ways, ...extract.relations]
    .filter(({ tags }) => isPlace(tags))
    .flatMap((element) => createDraft(extract, element, countryCode) ?? []);
  return [...Map.groupBy(drafts, createNameKey).values()]
    .flatMap(mergeDuplicates)
    .map(({ element, bounds, ...place }) =>
      place.category === 'district' ? place : { ...place, ...findEntrance(element) },
    );
}
