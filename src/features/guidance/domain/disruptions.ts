import {
  type Alert,
  type BikeStation,
  canRentBike,
  canReturnBike,
  evaluateRide,
  evaluateStopVisit,
  isTemporaryStopServed,
  type StopTime,
  type TripResponse,
} from '@ochava/contract';

import type { GuidanceUpdate } from './announcement';
import { checkBikeRentalTime } from './bike-rental';
import {
  type Disruption,
  DISRUPTION_KINDS,
  getLeg,
  getTravelledM,
  type GuidanceState,
} from './guidance-state';
import {
  getDepartureMs,
  getRemainingDurationMs,
  type GuidedBikeLeg,
  type GuidedBusLeg,
  type GuidedLeg,
  hasBoarded,
} from './guided-leg';

/** Within this distance of a station, the rider may be the one who took its last bike or dock. */
const STATION_VICINITY_M = 60;

/** The result of one poll. A request that failed or was not needed is absent or null. */
export interface ServiceData {
  readonly trips: readonly TripResponse[];
  readonly alerts: readonly Alert[] | null;
  /** The last known alerts, if `alerts` is null. They can report a closure, but cannot end one. */
  readonly cachedAlerts?: readonly Alert[];
  readonly stations: readonly BikeStation[] | null;
}

/**
 * Maps each disruption kind to whether it applies to a leg. Undefined keeps the previous result.
 */
export type DisruptionFindings = Partial<Record<Disruption['kind'], boolean>>;

export function hasDisruption(state: GuidanceState, { kind, legIndex }: Disruption): boolean {
  return state.disruptions.some((known) => known.kind === kind && known.legIndex === legIndex);
}

export function updateDisruptions(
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
  return trips.find(
    (trip) =>
      trip.tripId === leg.tripId &&
      trip.serviceDate === leg.serviceDate &&
      trip.lineId === leg.lineId,
  );
}

/** A visit that moved to another platform still counts for the planned one. */
export function isVisitAtStop(visit: StopTime, stopId: string): boolean {
  return visit.stopId === stopId || visit.platformChange?.from.stopId === stopId;
}

function applyTrip(leg: GuidedLeg, data: ServiceData): GuidedLeg {
  const trip = leg.mode === 'bus' && findTrip(leg, data);
  if (!trip) return leg;
  const boardingStopTime = trip.stopTimes.find(
    (visit) => isVisitAtStop(visit, leg.fromStopId) && visit.stopSequence === leg.from.stopSequence,
  );
  return {
    ...leg,
    boardingStopTime: boardingStopTime ?? leg.boardingStopTime,
    vehiclePosition: trip.vehiclePosition,
  };
}

interface RideContext {
  readonly travelledM: number;
  readonly alerts: readonly Alert[];
  readonly now: Date;
}

function estimateRemainingPeriod(
  leg: GuidedBusLeg,
  { travelledM, now }: RideContext,
): { start: Date; end: Date } {
  const isOnBoard = hasBoarded(leg, travelledM);
  const startMs = isOnBoard ? now.getTime() : Math.max(now.getTime(), getDepartureMs(leg));
  return {
    start: new Date(startMs),
    end: new Date(startMs + getRemainingDurationMs(leg, travelledM)),
  };
}

/** Evaluates the alerts for the part of the ride from the last stop behind `travelledM`. */
function isRemainingRideCut(leg: GuidedBusLeg, context: RideContext): boolean {
  const { travelledM, alerts } = context;
  const stopIds = [
    leg.fromStopId,
    ...leg.intermediateStops.map(({ stopId }) => stopId),
    leg.toStopId,
  ];
  const { cut } = evaluateRide(alerts, {
    lineId: leg.lineId,
    directionId: leg.directionId,
    stopIds: stopIds.slice(leg.stopDistancesM.filter((stopM) => stopM < travelledM).length),
    ...estimateRemainingPeriod(leg, context),
  });
  return cut !== null;
}

/** Returns true if an alert closes the alighting stop or, before boarding, the boarding stop. */
function isRideStopClosed(leg: GuidedBusLeg, context: RideContext): boolean {
  const { start, end } = estimateRemainingPeriod(leg, context);
  const isStopClosed = (stopId: string, time: Date): boolean =>
    Boolean(evaluateStopVisit(context.alerts, { ...leg, stopId, time }).closure);
  return (
    isStopClosed(leg.toStopId, end) ||
    (!hasBoarded(leg, context.travelledM) && isStopClosed(leg.fromStopId, start))
  );
}

export function isRideBlocked(leg: GuidedBusLeg, context: RideContext): boolean {
  return isRemainingRideCut(leg, context) || isRideStopClosed(leg, context);
}

/** A temporary stop has the sequence number of the closed stop that it replaces. */
function isStopUnserved(leg: GuidedBusLeg, side: 'from' | 'to', data: ServiceData): boolean {
  const stopId = side === 'from' ? leg.fromStopId : leg.toStopId;
  const visit = findTrip(leg, data)?.stopTimes.find(
    ({ stopSequence }) => stopSequence === leg[side].stopSequence,
  );
  if (!visit) return false;
  if (isVisitAtStop(visit, stopId)) return visit.status === 'skipped';
  if (!data.alerts) return visit.status !== 'skipped';
  return !isTemporaryStopServed(data.alerts, { ...leg, stopId, time: new Date(visit.arrivalTime) });
}

function isAnyStopSkipped(leg: GuidedBusLeg, data: ServiceData, isOnBoard: boolean): boolean {
  return isStopUnserved(leg, 'to', data) || (!isOnBoard && isStopUnserved(leg, 'from', data));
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
  const nextState = { ...state, legs: state.legs.map((leg) => applyTrip(leg, data)) };

  const update = updateDisruptions(nextState, (legIndex) => {
    const leg = getLeg(nextState, legIndex);
    if (leg.mode === 'walk') return {};
    if (leg.mode === 'bike') return inspectBikeLeg(leg, { state: nextState, legIndex }, data);

    const travelledM = getTravelledM(nextState, legIndex);
    const isOnBoard = hasBoarded(leg, travelledM);
    const trip = findTrip(leg, data);
    const context = { travelledM, alerts: data.alerts ?? data.cachedAlerts ?? [], now };
    const isCut = isRemainingRideCut(leg, context);
    return {
      cancelled: !isOnBoard && leg.boardingStopTime?.status === 'cancelled',
      platformChanged: !isOnBoard && isBoardingStopChanged(leg),
      cut: data.alerts ? isCut : isCut || undefined,
      stopClosed: trip
        ? isAnyStopSkipped(leg, data, isOnBoard)
        : isRideStopClosed(leg, context) || undefined,
    };
  });
  const bikeUpdate = checkBikeRentalTime(update.state, data.stations, now);
  return { ...bikeUpdate, announcements: [...update.announcements, ...bikeUpdate.announcements] };
}
