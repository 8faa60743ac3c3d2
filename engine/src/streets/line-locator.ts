import {
  type Bounds,
  calculateBearingDegrees,
  calculateBounds,
  type Coordinate,
  createPolyline,
  getMetersPerLongitudeDegree,
  getPointAlong,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
  type Polyline,
  type PolylineProjection,
  projectOntoPolyline,
  toPoint,
} from '@ochava/contract';
import Flatbush from 'flatbush';

interface Line {
  readonly coordinates: readonly Coordinate[];
}

interface LineMatch<Item> extends PolylineProjection {
  readonly line: Item;
  readonly polyline: Polyline;
}

/** Builds a spatial index of the bounding boxes of `lines`, which must not be empty. */
function indexLineBounds(lines: readonly Line[]): Flatbush {
  const index = new Flatbush(lines.length);
  for (const { coordinates } of lines) {
    const { west, south, east, north } = calculateBounds(coordinates.map(toPoint));
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}

/** Returns the square that extends `radiusM` from a point. */
export function getBoundsAround({ lat, lon }: Point, radiusM: number): Bounds {
  const latitudeRadius = radiusM / METERS_PER_LATITUDE_DEGREE;
  const longitudeRadius = radiusM / getMetersPerLongitudeDegree(lat);
  return {
    west: lon - longitudeRadius,
    south: lat - latitudeRadius,
    east: lon + longitudeRadius,
    north: lat + latitudeRadius,
  };
}

/** Returns the indexes of the items whose bounds intersect `getBoundsAround(point, radiusM)`. */
export function searchAroundPoint(index: Flatbush, point: Point, radiusM: number): number[] {
  const { west, south, east, north } = getBoundsAround(point, radiusM);
  return index.search(west, south, east, north);
}

export function getBearingAlong(polyline: Polyline, alongM: number): number {
  return calculateBearingDegrees(
    getPointAlong(polyline, alongM - 1),
    getPointAlong(polyline, alongM + 1),
  );
}

/** Finds the lines that pass near a point. */
export class LineLocator<Item extends Line> {
  readonly #lines: readonly Item[];
  readonly #index: Flatbush | undefined;

  constructor(lines: readonly Item[]) {
    this.#lines = lines;
    this.#index = lines.length > 0 ? indexLineBounds(lines) : undefined;
  }

  /** Returns the lines within `radiusM` of `point`, in order of distance. */
  findLinesNear(point: Point, radiusM: number): LineMatch<Item>[] {
    if (!this.#index) return [];
    return searchAroundPoint(this.#index, point, radiusM)
      .flatMap((lineIndex) => this.#lines[lineIndex] ?? [])
      .map((line) => {
        const polyline = createPolyline(line.coordinates);
        return { line, polyline, ...projectOntoPolyline(polyline, point) };
      })
      .filter(({ offsetM }) => offsetM <= radiusM)
      .sort((left, right) => left.offsetM - right.offsetM);
  }
}
