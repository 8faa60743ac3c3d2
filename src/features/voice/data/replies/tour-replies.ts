import { toPoint } from '@ochava/contract';
import { getItem } from '@ochava/engine/common/get-item.ts';

import { skipTourPlace } from '@/features/guidance/data/tour-navigation';
import { getFollowingPlace } from '@/features/guidance/domain/continue-tour';
import { planTour } from '@/features/tours/data/plan-tour';
import { getTourSummary } from '@/features/tours/data/tour-messages';
import { getToursQuery } from '@/features/tours/data/tour-queries';
import { type TranslatedTour, translateTour } from '@/features/tours/domain/translated-tour';

import { findOptionIndex } from '../../domain/parse-answer';
import {
  findRunningGuidance,
  replyWithInstruction,
  replyWithStartedGuidance,
} from './guidance-replies';
import {
  addOutdatedNotice,
  type CurrentData,
  describeMissingLocation,
  loadCurrentData,
} from './load-data';
import { addCaption, askChoice, askConfirmation, joinSentences } from './questions';
import { replyWithList, type SpokenItem } from './reply-with-list';
import { planTripTo } from './trip-replies';
import type { ReplyAction, ReplyContext, ReplyOption, ReplyRow, VoiceReply } from './voice-reply';

async function loadTours(context: ReplyContext): Promise<CurrentData<TranslatedTour[]>> {
  const tours = await loadCurrentData(context, getToursQuery);
  const { language } = context.formatters;
  return { ...tours, data: tours.data.map((tour) => translateTour(tour, language)) };
}

function createTourRow({ core, formatters }: ReplyContext, tour: TranslatedTour): ReplyRow {
  const { walkSpeed } = core.tripOptionsStore.getState();
  const { text, spokenText } = getTourSummary(tour, walkSpeed, formatters);
  return { topic: 'tour', title: tour.title, subtitle: text, spokenSubtitle: spokenText };
}

/** @param reason - Why `tour` cannot be guided from the rider's location. */
function offerTripToStart(context: ReplyContext, tour: TranslatedTour, reason: string): VoiceReply {
  const { t } = context;
  const { coordinate, name = tour.title } = getItem(tour.places, 0);
  const reply = askConfirmation(context, {
    kind: 'yes',
    prompt: t('voice.tours.planToStart', { name }),
    confirmTitle: t('tours.planToStart'),
    action: (nextContext) => planTripTo(nextContext, { ...toPoint(coordinate), name }),
  });
  return addCaption(reason, reply);
}

async function startChosenTour(context: ReplyContext, tour: TranslatedTour): Promise<VoiceReply> {
  const { t, core, trips } = context;
  if (!tour.route) return offerTripToStart(context, tour, t('voice.tours.noRoute'));
  const result = await planTour(core, tour);
  if (result.isErr()) {
    return result.error === 'noLocation'
      ? { speech: joinSentences(describeMissingLocation(context), t('voice.tours.notStarted')) }
      : offerTripToStart(context, tour, `${t(`tours.errors.${result.error}.title`)}.`);
  }

  const { places, planOptions } = result.value;
  const { itinerary, name } = getItem(places, 0);
  const action: ReplyAction = async () => {
    await trips.guidanceService.startGuidance(itinerary, name, planOptions, places);
    return replyWithStartedGuidance(createTourRow(context, tour));
  };
  const guidance = findRunningGuidance(context);
  if (!guidance) return action(context);
  return askConfirmation(context, {
    kind: 'startGuidance',
    prompt: t('voice.tours.replacePrompt', { current: guidance.destinationName, tour: tour.title }),
    confirmTitle: t('tours.start'),
    action,
  });
}

/** @param name - Words of one tour's title, or its number in the list. */
export async function startTour(context: ReplyContext, name: string | null): Promise<VoiceReply> {
  const { t, formatters } = context;
  const { data: tours } = await loadTours(context);
  const titles = tours.map(({ title }) => title);
  const namedTour = name && tours[findOptionIndex(name, formatters.language, titles)];
  if (namedTour) return startChosenTour(context, namedTour);
  if (tours.length === 0) return { speech: t('tours.empty.message') };

  const options = tours.map((tour): ReplyOption => ({
    ...createTourRow(context, tour),
    action: (nextContext) => startChosenTour(nextContext, tour),
  }));
  const reply = askChoice(context, t('voice.tours.prompt'), options);
  return name ? addCaption(t('voice.tours.unclearName', { name }), reply) : reply;
}

/** Skips the place that the running tour leads to. */
export async function skipCurrentPlace(context: ReplyContext): Promise<VoiceReply> {
  const { t, core, trips } = context;
  const initialState = findRunningGuidance(context);
  if (!initialState?.tour) return { speech: t('voice.tours.notRunning') };
  const { destinationName: name, itineraryId, tour } = initialState;
  const followingPlace = getFollowingPlace(initialState);
  if (!followingPlace) return { speech: t('voice.tours.lastPlace', { name }) };

  await skipTourPlace(core, trips.guidanceService);
  const state = findRunningGuidance(context);
  if (state?.tour?.places[tour.visitedCount]?.isSkipped)
    return replyWithStartedGuidance({ topic: 'tour', title: t('voice.tours.skipped', { name }) });
  // A different `itineraryId` means that the rider arrived or ended the tour during the request.
  return state?.itineraryId === itineraryId
    ? { speech: t('tours.noRouteToPlace', { name: followingPlace.name }) }
    : replyWithInstruction(context);
}

function offerTour(context: ReplyContext, tour: TranslatedTour): VoiceReply {
  const { t } = context;
  const reply = askConfirmation(context, {
    kind: 'startGuidance',
    prompt: t('voice.tours.startPrompt', { tour: tour.title }),
    confirmTitle: t('tours.start'),
    action: (nextContext) => startChosenTour(nextContext, tour),
  });
  return addCaption(tour.description, reply);
}

export async function replyWithTours(context: ReplyContext): Promise<VoiceReply> {
  const { t } = context;
  const tours = await loadTours(context);
  const items = tours.data.map((tour): SpokenItem => {
    const row = createTourRow(context, tour);
    const speech = `${row.title}: ${row.spokenSubtitle}.`;
    return { ...row, speech, readDetails: (nextContext) => offerTour(nextContext, tour) };
  });
  const reply = replyWithList(context, {
    items,
    conclusion: t('voice.tours.howToStart'),
    emptySpeech: t('tours.empty.message'),
    href: '/tours',
  });
  return addOutdatedNotice(tours, reply);
}
