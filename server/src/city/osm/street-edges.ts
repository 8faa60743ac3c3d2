import type { StreetEdge } from '@ochava/engine/streets/build-street-graph.ts';
import { FORBIDDEN } from '@ochava/engine/streets/street-graph.ts';

import type { ResolveStreetName, StreetWay } from './street-ways.ts';
import { getWayPenalties } from './way-penalties.ts';

function findJunctionNodeIds(ways: readonly StreetWay[]): Set<number> {
  const seenNodeIds = new Set<number>();
  const junctionNodeIds = new Set<number>();
  for (const { nodeIds } of ways) {
    for (const nodeId of nodeIds) {
      if (seenNodeIds.has(nodeId)) junctionNodeIds.add(nodeId);
      else seenNodeIds.add(nodeId);
    }
  }
  return junctionNodeIds;
}

/** Splits the ways that any profile may use at their junctions. */
export function buildStreetEdges(
  ways: readonly StreetWay[],
  resolveStreetName: ResolveStreetName,
): StreetEdge[] {
  const junctionNodeIds = findJunctionNodeIds(ways);
  const edges: StreetEdge[] = [];

  for (const { tags, nodeIds, coordinates, bikeFacilities } of ways) {
    const penalties = {
      walk: getWayPenalties(tags, 'walk', bikeFacilities),
      bike: getWayPenalties(tags, 'bike', bikeFacilities),
      bus: getWayPenalties(tags, 'bus', bikeFacilities),
    };
    if (
      Object.values(penalties)
        .flat()
        .every((penalty) => penalty === FORBIDDEN)
    ) {
      continue;
    }

    let start: { nodeId: number; index: number } | undefined;
    for (const [index, nodeId] of nodeIds.entries()) {
      const isWayEnd = index === 0 || index === nodeIds.length - 1;
      if (!isWayEnd && !junctionNodeIds.has(nodeId)) continue;
      if (start) {
        const edgeCoordinates = coordinates.slice(start.index, index + 1);
        edges.push({
          fromNodeId: start.nodeId,
          toNodeId: nodeId,
          coordinates: edgeCoordinates,
          name: resolveStreetName(tags, edgeCoordinates),
          hasBikePath: [Boolean(bikeFacilities.forward), Boolean(bikeFacilities.backward)],
          penalties,
        });
      }
      start = { nodeId, index };
    }
  }
  return edges;
}
