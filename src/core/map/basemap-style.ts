import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import { createBasemapLabelLayers } from './basemap-label-layers';
import { BASEMAP_SOURCE_ID } from './basemap-layer-parts';
import { createBasemapShapeLayers } from './basemap-shape-layers';
import type { MapPalette } from './map-palette';

export interface BasemapLocation {
  /** The PMTiles archive. */
  readonly tilesUri: string;
  /** The directory of `<font>/<range>.pbf`, with a trailing slash. */
  readonly glyphsDirectoryUri: string;
}

export function createBasemapStyle(
  { tilesUri, glyphsDirectoryUri }: BasemapLocation,
  palette: MapPalette,
): StyleSpecification {
  return {
    version: 8,
    glyphs: `${glyphsDirectoryUri}{fontstack}/{range}.pbf`,
    sources: { [BASEMAP_SOURCE_ID]: { type: 'vector', url: `pmtiles://${tilesUri}` } },
    layers: [...createBasemapShapeLayers(palette), ...createBasemapLabelLayers(palette)],
  };
}
