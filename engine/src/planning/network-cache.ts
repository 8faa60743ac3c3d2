import type { Alert } from '@ochava/contract';
import QuickLRU from 'quick-lru';

import type { Steps } from '../common/steps.ts';
import { MILLISECONDS_PER_DAY } from '../timetable/timetable-calendar.ts';
import { isFresh, type RealtimeSnapshot } from '../timetable/timetable-realtime.ts';
import type { TransitNetwork } from '../transit/network.ts';
import { NetworkBuilder, type NetworkSource } from '../transit/network-builder.ts';

/** The maximum time span of a search before or after the requested time. */
export const SEARCH_HORIZON_S = 5 * 3600;
/** QuickLRU keeps at least this many recently used days, and at most twice as many. */
const CACHED_DAY_COUNT = 4;

export interface NetworkInputs extends Omit<NetworkSource, 'fromMs' | 'toMs'> {
  readonly realtime: RealtimeSnapshot;
  readonly nowMs: number;
}

interface CachedDay {
  readonly builder: NetworkBuilder;
  network?: TransitNetwork;
}

/**
 * Caches a builder and a network for each UTC day. New alerts invalidate both, and a change in the
 * fresh trip updates invalidates the network.
 */
export class NetworkCache {
  readonly #daysByNumber = new QuickLRU<number, CachedDay>({ maxSize: CACHED_DAY_COUNT });
  #alerts: readonly Alert[] | undefined;
  #realtime: RealtimeSnapshot | undefined;
  #freshUpdateCount = 0;

  /** Returns a network that covers `SEARCH_HORIZON_S` before and after `timeMs`. */
  *getNetwork(inputs: NetworkInputs, timeMs: number): Steps<TransitNetwork> {
    this.#dropOutdatedEntries(inputs);
    const { realtime, nowMs, ...source } = inputs;
    const day = this.#getDay(source, Math.floor(timeMs / MILLISECONDS_PER_DAY));
    return (day.network ??= yield* day.builder.buildNetwork(realtime, nowMs));
  }

  #getDay(source: Omit<NetworkSource, 'fromMs' | 'toMs'>, dayNumber: number): CachedDay {
    const day = this.#daysByNumber.get(dayNumber) ?? {
      builder: new NetworkBuilder({
        ...source,
        fromMs: dayNumber * MILLISECONDS_PER_DAY - SEARCH_HORIZON_S * 1000,
        toMs: (dayNumber + 1) * MILLISECONDS_PER_DAY + SEARCH_HORIZON_S * 1000,
      }),
    };
    this.#daysByNumber.set(dayNumber, day);
    return day;
  }

  #dropOutdatedEntries({ alerts, realtime, nowMs }: NetworkInputs): void {
    const freshUpdateCount = realtime.tripUpdates.reduce(
      (count, item) => count + Number(isFresh(item, nowMs)),
      0,
    );
    if (alerts !== this.#alerts) this.#daysByNumber.clear();
    if (realtime !== this.#realtime || freshUpdateCount !== this.#freshUpdateCount) {
      for (const day of this.#daysByNumber.values()) day.network = undefined;
    }
    this.#alerts = alerts;
    this.#realtime = realtime;
    this.#freshUpdateCount = freshUpdateCount;
  }
}
