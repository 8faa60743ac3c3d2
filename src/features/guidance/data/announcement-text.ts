import type { TFunction } from 'i18next';

import { getPlatformName } from '@/core/transit/service-change-messages';
import type { SpeechFormatters } from '@/features/alarms/data/alarm-messages';

import type { Announcement } from '../domain/announcement';
import { type Disruption, getLeg, type GuidanceState } from '../domain/guidance-state';
import type { GuidedBusLeg, GuidedLeg } from '../domain/guided-leg';
import { getDepartureCountdown } from '../domain/trip-estimate';

interface AnnouncementContext {
  readonly state: GuidanceState;
  readonly now: Date;
  readonly formatters: SpeechFormatters;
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

function listHeadingSentences({ steps: [firstStep] }: GuidedLeg, t: TFunction): string[] {
  if (!firstStep) return [];
  const compassPoints = t('guidance.compassPoints', { returnObjects: true });
  const direction =
    compassPoints[
      Math.round((firstStep.bearing / 360) * compassPoints.length) % compassPoints.length
    ];
  const street = firstStep.streetName;
  return [
    t(street ? 'guidance.spoken.headOnStreet' : 'guidance.spoken.head', { direction, street }),
  ];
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
    case 'depart': {
      const messageKey =
        leg.mode === 'bike' ? 'guidance.spoken.departBike' : 'guidance.spoken.departWalk';
      return [t(messageKey, values), ...listHeadingSentences(leg, t)];
    }
    case 'turn': {
      const { maneuver, streetName } = announcement.step;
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
    case 'boardNext':
      return [
        t(`guidance.spoken.${announcement.kind}`, values),
        ...listDepartureSentences(announcement.leg, context),
      ];
    case 'ride':
      return [t('guidance.spoken.ride', { ...values, count: announcement.stopCount })];
    case 'finalApproach': {
      const sentence = t('guidance.spoken.finalApproach', values);
      return announcement.isEstimated ? [sentence, t('guidance.spoken.estimated')] : [sentence];
    }
    default:
      return [t(`guidance.spoken.${announcement.kind}`, values)];
  }
}

function listSentences(announcement: Announcement, context: AnnouncementContext): string[] {
  const { t } = context.formatters;
  switch (announcement.kind) {
    case 'arrived':
      return [t('guidance.spoken.arrived', { target: context.state.destinationName })];
    case 'locationUncertain':
      return [`${t('guidance.locationUncertain')}.`];
    case 'offRoute':
      return [`${t('guidance.disruptions.offRoute')}.`, t('guidance.spoken.offerNewPlan')];
    case 'disruption':
      return [
        `${formatDisruption(announcement.disruption, context.state, t)}.`,
        t('guidance.spoken.offerNewPlan'),
      ];
    case 'backOnRoute':
    case 'estimateCorrection':
      return [t(`guidance.spoken.${announcement.kind}`)];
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
