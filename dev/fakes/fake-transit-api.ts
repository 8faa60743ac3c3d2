import {
  type CardReference,
  findNearbyStops,
  findNearest,
  getTaxiStatus,
  normalizeSearchText,
  type Stop,
  stopTimeSchema,
  type TaxiRequest,
  tripResponseSchema,
} from '@ochava/contract';
import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { type ApiResult, REQUEST_TIMEOUT_MS, type TransitApi } from '@/core/api/transit-api';
import { ApiError } from '@/core/errors/api-error';

import { FakeNetwork, REFUSAL } from './fake-network';
import { createFakeRecords, type FakeRecords } from './fake-records';
import { getStopArrivals, getStopTimetable } from './fake-stop-service';

const NEWS_PAGE_SIZE = 20;

/** Serves `records` from memory; `network.setMode` makes it slow, unreachable or refusing. */
export interface FakeTransitApi extends TransitApi {
  readonly records: FakeRecords;
  readonly network: FakeNetwork;
  /** Records every call in order, including failed ones. */
  readonly calls: { readonly method: keyof TransitApi; readonly parameters: readonly unknown[] }[];
  /** A method that is listed here fails with the given error. */
  readonly errors: Partial<Record<keyof TransitApi, ApiError>>;
  /** `offsetMs` is how far the server's clock is ahead of the device's. */
  readonly clock: { offsetMs: number };
}

function requireRecord<Value>(value: Value | undefined, code: string): Result<Value, ApiError> {
  return value === undefined
    ? err(new ApiError('refused', { status: 404, code, message: code }))
    : ok(value);
}

async function simulateNetwork({
  mode,
  slowDelayMs,
}: FakeNetwork): Promise<Result<null, ApiError>> {
  if (mode === 'unreachable')
    return err(new ApiError('offline', { message: 'network mode is "unreachable"' }));
  if (mode === 'refusing') return err(new ApiError('refused', REFUSAL));
  if (mode === 'online') return ok(null);

  await new Promise((resolve) =>
    setTimeout(() => resolve(null), Math.min(slowDelayMs, REQUEST_TIMEOUT_MS)),
  );
  return slowDelayMs < REQUEST_TIMEOUT_MS
    ? ok(null)
    : err(new ApiError('timeout', { message: 'network mode is "slow"' }));
}

function getCardReference({ number }: { readonly number: string }): CardReference {
  return { cardToken: `token-${BigInt(number).toString(36)}`, lastFourDigits: number.slice(-4) };
}

