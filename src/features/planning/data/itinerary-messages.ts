import type { BikeLeg, BusLeg, Itinerary, Leg, Stop, WalkLeg } from '@ochava/contract';

import type { StopLookup } from '@/core/api/use-stop-lookup';
import type { Formatters } from '@/core/i18n/formatters';
import {
  type BoardingFact,
  formatVehicleLine,
  listBoardingFacts,
} from '@/core/transit/boarding-messages';
import { countRideStops } from '@/core/transit/ride-stops';
import { listStopDetails } from '@/core/transit/stop-messages';
import type { TripEndpoint } from '@/core/transit/trip-request';

import { countClockMinutes, getItineraryTimes, getLegMinutes } from '../domain/itinerary-facts';

interface DescriptionOptions {
  readonly stepFree?: boolean;
  /** If set, each boarding stop is described with its number and description. */
  readonly findStop?: StopLookup;
}

interface RideOptions extends DescriptionOptions {
  readonly nextLeg: Leg | undefined;
}

export function getEndpointName({ t }: Formatters, endpoint: TripEndpoint): string {
  return endpoint === 'currentLocation' ? t('places.currentLocation') : endpoint.name;
}

export function formatFare({ t, formatMoney }: Formatters, fare: number): string {
  return fare === 0 ? t('planning.free') : formatMoney(fare);
}

export function formatBikePathShare({ t }: Formatters, { bikePathRatio }: BikeLeg): string {
  return t('planning.bikePathShare', { percent: Math.round(bikePathRatio * 100) });
}

