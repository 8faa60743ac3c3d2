import {
  type Alert,
  type Arrival,
  type BikeStation,
  type BusLeg,
  calculateBearingDegrees,
  createPolyline,
  type Itinerary,
  type Line,
  lineSummarySchema,
  type Point,
  type Stop,
  toCoordinate,
  type WalkLeg,
} from '@ochava/contract';

import { DEMO_BUS_FARE } from '../seed/test-cards.ts';
import { FAKE_LINES, FAKE_STOPS } from './fake-city';

/** Returns the ISO instant that is `minutes` after the current time. */
export function getInstantIn(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

/** Builds an undelayed realtime arrival at stop 4512 in `minutes`. */
export function buildArrival(
  line: Line,
  minutes: number,
  overrides: Partial<Arrival> = {},
): Arrival {
  return {
    stopId: FAKE_STOPS.market.id,
    stopSequence: line.stopIds.indexOf(FAKE_STOPS.market.id) + 1,
    tripId: `${line.id}-${minutes}`,
    serviceDate: getInstantIn(0).slice(0, 10),
    lineId: line.id,
    line: lineSummarySchema.parse(line),
    directionId: 0,
    headsign: line.directions[0]?.headsign ?? '',
    arrivalTime: getInstantIn(minutes),
    scheduledTime: getInstantIn(minutes),
    realtime: true,
    observedAt: getInstantIn(0),
    status: 'normal',
    vehicleId: null,
    vehiclePosition: null,
    alertIds: [],
    ...overrides,
  };
}

type Waypoint = Point & Partial<Pick<Stop, 'id' | 'name'>>;

/** A start and an end, in minutes after the current time. */
type MinuteRange = readonly [start: number, end: number];

export function buildWalkLeg(
  from: Waypoint,
  to: Waypoint,
  [startMinute, endMinute]: MinuteRange,
): WalkLeg {
  const geometry = [from, to].map(toCoordinate);
  const distanceM = Math.round(createPolyline(geometry).lengthM);
  return {
    mode: 'walk',
    from: { lat: from.lat, lon: from.lon, name: from.name ?? null, stopSequence: null },
    to: { lat: to.lat, lon: to.lon, name: to.name ?? null, stopSequence: null },
    start: getInstantIn(startMinute),
    end: getInstantIn(endMinute),
    geometry,
    distanceM,
    steps: [
      {
        maneuver: 'depart',
        streetName: 'Central Avenue',
        bearing: calculateBearingDegrees(from, to),
        distanceM,
        lat: from.lat,
        lon: from.lon,
      },
    ],
    fromStopId: from.id ?? null,
    toStopId: to.id ?? null,
    lineId: null,
    line: null,
    directionId: null,
    tripId: null,
    serviceDate: null,
    headsign: null,
    realtime: false,
    stopCount: 0,
    intermediateStops: [],
    alertIds: [],
    fromStationId: null,
    toStationId: null,
    bikePathRatio: null,
  };
}

/**
 * Builds a ride from stop 4512 to Independence Park on the trip of `buildArrival(line,
 * startMinute)`.
 */
function buildBusLeg(line: Line, minutes: MinuteRange): BusLeg {
  const { market, harbor, park } = FAKE_STOPS;
  const walkLeg = buildWalkLeg(market, park, minutes);
  const arrival = buildArrival(line, minutes[0]);
  const arrivalTime = getInstantIn((minutes[0] + minutes[1]) / 2);
  return {
    ...walkLeg,
    mode: 'bus',
    from: { ...walkLeg.from, name: market.name, stopSequence: arrival.stopSequence },
    to: { ...walkLeg.to, name: park.name, stopSequence: arrival.stopSequence + 2 },
    steps: [],
    fromStopId: market.id,
    toStopId: park.id,
    fromStationId: null,
    toStationId: null,
    lineId: line.id,
    line: arrival.line,
    directionId: arrival.directionId,
    tripId: arrival.tripId,
    serviceDate: arrival.serviceDate,
    headsign: arrival.headsign,
    realtime: true,
    stopCount: 2,
    intermediateStops: [
      { stopId: harbor.id, name: harbor.name, lat: harbor.lat, lon: harbor.lon, arrivalTime },
    ],
  };
}

export const FAKE_DESTINATION = { name: 'Maritime Museum', lat: 41.4905, lon: -90.497 };

/**
 * Builds a 1 min walk to stop 4512, a 6 min ride on `line`, and a 3 min walk to the Maritime
 * Museum.
 */
export function buildBusItinerary(
  line: Line,
  boardingMinute: number,
  overrides: Partial<Itinerary> = {},
): Itinerary {
  const { lat, lon } = FAKE_DESTINATION;
  return {
    id: `itinerary-${line.id}`,
    durationMin: 10,
    fare: DEMO_BUS_FARE,
    legs: [
      buildWalkLeg({ lat: 41.5, lon: -90.5 }, FAKE_STOPS.market, [
        boardingMinute - 1,
        boardingMinute,
      ]),
      buildBusLeg(line, [boardingMinute, boardingMinute + 6]),
      buildWalkLeg(FAKE_STOPS.park, { lat, lon }, [boardingMinute + 6, boardingMinute + 9]),
    ],
    hasCut: false,
    alertIds: [],
    laterDepartures: [],
    ...overrides,
  };
}

/** Builds a cut of all of line 120 that began an hour ago and has no end. */
export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    kind: 'cut',
    lineIds: [FAKE_LINES[120].id],
    title: 'Water main repair on Central Avenue',
    body: 'Buses cannot pass until the repair is complete.',
    translations: {},
    start: getInstantIn(-60),
    end: null,
    activePeriods: [],
    detourShape: null,
    waypoints: [],
    temporaryStops: [],
    affectedSegments: [],
    version: 1,
    ...overrides,
  };
}

export function buildBikeStation(overrides: Partial<BikeStation> = {}): BikeStation {
  return {
    id: 'city-hall',
    name: 'City Hall',
    lat: 41.501,
    lon: -90.502,
    bikes: 7,
    docks: 13,
    capacity: 20,
    isRenting: true,
    isReturning: true,
    updatedAt: getInstantIn(0),
    ...overrides,
  };
}
