import type { City } from '@ochava/contract';
import { getCountryLanguage } from '@ochava/engine/common/country-language.ts';

import { type FeedPoller, startFeedPoller } from '../../core/feed-poller.ts';
import { createGbfsLoader, type GbfsSnapshot } from './gbfs-client.ts';

/** This interval applies when the feed's `ttl` is shorter, and after a failed poll. */
const MIN_POLL_INTERVAL_MS = 10_000;

export type BikeFeed = FeedPoller<GbfsSnapshot>;

export function startBikeFeed(discoveryUrl: string, city: Pick<City, 'countryCode'>): BikeFeed {
  return startFeedPoller({
    name: 'gbfs',
    intervalMs: MIN_POLL_INTERVAL_MS,
    load: createGbfsLoader({ discoveryUrl, language: getCountryLanguage(city.countryCode) }),
    getTtlMs: ({ ttlMs }) => ttlMs,
  });
}
