import {
  findNearbyStops,
  groupPlatforms,
  type Line,
  type Point,
  type Stop,
} from '@ochava/contract';
import { matchStops } from '@ochava/engine/search/stop-search.ts';

import { getStopsQuery } from '@/core/api/city-queries';
import { listStopHeadsigns } from '@/core/transit/stop-headsigns';
import { listStopDetails } from '@/core/transit/stop-messages';
import { resolveFavoriteStop } from '@/features/arrivals/domain/favorite-stop';

import { isSameName } from '../../domain/match-names';
import { findPersonalPlace, parsePlaceAnswer } from '../../domain/parse-answer';
import type { StopReference } from '../../domain/voice-command';
import { findLocation, loadCachedData } from './load-data';
import type { ReplyContext, ReplyRow } from './voice-reply';

/** The straight-line distance within which a stop serves a place. */
export const WALKING_RADIUS_M = 500;

/** @param label - Omit it for every favorite. "work" also matches the labels "My work" and "Office". */
export function findFavoriteStops(
  { favoriteStopStore, formatters }: ReplyContext,
  stops: readonly Stop[],
  label?: string,
): Stop[] {
  const normalizeLabel = (text: string): string =>
    findPersonalPlace(text, formatters.language) ?? text;
  return favoriteStopStore
    .getState()
    .favorites.filter(
      (favorite) =>
        label === undefined ||
        isSameName(
          normalizeLabel(parsePlaceAnswer(favorite.label, formatters.language) ?? ''),
          normalizeLabel(label),
        ),
    )
    .flatMap((favorite) => resolveFavoriteStop(favorite, stops) ?? []);
}

/** Every stop qualifies if `lines` is empty. */
function isServedBy({ lineIds }: Stop, lines: readonly Line[]): boolean {
  return lines.length === 0 || lines.some(({ id }) => lineIds.includes(id));
}

function findNamedStops(
  context: ReplyContext,
  stops: readonly Stop[],
  name: string,
  isCandidate: (stop: Stop) => boolean,
): Stop[] {
  const favoriteStops = findFavoriteStops(context, stops.filter(isCandidate), name);
  if (favoriteStops.length > 0) return favoriteStops;

  const near = context.core.locationStore.getState().location ?? context.city.center;
  return matchStops(stops, name, { near, isCandidate });
}

/**
 * Returns the stops that match `reference`, nearest first, or null if a required location is missing.
 *
 * @param lines - If not empty, only their stops match, unless `reference` is a code.
 */
export async function findStops(
  context: ReplyContext,
  reference: StopReference,
  lines: readonly Line[],
): Promise<Stop[] | null> {
  const allStops = await loadCachedData(context, getStopsQuery);
  const isCandidate = (stop: Stop): boolean => isServedBy(stop, lines);
  const stopsAndStations = groupPlatforms(allStops);

  switch (reference.kind) {
    case 'code':
      return allStops.filter(({ code }) => Number(code) === Number(reference.code));
    case 'name':
      return findNamedStops(context, stopsAndStations, reference.name, isCandidate);
    case 'favorite':
      return findFavoriteStops(context, allStops.filter(isCandidate));
    case 'trip':
      return [];
    case 'here': {
      const location = await findLocation(context);
      return (
        location && findNearbyStops(stopsAndStations.filter(isCandidate), location).slice(0, 1)
      );
    }
  }
}

const MAX_PLACE_STOP_COUNT = 6;

export async function findStopsNearPlace(
  context: ReplyContext,
  place: Point,
  lines: readonly Line[],
): Promise<Stop[]> {
  const stops = groupPlatforms(await loadCachedData(context, getStopsQuery));
  return findNearbyStops(
    stops.filter((stop) => isServedBy(stop, lines)),
    place,
  ).slice(0, MAX_PLACE_STOP_COUNT);
}

/** Returns the nearby favorite stop of `lines`, or else their nearest stop, or else their favorites. */
export async function findUsualStops(
  context: ReplyContext,
  lines: readonly Line[],
): Promise<Stop[]> {
  const favorites = (await findStops(context, { kind: 'favorite' }, lines)) ?? [];
  const nearestStops = (await findStops(context, { kind: 'here' }, lines)) ?? [];
  const location = await findLocation(context);
  const nearbyFavorites = location ? findNearbyStops(favorites, location).slice(0, 1) : [];
  return [nearbyFavorites, nearestStops].find((stops) => stops.length > 0) ?? favorites;
}

/** Returns the stops of `lines` near the rider, favorites first and then nearest first. */
export async function findNearbyBoardingStops(
  context: ReplyContext,
  lines: readonly Line[],
): Promise<Stop[] | null> {
  const location = await findLocation(context);
  if (!location) return null;
  const favorites = (await findStops(context, { kind: 'favorite' }, lines)) ?? [];
  const stops = groupPlatforms(await loadCachedData(context, getStopsQuery));
  const lineStops = stops.filter((stop) => isServedBy(stop, lines));
  return [...findNearbyStops(favorites, location), ...findNearbyStops(lineStops, location)];
}

/** The row includes the headsign, which distinguishes two stops with the same name. */
export function createStopRow(
  { t, formatters }: ReplyContext,
  stop: Stop,
  lines: readonly Line[],
): ReplyRow {
  const [headsign] = listStopHeadsigns(stop, lines);
  const details = [
    ...listStopDetails(formatters, stop),
    headsign && t('voice.stop.toward', { headsign }),
  ];
  return { topic: 'stop', title: stop.name, subtitle: details.filter(Boolean).join(' · ') };
}
