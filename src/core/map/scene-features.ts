import type { Coordinate } from '@ochava/contract';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import { toLngLat } from './lng-lat';
import type { MapLine, MapPoint, MapPolygon } from './map-canvas-props';
import { MAP_WHITE, type MapPalette } from './map-palette';

const DEFAULT_LINE_WIDTH = 6;
const LINE_CASING_WIDTH = 1.5;
const LABELLED_POINT_RADIUS = 13;
const PLAIN_POINT_RADIUS = 5;
const SELECTION_RADIUS_INCREASE = 6;
const UNREACHABLE_ZOOM = 99;

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function createPointFeature(coordinate: Coordinate, properties: GeoJsonProperties): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat(coordinate) },
    properties,
  };
}

function convertPolygon({ id, coordinates, color }: MapPolygon): Feature {
  const ring = [...coordinates, ...coordinates.slice(0, 1)].map(toLngLat);
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { kind: 'polygon', id, color },
  };
}

export function convertPolygons(polygons: readonly MapPolygon[] = []): FeatureCollection {
  return createCollection(polygons.map(convertPolygon));
}

/** A label is a point, because one on the polygon would repeat in every tile that it touches. */
export function convertPolygonLabels(polygons: readonly MapPolygon[] = []): FeatureCollection {
  return createCollection(
    polygons.flatMap(({ label }) =>
      label
        ? createPointFeature(label.coordinate, {
            label: label.text,
            minZoom: label.minZoom,
          })
        : [],
    ),
  );
}

function convertLine(line: MapLine): Feature {
  const { id, color, pattern = 'solid', width = DEFAULT_LINE_WIDTH, hasCasing = true } = line;
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: line.coordinates.map(toLngLat) },
    properties: {
      ...(line.isPressable && { kind: 'line' }),
      id,
      color,
      pattern,
      width,
      casingWidth: hasCasing ? width + 2 * LINE_CASING_WIDTH : 0,
    },
  };
}

/**
 * Converts lines to GeoJSON. A line with fewer than 2 coordinates is omitted, because MapLibre
 * Native would reject the whole source.
 */
export function convertLines(lines: readonly MapLine[] = []): FeatureCollection {
  return createCollection(lines.filter((line) => line.coordinates.length > 1).map(convertLine));
}

function getPointRadius({ radius, label }: MapPoint): number {
  return radius ?? (label ? LABELLED_POINT_RADIUS : PLAIN_POINT_RADIUS);
}

export function convertPoints(
  points: readonly MapPoint[] | undefined,
  palette: MapPalette,
): FeatureCollection {
  return createCollection(
    (points ?? []).map((point, index) =>
      createPointFeature(point.coordinate, {
        kind: 'point',
        id: point.id,
        color: point.color,
        strokeColor: point.strokeColor ?? palette.casing,
        radius: getPointRadius(point),
        label: point.label ?? '',
        labelSize: point.labelSize ?? getPointRadius(point),
        labelColor: point.labelColor ?? MAP_WHITE,
        // MapLibre shows the overlapping label with the lower sort key, so the topmost circle gets
        // the lowest key.
        labelSortKey: -index,
        minZoom: point.minZoom ?? 0,
        maxZoom: point.maxZoom ?? UNREACHABLE_ZOOM,
        ...(point.isDotBelowMinZoom && { dotColor: point.strokeColor ?? point.color }),
      }),
    ),
  );
}

/** The selected point, enlarged and visible at every zoom level. */
export function convertSelectedPoint(
  point: MapPoint | undefined,
  palette: MapPalette,
): FeatureCollection {
  if (!point) return createCollection([]);
  const radius = getPointRadius(point) + SELECTION_RADIUS_INCREASE;
  return convertPoints([{ ...point, radius, minZoom: 0, maxZoom: undefined }], palette);
}

export function convertUserLocation(coordinate: Coordinate | null | undefined): FeatureCollection {
  return createCollection(coordinate ? [createPointFeature(coordinate, {})] : []);
}
