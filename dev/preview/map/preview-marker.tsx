import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { toLngLat } from '@/core/map/lng-lat';
import type { MapMarker } from '@/core/map/map-canvas-props';
import { MapMarkerView } from '@/core/map/map-marker-view';

interface PreviewMarkerProps {
  readonly map: MapLibreMap;
  readonly marker: MapMarker;
  readonly zIndex: number;
}

export function findMarkerId(eventTarget: EventTarget | null): string | undefined {
  if (!(eventTarget instanceof Element)) return undefined;
  return eventTarget.closest<HTMLElement>('[data-marker-id]')?.dataset.markerId;
}

export function PreviewMarker({ map, marker, zIndex }: PreviewMarkerProps): ReactElement {
  const [mapMarker] = useState(() => new Marker({ element: document.createElement('div') }));

  useEffect(() => {
    mapMarker.setLngLat(toLngLat(marker.coordinate)).addTo(map);
    Object.assign(mapMarker.getElement().style, { position: 'absolute', top: 0, left: 0, zIndex });
    return () => {
      mapMarker.remove();
    };
  }, [map, mapMarker, marker.coordinate, zIndex]);

  return createPortal(
    <div data-marker-id={marker.id}>
      <MapMarkerView marker={marker} />
    </div>,
    mapMarker.getElement(),
  );
}
