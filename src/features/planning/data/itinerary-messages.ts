import type { BikeLeg, BusLeg, Itinerary, Leg, WalkLeg } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';
import {
  type BoardingFact,
  formatVehicleLine,
  listBoardingFacts,
} from '@/core/transit/boarding-messages';

import { getItineraryTimes, getLegMinutes } from '../domain/itinerary-facts';
import type { TripEndpoint } from '@/core/transit/trip-request';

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

/** A rider who stays on board does not use the stop between the two legs, so it has no facts. */
export function listRideFacts(
  { t }: Formatters,
  leg: BusLeg,
  nextLeg: Leg | undefined,
): { boarding: BoardingFact[]; alighting: BoardingFact[] } {
  const { from, to, wheelchairAccess } = leg;
  const boarding = {
    platformCode: from.platformCode,
    pickupRequest: from.stopRequest,
    stopAccess: from.wheelchairAccess,
    vehicleAccess: wheelchairAccess,
  };
  const alighting = { dropOffRequest: to.stopRequest, stopAccess: to.wheelchairAccess };
  return {
    boarding: leg.staysOnBoard ? [] : listBoardingFacts(t, boarding),
    alighting:
      nextLeg?.mode === 'bus' && nextLeg.staysOnBoard ? [] : listBoardingFacts(t, alighting),
  };
}

function describeRideFacts(
  formatters: Formatters,
  leg: BusLeg,
  nextLeg: Leg | undefined,
): string[] {
  const { boarding, alighting } = listRideFacts(formatters, leg, nextLeg);
  return [
    { stop: leg.from.name, facts: boarding },
    { stop: leg.to.name, facts: alighting },
  ]
    .filter(({ facts }) => facts.length > 0)
    .map(({ stop, facts }) =>
      formatters.t('planning.spoken.stopFacts', {
        stop,
        facts: facts.map(({ text }) => text).join(', '),
      }),
    );
}

export function describeLeg(formatters: Formatters, leg: Leg): string {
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
        count: leg.stopCount,
        line: formatVehicleLine(t, leg.line),
        headsign: leg.headsign,
        time: formatClockTime(leg.start),
        source: t(leg.realtime ? 'transit.spoken.realtime' : 'transit.spoken.scheduled'),
      });
  }
}

/** Describes the whole itinerary in sentences, for the screen reader and the voice reply. */
export function describeItinerary(formatters: Formatters, itinerary: Itinerary): string {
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
      ...(leg.mode === 'bus' ? describeRideFacts(formatters, leg, itinerary.legs[index + 1]) : []),
    ]),
    itinerary.fare === 0
      ? t('planning.spoken.free')
      : t('planning.spoken.fare', { fare: formatSpokenMoney(itinerary.fare) }),
  ].join(' ');
}
