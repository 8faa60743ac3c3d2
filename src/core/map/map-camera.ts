import {
  BASEMAP_MIN_ZOOM,
  calculateBounds,
  type Coordinate,
  projectToMercator,
  toCoordinate,
  toPoint,
  unprojectFromMercator,
} from '@ochava/contract';

import type { MapFocus, MapPadding } from './map-canvas-props';
import { getWorldSize } from './map-scale';

export const MAP_ZOOM_LIMITS = { minZoom: BASEMAP_MIN_ZOOM, maxZoom: 18 } as const;
export const CAMERA_ANIMATION_MS = 450;

const DEFAULT_ZOOM = 15.5;
/** Keeps a marker at the edge of the fitted content fully visible. */
const FIT_MARGIN = 36;
/** The same for a marker with a label, such as a line's name. */
const FIT_SIDE_MARGIN = 56;
/**
 * Minimum height into which content is fitted, even if the sheet leaves less of the map visible.
 */
const MIN_FIT_HEIGHT = 140;

/**
 * A camera position. `center` is the centre of the whole view, including the parts that the header
 * and the sheet cover.
 */
export interface MapCamera {
  readonly center: Coordinate;
  readonly zoom: number;
}

export interface MapViewport extends MapPadding {
  readonly width: number;
  readonly height: number;
}

function shiftSouth({ center, zoom }: MapCamera, screenDistance: number): Coordinate {
  const { x, y } = projectToMercator(toPoint(center));
  const worldSize = getWorldSize(zoom);
  return toCoordinate(unprojectFromMercator({ x, y: y + screenDistance / worldSize }));
}

/**
 * The camera that shows `focus` in the uncovered part of `viewport`. It is computed here because
 * the map engines differ in how they keep padding, and the native one has no zoom limit for a fit.
 */
export function fitCamera(focus: Omit<MapFocus, 'key'>, viewport: MapViewport): MapCamera {
  const { south, west, north, east } = calculateBounds(focus.coordinates.map(toPoint));
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  const { width, height, top, bottom } = viewport;
  const fitHeight = Math.max(height - top - bottom, Math.min(height, MIN_FIT_HEIGHT));

  const worldSize = Math.min(
    Math.max(1, width - 2 * FIT_SIDE_MARGIN) / (southEast.x - northWest.x),
    Math.max(1, fitHeight - 2 * FIT_MARGIN) / (southEast.y - northWest.y),
  );
  const fittingZoom = Math.log2(worldSize / getWorldSize(0));
  const zoom = Math.max(MAP_ZOOM_LIMITS.minZoom, Math.min(focus.zoom ?? DEFAULT_ZOOM, fittingZoom));

  const middle = { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 };
  const center = toCoordinate(unprojectFromMercator(middle));
  return { center: shiftSouth({ center, zoom }, (bottom - top) / 2), zoom };
}

export function getVisibleCenter(camera: MapCamera, { top, bottom }: MapPadding): Coordinate {
  return shiftSouth(camera, (top - bottom) / 2);
}
