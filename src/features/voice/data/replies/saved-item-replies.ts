import { isSignNumber } from '@ochava/contract';

import { formatPlaceTitle } from '@/features/saved-places/data/saved-place-messages';

import { containsAllWords } from '../../domain/match-names';
import { findPersonalPlace } from '../../domain/parse-answer';
import { askChoice, askConfirmation, describeRow } from './questions';
import { replyWithList } from './reply-with-list';
import type { ReplyContext, ReplyOption, ReplyRow, VoiceReply } from './voice-reply';

/** A saved place or a favorite stop. */
interface SavedItem extends ReplyRow {
  /** Resolves to whether the deletion was stored. */
  readonly deleteItem: () => Promise<boolean>;
}

function listSavedPlaces({ t, savedPlaceStore }: ReplyContext): SavedItem[] {
  return savedPlaceStore.getState().places.map((place) => ({
    topic: 'place',
    title: formatPlaceTitle(t, place),
    subtitle: place.name,
    deleteItem: () => savedPlaceStore.deletePlace(place.id),
  }));
}

function listFavoriteStops({ t, favoriteStopStore }: ReplyContext): SavedItem[] {
  return favoriteStopStore.getState().favorites.map(({ id, label, stopName, stopCode: code }) => ({
    topic: 'favorite',
    title: label,
    subtitle: [
      stopName !== label && stopName,
      isSignNumber(code) && t('transit.stopCode', { code }),
    ]
      .filter(Boolean)
      .join(' · '),
    deleteItem: () =>
      favoriteStopStore.saveState(({ favorites }) => ({
        favorites: favorites.filter((favorite) => favorite.id !== id),
      })),
  }));
}

export function replyWithSavedItems(context: ReplyContext): VoiceReply {
  const places = listSavedPlaces(context);
  const items = [...places, ...listFavoriteStops(context)];
  return replyWithList(context, {
    introduction: context.t('voice.saved.introduction'),
    items: items.map((item) => ({ ...item, speech: `${describeRow(item)}.` })),
    emptySpeech: context.t('voice.saved.none'),
    href: places.length > 0 ? '/places' : '/arrivals',
  });
}

function isNamedItem({ formatters }: ReplyContext, item: SavedItem, name: string | null): boolean {
  if (name === null) return true;
  const personalPlace = findPersonalPlace(name, formatters.language);
  return personalPlace
    ? findPersonalPlace(item.title, formatters.language) === personalPlace
    : containsAllWords(describeRow(item), name);
}

function confirmDeletion(context: ReplyContext, item: SavedItem): VoiceReply {
  const { t } = context;
  return askConfirmation(context, {
    kind: 'deleteSaved',
    prompt: t('savedPlaces.remove.title', { title: describeRow(item) }),
    confirmTitle: t('savedPlaces.remove.confirm'),
    action: async () => ({
      speech: (await item.deleteItem())
        ? t('savedPlaces.deleted', { title: item.title })
        : t('errors.saveFailed'),
    }),
    resolveCorrection: async (nextContext, { command }) =>
      command.kind === 'deleteSaved' && !isNamedItem(nextContext, item, command.name)
        ? deleteSavedItem(nextContext, command)
        : null,
  });
}

/** Names the item and asks before it deletes. The rider chooses among several matches. */
export function deleteSavedItem(
  context: ReplyContext,
  { name, isStop }: { readonly name: string | null; readonly isStop: boolean },
): VoiceReply {
  const { t } = context;
  const items = [...(isStop ? [] : listSavedPlaces(context)), ...listFavoriteStops(context)];
  if (items.length === 0)
    return { speech: t(isStop ? 'voice.stop.notFound.favorite' : 'voice.saved.none') };

  const matches = items.filter((item) => isNamedItem(context, item, name));
  if (matches.length === 0) return { speech: t('voice.saved.notFound', { name }) };
  if (matches[0] && matches.length === 1) return confirmDeletion(context, matches[0]);
  const options = matches.map((item): ReplyOption => ({
    ...item,
    action: (nextContext) => confirmDeletion(nextContext, item),
  }));
  return askChoice(context, t('voice.whichOne'), options);
}
