import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import { BASEMAP_FONTS } from '@ochava/contract';

import { selectFeatures } from './basemap-layer-parts';
import type { MapPalette } from './map-palette';

const FONT = [BASEMAP_FONTS.medium];

/** Street names run beside the street, so a transit line drawn on it does not hide them. */
const STREET_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 190,
  'text-field': ['get', 'name'],
  'text-font': FONT,
  'text-size': ['interpolate', ['linear'], ['zoom'], 13, 9.5, 16, 11, 18, 13],
  'text-offset': [0, -1],
  'text-max-angle': 25,
  'text-padding': 8,
};

/**
 * Returns the label layers in ascending priority. If two labels collide, the one in the later layer
 * is shown.
 */
export function createBasemapLabelLayers(palette: MapPalette): SymbolLayerSpecification[] {
  const halo = { 'text-halo-color': palette.land, 'text-halo-width': 1.2 };
  const pointLayout: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', 'name'],
    'text-font': FONT,
    'text-size': 11,
    'text-max-width': 8,
    'text-padding': 14,
    'symbol-sort-key': ['get', 'minZoom'],
  };
  return [
    {
      id: 'street-label',
      type: 'symbol',
      ...selectFeatures('road', ['street']),
      minzoom: 14.3,
      layout: STREET_LAYOUT,
      paint: { ...halo, 'text-color': palette.label },
    },
    {
      id: 'avenue-label',
      type: 'symbol',
      ...selectFeatures('road', ['motorway', 'primary', 'secondary']),
      minzoom: 12.8,
      layout: STREET_LAYOUT,
      paint: { ...halo, 'text-color': palette.label },
    },
    {
      id: 'river-label',
      type: 'symbol',
      ...selectFeatures('waterway', ['river']),
      layout: {
        ...STREET_LAYOUT,
        'symbol-spacing': 420,
        'text-size': 12,
        'text-offset': [0, 0],
        'text-letter-spacing': 0.1,
      },
      paint: { 'text-color': palette.waterLabel },
    },
    {
      id: 'water-label',
      type: 'symbol',
      ...selectFeatures('label', ['water']),
      layout: pointLayout,
      paint: { 'text-color': palette.waterLabel },
    },
    {
      id: 'landmark-label',
      type: 'symbol',
      ...selectFeatures('label', ['landmark']),
      layout: { ...pointLayout, 'text-size': 10.5 },
      paint: { ...halo, 'text-color': palette.label },
    },
    {
      id: 'park-label',
      type: 'symbol',
      ...selectFeatures('label', ['park']),
      layout: pointLayout,
      paint: { ...halo, 'text-halo-color': palette.park, 'text-color': palette.parkLabel },
    },
    {
      id: 'district-label',
      type: 'symbol',
      ...selectFeatures('label', ['district']),
      maxzoom: 14.8,
      layout: {
        ...pointLayout,
        'text-size': ['interpolate', ['linear'], ['zoom'], 11, 9, 14, 11],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 24,
      },
      paint: { ...halo, 'text-color': palette.label },
    },
    {
      id: 'city-label',
      type: 'symbol',
      ...selectFeatures('label', ['city']),
      maxzoom: 12.5,
      layout: { ...pointLayout, 'text-font': [BASEMAP_FONTS.bold], 'text-size': 13 },
      paint: { ...halo, 'text-color': palette.placeLabel },
    },
  ];
}
