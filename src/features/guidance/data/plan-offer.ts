import type { Alert, Itinerary, PlanRequest } from '@ochava/contract';
import { errAsync, okAsync } from 'neverthrow';

import type { ApiResult, TransitApi } from '@/core/api/transit-api';

import { getCurrentLeg, type GuidanceState, type RouteOffer } from '../domain/guidance-state';
import { createGuidedLeg, type GuidedBikeLeg, type GuidedLeg } from '../domain/guided-leg';
import {
  areClosuresInAlerts,
  createOffer,
  createPlanRequest,
  estimateLegEnd,
  findExitRide,
  findReturnStation,
  isWrongTurn,
  listClosures,
  selectItinerary,
} from '../domain/replanning';

interface ReplanningContext {
  readonly transitApi: Pick<TransitApi, 'planTrip' | 'getAlerts' | 'getBikeStations'>;
  readonly state: GuidanceState;
  readonly now: Date;
  readonly cachedAlerts: readonly Alert[];
}

function planItineraries(
  { transitApi, state, now }: ReplanningContext,
  request: Partial<PlanRequest>,
): ApiResult<Itinerary[]> {
  return transitApi
    .planTrip(createPlanRequest(state, { departAt: now.toISOString(), ...request }))
    .map(({ itineraries }) => itineraries);
}

/** Plans a walk or a ride on the bike that the rider holds, from the rider to the end of `leg`. */
function rerouteLeg(context: ReplanningContext, leg: GuidedLeg): ApiResult<GuidedLeg | null> {
  const modes: PlanRequest['modes'] = leg.mode === 'bike' ? ['ownBike'] : [];
  return planItineraries(context, { destination: leg.to, modes }).map((itineraries) => {
    const route = itineraries.flatMap(({ legs }) => legs).find(({ mode }) => mode === leg.mode);
    if (!route || leg.mode === 'bus') return null;
    const { start, end, geometry, distanceM, steps } = route;
    const from = { lat: route.from.lat, lon: route.from.lon, name: null, stopSequence: null };
    return createGuidedLeg({ ...leg, from, start, end, geometry, distanceM, steps });
  });
}

function planWrongTurn(context: ReplanningContext, leg: GuidedLeg): ApiResult<RouteOffer | null> {
  const { state } = context;
  const { legIndex } = state.position;
  return rerouteLeg(context, leg).map(
    (route) =>
      route && {
        itineraryId: state.itineraryId,
        legs: state.legs.map((oldLeg, index) => (index === legIndex ? route : oldLeg)),
        position: { legIndex, alongM: 0 },
        firstNewLegIndex: legIndex,
      },
  );
}

/** Plans from the end of `leadingLeg` or, without one, from the rider to the destination. */
function planRemainder(
  context: ReplanningContext,
  leadingLeg: GuidedLeg | null,
  request: Partial<PlanRequest> = {},
): ApiResult<RouteOffer | null> {
  const { state, now } = context;
  const start = leadingLeg && {
    origin: leadingLeg.to,
    departAt: estimateLegEnd(state, leadingLeg, now),
  };
  return planItineraries(context, { ...start, ...request }).map((itineraries) => {
    const itinerary = selectItinerary(state, itineraries);
    return itinerary ? createOffer(state, leadingLeg, itinerary) : null;
  });
}

/** The rider must return the bike before anything else, so the route leads to a dock first. */
function planFromPublicBike(
  context: ReplanningContext,
  leg: GuidedBikeLeg,
): ApiResult<RouteOffer | null> {
  return context.transitApi.getBikeStations().andThen((stations) => {
    const station = findReturnStation(context.state, stations);
    if (!station) return okAsync(null);
    const { id, name, lat, lon } = station;
    const rideToStation = { ...leg, toStationId: id, to: { name, lat, lon, stopSequence: null } };
    const modes = (context.state.planOptions.modes ?? ['bus']).filter((mode) => mode === 'bus');
    return rerouteLeg(context, rideToStation).andThen((ride) =>
      ride ? planRemainder(context, ride, { modes }) : okAsync(null),
    );
  });
}

/**
 * The offline planner avoids only what the cached alerts hold, so they replace the server's only
 * if they hold every closure of the trip.
 */
function loadClosureAlerts(context: ReplanningContext): ApiResult<readonly Alert[]> {
  const { transitApi, state, now, cachedAlerts } = context;
  if (listClosures(state).length === 0) return okAsync(cachedAlerts);
  return transitApi
    .getAlerts()
    .map(({ alerts }) => alerts)
    .orElse((error) =>
      areClosuresInAlerts(state, cachedAlerts, now) ? okAsync(cachedAlerts) : errAsync(error),
    );
}

/** Plans the best route for the trip's current problem. The value is null if there is none. */
export function planOffer(context: ReplanningContext): ApiResult<RouteOffer | null> {
  const { state, now } = context;
  const leg = getCurrentLeg(state);
  if (!leg) return okAsync(null);
  if (isWrongTurn(state)) return planWrongTurn(context, leg);
  if (leg.mode === 'bike' && leg.toStationId !== null) return planFromPublicBike(context, leg);

  return loadClosureAlerts(context).andThen((alerts) =>
    planRemainder(context, findExitRide(state, alerts, now)),
  );
}
