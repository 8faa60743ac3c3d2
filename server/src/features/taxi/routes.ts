import { type City, type TaxiOrder, taxiOrderSchema, taxiRequestSchema } from '@ochava/contract';
import { calculateDistanceToCityMeters } from '@ochava/engine/city/city-distance.ts';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import type { Database } from '../../core/database/database.ts';
import { createFieldError, HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import type { KeyedHasher } from '../../core/keyed-hash.ts';
import { createSharedRateLimiter, getClientKey } from '../../core/rate-limits.ts';
import { uuidParamsSchema } from '../../core/route-schemas.ts';
import {
  findTaxiRequest,
  insertTaxiRequest,
  throwTaxiRequestNotFound,
  updateTaxiRequest,
} from './taxi-queries.ts';

export const TAXI_PHONE_LIMIT = { name: 'taxi-phone', maxCount: 6, windowSeconds: 3600 };
const TAXI_ADDRESS_LIMIT = { name: 'taxi-address', maxCount: 120, windowSeconds: 3600 };
const MAX_PICKUP_DISTANCE_METERS = 10_000;

interface TaxiDependencies {
  readonly database: Database;
  readonly city: City;
  readonly hashValue: KeyedHasher;
}

/** Returns `order` with its phone in E.164, so that every spelling counts as the same phone. */
function validateOrder(order: TaxiOrder, city: City): TaxiOrder {
  const defaultCountry = isSupportedCountry(city.countryCode) ? city.countryCode : undefined;
  const phone = parsePhoneNumberFromString(order.phone.trim(), { defaultCountry, extract: false });
  if (!phone?.isValid()) {
    throw createFieldError('phone', `must be E.164 or a national number of ${city.countryCode}`);
  }
  const pickup = { lat: order.pickupLat, lon: order.pickupLon };
  if (calculateDistanceToCityMeters(pickup, city) > MAX_PICKUP_DISTANCE_METERS) {
    throw new HttpError(
      422,
      'pickup_outside_city',
      `pickupLat, pickupLon: the point is over ${MAX_PICKUP_DISTANCE_METERS} m outside ${city.name}`,
    );
  }
  return { ...order, phone: phone.number };
}

function createExampleOrder({ center }: City): TaxiOrder {
  return {
    id: '3f0c7a52-8d1e-4b6a-9c44-5e2f1a7b9d10',
    pickupLat: center.lat,
    pickupLon: center.lon,
    note: 'By the main entrance',
    // This number is in the range that North America reserves for fictional use.
    phone: '+12025550123',
  };
}

function registerOrderRoute(
  server: HttpServer,
  { database, city, hashValue }: TaxiDependencies,
): void {
  const phoneLimiter = createSharedRateLimiter(database, TAXI_PHONE_LIMIT);
  const addressLimiter = createSharedRateLimiter(database, TAXI_ADDRESS_LIMIT);

  server.post(
    '/taxi',
    {
      schema: {
        tags: ['Taxi'],
        summary: 'Request a taxi',
        description: 'Repeating an `id` returns its request and orders no second taxi.',
        body: taxiOrderSchema.meta({ examples: [createExampleOrder(city)] }),
        response: { 200: taxiRequestSchema, 201: taxiRequestSchema },
      },
    },
    async (request, reply) => {
      const order = validateOrder(request.body, city);
      const earlierRequest = await findTaxiRequest(database, order.id);
      if (earlierRequest) return earlierRequest;

      const phoneKey = hashValue(order.phone);
      await addressLimiter.consumeAttempt(getClientKey(request));
      await phoneLimiter.consumeAttempt(phoneKey);
      if (await insertTaxiRequest(database, order)) reply.code(201);
      else await phoneLimiter.refundAttempt(phoneKey);

      const taxiRequest = await findTaxiRequest(database, order.id);
      if (taxiRequest) return taxiRequest;
      throw new HttpError(409, 'taxi_request_open', 'phone: already has an open taxi request');
    },
  );
}

export function registerTaxiRoutes(server: HttpServer, dependencies: TaxiDependencies): void {
  const { database } = dependencies;
  const schema = { tags: ['Taxi'], params: uuidParamsSchema, response: { 200: taxiRequestSchema } };

  registerOrderRoute(server, dependencies);

  server.get(
    '/taxi/:id',
    { schema: { ...schema, summary: 'Get the status of a taxi request' } },
    async ({ params }) =>
      (await findTaxiRequest(database, params.id)) ?? throwTaxiRequestNotFound(params.id),
  );

  server.delete(
    '/taxi/:id',
    { schema: { ...schema, summary: 'Cancel a searching or assigned request' } },
    ({ params }) =>
      database
        .transaction()
        .execute((transaction) =>
          updateTaxiRequest(transaction, params.id, { status: 'cancelled' }),
        ),
  );
}
