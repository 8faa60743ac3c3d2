import { type Itinerary, selectNotices } from '@ochava/contract';
import { isBefore } from 'date-fns/isBefore';

import { getStopsQuery } from '@/core/api/city-queries';
import type { StopLookup } from '@/core/api/use-stop-lookup';
import { getPlanHref, type NamedPoint } from '@/core/navigation/hrefs';
import { describeNotices } from '@/core/transit/notice-messages';
import { getRideInterval, getRideSubject } from '@/core/transit/notice-subjects';
import { buildPlanRequest, type TripEndpoint, type TripRequest } from '@/core/transit/trip-request';
import { getGuidanceStartStatus, hasDeparted } from '@/features/guidance/domain/start-rule';
import {
  describeItinerary,
  formatFare,
  getEndpointName,
} from '@/features/planning/data/itinerary-messages';
import { getItineraryTimes } from '@/features/planning/domain/itinerary-facts';
import {
  findMissedArrival,
  listCatchableItineraries,
} from '@/features/planning/domain/trip-timing';

import {
  addOutdatedNotice,
  describeMissingLocation,
  findLocation,
  getLocalAnswerNotice,
  loadCachedData,
  loadServiceMessages,
} from './load-data';
import { joinSentences } from './questions';
import { askForPlace, type PlaceRequest } from './resolve-place';
import { formatSpokenTime } from './spoken-day';
import type { Continuation, ReplyAction, ReplyContext, ReplyRow, VoiceReply } from './voice-reply';

const ENDPOINT_NAMES = ['origin', 'destination'] as const;

async function describeItineraryNotices(
  context: ReplyContext,
  { legs }: Itinerary,
): Promise<string> {
  const rides = legs.filter((leg) => leg.mode === 'bus');
  if (rides.length === 0) return '';
  const messages = await loadServiceMessages(context);
  const notices = rides.flatMap((leg) =>
    selectNotices(messages.notices, getRideSubject(leg), getRideInterval(leg)),
  );
  return describeNotices(context.formatters, notices);
}

