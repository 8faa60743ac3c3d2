import {
  calculateDistance,
  findIntersectionFraction,
  interpolateSegment,
  type Segment,
  toSegments,
  type Vector,
} from './geometry.ts';
import { AVENUES, type Street } from './layout.ts';
import { createSegmentIndex } from './segment-index.ts';
import { createGridStreets } from './street-grids.ts';
import { formatCornerName } from './street-names.ts';
import { createObstaclePredicate } from './street-obstacles.ts';

/** A street between two nodes. Edges that meet share the same `Vector` object. */
export interface Edge extends Segment {
  readonly street: Street;
  /** Whether the edge follows the order of the street's path, as one-way traffic does. */
  readonly isForward: boolean;
}

export interface StreetNetwork {
  /** The edges that follow their street's path, grouped by street and in path order. */
  readonly forwardEdges: readonly Edge[];
  /** The edges of both directions. */
  readonly edges: readonly Edge[];
  getOutgoingEdges(node: Vector): readonly Edge[];
}

/** A road that ends farther than this from the centre leaves the map, and is no dead end. */
const MAP_EXIT_DISTANCE_M = 5000;

export function createStreetNetwork(): StreetNetwork {
  const isObstructed = createObstaclePredicate();
  const forwardEdges = splitAtIntersections([...AVENUES, ...createGridStreets()]).filter(
    (edge) => AVENUES.includes(edge.street) || !isObstructed(edge),
  );
  return removeDeadEnds(toNetwork(forwardEdges));
}

/**
 * Returns the name of the intersection at the end of `edge`, or null if no street crosses there.
 */
export function findCornerName(network: StreetNetwork, edge: Edge): string | null {
  const crossEdge = network.getOutgoingEdges(edge.to).find(({ street }) => street !== edge.street);
  return crossEdge ? formatCornerName(edge.street.tags.name, crossEdge.street.tags.name) : null;
}

function splitAtIntersections(streets: readonly Street[]): Edge[] {
  const segments = streets.flatMap((street) =>
    toSegments(street.path).map((segment) => ({ ...segment, street })),
  );
  const segmentIndex = createSegmentIndex(segments);
  const internNode = createNodeInterner();

  return segments.flatMap((segment) => {
    const fractions = segmentIndex
      .findOverlapping(segment)
      .filter((other) => other.street !== segment.street)
      .flatMap((other) => findIntersectionFraction(segment, other) ?? []);
    const nodes = [0, ...fractions, 1]
      .sort((left, right) => left - right)
      .map((fraction) => internNode(interpolateSegment(segment, fraction)));
    return toSegments([...new Set(nodes)]).map((part) => ({
      ...part,
      street: segment.street,
      isForward: true,
    }));
  });
}

/** Maps all positions that round to the same metre to one object. */
function createNodeInterner(): (position: Vector) => Vector {
  const nodesByKey = new Map<string, Vector>();
  return (position) => {
    const key = position.map(Math.round).join();
    const node = nodesByKey.get(key) ?? position;
    nodesByKey.set(key, node);
    return node;
  };
}

function toNetwork(forwardEdges: readonly Edge[]): StreetNetwork {
  const edges = forwardEdges.flatMap((edge) => [
    edge,
    { from: edge.to, to: edge.from, street: edge.street, isForward: false },
  ]);
  const edgesByNode = Map.groupBy(edges, ({ from }) => from);
  return { forwardEdges, edges, getOutgoingEdges: (node) => edgesByNode.get(node) ?? [] };
}

function removeDeadEnds(network: StreetNetwork): StreetNetwork {
  const isDeadEnd = (node: Vector, street: Street): boolean =>
    network.getOutgoingEdges(node).length === 1 &&
    (street.tags.highway === 'cycleway' || calculateDistance(node, [0, 0]) < MAP_EXIT_DISTANCE_M);

  const remainingEdges = network.forwardEdges.filter(
    ({ from, to, street }) => !isDeadEnd(from, street) && !isDeadEnd(to, street),
  );
  if (remainingEdges.length === network.forwardEdges.length) return network;
  return removeDeadEnds(toNetwork(remainingEdges));
}
