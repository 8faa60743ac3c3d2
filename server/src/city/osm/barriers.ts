import type { StreetProfile } from '@ochava/engine/streets/street-profiles.ts';

import type { OsmNode, OsmTags } from './osm-elements.ts';
import { isStepObstacleNode } from './step-free-access.ts';
import type { StreetWay } from './street-ways.ts';
import { getTaggedAccess, isRoad } from './way-access.ts';

const PROFILES: readonly StreetProfile[] = ['walk', 'stepFree', 'bike', 'bus'];
const WALLS = ['wall', 'fence', 'hedge', 'retaining_wall', 'ditch'];
const STILES = ['stile', 'turnstile', 'full-height_turnstile', 'kissing_gate'];
const BOLLARDS = ['bollard', 'block', 'chain', 'planter', 'log', 'debris', 'jersey_barrier'];

/** The `barrier` values that stop a profile unless an access tag allows it. A gate stops none. */
const BLOCKING_BARRIERS: Readonly<Record<StreetProfile, readonly string[]>> = {
  walk: WALLS,
  stepFree: [...WALLS, ...STILES],
  bike: [...WALLS, ...STILES],
  bus: [...WALLS, ...STILES, ...BOLLARDS, 'cycle_barrier', 'motorcycle_barrier'],
};

/** Returns the profiles that cannot pass `nodeId` along `way`. */
export type ListBlockedProfiles = (way: StreetWay, nodeId: number) => StreetProfile[];

export function isObstacleNode(tags: OsmTags): boolean {
  return 'barrier' in tags || isStepObstacleNode(tags);
}

function isBlockedByBarrier(tags: OsmTags, profile: StreetProfile): boolean {
  const { barrier, locked, wheelchair } = tags;
  if (barrier === undefined) return false;
  const { own, general } = getTaggedAccess(tags, profile);
  // `foot=yes` on a stile does not admit a wheelchair.
  if (profile === 'stepFree' && STILES.includes(barrier) && wheelchair !== 'yes') return true;
  if (own) return own === 'denied';
  return general === 'denied' || locked === 'yes' || BLOCKING_BARRIERS[profile].includes(barrier);
}

function listEndNodeIds({ nodeIds }: StreetWay): (number | undefined)[] {
  return [nodeIds[0], nodeIds.at(-1)];
}

export function createBarrierLookup(
  nodes: readonly OsmNode[],
  ways: readonly StreetWay[],
): ListBlockedProfiles {
  const obstacles = nodes.filter(({ tags }) => isObstacleNode(tags));
  const tagsByNodeId = new Map(obstacles.map(({ id, tags }) => [id, tags]));
  const endNodeIds = new Set(ways.flatMap(listEndNodeIds));

  return (way, nodeId) => {
    const tags = tagsByNodeId.get(nodeId);
    if (!tags) return [];
    // A gate that is mapped where a driveway meets a road closes the driveway, not the road.
    const isBranchGate = endNodeIds.has(nodeId) && !listEndNodeIds(way).includes(nodeId);
    if (isRoad(way.tags) && isBranchGate) return [];

    const isStep = !isRoad(way.tags) && isStepObstacleNode(tags);
    return PROFILES.filter(
      (profile) => isBlockedByBarrier(tags, profile) || (profile === 'stepFree' && isStep),
    );
  };
}
