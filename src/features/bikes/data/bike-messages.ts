import { type BikeStation, estimateWalkingMinutes, type WalkSpeed } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

import type { MeasuredPath } from '../domain/measured-path';
import {
  getStationProblem,
  isStationStale,
  type StationResource,
} from '../domain/station-availability';

/** Maximum walking time to display. For a longer walk, the distance is displayed instead. */
const MAX_WALKING_MINUTES = 30;

export function isWalkable(distanceM: number, walkSpeed: WalkSpeed): boolean {
  return estimateWalkingMinutes(distanceM, walkSpeed) <= MAX_WALKING_MINUTES;
}

/** Returns a walking time or a distance, as in "4 min walk" or "5.2 km away". */
export function describeProximity(
  distanceM: number,
  formatters: Formatters,
  walkSpeed: WalkSpeed,
): string {
  const { t, formatDuration, formatDistance } = formatters;
  return isWalkable(distanceM, walkSpeed)
    ? t('common.walkTime', {
        duration: formatDuration(estimateWalkingMinutes(distanceM, walkSpeed)),
      })
    : t('bikes.distanceAway', { distance: formatDistance(distanceM) });
}

export function describeSpokenProximity(
  distanceM: number,
  formatters: Formatters,
  walkSpeed: WalkSpeed,
): string {
  const { t, formatSpokenDuration, formatSpokenDistance } = formatters;
  const duration = formatSpokenDuration(estimateWalkingMinutes(distanceM, walkSpeed));
  return isWalkable(distanceM, walkSpeed)
    ? t('common.spokenWalkTime', { duration })
    : t('bikes.distanceAway', { distance: formatSpokenDistance(distanceM) });
}

/** Returns a count with its unit, as in "7 bikes" or "1 free dock". */
export function describeCount(
  station: BikeStation,
  resource: StationResource,
  { t }: Formatters,
): string {
  return t(`bikes.station.${resource}`, { count: station[resource] });
}

/** Returns "Includes 2 electric bikes", or null if the feed counts none. */
export function describeElectricBikes(
  { electricBikes }: BikeStation,
  { t }: Formatters,
): string | null {
  return electricBikes ? t('bikes.station.electric', { count: electricBikes }) : null;
}

/** Returns "As of 8:05" if the station's counts are stale, otherwise null. */
export function describeStaleCounts(
  station: BikeStation,
  now: Date,
  { t, formatTimestamp }: Formatters,
): string | null {
  if (!isStationStale(station, now)) return null;
  return t('bikes.station.asOf', { time: formatTimestamp(station.updatedAt, now) });
}

/** Returns a message if the station is not renting or not accepting returns, otherwise null. */
export function describeClosure(station: BikeStation, { t }: Formatters): string | null {
  if (station.isRenting && station.isReturning) return null;
  const problem = getStationProblem(station, station.isRenting ? 'docks' : 'bikes');
  return problem && t(`bikes.station.problems.${problem}`);
}

export function getPathName(path: MeasuredPath, { t }: Formatters): string {
  return path.name ?? t('bikes.path.unnamed');
}

export function describePathDirection(path: MeasuredPath, { t }: Formatters): string {
  return path.isOneWay
    ? t('bikes.path.oneWay', { heading: t(`bikes.path.headings.${path.heading}`) })
    : t('bikes.path.twoWay');
}