/** Returns a phrase such as "Go to platform 2, by lift". */
export function formatPathway(
  { t }: Formatters,
  { kind, toPlatformCode, hasStairs, hasLift }: NonNullable<WalkLeg['pathway']>,
): string {
  return [
    toPlatformCode
      ? t('planning.pathways.toPlatform', { code: toPlatformCode })
      : t(`planning.pathways.${kind}`),
    hasStairs && t('planning.pathways.stairs'),
    hasLift && t('planning.pathways.lift'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns a stop's number and description. Its platform is one of the ride's facts. */
export function listSignDetails(formatters: Formatters, stop: Stop | undefined): string[] {
  return stop ? listStopDetails(formatters, { ...stop, platformCode: undefined }) : [];
}

/**
 * Returns "Arrive 9:52 · wait 6 min" for the stop at which a rider changes to the vehicle of
 * `legs[legIndex]`, or null if that leg is no such change.
 */
export function formatTransferWait(
  { t, formatClockTime, formatDuration }: Formatters,
  legs: readonly Leg[],
  legIndex: number,
): string | null {
  const leg = legs[legIndex];
  const previousLeg = legs[legIndex - 1];
  const isTransfer = legs.slice(0, legIndex).some(({ mode }) => mode !== 'walk');
  if (leg?.mode !== 'bus' || leg.staysOnBoard || !previousLeg || !isTransfer) return null;

  const waitMin = countClockMinutes(previousLeg.end, leg.start);
  const arrival = t('itinerary.arrival', { time: formatClockTime(previousLeg.end) });
  return waitMin > 0
    ? `${arrival} · ${t('itinerary.wait', { duration: formatDuration(waitMin) })}`
    : arrival;
}

/** A rider who stays on board does not use the stop between the two legs, so it has no facts. */
export function listRideFacts(
  { t }: Formatters,
  leg: BusLeg,
  { nextLeg, stepFree }: RideOptions,
): { boarding: BoardingFact[]; alighting: BoardingFact[] } {
  const { from, to, wheelchairAccess } = leg;
  const boarding = {
    platformCode: from.platformCode,
    pickupRequest: from.stopRequest,
    stopAccess: from.wheelchairAccess,
    vehicleAccess: wheelchairAccess ?? (stepFree ? ('unknown' as const) : undefined),
  };
  const alighting = { dropOffRequest: to.stopRequest, stopAccess: to.wheelchairAccess };
  return {
    boarding: leg.staysOnBoard ? [] : listBoardingFacts(t, boarding),
    alighting:
      nextLeg?.mode === 'bus' && nextLeg.staysOnBoard ? [] : listBoardingFacts(t, alighting),
  };
}

function describeRideFacts(formatters: Formatters, leg: BusLeg, options: RideOptions): string[] {
  const { boarding, alighting } = listRideFacts(formatters, leg, options);
  const boardingStop = leg.staysOnBoard ? undefined : options.findStop?.(leg.fromStopId);
  return [
    {
      stop: leg.from.name,
      facts: [...listSignDetails(formatters, boardingStop), ...boarding.map(({ text }) => text)],
    },
    { stop: leg.to.name, facts: alighting.map(({ text }) => text) },
  ]
    .filter(({ facts }) => facts.length > 0)
    .map(({ stop, facts }) =>
      formatters.t('planning.spoken.stopFacts', { stop, facts: facts.join(', ') }),
    );
}

/** Returns the sentences that follow a leg's description: its stairs, or that it is an extra trip. */
function listLegRemarks({ t }: Formatters, leg: Leg): string[] {
  if (leg.mode === 'bus') return leg.isAdded ? [`${t('alerts.addedTrip')}.`] : [];
  return leg.steps.some(({ hasStairs }) => hasStairs) ? [t('guidance.spoken.hasStairs')] : [];
}

function describeMovement(formatters: Formatters, leg: Leg): string {
  const { t, formatSpokenDuration, formatClockTime } = formatters;
  const values = {
    duration: formatSpokenDuration(getLegMinutes(leg)),
    from: leg.from.name,
    to: leg.to.name,
  };
  switch (leg.mode) {
    case 'walk':
      return leg.pathway
        ? `${formatPathway(formatters, leg.pathway)}, ${values.duration}.`
        : t('planning.spoken.walk', values);
    case 'bike':
      return t(leg.fromStationId === null ? 'planning.spoken.ownBike' : 'planning.spoken.bike', {
        ...values,
        bikePathShare: formatBikePathShare(formatters, leg),
      });
    case 'bus':
      return t(leg.staysOnBoard ? 'planning.spoken.staysOnBoard' : 'planning.spoken.bus', {
        ...values,
        count: countRideStops(leg),
        line: formatVehicleLine(t, leg.line),
        headsign: leg.headsign,
        time: formatClockTime(leg.start),
        source: t(leg.realtime ? 'transit.spoken.realtime' : 'transit.spoken.scheduled'),
      });
  }
}

export function describeLeg(formatters: Formatters, leg: Leg): string {
  return [describeMovement(formatters, leg), ...listLegRemarks(formatters, leg)].join(' ');
}

/** Describes the whole itinerary in sentences, for the screen reader and the voice reply. */
export function describeItinerary(
  formatters: Formatters,
  itinerary: Itinerary,
  options: DescriptionOptions = {},
): string {
  const { t, formatSpokenDuration, formatSpokenMoney, formatClockTime } = formatters;
  const { start, end } = getItineraryTimes(itinerary);
  return [
    ...(itinerary.hasCut ? [t('planning.spoken.hasCut')] : []),
    t('planning.spoken.summary', {
      duration: formatSpokenDuration(itinerary.durationMin),
      start: formatClockTime(start),
      end: formatClockTime(end),
    }),
    ...itinerary.legs.flatMap((leg, index) => [
      describeLeg(formatters, leg),
      ...(leg.mode === 'bus'
        ? describeRideFacts(formatters, leg, { ...options, nextLeg: itinerary.legs[index + 1] })
        : []),
    ]),
    itinerary.fare === 0
      ? t('planning.spoken.free')
      : t('planning.spoken.fare', { fare: formatSpokenMoney(itinerary.fare) }),
  ].join(' ');
}
