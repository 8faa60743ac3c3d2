import { type Itinerary, type Place, selectNotices } from '@ochava/contract';

import { getServiceMessagesQuery } from '@/core/api/city-queries';
import { getPlanHref } from '@/core/navigation/hrefs';
import { describeNotices } from '@/core/transit/notice-messages';
import { getRideInterval, getRideSubject } from '@/core/transit/notice-subjects';
import {
  describeItinerary,
  formatFare,
  getEndpointName,
} from '@/features/planning/data/itinerary-messages';
import { getItineraryTimes } from '@/features/planning/domain/itinerary-facts';
import { listExclusiveModes } from '@/core/settings/trip-options';
import { buildPlanRequest, type TripEndpoint, type TripRequest } from '@/core/transit/trip-request';

import type { TripValues } from '../../domain/voice-command';
import {
  addOutdatedNotice,
  describeMissingLocation,
  findLocation,
  getLocalAnswerNotice,
  loadCurrentData,
} from './load-data';
import { joinSentences } from './questions';
import { askForPlace, type PlaceRequest, resolvePlace } from './resolve-place';
import type { Continuation, ReplyContext, ReplyRow, VoiceReply } from './voice-reply';

const ENDPOINT_NAMES = ['origin', 'destination'] as const;

async function describeItineraryNotices(
  context: ReplyContext,
  { legs }: Itinerary,
): Promise<string> {
  const rides = legs.filter((leg) => leg.mode === 'bus');
  if (rides.length === 0) return '';
  const messages = await loadCurrentData(context, getServiceMessagesQuery).catch(() => null);
  const notices = rides.flatMap((leg) =>
    selectNotices(messages?.data.notices ?? [], getRideSubject(leg), getRideInterval(leg)),
  );
  return describeNotices(context.formatters, notices);
}

function convertToEndpoint({ name, lat, lon }: Place): TripEndpoint {
  return { name, lat, lon };
}

function createItineraryRow(
  { formatters }: ReplyContext,
  itinerary: Itinerary,
  destinationName: string,
): ReplyRow {
  const { formatClockTime, formatDuration } = formatters;
  const { start, end } = getItineraryTimes(itinerary);
  const timeRange = `${formatClockTime(start)} – ${formatClockTime(end)}`;
  return {
    topic: itinerary.legs.some(({ mode }) => mode === 'bike') ? 'bike' : 'trip',
    line: itinerary.legs.find((leg) => leg.mode === 'bus')?.line,
    title: destinationName,
    subtitle: `${timeRange} · ${formatFare(formatters, itinerary.fare)}`,
    value: formatDuration(itinerary.durationMin),
  };
}

function createOriginRequest({ t }: ReplyContext, trip: TripRequest): PlaceRequest {
  return {
    prompt: t('planning.endpoints.origin.prompt'),
    continueWithPlace: (context, place) =>
      replyWithItinerary(context, { ...trip, origin: convertToEndpoint(place) }),
  };
}

function describeServiceGap(
  { t, formatters, getNow }: ReplyContext,
  nextDepartureAt: string,
): string {
  const time = formatters.formatTimestamp(nextDepartureAt, getNow());
  return `${t('planning.noService.title')}. ${t('planning.noService.message', { time })}.`;
}

function replyWithoutItinerary(speech: string, { origin, destination }: TripRequest): VoiceReply {
  const href = getPlanHref({
    ...(origin !== 'currentLocation' && { origin }),
    ...(destination !== 'currentLocation' && { destination }),
  });
  return { speech, href };
}

/** Reads the best itinerary and selects it, so that "start guidance" follows it. */
export async function replyWithItinerary(
  context: ReplyContext,
  trip: TripRequest,
): Promise<VoiceReply> {
  const { t, formatters, core, planningStore } = context;
  const needsLocation = ENDPOINT_NAMES.some((name) => trip[name] === 'currentLocation');
  const request = buildPlanRequest(trip, needsLocation ? await findLocation(context) : null);
  if (!request)
    return askForPlace(
      context,
      createOriginRequest(context, trip),
      describeMissingLocation(context),
    );

  const result = await core.transitApi.planTrip(request);
  if (result.isErr()) {
    const endpointName = ENDPOINT_NAMES.find(
      (name) => result.error.code === `${name}_outside_city`,
    );
    if (!endpointName) throw result.error;
    return replyWithoutItinerary(`${t(`planning.endpoints.${endpointName}.outsideCity`)}.`, trip);
  }

  const { itineraries, nextDepartureAt } = result.value;
  const serviceGap = nextDepartureAt ? describeServiceGap(context, nextDepartureAt) : undefined;
  const [itinerary] = itineraries;
  if (!itinerary) {
    const noRoute = `${t('planning.noRoute.title')}. ${t('planning.noRoute.message')}`;
    return replyWithoutItinerary(serviceGap ?? noRoute, trip);
  }

  planningStore.selectionStore.setState({ trip, itinerary });
  const destination = getEndpointName(formatters, trip.destination);
  const outdatedNotice = getLocalAnswerNotice(context, result.value);
  return addOutdatedNotice(
    { outdatedNotice },
    {
      speech: joinSentences(
        t('voice.trip.introduction', { destination }),
        serviceGap,
        describeItinerary(formatters, itinerary),
        await describeItineraryNotices(context, itinerary),
        t('voice.trip.howToStart'),
      ),
      caption: itinerary.hasCut ? t('planning.spoken.hasCut') : serviceGap,
      rows: [createItineraryRow(context, itinerary, destination)],
      href: '/plan/itinerary',
    },
  );
}

export function planTrip(
  context: ReplyContext,
  { destination, origin, mode }: TripValues,
): Promise<VoiceReply> {
  const continueWithPlace: Continuation<Place> = (nextContext, place) => {
    nextContext.planningStore.addRecentPlace(place);
    const trip: TripRequest = {
      origin: 'currentLocation',
      destination: convertToEndpoint(place),
      time: { kind: 'now' },
      options: {
        ...nextContext.core.tripOptionsStore.getState(),
        ...(mode && { modes: listExclusiveModes(mode) }),
      },
    };
    return origin
      ? resolvePlace(nextContext, createOriginRequest(nextContext, trip), origin)
      : replyWithItinerary(nextContext, trip);
  };
  const prompt = context.t('planning.endpoints.destination.prompt');
  return resolvePlace(context, { prompt, continueWithPlace }, destination);
}
