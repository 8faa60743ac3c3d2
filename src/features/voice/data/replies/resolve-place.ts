import { type Place, PLACE_QUERY_MAX_LENGTH } from '@ochava/contract';
import { isSpellingCorrected, matchPlaces } from '@ochava/engine/search/match-places.ts';

import { getStopsQuery } from '@/core/api/city-queries';
import { getPlaceSearchQuery } from '@/core/api/place-queries';
import { labelInexactPlace } from '@/core/transit/place-messages';
import { formatPlaceTitle } from '@/features/saved-places/data/saved-place-messages';

import { isSameName } from '../../domain/match-names';
import {
  findPersonalPlace,
  isParkedCarName,
  isPlaceNameOnly,
  parsePlaceAnswer,
  parseSearchQuery,
} from '../../domain/parse-answer';
import { findFavoriteStops } from './find-stops';
import { loadCachedData } from './load-data';
import {
  askChoice,
  askConfirmation,
  askQuestion,
  MAX_OPTION_COUNT,
  MAX_SPOKEN_ITEM_COUNT,
} from './questions';
import type { Answer, Continuation, ReplyContext, ReplyOption, VoiceReply } from './voice-reply';

export interface PlaceRequest {
  readonly prompt: string;
  readonly continueWithPlace: Continuation<Place>;
}

const PARKED_CAR_ID = 'parked-car';

/** Returns whether `place` is a saved place or the parked car, which are never recent places. */
export function isOwnPlace({ savedPlaceStore }: ReplyContext, { id }: Place): boolean {
  return id === PARKED_CAR_ID || savedPlaceStore.getState().places.some((place) => place.id === id);
}

function findOwnPlace(context: ReplyContext, label: string): Place | undefined {
  const { t, formatters, savedPlaceStore, parkingStore } = context;
  const { language } = formatters;
  const kind = findPersonalPlace(label, language);
  const savedPlace = savedPlaceStore
    .getState()
    .places.find(
      (place) =>
        place.kind === kind || isSameName(parsePlaceAnswer(place.label, language) ?? '', label),
    );
  if (savedPlace) {
    const { id, name: detail, lat, lon } = savedPlace;
    const name = formatPlaceTitle(t, savedPlace);
    return { id, name, kind: 'place', category: null, detail, lat, lon };
  }

  const { car } = parkingStore.getState();
  if (!car || !isParkedCarName(label, language)) return undefined;
  const { name: detail, lat, lon } = car;
  const name = t('parking.car.title');
  return { id: PARKED_CAR_ID, name, kind: 'place', category: null, detail, lat, lon };
}

/** Returns the rider's own place with `label` or else the favorite stops with it, as for "take me home". */
async function findFavoritePlaces(context: ReplyContext, label: string): Promise<Place[]> {
  const ownPlace = findOwnPlace(context, label);
  if (ownPlace) return [ownPlace];

  const stops = await loadCachedData(context, getStopsQuery);
  return findFavoriteStops(context, stops, label).map(({ id, name, code, lat, lon }) => ({
    id,
    name,
    kind: 'stop',
    category: null,
    detail: code,
    lat,
    lon,
  }));
}

export async function searchPlaces(context: ReplyContext, name: string): Promise<Place[]> {
  const query = parseSearchQuery(name, context.formatters.language).slice(
    0,
    PLACE_QUERY_MAX_LENGTH,
  );
  const origin = context.core.locationStore.getState().location;
  const places = await loadCachedData(context, (api) => getPlaceSearchQuery(api, query, origin));
  return matchPlaces(places, query).map((place) => labelInexactPlace(context.t, place));
}

/** Resolves to the place that `name` identifies without a question, or else to null. */
export async function findUnambiguousPlace(
  context: ReplyContext,
  name: string,
): Promise<Place | null> {
  const [favoritePlace] = await findFavoritePlaces(context, name);
  if (favoritePlace || findPersonalPlace(name, context.formatters.language))
    return favoritePlace ?? null;
  const [place, ...otherPlaces] = await searchPlaces(context, name).catch(() => []);
  return place && otherPlaces.length === 0 && !isSpellingCorrected(place.name, name) ? place : null;
}

function createPlaceOptions(
  { t }: ReplyContext,
  { continueWithPlace }: PlaceRequest,
  places: readonly Place[],
): ReplyOption[] {
  return places.slice(0, MAX_OPTION_COUNT).map((place) => ({
    topic: place.kind === 'stop' ? 'stop' : 'place',
    title: place.name,
    subtitle:
      place.kind === 'stop' && place.detail
        ? t('transit.stopCode', { code: place.detail })
        : (place.detail ?? ''),
    action: (context) => continueWithPlace(context, place),
  }));
}

/**
 * An answer that is also a command, such as "Bike Museum", is accepted only on an exact match with
 * a place name.
 */
async function resolvePlaceAnswer(
  context: ReplyContext,
  request: PlaceRequest,
  { transcripts: [transcript = ''], command }: Answer,
): Promise<VoiceReply | null> {
  const name = parsePlaceAnswer(transcript, context.formatters.language);
  if (!name) return null;
  const isAnswer =
    command.kind === 'unknown' ||
    (command.kind === 'arrivals' &&
      command.stop?.kind === 'name' &&
      isSameName(command.stop.name, name)) ||
    isPlaceNameOnly(transcript, context.formatters.language) ||
    (await findFavoritePlaces(context, name)).length > 0 ||
    (await searchPlaces(context, name).catch(() => [])).some((place) =>
      isSameName(place.name, name),
    );
  return isAnswer ? resolvePlace(context, request, name) : null;
}

export function askForPlace(
  context: ReplyContext,
  request: PlaceRequest,
  explanation?: string,
): VoiceReply {
  return askQuestion(
    {
      prompt: request.prompt,
      options: createPlaceOptions(
        context,
        request,
        context.planningStore.getState().recentPlaces.slice(0, MAX_SPOKEN_ITEM_COUNT),
      ),
      resolveAnswer: (nextContext, answer) => resolvePlaceAnswer(nextContext, request, answer),
    },
    explanation,
  );
}

/**
 * Resolves `name` to one place, with follow-up questions if needed, then calls the continuation.
 */
export async function resolvePlace(
  context: ReplyContext,
  request: PlaceRequest,
  name: string | null,
): Promise<VoiceReply> {
  const { t } = context;
  if (!name) return askForPlace(context, request);
  const favoritePlaces = await findFavoritePlaces(context, name);
  if (favoritePlaces.length === 0 && findPersonalPlace(name, context.formatters.language))
    return askForPlace(context, request, t('voice.trip.notSaved', { name }));
  if (favoritePlaces.length === 0 && isParkedCarName(name, context.formatters.language))
    return { speech: t('voice.car.none') };

  const places = favoritePlaces.length > 0 ? favoritePlaces : await searchPlaces(context, name);
  const [place] = places;
  if (!place) return askForPlace(context, request, t('voice.trip.notFound', { name }));
  if (places.length > 1)
    return askChoice(context, t('voice.whichOne'), createPlaceOptions(context, request, places));
  if (favoritePlaces.length > 0 || !isSpellingCorrected(place.name, name))
    return request.continueWithPlace(context, place);

  return askConfirmation(context, {
    kind: 'yes',
    prompt: t('voice.trip.confirmSpelling', { name: place.name }),
    confirmTitle: place.name,
    action: (nextContext) => request.continueWithPlace(nextContext, place),
  });
}
