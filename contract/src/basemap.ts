import { type Point, RADIANS_PER_DEGREE } from './geo.ts';

/** The source layers of the basemap's tiles, and the values of each one's `kind` property. */
export interface BasemapKinds {
  readonly coast: 'sea' | 'island';
  readonly landuse: 'park' | 'wood' | 'sport' | 'sand' | 'civic' | 'industrial';
  readonly water: 'water';
  readonly waterway: 'river' | 'stream';
  readonly pavement: 'pavement';
  readonly building: 'building';
  readonly road: 'motorway' | 'primary' | 'secondary' | 'street' | 'service' | 'path' | 'rail';
  readonly label: 'city' | 'district' | 'park' | 'water' | 'landmark';
}
export type BasemapLayerName = keyof BasemapKinds;

export const BASEMAP_MIN_ZOOM = 8;
export const BASEMAP_TILES_FILE_NAME = 'basemap.pmtiles';

/** The directory that contains `<font>/<range>.pbf` for each of `BASEMAP_FONTS`. */
export const BASEMAP_GLYPHS_DIRECTORY_NAME = 'glyphs';
export const BASEMAP_FONTS = { medium: 'Inter-Medium', bold: 'Inter-Bold' } as const;

/** A position on the Web Mercator square: from 0 to 1, eastward and southward. */
export interface MercatorPoint {
  readonly x: number;
  readonly y: number;
}

export function projectToMercator({ lat, lon }: Point): MercatorPoint {
  return {
    x: 0.5 + lon / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Point {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
