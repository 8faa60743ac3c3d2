import { createPolyline, slicePolyline } from '@ochava/contract';
import type { StreetEdge } from '@ochava/engine/streets/build-street-graph.ts';
import { FORBIDDEN } from '@ochava/engine/streets/street-graph.ts';
import type { StreetProfile } from '@ochava/engine/streets/street-profiles.ts';

import type { ListBlockedProfiles } from './barriers.ts';
import { hasStairs } from './step-free-access.ts';
import type { ResolveStreetName, StreetWay } from './street-ways.ts';
import { getWayPenalties } from './way-penalties.ts';

/** A barrier becomes a forbidden edge of this length on each side, so that both stay reachable. */
const BARRIER_LENGTH_M = 0.5;

export interface WayEdge extends StreetEdge {
  readonly wayId: number;
}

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

/** Splits off the part of `edge` next to its `barrierEnd`, and forbids it to `profiles`. */
function splitAtBarrier(
  edge: WayEdge,
  barrierEnd: 'start' | 'end',
  profiles: readonly StreetProfile[],
): { readonly openEdge: WayEdge; readonly barrierEdges: WayEdge[] } {
  if (profiles.length === 0) return { openEdge: edge, barrierEdges: [] };

  const polyline = createPolyline(edge.coordinates);
  const barrierM = Math.min(BARRIER_LENGTH_M, polyline.lengthM / 2);
  const splitM = barrierEnd === 'start' ? barrierM : polyline.lengthM - barrierM;
  const splitNodeId = [edge.wayId, edge.fromNodeId, edge.toNodeId, barrierEnd].join();
  const first = {
    ...edge,
    toNodeId: splitNodeId,
    coordinates: slicePolyline(polyline, { fromM: 0, toM: splitM }),
  };
  const second = {
    ...edge,
    fromNodeId: splitNodeId,
    coordinates: slicePolyline(polyline, { fromM: splitM, toM: polyline.lengthM }),
  };
  const [barrierEdge, openEdge] = barrierEnd === 'start' ? [first, second] : [second, first];
  const penalties = { ...edge.penalties };
  for (const profile of profiles) penalties[profile] = [FORBIDDEN, FORBIDDEN];
  return { openEdge, barrierEdges: [{ ...barrierEdge, penalties }] };
}

/** Splits the ways that any profile may use at their junctions and barriers. */
export function buildStreetEdges(
  ways: readonly StreetWay[],
  resolveStreetName: ResolveStreetName,
  listBlockedProfiles: ListBlockedProfiles,
): WayEdge[] {
  const junctionNodeIds = findJunctionNodeIds(ways);
  const edges: WayEdge[] = [];

  for (const way of ways) {
    const { tags, nodeIds, coordinates, bikeFacilities } = way;
    const penalties = {
      walk: getWayPenalties(tags, 'walk', bikeFacilities),
      stepFree: getWayPenalties(tags, 'stepFree', bikeFacilities),
      bike: getWayPenalties(tags, 'bike', bikeFacilities),
      bus: getWayPenalties(tags, 'bus', bikeFacilities),
    };
    const isUsable = (directed: readonly number[]): boolean => Math.min(...directed) !== FORBIDDEN;
    // Private stairs stay in the graph, so that a step-free point does not snap across them.
    if (!Object.values(penalties).some(isUsable) && !hasStairs(tags)) continue;

    let start: { nodeId: number; index: number; blockedProfiles: StreetProfile[] } | undefined;
    for (const [index, nodeId] of nodeIds.entries()) {
      const blockedProfiles = listBlockedProfiles(way, nodeId).filter((profile) =>
        isUsable(penalties[profile]),
      );
      const isWayEnd = index === 0 || index === nodeIds.length - 1;
      if (!isWayEnd && !junctionNodeIds.has(nodeId) && blockedProfiles.length === 0) continue;
      if (start) {
        const edgeCoordinates = coordinates.slice(start.index, index + 1);
        const edge: WayEdge = {
          wayId: way.id,
          fromNodeId: start.nodeId,
          toNodeId: nodeId,
          coordinates: edgeCoordinates,
          name: resolveStreetName(tags, edgeCoordinates),
          hasStairs: hasStairs(tags),
          hasBikePath: [Boolean(bikeFacilities.forward), Boolean(bikeFacilities.backward)],
          penalties,
        };
        const atStart = splitAtBarrier(edge, 'start', start.blockedProfiles);
        const atEnd = splitAtBarrier(atStart.openEdge, 'end', blockedProfiles);
        edges.push(...atStart.barrierEdges, atEnd.openEdge, ...atEnd.barrierEdges);
      }
      start = { nodeId, index, blockedProfiles };
    }
  }
  return edges;
}
