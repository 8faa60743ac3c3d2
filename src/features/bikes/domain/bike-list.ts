import {
  type BikeStation,
  findNearest,
  normalizeSearchText,
  type Point,
  projectOntoPolyline,
} from '@ochava/contract';

import type { MeasuredPath } from './measured-path';

/**
 * Minimum length of a listed path. Shorter paths are crossings or connectors, which appear only on
 * the map.
 */
const MIN_LISTED_PATH_LENGTH_M = 50;

export type BikeListName = 'stations' | 'paths';
type SectionName = BikeListName | 'favorites';

interface ListEntry {
  readonly key: string;
  readonly distanceM: number;
  readonly searchText: string;
}

interface StationEntry extends ListEntry {
  readonly kind: 'station';
  readonly station: BikeStation;
}

interface PathEntry extends ListEntry {
  readonly kind: 'path';
  readonly path: MeasuredPath;
}

export type BikeListItem =
  StationEntry | PathEntry | { readonly kind: 'heading'; readonly key: SectionName };

/** Lists the stations in order of distance from `origin`. */
export function listStationEntries(
  stations: readonly BikeStation[],
  origin: Point,
): StationEntry[] {
  return findNearest(stations, origin).map((station) => ({
    kind: 'station',
    key: `station ${station.id}`,
    station,
    distanceM: station.distanceM,
    searchText: normalizeSearchText(station.name),
  }));
}

/** Lists the paths in order of the distance from `origin` to each path's nearest point. */
export function listPathEntries(paths: readonly MeasuredPath[], origin: Point): PathEntry[] {
  return paths
    .filter(({ polyline }) => polyline.lengthM >= MIN_LISTED_PATH_LENGTH_M)
    .map((path): PathEntry => ({
      kind: 'path',
      key: `path ${path.id}`,
      path,
      distanceM: projectOntoPolyline(path.polyline, origin).offsetM,
      searchText: normalizeSearchText(path.name ?? ''),
    }))
    .sort((left, right) => left.distanceM - right.distanceM);
}

function createSection(key: SectionName, items: readonly BikeListItem[]): BikeListItem[] {
  return items.length > 0 ? [{ kind: 'heading', key }, ...items] : [];
}

export function groupFavoritesFirst(
  entries: readonly StationEntry[],
  favoriteStationIds: readonly string[],
): readonly BikeListItem[] {
  const favorites = entries.filter(({ station }) => favoriteStationIds.includes(station.id));
  if (favorites.length === 0) return entries;
  const others = entries.filter((entry) => !favorites.includes(entry));
  return [...createSection('favorites', favorites), ...createSection('stations', others)];
}

/** The stations, then the paths, whose names contain every word of `query`. */
export function searchBikeList(
  stationEntries: readonly StationEntry[],
  pathEntries: readonly PathEntry[],
  query: string,
): BikeListItem[] {
  const words = normalizeSearchText(query).split(' ');
  const matchesQuery = ({ searchText }: ListEntry): boolean =>
    words.every((word) => searchText.includes(word));
  return [
    ...createSection('stations', stationEntries.filter(matchesQuery)),
    ...createSection('paths', pathEntries.filter(matchesQuery)),
  ];
}
