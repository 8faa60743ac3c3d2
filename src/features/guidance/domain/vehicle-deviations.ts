import {
  calculateDistanceMeters,
  createPolyline,
  type Point,
  type PolylineProjection,
  projectOntoPolyline,
  toCoordinate,
} from '@ochava/contract';

import type { LocationFix } from '@/core/device/location-service';

import { projectOntoEarliestPass } from './earliest-pass';
import { getCurrentLeg, getLeg, type GuidanceState, isOnBoard, isOnFoot } from './guidance-state';
import { getLegPolyline, type GuidedLeg, type OnwardStop } from './guided-leg';
import { hasVehicleSpeed } from './motion';
import { canBoard } from './progress';
import { MAX_ROUTE_OFFSET_M } from './route-matching';

/** A rider who moves at a vehicle's speed within this time after a ride is still on that vehicle. */
const ALIGHTING_TIMEOUT_MS = 150_000;
const PASSED_STOP_DISTANCE_M = 80;
/** The onward path joins the stops with straight lines, from which the streets deviate. */
const MAX_ONWARD_OFFSET_M = 100;
/** A vehicle that halts at the next stop must not appear to have left it because of GPS noise. */
const STOP_DEPARTURE_DISTANCE_M = 35;

function projectOntoOnwardPath(leg: GuidedLeg, point: Point): PolylineProjection {
  const path = createPolyline([leg.to, ...(leg.onwardStops ?? [])].map(toCoordinate));
  return projectOntoEarliestPass(path, point, { fromM: 0, toM: path.lengthM });
}

/** Sets the position `onwardM` beyond the end of the leg, and finds the first stop ahead of it. */
function moveOnward(state: GuidanceState, legIndex: number, onwardM: number): GuidanceState {
  const leg = getLeg(state, legIndex);
  const stops = leg.onwardStops ?? [];
  let stopM = 0;
  const index = stops.findIndex((stop, stopIndex) => {
    stopM += calculateDistanceMeters(stops[stopIndex - 1] ?? leg.to, stop);
    return stopM > onwardM - STOP_DEPARTURE_DISTANCE_M && stopM > PASSED_STOP_DISTANCE_M;
  });
  return {
    ...state,
    position: { legIndex, alongM: leg.lengthM + onwardM },
    onwardStopIndex: index === -1 ? stops.length : index,
  };
}

/** Returns the next stop after a passed stop, or undefined if it is unknown. */
export function getNextOnwardStop(state: GuidanceState): OnwardStop | undefined {
  return getCurrentLeg(state)?.onwardStops?.[state.onwardStopIndex];
}

function markStopPassed(state: GuidanceState, legIndex: number, fix: LocationFix): GuidanceState {
  const { alongM } = projectOntoOnwardPath(getLeg(state, legIndex), fix);
  return {
    ...moveOnward(state, legIndex, alongM),
    deviation: 'passedStop',
    alighting: null,
    pendingMatch: null,
    firstUnmatchedFixMs: null,
    isOffRoute: false,
    isFinalApproachEstimated: false,
  };
}

/** Follows the vehicle from stop to stop, until the rider is on foot and so off the route. */
export function followPassedStop(state: GuidanceState): GuidanceState {
  const { legIndex } = state.position;
  const leg = getLeg(state, legIndex);
  if (isOnFoot(state)) {
    const isLastLeg = legIndex === state.legs.length - 1;
    const position = isLastLeg
      ? { legIndex, alongM: leg.lengthM }
      : { legIndex: legIndex + 1, alongM: 0 };
    return { ...state, position, deviation: null, isOffRoute: true };
  }
  // The last fix of the track may be an outlier.
  const onwardM = Math.min(
    ...state.track.slice(-2).map((fix) => projectOntoOnwardPath(leg, fix).alongM),
  );
  return moveOnward(state, legIndex, Math.max(onwardM, state.position.alongM - leg.lengthM));
}

/** Returns true if the vehicle left its leg beyond the alighting stop, as after a signal loss. */
function isBeyondRide({ track, firstUnmatchedFixMs }: GuidanceState, leg: GuidedLeg): boolean {
  return track.slice(-2).every((fix) => {
    const { alongM, offsetM } = projectOntoOnwardPath(leg, fix);
    const isUnmatched = fix.timestampMs >= (firstUnmatchedFixMs ?? Infinity);
    return isUnmatched && alongM >= PASSED_STOP_DISTANCE_M && offsetM <= MAX_ONWARD_OFFSET_M;
  });
}

/** A change of vehicles is confirmed once the rider is where the previous vehicle does not go. */
function confirmTransfer(state: GuidanceState): GuidanceState {
  const previousRide = state.legs
    .slice(0, state.unconfirmedTransferLegIndex ?? 0)
    .findLast(({ mode }) => mode === 'bus');
  if (!previousRide?.onwardStops) return state;
  const isOffPreviousLine = state.track
    .slice(-2)
    .every((fix) => projectOntoOnwardPath(previousRide, fix).offsetM > MAX_ONWARD_OFFSET_M);
  return isOffPreviousLine ? { ...state, unconfirmedTransferLegIndex: null } : state;
}

/** Detects a vehicle that carries the rider past the alighting stop, or away from the route. */
export function detectVehicleDeviation(
  state: GuidanceState,
  fix: LocationFix,
  now: Date,
): GuidanceState {
  const leg = getCurrentLeg(state);
  const { alighting } = state;
  if (!leg || leg.mode === 'bike') return { ...state, alighting: null };

  if (!hasVehicleSpeed(state.track)) {
    const hasAlighted = alighting && fix.timestampMs - alighting.startFixMs > ALIGHTING_TIMEOUT_MS;
    const hasLeftVehicle = state.deviation === 'wrongVehicle' && isOnFoot(state);
    return {
      ...state,
      alighting: hasAlighted ? null : alighting,
      deviation: hasLeftVehicle ? null : state.deviation,
    };
  }
  if (isOnBoard(state))
    return isBeyondRide(state, leg)
      ? markStopPassed(state, state.position.legIndex, fix)
      : confirmTransfer(state);
  if (!alighting) return state.isOffRoute ? { ...state, deviation: 'wrongVehicle' } : state;

  const isOnNextRide = state.legs.some(
    (nextLeg, legIndex) =>
      legIndex > alighting.legIndex &&
      canBoard(state, legIndex, { fix, now }) &&
      state.track
        .slice(-2)
        .some(
          (point) =>
            projectOntoPolyline(getLegPolyline(nextLeg), point).offsetM <= MAX_ROUTE_OFFSET_M,
        ),
  );
  const distanceM = calculateDistanceMeters(fix, getLeg(state, alighting.legIndex).to);
  return isOnNextRide || distanceM < PASSED_STOP_DISTANCE_M
    ? state
    : markStopPassed(state, alighting.legIndex, fix);
}