export function createFakeTransitApi(network = new FakeNetwork()): FakeTransitApi {
  const records = createFakeRecords();
  const calls: FakeTransitApi['calls'] = [];
  const errors: FakeTransitApi['errors'] = {};
  const clock = { offsetMs: 0 };

  const getServerTime = (): string => new Date(Date.now() + clock.offsetMs).toISOString();
  const findStop = (stopId: string): Result<Stop, ApiError> =>
    requireRecord(
      records.stops.find(({ id }) => id === stopId),
      'stop_not_found',
    );
  const findTaxiRequest = (id: string): Result<TaxiRequest, ApiError> =>
    requireRecord(
      records.taxiRequests.find((request) => request.id === id),
      'taxi_request_not_found',
    ).map((request) => ({ ...request, status: getTaxiStatus(request, new Date(getServerTime())) }));

  function defineMethod<Parameters extends unknown[], Value>(
    method: keyof TransitApi,
    buildResponse: (...parameters: Parameters) => Result<Value, ApiError>,
  ): (...parameters: Parameters) => ApiResult<Value> {
    return (...parameters) => {
      calls.push({ method, parameters });
      const error = errors[method];
      return new ResultAsync(simulateNetwork(network)).andThen(() =>
        error ? err(error) : buildResponse(...parameters),
      );
    };
  }

  return {
    records,
    network,
    calls,
    errors,
    clock,

    getCity: defineMethod('getCity', () => ok(records.city)),
    getBundleManifest: defineMethod('getBundleManifest', () =>
      requireRecord(records.bundleManifest, 'route_not_found'),
    ),
    getStops: defineMethod('getStops', () => ok(records.stops)),
    getLines: defineMethod('getLines', () => ok(records.lines)),
    getFares: defineMethod('getFares', () => ok(records.fares)),
    getRechargePoints: defineMethod('getRechargePoints', () => ok(records.rechargePoints)),
    getTours: defineMethod('getTours', () => ok(records.tours)),
    getBikePaths: defineMethod('getBikePaths', () => ok(records.bikePaths)),
    getParking: defineMethod('getParking', () => ok(records.parking)),
    getAlerts: defineMethod('getAlerts', () =>
      ok({ alerts: records.alerts, notices: records.notices }),
    ),
    getBikeStations: defineMethod('getBikeStations', () => ok(records.bikeStations)),
    planTrip: defineMethod('planTrip', () => ok(records.plan)),
    getNearbyStops: defineMethod('getNearbyStops', (origin) =>
      ok(findNearbyStops(records.stops, origin)),
    ),

    getArrivals: defineMethod('getArrivals', (stopId) =>
      findStop(stopId).map((stop) => ({
        ...getStopArrivals(records, stop),
        serverTime: getServerTime(),
      })),
    ),
    getArrivalsBatch: defineMethod('getArrivalsBatch', (stopIds) =>
      ok({
        stops: stopIds
          .flatMap((stopId) => records.stops.filter(({ id }) => id === stopId))
          .map((stop) => getStopArrivals(records, stop)),
        serverTime: getServerTime(),
      }),
    ),
    getStopTimetable: defineMethod('getStopTimetable', (stopId, serviceDate) =>
      findStop(stopId).map((stop) => getStopTimetable(records, stop, serviceDate)),
    ),
    getTrip: defineMethod('getTrip', (tripId) => {
      const visits = records.arrivals.filter((arrival) => arrival.tripId === tripId);
      const stopTimes = visits.map((visit) => stopTimeSchema.parse(visit));
      return requireRecord(visits[0], 'trip_not_found').map((visit) =>
        tripResponseSchema.parse({ ...visit, stopTimes, serverTime: getServerTime() }),
      );
    }),
    getVehicles: defineMethod('getVehicles', (lineId) => {
      const vehicles = records.arrivals
        .filter((arrival) => arrival.lineId === lineId)
        .flatMap(({ vehicleId, tripId, directionId, vehiclePosition: position }) =>
          position ? { vehicleId, tripId, directionId, position } : [],
        );
      return ok({ vehicles, serverTime: getServerTime() });
    }),

    searchPlaces: defineMethod('searchPlaces', (query) =>
      ok(
        records.places.filter(({ name }) =>
          normalizeSearchText(name).includes(normalizeSearchText(query)),
        ),
      ),
    ),
    findPlaceAt: defineMethod('findPlaceAt', (point) =>
      ok(findNearest(records.places, point, { radiusM: 500 })[0] ?? null),
    ),

    getNews: defineMethod('getNews', (cursor) => {
      const endIndex = Number(cursor) + NEWS_PAGE_SIZE;
      return ok({
        news: records.news.slice(Number(cursor), endIndex),
        nextCursor: endIndex < records.news.length ? String(endIndex) : null,
      });
    }),
    getNewsItem: defineMethod('getNewsItem', (id) =>
      requireRecord(
        records.news.find((item) => item.id === id),
        'news_item_not_found',
      ),
    ),

    getCardBalance: defineMethod('getCardBalance', (request) => {
      const { cardToken } = 'number' in request ? getCardReference(request) : request;
      const foundCard = records.cards.find(
        (card) => getCardReference(card).cardToken === cardToken,
      );
      return requireRecord(foundCard, 'card_not_found').map((card) => ({
        ...getCardReference(card),
        balance: card.balance,
        balanceAt: card.balanceAt,
        status: card.status,
      }));
    }),
    findCardsByIdNumber: defineMethod('findCardsByIdNumber', (idNumber) =>
      ok(records.cards.filter((card) => card.idNumber === idNumber).map(getCardReference)),
    ),

    orderTaxi: defineMethod('orderTaxi', (order) => {
      if (findTaxiRequest(order.id).isErr()) {
        records.taxiRequests.push({
          ...order,
          status: 'searching',
          plate: null,
          etaMin: null,
          createdAt: getServerTime(),
        });
      }
      return findTaxiRequest(order.id);
    }),
    getTaxiRequest: defineMethod('getTaxiRequest', findTaxiRequest),
    cancelTaxiRequest: defineMethod('cancelTaxiRequest', (id) => {
      records.taxiRequests = records.taxiRequests.map((request) =>
        request.id === id ? { ...request, status: 'cancelled' } : request,
      );
      return findTaxiRequest(id);
    }),
  };
}
