import { projectToMercator, unprojectFromMercator } from './basemap.ts';
import { type Bounds, calculateBounds, type Coordinate, toPoint } from './geo.ts';
import type { Tour } from './tours.ts';

/** A longer list of unnamed points is a traced path, not a list of places. */
const MAX_UNNAMED_PLACE_COUNT = 25;

export const TOUR_COVER_ASPECT_RATIO = 2;
/** The share of a cover's width and height that its route may fill. */
const ROUTE_WIDTH_RATIO = 0.85;
const ROUTE_HEIGHT_RATIO = 0.7;
/** On the Mercator square, this is about 800 m at the equator. */
const MIN_COVER_WIDTH = 0.000_02;

/**
 * Returns the indexes of the points that are places to visit: all of them or, on a traced path,
 * its two ends and the points that have a text.
 */
export function listTourPlaceIndexes({
  points,
  pointNames,
  pointTexts = [],
}: Pick<Tour, 'points' | 'pointNames' | 'pointTexts'>): number[] {
  const isTracedPath = pointNames.length === 0 && points.length > MAX_UNNAMED_PLACE_COUNT;
  return [...points.keys()].filter(
    (index) => !isTracedPath || index === 0 || index === points.length - 1 || pointTexts[index],
  );
}

/** Returns the area that a tour's cover shows, with `coordinates` at its centre. */
export function calculateTourCoverBounds(coordinates: readonly Coordinate[]): Bounds {
  const { south, west, north, east } = calculateBounds(coordinates.map(toPoint));
  const topLeft = projectToMercator({ lat: north, lon: west });
  const bottomRight = projectToMercator({ lat: south, lon: east });
  const width = Math.max(
    (bottomRight.x - topLeft.x) / ROUTE_WIDTH_RATIO,
    ((bottomRight.y - topLeft.y) / ROUTE_HEIGHT_RATIO) * TOUR_COVER_ASPECT_RATIO,
    MIN_COVER_WIDTH,
  );
  return calculateBounds(
    [-1, 1].map((sign) =>
      unprojectFromMercator({
        x: (topLeft.x + bottomRight.x + sign * width) / 2,
        y: (topLeft.y + bottomRight.y + (sign * width) / TOUR_COVER_ASPECT_RATIO) / 2,
      }),
    ),
  );
}
