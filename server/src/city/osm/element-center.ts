import { calculateBounds, type Coordinate, type Point, toPoint } from '@ochava/contract';

import {
  getWayCoordinates,
  type OsmElement,
  type OsmExtract,
  type OsmWay,
} from './osm-elements.ts';

export function getElementCoordinates(extract: OsmExtract, element: OsmElement): Coordinate[] {
  if (element.type === 'node') return [[element.lat, element.lon]];
  if (element.type === 'way') return getWayCoordinates(extract, element);
  return element.members.flatMap(({ type, ref }) => {
    const way = type === 'way' ? extract.memberWays.get(ref) : undefined;
    if (way) return getWayCoordinates(extract, way);
    const coordinate = type === 'node' ? extract.getNodeCoordinate(ref) : undefined;
    return coordinate ? [coordinate] : [];
  });
}

/** The center of the box around `points`, which must not be empty. */
export function calculateCenter(points: readonly Point[]): Point {
  const { south, west, north, east } = calculateBounds(points);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns undefined if all of the element's nodes were clipped from the file. */
export function getElementCenter(extract: OsmExtract, element: OsmElement): Point | undefined {
  const points = getElementCoordinates(extract, element).map(toPoint);
  return points.length > 0 ? calculateCenter(points) : undefined;
}

/** The ways of an element: itself, or the members of a relation that the file contains. */
function listElementWays(extract: OsmExtract, element: OsmElement): OsmWay[] {
  if (element.type === 'node') return [];
  if (element.type === 'way') return [element];
  return element.members.flatMap(({ type, ref, role }) =>
    type === 'way' && ['outer', 'inner', ''].includes(role)
      ? (extract.memberWays.get(ref) ?? [])
      : [],
  );
}

/** The lines that enclose an area. It is empty unless they form closed rings. */
export function getElementOutline(extract: OsmExtract, element: OsmElement): Coordinate[][] {
  const lines = listElementWays(extract, element).map((way) => getWayCoordinates(extract, way));
  const ends = lines.flatMap((line) => [line[0], line.at(-1)]);
  const isClosed = [...Map.groupBy(ends, String).values()].every(({ length }) => length % 2 === 0);
  return isClosed ? lines : [];
}
