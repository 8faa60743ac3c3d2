import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import {
  BASEMAP_GLYPHS_DIRECTORY_NAME,
  BASEMAP_TILES_FILE_NAME,
  type Bounds,
  calculateBounds,
  toPoint,
} from '@ochava/contract';

import { getWayCoordinates } from '../osm/osm-elements.ts';
import { readOsmExtract } from '../osm/read-osm-extract.ts';
import { calculateBasemapBounds } from './basemap-bounds.ts';
import type { BasemapFeature } from './basemap-feature.ts';
import { classifyLine, isCoastline } from './classify-tags.ts';
import { buildCoastFeatures } from './coastline.ts';
import { getBasemapDirectory } from './copy-basemap.ts';
import { extractFeatures, isBasemapElement } from './extract-features.ts';
import { writeGlyphs } from './glyphs.ts';
import { encodeTileArchive } from './tile-archive.ts';
import { generateTiles } from './vector-tiles.ts';

interface BasemapOptions {
  readonly osmFilePath: string;
  /** The city's build directory. */
  readonly outputDirectory: string;
  readonly stopBounds: Bounds;
}

interface BasemapContent {
  readonly features: readonly BasemapFeature[];
  readonly bounds: Bounds;
}

interface BasemapSummary {
  readonly tileCount: number;
  readonly byteCount: number;
}

async function readContent({ osmFilePath, stopBounds }: BasemapOptions): Promise<BasemapContent> {
  const extract = await readOsmExtract(osmFilePath, isBasemapElement);
  const streetCoordinates = extract.ways
    .filter(({ tags }) => tags.highway && classifyLine(tags))
    .flatMap((way) => getWayCoordinates(extract, way));
  if (streetCoordinates.length === 0) {
    throw new Error(`${basename(osmFilePath)} has no way with a highway tag to draw`);
  }

  const streetBounds = calculateBounds(streetCoordinates.values().map(toPoint));
  const bounds = calculateBasemapBounds(stopBounds, streetBounds);
  const coastlines = extract.ways
    .filter(({ tags }) => isCoastline(tags))
    .map((way) => getWayCoordinates(extract, way));
  const features = [...buildCoastFeatures(coastlines, bounds), ...extractFeatures(extract)];
  return { features, bounds };
}

/** Writes the vector tiles and the glyphs that the app bundles. */
export async function buildBasemap(options: BasemapOptions): Promise<BasemapSummary> {
  const { features, bounds } = await readContent(options);
  const tiles = [...generateTiles(features, bounds)];
  const layerNames = [...new Set(features.map(({ layer }) => layer))];
  const archive = await encodeTileArchive({ tiles, bounds, layerNames });

  const directory = getBasemapDirectory(options.outputDirectory);
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, BASEMAP_TILES_FILE_NAME), archive);
  const labels = features.flatMap(({ name }) => name ?? []);
  await writeGlyphs(labels, join(directory, BASEMAP_GLYPHS_DIRECTORY_NAME));
  return { tileCount: tiles.length, byteCount: archive.byteLength };
}
