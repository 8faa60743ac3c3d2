import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import type { BasemapLocation } from './basemap-style';
import type { MapCamera } from './map-camera';
import type { MapCanvasProps, MapMarker } from './map-canvas-props';
import { MAP_PALETTES, type MapPalette } from './map-palette';
import { type MapController, useMapController } from './use-map-controller';
import { type SceneSource, useSceneSources } from './use-scene-sources';

/** The props of a map engine's view: the data to draw and the event callbacks. */
export interface MapViewProps {
  readonly basemap: BasemapLocation;
  readonly palette: MapPalette;
  readonly camera: MapCamera;
  readonly sources: readonly SceneSource[];
  readonly markers: readonly MapMarker[];
  readonly isInteractive: boolean;
  readonly onMoveEnd: MapController['handleMoveEnd'];
  readonly onPress: MapController['handlePress'];
  readonly onMarkerPress: (id: string) => void;
}

interface MapFrameProps extends MapCanvasProps {
  readonly MapView: ComponentType<MapViewProps>;
  /** Resolves to the location of the basemap files. It is called once per launch. */
  readonly loadBasemap: () => Promise<BasemapLocation>;
}

/** Implements `MapCanvasProps` on a map engine. It shows the land colour until the basemap is ready. */
export function MapFrame({ MapView, loadBasemap, ...props }: MapFrameProps): ReactElement {
  const { scene, isInteractive = true, onFeaturePress } = props;
  const { colorScheme } = useTheme();
  const palette = MAP_PALETTES[colorScheme];
  const sources = useSceneSources(scene, palette);
  const { camera, handleLayout, handleMoveEnd, handlePress } = useMapController(props);
  const { data: basemap } = useQuery({
    queryKey: ['basemap'],
    queryFn: loadBasemap,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });

  return (
    <View
      aria-hidden
      testID="map-canvas"
      onLayout={handleLayout}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: palette.land, pointerEvents: isInteractive ? 'auto' : 'none' },
      ]}
    >
      {basemap && camera && (
        <MapView
          // A native map loses its sources and camera when its style changes.
          key={colorScheme}
          basemap={basemap}
          palette={palette}
          camera={camera}
          sources={sources}
          markers={scene.markers ?? []}
          isInteractive={isInteractive}
          onMoveEnd={handleMoveEnd}
          onPress={handlePress}
          onMarkerPress={(id) => onFeaturePress?.({ kind: 'marker', id })}
        />
      )}
    </View>
  );
}
