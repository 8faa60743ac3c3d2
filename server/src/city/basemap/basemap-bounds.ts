import {
  type Bounds,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from '@ochava/contract';

/** The margin lets the map fill the screen around a line at the edge of the network. */
const MARGIN_M = 8000;

/**
 * The area that has both stops and streets, with a margin. This leaves out ways that an extract
 * carries far beyond the city, and stops outside the extract.
 */
export function calculateBasemapBounds(stopBounds: Bounds, streetBounds: Bounds): Bounds {
  const intersection = {
    south: Math.max(stopBounds.south, streetBounds.south),
    west: Math.max(stopBounds.west, streetBounds.west),
    north: Math.min(stopBounds.north, streetBounds.north),
    east: Math.min(stopBounds.east, streetBounds.east),
  };
  const isEmpty = intersection.south > intersection.north || intersection.west > intersection.east;
  const { south, west, north, east } = isEmpty ? streetBounds : intersection;

  const latitudeMargin = MARGIN_M / METERS_PER_LATITUDE_DEGREE;
  const longitudeMargin = MARGIN_M / getMetersPerLongitudeDegree(north);
  return {
    south: south - latitudeMargin,
    west: west - longitudeMargin,
    north: north + latitudeMargin,
    east: east + longitudeMargin,
  };
}
