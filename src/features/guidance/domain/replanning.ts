import {
  type Alert,
  type BikeStation,
  calculateDistanceMeters,
  type Itinerary,
  type PlanRequest,
  type Point,
} from '@ochava/contract';

import { createRouteState } from './advance-guidance';
import { findNearestFreeDock, getRiderPoint } from './bike-rental';
import { isRideBlocked } from './disruptions';
import {
  type Clock,
  type Disruption,
  getCurrentLeg,
  getDestination,
  getDeviation,
  getLeg,
  getTravelledM,
  type GuidanceState,
  isOnBoard,
  isOnFoot,
  type RouteOffer,
} from './guidance-state';
import {
  createGuidedLeg,
  getRemainingDurationMs,
  type GuidedBusLeg,
  type GuidedLeg,
} from './guided-leg';
import { extendRide, shortenRide } from './resize-ride';
import { getNextOnwardStop } from './vehicle-deviations';

const RETRY_INTERVAL_MS = { failed: 30_000, notFound: 180_000 };
/** An offer that begins farther than this from the rider is planned again. */
const MAX_OFFER_DISTANCE_M = 150;
const OFFER_DEPARTURE_TOLERANCE_MS = 60_000;

/**
 * Identifies the problem that needs another route. Returns null without one, and while a vehicle
 * with an unknown route carries the rider, because no origin can be planned from.
 */
export function getProblemKey(state: GuidanceState): string | null {
  const deviation = getDeviation(state);
  const { legIndex } = state.position;
  if (deviation === 'passedStop')
    return getNextOnwardStop(state) ? `passedStop ${legIndex} ${state.onwardStopIndex}` : null;
  if (deviation !== null && getCurrentLeg(state)?.mode !== 'bike' && !isOnFoot(state)) return null;
  if (deviation === 'wrongVehicle') return null;

  const disruption = state.disruptions.find(({ kind }) => kind !== 'platformChanged');
  if (disruption) return `${disruption.kind} ${disruption.legIndex} ${isOnBoard(state)}`;
  return deviation && `deviation ${legIndex}`;
}

/**
 * Returns true for a wrong turn on a street leg, which is rerouted without a question. A rider who
 * is off a station's pathway is at another station, and needs a whole new route.
 */
export function isWrongTurn(state: GuidanceState): boolean {
  const leg = getCurrentLeg(state);
  const isStreetLeg = leg?.mode === 'bike' || (leg?.mode === 'walk' && !leg.pathway);
  return isStreetLeg && getDeviation(state) === 'offRoute' && state.disruptions.length === 0;
}

/** An offer that keeps the rider on board expires at its stop, and any other where it begins. */
function isOfferExpired(state: GuidanceState, offer: RouteOffer, now: Date): boolean {
  const { position, firstNewLegIndex, legs } = offer;
  const firstRide = legs.slice(firstNewLegIndex).find(({ mode }) => mode === 'bus');
  if (firstRide && now.getTime() > Date.parse(firstRide.start) + OFFER_DEPARTURE_TOLERANCE_MS)
    return true;

  const leg = legs[position.legIndex];
  if (!leg || position.legIndex !== state.position.legIndex) return true;
  return position.legIndex < firstNewLegIndex
    ? state.position.alongM > leg.lengthM
    : state.track.length > 1 &&
        state.track
          .slice(-2)
          .every((fix) => calculateDistanceMeters(fix, leg.from) > MAX_OFFER_DISTANCE_M);
}

export function isReplanningDue(state: GuidanceState, { now, deviceNowMs }: Clock): boolean {
  const problemKey = getProblemKey(state);
  const { replanning } = state;
  if (problemKey === null) return false;
  if (replanning?.problemKey !== problemKey) return true;

  const elapsedMs = Math.abs(deviceNowMs - replanning.attemptMs);
  if (replanning.status === 'declined') return false;
  if (replanning.status !== 'offered') return elapsedMs >= RETRY_INTERVAL_MS[replanning.status];
  return (
    replanning.offer !== null &&
    elapsedMs >= RETRY_INTERVAL_MS.failed &&
    isOfferExpired(state, replanning.offer, now)
  );
}

/** Drops an offer whose problem has ended, for example because the rider boarded the next bus. */
export function discardObsoleteOffer(state: GuidanceState): GuidanceState {
  const isObsolete = state.replanning && state.replanning.problemKey !== getProblemKey(state);
  return isObsolete ? { ...state, replanning: null } : state;
}

export function listClosures({ disruptions }: GuidanceState): Disruption[] {
  return disruptions.filter(({ kind }) => kind === 'cut' || kind === 'stopClosed');
}

/** Returns false if `alerts` lack a closure of the trip, such as a stop that only realtime skips. */
export function areClosuresInAlerts(
  state: GuidanceState,
  alerts: readonly Alert[],
  now: Date,
): boolean {
  return listClosures(state).every(({ legIndex }) => {
    const leg = getLeg(state, legIndex);
    const travelledM = getTravelledM(state, legIndex);
    return leg.mode === 'bus' && isRideBlocked(leg, { travelledM, alerts, now });
  });
}

