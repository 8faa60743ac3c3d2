import {
  type BikePath,
  bikePathsResponseSchema,
  bikeStationsResponseSchema,
} from '@ochava/contract';

import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';
import type { BikeFeed } from './bike-feed.ts';

interface BikeDependencies {
  readonly bikePaths: readonly BikePath[];
  /** The GBFS poller, or undefined in a city with no GBFS feed. */
  readonly bikeFeed: BikeFeed | undefined;
}

export function registerBikeRoutes(
  server: HttpServer,
  { bikePaths, bikeFeed }: BikeDependencies,
): void {
  const pathsBody = { paths: [...bikePaths] };
  const emptyStationsBody = { stations: [] };

  registerReferenceRoute(server, {
    url: '/bikes/paths',
    tag: 'Bikes',
    summary: 'List the bike paths',
    schema: bikePathsResponseSchema,
    getBody: () => pathsBody,
  });

  registerReferenceRoute(server, {
    url: '/bikes/stations',
    tag: 'Bikes',
    summary: 'List the public bike stations with their last known counts',
    schema: bikeStationsResponseSchema,
    getBody: async () => {
      if (!bikeFeed) return emptyStationsBody;
      await bikeFeed.firstPoll;
      const snapshot = bikeFeed.getValue();
      // An empty list would replace the stations that the app has cached.
      if (!snapshot) {
        throw new HttpError(503, 'bike_feed_unavailable', 'No GBFS poll has succeeded');
      }
      return snapshot;
    },
  });
}
