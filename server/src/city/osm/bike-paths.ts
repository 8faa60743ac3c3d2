import { type BikePath, calculateBearingDegrees, type Coordinate, toPoint } from '@ochava/contract';
import { calculateTurnDegrees } from '@ochava/engine/streets/street-graph.ts';

import type { ResolveStreetName, StreetWay } from './street-ways.ts';

/** A sharper turn is the other carriageway of the same avenue, not its continuation. */
const MAX_JOIN_DEGREES = 120;

function reversePath(path: BikePath): BikePath {
  return { ...path, geometry: path.geometry.toReversed() };
}

/** One piece, or two one-way pieces if the kind differs by direction. */
function listWayPieces(way: StreetWay, resolveStreetName: ResolveStreetName): BikePath[] {
  const { tags, bikeFacilities } = way;
  const { forward, backward } = bikeFacilities;
  if (!forward && !backward) return [];

  const id = `${way.id}-${way.nodeIds[0]}`;
  const geometry = [...way.coordinates];
  const name =
    tags['cycleway:name'] ??
    tags['cycleway:left:name'] ??
    tags['cycleway:right:name'] ??
    resolveStreetName(tags, geometry);
  const pieces: BikePath[] = [];
  if (forward) pieces.push({ id, name, kind: forward, isOneWay: forward !== backward, geometry });
  if (backward && backward !== forward) {
    pieces.push(
      reversePath({ id: `${id}-backward`, name, kind: backward, isOneWay: true, geometry }),
    );
  }
  return pieces;
}

function getStartKey({ geometry }: BikePath): string {
  return String(geometry[0]);
}

function getSegmentBearing([from, to]: readonly Coordinate[]): number {
  return from && to ? calculateBearingDegrees(toPoint(from), toPoint(to)) : 0;
}

/** Appends the straightest unused piece that starts at the path's end, until there is none. */
function extendPath(
  path: BikePath,
  piecesByStart: ReadonlyMap<string, readonly BikePath[]>,
  usedIds: Set<string>,
): BikePath {
  const geometry = [...path.geometry];
  const findNextPiece = (): BikePath | undefined => {
    const endBearing = getSegmentBearing(geometry.slice(-2));
    const measureTurn = (piece: BikePath): number =>
      Math.abs(calculateTurnDegrees(endBearing, getSegmentBearing(piece.geometry)));
    return (piecesByStart.get(String(geometry.at(-1))) ?? [])
      .filter((piece) => !usedIds.has(piece.id) && measureTurn(piece) <= MAX_JOIN_DEGREES)
      .sort((left, right) => measureTurn(left) - measureTurn(right))[0];
  };

  for (let piece = findNextPiece(); piece; piece = findNextPiece()) {
    usedIds.add(piece.id);
    geometry.push(...piece.geometry.slice(1));
  }
  return { ...path, geometry };
}

/** `pieces` share one name, kind and value of `isOneWay`. */
function joinPieces(pieces: readonly BikePath[]): BikePath[] {
  const orientedPieces = pieces.flatMap((piece) =>
    piece.isOneWay ? [piece] : [piece, reversePath(piece)],
  );
  const successorsByStart = Map.groupBy(orientedPieces, getStartKey);
  const predecessorsByEnd = Map.groupBy(orientedPieces.map(reversePath), getStartKey);
  const usedIds = new Set<string>();
  const paths: BikePath[] = [];

  for (const piece of pieces) {
    if (usedIds.has(piece.id)) continue;
    usedIds.add(piece.id);
    const extendedPath = extendPath(piece, successorsByStart, usedIds);
    paths.push(reversePath(extendPath(reversePath(extendedPath), predecessorsByEnd, usedIds)));
  }
  return paths;
}

/** OSM splits a path at every change of tags; this joins the pieces that a rider sees as one. */
export function buildBikePaths(
  ways: readonly StreetWay[],
  resolveStreetName: ResolveStreetName,
): BikePath[] {
  const pieces = ways
    .filter(({ tags }) => tags.area !== 'yes')
    .flatMap((way) => listWayPieces(way, resolveStreetName));
  const groups = Map.groupBy(pieces, ({ name, kind, isOneWay }) => `${kind} ${isOneWay} ${name}`);
  return [...groups.values()].flatMap(joinPieces);
}
