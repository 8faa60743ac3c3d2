import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { BASEMAP_MIN_ZOOM, type Bounds, projectToMercator } from '@ochava/contract';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';

import { type BasemapFeature, MAX_TILE_ZOOM } from './basemap-feature.ts';

interface TileAddress {
  readonly zoom: number;
  readonly x: number;
  readonly y: number;
}

export interface VectorTile extends TileAddress {
  /** An uncompressed Mapbox Vector Tile. */
  readonly data: Uint8Array;
}

const TILE_EXTENT = 4096;

function createTileIndex(features: readonly BasemapFeature[]): GeoJSONVT {
  return new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry, kind, minZoom, name }) => ({
        type: 'Feature',
        geometry,
        properties: name ? { kind, minZoom, name } : { kind, minZoom },
      })),
    },
    { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT },
  );
}

function* listTileAddresses(bounds: Bounds): Generator<TileAddress> {
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  for (let zoom = BASEMAP_MIN_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const scale = 2 ** zoom;
    for (let x = Math.floor(northWest.x * scale); x < southEast.x * scale; x++) {
      for (let y = Math.floor(northWest.y * scale); y < southEast.y * scale; y++) {
        yield { zoom, x, y };
      }
    }
  }
}

function readLayer(index: GeoJSONVT, { zoom, x, y }: TileAddress): LegacyTile {
  const features = index.getTile(zoom, x, y)?.features ?? [];
  if (zoom === MAX_TILE_ZOOM) return { features };
  return { features: features.filter(({ tags }) => Number(tags?.minZoom) <= zoom) };
}

/** Every tile inside `bounds` that has a feature. */
export function* generateTiles(
  features: readonly BasemapFeature[],
  bounds: Bounds,
): Generator<VectorTile> {
  const indexes = [...Map.groupBy(features, ({ layer }) => layer)].map(
    ([layerName, layerFeatures]) => ({ layerName, index: createTileIndex(layerFeatures) }),
  );
  for (const address of listTileAddresses(bounds)) {
    const layers = indexes
      .map(({ layerName, index }) => [layerName, readLayer(index, address)] as const)
      .filter(([, layer]) => layer.features.length > 0);
    if (layers.length === 0) continue;

    const data = fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_EXTENT });
    yield { ...address, data };
  }
}
