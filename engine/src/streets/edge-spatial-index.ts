import Flatbush from 'flatbush';

import { runRangesInSteps, type Steps } from '../common/steps.ts';
import type { StreetGraph } from './street-graph.ts';

const EDGES_PER_STEP = 10_000;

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

/** Builds `StreetGraph.edgeSpatialIndex`. */
export function* indexEdgeBounds(geometry: EdgeGeometry): Steps<Uint8Array> {
  const edgeCount = geometry.edgeGeometryOffsets.length - 1;
  const index = new Flatbush(edgeCount);
  yield* runRangesInSteps(edgeCount, EDGES_PER_STEP, (start, end) =>
    addEdgeBounds(index, geometry, start, end),
  );
  index.finish();
  return new Uint8Array(index.data);
}
