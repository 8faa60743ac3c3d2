import {
  type Alert,
  type BikeLeg,
  type BikeStation,
  type BusLeg,
  canRentBike,
  canReturnBike,
  evaluateRide,
  evaluateStopVisit,
  isTemporaryStopServed,
  type Itinerary,
  type Leg,
  type Platform,
  type Stop,
} from '@ochava/contract';

import { DEPARTURE_TOLERANCE_MS, hasDeparted } from '@/features/guidance/domain/start-rule';

import { getItineraryTimes, isStationStatusRelevant } from './itinerary-facts';
import { findLegTrip, findVisit, type RideTrip } from './retime-itinerary';

/** What is known about the service now. A list that has not loaded is undefined. */
export interface ServiceStatus {
  readonly now: Date;
  readonly trips: readonly RideTrip[];
  readonly alerts: readonly Alert[] | undefined;
  readonly stops: readonly Stop[] | undefined;
  readonly stations: readonly BikeStation[] | undefined;
}

/** The reason why an itinerary can no longer be followed as it was planned. */
export type ItineraryChange =
  | {
      readonly kind:
        | 'cancelled'
        | 'unlisted'
        | 'cut'
        | 'missedConnection'
        | 'leaveTimePassed'
        | 'departed'
        | 'vehiclePassed';
      readonly leg: BusLeg;
    }
  | { readonly kind: 'stopClosed'; readonly leg: BusLeg; readonly name: string }
  | { readonly kind: 'platformChanged'; readonly leg: BusLeg; readonly platform: Platform }
  | {
      readonly kind: 'stationClosed' | 'noBikes' | 'noDocks';
      readonly leg: BikeLeg;
      readonly name: string;
    }
  | { readonly kind: 'expired'; readonly leg: null };

function isStopServed(leg: BusLeg, side: 'from' | 'to', status: ServiceStatus): boolean {
  const { alerts, stops, trips } = status;
  const stopId = side === 'from' ? leg.fromStopId : leg.toStopId;
  const time = new Date(side === 'from' ? leg.start : leg.end);
  const isRegularStop = stops?.some(({ id }) => id === stopId) ?? true;
  if (!isRegularStop && alerts) return isTemporaryStopServed(alerts, { ...leg, stopId, time });

  const visit = findVisit(trips, leg, side);
  const isSkipped = visit?.stopId === stopId && visit.status === 'skipped';
  return !isSkipped && !evaluateStopVisit(alerts ?? [], { ...leg, stopId, time }).closure;
}

function isRideCut(leg: BusLeg, alerts: readonly Alert[]): boolean {
  const { cut } = evaluateRide(alerts, {
    ...leg,
    stopIds: [leg.fromStopId, ...leg.intermediateStops.map(({ stopId }) => stopId), leg.toStopId],
    start: new Date(leg.start),
    end: new Date(leg.end),
  });
  return cut !== null;
}

function findRideChange(leg: BusLeg, status: ServiceStatus): ItineraryChange | null {
  const trip = findLegTrip(status.trips, leg);
  if (trip?.stopTimes === null) return { kind: 'unlisted', leg };
  const boardingVisit = findVisit(status.trips, leg, 'from');
  if (boardingVisit?.status === 'cancelled') return { kind: 'cancelled', leg };
  if (isRideCut(leg, status.alerts ?? [])) return { kind: 'cut', leg };

  const closedSide = (['from', 'to'] as const).find((side) => !isStopServed(leg, side, status));
  if (closedSide) return { kind: 'stopClosed', leg, name: leg[closedSide].name };

  const platformChange = boardingVisit?.platformChange;
  return platformChange?.from.stopId === leg.fromStopId
    ? { kind: 'platformChanged', leg, platform: platformChange.to }
    : null;
}

function findBikeChange(leg: BikeLeg, { stations, now }: ServiceStatus): ItineraryChange | null {
  if (!stations || leg.fromStationId === null || !isStationStatusRelevant(leg, now)) return null;
  const pickup = stations.find(({ id }) => id === leg.fromStationId);
  const dropOff = stations.find(({ id }) => id === leg.toStationId);
  if (!pickup?.isRenting) return { kind: 'stationClosed', leg, name: leg.from.name ?? '' };
  if (!canRentBike(pickup)) return { kind: 'noBikes', leg, name: pickup.name };
  if (!dropOff?.isReturning) return { kind: 'stationClosed', leg, name: leg.to.name ?? '' };
  return canReturnBike(dropOff) ? null : { kind: 'noDocks', leg, name: dropOff.name };
}

/** A trip lists only its remaining visits, so a vehicle beyond the stop has none there. */
function hasVehiclePassed(leg: BusLeg, trips: readonly RideTrip[]): boolean {
  const isTracked = findLegTrip(trips, leg)?.stopTimes?.some(({ realtime }) => realtime) ?? false;
  return isTracked && !findVisit(trips, leg, 'from');
}

export function findTimeChange(
  itinerary: Itinerary,
  status: Pick<ServiceStatus, 'now' | 'trips'>,
): ItineraryChange | null {
  const leg = itinerary.legs.find((item) => item.mode === 'bus');
  const isDeparted = hasDeparted(itinerary, status.now);
  if (!leg) return isDeparted ? { kind: 'expired', leg: null } : null;
  if (hasVehiclePassed(leg, status.trips)) return { kind: 'vehiclePassed', leg };
  if (isDeparted) return { kind: 'departed', leg };
  const { start } = getItineraryTimes(itinerary);
  const isLate = start.getTime() + DEPARTURE_TOLERANCE_MS < status.now.getTime();
  return isLate ? { kind: 'leaveTimePassed', leg } : null;
}

function findLegChange(
  leg: Leg,
  previousLeg: Leg | undefined,
  status: ServiceStatus,
): ItineraryChange | null {
  if (leg.mode === 'walk') return null;
  if (leg.mode === 'bike') return findBikeChange(leg, status);
  const isMissed =
    previousLeg && !leg.staysOnBoard && Date.parse(previousLeg.end) > Date.parse(leg.start);
  return findRideChange(leg, status) ?? (isMissed ? { kind: 'missedConnection', leg } : null);
}

/** Lists the changes of `itinerary`: at most one per leg, then the passing of its time. */
export function listItineraryChanges(
  itinerary: Itinerary,
  status: ServiceStatus,
): ItineraryChange[] {
  const { legs } = itinerary;
  return [
    ...legs.map((leg, index) => findLegChange(leg, legs[index - 1], status)),
    findTimeChange(itinerary, status),
  ].filter((change) => change !== null);
}

/** Returns true if a rider who is already under way can cause `change`, or be unaffected by it. */
export function isExpectedUnderWay({ kind }: ItineraryChange): boolean {
  return ['leaveTimePassed', 'departed', 'vehiclePassed', 'expired', 'noBikes'].includes(kind);
}

/** Returns false if following the itinerary leads to a stop, station or vehicle without service. */
export function canStartDespite(change: ItineraryChange): boolean {
  return isExpectedUnderWay(change) || ['cut', 'missedConnection', 'noDocks'].includes(change.kind);
}
