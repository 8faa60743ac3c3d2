import type { Itinerary, PlanRequest } from '@ochava/contract';

import type { AppCore } from '@/core/app-core';

import { getRiderPoint } from '../domain/bike-rental';
import { getFollowingPlace, skipPlace } from '../domain/continue-tour';
import type { GuidanceService } from './guidance-service';

/** Plans the way to a place of a tour. Resolves to undefined if there is none or planning fails. */
export async function planTourWay(
  { transitApi }: AppCore,
  request: PlanRequest,
): Promise<Itinerary | undefined> {
  const itineraries = await transitApi
    .planTrip(request)
    .map((response) => response.itineraries)
    .unwrapOr([]);
  // The planner offers only a walk for a very short ride.
  const ride = itineraries.find(({ legs }) => legs.some(({ mode }) => mode === 'bike'));
  return ride ?? itineraries[0];
}

/** Guides from the rider to the place after the current destination, or says that it cannot. */
export async function skipTourPlace(
  core: AppCore,
  { store, applyUpdate }: GuidanceService,
): Promise<void> {
  const initialState = store.getState().guidance;
  const place = initialState && getFollowingPlace(initialState);
  const destination = place?.itinerary.legs.at(-1)?.to;
  if (!initialState || !place || !destination) return;

  const itinerary = await planTourWay(core, {
    ...initialState.planOptions,
    origin: getRiderPoint(initialState),
    destination: { lat: destination.lat, lon: destination.lon },
  });
  // The rider may have arrived or ended the tour during the request.
  const state = store.getState().guidance;
  if (state?.itineraryId !== initialState.itineraryId) return;

  if (!itinerary) {
    const message = core.i18n.t('tours.noRouteToPlace', { name: place.name });
    return core.showToast({ kind: 'error', message });
  }
  const clock = { now: core.serverClock.getNow(), deviceNowMs: Date.now() };
  await applyUpdate(skipPlace(state, itinerary, clock));
}
