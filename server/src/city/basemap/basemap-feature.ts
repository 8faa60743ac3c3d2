import type { BasemapKinds, BasemapLayerName, Coordinate } from '@ochava/contract';
import type { Geometry, Position } from 'geojson';

/** Clients scale the tiles of this zoom level for all higher zoom levels. */
export const MAX_TILE_ZOOM = 14;

export type BasemapClass = {
  [Layer in BasemapLayerName]: {
    readonly layer: Layer;
    readonly kind: BasemapKinds[Layer];
    /** The lowest zoom level at which the feature is drawn. */
    readonly minZoom: number;
  };
}[BasemapLayerName];

export type BasemapFeature = BasemapClass & { readonly name?: string; readonly geometry: Geometry };

export function toPosition([lat, lon]: Coordinate): Position {
  return [lon, lat];
}
