import {
  FORBIDDEN,
  getArcPenalty,
  getFirstArcSlot,
  getHeadNode,
  getOutgoingArc,
  getReverseArc,
  getTailNode,
  type StreetGraph,
} from './street-graph.ts';

export type StreetTopology = Pick<StreetGraph, 'nodeArcOffsets' | 'outgoingArcs' | 'arcHeadNodes'>;

function findReachableNodes(
  topology: StreetTopology,
  seedNode: number,
  canFollowArc: (arc: number) => boolean,
): Set<number> {
  const reachedNodes = new Set([seedNode]);
  // A Set iterates over entries added during the loop, which makes this a breadth-first search.
  for (const node of reachedNodes) {
    const endSlot = getFirstArcSlot(topology, node + 1);
    for (let slot = getFirstArcSlot(topology, node); slot < endSlot; slot++) {
      const arc = getOutgoingArc(topology, slot);
      if (canFollowArc(arc)) reachedNodes.add(getHeadNode(topology, arc));
    }
  }
  return reachedNodes;
}

/** Returns the largest strongly connected component, found with the forward-backward algorithm. */
function findMainComponent(topology: StreetTopology, penalties: Uint8Array): Set<number> {
  const isAllowed = (arc: number): boolean => getArcPenalty(penalties, arc) !== FORBIDDEN;
  const unassignedNodes = new Set(topology.arcHeadNodes.filter((_, arc) => isAllowed(arc)));
  let mainComponent = new Set<number>();

  for (const seedNode of unassignedNodes) {
    if (mainComponent.size >= unassignedNodes.size) break;
    const descendants = findReachableNodes(
      topology,
      seedNode,
      (arc) => isAllowed(arc) && unassignedNodes.has(getHeadNode(topology, arc)),
    );
    const component = findReachableNodes(
      topology,
      seedNode,
      (arc) => isAllowed(getReverseArc(arc)) && descendants.has(getHeadNode(topology, arc)),
    );
    for (const node of component) unassignedNodes.delete(node);
    if (component.size > mainComponent.size) mainComponent = component;
  }
  return mainComponent;
}

/**
 * Returns a copy of `penalties` that forbids all arcs outside the main component, such as one-way
 * streets that leave the OSM extract.
 */
export function restrictToMainComponent(
  topology: StreetTopology,
  penalties: Uint8Array,
): Uint8Array {
  const mainComponent = findMainComponent(topology, penalties);
  return penalties.map((penalty, arc) =>
    mainComponent.has(getTailNode(topology, arc)) && mainComponent.has(getHeadNode(topology, arc))
      ? penalty
      : FORBIDDEN,
  );
}
