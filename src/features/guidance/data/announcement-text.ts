import type { TFunction } from 'i18next';

import { listBoardingFacts } from '@/core/transit/boarding-messages';
import { getPlatformName } from '@/core/transit/service-change-messages';

import type { Announcement } from '../domain/announcement';
import {
  type Deviation,
  type Disruption,
  getLeg,
  type GuidanceState,
  isOnBoard,
} from '../domain/guidance-state';
import {
  getPathway,
  type GuidedBusLeg,
  type GuidedLeg,
  type GuidedStreetLeg,
  hasStairs,
  isPublicBikeLeg,
} from '../domain/guided-leg';
import { getDepartureCountdown } from '../domain/trip-estimate';
import { getNextOnwardStop } from '../domain/vehicle-deviations';
import { listOfferSentences, type OfferFormatters } from './offer-text';
import { formatAlightingStop, formatCompassPoint, listBoardingStopDetails } from './stop-text';

interface AnnouncementContext {
  readonly state: GuidanceState;
  readonly now: Date;
  readonly formatters: OfferFormatters;
}

export function getLegTargetName(leg: GuidedLeg, state: GuidanceState): string {
  return leg.to.name ?? state.destinationName;
}

export function getLineValues(leg: GuidedBusLeg): { line: string; headsign: string } {
  return { line: leg.line.shortName, headsign: leg.headsign };
}

export function formatDisruption(
  { kind, legIndex }: Disruption,
  state: GuidanceState,
  t: TFunction,
): string {
  const leg = getLeg(state, legIndex);
  return t(`guidance.disruptions.${kind}`, {
    ...(leg.mode === 'bus' && {
      ...getLineValues(leg),
      vehicle: t(`transit.vehicles.${leg.line.vehicleType}`),
      platform:
        leg.boardingStopTime?.platformChange &&
        getPlatformName(t, leg.boardingStopTime.platformChange.to),
    }),
    from: leg.from.name,
    to: leg.to.name,
  });
}

function listStreetStartSentences(
  leg: GuidedStreetLeg,
  values: Record<string, unknown>,
  t: TFunction,
): string[] {
  const stairs = hasStairs(leg) ? [t('guidance.spoken.hasStairs')] : [];
  const pathway = getPathway(leg);
  if (pathway) {
    const { kind, toPlatformCode: code } = pathway;
    const platform = code ? [t('guidance.spoken.toPlatform', { code })] : [];
    return [t(`guidance.spoken.pathway.${kind}`, values), ...platform, ...stairs];
  }

  const bikeKey = isPublicBikeLeg(leg) && leg.from.name ? 'departBike' : 'departOwnBike';
  const [firstStep] = leg.steps;
  const street = firstStep?.streetName;
  const heading =
    firstStep &&
    t(street ? 'guidance.spoken.headOnStreet' : 'guidance.spoken.head', {
      direction: formatCompassPoint(firstStep.bearing, t),
      street,
    });
  return [
    t(`guidance.spoken.${leg.mode === 'bike' ? bikeKey : 'departWalk'}`, values),
    ...(heading ? [heading] : []),
    ...stairs,
  ];
}

/** Returns the heading, title and detail of a deviation; spoken in this order, they are sentences. */
export function formatDeviation(
  deviation: Deviation,
  leg: GuidedLeg,
  state: GuidanceState,
  t: TFunction,
): { heading: string; title: string; detail: string } {
  const ride = state.legs.slice(state.position.legIndex).find(({ mode }) => mode === 'bus');
  const key = deviation === 'offRoute' && leg.mode === 'bus' ? 'offLine' : deviation;
  const values = { line: ride?.line?.shortName, target: getLegTargetName(leg, state) };
  const nextStopName = deviation === 'passedStop' ? getNextOnwardStop(state)?.name : undefined;
  return {
    heading: t(`guidance.deviations.${key}.heading`, values),
    title: t(`guidance.deviations.${key}.title`, values),
    detail: nextStopName ?? '',
  };
}

function listDepartureSentences(
  leg: GuidedBusLeg,
  { now, formatters }: AnnouncementContext,
): string[] {
  const { t, formatSpokenDuration } = formatters;
  const { minutes, isRealtime } = getDepartureCountdown(leg, now);
  if (minutes === null) return [];

  const source = t(isRealtime ? 'transit.spoken.realtime' : 'transit.spoken.scheduled');
  const messageKey = minutes > 0 ? 'guidance.spoken.departureIn' : 'guidance.spoken.departureNow';
  return [t(messageKey, { duration: formatSpokenDuration(minutes), source })];
}

/** Turns "Get off here." into "If you are on line 120, get off here." for an unconfirmed ride. */
function addCondition(
  { leg, isConditional }: { readonly leg: GuidedBusLeg; readonly isConditional: boolean },
  sentence: string,
  t: TFunction,
): string {
  if (!isConditional) return sentence;
  const instruction = sentence.charAt(0).toLowerCase() + sentence.slice(1);
  return t('guidance.spoken.ifOnBoard', { ...getLineValues(leg), instruction });
}

function listRequestSentences(...facts: Parameters<typeof listBoardingFacts>): string[] {
  return listBoardingFacts(...facts).map(({ text }) => `${text}.`);
}

