import {
  type Alert,
  type BikeStation,
  canRentBike,
  canReturnBike,
  evaluateRide,
  getExpectedTime,
  type TripResponse,
} from '@ochava/contract';

import type { GuidanceUpdate } from './announcement';
import {
  type Disruption,
  DISRUPTION_KINDS,
  getCurrentLeg,
  getLeg,
  getTravelledM,
  type GuidanceState,
  isBoardingPending,
} from './guidance-state';
import {
  countRemainingStops,
  getDepartureMs,
  getRemainingDurationMs,
  type GuidedBikeLeg,
  type GuidedBusLeg,
  type GuidedLeg,
  hasBoarded,
} from './guided-leg';

/** A departure counts as missed if no fix confirms boarding within this delay. */
const MISSED_REALTIME_DEPARTURE_DELAY_MS = 2 * 60_000;
const MISSED_SCHEDULED_DEPARTURE_DELAY_MS = 5 * 60_000;
const VEHICLE_ARRIVING_NOTICE_MS = 60_000;
/** Within this distance of a station, the rider may be the one who took its last bike or dock. */
const STATION_VICINITY_M = 60;

/** The result of one poll. A request that failed or was not needed is absent or null. */
export interface ServiceData {
  readonly trips: readonly TripResponse[];
  readonly alerts: readonly Alert[] | null;
  readonly stations: readonly BikeStation[] | null;
}

/**
 * Maps each disruption kind to whether it applies to a leg. Undefined keeps the previous result.
 */
type DisruptionFindings = Partial<Record<Disruption['kind'], boolean>>;

function hasDisruption(state: GuidanceState, { kind, legIndex }: Disruption): boolean {
  return state.disruptions.some((known) => known.kind === kind && known.legIndex === legIndex);
}

function updateDisruptions(
  state: GuidanceState,
  inspectLeg: (legIndex: number) => DisruptionFindings,
): GuidanceUpdate {
  const disruptions = state.legs.flatMap((_leg, legIndex) => {
    if (legIndex < state.position.legIndex) return [];
    const findings = inspectLeg(legIndex);
    return DISRUPTION_KINDS.map((kind) => ({ kind, legIndex })).filter(
      (disruption) => findings[disruption.kind] ?? hasDisruption(state, disruption),
    );
  });
  return {
    state: { ...state, disruptions },
    announcements: disruptions
      .filter((disruption) => !hasDisruption(state, disruption))
      .map((disruption) => ({ kind: 'disruption', disruption })),
  };
}

function findTrip(leg: GuidedBusLeg, { trips }: ServiceData): TripResponse | undefined {
  return trips.find((trip) => trip.tripId === leg.tripId && trip.serviceDate === leg.serviceDate);
}

function updateBoardingStopTime(leg: GuidedLeg, data: ServiceData): GuidedLeg {
  if (leg.mode !== 'bus') return leg;
  const boardingStopTime = findTrip(leg, data)?.stopTimes.find(
    ({ stopSequence }) => stopSequence === leg.from.stopSequence,
  );
  return boardingStopTime ? { ...leg, boardingStopTime } : leg;
}

/** Returns true if the remaining part of the ride has a cut that is not in `leg.alertIds`. */
function hasNewCut(
  leg: GuidedBusLeg,
  { travelledM, alerts, now }: { travelledM: number; alerts: readonly Alert[]; now: Date },
): boolean {
  const isOnBoard = hasBoarded(leg, travelledM);
  const startMs = isOnBoard ? now.getTime() : Math.max(now.getTime(), getDepartureMs(leg));
  const stopIds = [
    leg.fromStopId,
    ...leg.intermediateStops.map(({ stopId }) => stopId),
    leg.toStopId,
  ];
  const { cut } = evaluateRide(
    alerts.filter(({ id }) => !leg.alertIds.includes(id)),
    {
      lineId: leg.lineId,
      directionId: leg.directionId,
      stopIds: stopIds.slice(-countRemainingStops(leg, travelledM) - 1),
      start: new Date(startMs),
      end: new Date(startMs + getRemainingDurationMs(leg, travelledM)),
    },
  );
  return cut !== null;
}

