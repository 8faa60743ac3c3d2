import {
  calculateDistanceMeters,
  getExpectedTime,
  isObservationFresh,
  type Point,
  projectOntoPolyline,
} from '@ochava/contract';

import type { GuidanceUpdate } from './announcement';
import { type DisruptionFindings, hasDisruption, updateDisruptions } from './disruptions';
import {
  type Clock,
  getCurrentLeg,
  getDeviation,
  getLeg,
  getTravelledM,
  type GuidanceState,
  isBoardingPending,
  isOnBoard,
  isOnFoot,
} from './guidance-state';
import { getDepartureMs, getLegPolyline, type GuidedBusLeg, hasBoarded } from './guided-leg';
import { isMovingFast, MAX_VEHICLE_METERS_PER_SECOND } from './motion';
import { estimateLegStartMs } from './trip-estimate';

/** A departure counts as missed if the rider is not on board after this delay. */
export const MISSED_DEPARTURE_DELAY_MS = { realtime: 2 * 60_000, scheduled: 5 * 60_000 };
/** A vehicle can leave this much earlier, and a rider's arrival can be estimated this much too late. */
const DEPARTURE_TOLERANCE_MS = 2 * 60_000;
const VEHICLE_ARRIVING_NOTICE_MS = 60_000;
/** A position that is older than this does not show that the rider is still waiting. */
const MAX_POSITION_AGE_MS = 15_000;
const VEHICLE_POSITION_TOLERANCE_M = 150;

/** Returns how far `point` is from the leg's vehicle, or null without a fresh vehicle position. */
function getVehicleDistanceM(leg: GuidedBusLeg, point: Point, now: Date): number | null {
  const position = leg.vehiclePosition;
  if (!position || !isObservationFresh(position.observedAt, now)) return null;
  return calculateDistanceMeters(position, point);
}

export function isAtVehicle(leg: GuidedBusLeg, point: Point, now: Date): boolean {
  return (getVehicleDistanceM(leg, point, now) ?? Infinity) <= VEHICLE_POSITION_TOLERANCE_M;
}

/** Returns false if the departure time or the vehicle's position excludes the planned vehicle. */
export function canBePlannedVehicle(leg: GuidedBusLeg, point: Point, now: Date): boolean {
  const distanceM = getVehicleDistanceM(leg, point, now);
  if (distanceM === null || !leg.vehiclePosition)
    return now.getTime() >= getDepartureMs(leg) - DEPARTURE_TOLERANCE_MS;

  const ageSeconds = (now.getTime() - Date.parse(leg.vehiclePosition.observedAt)) / 1000;
  return distanceM <= VEHICLE_POSITION_TOLERANCE_M + ageSeconds * MAX_VEHICLE_METERS_PER_SECOND;
}

/** Returns true if the vehicle reports a position on the ride, well beyond the boarding stop. */
function isVehicleUnderway(leg: GuidedBusLeg, now: Date): boolean {
  const distanceM = getVehicleDistanceM(leg, leg.from, now) ?? 0;
  if (!leg.vehiclePosition || distanceM <= 2 * VEHICLE_POSITION_TOLERANCE_M) return false;
  const { offsetM } = projectOntoPolyline(getLegPolyline(leg), leg.vehiclePosition);
  return offsetM <= VEHICLE_POSITION_TOLERANCE_M / 3;
}

function hasDeparted(leg: GuidedBusLeg, now: Date): boolean {
  if (leg.boardingStopTime?.status === 'cancelled') return false;
  const overdueMs = now.getTime() - getDepartureMs(leg);
  const source = leg.boardingStopTime?.realtime ? 'realtime' : 'scheduled';
  return (
    overdueMs > MISSED_DEPARTURE_DELAY_MS[source] || (overdueMs > 0 && isVehicleUnderway(leg, now))
  );
}

/** Returns true unless a recent fix shows that the rider is not on the vehicle of the leg. */
function mayBeOnBoard(state: GuidanceState, legIndex: number, deviceNowMs: number): boolean {
  if (state.isLocationUncertain) return deviceNowMs - state.positionTimeMs > MAX_POSITION_AGE_MS;
  if (deviceNowMs - state.lastAccurateFixMs > MAX_POSITION_AGE_MS) return true;

  if (!isOnBoard(state) && isMovingFast(state.track)) return true;

  const { pendingMatch } = state;
  const isAlongRide =
    pendingMatch !== null &&
    pendingMatch.legIndex >= legIndex &&
    hasBoarded(getLeg(state, legIndex), pendingMatch.alongM);
  return isAlongRide && (state.deviation !== 'walkingSpeed' || !isOnFoot(state));
}

function inspectDeparture(
  state: GuidanceState,
  legIndex: number,
  { now, deviceNowMs }: Clock,
): DisruptionFindings {
  const leg = getLeg(state, legIndex);
  if (hasBoarded(leg, getTravelledM(state, legIndex)))
    return {
      missed: false,
      connectionAtRisk: false,
      cancelled: false,
      platformChanged: false,
      noBikes: false,
    };

  const isBehindDisruption = state.disruptions.some((known) => known.legIndex < legIndex);
  if (leg.mode !== 'bus' || leg.staysOnBoard || isBehindDisruption) return {};
  const deviation = getDeviation(state);
  if (deviation === 'passedStop' || deviation === 'wrongVehicle') return {};
  if (mayBeOnBoard(state, legIndex, deviceNowMs)) return {};

  const missed = hasDeparted(leg, now);
  const latenessMs = estimateLegStartMs(state, legIndex, now) - getDepartureMs(leg);
  const wasAtRisk = hasDisruption(state, { kind: 'connectionAtRisk', legIndex });
  const isLate = latenessMs > (wasAtRisk ? 0 : DEPARTURE_TOLERANCE_MS);
  return { missed, connectionAtRisk: !missed && isLate && legIndex > state.position.legIndex };
}

/** Reports the departures that the rider missed or will miss, and clears them after boarding. */
export function checkDepartures(state: GuidanceState, clock: Clock): GuidanceUpdate {
  return updateDisruptions(state, (legIndex) => inspectDeparture(state, legIndex, clock));
}

/**
 * Announces once per leg, before boarding, that the vehicle is predicted to arrive within a minute.
 */
export function checkArrivingVehicle(state: GuidanceState, now: Date): GuidanceUpdate {
  const leg = getCurrentLeg(state);
  const { legIndex } = state.position;
  if (leg?.mode !== 'bus' || leg.boardingStopTime?.status !== 'normal')
    return { state, announcements: [] };

  const { time, isRealtime } = getExpectedTime(leg.boardingStopTime, now);
  const remainingMs = time.getTime() - now.getTime();
  const shouldAnnounce =
    isRealtime &&
    remainingMs >= 0 &&
    remainingMs <= VEHICLE_ARRIVING_NOTICE_MS &&
    isBoardingPending(state, legIndex) &&
    state.arrivingVehicleLegIndex !== legIndex;
  if (!shouldAnnounce) return { state, announcements: [] };

  return {
    state: { ...state, arrivingVehicleLegIndex: legIndex },
    announcements: [{ kind: 'vehicleArriving', leg }],
  };
}
