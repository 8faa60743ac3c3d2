import { getDeviation, type GuidanceState } from '@/features/guidance/domain/guidance-state';
import { countRemainingStops, type GuidedBusLeg } from '@/features/guidance/domain/guided-leg';
import { getRouteInstruction } from '@/features/guidance/domain/instruction';
import { estimateArrivalTime, roundToMinutes } from '@/features/guidance/domain/trip-estimate';

import type { ArrivalsValues } from '../../domain/voice-command';
import { findRunningGuidance, replyWithInstruction } from './guidance-replies';
import { joinSentences } from './questions';
import type { SpokenItem } from './reply-with-list';
import type { ReplyContext, VoiceReply } from './voice-reply';

/** Returns false if the remaining legs may not be the ones that the rider travels. */
function isPlanIntact(state: GuidanceState): boolean {
  return (
    getDeviation(state) === null &&
    state.disruptions.length === 0 &&
    state.replanning?.status !== 'offered'
  );
}

/** The instruction counts the stops of a ride in progress, so this lists only the later rides. */
function listRidesAhead(state: GuidanceState): GuidedBusLeg[] {
  const isWaiting = getRouteInstruction(state).kind === 'board';
  return state.legs
    .slice(state.position.legIndex + (isWaiting ? 0 : 1))
    .filter((leg) => leg.mode === 'bus');
}

function describeRide({ t }: ReplyContext, leg: GuidedBusLeg): string {
  const count = countRemainingStops(leg, 0);
  return t('voice.trip.rideAhead', { line: leg.line.shortName, count, target: leg.to.name });
}

/** Returns true for "How long?" during a trip, and for "When is the bus?" before one of its rides. */
export function isAboutRunningTrip(context: ReplyContext, values: ArrivalsValues): boolean {
  const { line, stop, direction, isPassageQuestion, isSubjectOmitted = false } = values;
  const state = findRunningGuidance(context);
  if (!state || line || stop || direction || isPassageQuestion) return false;
  return isSubjectOmitted || listRidesAhead(state).length > 0;
}

/** It has no time while the location is uncertain, because the estimate starts from it. */
function describeArrival(
  { t, formatters, getNow }: ReplyContext,
  state: GuidanceState,
): SpokenItem {
  const title = state.destinationName;
  const topic = state.tour ? 'tour' : 'trip';
  if (state.isLocationUncertain) return { topic, title, speech: '' };

  const arrivalTime = estimateArrivalTime(state, getNow());
  const minutes = roundToMinutes(arrivalTime.getTime() - getNow().getTime());
  const time = formatters.formatClockTime(arrivalTime);
  const duration = formatters.formatSpokenDuration(minutes);
  return {
    topic,
    title,
    subtitle: `${time} ${t('guidance.arrival')}`,
    value: formatters.formatDuration(minutes),
    speech: t('voice.trip.arrival', { target: title, time, duration }),
  };
}

/** Reads the current instruction and, while the plan holds, the stops and the time that remain. */
export function replyWithTripProgress(context: ReplyContext): VoiceReply {
  const { t } = context;
  const reply = replyWithInstruction(context);
  const state = findRunningGuidance(context);
  if (!state || !isPlanIntact(state)) return reply;

  const { tour } = state;
  const arrival = describeArrival(context, state);
  const caption = joinSentences(
    tour !== null &&
      t('voice.tours.nextPlace', { number: tour.visitedCount + 1, total: tour.places.length }),
    reply.speech,
    ...listRidesAhead(state).map((leg) => describeRide(context, leg)),
  );
  return { ...reply, speech: joinSentences(caption, arrival.speech), caption, rows: [arrival] };
}
