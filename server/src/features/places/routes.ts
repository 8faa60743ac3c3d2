import {
  placesQuerySchema,
  placesResponseSchema,
  pointQuerySchema,
  reversePlaceResponseSchema,
} from '@ochava/contract';
import type { PlaceIndex } from '@ochava/engine/search/place-index.ts';

import { FairQueue } from '../../core/fair-queue.ts';
import type { HttpServer } from '../../core/http-server.ts';

/** Searches run on the main thread, most of whose time must remain for arrivals. */
const SEARCH_QUEUE_OPTIONS = {
  concurrency: 1,
  maxUtilization: 0.25,
  maxWaitingCount: 64,
  busyErrorCode: 'search_busy',
};

export function registerPlaceRoutes(
  server: HttpServer,
  { placeIndex }: { readonly placeIndex: PlaceIndex },
): void {
  const queue = new FairQueue(SEARCH_QUEUE_OPTIONS);

  server.get(
    '/places',
    {
      schema: {
        tags: ['Places'],
        summary: 'Search stops, named places, streets, addresses and intersections',
        querystring: placesQuerySchema,
        response: { 200: placesResponseSchema },
      },
    },
    (request) => {
      const { query, lat, lon } = request.query;
      const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return queue.runRequestTask(request, () => ({
        places: placeIndex.searchPlaces(query, near),
      }));
    },
  );

  server.get(
    '/places/reverse',
    {
      schema: {
        tags: ['Places'],
        summary: 'Find the address or intersection at a point',
        querystring: pointQuerySchema,
        response: { 200: reversePlaceResponseSchema },
      },
    },
    (request) => ({ place: placeIndex.findPlaceAt(request.query) }),
  );
}
