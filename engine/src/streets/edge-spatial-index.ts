import type { Point } from '@ochava/contract';
import Flatbush from 'flatbush';

import type { Steps } from '../common/steps.ts';
import { getBoundsAround } from './line-locator.ts';
import type { StreetGraph } from './street-graph.ts';

/** Flatbush sorts its items in one call, so an index of at most this many keeps that step short. */
const CHAINS_PER_INDEX = 8000;
/** Longer chains build faster, but a query then returns more edges that are not near its point. */
const MAX_CHAIN_EDGE_COUNT = 4;

type EdgeGeometry = Pick<StreetGraph, 'edgeGeometry' | 'edgeGeometryOffsets'>;
export type EdgeSpatialIndex = Pick<StreetGraph, 'edgeChainStarts' | 'edgeSpatialIndexes'>;

/**
 * Divides the edges into chains, in which each edge starts where the previous one ends. Indexing
 * chains instead of edges shortens a phone's first plan.
 */
function listChainStarts({ edgeGeometry, edgeGeometryOffsets }: EdgeGeometry): Uint32Array {
  const edgeCount = edgeGeometryOffsets.length - 1;
  const starts: number[] = [];
  let chainStart = -Infinity;
  for (let edge = 0; edge < edgeCount; edge++) {
    const offset = edgeGeometryOffsets[edge] ?? 0;
    const continuesChain =
      edge - chainStart < MAX_CHAIN_EDGE_COUNT &&
      edgeGeometry[offset] === edgeGeometry[offset - 2] &&
      edgeGeometry[offset + 1] === edgeGeometry[offset - 1];
    if (!continuesChain) starts.push((chainStart = edge));
  }
  starts.push(edgeCount);
  return new Uint32Array(starts);
}

/** It allocates nothing per chain, because it runs on load. */
function addChainBounds(
  index: Flatbush,
  { edgeGeometry, edgeGeometryOffsets }: EdgeGeometry,
  chainStarts: Uint32Array,
): void {
  for (let chain = 0; chain < chainStarts.length - 1; chain++) {
    let south = Infinity;
    let west = Infinity;
    let north = -Infinity;
    let east = -Infinity;
    const startOffset = edgeGeometryOffsets[chainStarts[chain] ?? 0] ?? 0;
    const endOffset = edgeGeometryOffsets[chainStarts[chain + 1] ?? 0] ?? 0;
    for (let offset = startOffset; offset < endOffset; offset += 2) {
      const lat = edgeGeometry[offset] ?? NaN;
      const lon = edgeGeometry[offset + 1] ?? NaN;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
      if (lon < west) west = lon;
      if (lon > east) east = lon;
    }
    index.add(west, south, east, north);
  }
}

export function* indexEdgeBounds(geometry: EdgeGeometry): Steps<EdgeSpatialIndex> {
  const edgeChainStarts = listChainStarts(geometry);
  yield;
  const edgeSpatialIndexes: Uint8Array[] = [];
  for (let start = 0; start < edgeChainStarts.length - 1; start += CHAINS_PER_INDEX) {
    const chainStarts = edgeChainStarts.subarray(start, start + CHAINS_PER_INDEX + 1);
    const index = new Flatbush(chainStarts.length - 1);
    addChainBounds(index, geometry, chainStarts);
    yield;
    index.finish();
    edgeSpatialIndexes.push(new Uint8Array(index.data));
    yield;
  }
  return { edgeChainStarts, edgeSpatialIndexes };
}

/** Finds the edges of a street graph by position. */
export class EdgeIndex {
  readonly #chainStarts: Uint32Array;
  readonly #indexes: readonly Flatbush[];

  constructor({ edgeChainStarts, edgeSpatialIndexes }: StreetGraph) {
    this.#chainStarts = edgeChainStarts;
    this.#indexes = edgeSpatialIndexes.map(({ buffer }) => Flatbush.from(buffer));
  }

  /** Returns every edge within `radiusM` of `point`, and some that are further away. */
  findEdgesAround(point: Point, radiusM: number): number[] {
    const { west, south, east, north } = getBoundsAround(point, radiusM);
    const edges: number[] = [];
    this.#indexes.forEach((index, indexNumber) => {
      if (west > index.maxX || east < index.minX || south > index.maxY || north < index.minY)
        return;
      for (const item of index.search(west, south, east, north)) {
        const chain = indexNumber * CHAINS_PER_INDEX + item;
        const endEdge = this.#chainStarts[chain + 1] ?? 0;
        for (let edge = this.#chainStarts[chain] ?? 0; edge < endEdge; edge++) edges.push(edge);
      }
    });
    return edges;
  }
}
