import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  type City,
  findNearest,
  normalizeSearchText,
  type Place,
  placeSchema,
  type Point,
} from '@ochava/contract';
import type { GazetteerPlace } from '@ochava/engine/search/gazetteer.ts';

import type { CsvRow } from '../../core/csv/csv-row.ts';
import { parsePosition, readCityCsv } from '../city-csv.ts';

const PLACES_FILE_NAME = 'places.csv';
const COLUMNS = { required: ['name'], optional: ['lat', 'lon', 'aliases', 'category'] } as const;
/** A row with a position replaces a mapped place of its name within this distance. */
const SAME_PLACE_RADIUS_M = 1000;
/** A place that the city lists ranks with its landmarks. */
const MIN_PROMINENCE = 0.6;

type PlaceRow = CsvRow<'name' | 'lat' | 'lon' | 'aliases' | 'category'>;

function parseCategory(row: PlaceRow): Place['category'] {
  const text = row.getText('category').toLowerCase();
  const { data, success } = placeSchema.shape.category.safeParse(text || null);
  if (success) return data;
  throw row.createError(
    'category',
    `is not one of ${placeSchema.shape.category.unwrap().options.join(', ')}`,
  );
}

/** The mapped place that a row refers to: the one at its position, or without one the only one. */
function findMappedPlace(
  row: PlaceRow,
  namesakes: readonly GazetteerPlace[],
  position: Point | undefined,
): GazetteerPlace | undefined {
  if (position) {
    const [nearest] = findNearest(namesakes, position, {
      maxCount: 1,
      radiusM: SAME_PLACE_RADIUS_M,
    });
    return namesakes.find(({ id }) => id === nearest?.id);
  }
  if (namesakes.length <= 1) return namesakes[0];
  throw row.createError('name', `names ${namesakes.length} places; add lat and lon to select one`);
}

function applyRow(row: PlaceRow, namesakes: readonly GazetteerPlace[], city: City): GazetteerPlace {
  const name = row.getText('name').normalize();
  const hasPosition = row.getText('lat') !== '' || row.getText('lon') !== '';
  const position = hasPosition ? parsePosition(row, city) : undefined;
  const mappedPlace = findMappedPlace(row, namesakes, position);
  const point = position ?? mappedPlace;
  if (!point)
    throw row.createError('name', 'is no place in city.osm.pbf; correct it, or add lat and lon');

  const aliases = row
    .getText('aliases')
    .normalize()
    .split(/[;|\n]/)
    .map((alias) => alias.trim());
  return {
    id: mappedPlace?.id ?? `local/${normalizeSearchText(name)}/${point.lat},${point.lon}`,
    name: mappedPlace?.name ?? name,
    aliases: [...new Set([...(mappedPlace?.aliases ?? []), ...aliases.filter(Boolean)])],
    category: parseCategory(row) ?? mappedPlace?.category ?? null,
    types: mappedPlace?.types ?? [],
    streetName: mappedPlace?.streetName ?? null,
    prominence: Math.max(MIN_PROMINENCE, mappedPlace?.prominence ?? 0),
    lat: point.lat,
    lon: point.lon,
  };
}

/** Returns `places` with the places, aliases and positions of a `places.csv` file applied. */
export function applyPlacesCsv(
  content: Uint8Array,
  places: readonly GazetteerPlace[],
  city: City,
): Promise<GazetteerPlace[]> {
  return readCityCsv({ fileName: PLACES_FILE_NAME, content, columns: COLUMNS }, (rows) => {
    const placesByName = Map.groupBy(places, ({ name }) => normalizeSearchText(name));
    for (const row of rows) {
      const key = normalizeSearchText(row.getText('name'));
      if (key === '') throw row.createError('name', 'is empty');
      const namesakes = placesByName.get(key) ?? [];
      const place = applyRow(row, namesakes, city);
      placesByName.set(key, [...namesakes.filter(({ id }) => id !== place.id), place]);
    }
    return [...placesByName.values()].flat();
  });
}

/** Applies the city directory's optional `places.csv`. */
export async function addLocalPlaces(
  cityDirectory: string,
  places: readonly GazetteerPlace[],
  city: City,
): Promise<readonly GazetteerPlace[]> {
  const filePath = join(cityDirectory, PLACES_FILE_NAME);
  return existsSync(filePath) ? applyPlacesCsv(await readFile(filePath), places, city) : places;
}
