import { calculateDistanceMeters, type Point } from '@ochava/contract';

import type { LocationFix } from '@/core/device/location-service';
import {
  type Alarm,
  type AlarmOptions,
  createProximityAlarm,
  type GuidanceAlarmRole,
} from '@/features/alarms/domain/alarm';
import { isInsideAlarmRadius } from '@/features/alarms/domain/alarm-triggers';

import {
  getDestination,
  getLeg,
  type GuidanceState,
  isBoardingPending,
  isContinuedByNextLeg,
} from './guidance-state';
import { getRouteInstruction } from './instruction';

function findTargetLegIndex(
  state: GuidanceState,
  role: GuidanceAlarmRole,
  minLegIndex: number,
): number {
  return state.legs.findIndex((leg, legIndex) => {
    if (legIndex < Math.max(minLegIndex, state.position.legIndex)) return false;
    if (role === 'destination') return legIndex === state.legs.length - 1;
    if (leg.mode !== 'bus') return false;
    return role === 'boarding'
      ? isBoardingPending(state, legIndex) && !leg.staysOnBoard
      : !isContinuedByNextLeg(state, legIndex);
  });
}

function getAlarmTarget(
  state: GuidanceState,
  role: GuidanceAlarmRole,
  legIndex: number,
): Point & { readonly id: string; readonly name: string } {
  if (role === 'destination') return { ...getDestination(state), id: 'destination' };

  const leg = getLeg(state, legIndex);
  if (leg.mode !== 'bus') {
    throw new RangeError(
      `role ${role} requires a bus leg, but leg ${legIndex} has mode ${leg.mode}`,
    );
  }
  return role === 'boarding'
    ? { ...leg.from, id: leg.fromStopId }
    : { ...leg.to, id: leg.toStopId };
}

export function hasAlarmTarget(state: GuidanceState, role: GuidanceAlarmRole): boolean {
  return findTargetLegIndex(state, role, 0) !== -1;
}

/** Creates the alarm for the next target of `role`. Returns null if the remaining trip has none. */
export function createGuidanceAlarm(
  state: GuidanceState,
  role: GuidanceAlarmRole,
  { minLegIndex = 0, ...options }: AlarmOptions & { readonly minLegIndex?: number },
): Alarm | null {
  const legIndex = findTargetLegIndex(state, role, minLegIndex);
  if (legIndex === -1) return null;

  const target = getAlarmTarget(state, role, legIndex);
  const alarm = createProximityAlarm(
    role === 'destination' ? 'destination' : 'stop',
    target,
    options,
  );
  return { ...alarm, id: `${role}:${alarm.id}`, guidance: { role, legIndex } };
}

/**
 * Creates the alighting alarm, and the destination alarm unless the origin is inside its radius.
 */
export function createDefaultGuidanceAlarms(state: GuidanceState, options: AlarmOptions): Alarm[] {
  const tripDistanceM = calculateDistanceMeters(getLeg(state, 0).from, getDestination(state));
  const roles: GuidanceAlarmRole[] =
    tripDistanceM > options.radiusM ? ['alighting', 'destination'] : ['alighting'];
  return roles.flatMap((role) => createGuidanceAlarm(state, role, options) ?? []);
}

/**
 * Creates an alarm with the role of `endedAlarm` for the next bus leg, so the role survives a
 * transfer.
 */
export function createSuccessorAlarm(
  state: GuidanceState,
  endedAlarm: Alarm,
  now: Date,
): Alarm | null {
  if (!endedAlarm.guidance) return null;
  const { role, legIndex } = endedAlarm.guidance;
  return createGuidanceAlarm(state, role, {
    radiusM: endedAlarm.radiusM,
    now,
    minLegIndex: legIndex + 1,
  });
}

/** Returns true if the position is beyond the alarm's target. */
export function isAlarmObsolete(state: GuidanceState, { guidance }: Alarm): boolean {
  return (
    guidance !== null &&
    findTargetLegIndex(state, guidance.role, guidance.legIndex) !== guidance.legIndex
  );
}

/**
 * Applies the radius only on the final approach, because a route can pass near the stop earlier.
 */
export function isAlightingAlarmDue(
  state: GuidanceState,
  alarm: Alarm,
  fix: LocationFix | null,
): boolean {
  const { legIndex, alongM } = state.position;
  const alarmLegIndex = alarm.guidance?.legIndex ?? legIndex;
  if (legIndex !== alarmLegIndex)
    return state.alighting?.legIndex === alarmLegIndex && isInsideAlarmRadius(alarm, fix);
  if (state.deviation === 'passedStop') return false;
  if (state.isFinalApproachEstimated) return true;
  if (isBoardingPending(state, legIndex)) return false;
  if (getLeg(state, legIndex).lengthM - alongM <= alarm.radiusM) return true;

  // On an unplanned detour, the position along the route does not advance.
  const canApplyRadius = state.isOffRoute || getRouteInstruction(state).kind === 'finalApproach';
  return canApplyRadius && isInsideAlarmRadius(alarm, fix);
}
