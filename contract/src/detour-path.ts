import { type Coordinate, type Point, toPoint } from './geo.ts';
import {
  createPolyline,
  type Polyline,
  type PolylineProjection,
  type PolylineRange,
  projectOntoPolyline,
  slicePolyline,
} from './polyline.ts';

/**
 * The maximum offset of a point on a path. It allows for the difference between feed shapes and
 * streets.
 */
export const PATH_TOLERANCE_M = 25;

export interface PathSection {
  readonly isDetour: boolean;
  readonly coordinates: readonly Coordinate[];
}

interface DetouredRide {
  /** The usual path from the boarding stop to the alighting stop. */
  readonly geometry: readonly Coordinate[];
  readonly detourShapes: readonly (readonly Coordinate[])[];
  /** The temporary stop that replaces the boarding stop. */
  readonly temporaryFrom?: Point | null;
  /** The temporary stop that replaces the alighting stop. */
  readonly temporaryTo?: Point | null;
}

/**
 * Projects `point` onto each separate pass of `path` within `toleranceM`. A loop can have several
 * passes.
 */
export function findPathPasses(
  path: Polyline,
  point: Point,
  toleranceM = PATH_TOLERANCE_M,
): PolylineProjection[] {
  const passes: PolylineProjection[] = [];
  for (const segment of path.segments) {
    const projection = projectOntoPolyline({ ...path, segments: [segment] }, point);
    if (projection.offsetM > toleranceM) continue;

    const previous = passes.at(-1);
    if (!previous || projection.alongM - previous.alongM > 2 * toleranceM) passes.push(projection);
    else if (projection.offsetM < previous.offsetM) passes[passes.length - 1] = projection;
  }
  return passes;
}

/**
 * Finds the parts of `path` that a detour replaces: the shortest range from its first coordinate to its
 * last, once for each pass of a loop. The result is empty if either end is off the path.
 */
export function findReplacedRanges(path: Polyline, shape: readonly Coordinate[]): PolylineRange[] {
  const first = shape.at(0);
  const last = shape.at(-1);
  if (!first || !last) return [];

  const rejoinPasses = findPathPasses(path, toPoint(last));
  const ranges = findPathPasses(path, toPoint(first)).flatMap(({ alongM: fromM }) => {
    const rejoin = rejoinPasses.find(({ alongM }) => alongM > fromM);
    return rejoin ? { fromM, toM: rejoin.alongM } : [];
  });
  const shortestM = Math.min(...ranges.map(({ fromM, toM }) => toM - fromM));
  return ranges.filter(({ fromM, toM }) => toM - fromM <= shortestM + PATH_TOLERANCE_M);
}

/**
 * Splits `path` into usual and detoured sections, in travel order. A detour that does not meet
 * the path, or that overlaps an earlier one, is omitted.
 */
export function spliceDetours(
  path: readonly Coordinate[],
  detourShapes: readonly (readonly Coordinate[])[],
): PathSection[] {
  if (detourShapes.length === 0 || path.length < 2) return [{ isDetour: false, coordinates: path }];

  const polyline = createPolyline(path);
  const detours = detourShapes
    .flatMap((shape) => findReplacedRanges(polyline, shape).map((range) => ({ ...range, shape })))
    .sort((left, right) => left.fromM - right.fromM);

  const sections: PathSection[] = [];
  let positionM = 0;
  function addUsualSection(toM: number): void {
    if (toM <= positionM) return;
    const coordinates = slicePolyline(polyline, { fromM: positionM, toM });
    sections.push({ isDetour: false, coordinates });
  }
  for (const { fromM, toM, shape } of detours) {
    if (fromM < positionM - PATH_TOLERANCE_M) continue;
    addUsualSection(fromM);
    sections.push({ isDetour: true, coordinates: shape });
    positionM = toM;
  }
  addUsualSection(polyline.lengthM);
  return sections;
}

function findNearestShape(
  shapes: DetouredRide['detourShapes'],
  point: Point,
): readonly Coordinate[] {
  const [nearest] = shapes
    .map((shape) => ({ shape, ...projectOntoPolyline(createPolyline(shape), point) }))
    .sort((left, right) => left.offsetM - right.offsetM);
  return nearest?.shape ?? [];
}

/** Builds the vehicle's path for a ride, which may start or end inside a detour. */
export function buildDetouredGeometry(ride: DetouredRide): Coordinate[] {
  const { geometry, detourShapes, temporaryFrom, temporaryTo } = ride;
  if (detourShapes.length === 0) return [...geometry];

  // The path is extended to the far end of a partly travelled detour, then trimmed at the stop.
  const extendedPath = [
    ...(temporaryFrom ? findNearestShape(detourShapes, temporaryFrom).slice(0, 1) : []),
    ...geometry,
    ...(temporaryTo ? findNearestShape(detourShapes, temporaryTo).slice(-1) : []),
  ];
  const coordinates = spliceDetours(extendedPath, detourShapes).flatMap((section, index) =>
    index === 0 ? section.coordinates : section.coordinates.slice(1),
  );
  if (coordinates.length === 0) return [...geometry];

  const path = createPolyline(coordinates);
  const fromM = temporaryFrom ? projectOntoPolyline(path, temporaryFrom).alongM : 0;
  const remainingRange = { fromM, toM: path.lengthM };
  const toM = temporaryTo
    ? projectOntoPolyline(path, temporaryTo, remainingRange).alongM
    : path.lengthM;
  return slicePolyline(path, { fromM, toM });
}
