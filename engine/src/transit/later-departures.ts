import type { TransitNetwork } from './network.ts';
import { getAlightingStop, getBoardingStop, getBoardingTime, type Ride } from './ride.ts';
import type { Route } from './route.ts';

function canRideToStop(route: Route, boardingPosition: number, stop: number): boolean {
  for (let position = boardingPosition + 1; position < route.stopCount; position++) {
    if (route.isCutBefore(position)) return false;
    if (route.getStop(position) === stop && route.canAlight(position)) return true;
  }
  return false;
}

/**
 * Returns the next `maxCount` departure times of the line of `ride` that connect the same two stops
 * without a cut.
 */
export function findLaterDepartures(
  network: TransitNetwork,
  ride: Ride,
  { maxCount, isStepFree }: { readonly maxCount: number; readonly isStepFree: boolean },
): number[] {
  const stop = getBoardingStop(ride);
  const times = new Set<number>();
  for (let call = network.getCallStart(stop); call < network.getCallEnd(stop); call++) {
    const route = network.getRoute(network.getCallRouteIndex(call));
    const position = network.getCallPosition(call);
    if (route.lineIndex !== ride.route.lineIndex || !route.canBoard(position)) continue;
    if (isStepFree && route.isInaccessible) continue;
    if (!canRideToStop(route, position, getAlightingStop(ride))) continue;

    const firstIndex = route.findEarliestTrip(position, getBoardingTime(ride) + 1);
    for (const trip of route.trips.slice(firstIndex, firstIndex + maxCount)) {
      times.add(trip.getDepartureTime(position));
    }
  }
  return [...times].sort((left, right) => left - right).slice(0, maxCount);
}
