import { getItem } from '../common/get-item.ts';
import { mapInSteps, type Steps } from '../common/steps.ts';
import { findJourneys, type JourneyQuery } from './find-journeys.ts';
import type { TransitNetwork } from './network.ts';
import {
  countBoardings,
  getAlightingStop,
  getAlightingTime,
  getBoardingStop,
  getBoardingTime,
  type Journey,
  mirrorRide,
  type Ride,
} from './ride.ts';
import type { TransferTable } from './transfer-table.ts';

/** The walking time in seconds that is equivalent to one second of spare time at a transfer. */
const SPARE_TIME_WEIGHT = 0.15;
/** The walking time in seconds that a transfer which the feed recommends or times is worth. */
const PREFERRED_TRANSFER_BONUS_S = 120;

/**
 * Maps a stop index to its access time. `costS` is `durationS`, weighted relative to in-vehicle
 * time.
 */
type StopCosts = ReadonlyMap<number, { readonly durationS: number; readonly costS: number }>;

export interface WeightedQuery extends JourneyQuery {
  readonly sources: StopCosts;
  readonly targets: StopCosts;
}

/**
 * RAPTOR boards as early as it can and then waits at a transfer. A search in the opposite
 * direction, from the time that the journey achieves, moves that wait to before the departure.
 */
function minimizeTransferWait(
  network: TransitNetwork,
  journey: Journey,
  query: JourneyQuery,
  boardingTimes: Int32Array,
): Journey {
  const boardingCount = countBoardings(journey);
  if (boardingCount === 1) return journey;

  const firstRide = getItem(journey, 0);
  const lastRide = getItem(journey, journey.length - 1);
  const accessS = query.sources.get(getBoardingStop(firstRide))?.durationS ?? 0;
  const egressS = query.targets.get(getAlightingStop(lastRide))?.durationS ?? 0;
  const startTime = getBoardingTime(firstRide) - accessS;
  const endTime = getAlightingTime(lastRide) + egressS;
  // The opposite search has a single source: the stop at which the original search ended.
  const oppositeStart = query.isArriveBy
    ? { time: startTime, sources: new Map([[getBoardingStop(firstRide), { durationS: accessS }]]) }
    : { time: endTime, targets: new Map([[getAlightingStop(lastRide), { durationS: egressS }]]) };
  const { journeys: oppositeJourneys } = findJourneys(network, {
    ...query,
    ...oppositeStart,
    isArriveBy: !query.isArriveBy,
    maxDurationS: endTime - startTime,
    maxRideCount: boardingCount,
    oppositeBoardingTimes: boardingTimes,
  });
  return oppositeJourneys.at(-1) ?? journey;
}

/**
 * Moves the boarding of `ride` to the source with the lowest cost for which the departure from the
 * origin is not before `earliestTime`.
 */
function chooseBoardingStop(ride: Ride, sources: StopCosts, earliestTime: number): Ride {
  const { route, trip } = ride;
  let { boardingPosition } = ride;
  let lowestCost = Infinity;
  for (let position = 0; position < ride.alightingPosition; position++) {
    const source = sources.get(route.getStop(position));
    if (!source || !route.canBoard(position)) continue;
    if (route.hasCutBetween(position, ride.boardingPosition)) continue;

    const departureTime = trip.getDepartureTime(position);
    const cost = source.costS - departureTime;
    if (departureTime - source.durationS >= earliestTime && cost < lowestCost) {
      lowestCost = cost;
      boardingPosition = position;
    }
  }
  return { ...ride, boardingPosition };
}

function chooseAlightingStop(ride: Ride, targets: StopCosts, latestTime: number): Ride {
  const { alightingPosition } = mirrorRide(
    chooseBoardingStop(mirrorRide(ride), targets, -latestTime),
  );
  return { ...ride, alightingPosition };
}

/** Returns the positions at which the ride can end without crossing an additional cut. */
function listAlightingPositions({ route, boardingPosition, alightingPosition }: Ride): number[] {
  const positions: number[] = [];
  for (let position = boardingPosition + 1; position < route.stopCount; position++) {
    if (position > alightingPosition && route.isCutBefore(position)) break;
    if (route.canAlight(position)) positions.push(position);
  }
  return positions;
}

/**
 * Moves the transfer between the trips of `from` and `to` to the pair of stops with the lowest
 * walking cost.
 */
function chooseTransferStops(transfers: TransferTable, from: Ride, to: Ride): [Ride, Ride] {
  const boardingPositionsByNode = Map.groupBy(
    listAlightingPositions(mirrorRide(to)).map((position) => to.route.stopCount - 1 - position),
    (position) => to.route.getNode(position),
  );
  const isBoardingNode = (node: number): boolean => boardingPositionsByNode.has(node);
  let bestRides: [Ride, Ride] = [from, to];
  let lowestCost = Infinity;
  for (const alightingPosition of listAlightingPositions(from)) {
    const arrivalTime = from.trip.getArrivalTime(alightingPosition);
    if (arrivalTime > getAlightingTime(to)) break;

    const alightingNode = from.route.getNode(alightingPosition);
    for (const transfer of transfers.listTransfers(alightingNode, isBoardingNode)) {
      for (const boardingPosition of boardingPositionsByNode.get(transfer.toNode) ?? []) {
        const spareS = to.trip.getDepartureTime(boardingPosition) - arrivalTime - transfer.minTimeS;
        const bonusS = transfer.isPreferred ? PREFERRED_TRANSFER_BONUS_S : 0;
        const cost = transfer.walkS - bonusS - spareS * SPARE_TIME_WEIGHT;
        if (spareS < 0 || cost >= lowestCost) continue;
        lowestCost = cost;
        bestRides = [
          { ...from, alightingPosition },
          { ...to, boardingPosition },
        ];
      }
    }
  }
  return bestRides;
}

function minimizeWalking(journey: Journey, query: WeightedQuery): Journey {
  const { sources, targets, time, isArriveBy, transfers } = query;
  const rides = [...journey];
  const lastIndex = rides.length - 1;
  rides[0] = chooseBoardingStop(getItem(rides, 0), sources, isArriveBy ? -Infinity : time);
  rides[lastIndex] = chooseAlightingStop(
    getItem(rides, lastIndex),
    targets,
    isArriveBy ? time : Infinity,
  );
  for (let index = 0; index < lastIndex; index++) {
    if (getItem(rides, index + 1).staysOnBoard) continue;
    const pair = chooseTransferStops(transfers, getItem(rides, index), getItem(rides, index + 1));
    rides.splice(index, 2, ...pair);
  }
  return rides;
}

/** Finds the journeys of `query` by time alone, then reduces the waiting and walking of each. */
export function* findRefinedJourneys(
  network: TransitNetwork,
  query: WeightedQuery,
): Steps<Journey[]> {
  if (query.isArriveBy) yield* network.prepareMirror();
  const search = findJourneys(network, query);
  const boardingTimes = search.boardingTimes.slice();
  yield;
  if (search.journeys.some((journey) => countBoardings(journey) > 1))
    yield* network.prepareMirror();
  return yield* mapInSteps(search.journeys, (journey) =>
    minimizeWalking(minimizeTransferWait(network, journey, query, boardingTimes), query),
  );
}
