import type { Alert } from '@ochava/contract';

import { completeSteps } from '../src/common/steps.ts';
import type { Timetable } from '../src/timetable/timetable.ts';
import { MILLISECONDS_PER_DAY } from '../src/timetable/timetable-calendar.ts';
import { RealtimeSnapshot, type TripUpdate } from '../src/timetable/timetable-realtime.ts';
import { findJourneys } from '../src/transit/find-journeys.ts';
import { Footpaths } from '../src/transit/footpaths.ts';
import type { TransitNetwork } from '../src/transit/network.ts';
import { NetworkBuilder } from '../src/transit/network-builder.ts';
import { findRefinedJourneys, type WeightedQuery } from '../src/transit/refine-journey.ts';
import {
  getAlightingStop,
  getAlightingTime,
  getBoardingStop,
  getBoardingTime,
  type Journey,
} from '../src/transit/ride.ts';
import { TransferTable } from '../src/transit/transfer-table.ts';
import { TEST_DATE, toClockTime, toInstant } from './build-disruption.ts';

const EPOCH_MS = Date.parse(TEST_DATE);
const WALK_WEIGHT = 2;

/** Times are seconds since the start of `TEST_DATE`. */
export interface RideDescription {
  readonly tripId: string;
  readonly from: string;
  readonly departureTime: number;
  readonly to: string;
  readonly arrivalTime: number;
}

export interface SearchDescription {
  /** A stop id, or the walking seconds by stop id. */
  readonly from: string | Readonly<Record<string, number>>;
  readonly to: string | Readonly<Record<string, number>>;
  /**
   * The requested time as `HH:MM`. The freshness of `tripUpdates` is evaluated at the same time.
   */
  readonly time: string;
  readonly isArriveBy?: boolean;
  readonly footpaths?: readonly (readonly [from: string, to: string, durationS: number])[];
  readonly tripUpdates?: readonly TripUpdate[];
  readonly alerts?: readonly Alert[];
  readonly avoidsCuts?: boolean;
  readonly maxRideCount?: number;
  readonly isStepFree?: boolean;
  readonly isRefined?: boolean;
}

function getStopIndex(timetable: Timetable, stopId: string): number {
  const stopIndex = timetable.findStopIndex(stopId);
  if (stopIndex === undefined) throw new RangeError(`stopId "${stopId}" is not in the timetable`);
  return stopIndex;
}

function buildTransfers(timetable: Timetable, search: SearchDescription): TransferTable {
  const pairs = (search.footpaths ?? []).map(([from, to, durationS]) => ({
    fromStop: getStopIndex(timetable, from),
    toStop: getStopIndex(timetable, to),
    durationS,
  }));
  return new TransferTable({
    timetable,
    stops: timetable.stops,
    footpaths: Footpaths.fromPairs(timetable.stops.length, pairs),
    isStepFree: search.isStepFree ?? false,
    walkSpeed: 'normal',
  });
}

function buildTestNetwork(timetable: Timetable, search: SearchDescription): TransitNetwork {
  const builder = new NetworkBuilder({
    timetable,
    stops: timetable.stops,
    alerts: search.alerts ?? [],
    fromMs: EPOCH_MS,
    toMs: EPOCH_MS + 2 * MILLISECONDS_PER_DAY,
  });
  const nowMs = Date.parse(toInstant(search.time));
  return completeSteps(builder.buildNetwork(new RealtimeSnapshot(search.tripUpdates), nowMs));
}

function buildQuery(timetable: Timetable, search: SearchDescription): WeightedQuery {
  const mapWalks = (walks: SearchDescription['from']): WeightedQuery['sources'] =>
    new Map(
      Object.entries(typeof walks === 'string' ? { [walks]: 0 } : walks).map(([id, durationS]) => [
        getStopIndex(timetable, id),
        { durationS, costS: durationS * WALK_WEIGHT },
      ]),
    );
  return {
    sources: mapWalks(search.from),
    targets: mapWalks(search.to),
    transfers: buildTransfers(timetable, search),
    time: (Date.parse(toInstant(search.time)) - EPOCH_MS) / 1000,
    isArriveBy: search.isArriveBy ?? false,
    maxDurationS: 12 * 3600,
    maxRideCount: search.maxRideCount ?? 4,
    minRideGainS: 0,
    excludedLineIndexes: new Set(),
    avoidsCuts: search.avoidsCuts ?? false,
  };
}

/** Searches `TEST_DATE` and the day after it. */
export function searchTransit(
  timetable: Timetable,
  search: SearchDescription,
): RideDescription[][] {
  const network = buildTestNetwork(timetable, search);
  const query = buildQuery(timetable, search);
  const describeJourney = (journey: Journey): RideDescription[] =>
    journey.map((ride) => ({
      tripId: timetable.getTripId(ride.trip.instance.tripIndex),
      from: network.getStop(getBoardingStop(ride)).id,
      departureTime: getBoardingTime(ride),
      to: network.getStop(getAlightingStop(ride)).id,
      arrivalTime: getAlightingTime(ride),
    }));
  const journeys = search.isRefined
    ? completeSteps(findRefinedJourneys(network, query))
    : findJourneys(network, query).journeys;
  return journeys.map(describeJourney);
}

/** Formats each journey as `A 08:00 120-1 B 08:10, B 08:15 130-1 C 08:30`. */
export function listJourneys(timetable: Timetable, search: SearchDescription): string[] {
  const formatTime = (time: number): string => toClockTime(new Date(EPOCH_MS + time * 1000));
  const formatRide = ({ tripId, from, departureTime, to, arrivalTime }: RideDescription): string =>
    `${from} ${formatTime(departureTime)} ${tripId} ${to} ${formatTime(arrivalTime)}`;
  return searchTransit(timetable, search).map((rides) => rides.map(formatRide).join(', '));
}
