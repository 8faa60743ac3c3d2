import {
  estimateWalkingMinutes,
  isSignNumber,
  type ReplacementStop,
  type StopArrivals,
  type StopOrStation,
  type WalkSpeed,
} from '@ochava/contract';

import type { Formatters } from '../i18n/formatters';

const MAX_WALKING_DISTANCE_M = 2000;

/** Returns what tells a stop from its neighbours, as in ["Stop 4512", "Southwest corner"]. */
export function listStopDetails({ t }: Formatters, stop: StopOrStation): string[] {
  return [
    ...(stop.platforms ? [t('transit.station', { count: stop.platforms.length })] : []),
    ...(stop.platformCode ? [t('transit.platform', { code: stop.platformCode })] : []),
    ...(stop.isCodeInternal ? [] : [t('transit.stopCode', { code: stop.code })]),
    ...(stop.description ? [stop.description] : []),
  ];
}

/** Returns the number that a rider can look for, or null if the stop is temporary or has only an id. */
export function getReplacementSignCode({ code, stopId }: ReplacementStop): string | null {
  return code === stopId && !isSignNumber(stopId) ? null : code;
}

/** Returns "2 min walk", or the distance if it is too long to walk. */
export function formatProximity(
  { t, formatDuration, formatDistance }: Formatters,
  distanceM: number,
  walkSpeed: WalkSpeed,
): string {
  if (distanceM > MAX_WALKING_DISTANCE_M) return formatDistance(distanceM);
  return t('common.walkTime', {
    duration: formatDuration(estimateWalkingMinutes(distanceM, walkSpeed)),
  });
}

/** Returns the reason why a stop has no upcoming arrival to show. */
export function describeNoArrivals(
  { t }: Formatters,
  { arrivals, isDropOffOnly, boardingStop, isUnpublished }: StopArrivals,
): string {
  if (arrivals.length > 0) return t('arrivals.cacheExpiredMessage');
  if (!isDropOffOnly)
    return t(isUnpublished ? 'arrivals.unpublishedMessage' : 'arrivals.noArrivalsMessage');
  return boardingStop
    ? t('arrivals.dropOff.boardElsewhere', { name: boardingStop.name })
    : t('arrivals.dropOff.message');
}
