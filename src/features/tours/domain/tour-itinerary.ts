import {
  type Coordinate,
  type Itinerary,
  type Leg,
  toPoint,
  type TourLeg,
  type TourMode,
  type WalkLeg,
} from '@ochava/contract';
import { EMPTY_BUS_FIELDS } from '@ochava/engine/planning/build-legs.ts';

interface TourWay {
  readonly id: string;
  readonly mode: TourMode;
  readonly destination: Coordinate;
  /** Absent for a rider who is already at `destination`. */
  readonly leg?: TourLeg;
}

function toEndpoint(coordinate: Coordinate): WalkLeg['from'] {
  return { ...toPoint(coordinate), name: null, stopSequence: null };
}

/** Converts one leg of a tour to an itinerary that guidance can follow from `now`. */
export function buildTourItinerary({ id, mode, destination, leg }: TourWay, now: Date): Itinerary {
  const { geometry = [destination], distanceM = 0, durationS = 0, steps = [] } = leg ?? {};
  const fields = {
    geometry,
    distanceM,
    steps,
    start: now.toISOString(),
    end: new Date(now.getTime() + durationS * 1000).toISOString(),
    from: toEndpoint(geometry[0] ?? destination),
    to: toEndpoint(destination),
    ...EMPTY_BUS_FIELDS,
    intermediateStops: [],
    alertIds: [],
    fromStopId: null,
    toStopId: null,
    fromStationId: null,
    toStationId: null,
  };
  const streetLeg: Leg =
    mode === 'walk'
      ? { ...fields, mode, bikePathRatio: null }
      : { ...fields, mode, bikePathRatio: leg?.bikePathRatio ?? 0 };
  return {
    id,
    durationMin: Math.ceil(durationS / 60),
    fare: 0,
    legs: [streetLeg],
    hasCut: false,
    alertIds: [],
    laterDepartures: [],
  };
}
