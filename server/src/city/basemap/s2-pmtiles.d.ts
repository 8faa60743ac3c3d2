// The package's own declarations re-export paths without extensions, which `nodenext` rejects.
declare module 's2-pmtiles' {
  export const TileType: { readonly Pbf: number };

  export interface Writer {
    write(data: Uint8Array, offset: number): Promise<void>;
    append(data: Uint8Array): Promise<void>;
    appendSync(data: Uint8Array): void;
  }

  export class S2PMTilesWriter {
    constructor(writer: Writer, tileType: number);
    writeTileXYZ(zoom: number, x: number, y: number, data: Uint8Array): Promise<void>;
    commit(metadata: object): Promise<void>;
  }
}
