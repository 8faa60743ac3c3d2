import { calculateDistance, findMinimum, interpolateSegment, type Vector } from './geometry.ts';
import type { OsmFeature } from './osm-pbf.ts';
import type { StreetNetwork } from './street-network.ts';

/** A point on the river, midway between two road bridges. */
const FOOTBRIDGE_POSITION: Vector = [1340, 1850];
const STAIRS_FRACTION = 0.04;

function findTrailNode({ edges }: StreetNetwork, trailName: string): Vector {
  const nodes = edges.filter(({ street }) => street.tags.name === trailName).map(({ to }) => to);
  return findMinimum(nodes, (node) => calculateDistance(node, FOOTBRIDGE_POSITION));
}

/** A footbridge with stairs at both ends, so a step-free walk detours over a road bridge. */
export function createFootbridgeFeatures(network: StreetNetwork): OsmFeature[] {
  const from = findTrailNode(network, 'Riverwalk');
  const to = findTrailNode(network, 'Towpath Trail');
  const deckStart = interpolateSegment({ from, to }, STAIRS_FRACTION);
  const deckEnd = interpolateSegment({ from, to }, 1 - STAIRS_FRACTION);
  const name = 'Heron Footbridge';
  return [
    { path: [from, deckStart], tags: { highway: 'steps', name } },
    { path: [deckStart, deckEnd], tags: { highway: 'footway', name, bridge: 'yes', layer: '1' } },
    { path: [deckEnd, to], tags: { highway: 'steps', name } },
  ];
}
