import { type City, citySchema, type Fare, faresResponseSchema } from '@ochava/contract';

import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';

interface CityDependencies {
  readonly city: City;
  readonly fares: readonly Fare[];
}

export function registerCityRoutes(server: HttpServer, { city, fares }: CityDependencies): void {
  registerReferenceRoute(server, {
    url: '/city',
    tag: 'City',
    summary: "Get the city's settings",
    schema: citySchema,
    getBody: () => city,
  });

  const faresBody = { fares: [...fares] };
  registerReferenceRoute(server, {
    url: '/fares',
    tag: 'City',
    summary: 'List the fares',
    schema: faresResponseSchema,
    getBody: () => faresBody,
  });
}
