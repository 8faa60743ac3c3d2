import { type Coordinate, toCoordinate } from '@ochava/contract';
import { Layer, Marker, Source } from '@vis.gl/react-maplibre';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { fromLngLat, toLngLat } from '@/core/map/lng-lat';
import { MAP_PALETTES } from '@/core/map/map-palette';
import type { Tone } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';

import { useNetwork } from '../core/queries.ts';

export interface MapPath {
  readonly shape: readonly Coordinate[];
  readonly color: string;
}

interface PathLayerProps {
  readonly id: string;
  readonly paths: readonly MapPath[];
  readonly width?: number;
  readonly isDashed?: boolean;
}

export function PathLayer({ id, paths, width = 5, isDashed }: PathLayerProps): ReactElement {
  const { casing } = MAP_PALETTES[useTheme().colorScheme];
  const data = useMemo<GeoJSON.FeatureCollection>(
    () => ({
      type: 'FeatureCollection',
      features: paths.map(({ shape, color }) => ({
        type: 'Feature',
        properties: { color },
        geometry: { type: 'LineString', coordinates: shape.map(toLngLat) },
      })),
    }),
    [paths],
  );
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return (
    <Source id={id} type="geojson" data={data}>
      <Layer
        id={`${id}-casing`}
        type="line"
        layout={layout}
        paint={{ 'line-color': casing, 'line-width': width + 4 }}
      />
      <Layer
        id={id}
        type="line"
        layout={layout}
        paint={{
          'line-color': ['get', 'color'],
          'line-width': width,
          ...(isDashed && { 'line-dasharray': [1.2, 2] }),
        }}
      />
    </Source>
  );
}

/** Draws every stop as a dot, at street zoom. */
export function StopLayer(): ReactElement {
  const { stops } = useNetwork();
  const { colors } = useTheme();
  const data = useMemo<GeoJSON.MultiPoint>(
    () => ({ type: 'MultiPoint', coordinates: stops.map(toCoordinate).map(toLngLat) }),
    [stops],
  );
  return (
    <Source id="stops" type="geojson" data={data}>
      <Layer
        id="stops"
        type="circle"
        minzoom={13.5}
        paint={{
          'circle-radius': 5,
          'circle-color': colors.surface,
          'circle-stroke-color': colors.primary,
          'circle-stroke-width': 3,
        }}
      />
    </Source>
  );
}

interface PinProps {
  readonly coordinate: Coordinate;
  readonly label: string;
  readonly tone?: Tone;
  readonly onPress?: () => void;
  /** Makes the pin draggable. */
  readonly onMove?: (coordinate: Coordinate) => void;
}

/** A round marker. The panel repeats its information, so assistive technology skips it. */
export function Pin(props: PropsWithChildren<PinProps>): ReactElement {
  const { coordinate, label, tone, onPress, onMove, children } = props;
  return (
    <Marker
      latitude={coordinate[0]}
      longitude={coordinate[1]}
      draggable={Boolean(onMove)}
      style={{ zIndex: onMove ? 1 : 0, pointerEvents: (onMove ?? onPress) ? 'auto' : 'none' }}
      onClick={onPress}
      onDragEnd={({ lngLat }) => onMove?.(fromLngLat(lngLat.toArray()))}
    >
      <span className="pin" data-tone={tone} title={label} aria-hidden>
        {children}
      </span>
    </Marker>
  );
}