function listLegSentences(
  announcement: Extract<Announcement, { leg: GuidedLeg }>,
  context: AnnouncementContext,
): string[] {
  const { t, formatSpokenDistance } = context.formatters;
  const { leg } = announcement;
  const values = {
    ...(leg.mode === 'bus' && getLineValues(leg)),
    origin: leg.from.name,
    target: getLegTargetName(leg, context.state),
    distance: formatSpokenDistance(
      'distanceM' in announcement ? announcement.distanceM : leg.lengthM,
    ),
  };

  switch (announcement.kind) {
    case 'depart':
      return listStreetStartSentences(announcement.leg, values, t);
    case 'proceed':
      return getPathway(leg)
        ? listStreetStartSentences(announcement.leg, values, t)
        : [t('guidance.spoken.proceed', values)];
    case 'deviation': {
      const { heading, title, detail } = formatDeviation(
        announcement.deviation,
        leg,
        context.state,
        t,
      );
      return [`${heading}.`, detail ? `${title}: ${detail}.` : `${title}.`];
    }
    case 'turn': {
      const { maneuver, streetName, hasStairs: isStairs } = announcement.step;
      if (isStairs) {
        const stairsKey = maneuver === 'straight' ? 'stairs' : 'turnOntoStairs';
        return [
          t(`guidance.spoken.${stairsKey}`, {
            ...values,
            maneuver: t(`guidance.maneuvers.${maneuver}`),
          }),
        ];
      }
      const messageKey = streetName ? 'guidance.spoken.turnOntoStreet' : 'guidance.spoken.turn';
      return [
        t(messageKey, {
          ...values,
          maneuver: t(`guidance.maneuvers.${maneuver}`),
          street: streetName,
        }),
      ];
    }
    case 'board':
    case 'boardNext': {
      const origin = [leg.from.name, ...listBoardingStopDetails(announcement.leg, t)].join(', ');
      return [
        t(`guidance.spoken.${announcement.kind}`, { ...values, origin }),
        ...listDepartureSentences(announcement.leg, context),
        ...listRequestSentences(t, { pickupRequest: announcement.leg.from.stopRequest }),
      ];
    }
    case 'stayOnBoard': {
      const nextLeg = getLeg(context.state, context.state.position.legIndex + 1);
      return [
        t('guidance.spoken.stayOnBoard', {
          ...values,
          line: nextLeg.line?.shortName,
          headsign: nextLeg.headsign,
        }),
      ];
    }
    case 'ride':
      return [
        addCondition(
          announcement,
          t('guidance.spoken.ride', { ...values, count: announcement.stopCount }),
          t,
        ),
      ];
    case 'finalApproach': {
      const { precedingStopName: preceding, isEstimated } = announcement;
      const messageKey = preceding ? 'finalApproachAfterStop' : 'finalApproach';
      const target = formatAlightingStop(announcement.leg, t);
      const sentence = addCondition(
        announcement,
        t(`guidance.spoken.${messageKey}`, { target, preceding }),
        t,
      );
      return [
        sentence,
        ...(isEstimated ? [t('guidance.spoken.estimated')] : []),
        ...listRequestSentences(t, { dropOffRequest: announcement.leg.to.stopRequest }),
      ];
    }
    case 'alight':
      return [addCondition(announcement, t('guidance.spoken.alight', values), t)];
    default:
      return [t(`guidance.spoken.${announcement.kind}`, values)];
  }
}

function listReplanningSentences({ state, now, formatters }: AnnouncementContext): string[] {
  const { offer, status } = state.replanning ?? {};
  if (offer) return listOfferSentences(state, offer, now, formatters);
  return status === 'failed' || status === 'notFound'
    ? [formatters.t(`guidance.offer.${status}`)]
    : [];
}

function listSentences(announcement: Announcement, context: AnnouncementContext): string[] {
  const { t, formatSpokenDistance, formatSpokenDuration } = context.formatters;
  switch (announcement.kind) {
    case 'start':
    case 'arrived':
    case 'rerouted':
    case 'backOnRoute':
      return [t(`guidance.spoken.${announcement.kind}`, { target: context.state.destinationName })];
    case 'tourPlace':
      return [
        t('guidance.spoken.arrived', { target: announcement.place.name }),
        announcement.place.text,
        announcement.isLast ? t('tours.spokenEnd') : '',
      ].filter(Boolean);
    case 'estimateCorrection':
      return [
        t(
          `guidance.spoken.${isOnBoard(context.state) ? 'estimateCorrection' : 'estimateWithdrawn'}`,
        ),
      ];
    case 'locationUncertain':
      return [`${t('guidance.locationUncertain')}.`];
    case 'disruption':
      return [`${formatDisruption(announcement.disruption, context.state, t)}.`];
    case 'nextStop':
      return [t('guidance.spoken.nextStop', { stop: announcement.stopName })];
    case 'replanning':
      return listReplanningSentences(context);
    case 'bikeTimeEnding': {
      const { remainingMinutes, station } = announcement;
      return [
        remainingMinutes > 0
          ? t('guidance.bike.timeEnding', { duration: formatSpokenDuration(remainingMinutes) })
          : t('guidance.bike.timeEnded'),
        station
          ? t('guidance.bike.nearestDock', {
              station: station.name,
              distance: formatSpokenDistance(station.distanceM),
            })
          : t('guidance.bike.dockUnknown'),
      ];
    }
    default:
      return listLegSentences(announcement, context);
  }
}

/** Joins the sentences of all announcements into the text of one utterance. */
export function formatAnnouncements(
  announcements: readonly Announcement[],
  context: AnnouncementContext,
): string {
  return announcements.flatMap((announcement) => listSentences(announcement, context)).join(' ');
}
