import type {
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { BasemapKinds, BasemapLayerName } from '@ochava/contract';

import { selectFeatures } from './basemap-layer-parts';
import type { MapPalette } from './map-palette';

/** Widths in points at zoom levels 10, 13, 15 and 18. */
type Widths = readonly [number, number, number, number];

const ROAD_WIDTHS: Readonly<Record<BasemapKinds['road'], Widths>> = {
  motorway: [2, 5, 12, 56],
  primary: [1.4, 4, 10, 50],
  secondary: [0.9, 3.2, 8, 42],
  street: [0.2, 1.5, 5, 30],
  service: [0, 0.2, 1.8, 12],
  path: [0, 0.1, 1, 5],
  rail: [0.4, 0.7, 1.1, 2.4],
};

function createFillLayer<Layer extends BasemapLayerName>(
  layer: Layer,
  kind: BasemapKinds[Layer],
  color: string,
): FillLayerSpecification {
  return {
    id: `${layer}-${kind}`,
    type: 'fill',
    ...selectFeatures(layer, [kind]),
    paint: { 'fill-color': color },
  };
}

function createLineLayer<Layer extends BasemapLayerName>(
  layer: Layer,
  kind: BasemapKinds[Layer],
  { color, widths }: { readonly color: string; readonly widths: Widths },
): LineLayerSpecification {
  const [city, district, block, building] = widths;
  return {
    id: `${layer}-${kind}`,
    type: 'line',
    ...selectFeatures(layer, [kind]),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      // prettier-ignore
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 10, city, 13, district, 15, block, 18, building],
    },
  };
}

function createRoadLayer(kind: BasemapKinds['road'], color: string): LineLayerSpecification {
  return createLineLayer('road', kind, { color, widths: ROAD_WIDTHS[kind] });
}

function createRoadCasingLayer(kind: BasemapKinds['road'], color: string): LineLayerSpecification {
  const [city, district, block, building] = ROAD_WIDTHS[kind];
  const widths = [city + 1, district + 1.4, block + 1.4, building + 2] as const;
  return { ...createLineLayer('road', kind, { color, widths }), id: `road-${kind}-casing` };
}

/** Returns the land, water, building and road layers, from bottom to top. */
export function createBasemapShapeLayers(palette: MapPalette): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    createFillLayer('coast', 'sea', palette.water),
    createFillLayer('coast', 'island', palette.land),
    createFillLayer('landuse', 'industrial', palette.industrial),
    createFillLayer('landuse', 'civic', palette.civic),
    createFillLayer('landuse', 'park', palette.park),
    createFillLayer('landuse', 'wood', palette.wood),
    createFillLayer('landuse', 'sport', palette.sport),
    createFillLayer('landuse', 'sand', palette.sand),
    createLineLayer('waterway', 'stream', { color: palette.water, widths: [0.3, 0.9, 2, 8] }),
    createLineLayer('waterway', 'river', { color: palette.water, widths: [1, 2.4, 6, 24] }),
    createFillLayer('water', 'water', palette.water),
    createFillLayer('pavement', 'pavement', palette.pavement),
    {
      id: 'building',
      type: 'fill',
      ...selectFeatures('building', ['building']),
      paint: {
        'fill-color': palette.building,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 14, 0, 14.8, 1],
      },
    },
    createRoadLayer('path', palette.path),
    createRoadLayer('service', palette.street),
    createRoadCasingLayer('primary', palette.avenueCasing),
    createRoadCasingLayer('motorway', palette.avenueCasing),
    createRoadLayer('street', palette.street),
    createRoadLayer('rail', palette.rail),
    createRoadLayer('secondary', palette.avenue),
    createRoadLayer('primary', palette.avenue),
    createRoadLayer('motorway', palette.avenue),
  ];
}
