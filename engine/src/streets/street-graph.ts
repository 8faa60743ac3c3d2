import type { Coordinate } from '@ochava/contract';

import type { StreetProfile, VehicleProfile } from './street-profiles.ts';

/** The penalty of an arc that a profile may not use. */
export const FORBIDDEN = 255;
export const NO_NAME_INDEX = -1;

/**
 * A node is a junction, and an edge is the street between two junctions. An arc is an edge in one
 * direction: arc `2e` follows the geometry of edge `e`, and arc `2e + 1` runs against it.
 *
 * A penalty is the percentage that a profile adds to an arc's length, or `FORBIDDEN`. Arcs outside
 * a profile's main component are forbidden, so any two usable edges are connected.
 */
export type StreetGraph = {
  /** Latitude and longitude of each node, interleaved. */
  readonly nodeCoordinates: Float64Array;
  /**
   * Node `n` has the slots from `nodeArcOffsets[n]` to `nodeArcOffsets[n + 1]` in `outgoingArcs`.
   */
  readonly nodeArcOffsets: Uint32Array;
  readonly outgoingArcs: Uint32Array;
  readonly arcHeadNodes: Uint32Array;
  /** Bearing in degrees at the start of each arc. */
  readonly arcBearings: Uint16Array;
  readonly arcBikePathFlags: Uint8Array;
  readonly walkPenalties: Uint8Array;
  readonly stepFreePenalties: Uint8Array;
  readonly bikePenalties: Uint8Array;
  readonly busPenalties: Uint8Array;
  /** The sequences of two or more arcs that turn restrictions forbid. */
  readonly forbiddenTurns: Readonly<Record<VehicleProfile, readonly (readonly number[])[]>>;
  readonly edgeStairsFlags: Uint8Array;
  readonly edgeLengthsM: Float64Array;
  readonly edgeNameIndexes: Int32Array;
  /**
   * Edge `e` has the values from `edgeGeometryOffsets[e]` to `edgeGeometryOffsets[e + 1]` in
   * `edgeGeometry`.
   */
  readonly edgeGeometryOffsets: Uint32Array;
  /** Latitudes and longitudes, interleaved. */
  readonly edgeGeometry: Float64Array;
  /** Entries `i` and `i + 1` delimit the consecutive edges that form chain `i`. */
  readonly edgeChainStarts: Uint32Array;
  /** Flatbush indexes of the bounding boxes of consecutive ranges of chains; see `EdgeIndex`. */
  readonly edgeSpatialIndexes: readonly Uint8Array[];
  readonly streetNames: readonly string[];
};

export function getNodeCount(graph: Pick<StreetGraph, 'nodeArcOffsets'>): number {
  return graph.nodeArcOffsets.length - 1;
}

export function getNodeLatitude(graph: StreetGraph, node: number): number {
  return graph.nodeCoordinates[node * 2] ?? NaN;
}

export function getNodeLongitude(graph: StreetGraph, node: number): number {
  return graph.nodeCoordinates[node * 2 + 1] ?? NaN;
}

/** The slots of `node` end where those of `node + 1` begin. */
export function getFirstArcSlot(graph: Pick<StreetGraph, 'nodeArcOffsets'>, node: number): number {
  return graph.nodeArcOffsets[node] ?? 0;
}

export function getOutgoingArc(graph: Pick<StreetGraph, 'outgoingArcs'>, slot: number): number {
  return graph.outgoingArcs[slot] ?? 0;
}

export function getForwardArc(edge: number): number {
  return edge << 1;
}

export function getReverseArc(arc: number): number {
  return arc ^ 1;
}

export function isForwardArc(arc: number): boolean {
  return (arc & 1) === 0;
}

export function getArcEdge(arc: number): number {
  return arc >>> 1;
}

export function getEdgeArcs(edge: number): [forward: number, backward: number] {
  return [getForwardArc(edge), getReverseArc(getForwardArc(edge))];
}

export function getHeadNode(graph: Pick<StreetGraph, 'arcHeadNodes'>, arc: number): number {
  return graph.arcHeadNodes[arc] ?? 0;
}

export function getTailNode(graph: Pick<StreetGraph, 'arcHeadNodes'>, arc: number): number {
  return getHeadNode(graph, getReverseArc(arc));
}

export function getArcLengthM(graph: StreetGraph, arc: number): number {
  return graph.edgeLengthsM[getArcEdge(arc)] ?? 0;
}

export function getStartBearing(graph: StreetGraph, arc: number): number {
  return graph.arcBearings[arc] ?? 0;
}

export function getEndBearing(graph: StreetGraph, arc: number): number {
  return (getStartBearing(graph, getReverseArc(arc)) + 180) % 360;
}

/** Returns the turn angle in [-180, 180) degrees. A positive angle is a right turn. */
export function calculateTurnDegrees(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}

export function getPenalties(graph: StreetGraph, profile: StreetProfile): Uint8Array {
  return graph[`${profile}Penalties`];
}

export function getArcPenalty(penalties: Uint8Array, arc: number): number {
  return penalties[arc] ?? FORBIDDEN;
}

export function getEdgeName(graph: StreetGraph, edge: number): string | null {
  const nameIndex = graph.edgeNameIndexes[edge] ?? NO_NAME_INDEX;
  return nameIndex === NO_NAME_INDEX ? null : (graph.streetNames[nameIndex] ?? null);
}

export function isBikePathArc(graph: StreetGraph, arc: number): boolean {
  return graph.arcBikePathFlags[arc] === 1;
}

export function isStairsArc(graph: StreetGraph, arc: number): boolean {
  return graph.edgeStairsFlags[getArcEdge(arc)] === 1;
}

/** Returns the coordinates of `arc` in the direction of travel. */
export function getArcCoordinates(graph: StreetGraph, arc: number): Coordinate[] {
  const edge = getArcEdge(arc);
  const endOffset = graph.edgeGeometryOffsets[edge + 1] ?? 0;
  const coordinates: Coordinate[] = [];
  for (let offset = graph.edgeGeometryOffsets[edge] ?? 0; offset < endOffset; offset += 2) {
    coordinates.push([graph.edgeGeometry[offset] ?? NaN, graph.edgeGeometry[offset + 1] ?? NaN]);
  }
  return isForwardArc(arc) ? coordinates : coordinates.reverse();
}
