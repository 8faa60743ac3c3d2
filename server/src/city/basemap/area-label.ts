import { getMetersPerLongitudeDegree } from '@ochava/contract';
import { area } from '@turf/area';
import type { MultiPolygon, Polygon } from 'geojson';
import polylabel from 'polylabel';

import type { OsmTags } from '../osm/osm-elements.ts';
import type { BasemapFeature } from './basemap-feature.ts';
import { classifyLabel } from './classify-tags.ts';

/** An area is labelled once it covers as much of the screen as a square with this side. */
const MIN_LABELLED_SIDE_PX = 44;
const WORLD_SIZE_AT_ZOOM_0_PX = 512;
/** The tolerance of the label's position, as a fraction of the side of that square. */
const LABEL_PRECISION_RATIO = 0.02;

/** Returns a label inside the area's largest polygon, shown from the zoom level at which it fits. */
export function createAreaLabel(
  tags: OsmTags,
  geometry: Polygon | MultiPolygon,
): BasemapFeature | undefined {
  const labelClass = classifyLabel(tags);
  if (!labelClass) return undefined;

  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const [largest] = polygons
    .map((coordinates) => ({ coordinates, areaM2: area({ type: 'Polygon', coordinates }) }))
    .sort((left, right) => right.areaM2 - left.areaM2);
  if (!largest || largest.areaM2 <= 0) return undefined;

  const rings = largest.coordinates as [lon: number, lat: number][][];
  const lat = rings[0]?.[0]?.[1] ?? 0;
  const sideDegrees = Math.sqrt(largest.areaM2) / getMetersPerLongitudeDegree(lat);
  const sideAtZoom0Px = (sideDegrees / 360) * WORLD_SIZE_AT_ZOOM_0_PX;
  const fittingZoom = Math.ceil(Math.log2(MIN_LABELLED_SIDE_PX / sideAtZoom0Px));
  const position = polylabel(rings, sideDegrees * LABEL_PRECISION_RATIO);
  return {
    ...labelClass,
    name: tags.name,
    minZoom: Math.max(labelClass.minZoom, fittingZoom),
    geometry: { type: 'Point', coordinates: [...position] },
  };
}
