import type { Stop } from '@ochava/contract';

import { getStopsQuery } from '@/core/api/city-queries';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { getStopHref, type NamedPoint } from '@/core/navigation/hrefs';
import {
  FAVORITE_LABEL_MAX_LENGTH,
  getFavoriteStopFields,
  resolveFavoriteStop,
} from '@/features/arrivals/domain/favorite-stop';
import { formatPlaceTitle } from '@/features/saved-places/data/saved-place-messages';
import { findPlaceByTitle, LABEL_MAX_LENGTH } from '@/features/saved-places/domain/saved-place';

import { findPersonalPlace, parsePlaceAnswer } from '../../domain/parse-answer';
import type { StopReference } from '../../domain/voice-command';
import { createStopRow, findStops } from './find-stops';
import { findPreciseLocation, loadCachedData } from './load-data';
import { findPlaceAtLocation } from './nearby-replies';
import { addCaption, askChoice, askConfirmation, askQuestion, describeRow } from './questions';
import { askForPlace, resolvePlace } from './resolve-place';
import { resolveStop } from './resolve-stop';
import type { Continuation, ReplyContext, ReplyOption, VoiceReply } from './voice-reply';

async function saveFavorite(
  context: ReplyContext,
  stop: Stop,
  spokenLabel: string | null,
): Promise<VoiceReply> {
  const { t, core, favoriteStopStore } = context;
  const stops = await loadCachedData(context, getStopsQuery);
  const { favorites } = favoriteStopStore.getState();
  const existing = favorites.find(
    (favorite) => resolveFavoriteStop(favorite, stops)?.id === stop.id,
  );
  // The message ends with a period, and so can a description such as "Ochava S.O.".
  const name = describeRow(createStopRow(context, stop, [])).replace(/\.$/, '');
  const href = getStopHref(stop);
  if (existing && !spokenLabel) return { speech: t('voice.save.alreadyFavorite', { name }), href };

  const label = spokenLabel
    ? capitalizeText(spokenLabel).slice(0, FAVORITE_LABEL_MAX_LENGTH)
    : stop.name;
  const favorite = { id: core.generateId(), createdAt: context.getNow().toISOString(), label };
  const isSaved = await favoriteStopStore.saveState({
    favorites: existing
      ? favorites.map((other) => (other === existing ? { ...other, label } : other))
      : [...favorites, { ...favorite, ...getFavoriteStopFields(stop) }],
  });
  if (!isSaved) return { speech: t('errors.saveFailed') };
  return {
    speech: t(spokenLabel ? 'voice.save.labelledStop' : 'voice.save.stop', { name, label }),
    href,
  };
}

/** "This stop" is the nearest stop or the stop of `lastReply`. The rider chooses if they differ. */
export async function saveStop(
  context: ReplyContext,
  { stop, label }: { readonly stop: StopReference | null; readonly label: string | null },
  lastReply: VoiceReply | null,
): Promise<VoiceReply> {
  const lastStop = stop ? undefined : lastReply?.stop;
  if (!lastStop)
    return resolveStop(context, {
      line: null,
      stop: stop ?? { kind: 'here' },
      continueWithStop: (nextContext, resolved) => saveFavorite(nextContext, resolved.stop, label),
    });

  const [nearestStop] = (await findStops(context, { kind: 'here' }, [])) ?? [];
  if (!nearestStop || nearestStop.id === lastStop.id) return saveFavorite(context, lastStop, label);
  const options = [lastStop, nearestStop].map((option): ReplyOption => ({
    ...createStopRow(context, option, []),
    action: (nextContext) => saveFavorite(nextContext, option, label),
  }));
  return askChoice(context, context.t('voice.stop.prompt'), options);
}

function askForLabel(context: ReplyContext, place: NamedPoint): VoiceReply {
  const { t, formatters } = context;
  return askQuestion({
    prompt: t('voice.save.labelPrompt', { name: place.name }),
    options: (['home', 'work'] as const).map((kind) => {
      const title = t(`savedPlaces.kinds.${kind}`);
      return {
        topic: 'favorite',
        title,
        action: (nextContext) => saveLabelledPlace(nextContext, place, title),
      };
    }),
    resolveAnswer: async (nextContext, { transcripts: [transcript = ''], command }) => {
      const label = parsePlaceAnswer(transcript, formatters.language);
      const isLabel =
        label && (command.kind === 'unknown' || findPersonalPlace(label, formatters.language));
      return isLabel ? saveLabelledPlace(nextContext, place, label) : null;
    },
  });
}

function saveLabelledPlace(
  context: ReplyContext,
  place: NamedPoint,
  label: string,
): VoiceReply | Promise<VoiceReply> {
  const { t, formatters, core, savedPlaceStore } = context;
  const { name, lat, lon } = place;
  const kind = findPersonalPlace(label, formatters.language) ?? ('other' as const);
  const placeTitle = {
    kind,
    label: kind === 'other' ? capitalizeText(label).slice(0, LABEL_MAX_LENGTH) : '',
  };
  const title = formatPlaceTitle(t, placeTitle);
  const storePlace = async (): Promise<VoiceReply> => {
    const isSaved = await savedPlaceStore.savePlace({
      id: core.generateId(),
      ...placeTitle,
      name,
      lat,
      lon,
    });
    return { speech: isSaved ? t('voice.save.place', { name, title }) : t('errors.saveFailed') };
  };

  const existing = findPlaceByTitle(savedPlaceStore.getState().places, placeTitle);
  if (!existing) return storePlace();
  const caption = t('savedPlaces.replace.message', { title, name: existing.name });
  const reply = askConfirmation(context, {
    kind: 'savePlace',
    prompt: t('voice.save.replacePrompt', { name }),
    confirmTitle: t('savedPlaces.replace.confirm'),
    action: storePlace,
  });
  return addCaption(caption, reply);
}

/** "This place" is the current location or the planned destination. The rider chooses if both exist. */
export async function savePlace(
  context: ReplyContext,
  { place: placeName, label }: { readonly place: string | null; readonly label: string | null },
): Promise<VoiceReply> {
  const { t, planningStore } = context;
  const continueWithPlace: Continuation<NamedPoint> = (nextContext, place) =>
    label ? saveLabelledPlace(nextContext, place, label) : askForLabel(nextContext, place);
  const request = { prompt: t('savedPlaces.pick.other'), continueWithPlace };
  if (placeName) return resolvePlace(context, request, placeName);

  const locationResult = await findPreciseLocation(context);
  const location = locationResult.unwrapOr(null);
  const address = location && (await findPlaceAtLocation(context, location));
  const currentPlace = location && {
    ...location,
    name: address?.name ?? t('voice.save.unnamedPlace'),
  };
  const destination = planningStore.selectionStore.getState()?.trip.destination;
  if (!destination || destination === 'currentLocation')
    return currentPlace
      ? continueWithPlace(context, currentPlace)
      : askForPlace(context, request, locationResult.isErr() ? locationResult.error : undefined);
  if (!currentPlace) return continueWithPlace(context, destination);

  const createOption = (place: NamedPoint, topic: 'place' | 'location'): ReplyOption => ({
    topic,
    title: place.name,
    subtitle: t(`voice.save.options.${topic}`),
    action: (nextContext) => continueWithPlace(nextContext, place),
  });
  return askChoice(context, request.prompt, [
    createOption(destination, 'place'),
    createOption(currentPlace, 'location'),
  ]);
}
