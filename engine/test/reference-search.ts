// An exhaustive transit search over plain data that shares no code with the router.

import type { RideDescription } from './search-transit.ts';

const TRANSFER_TIME_S = 60;

/** Times are seconds; `end` is exclusive. */
interface Period {
  readonly start: number;
  readonly end: number;
}

interface ReferenceVisit {
  readonly stopId: string;
  readonly arrivalTime: number;
  readonly departureTime: number;
  readonly canBoard: boolean;
  readonly canAlight: boolean;
}

interface ReferenceTrip {
  readonly tripId: string;
  readonly lineId: string;
  readonly visits: readonly ReferenceVisit[];
}

/** The first matching rule applies. An undefined line matches every line. */
interface ReferenceRule {
  readonly fromStopId: string;
  readonly toStopId: string;
  readonly fromLineId: string | undefined;
  readonly toLineId: string | undefined;
  /** Infinity forbids the transfer. */
  readonly minTimeS: number;
}

interface ReferenceScenario {
  readonly rules: readonly ReferenceRule[];
  readonly trips: readonly ReferenceTrip[];
  readonly closure: Period & { readonly lineId: string; readonly stopId: string };
  readonly avoidedCut?: Period & { readonly lineId: string; readonly stopIds: readonly string[] };
  readonly footpaths: readonly (readonly [string, string, number])[];
  readonly from: Readonly<Record<string, number>>;
  readonly to: Readonly<Record<string, number>>;
  readonly maxRideCount: number;
}

/** The times of a journey include the walks from the origin and to the destination. */
interface ReferenceJourney {
  readonly rideCount: number;
  readonly startTime: number;
  readonly endTime: number;
}

function isOverlapping({ start, end }: Period, fromTime: number, toTime: number): boolean {
  return toTime >= start && fromTime < end;
}

function listTripRides(
  { closure, avoidedCut }: ReferenceScenario,
  { tripId, lineId, visits }: ReferenceTrip,
): RideDescription[] {
  const isClosed = ({ stopId, arrivalTime, departureTime }: ReferenceVisit): boolean =>
    closure.lineId === lineId &&
    closure.stopId === stopId &&
    isOverlapping(closure, arrivalTime, departureTime);
  const isCut = (from: ReferenceVisit, to: ReferenceVisit): boolean =>
    avoidedCut?.lineId === lineId &&
    String(avoidedCut.stopIds) === String([from.stopId, to.stopId]) &&
    isOverlapping(avoidedCut, from.departureTime, to.arrivalTime);

  const rides: RideDescription[] = [];
  for (const [index, first] of visits.entries()) {
    if (!first.canBoard || isClosed(first)) continue;
    let previous = first;
    for (const last of visits.slice(index + 1)) {
      if (isCut(previous, last)) break;
      previous = last;
      if (!last.canAlight || isClosed(last)) continue;
      const { stopId: from, departureTime } = first;
      rides.push({ tripId, from, departureTime, to: last.stopId, arrivalTime: last.arrivalTime });
    }
  }
  return rides;
}

export function listAllowedRides(scenario: ReferenceScenario): RideDescription[] {
  return scenario.trips.flatMap((trip) => listTripRides(scenario, trip));
}

export function canTransfer(
  { footpaths, rules }: ReferenceScenario,
  first: RideDescription,
  second: RideDescription,
): boolean {
  const footpath = footpaths.find((item) => item.includes(first.to) && item.includes(second.from));
  const walkS = first.to === second.from ? 0 : (footpath?.[2] ?? Infinity);
  const isOnLine = ({ tripId }: RideDescription, lineId = ''): boolean => tripId.startsWith(lineId);
  const rule = rules.find(
    ({ fromStopId, toStopId, fromLineId, toLineId }) =>
      fromStopId === first.to &&
      toStopId === second.from &&
      isOnLine(first, fromLineId) &&
      isOnLine(second, toLineId),
  );
  const minTimeS = rule ? Math.max(walkS, rule.minTimeS) : walkS + TRANSFER_TIME_S;
  return first.arrivalTime + minTimeS <= second.departureTime;
}

/** Returns the journey with the latest start for each ride count and each possible last ride. */
export function listReferenceJourneys(scenario: ReferenceScenario): ReferenceJourney[] {
  const journeys: ReferenceJourney[] = [];
  let prefixes = listAllowedRides(scenario).map((ride) => ({
    ride,
    startTime: ride.departureTime - (scenario.from[ride.from] ?? Infinity),
  }));
  for (let rideCount = 1; rideCount <= scenario.maxRideCount; rideCount++) {
    const reached = prefixes.filter(({ startTime }) => startTime > -Infinity);
    for (const { ride, startTime } of reached) {
      const endTime = ride.arrivalTime + (scenario.to[ride.to] ?? Infinity);
      if (endTime < Infinity) journeys.push({ rideCount, startTime, endTime });
    }
    prefixes = prefixes.map(({ ride }) => {
      const feeders = reached.filter((prefix) => canTransfer(scenario, prefix.ride, ride));
      return { ride, startTime: Math.max(...feeders.map(({ startTime }) => startTime)) };
    });
  }
  return journeys;
}
