import type { Point } from '@ochava/contract';
import Flatbush from 'flatbush';

import type { Steps } from '../common/steps.ts';
import { getBoundsAround } from './line-locator.ts';
import type { StreetGraph } from './street-graph.ts';

/** Flatbush sorts its items in one call, so an index of at most this many edges keeps that step short. */
const EDGES_PER_INDEX = 12_000;

type EdgeGeometry = Pick<StreetGraph, 'edgeGeometry' | 'edgeGeometryOffsets'>;

/** It allocates nothing per edge, because it runs on load. */
function addEdgeBounds(
  index: Flatbush,
  { edgeGeometry, edgeGeometryOffsets }: EdgeGeometry,
  startEdge: number,
  endEdge: number,
): void {
  for (let edge = startEdge; edge < endEdge; edge++) {
    let south = Infinity;
    let west = Infinity;
    let north = -Infinity;
    let east = -Infinity;
    const endOffset = edgeGeometryOffsets[edge + 1] ?? 0;
    for (let offset = edgeGeometryOffsets[edge] ?? 0; offset < endOffset; offset += 2) {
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

/** Builds `StreetGraph.edgeSpatialIndexes`. */
export function* indexEdgeBounds(geometry: EdgeGeometry): Steps<Uint8Array[]> {
  const edgeCount = geometry.edgeGeometryOffsets.length - 1;
  const indexes: Uint8Array[] = [];
  for (let start = 0; start < edgeCount; start += EDGES_PER_INDEX) {
    const end = Math.min(start + EDGES_PER_INDEX, edgeCount);
    const index = new Flatbush(end - start);
    addEdgeBounds(index, geometry, start, end);
    yield;
    index.finish();
    indexes.push(new Uint8Array(index.data));
    yield;
  }
  return indexes;
}

/** Finds the edges of a street graph by position. */
export class EdgeIndex {
  readonly #indexes: readonly Flatbush[];

  constructor({ edgeSpatialIndexes }: StreetGraph) {
    this.#indexes = edgeSpatialIndexes.map(({ buffer }) => Flatbush.from(buffer));
  }

  /** Returns the edges whose bounds intersect the square that extends `radiusM` from `point`. */
  findEdgesAround(point: Point, radiusM: number): number[] {
    const { west, south, east, north } = getBoundsAround(point, radiusM);
    const edges: number[] = [];
    this.#indexes.forEach((index, indexNumber) => {
      if (west > index.maxX || east < index.minX || south > index.maxY || north < index.minY)
        return;
      for (const item of index.search(west, south, east, north))
        edges.push(indexNumber * EDGES_PER_INDEX + item);
    });
    return edges;
  }
}
