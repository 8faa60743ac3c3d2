import {
  calculateTourCoverBounds,
  type Coordinate,
  createPolyline,
  listTourPlaceIndexes,
  type Point,
  type Step,
  toPoint,
  type Tour,
  type TourMode,
  type TourRoute,
} from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import { simplifyShape } from '../timetable/shape-geometry.ts';
import { getBearingAlong } from './line-locator.ts';
import { getManeuver } from './route-steps.ts';
import type { StreetGraph } from './street-graph.ts';
import type { StreetLocation } from './street-location.ts';
import { listStreetOutlines } from './street-outlines.ts';
import type { StreetRoute } from './street-route.ts';
import { StreetRouter } from './street-router.ts';

/** A traced path is routed through its corners; smaller deviations are errors of the trace. */
const TRACE_TOLERANCE_M = 20;

/** The fields of a tour that determine its route. */
export type TourPath = Pick<Tour, 'points' | 'pointNames' | 'pointTexts' | 'mode'>;

/** Appends `next`, whose departure becomes a turn, or no step if it continues on the same street. */
function joinSteps(previous: StreetRoute, next: StreetRoute): Step[] {
  const lastStep = previous.steps.at(-1);
  const [firstStep, ...laterSteps] = next.steps;
  if (!lastStep || !firstStep) return [...previous.steps, ...next.steps];

  const polyline = createPolyline(previous.geometry);
  const maneuver = getManeuver(getBearingAlong(polyline, polyline.lengthM), firstStep.bearing);
  const isContinuation =
    maneuver === 'straight' &&
    firstStep.streetName === lastStep.streetName &&
    firstStep.hasStairs === lastStep.hasStairs;
  const middleSteps = isContinuation
    ? [{ ...lastStep, distanceM: lastStep.distanceM + firstStep.distanceM }]
    : [lastStep, { ...firstStep, maneuver }];
  return [...previous.steps.slice(0, -1), ...middleSteps, ...laterSteps];
}

function joinRoutes(previous: StreetRoute, next: StreetRoute): StreetRoute {
  const distanceM = previous.distanceM + next.distanceM;
  const bikePathM =
    previous.bikePathRatio * previous.distanceM + next.bikePathRatio * next.distanceM;
  return {
    distanceM,
    durationS: previous.durationS + next.durationS,
    geometry: [...previous.geometry, ...next.geometry.slice(1)],
    steps: joinSteps(previous, next),
    bikePathRatio: distanceM > 0 ? Math.min(1, bikePathM / distanceM) : 0,
  };
}

/** Routes from the first to the last of `points`, along the street nearest to each one between. */
function findLeg(
  router: StreetRouter,
  points: readonly Point[],
  mode: TourMode,
): StreetRoute | null {
  const locations = points.map((point, index): StreetLocation | null => {
    const location = router.snapPoint(point, mode);
    const isPlace = index === 0 || index === points.length - 1;
    return location && !isPlace
      ? { ...location, point: location.streetPoint, offsetM: 0 }
      : location;
  });
  if (!locations.every((location) => location !== null)) return null;

  const routes = locations
    .slice(1)
    .map((to, index) => router.findRoute({ from: getItem(locations, index), to }));
  return routes.every((route) => route !== null) ? routes.reduce(joinRoutes) : null;
}

/** Five decimals are about a meter, and shorten the response by a third. */
function roundCoordinate([lat, lon]: Coordinate): Coordinate {
  return [Number(lat.toFixed(5)), Number(lon.toFixed(5))];
}

/** Returns undefined if a point is more than 500 m from every street that the mode may use. */
export function findTourRoute(graph: StreetGraph, tour: TourPath): TourRoute | undefined {
  const router = new StreetRouter(graph);
  const placeIndexes = listTourPlaceIndexes(tour);
  const legs = placeIndexes.slice(1).map((endIndex, legIndex) => {
    const points = tour.points.slice(getItem(placeIndexes, legIndex), endIndex + 1).map(toPoint);
    return findLeg(router, simplifyShape(points, TRACE_TOLERANCE_M), tour.mode ?? 'walk');
  });
  if (!legs.every((leg) => leg !== null)) return undefined;

  const coordinates = [...tour.points, ...legs.flatMap(({ geometry }) => geometry)];
  const streets = listStreetOutlines(graph, calculateTourCoverBounds(coordinates));
  return { legs, streets: streets.map((street) => street.map(roundCoordinate)) };
}
