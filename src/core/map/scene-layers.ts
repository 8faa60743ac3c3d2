import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import { BASEMAP_FONTS } from '@ochava/contract';

import type { MapClusterStyle, MapLinePattern } from './map-canvas-props';
import { MAP_WHITE, type MapPalette } from './map-palette';

type SceneLineLayer = Omit<LineLayerSpecification, 'source'>;
type ZoomDependentSize = NonNullable<SceneLineLayer['paint']>['line-width'];

export type SceneLayer =
  | SceneLineLayer
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

const BOLD_FONT = [BASEMAP_FONTS.bold];
const SHADOW_COLOR = '#000000';
/** Below this zoom, dots are so dense that a label could belong to any of several. */
const MIN_DOT_LABEL_ZOOM = 12;

/**
 * Dash and gap lengths in multiples of the line width. A near-zero dash with round caps renders as
 * a dot.
 */
const DASH_ARRAYS = { dashed: [1.8, 1.1], dotted: [0.01, 1.7] };

/**
 * Returns an expression that equals the feature's `property` at street zoom and decreases at lower
 * zoom levels.
 */
function scaleWithZoom(property: string, factor = 1): ZoomDependentSize {
  // prettier-ignore
  return [
    'interpolate', ['linear'], ['zoom'],
    10, ['*', ['get', property], 0.6 * factor],
    14, ['*', ['get', property], factor],
  ];
}

export function createPolygonLayers(selectedId: string): SceneLayer[] {
  const isSelected: FilterSpecification = ['==', ['get', 'id'], selectedId];
  return [
    {
      id: 'polygon-fill',
      type: 'fill',
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.18 },
    },
    {
      id: 'polygon-selected-fill',
      type: 'fill',
      filter: isSelected,
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.18 },
    },
    {
      id: 'polygon-outline',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 1.5 },
    },
    {
      id: 'polygon-selected-outline',
      type: 'line',
      filter: isSelected,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 4 },
    },
  ];
}

export function createPolygonLabelLayers(palette: MapPalette): SceneLayer[] {
  return [
    {
      id: 'polygon-label',
      type: 'symbol',
      filter: ['>=', ['zoom'], ['get', 'minZoom']],
      layout: {
        'text-field': ['get', 'label'],
        'text-font': BOLD_FONT,
        'text-size': 14,
      },
      paint: {
        'text-color': palette.placeLabel,
        'text-halo-color': palette.casing,
        // The halo hides the points under the label.
        'text-halo-width': 2.5,
      },
    },
  ];
}

/**
 * Creates the layer of one pattern. Each pattern needs a layer, because MapLibre Native cannot read
 * `line-dasharray` from a feature.
 */
function createStrokeLayer(pattern: MapLinePattern): SceneLineLayer {
  return {
    id: `line-${pattern}`,
    type: 'line',
    filter: ['==', ['get', 'pattern'], pattern],
    layout: { 'line-cap': pattern === 'dashed' ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': scaleWithZoom('width'),
      ...(pattern !== 'solid' && { 'line-dasharray': DASH_ARRAYS[pattern] }),
    },
  };
}

function createCasingLayer(pattern: MapLinePattern, palette: MapPalette): SceneLineLayer {
  return {
    ...createStrokeLayer(pattern),
    id: `line-${pattern}-casing`,
    paint: { 'line-color': palette.casing, 'line-width': scaleWithZoom('casingWidth') },
  };
}

export function createLineLayers(palette: MapPalette, selectedId: string): SceneLayer[] {
  return [
    {
      id: 'line-selected-halo',
      type: 'line',
      filter: ['==', ['get', 'id'], selectedId],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-opacity': 0.3, 'line-width': 18 },
    },
    createCasingLayer('solid', palette),
    createStrokeLayer('solid'),
    createCasingLayer('dashed', palette),
    createStrokeLayer('dashed'),
    createStrokeLayer('dotted'),
  ];
}

export function createPointLayers(idPrefix: string, palette: MapPalette): SceneLayer[] {
  const filter: FilterSpecification = [
    'all',
    ['has', 'id'],
    ['>=', ['zoom'], ['get', 'minZoom']],
    ['<', ['zoom'], ['get', 'maxZoom']],
  ];
  const dotFilter: FilterSpecification = [
    'all',
    ['has', 'dotColor'],
    ['<', ['zoom'], ['get', 'minZoom']],
  ];
  return [
    {
      id: `${idPrefix}-dot`,
      type: 'circle',
      filter: dotFilter,
      paint: {
        'circle-color': ['get', 'dotColor'],
        'circle-radius': 4,
        'circle-stroke-color': MAP_WHITE,
        'circle-stroke-width': 1,
      },
    },
    {
      id: `${idPrefix}-dot-label`,
      type: 'symbol',
      minzoom: MIN_DOT_LABEL_ZOOM,
      filter: dotFilter,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': BOLD_FONT,
        'text-size': 12,
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        // The padding offsets the label from its dot. It also keeps the label off other points'
        // circles, which take no part in collision detection.
        'text-padding': 8,
      },
      paint: {
        'text-color': palette.placeLabel,
        'text-halo-color': palette.casing,
        'text-halo-width': 1.6,
      },
    },
    {
      id: `${idPrefix}-shadow`,
      type: 'circle',
      filter,
      paint: {
        'circle-color': SHADOW_COLOR,
        'circle-opacity': 0.22,
        'circle-blur': 0.5,
        'circle-radius': scaleWithZoom('radius', 1.5),
        'circle-translate': [0, 1],
      },
    },
    {
      id: `${idPrefix}-circle`,
      type: 'circle',
      filter,
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': scaleWithZoom('radius'),
        'circle-stroke-color': ['get', 'strokeColor'],
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 10, 1.25, 14, 2.25],
      },
    },
    {
      id: `${idPrefix}-label`,
      type: 'symbol',
      filter,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': BOLD_FONT,
        'text-size': scaleWithZoom('labelSize'),
        'text-padding': 3,
        'symbol-sort-key': ['get', 'labelSortKey'],
      },
      paint: { 'text-color': ['get', 'labelColor'] },
    },
  ];
}

export function createClusterLayers(palette: MapPalette, style: MapClusterStyle): SceneLayer[] {
  const filter: FilterSpecification = ['has', 'point_count'];
  return [
    {
      id: 'cluster-halo',
      type: 'circle',
      filter,
      paint: {
        'circle-color': style.color,
        'circle-opacity': 0.2,
        'circle-radius': ['step', ['get', 'point_count'], 20, 10, 23, 100, 27],
      },
    },
    {
      id: 'cluster-circle',
      type: 'circle',
      filter,
      paint: {
        'circle-color': style.color,
        'circle-radius': ['step', ['get', 'point_count'], 14, 10, 17, 100, 21],
        'circle-stroke-color': palette.casing,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'cluster-label',
      type: 'symbol',
      filter,
      layout: {
        // The sign distinguishes a point count from a point's own label, such as its bike count.
        'text-field': ['concat', '×', ['get', 'point_count_abbreviated']],
        'text-font': BOLD_FONT,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': style.labelColor },
    },
  ];
}

export function createUserLocationLayers(palette: MapPalette): SceneLayer[] {
  return [
    {
      id: 'user-location-halo',
      type: 'circle',
      paint: { 'circle-color': palette.userLocation, 'circle-opacity': 0.18, 'circle-radius': 20 },
    },
    {
      id: 'user-location-dot',
      type: 'circle',
      paint: {
        'circle-color': palette.userLocation,
        'circle-radius': 6.5,
        'circle-stroke-color': MAP_WHITE,
        'circle-stroke-width': 3,
      },
    },
  ];
}
