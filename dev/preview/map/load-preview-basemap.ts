import { BASEMAP_GLYPHS_DIRECTORY_NAME, BASEMAP_TILES_FILE_NAME } from '@ochava/contract';
import { addProtocol, prewarm, setWorkerUrl } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import type { BasemapLocation } from '@/core/map/basemap-style';

import { PREVIEW_BASEMAP_PATH, PREVIEW_WORKER_PATH } from './preview-map-paths';

/** Loads the whole archive once, so that the map works offline as the phone's does. */
export async function loadPreviewBasemap(): Promise<BasemapLocation> {
  setWorkerUrl(`${location.origin}/${PREVIEW_WORKER_PATH}`);
  prewarm();

  const basemapUrl = `${location.origin}/${PREVIEW_BASEMAP_PATH}`;
  const response = await fetch(`${basemapUrl}/${BASEMAP_TILES_FILE_NAME}`);
  if (!response.ok) throw new Error(`${response.url} returned HTTP ${response.status}`);

  const protocol = new Protocol();
  const file = new File([await response.arrayBuffer()], BASEMAP_TILES_FILE_NAME);
  protocol.add(new PMTiles(new FileSource(file)));
  addProtocol('pmtiles', protocol.tile);
  return {
    tilesUri: file.name,
    glyphsDirectoryUri: `${basemapUrl}/${BASEMAP_GLYPHS_DIRECTORY_NAME}/`,
  };
}
