import { calculateDistanceMeters, scaleWalkDurationS, toPoint } from '@ochava/contract';
import { getItem } from '@ochava/engine/common/get-item.ts';
import { err, ok, type Result } from 'neverthrow';

import type { AppCore } from '@/core/app-core';
import { findCurrentLocation } from '@/core/device/location-store';
import { planTourWay } from '@/features/guidance/data/tour-navigation';
import type { PlanOptions, TourPlace } from '@/features/guidance/domain/guidance-state';

import { buildTourItinerary } from '../domain/tour-itinerary';
import type { TranslatedTour } from '../domain/translated-tour';
import { getPlaceName } from './tour-messages';

/** A rider within this distance of a place is at it. */
const AT_PLACE_DISTANCE_M = 50;
/** A tour whose start is farther than this needs a trip to the start first. */
const MAX_START_DISTANCE_M = { walk: 2000, bike: 6000 };

/** Each value is also a message key under `tours.errors`. */
type TourError = 'noLocation' | 'tooFar' | 'noRouteToStart';

interface TourPlan {
  readonly places: TourPlace[];
  readonly planOptions: PlanOptions;
}

/** Lists the tour's places with the way to each. The first way is empty. */
function listPlaces(core: AppCore, { id, mode, places, route }: TranslatedTour): TourPlace[] {
  const { walkSpeed } = core.tripOptionsStore.getState();
  const legs = (route?.legs ?? []).map((leg) =>
    mode === 'walk' ? { ...leg, durationS: scaleWalkDurationS(leg.durationS, walkSpeed) } : leg,
  );
  return places.map((place, index) => ({
    name: getPlaceName(place, core.i18n),
    text: place.text,
    itinerary: buildTourItinerary(
      { id: `${id} ${index}`, mode, destination: place.coordinate, leg: legs[index - 1] },
      core.serverClock.getNow(),
    ),
  }));
}

/** Plans the guidance for `tour`, including the way from the rider to its first place. */
export async function planTour(
  core: AppCore,
  tour: TranslatedTour,
): Promise<Result<TourPlan, TourError>> {
  const { location: origin } = await findCurrentLocation(core);
  if (!origin) return err('noLocation');

  const planOptions: PlanOptions = {
    ...core.tripOptionsStore.getState(),
    modes: tour.mode === 'bike' ? ['ownBike'] : [],
  };
  const places = listPlaces(core, tour);
  const destination = toPoint(getItem(tour.places, 0).coordinate);
  const distanceM = calculateDistanceMeters(origin, destination);
  if (distanceM <= AT_PLACE_DISTANCE_M) return ok({ places, planOptions });
  if (distanceM > MAX_START_DISTANCE_M[tour.mode]) return err('tooFar');

  const itinerary = await planTourWay(core, { ...planOptions, origin, destination });
  if (!itinerary) return err('noRouteToStart');
  return ok({ places: [{ ...getItem(places, 0), itinerary }, ...places.slice(1)], planOptions });
}
