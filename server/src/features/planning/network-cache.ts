import { MILLISECONDS_PER_DAY } from '../../routing/timetable-calendar.ts';
import { isFresh } from '../../routing/timetable-realtime.ts';
import { buildNetwork, type NetworkSource } from '../../routing/transit/build-network.ts';
import type { TransitNetwork } from '../../routing/transit/network.ts';

/** How far a search can look from the requested time, in either direction. */
export const SEARCH_HORIZON_S = 5 * 3600;
const MAX_NETWORK_COUNT = 4;

export type NetworkInputs = Omit<NetworkSource, 'fromMs' | 'toMs'>;

/** One network per UTC day, kept until the alerts or the fresh realtime updates change. */
export class NetworkCache {
  readonly #networksByDay = new Map<number, TransitNetwork>();
  #version: readonly unknown[] = [];

  /** A network that covers the search horizon on both sides of `timeMs`. */
  getNetwork(inputs: NetworkInputs, timeMs: number): TransitNetwork {
    this.#dropOutdatedNetworks(inputs);

    const dayNumber = Math.floor(timeMs / MILLISECONDS_PER_DAY);
    const network =
      this.#networksByDay.get(dayNumber) ??
      buildNetwork({
        ...inputs,
        fromMs: dayNumber * MILLISECONDS_PER_DAY - SEARCH_HORIZON_S * 1000,
        toMs: (dayNumber + 1) * MILLISECONDS_PER_DAY + SEARCH_HORIZON_S * 1000,
      });

    // A Map iterates in insertion order, so reinserting leaves the least recently used day first.
    this.#networksByDay.delete(dayNumber);
    this.#networksByDay.set(dayNumber, network);
    for (const oldDayNumber of [...this.#networksByDay.keys()].slice(0, -MAX_NETWORK_COUNT)) {
      this.#networksByDay.delete(oldDayNumber);
    }
    return network;
  }

  #dropOutdatedNetworks({ alerts, realtime, nowMs }: NetworkInputs): void {
    const freshUpdateCount = realtime.tripUpdates.filter((item) => isFresh(item, nowMs)).length;
    const version = [alerts, realtime, freshUpdateCount];
    if (version.some((part, index) => part !== this.#version[index])) this.#networksByDay.clear();
    this.#version = version;
  }
}
