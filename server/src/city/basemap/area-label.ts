import { RADIANS_PER_DEGREE } from '@ochava/contract';
import type { MultiPolygon, Polygon, Position } from 'geojson';

import type { OsmTags } from '../osm/osm-elements.ts';
import type { BasemapFeature } from './basemap-feature.ts';
import { classifyLabel } from './classify-tags.ts';

/** An area is labelled once it covers as much of the screen as a square with this side. */
const MIN_LABELLED_SIDE_PX = 44;
const WORLD_SIZE_AT_ZOOM_0_PX = 512;

interface RingMeasure {
  readonly squareDegrees: number;
  readonly lon: number;
  readonly lat: number;
}

/** The area and centroid of a closed ring, by the shoelace formula. */
function measureRing(ring: readonly Position[]): RingMeasure {
  const [originLon = 0, originLat = 0] = ring[0] ?? [];
  let [doubleArea, sumX, sumY, previousX, previousY] = [0, 0, 0, 0, 0];
  for (const [lon = 0, lat = 0] of ring) {
    const [x, y] = [lon - originLon, lat - originLat];
    const crossProduct = previousX * y - x * previousY;
    doubleArea += crossProduct;
    sumX += (previousX + x) * crossProduct;
    sumY += (previousY + y) * crossProduct;
    [previousX, previousY] = [x, y];
  }
  return {
    squareDegrees: Math.abs(doubleArea) / 2,
    lon: originLon + sumX / (3 * doubleArea),
    lat: originLat + sumY / (3 * doubleArea),
  };
}

/** A label at the centre of the area's largest part, from the zoom level at which it fits. */
export function createAreaLabel(
  tags: OsmTags,
  geometry: Polygon | MultiPolygon,
): BasemapFeature | undefined {
  const labelClass = classifyLabel(tags);
  if (!labelClass) return undefined;

  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const [largest] = rings
    .map(measureRing)
    .sort((left, right) => right.squareDegrees - left.squareDegrees);
  if (!largest || largest.squareDegrees === 0) return undefined;

  const sideDegrees = Math.sqrt(largest.squareDegrees / Math.cos(largest.lat * RADIANS_PER_DEGREE));
  const sideAtZoom0Px = (sideDegrees / 360) * WORLD_SIZE_AT_ZOOM_0_PX;
  const fittingZoom = Math.ceil(Math.log2(MIN_LABELLED_SIDE_PX / sideAtZoom0Px));
  return {
    ...labelClass,
    name: tags.name,
    minZoom: Math.max(labelClass.minZoom, fittingZoom),
    geometry: { type: 'Point', coordinates: [largest.lon, largest.lat] },
  };
}
