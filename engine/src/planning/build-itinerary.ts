import type { Itinerary, Leg } from '@ochava/contract';

import type { StreetRouter } from '../streets/street-router.ts';
import { findLaterDepartures } from '../transit/later-departures.ts';
import type { TransferTable } from '../transit/transfer-table.ts';
import type { Walker } from '../transit/walker.ts';
import { buildBusLeg, buildStreetLeg } from './build-legs.ts';
import { type Candidate, scheduleStages } from './candidate.ts';
import { calculateFare, type Tariff } from './fare.ts';

const LATER_DEPARTURE_COUNT = 3;
const LATER_DEPARTURE_RANGE_MS = 2 * 3_600_000;

interface ItineraryContext {
  readonly streetRouter: StreetRouter;
  readonly walker: Walker;
  readonly tariff: Tariff;
  readonly transfers: TransferTable;
}

/**
 * The id omits times and walks, so it stays equal after a realtime update or a move of the origin.
 */
function createItineraryId(legs: readonly Leg[]): string {
  const rideIds = legs
    .filter((leg) => leg.mode !== 'walk')
    .map((leg) => {
      if (leg.mode === 'bus')
        return `bus:${leg.serviceDate}:${leg.tripId}:${leg.fromStopId}:${leg.toStopId}`;
      return leg.fromStationId === null
        ? 'ownBike'
        : `bike:${leg.fromStationId}:${leg.toStationId}`;
    });
  return rideIds.length === 0 ? 'walk' : rideIds.join('|');
}

function listLaterDepartures({ stages }: Candidate, { isStepFree }: TransferTable): string[] {
  const firstBus = stages.find((stage) => stage.mode === 'bus');
  if (!firstBus) return [];

  const { network, ride, startMs } = firstBus;
  return findLaterDepartures(network, ride, { maxCount: LATER_DEPARTURE_COUNT, isStepFree })
    .map((time) => network.toDate(time))
    .filter((date) => date.getTime() - startMs <= LATER_DEPARTURE_RANGE_MS)
    .map((date) => date.toISOString());
}

/**
 * Returns the difference of the displayed start and end times, which omit seconds. A walk has its
 * rounded duration instead, which does not depend on the second at which it starts.
 */
function getDurationMin({ stages, startMs, endMs }: Candidate): number {
  if (stages.every(({ mode }) => mode === 'walk')) return Math.round((endMs - startMs) / 60_000);
  return Math.floor(endMs / 60_000) - Math.floor(startMs / 60_000);
}

export function buildItinerary(
  { streetRouter, walker, tariff, transfers }: ItineraryContext,
  candidate: Candidate,
): Itinerary {
  const legs = scheduleStages(candidate.stages, candidate.startMs).map(
    ({ stage, startMs, endMs }) => ({
      ...(stage.mode === 'bus' ? buildBusLeg(stage) : buildStreetLeg(streetRouter, stage, walker)),
      start: new Date(startMs).toISOString(),
      end: new Date(endMs).toISOString(),
    }),
  );
  return {
    id: createItineraryId(legs),
    durationMin: Math.max(1, getDurationMin(candidate)),
    fare: calculateFare(legs, tariff),
    legs,
    hasCut: candidate.hasCut,
    alertIds: [...new Set(legs.flatMap(({ alertIds }) => alertIds))],
    laterDepartures: listLaterDepartures(candidate, transfers),
  };
}