/** Returns the current ride up to the stop at which the rider should leave it; null if on foot. */
export function findExitRide(
  state: GuidanceState,
  alerts: readonly Alert[],
  now: Date,
): GuidedBusLeg | null {
  const leg = getCurrentLeg(state);
  if (leg?.mode !== 'bus' || !isOnBoard(state)) return null;
  if (state.deviation === 'passedStop') return extendRide(leg, state.onwardStopIndex);
  if (getDeviation(state) !== null) return null;

  const { legIndex, alongM: travelledM } = state.position;
  const isRideDisrupted = state.disruptions.some(
    (known) => known.legIndex === legIndex && known.kind !== 'timetableChanged',
  );
  if (!isRideDisrupted) return leg;
  const shorterRides = leg.stopDistancesM.flatMap((stopM, index) =>
    stopM > travelledM ? shortenRide(leg, index) : [],
  );
  const context = { travelledM, alerts, now };
  return shorterRides.findLast((ride) => !isRideBlocked(ride, context)) ?? shorterRides[0] ?? null;
}

/** Returns the dock for a rider on a public bike: the planned one, unless it is full. */
export function findReturnStation(
  state: GuidanceState,
  stations: readonly BikeStation[],
): (Point & { readonly id: string | null; readonly name: string | null }) | null {
  const leg = getCurrentLeg(state);
  if (leg?.mode !== 'bike') return null;
  const isFull = state.disruptions.some(
    ({ kind, legIndex }) => kind === 'noDocks' && legIndex === state.position.legIndex,
  );
  return isFull ? findNearestFreeDock(state, stations) : { ...leg.to, id: leg.toStationId };
}

export function createPlanRequest(
  state: GuidanceState,
  request: Partial<PlanRequest> & { readonly departAt: string },
): PlanRequest {
  const { origin = getRiderPoint(state), destination = getDestination(state) } = request;
  // A rider who chose a trip without a bike may be unable to ride one.
  const hasBikeLeg = state.legs.some(({ mode }) => mode === 'bike');
  const { modes = ['bus', 'bike'] } = state.planOptions;
  return {
    ...state.planOptions,
    modes: modes.filter((mode) => mode === 'bus' || hasBikeLeg),
    ...request,
    origin: { lat: origin.lat, lon: origin.lon },
    destination: { lat: destination.lat, lon: destination.lon },
  };
}

/** Estimates when the rider reaches the end of `leg`: the current ride, or a rerouted leg. */
export function estimateLegEnd(state: GuidanceState, leg: GuidedLeg, now: Date): string {
  const travelledM = leg.mode === 'bus' ? state.position.alongM : 0;
  return new Date(now.getTime() + getRemainingDurationMs(leg, travelledM)).toISOString();
}

function getEndMs({ legs }: Itinerary): number {
  return Date.parse(legs.at(-1)?.end ?? '');
}

/** Selects the earliest arrival that has no cut and uses no vehicle that the rider cannot take. */
export function selectItinerary(
  state: GuidanceState,
  itineraries: readonly Itinerary[],
): Itinerary | undefined {
  const lostTripIds = state.disruptions
    .filter(({ kind }) => kind === 'missed' || kind === 'cancelled')
    .map(({ legIndex }) => state.legs[legIndex]?.tripId);
  return itineraries
    .filter(({ hasCut }) => !hasCut)
    .filter(({ legs }) => !legs.some(({ tripId }) => tripId && lostTripIds.includes(tripId)))
    .sort((first, second) => getEndMs(first) - getEndMs(second))[0];
}

/** Joins the travelled legs, the leg that leads to the new `itinerary` if any, and its legs. */
export function createOffer(
  state: GuidanceState,
  leadingLeg: GuidedLeg | null,
  itinerary: Pick<Itinerary, 'id' | 'legs'>,
): RouteOffer {
  const { legIndex, alongM } = state.position;
  const keptLegs = [...state.legs.slice(0, legIndex), ...(leadingLeg ? [leadingLeg] : [])];
  const isOnKeptRide = leadingLeg?.mode === 'bus';
  return {
    itineraryId: itinerary.id,
    legs: [...keptLegs, ...itinerary.legs.map(createGuidedLeg)],
    position: { legIndex, alongM: isOnKeptRide ? alongM : 0 },
    firstNewLegIndex: isOnKeptRide ? legIndex + 1 : legIndex,
  };
}

/** Returns the state with `offer` as its route. A rider on board keeps the progress made since. */
export function applyOffer(
  state: GuidanceState,
  offer: RouteOffer,
  deviceNowMs: number,
): GuidanceState {
  const isOnKeptRide = offer.position.legIndex < offer.firstNewLegIndex;
  const position =
    isOnKeptRide && state.position.legIndex === offer.position.legIndex
      ? state.position
      : offer.position;
  return {
    ...state,
    ...createRouteState(offer.legs, position, deviceNowMs),
    itineraryId: offer.itineraryId,
  };
}
