import type { Place } from '@ochava/contract';

import type { NamedPoint } from '@/core/navigation/hrefs';
import { listExclusiveModes, type TripOptions } from '@/core/settings/trip-options';
import type { TripRequest, TripTime } from '@/core/transit/trip-request';

import { parseTimeAnswer } from '../../domain/parse-answer';
import { resolveSpokenTime, type SpokenTime } from '../../domain/spoken-time';
import type { SpokenTripOptions, TripValues } from '../../domain/voice-command';
import { convertToEndpoint, createOriginRequest, replyWithItinerary } from './itinerary-replies';
import { askQuestion } from './questions';
import { isOwnPlace, resolvePlace } from './resolve-place';
import type { Continuation, ReplyContext, VoiceReply } from './voice-reply';

function applySpokenOptions(
  options: TripOptions,
  { mode, stepFree, lessWalking }: SpokenTripOptions,
): TripOptions {
  return {
    ...options,
    ...(mode && { modes: listExclusiveModes(mode) }),
    ...(stepFree && { stepFree }),
    ...(lessWalking && { lessWalking }),
  };
}

/** Asks for the hour if `time` has none, or if it has passed. */
function resolveTripTime(
  context: ReplyContext,
  time: SpokenTime | undefined,
  continueWithTime: Continuation<TripTime>,
): ReturnType<typeof continueWithTime> {
  if (!time) return continueWithTime(context, { kind: 'now' });
  const { t, city, formatters } = context;
  const now = context.getNow();
  const instant = resolveSpokenTime(time, now, city.timeZone);
  const kind = time.isDeadline ? 'arriveBy' : 'departAt';
  if (instant && instant >= now)
    return continueWithTime(context, { kind, instant: instant.toISOString() });

  return askQuestion(
    {
      prompt: t(`voice.trip.timePrompt.${kind}`),
      options: [],
      resolveAnswer: async (nextContext, { transcripts: [transcript = ''] }) => {
        const answer = parseTimeAnswer(transcript, formatters.language);
        const { dayOffset, weekday, period, isDeadline } = time;
        const day = instant ? {} : { dayOffset, weekday, period };
        return (
          answer &&
          resolveTripTime(nextContext, { ...day, ...answer, isDeadline }, continueWithTime)
        );
      },
    },
    instant ? t('voice.trip.timePassed') : undefined,
  );
}

/** Resolves the destination, the time and the origin, with a question for each that is unclear. */
export function planTrip(
  context: ReplyContext,
  values: TripValues,
  continueWithTrip: Continuation<TripRequest> = replyWithItinerary,
): Promise<VoiceReply> {
  const continueWithPlace: Continuation<Place> = (placeContext, place) => {
    if (!isOwnPlace(context, place)) context.planningStore.addRecentPlace(place);
    return resolveTripTime(placeContext, values.time, (nextContext, time) => {
      const trip: TripRequest = {
        origin: 'currentLocation',
        destination: convertToEndpoint(place),
        time,
        options: applySpokenOptions(context.core.tripOptionsStore.getState(), values),
      };
      return values.origin
        ? resolvePlace(
            nextContext,
            createOriginRequest(nextContext, trip, continueWithTrip),
            values.origin,
          )
        : continueWithTrip(nextContext, trip);
    });
  };
  const prompt = context.t('planning.endpoints.destination.prompt');
  return resolvePlace(context, { prompt, continueWithPlace }, values.destination);
}

/** Plans the selected trip again with `options`, or asks for a destination if there is none. */
export function refineTrip(context: ReplyContext, options: SpokenTripOptions): Promise<VoiceReply> {
  const trip = context.planningStore.selectionStore.getState()?.trip;
  return trip
    ? replyWithItinerary(context, { ...trip, options: applySpokenOptions(trip.options, options) })
    : planTrip(context, { ...options, destination: null, origin: null });
}

/** Plans a trip that starts now, from the current location and with the stored options. */
export function planTripTo(context: ReplyContext, place: NamedPoint): Promise<VoiceReply> {
  return replyWithItinerary(context, {
    origin: 'currentLocation',
    destination: convertToEndpoint(place),
    time: { kind: 'now' },
    options: context.core.tripOptionsStore.getState(),
  });
}
