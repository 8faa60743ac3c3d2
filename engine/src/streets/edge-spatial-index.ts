import Flatbush from 'flatbush';

import type { StreetGraph } from './street-graph.ts';

/** Builds `StreetGraph.edgeSpatialIndex`. It allocates nothing per edge, because it runs on load. */
export function indexEdgeBounds({
  edgeGeometry,
  edgeGeometryOffsets,
}: Pick<StreetGraph, 'edgeGeometry' | 'edgeGeometryOffsets'>): Uint8Array {
  const edgeCount = edgeGeometryOffsets.length - 1;
  const index = new Flatbush(edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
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
  index.finish();
  return new Uint8Array(index.data);
}
