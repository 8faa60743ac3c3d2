import type {
  AlertsResponse,
  ArrivalsBatch,
  ArrivalsResponse,
  BikePath,
  BikeStation,
  BundleManifest,
  CardBalance,
  CardBalanceRequest,
  CardReference,
  City,
  Fare,
  Line,
  NearbyStop,
  NewsItem,
  NewsPage,
  ParkingResponse,
  Place,
  PlanRequest,
  PlanResponse,
  Point,
  RechargePoint,
  Stop,
  StopTimetable,
  TaxiOrder,
  TaxiRequest,
  Tour,
  TripResponse,
  VehiclesResponse,
} from '@ochava/contract';
import type { ResultAsync } from 'neverthrow';

import type { ApiError } from '../errors/api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiResult<Value> = ResultAsync<Value, ApiError>;

/**
 * The app's interface to the server. A call fails unless a response starts within
 * {@link REQUEST_TIMEOUT_MS}, and it is never retried. A `signal` cancels the work that
 * `addOfflineFallback` does on the device.
 */
export interface TransitApi {
  getCity(): ApiResult<City>;
  getBundleManifest(): ApiResult<BundleManifest>;
  getStops(): ApiResult<Stop[]>;
  getLines(): ApiResult<Line[]>;
  getFares(): ApiResult<Fare[]>;
  getRechargePoints(): ApiResult<RechargePoint[]>;
  getTours(): ApiResult<Tour[]>;
  getBikePaths(): ApiResult<BikePath[]>;
  getParking(): ApiResult<ParkingResponse>;

  getNearbyStops(origin: Point): ApiResult<NearbyStop[]>;
  getArrivals(stopId: string): ApiResult<ArrivalsResponse>;
  /** `stopIds` has 1 to `MAX_BATCH_STOP_COUNT` entries. */
  getArrivalsBatch(stopIds: readonly string[]): ApiResult<ArrivalsBatch>;
  getStopTimetable(stopId: string, serviceDate: string): ApiResult<StopTimetable>;
  getTrip(tripId: string, serviceDate: string): ApiResult<TripResponse>;
  getVehicles(lineId: string): ApiResult<VehiclesResponse>;
  /** An empty `query` returns the city's suggested places. */
  searchPlaces(query: string, origin: Point | null, signal?: AbortSignal): ApiResult<Place[]>;
  findPlaceAt(point: Point): ApiResult<Place | null>;
  planTrip(request: PlanRequest, signal?: AbortSignal): ApiResult<PlanResponse>;
  getAlerts(): ApiResult<AlertsResponse>;
  getBikeStations(): ApiResult<BikeStation[]>;
  getNews(cursor: string | null): ApiResult<NewsPage>;
  getNewsItem(id: string): ApiResult<NewsItem>;

  getCardBalance(request: CardBalanceRequest): ApiResult<CardBalance>;
  findCardsByIdNumber(idNumber: string): ApiResult<CardReference[]>;

  orderTaxi(order: TaxiOrder): ApiResult<TaxiRequest>;
  getTaxiRequest(id: string): ApiResult<TaxiRequest>;
  cancelTaxiRequest(id: string): ApiResult<TaxiRequest>;
}
