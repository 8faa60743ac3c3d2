import { type BusLeg, createPolyline, slicePolyline, toCoordinate } from '@ochava/contract';

import {
  createGuidedLeg,
  getLegDurationMs,
  getLegPolyline,
  type GuidedBusLeg,
  type OnwardStop,
} from './guided-leg';

/** Ends `leg` at `stop`, keeping its mean speed. */
function replaceRideEnd(
  leg: GuidedBusLeg,
  stop: OnwardStop,
  { geometry, intermediateStops }: Pick<BusLeg, 'geometry' | 'intermediateStops'>,
): GuidedBusLeg {
  const distanceM = createPolyline(geometry).lengthM;
  const endMs = Date.parse(leg.start) + (getLegDurationMs(leg) * distanceM) / leg.lengthM;
  const stopCount = intermediateStops.length + 1;
  const { name, lat, lon } = stop;
  const ride: BusLeg = {
    ...leg,
    to: { name, lat, lon, stopSequence: leg.to.stopSequence + stopCount - leg.stopCount },
    toStopId: stop.stopId,
    end: new Date(endMs).toISOString(),
    geometry,
    distanceM,
    intermediateStops,
    stopCount,
  };
  const { lengthM, stopDistancesM } = createGuidedLeg(ride);
  return { ...leg, ...ride, lengthM, stopDistancesM, alightingSign: null, onwardStops: null };
}

/** Returns the ride up to the intermediate stop `stopIndex`. */
export function shortenRide(leg: GuidedBusLeg, stopIndex: number): GuidedBusLeg {
  const stop = leg.intermediateStops[stopIndex];
  if (!stop) throw new RangeError(`stopIndex ${stopIndex} is not an index of intermediateStops`);
  const range = { fromM: 0, toM: leg.stopDistancesM[stopIndex] ?? 0 };
  return replaceRideEnd(leg, stop, {
    geometry: slicePolyline(getLegPolyline(leg), range),
    intermediateStops: leg.intermediateStops.slice(0, stopIndex),
  });
}

/** Returns the ride continued to the onward stop `stopIndex`. */
export function extendRide(leg: GuidedBusLeg, stopIndex: number): GuidedBusLeg {
  const stops = leg.onwardStops?.slice(0, stopIndex + 1) ?? [];
  const stop = stops[stopIndex];
  if (!stop) throw new RangeError(`stopIndex ${stopIndex} is not an index of onwardStops`);
  const { name, lat, lon } = leg.to;
  const passedStops = [{ stopId: leg.toStopId, name, lat, lon }, ...stops.slice(0, -1)];
  return replaceRideEnd(leg, stop, {
    geometry: [...leg.geometry, ...stops.map(toCoordinate)],
    intermediateStops: [
      ...leg.intermediateStops,
      ...passedStops.map((passedStop) => ({ ...passedStop, arrivalTime: leg.end })),
    ],
  });
}
