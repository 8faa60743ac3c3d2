import type {
  Alert,
  Arrival,
  BikePath,
  BikeStation,
  BundleManifest,
  City,
  Fare,
  Line,
  NewsItem,
  Notice,
  ParkingResponse,
  Place,
  PlanResponse,
  RechargePoint,
  Stop,
  TaxiRequest,
  Tour,
} from '@ochava/contract';

import { DEMO_BUS_FARE, TEST_CARDS, type TestCard } from '../seed/test-cards.ts';
import {
  buildArrival,
  buildBikeStation,
  buildBusItinerary,
  FAKE_DESTINATION,
  getInstantIn,
} from './fake-builders';
import { FAKE_CITY, FAKE_LINES, FAKE_STOPS } from './fake-city';

/**
 * The data that `FakeTransitApi` serves. A test can replace any field, before or after rendering.
 */
export interface FakeRecords {
  city: City;
  /** It is absent by default, so that the app has no bundle and shows the server's failures. */
  bundleManifest?: BundleManifest;
  stops: Stop[];
  lines: Line[];
  fares: Fare[];
  rechargePoints: RechargePoint[];
  tours: Tour[];
  bikePaths: BikePath[];
  parking: ParkingResponse;
  /** `getTrip` and `getVehicles` also derive their responses from these arrivals. */
  arrivals: Arrival[];
  places: Place[];
  plan: PlanResponse;
  alerts: Alert[];
  notices: Notice[];
  bikeStations: BikeStation[];
  news: NewsItem[];
  cards: (TestCard & { readonly balanceAt: string })[];
  taxiRequests: TaxiRequest[];
}

const MINUTES_PER_DAY = 1440;

const WEEKDAY_HOURS = {
  hours: 'Mo-Fr 09:00-20:00',
  weeklyIntervals: [0, 1, 2, 3, 4].map((dayIndex) => ({
    startMinute: dayIndex * MINUTES_PER_DAY + 9 * 60,
    endMinute: dayIndex * MINUTES_PER_DAY + 20 * 60,
  })),
};

/** Creates the default records, whose times are relative to the current time. */
export function createFakeRecords(): FakeRecords {
  return {
    city: FAKE_CITY,
    stops: Object.values(FAKE_STOPS),
    lines: Object.values(FAKE_LINES),
    fares: [
      {
        id: 'standard',
        name: 'Standard fare',
        amount: DEMO_BUS_FARE,
        validity: '60 minutes, with one transfer',
      },
      { id: 'bike', name: 'Public bike', amount: 1, validity: 'One ride of up to 45 minutes' },
    ],
    rechargePoints: [
      {
        id: 'kiosk',
        name: 'Market Street Kiosk',
        lat: 41.501,
        lon: -90.5005,
        ...WEEKDAY_HOURS,
        openNow: true,
      },
    ],
    tours: [
      {
        id: 'old-port',
        title: 'The old port',
        description: 'From the market to the museum.',
        points: [
          [41.5, -90.5],
          [41.4905, -90.497],
        ],
        pointNames: ['Market Square', 'Maritime Museum'],
        pointTexts: ['Grain was traded here.', 'The tugboat is from 1911.'],
        route: {
          legs: [
            {
              geometry: [
                [41.5, -90.5],
                [41.4905, -90.5],
                [41.4905, -90.497],
              ],
              distanceM: 1306,
              durationS: 1005,
              steps: [],
              bikePathRatio: 0,
            },
          ],
          streets: [],
        },
        stopIds: [FAKE_STOPS.market.id, FAKE_STOPS.park.id],
      },
    ],
    bikePaths: [
      {
        id: 'riverwalk',
        name: 'Riverwalk',
        kind: 'protected',
        isOneWay: false,
        geometry: [
          [41.501, -90.502],
          [41.491, -90.498],
        ],
      },
    ],
    parking: {
      zones: [
        {
          id: 'A',
          name: 'Zone A',
          ratePerHour: 2,
          ...WEEKDAY_HOURS,
          polygon: [
            [41.503, -90.504],
            [41.503, -90.496],
            [41.497, -90.496],
            [41.497, -90.504],
          ],
        },
      ],
      meters: [{ id: 'meter-1', lat: 41.5002, lon: -90.501 }],
    },
    arrivals: [
      buildArrival(FAKE_LINES[120], 3),
      buildArrival(FAKE_LINES[107], 11, { realtime: false, observedAt: null }),
      buildArrival(FAKE_LINES[120], 14),
      buildArrival(FAKE_LINES[120], 26),
    ],
    places: [
      {
        id: 'museum',
        kind: 'place',
        category: 'culture',
        detail: 'Riverside Drive',
        ...FAKE_DESTINATION,
      },
      {
        id: 'address',
        kind: 'address',
        category: null,
        detail: 'Downtown',
        name: '100 Market Street',
        ...FAKE_CITY.center,
      },
    ],
    plan: {
      itineraries: [buildBusItinerary(FAKE_LINES[120], 3), buildBusItinerary(FAKE_LINES[107], 11)],
      nextDepartureAt: null,
    },
    alerts: [],
    notices: [],
    bikeStations: [
      buildBikeStation(),
      buildBikeStation({
        id: 'museum',
        name: 'Maritime Museum',
        lat: 41.491,
        lon: -90.498,
        bikes: 4,
        docks: 16,
      }),
    ],
    news: [
      {
        id: 'night-service',
        title: 'Night service on every line',
        body: 'Buses now run all night.',
        publishedAt: getInstantIn(-MINUTES_PER_DAY),
      },
    ],
    cards: Object.values(TEST_CARDS).map((card) => ({ ...card, balanceAt: getInstantIn(-3) })),
    taxiRequests: [],
  };
}