/**
 * Compares `stopId` as well as `stopSequence`, because a temporary stop reuses the skipped stop's
 * sequence.
 */
function isAnyStopSkipped(leg: GuidedBusLeg, trip: TripResponse, isOnBoard: boolean): boolean {
  return trip.stopTimes.some(({ status, stopId, stopSequence }) => {
    const isBoardingStop = stopId === leg.fromStopId && stopSequence === leg.from.stopSequence;
    const isAlightingStop = stopId === leg.toStopId && stopSequence === leg.to.stopSequence;
    return status === 'skipped' && (isAlightingStop || (isBoardingStop && !isOnBoard));
  });
}

/** Returns true if the vehicle has moved to another platform since the itinerary was planned. */
function isBoardingStopChanged({ boardingStopTime, fromStopId }: GuidedBusLeg): boolean {
  return boardingStopTime?.platformChange?.from.stopId === fromStopId;
}

function inspectBikeLeg(
  leg: GuidedBikeLeg,
  { state, legIndex }: { state: GuidanceState; legIndex: number },
  { stations }: ServiceData,
): DisruptionFindings {
  const pickupStation = stations?.find(({ id }) => id === leg.fromStationId);
  const returnStation = stations?.find(({ id }) => id === leg.toStationId);
  const isNearReturnStation = leg.lengthM - getTravelledM(state, legIndex) <= STATION_VICINITY_M;
  return {
    noBikes:
      legIndex > state.position.legIndex ? pickupStation && !canRentBike(pickupStation) : undefined,
    noDocks: isNearReturnStation ? undefined : returnStation && !canReturnBike(returnStation),
  };
}

/** Applies a poll's result, and announces each disruption when it first appears. */
export function applyServiceData(
  state: GuidanceState,
  data: ServiceData,
  now: Date,
): GuidanceUpdate {
  const nextState = { ...state, legs: state.legs.map((leg) => updateBoardingStopTime(leg, data)) };

  return updateDisruptions(nextState, (legIndex) => {
    const leg = getLeg(nextState, legIndex);
    if (leg.mode === 'walk') return {};
    if (leg.mode === 'bike') return inspectBikeLeg(leg, { state: nextState, legIndex }, data);

    const travelledM = getTravelledM(nextState, legIndex);
    const isOnBoard = hasBoarded(leg, travelledM);
    const trip = findTrip(leg, data);
    return {
      cancelled: !isOnBoard && leg.boardingStopTime?.status === 'cancelled',
      cut: data.alerts ? hasNewCut(leg, { travelledM, alerts: data.alerts, now }) : undefined,
      platformChanged: !isOnBoard && isBoardingStopChanged(leg),
      stopClosed: trip && isAnyStopSkipped(leg, trip, isOnBoard),
    };
  });
}

function isDepartureOverdue(leg: GuidedBusLeg, now: Date): boolean {
  if (leg.boardingStopTime?.status === 'cancelled') return false;
  const delayMs = leg.boardingStopTime?.realtime
    ? MISSED_REALTIME_DEPARTURE_DELAY_MS
    : MISSED_SCHEDULED_DEPARTURE_DELAY_MS;
  return now.getTime() > getDepartureMs(leg) + delayMs;
}

/** Reports missed departures, and clears the disruptions that ended when the rider boarded. */
export function checkDepartures(state: GuidanceState, now: Date): GuidanceUpdate {
  return updateDisruptions(state, (legIndex) => {
    const leg = getLeg(state, legIndex);
    if (hasBoarded(leg, getTravelledM(state, legIndex))) {
      return { missed: false, cancelled: false, platformChanged: false, noBikes: false };
    }
    // Without a confirmed position, the rider may be on board already.
    const { pendingMatch } = state;
    const mayBeOnBoard =
      state.isLocationUncertain ||
      (pendingMatch !== null &&
        pendingMatch.legIndex >= legIndex &&
        hasBoarded(leg, pendingMatch.alongM));
    return leg.mode === 'bus' && !mayBeOnBoard ? { missed: isDepartureOverdue(leg, now) } : {};
  });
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
