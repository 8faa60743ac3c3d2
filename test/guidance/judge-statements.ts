import { calculateDistanceMeters } from '@ochava/contract';

import type { Announcement } from '@/features/guidance/domain/announcement';
import {
  getDestination,
  getLeg,
  type GuidanceState,
} from '@/features/guidance/domain/guidance-state';
import { countRemainingStops } from '@/features/guidance/domain/guided-leg';

import type { TruePosition } from '../../dev/riders/movement';
import type { TraceSample } from './gps-trace';

/** A statement is true if it held at some time within this delay before it was spoken. */
export const STATEMENT_DELAY_SECONDS = 20;
const AT_STOP_DISTANCE_M = 80;
const MAX_WALKING_METERS_PER_SECOND = 2;

const VEHICLE_ACTIVITIES: readonly TruePosition['activity'][] = [
  'onPlannedLine',
  'ridingPastStop',
  'ridingAway',
];

function isDeviationTrue(deviation: string, { activity, meanSpeed }: TraceSample) {
  if (deviation === 'passedStop') return activity === 'ridingPastStop';
  if (deviation === 'wrongVehicle') return ['ridingAway', 'ridingPastStop'].includes(activity);
  if (deviation === 'walkingSpeed') return meanSpeed <= MAX_WALKING_METERS_PER_SECOND;
  return ['ridingAway', 'ridingPastStop', 'walkingAway'].includes(activity);
}

/**
 * Returns whether `announcement` describes the rider at `sample`. A statement that names its
 * condition ("If you are on board") or says nothing about the rider is true.
 */
export function isStatementTrue(
  announcement: Announcement,
  state: GuidanceState,
  sample: TraceSample,
): boolean {
  const isInVehicle = VEHICLE_ACTIVITIES.includes(sample.activity);
  const isOnLeg = (leg: unknown) =>
    sample.activity === 'onPlannedLine' && state.legs[sample.legIndex] === leg;

  switch (announcement.kind) {
    case 'ride': {
      const trueCount = countRemainingStops(announcement.leg, sample.alongM);
      if (!isOnLeg(announcement.leg)) return announcement.isConditional;
      return Math.abs(trueCount - announcement.stopCount) <= 1;
    }
    case 'finalApproach':
      return announcement.isConditional || isOnLeg(announcement.leg);
    case 'alight': {
      const distanceM = calculateDistanceMeters(sample.point, announcement.leg.to);
      return announcement.isConditional || (isInVehicle && distanceM <= AT_STOP_DISTANCE_M);
    }
    case 'arrived': {
      const distanceM = calculateDistanceMeters(sample.point, getDestination(state));
      const isRidingOn = isInVehicle && sample.legIndex < state.legs.length - 1;
      return !isRidingOn && distanceM <= AT_STOP_DISTANCE_M;
    }
    case 'deviation':
      return isDeviationTrue(announcement.deviation, sample);
    case 'disruption': {
      const { kind, legIndex } = announcement.disruption;
      const leg = getLeg(state, legIndex);
      return kind !== 'missed' || (!isOnLeg(leg) && sample.timeMs > Date.parse(leg.start));
    }
    default:
      return true;
  }
}

/** Returns the disruption, the deviation or the kind of the announcement. */
export function getTopic(announcement: Announcement): string {
  if (announcement.kind === 'disruption') return announcement.disruption.kind;
  return announcement.kind === 'deviation' ? announcement.deviation : announcement.kind;
}
