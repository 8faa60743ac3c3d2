import * as contract from '@ochava/contract';

import { fastBikePathsResponseSchema, fastLinesResponseSchema } from './geometry-response-schemas';
import { createHttpClient, type HttpClientOptions } from './http-client';
import type { TransitApi } from './transit-api';

export function createHttpTransitApi(options: HttpClientOptions): TransitApi {
  const sendRequest = createHttpClient(options);

  return {
    getCity: () => sendRequest(contract.citySchema, { path: '/city' }),
    getBundleManifest: () =>
      sendRequest(contract.bundleManifestSchema, { path: `${contract.CITY_BUNDLE_PATH}/manifest` }),
    getStops: () =>
      sendRequest(contract.stopsResponseSchema, { path: '/stops' }).map(({ stops }) => stops),
    getLines: () =>
      sendRequest(fastLinesResponseSchema, { path: '/lines' }).map(({ lines }) => lines),
    getFares: () =>
      sendRequest(contract.faresResponseSchema, { path: '/fares' }).map(({ fares }) => fares),
    getRechargePoints: () =>
      sendRequest(contract.rechargePointsResponseSchema, { path: '/recharge-points' }).map(
        ({ rechargePoints }) => rechargePoints,
      ),
    getTours: () =>
      sendRequest(contract.toursResponseSchema, { path: '/tours' }).map(({ tours }) => tours),
    getBikePaths: () =>
      sendRequest(fastBikePathsResponseSchema, { path: '/bikes/paths' }).map(({ paths }) => paths),
    getParking: () => sendRequest(contract.parkingResponseSchema, { path: '/parking/zones' }),

    getNearbyStops: ({ lat, lon }) =>
      sendRequest(contract.nearbyStopsResponseSchema, {
        path: '/stops/nearby',
        query: { lat, lon },
      }).map(({ stops }) => stops),
    getArrivals: (stopId) =>
      sendRequest(contract.arrivalsResponseSchema, { path: '/arrivals', query: { stopId } }),
    getArrivalsBatch: (stopIds) =>
      sendRequest(contract.arrivalsBatchSchema, {
        path: '/arrivals/batch',
        query: { stopIds: contract.joinStopIds(stopIds) },
      }),
    getStopTimetable: (stopId, serviceDate) =>
      sendRequest(contract.stopTimetableSchema, {
        path: `/stops/${encodeURIComponent(stopId)}/timetable`,
        query: { serviceDate },
      }),
    getTrip: (tripId, serviceDate) =>
      sendRequest(contract.tripResponseSchema, {
        path: `/trips/${encodeURIComponent(tripId)}`,
        query: { serviceDate },
      }),
    getVehicles: (lineId) =>
      sendRequest(contract.vehiclesResponseSchema, {
        path: `/lines/${encodeURIComponent(lineId)}/vehicles`,
      }),
    searchPlaces: (query, origin) =>
      sendRequest(contract.placesResponseSchema, {
        path: '/places',
        query: { query, lat: origin?.lat, lon: origin?.lon },
      }).map(({ places }) => places),
    findPlaceAt: ({ lat, lon }) =>
      sendRequest(contract.reversePlaceResponseSchema, {
        path: '/places/reverse',
        query: { lat, lon },
      }).map(({ place }) => place),
    planTrip: (body) =>
      sendRequest(contract.planResponseSchema, { method: 'POST', path: '/plan', body }),
    getAlerts: () => sendRequest(contract.alertsResponseSchema, { path: '/alerts' }),
    getBikeStations: () =>
      sendRequest(contract.bikeStationsResponseSchema, { path: '/bikes/stations' }).map(
        ({ stations }) => stations,
      ),
    getNews: (cursor) => sendRequest(contract.newsPageSchema, { path: '/news', query: { cursor } }),
    getNewsItem: (id) =>
      sendRequest(contract.newsItemSchema, { path: `/news/${encodeURIComponent(id)}` }),

    getCardBalance: (body) =>
      sendRequest(contract.cardBalanceSchema, { method: 'POST', path: '/cards/balance', body }),
    findCardsByIdNumber: (idNumber) =>
      sendRequest(contract.cardLookupResponseSchema, {
        method: 'POST',
        path: '/cards/lookup',
        body: { idNumber },
      }).map(({ cards }) => cards),

    orderTaxi: (body) =>
      sendRequest(contract.taxiRequestSchema, { method: 'POST', path: '/taxi', body }),
    getTaxiRequest: (id) => sendRequest(contract.taxiRequestSchema, { path: `/taxi/${id}` }),
    cancelTaxiRequest: (id) =>
      sendRequest(contract.taxiRequestSchema, { method: 'DELETE', path: `/taxi/${id}` }),
  };
}
