import { type Bounds, type Coordinate, isInsideBounds, toPoint } from '@ochava/contract';

import { type BasemapFeature, toPosition } from './basemap-feature.ts';

type Path = readonly Coordinate[];

/** A point on the edge of the bounds. */
interface EdgePoint {
  readonly coordinate: Coordinate;
  /** Clockwise from the north-west corner, in edges: from 0 to 4. */
  readonly offset: number;
}

/** A section of coastline from one point on the edge of the bounds to another. */
interface Crossing {
  readonly entry: EdgePoint;
  readonly path: Path;
  readonly exit: EdgePoint;
}

const EDGE_COUNT = 4;

function isRing(path: Path): boolean {
  return String(path.at(0)) === String(path.at(-1));
}

/** Joins paths end to start, keeping their direction. */
function joinPaths(paths: readonly Path[]): Path[] {
  const pathsByStart = new Map(paths.map((path) => [String(path.at(0)), path]));
  const endKeys = new Set(paths.map((path) => String(path.at(-1))));
  const openStartKeys = [...pathsByStart.keys()].filter((key) => !endKeys.has(key));

  const chains: Path[] = [];
  for (let key of [...openStartKeys, ...pathsByStart.keys()]) {
    const parts: Path[] = [];
    for (let path = pathsByStart.get(key); path; path = pathsByStart.get(key)) {
      pathsByStart.delete(key);
      parts.push(path);
      key = String(path.at(-1));
    }
    if (parts.length > 0) chains.push(parts.flat());
  }
  return chains;
}

function projectOntoEdge(coordinate: Coordinate, bounds: Bounds): EdgePoint {
  const { south, west, north, east } = bounds;
  const lat = Math.min(north, Math.max(south, coordinate[0]));
  const lon = Math.min(east, Math.max(west, coordinate[1]));
  const eastFraction = (lon - west) / (east - west);
  const southFraction = (north - lat) / (north - south);
  const nearest = Math.min(north - lat, east - lon, lat - south, lon - west);

  if (nearest === north - lat) return { coordinate: [north, lon], offset: eastFraction };
  if (nearest === east - lon) return { coordinate: [lat, east], offset: 1 + southFraction };
  if (nearest === lat - south) return { coordinate: [south, lon], offset: 3 - eastFraction };
  return { coordinate: [lat, west], offset: 4 - southFraction };
}

/** The parts of `chain` inside `bounds`. An end that the extract clipped extends to the nearest edge. */
function findCrossings(chain: Path, bounds: Bounds): Crossing[] {
  const isOutside = (coordinate: Coordinate): boolean =>
    !isInsideBounds(toPoint(coordinate), bounds);
  const startIndex = isRing(chain) ? chain.findIndex(isOutside) : 0;
  const coordinates = [...chain.slice(startIndex), ...chain.slice(1, startIndex + 1)];

  const crossings: Crossing[] = [];
  let entry: EdgePoint | undefined;
  let entryIndex = 0;
  for (const [index, coordinate] of coordinates.entries()) {
    if (isOutside(coordinate)) continue;
    if (!entry) {
      entry = projectOntoEdge(coordinates[index - 1] ?? coordinate, bounds);
      entryIndex = index;
    }
    const next = coordinates[index + 1];
    if (next && !isOutside(next)) continue;

    const exit = projectOntoEdge(next ?? coordinate, bounds);
    crossings.push({ entry, path: coordinates.slice(entryIndex, index + 1), exit });
    entry = undefined;
  }
  return crossings;
}

function listCorners({ south, west, north, east }: Bounds): Coordinate[] {
  return [
    [north, west],
    [north, east],
    [south, east],
    [south, west],
  ];
}

function getClockwiseDistance(from: EdgePoint, to: EdgePoint): number {
  return (to.offset - from.offset + EDGE_COUNT) % EDGE_COUNT;
}

/** The sea is to the right of a coastline, so each ring continues clockwise along the edge. */
function closeCrossings(crossings: readonly Crossing[], bounds: Bounds): Path[] {
  const cornerCycle = [...listCorners(bounds), ...listCorners(bounds)];
  const unvisited = new Set(crossings);
  const rings: Path[] = [];
  for (const first of unvisited) {
    const parts: Path[] = [];
    let current = first;
    while (unvisited.delete(current)) {
      const { entry, path, exit } = current;
      current = crossings.reduce((nearest, other) =>
        getClockwiseDistance(exit, other.entry) < getClockwiseDistance(exit, nearest.entry)
          ? other
          : nearest,
      );
      const endOffset = exit.offset + getClockwiseDistance(exit, current.entry);
      const corners = cornerCycle.slice(Math.floor(exit.offset) + 1, Math.floor(endOffset) + 1);
      parts.push([entry.coordinate], path, [exit.coordinate], corners);
    }
    rings.push(parts.flat());
  }
  return rings;
}

function createCoastFeature(kind: 'sea' | 'island', ring: Path): BasemapFeature {
  const positions = [...ring, ...ring.slice(0, 1)].map(toPosition);
  return {
    layer: 'coast',
    kind,
    minZoom: 0,
    geometry: { type: 'Polygon', coordinates: [positions] },
  };
}

/** Turns `natural=coastline` ways into sea polygons closed against `bounds`, and their islands. */
export function buildCoastFeatures(ways: readonly Path[], bounds: Bounds): BasemapFeature[] {
  const chains = joinPaths(ways.filter((way) => way.length > 1));
  const islands = chains.filter(
    (chain) => isRing(chain) && chain.every((point) => isInsideBounds(toPoint(point), bounds)),
  );
  const crossings = chains
    .filter((chain) => !islands.includes(chain))
    .flatMap((chain) => findCrossings(chain, bounds));
  const isArchipelago = crossings.length === 0 && islands.length > 0;
  const seas = isArchipelago ? [listCorners(bounds)] : closeCrossings(crossings, bounds);

  return [
    ...seas.map((ring) => createCoastFeature('sea', ring)),
    ...islands.map((ring) => createCoastFeature('island', ring)),
  ];
}
