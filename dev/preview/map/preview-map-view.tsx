import { Map as MapLibreMap, type MapGeoJSONFeature, type MapMouseEvent } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { createBasemapStyle } from '@/core/map/basemap-style';
import { fromLngLat, toLngLat } from '@/core/map/lng-lat';
import { CAMERA_ANIMATION_MS, MAP_ZOOM_LIMITS } from '@/core/map/map-camera';
import type { MapViewProps } from '@/core/map/map-frame';
import type { SceneSource } from '@/core/map/use-scene-sources';

import { findMarkerId, PreviewMarker } from './preview-marker';
import { addSceneToStyle } from './preview-style';

/** The few styles that the map needs are inline, because a JavaScript bundle alone carries no CSS file. */
const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  cursor: 'grab',
} as const;

/** Updates the `data-map-state` attribute that `PreviewMapCanvas` declares. */
function reportMapState(map: MapLibreMap, state: 'loading' | 'idle'): void {
  map.getContainer().closest('[data-map-state]')?.setAttribute('data-map-state', state);
  if (state === 'loading') map.triggerRepaint();
}

function queryPressedFeatures(event: MapMouseEvent, source: SceneSource): MapGeoJSONFeature[] {
  const { pressRadius: radius, layers } = source;
  if (!radius) return [];
  const { x, y } = event.point;
  return event.target.queryRenderedFeatures(
    [
      [x - radius, y - radius],
      [x + radius, y + radius],
    ],
    { layers: layers.map(({ id }) => id) },
  );
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  const { basemap, palette, camera, sources, markers } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const style = useMemo(
    () => addSceneToStyle(createBasemapStyle(basemap, palette), sources),
    [basemap, palette, sources],
  );

  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    const markerId = findMarkerId(event.originalEvent.target);
    if (markerId) return props.onMarkerPress(markerId);
    const features = sources.toReversed().flatMap((source) => queryPressedFeatures(event, source));
    props.onPress(fromLngLat(event.lngLat.toArray()), features);
  });

  const handleMoveEnd = useEffectEvent((map: MapLibreMap, isGesture: boolean) => {
    const center = fromLngLat(map.getCenter().toArray());
    props.onMoveEnd({ center, zoom: map.getZoom() }, isGesture);
  });

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        style,
        center: toLngLat(camera.center),
        zoom: camera.zoom,
        ...MAP_ZOOM_LIMITS,
        interactive: props.isInteractive,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        keyboard: false,
        validateStyle: false,
        fadeDuration: 0,
      }),
  );

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const map = createMap(containerRef.current);
    map.touchZoomRotate.disableRotation();
    map.getCanvas().tabIndex = -1;
    map.getCanvas().style.position = 'absolute';
    map.once('style.load', () => setLoadedMap(map));
    map.on('idle', () => reportMapState(map, 'idle'));
    map.on('click', (event) => handleClick(event));
    map.on('moveend', (event) => handleMoveEnd(map, Boolean(event.originalEvent)));
    reportMapState(map, 'loading');
    return () => {
      setLoadedMap(undefined);
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!loadedMap) return;
    loadedMap.setStyle(style, { validate: false });
    reportMapState(loadedMap, 'loading');
  }, [loadedMap, style]);

  useEffect(() => {
    if (!loadedMap) return;
    const { center, zoom } = camera;
    loadedMap.easeTo({ center: toLngLat(center), zoom, duration: CAMERA_ANIMATION_MS });
    reportMapState(loadedMap, 'loading');
  }, [loadedMap, camera]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {loadedMap &&
        markers.map((marker, index) => (
          <PreviewMarker key={marker.id} map={loadedMap} marker={marker} zIndex={index} />
        ))}
    </div>
  );
}
