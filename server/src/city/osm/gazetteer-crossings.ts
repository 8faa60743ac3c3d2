import { calculateDistanceMeters, type Point, toPoint } from '@ochava/contract';
import { getItem } from '@ochava/engine/common/get-item.ts';
import type { StreetCrossing } from '@ochava/engine/search/gazetteer.ts';

import { clusterItems } from './cluster-items.ts';
import { calculateCenter } from './element-center.ts';
import { listRoundabouts, locateCorner } from './gazetteer-roundabouts.ts';
import type { StreetWay } from './street-ways.ts';

/** Junctions of two streets within this distance are one crossing of divided carriageways. */
const CROSSING_RADIUS_M = 100;

interface WayGroup {
  readonly id: string;
  readonly ways: readonly StreetWay[];
}

/** A node of a street. */
interface StreetNode extends Point {
  readonly streetId: string;
  readonly nodeId: number;
}

interface Junction extends StreetCrossing {
  readonly ownStreetId: string;
}

/** Returns a junction for each ordered pair of different streets among `nodes`. */
function pairStreets(nodes: readonly StreetNode[], locate: (pair: Point[]) => Point): Junction[] {
  const streetNodes = [...new Map(nodes.map((node) => [node.streetId, node])).values()];
  return streetNodes.flatMap((own) =>
    streetNodes
      .filter((other) => other !== own)
      .map((other) => ({
        ownStreetId: own.streetId,
        streetId: other.streetId,
        ...locate([own, other]),
      })),
  );
}

function mergeJunctions(junctions: readonly Junction[]): StreetCrossing[] {
  return [...Map.groupBy(junctions, ({ streetId }) => streetId)].flatMap(([streetId, points]) =>
    clusterItems(
      points,
      (left, right) => calculateDistanceMeters(left, right) <= CROSSING_RADIUS_M,
    ).map((cluster) => ({ streetId, ...calculateCenter(cluster) })),
  );
}

/** Maps a street's id to its crossings. Streets cross where they share a node or a roundabout. */
export function findCrossings(
  streets: readonly WayGroup[],
  allWays: readonly StreetWay[],
): Map<string, StreetCrossing[]> {
  const nodes = streets.flatMap(({ id, ways }) =>
    ways.flatMap(({ nodeIds, coordinates }) =>
      coordinates.map((coordinate, index) => ({
        streetId: id,
        nodeId: getItem(nodeIds, index),
        ...toPoint(coordinate),
      })),
    ),
  );
  const nodesById = Map.groupBy(nodes, ({ nodeId }) => nodeId);
  const junctions = [
    ...[...nodesById.values()].flatMap((sameNodes) => pairStreets(sameNodes, calculateCenter)),
    ...listRoundabouts(allWays).flatMap((roundabout) =>
      pairStreets(
        [...roundabout.nodeIds].flatMap((nodeId) => nodesById.get(nodeId) ?? []),
        (entries) => locateCorner(roundabout, entries),
      ),
    ),
  ];
  const junctionsByStreetId = Map.groupBy(junctions, ({ ownStreetId }) => ownStreetId);
  return new Map(
    [...junctionsByStreetId].map(([id, ownJunctions]) => [id, mergeJunctions(ownJunctions)]),
  );
}
