import assert from 'node:assert/strict';

import {
  type BikeStation,
  type Itinerary,
  type PlanRequest,
  planRequestSchema,
  type PlanResponse,
  planResponseSchema,
  type Point,
  toPoint,
  WEEKDAYS,
} from '@ochava/contract';

import {
  buildTestStreetGraph,
  createTestElement,
  offsetCoordinate,
  type TestElement,
} from '../../server/test/osm-fixtures.ts';
import { completeSteps } from '../src/common/steps.ts';
import type { Tariff } from '../src/planning/fare.ts';
import {
  createTripPlanner,
  type LiveData,
  type PlannerData,
} from '../src/planning/trip-planner.ts';
import { StreetRouter } from '../src/streets/street-router.ts';
import { Timetable } from '../src/timetable/timetable.ts';
import { listWalkPoints } from '../src/timetable/timetable-data.ts';
import { findStopConnections } from '../src/transit/find-footpaths.ts';
import { toClockTime, toInstant } from './build-disruption.ts';
import { buildTimetable } from './build-timetable.ts';

const BLOCK_LENGTH_M = 200;
const RESIDENTIAL = { highway: 'residential' };

export const TEST_TARIFF: Tariff = {
  currency: 'USD',
  fares: [
    { id: 'bus', name: 'Bus', amount: 2.2, validity: '' },
    { id: 'bike', name: 'Bike', amount: 1.1, validity: '' },
  ],
  fareRules: { busFareId: 'bus', bikeFareId: 'bike', transferWindowMin: 60, freeTransferCount: 1 },
};

interface TestCity {
  readonly lines: Parameters<typeof buildTimetable>[0] | Timetable;
  /** These stops are added to the default stops A to G, which are 1 km apart on Street 0. */
  readonly stops?: Readonly<Record<string, Point>>;
  /**
   * The default is a grid of 200 m blocks, from -200 to 7,000 m east and from 0 to 2,000 m north.
   */
  readonly streets?: readonly TestElement[];
}

export function createPoint(eastM: number, northM: number): Point {
  return toPoint(offsetCoordinate(eastM, northM));
}

function listGridOffsets(fromM: number, toM: number): number[] {
  const length = (toM - fromM) / BLOCK_LENGTH_M + 1;
  return Array.from({ length }, (_, index) => fromM + index * BLOCK_LENGTH_M);
}

function createGridStreets(): TestElement[] {
  const eastOffsets = listGridOffsets(-200, 7000);
  const northOffsets = listGridOffsets(0, 2000);
  const createStreet = (name: string, positions: string[]): TestElement =>
    createTestElement(positions.join(' '), { ...RESIDENTIAL, name });
  return [
    ...northOffsets.map((y) =>
      createStreet(
        `Street ${y}`,
        eastOffsets.map((x) => `${x},${y}`),
      ),
    ),
    ...eastOffsets.map((x) =>
      createStreet(
        `Avenue ${x}`,
        northOffsets.map((y) => `${x},${y}`),
      ),
    ),
  ];
}

export function buildPlannerData({ lines, stops, streets }: TestCity): PlannerData {
  const defaultStops = [...'ABCDEFG'].map((id, index) => [id, createPoint(index * 1000, 0)]);
  const stopPoints = { ...Object.fromEntries(defaultStops), ...stops };
  const timetable =
    lines instanceof Timetable ? lines : buildTimetable(lines, WEEKDAYS, { stopPoints });
  const streetGraph = buildTestStreetGraph(streets ?? createGridStreets());
  return {
    timetable: timetable.data,
    streetGraph,
    ...findStopConnections(new StreetRouter(streetGraph), listWalkPoints(timetable.data)),
    tariff: TEST_TARIFF,
  };
}

export function buildStation(
  id: string,
  point: Point,
  overrides: Partial<BikeStation> = {},
): BikeStation {
  const counts = { bikes: 5, docks: 5, capacity: 10, isRenting: true, isReturning: true };
  return { id, name: id, ...point, ...counts, updatedAt: toInstant('08:00'), ...overrides };
}

/**
 * By default it is 08:00, and the trip leads from 200 m north of stop A to 200 m north of stop E.
 */
export function createTestPlanner(
  city: TestCity,
): (request?: Partial<PlanRequest>, liveData?: Partial<LiveData>) => PlanResponse {
  const planTrip = createTripPlanner(buildPlannerData(city));
  const endpoints = { origin: createPoint(0, 200), destination: createPoint(4000, 200) };
  const nowMs = Date.parse(toInstant('08:00'));
  const defaultLiveData = { nowMs, tripUpdates: [], alerts: [], bikeStations: [] };
  return (request, liveData) => {
    const parsedRequest = planRequestSchema.parse({ ...endpoints, ...request });
    const result = completeSteps(planTrip(parsedRequest, { ...defaultLiveData, ...liveData }));
    assert.ok('itineraries' in result, JSON.stringify(result));
    return planResponseSchema.parse(result);
  };
}

function formatItinerary({ legs, hasCut }: Itinerary): string {
  const legTexts = legs.map((leg) => {
    if (leg.mode === 'walk') return 'walk';
    if (leg.mode === 'bike') return `${leg.fromStationId} bike ${leg.toStationId}`;
    return `${leg.fromStopId} ${toClockTime(leg.start)} ${leg.lineId} ${leg.toStopId}`;
  });
  return legTexts.join(', ') + (hasCut ? ' (cut)' : '');
}

/** Formats each itinerary as `walk, A 08:05 120 E, walk`. */
export function formatItineraries({ itineraries }: PlanResponse): string[] {
  return itineraries.map(formatItinerary);
}
