import { formatAnnouncements } from '@/features/guidance/data/announcement-text';
import { listStatusAnnouncements } from '@/features/guidance/domain/announcement';
import {
  getDestination,
  type GuidanceState,
  hasArrived,
} from '@/features/guidance/domain/guidance-state';
import { getGuidanceStartStatus } from '@/features/guidance/domain/start-rule';
import { getEndpointName } from '@/features/planning/data/itinerary-messages';
import type { ItinerarySelection } from '@/features/planning/data/planning-store';
import { getItineraryTimes } from '@/features/planning/domain/itinerary-facts';

import { replyWithItinerary } from './itinerary-replies';
import { askConfirmation, joinSentences } from './questions';
import { formatSpokenTime } from './spoken-day';
import { planTrip } from './trip-replies';
import type { ReplyContext, ReplyRow, VoiceReply } from './voice-reply';

export function findRunningGuidance({ trips }: ReplyContext): GuidanceState | null {
  const { guidance } = trips.guidanceService.store.getState();
  return guidance && !hasArrived(guidance) ? guidance : null;
}

export function replyWithInstruction(context: ReplyContext): VoiceReply {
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
  if (!state) return planTrip(context, { destination: null, origin: null });
  return replyWithItinerary(context, {
    origin: 'currentLocation',
    destination: getDestination(state),
    time: { kind: 'now' },
    options: { ...context.core.tripOptionsStore.getState(), ...state.planOptions },
  });
}

/** The reply is silent, because guidance speaks its destination and its first instruction itself. */
export function replyWithStartedGuidance(row: ReplyRow): VoiceReply {
  return { speech: '', rows: [row], href: '/guidance', refreshReply: replyWithInstruction };
}

async function startSelection(
  context: ReplyContext,
  { itinerary, trip }: ItinerarySelection,
): Promise<VoiceReply> {
  const { t, formatters, trips } = context;
  const destination = getEndpointName(formatters, trip.destination);
  const name = trip.destination === 'currentLocation' ? null : destination;
  await trips.guidanceService.startGuidance(itinerary, name, trip.options);
  return replyWithStartedGuidance({ topic: 'trip', title: t('home.runningTrip', { destination }) });
}

async function planAgain(context: ReplyContext, { trip }: ItinerarySelection): Promise<VoiceReply> {
  const reply = await replyWithItinerary(context, { ...trip, time: { kind: 'now' } });
  return { ...reply, speech: joinSentences(context.t('voice.trip.expired'), reply.speech) };
}

export function startGuidance(context: ReplyContext): VoiceReply | Promise<VoiceReply> {
  const { t, formatters, planningStore } = context;
  const selection = planningStore.selectionStore.getState();
  const guidance = findRunningGuidance(context);
  if (!selection)
    return guidance
      ? replyWithInstruction(context)
      : planTrip(context, { destination: null, origin: null });

  const { itinerary, trip } = selection;
  const destination = getEndpointName(formatters, trip.destination);
  switch (getGuidanceStartStatus({ itinerary, guidance, now: context.getNow() })) {
    case 'ready':
      return startSelection(context, selection);
    case 'alreadyRunning':
      return guidance?.isOffRoute
        ? startSelection(context, selection)
        : replyWithInstruction(context);
    case 'departed':
      return guidance ? replyWithInstruction(context) : planAgain(context, selection);
    case 'tooEarly': {
      const time = formatSpokenTime(context, getItineraryTimes(itinerary).start);
      return {
        speech: joinSentences(
          t('voice.trip.tooEarly', { destination, time }),
          t('voice.trip.howToRemind'),
        ),
      };
    }
    case 'replacesTrip':
      return askConfirmation(context, {
        kind: 'startGuidance',
        prompt: t('voice.trip.replacePrompt', { current: guidance?.destinationName, destination }),
        confirmTitle: t('voice.trip.replace'),
        action: (nextContext) => startSelection(nextContext, selection),
      });
  }
}

/** Takes or declines guidance's offer of a new route. Resolves to null if there is none. */
export async function answerRouteOffer(
  { t, trips }: ReplyContext,
  isAccepted: boolean,
): Promise<VoiceReply | null> {
  const { acceptOffer, declineOffer } = trips.guidanceService;
  if (!(await (isAccepted ? acceptOffer() : declineOffer()))) return null;
  const caption = t(isAccepted ? 'voice.trip.offerAccepted' : 'voice.trip.offerDeclined');
  // Guidance speaks the new route itself.
  return {
    speech: isAccepted ? '' : caption,
    caption,
    href: '/guidance',
    refreshReply: replyWithInstruction,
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
