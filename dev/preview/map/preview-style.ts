import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import { CLUSTER_OPTIONS, type SceneSource } from '@/core/map/use-scene-sources';

/**
 * Returns one style with the scene's layers above the basemap's. MapLibre GL JS applies it as a
 * diff.
 */
export function addSceneToStyle(
  basemapStyle: StyleSpecification,
  sources: readonly SceneSource[],
): StyleSpecification {
  const sourceEntries = sources.map(
    ({ id, data, isClustered }) =>
      [id, { type: 'geojson', data, ...(isClustered && CLUSTER_OPTIONS) }] as const,
  );
  const sceneLayers = sources.flatMap(({ id, layers }) =>
    layers.map((layer) => ({ ...layer, source: id })),
  );
  return {
    ...basemapStyle,
    sources: { ...basemapStyle.sources, ...Object.fromEntries(sourceEntries) },
    layers: [...basemapStyle.layers, ...sceneLayers],
  };
}
