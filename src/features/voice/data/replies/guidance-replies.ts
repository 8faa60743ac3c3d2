import type { Itinerary } from '@ochava/contract';

import { formatAnnouncements } from '@/features/guidance/data/announcement-text';
import { listStatusAnnouncements } from '@/features/guidance/domain/announcement';
import {
  getDestination,
  type GuidanceState,
  hasArrived,
} from '@/features/guidance/domain/guidance-state';
import { getEndpointName } from '@/features/planning/data/itinerary-messages';
import { getItineraryTimes } from '@/features/planning/domain/itinerary-facts';

import { askConfirmation, joinSentences } from './questions';
import { planTrip, replyWithItinerary } from './trip-replies';
import type { ReplyContext, VoiceReply } from './voice-reply';

export function findRunningGuidance({ trips }: ReplyContext): GuidanceState | null {
  const { guidance } = trips.guidanceService.store.getState();
  return guidance && !hasArrived(guidance) ? guidance : null;
}

export function replyWithTripStatus(context: ReplyContext): VoiceReply {
  const { t, formatters, getNow } = context;
  const state = findRunningGuidance(context);
  if (!state) return { speech: t('voice.trip.notRunning') };
  const announcements = listStatusAnnouncements(state);
  const speech = formatAnnouncements(announcements, { state, now: getNow(), formatters });
  return { speech, href: '/guidance' };
}

/** The running trip continues until the rider starts guidance on the new itinerary. */
export function replanTrip(context: ReplyContext): Promise<VoiceReply> {
  const state = findRunningGuidance(context);
  if (!state) return planTrip(context, { destination: null, origin: null, mode: null });
  return replyWithItinerary(context, {
    origin: 'currentLocation',
    destination: getDestination(state),
    time: { kind: 'now' },
    options: { ...context.core.tripOptionsStore.getState(), ...state.planOptions },
  });
}

/**
 * Returns whether the first bus of `itinerary` has departed or, without a bus, its arrival time has
 * passed.
 */
function isItineraryExpired(itinerary: Itinerary, now: Date): boolean {
  const busLeg = itinerary.legs.find(({ mode }) => mode === 'bus');
  return (busLeg ? new Date(busLeg.start) : getItineraryTimes(itinerary).end) < now;
}

export async function startGuidance(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, planningStore, trips } = context;
  const selection = planningStore.selectionStore.getState();
  const isExpired = !selection || isItineraryExpired(selection.itinerary, context.getNow());
  const runningGuidance = findRunningGuidance(context);
  if (isExpired && runningGuidance) return replyWithTripStatus(context);
  if (!selection) return planTrip(context, { destination: null, origin: null, mode: null });
  if (isExpired) {
    const reply = await replyWithItinerary(context, { ...selection.trip, time: { kind: 'now' } });
    return { ...reply, speech: joinSentences(t('voice.trip.expired'), reply.speech) };
  }

  const destination = getEndpointName(formatters, selection.trip.destination);
  const isAlreadyGuided =
    runningGuidance?.itineraryId === selection.itinerary.id &&
    runningGuidance.destinationName === destination &&
    !runningGuidance.isOffRoute;
  if (isAlreadyGuided) return replyWithTripStatus(context);

  const { itinerary, trip } = selection;
  const name = trip.destination === 'currentLocation' ? null : destination;
  await trips.guidanceService.startGuidance(itinerary, name, trip.options);
  return {
    // Guidance speaks its first instruction itself.
    speech: '',
    rows: [{ topic: 'trip', title: t('home.runningTrip', { destination }) }],
    href: '/guidance',
    refreshReply: replyWithTripStatus,
  };
}

export function endGuidance(context: ReplyContext): VoiceReply {
  const { t, trips } = context;
  if (!findRunningGuidance(context)) return { speech: t('voice.trip.notRunning') };
  return askConfirmation(context, {
    kind: 'endGuidance',
    prompt: t('guidance.endConfirmation.title'),
    confirmTitle: t('guidance.endConfirmation.confirm'),
    action: async () => {
      await trips.guidanceService.endGuidance();
      return { speech: t('voice.trip.ended'), href: '/' };
    },
  });
}
