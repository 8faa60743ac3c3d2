import { projectToMercator, toCoordinate, toPoint, unprojectFromMercator } from '@ochava/contract';

import { MAP_ZOOM_LIMITS } from '@/core/map/map-camera';
import type { MapPoint } from '@/core/map/map-canvas-props';
import { getWorldSize } from '@/core/map/map-scale';
import { ON_CARD_COLOR } from '@/core/theme/colors';

import { type BadgeSize, buildPlaceBadges } from '../domain/place-badges';
import type { TourPoint } from '../domain/translated-tour';

const LABEL_SIZE = 13;
const MIN_DIAMETER = 26;
const CHARACTER_WIDTH = 7;
const CIRCLE_PADDING = 12;

export interface PlacePoint extends MapPoint {
  /** The places that share the circle. */
  readonly places: readonly TourPoint[];
}

function measureCircle(label: string): BadgeSize {
  const diameter = Math.max(MIN_DIAMETER, label.length * CHARACTER_WIDTH + CIRCLE_PADDING);
  return { width: diameter, height: diameter };
}

function buildPointsAtZoom(
  places: readonly TourPoint[],
  color: string,
  zoom: number,
): PlacePoint[] {
  const worldSize = getWorldSize(zoom);
  const screenPoints = places.map(({ number, coordinate }) => {
    const { x, y } = projectToMercator(toPoint(coordinate));
    return { number, x: x * worldSize, y: y * worldSize };
  });
  return buildPlaceBadges(screenPoints, measureCircle).map(({ points, label, x, y, width }) => ({
    id: `places ${label}`,
    places: points.flatMap(({ number }) => places[number - 1] ?? []),
    coordinate: toCoordinate(unprojectFromMercator({ x: x / worldSize, y: y / worldSize })),
    color,
    strokeColor: ON_CARD_COLOR,
    radius: width / 2,
    label,
    labelSize: LABEL_SIZE,
    minZoom: zoom,
    maxZoom: zoom + 1,
  }));
}

/** Builds the numbered circles of every zoom level. Places that overlap at a level share one. */
export function buildPlacePoints(places: readonly TourPoint[], color: string): PlacePoint[] {
  const { minZoom, maxZoom } = MAP_ZOOM_LIMITS;
  const zooms = Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
  return zooms.flatMap((zoom) => buildPointsAtZoom(places, color, zoom));
}