export function convertToEndpoint({ name, lat, lon }: NamedPoint): TripEndpoint {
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

export function createOriginRequest(
  { t }: ReplyContext,
  trip: TripRequest,
  continueWithTrip: Continuation<TripRequest>,
): PlaceRequest {
  return {
    prompt: t('planning.endpoints.origin.prompt'),
    continueWithPlace: (context, place) =>
      continueWithTrip(context, { ...trip, origin: convertToEndpoint(place) }),
  };
}

function describeServiceGap(
  { t, formatters, getNow }: ReplyContext,
  nextDepartureAt: string,
): string {
  const time = formatters.formatTimestamp(nextDepartureAt, getNow());
  return `${t('planning.noService.title')}. ${t('planning.noService.message', { time })}.`;
}

/** Clears the selection, so that "start guidance" cannot start an earlier trip. */
function replyWithoutItinerary(
  { planningStore }: ReplyContext,
  speech: string,
  { origin, destination }: TripRequest,
): VoiceReply {
  planningStore.selectionStore.setState(null, true);
  const href = getPlanHref({
    ...(origin !== 'currentLocation' && { origin }),
    ...(destination !== 'currentLocation' && { destination }),
  });
  return { speech, href };
}

/** States the time and the options that the plan used, so that the rider can check them. */
function describeRequest(
  context: ReplyContext,
  { destination, time, options }: TripRequest,
): string {
  const { t, formatters } = context;
  return joinSentences(
    t('voice.trip.introduction', { destination: getEndpointName(formatters, destination) }),
    time.kind !== 'now' &&
      t(`voice.trip.${time.kind}`, { time: formatSpokenTime(context, time.instant) }),
    options.stepFree && t('voice.trip.stepFree'),
  );
}

/** Explains why `itineraries`, which start from now, replace those that were planned for `deadline`. */
function describeMissedDeadline(
  { t, formatters, getNow }: ReplyContext,
  deadline: string,
  itineraries: readonly Itinerary[],
): string {
  const earliestArrival = findMissedArrival(deadline, itineraries);
  if (!earliestArrival) return t('voice.trip.deadlineMissed');
  const { formatTimestamp } = formatters;
  return joinSentences(
    `${t('planning.missedArrival.title', { time: formatTimestamp(deadline, getNow()) })}.`,
    t('planning.missedArrival.message', { time: formatTimestamp(earliestArrival, getNow()) }),
    t('voice.trip.startsNow'),
  );
}

function isWalk({ legs }: Itinerary): boolean {
  return legs.every(({ mode }) => mode === 'walk');
}

/** Explains why the first of `itineraries` is a walk although `trip` allows exactly one other mode. */
function describeWalkReason(
  { t }: ReplyContext,
  { options, time }: TripRequest,
  [itinerary, ...otherItineraries]: readonly [Itinerary, ...Itinerary[]],
): string | undefined {
  if (options.modes.length !== 1 || !isWalk(itinerary)) return undefined;
  const mode = options.modes.includes('bus') ? 'transit' : 'bike';
  const rides = otherItineraries.filter((other) => !isWalk(other));
  // The planner omits a ride that takes more effort than the walk, so a ride may still exist.
  if (rides.length === 0) return t(`voice.trip.walkReason.noBetterRide.${mode}`);

  const walkTimes = getItineraryTimes(itinerary);
  const isWalkFaster = rides
    .map(getItineraryTimes)
    .every(({ start, end }) =>
      time.kind === 'arriveBy' ? isBefore(start, walkTimes.start) : isBefore(walkTimes.end, end),
    );
  return t(`voice.trip.walkReason.${isWalkFaster ? 'faster' : 'rideExists'}.${mode}`);
}

interface ItineraryReplyOptions {
  /** Resolves to the last sentence, in place of the hint on how to continue. */
  readonly concludeReply?: (itinerary: Itinerary) => Promise<string>;
  /** The requested arrival time, if all of its itineraries have started. */
  readonly missedDeadline?: string;
}

interface PlanDetails
  extends Pick<ItineraryReplyOptions, 'concludeReply'>, Pick<VoiceReply, 'outdatedNotice'> {
  readonly trip: TripRequest;
  readonly serviceGap?: string;
  readonly walkReason?: string;
  readonly deadlineNotice?: string;
}

/** Reads the first itinerary and selects it, so that "start guidance" follows it. "More" reads the next. */
async function readItinerary(
  context: ReplyContext,
  [itinerary, ...otherItineraries]: readonly [Itinerary, ...Itinerary[]],
  details: PlanDetails,
): Promise<VoiceReply> {
  const { t, formatters, planningStore } = context;
  const { trip, serviceGap, walkReason, deadlineNotice, outdatedNotice, concludeReply } = details;
  planningStore.selectionStore.setState({ trip, itinerary });
  const hasRide = itinerary.legs.some(({ mode }) => mode === 'bus');
  const startStatus = getGuidanceStartStatus({ itinerary, guidance: null, now: context.getNow() });
  const stops = await loadCachedData(context, getStopsQuery);
  const findStop: StopLookup = (stopId) => stops.find(({ id }) => id === stopId);
  const hintKey = startStatus === 'tooEarly' ? 'howToRemind' : 'howToStart';
  const readMore: ReplyAction = (nextContext) => {
    const [nextItinerary, ...laterItineraries] = otherItineraries.filter(
      (other) => !hasDeparted(other, nextContext.getNow()),
    );
    return nextItinerary
      ? readItinerary(nextContext, [nextItinerary, ...laterItineraries], { trip, outdatedNotice })
      : { speech: t('voice.more.none') };
  };

  return addOutdatedNotice(details, {
    speech: joinSentences(
      deadlineNotice,
      describeRequest(context, trip),
      trip.origin !== 'currentLocation' && t('voice.trip.origin', { origin: trip.origin.name }),
      serviceGap ?? walkReason,
      describeItinerary(formatters, itinerary, { ...trip.options, findStop }),
      hasRide && outdatedNotice && t('voice.trip.scheduled'),
      await describeItineraryNotices(context, itinerary),
      (await concludeReply?.(itinerary)) ??
        joinSentences(
          t(`voice.trip.${hintKey}`),
          otherItineraries.length > 0 && t('voice.trip.howToHearNext'),
        ),
    ),
    caption:
      deadlineNotice ??
      (itinerary.hasCut ? t('planning.spoken.hasCut') : (serviceGap ?? walkReason)),
    rows: [createItineraryRow(context, itinerary, getEndpointName(formatters, trip.destination))],
    href: '/plan/itinerary',
    readMore,
  });
}

/** Plans `trip` and reads its best itinerary. */
export async function replyWithItinerary(
  context: ReplyContext,
  trip: TripRequest,
  options: ItineraryReplyOptions = {},
): Promise<VoiceReply> {
  const { concludeReply, missedDeadline } = options;
  const { t, core } = context;
  const needsLocation = ENDPOINT_NAMES.some((name) => trip[name] === 'currentLocation');
  const request = buildPlanRequest(trip, needsLocation ? await findLocation(context) : null);
  if (!request)
    return askForPlace(
      context,
      createOriginRequest(context, trip, (nextContext, nextTrip) =>
        replyWithItinerary(nextContext, nextTrip, options),
      ),
      describeMissingLocation(context),
    );

  const result = await core.transitApi.planTrip(request);
  if (result.isErr()) {
    const endpointName = ENDPOINT_NAMES.find(
      (name) => result.error.code === `${name}_outside_city`,
    );
    if (!endpointName) throw result.error;
    return replyWithoutItinerary(
      context,
      `${t(`planning.endpoints.${endpointName}.outsideCity`)}.`,
      trip,
    );
  }

  const { itineraries, nextDepartureAt, requiresSteps } = result.value;
  const serviceGap = nextDepartureAt ? describeServiceGap(context, nextDepartureAt) : undefined;
  const [itinerary, ...otherItineraries] =
    trip.time.kind === 'arriveBy'
      ? listCatchableItineraries(itineraries, context.getNow())
      : itineraries;
  if (!itinerary && itineraries.length > 0 && trip.time.kind === 'arriveBy') {
    const immediateTrip: TripRequest = { ...trip, time: { kind: 'now' } };
    return replyWithItinerary(context, immediateTrip, { missedDeadline: trip.time.instant });
  }
  if (!itinerary) {
    const noRoute = `${t('planning.noRoute.title')}. ${t('planning.noRoute.message')}`;
    const reason = requiresSteps ? t('voice.trip.noStepFreeTrip') : (serviceGap ?? noRoute);
    return replyWithoutItinerary(context, reason, trip);
  }

  return readItinerary(context, [itinerary, ...otherItineraries], {
    trip,
    serviceGap,
    walkReason: describeWalkReason(context, trip, [itinerary, ...otherItineraries]),
    concludeReply,
    deadlineNotice: missedDeadline && describeMissedDeadline(context, missedDeadline, itineraries),
    outdatedNotice: getLocalAnswerNotice(context, result.value),
  });
}
