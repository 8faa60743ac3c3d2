import { getItem } from '../common/get-item.ts';
import type { TransitNetwork } from './network.ts';
import type { TransferTable } from './transfer-table.ts';

/**
 * The part of a network in which a round can still lead to a target, given the rides that remain.
 * It ignores times. Without this pruning the slowest plans of a large city miss their speed target.
 */
export interface RoundScope {
  /** By route index, the last position that is worth a scan. It is 0 if none is. */
  readonly lastPositions: Int32Array;
  /** By node, 1 if a ride may end there. */
  readonly alightingFlags: Uint8Array;
}

export interface FeederScope extends RoundScope {
  /** By node, 1 if the last ride may start there. */
  readonly boardingFlags: Uint8Array;
}

function createScope(
  network: TransitNetwork,
  { nodes }: TransferTable,
  alightingFlags: Uint8Array,
  alightingNodes: readonly number[],
): RoundScope {
  const lastPositions = network.findLastPositions(nodes.mapToStops(alightingNodes));
  // A route can also lead anywhere through the trips that its vehicles continue as.
  if (network.continuationsByRoute.size > 0) {
    network.routes.forEach((route, routeIndex) => {
      if (network.continuationsByRoute.has(route)) lastPositions[routeIndex] = route.stopCount - 1;
    });
  }
  return { lastPositions, alightingFlags };
}

/** Returns the scope of the last round, whose rides must end at one of `targetNodes`. */
export function findTargetScope(
  network: TransitNetwork,
  transfers: TransferTable,
  targetNodes: readonly number[],
): RoundScope {
  const alightingFlags = new Uint8Array(transfers.nodes.nodeCount);
  for (const node of targetNodes) alightingFlags[node] = 1;
  return createScope(network, transfers, alightingFlags, targetNodes);
}

/** Returns an upper bound on the end of a ride in `scope` whose trip starts by `endTime`. */
export function findLatestAlightingTime(
  { routes }: TransitNetwork,
  { lastPositions }: RoundScope,
  endTime: number,
): number {
  let latestTime = -Infinity;
  for (let routeIndex = 0; routeIndex < routes.length && latestTime < endTime; routeIndex++) {
    const lastPosition = lastPositions[routeIndex] ?? 0;
    if (lastPosition === 0) continue;
    const route = getItem(routes, routeIndex);
    const lastTrip = route.trips[route.findEarliestTrip(0, endTime + 1) - 1];
    if (lastTrip) latestTime = Math.max(latestTime, lastTrip.getArrivalTime(lastPosition));
  }
  return latestTime;
}

/** Returns the scope of the round before the last, whose rides may also end one transfer from those. */
export function findFeederScope(
  network: TransitNetwork,
  transfers: TransferTable,
  targetNodes: readonly number[],
): FeederScope {
  const reversedTransfers = transfers.getMirror();
  const { starts, targetStops } = transfers.footpaths.data;
  const { lastPositions, alightingFlags } = findTargetScope(network, transfers, targetNodes);
  const boardingFlags = new Uint8Array(alightingFlags.length);
  const alightingNodes = [...targetNodes];

  function addAlightingNode(node: number): void {
    if (alightingFlags[node] === 0) alightingNodes.push(node);
    alightingFlags[node] = 1;
  }

  function addBoardingNode(node: number): void {
    boardingFlags[node] = 1;
    if (!reversedTransfers.isRegular(node)) {
      for (const { toNode } of reversedTransfers.listTransfers(node)) addAlightingNode(toNode);
      return;
    }
    addAlightingNode(node);
    for (let row = starts[node] ?? 0, end = starts[node + 1] ?? 0; row < end; row++) {
      const neighbor = targetStops[row] ?? 0;
      if (alightingFlags[neighbor] === 0) addAlightingNode(neighbor);
    }
  }

  network.routes.forEach(({ nodeIndexes }, routeIndex) => {
    for (let position = 0, end = lastPositions[routeIndex] ?? 0; position < end; position++) {
      const node = nodeIndexes[position] ?? 0;
      if (boardingFlags[node] === 0) addBoardingNode(node);
    }
  });
  return { ...createScope(network, transfers, alightingFlags, alightingNodes), boardingFlags };
}
