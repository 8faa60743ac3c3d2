import { BASEMAP_MIN_ZOOM, type Bounds } from '@ochava/contract';
import { S2PMTilesWriter, TileType, type Writer } from 's2-pmtiles';

import type { VectorTile } from './vector-tiles.ts';

/** Byte offsets in a PMTiles version 3 header. A position is a longitude, then a latitude. */
const HEADER_OFFSETS = { magic: 0, southWest: 102, northEast: 110, centerZoom: 118, center: 119 };
const UNITS_PER_DEGREE = 1e7;

interface TileArchiveContent {
  readonly tiles: readonly VectorTile[];
  readonly bounds: Bounds;
  readonly layerNames: readonly string[];
}

/** s2-pmtiles' own `BufferWriter` awaits once per byte. */
class MemoryWriter implements Writer {
  #chunks: Uint8Array[] = [];

  appendSync(data: Uint8Array): void {
    this.#chunks.push(data);
  }

  async append(data: Uint8Array): Promise<void> {
    this.appendSync(data);
  }

  async write(data: Uint8Array, offset: number): Promise<void> {
    const buffer = this.toBuffer();
    buffer.set(data, offset);
    this.#chunks = [buffer];
  }

  toBuffer(): Buffer {
    return Buffer.concat(this.#chunks);
  }
}

/**
 * s2-pmtiles writes only "PM" of the magic number, which MapLibre Native rejects, and leaves the
 * bounds and centre at zero, outside which clients request no tile.
 */
function completeHeader(archive: Buffer, { south, west, north, east }: Bounds): void {
  function writePosition(offset: number, lon: number, lat: number): void {
    archive.writeInt32LE(Math.round(lon * UNITS_PER_DEGREE), offset);
    archive.writeInt32LE(Math.round(lat * UNITS_PER_DEGREE), offset + 4);
  }
  archive.write('PMTiles', HEADER_OFFSETS.magic, 'ascii');
  writePosition(HEADER_OFFSETS.southWest, west, south);
  writePosition(HEADER_OFFSETS.northEast, east, north);
  writePosition(HEADER_OFFSETS.center, (west + east) / 2, (south + north) / 2);
  archive.writeUInt8(BASEMAP_MIN_ZOOM, HEADER_OFFSETS.centerZoom);
}

/** A gzip-compressed PMTiles archive of at least one tile. */
export async function encodeTileArchive(content: TileArchiveContent): Promise<Buffer> {
  const output = new MemoryWriter();
  const writer = new S2PMTilesWriter(output, TileType.Pbf);
  for (const { zoom, x, y, data } of content.tiles) await writer.writeTileXYZ(zoom, x, y, data);
  await writer.commit({
    attribution: '© OpenStreetMap contributors',
    vector_layers: content.layerNames.map((id) => ({
      id,
      fields: { kind: 'String', name: 'String', minZoom: 'Number' },
    })),
  });

  const archive = output.toBuffer();
  completeHeader(archive, content.bounds);
  return archive;
}
