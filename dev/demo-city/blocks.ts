import {
  calculateCrossProduct,
  calculateDotProduct,
  findMinimum,
  getDirection,
  type Vector,
} from './geometry.ts';
import { calculateSignedArea, type Polygon } from './polygons.ts';
import type { Edge, StreetNetwork } from './street-network.ts';

/** Returns the bounded faces of the street network, each with counterclockwise vertices. */
export function findBlocks(network: StreetNetwork): Polygon[] {
  const unvisitedEdges = new Set(network.edges);
  const faces: Polygon[] = [];
  for (const firstEdge of unvisitedEdges) {
    const face: Vector[] = [];
    let edge = firstEdge;
    while (unvisitedEdges.delete(edge)) {
      face.push(edge.from);
      edge = findLeftmostTurn(network, edge);
    }
    faces.push(face);
  }
  return faces.filter((face) => calculateSignedArea(face) > 0);
}

function findLeftmostTurn(network: StreetNetwork, edge: Edge): Edge {
  const direction = getDirection(edge);
  return findMinimum(network.getOutgoingEdges(edge.to), (nextEdge) => {
    if (nextEdge.to === edge.from) return Math.PI;
    const nextDirection = getDirection(nextEdge);
    return -Math.atan2(
      calculateCrossProduct(direction, nextDirection),
      calculateDotProduct(direction, nextDirection),
    );
  });
}
