import {
  calculateBearingDegrees,
  createPolyline,
  type Itinerary,
  type Leg,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
  type Step,
  type StopTime,
  toCoordinate,
  type TripResponse,
} from '@ochava/contract';

import { buildWalkLeg } from '../../dev/fakes/fake-builders';

/** A position in meters east and north of latitude 0, longitude 0. */
export type GridPosition = readonly [eastM: number, northM: number];

export const START_MS = Date.parse('2027-01-11T14:00:00Z');

const LINE = {
  id: '120',
  shortName: '120',
  color: '#00747D',
  textColor: '#FFFFFF',
  vehicleType: 'bus',
} as const;

export function toGridPoint([eastM, northM]: GridPosition): Point {
  return { lat: northM / METERS_PER_LATITUDE_DEGREE, lon: eastM / METERS_PER_LATITUDE_DEGREE };
}

export function getInstant(minutesAfterStart: number): string {
  return new Date(START_MS + minutesAfterStart * 60_000).toISOString();
}

function buildStep(
  maneuver: Step['maneuver'],
  streetName: string | null,
  [from, to]: [GridPosition, GridPosition],
): Step {
  const bearing = calculateBearingDegrees(toGridPoint(from), toGridPoint(to));
  return {
    maneuver,
    streetName,
    bearing,
    distanceM: Math.hypot(to[0] - from[0], to[1] - from[1]),
    ...toGridPoint(from),
  };
}

interface LegOptions extends Partial<Leg> {
  readonly path: readonly [GridPosition, ...GridPosition[]];
  readonly minutes: readonly [start: number, end: number];
  readonly fromName?: string;
  readonly toName?: string;
}

export function buildLeg({ path, minutes, fromName, toName, ...overrides }: LegOptions): Leg {
  const geometry = path.map((position) => toCoordinate(toGridPoint(position)));
  const from = { ...toGridPoint(path[0]), name: fromName };
  const to = { ...toGridPoint(path.at(-1) ?? path[0]), name: toName };
  return {
    ...buildWalkLeg(from, to, minutes),
    start: getInstant(minutes[0]),
    end: getInstant(minutes[1]),
    geometry,
    distanceM: createPolyline(geometry).lengthM,
    steps: [],
    ...overrides,
  };
}

export function buildBusLeg({
  stops,
  ...options
}: LegOptions & { readonly stops: readonly GridPosition[] }): Leg {
  const leg = buildLeg({
    mode: 'bus',
    fromName: 'Market Square',
    toName: 'Harbor',
    fromStopId: 'market-square',
    toStopId: 'harbor',
    lineId: LINE.id,
    line: LINE,
    directionId: 0,
    tripId: 'trip-1',
    serviceDate: '2027-01-11',
    headsign: 'South Terminal',
    stopCount: stops.length + 1,
    intermediateStops: stops.map((position, index) => ({
      ...toGridPoint(position),
      stopId: `stop-${index + 1}`,
      name: `Stop ${index + 1}`,
      arrivalTime: getInstant(options.minutes[0] + index + 1),
    })),
    ...options,
  });
  return {
    ...leg,
    from: { ...leg.from, stopSequence: 0 },
    to: { ...leg.to, stopSequence: leg.stopCount },
  };
}

export function buildItinerary(legs: Leg[]): Itinerary {
  return {
    id: 'itinerary-1',
    durationMin: 20,
    fare: 2,
    legs,
    hasCut: false,
    alertIds: [],
    laterDepartures: [],
  };
}

/**
 * The rider walks 200 m east and 100 m north, rides line 120 for 1600 m north with a stop every
 * 400 m, and walks 400 m east.
 */
export const BUS_ITINERARY = buildItinerary([
  buildLeg({
    path: [
      [-200, -100],
      [0, -100],
      [0, 0],
    ],
    minutes: [0, 4],
    toName: 'Market Square',
    steps: [
      buildStep('depart', 'Oak Street', [
        [-200, -100],
        [0, -100],
      ]),
      buildStep('left', 'Main Street', [
        [0, -100],
        [0, 0],
      ]),
    ],
  }),
  buildBusLeg({
    path: [
      [0, 0],
      [0, 1600],
    ],
    stops: [
      [0, 400],
      [0, 800],
      [0, 1200],
    ],
    minutes: [6, 10],
  }),
  buildLeg({
    path: [
      [0, 1600],
      [400, 1600],
    ],
    minutes: [10, 15],
    steps: [
      buildStep('depart', 'Pier Road', [
        [0, 1600],
        [400, 1600],
      ]),
    ],
  }),
]);

/** The rider walks 100 m east, cycles 1000 m north and 500 m east, and walks 100 m north. */
export const BIKE_ITINERARY = buildItinerary([
  buildLeg({
    path: [
      [-100, 0],
      [0, 0],
    ],
    minutes: [0, 2],
    toName: 'Library',
  }),
  buildLeg({
    mode: 'bike',
    path: [
      [0, 0],
      [0, 1000],
      [500, 1000],
    ],
    minutes: [2, 9],
    fromName: 'Library',
    toName: 'Stadium',
    fromStationId: 'library',
    toStationId: 'stadium',
    bikePathRatio: 0.5,
    steps: [
      buildStep('depart', 'Main Street', [
        [0, 0],
        [0, 1000],
      ]),
      buildStep('right', 'Riverwalk', [
        [0, 1000],
        [500, 1000],
      ]),
    ],
  }),
  buildLeg({
    path: [
      [500, 1000],
      [500, 1100],
    ],
    minutes: [9, 11],
  }),
]);

/** Builds the trip of {@link BUS_ITINERARY}, with its visit to the boarding stop. */
export function buildTrip(
  boarding: Partial<StopTime> = {},
  serverTime = getInstant(0),
): TripResponse {
  return {
    tripId: 'trip-1',
    serviceDate: '2027-01-11',
    lineId: LINE.id,
    line: LINE,
    directionId: 0,
    headsign: 'South Terminal',
    vehicleId: null,
    vehiclePosition: null,
    serverTime,
    stopTimes: [
      {
        stopId: 'market-square',
        stopSequence: 0,
        arrivalTime: getInstant(6),
        scheduledTime: getInstant(6),
        realtime: true,
        observedAt: serverTime,
        status: 'normal',
        ...boarding,
      },
    ],
  };
}
