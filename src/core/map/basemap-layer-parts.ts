import type { FilterSpecification } from '@maplibre/maplibre-react-native';
import type { BasemapKinds, BasemapLayerName } from '@ochava/contract';

export const BASEMAP_SOURCE_ID = 'basemap';

interface FeatureSelection {
  readonly source: string;
  readonly 'source-layer': BasemapLayerName;
  readonly filter: FilterSpecification;
}

/** The properties that make a style layer draw the given kinds of one tile layer. */
export function selectFeatures<Layer extends BasemapLayerName>(
  layer: Layer,
  kinds: BasemapKinds[Layer][],
): FeatureSelection {
  return {
    source: BASEMAP_SOURCE_ID,
    'source-layer': layer,
    filter: [
      'all',
      ['match', ['get', 'kind'], kinds, true, false],
      ['>=', ['zoom'], ['get', 'minZoom']],
    ],
  };
}
