import { calculateDistanceMeters, type IntermediateStop, type Leg } from '@ochava/contract';

/** Consecutive stops within this distance count as one, because feeds list some corners twice. */
const SAME_STOP_DISTANCE_M = 30;

type RideStops = Pick<Leg, 'from' | 'to' | 'intermediateStops'>;

/** Returns whether the intermediate stop at `index` is apart from the boarding stop and the next stop. */
export function isDistinctStop({ from, to, intermediateStops }: RideStops, index: number): boolean {
  const stop = intermediateStops[index] ?? to;
  const neighbors = [intermediateStops[index + 1] ?? to, ...(index === 0 ? [from] : [])];
  return neighbors.every((other) => calculateDistanceMeters(stop, other) > SAME_STOP_DISTANCE_M);
}

export function listDistinctStops(ride: RideStops): IntermediateStop[] {
  return ride.intermediateStops.filter((_, index) => isDistinctStop(ride, index));
}

/** Counts the stops that a rider sees after boarding, including the alighting stop. */
export function countRideStops(ride: RideStops): number {
  return listDistinctStops(ride).length + 1;
}
