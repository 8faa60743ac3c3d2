import {
  Camera,
  type CameraRef,
  Map as MapLibreMap,
  Marker,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createBasemapStyle } from './basemap-style';
import { fromLngLat, toLngLat } from './lng-lat';
import { CAMERA_ANIMATION_MS, MAP_ZOOM_LIMITS } from './map-camera';
import type { MapViewProps } from './map-frame';
import { MapMarkerView } from './map-marker-view';
import { NativeSceneSource } from './native-scene-source';

/** Android also sets `userInteraction` for an animation that the app started. */
function isGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { basemap, palette, camera, sources, markers, isInteractive } = props;
  const mapStyle = useMemo(() => createBasemapStyle(basemap, palette), [basemap, palette]);
  const [initialViewState] = useState({ center: toLngLat(camera.center), zoom: camera.zoom });
  const [isLoaded, setIsLoaded] = useState(false);
  const cameraRef = useRef<CameraRef>(null);
  const isGestureActiveRef = useRef(false);
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  useEffect(() => {
    // The native camera throws or ignores a move until the map has a style.
    if (!isLoaded) return;
    cameraRef.current?.easeTo({ center: toLngLat(camera.center), zoom: camera.zoom, duration });
  }, [camera, duration, isLoaded]);

  return (
    <MapLibreMap
      testID="native-map"
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) =>
        props.onPress(
          fromLngLat(nativeEvent.lngLat),
          'features' in nativeEvent ? nativeEvent.features : [],
        )
      }
      onRegionWillChange={({ nativeEvent }) => {
        isGestureActiveRef.current ||= isGesture(nativeEvent);
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
        props.onMoveEnd({ center: fromLngLat(center), zoom }, isGestureActiveRef.current);
        isGestureActiveRef.current = false;
      }}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} {...MAP_ZOOM_LIMITS} />
      {sources.map((source) => (
        <NativeSceneSource key={source.id} source={source} />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={toLngLat(marker.coordinate)}
          onPress={(event) => {
            event.stopPropagation();
            props.onMarkerPress(marker.id);
          }}
        >
          <MapMarkerView marker={marker} />
        </Marker>
      ))}
    </MapLibreMap>
  );
}
