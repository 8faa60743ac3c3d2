import type { ReactElement } from 'react';

import type { MapCanvasProps } from '@/core/map/map-canvas-props';
import { MapFrame } from '@/core/map/map-frame';

import { loadPreviewBasemap } from './load-preview-basemap';
import { PreviewMapView } from './preview-map-view';

/** The preview's map, on MapLibre GL JS. Browser tests wait until `data-map-state` is `idle`. */
export function PreviewMapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <div data-map-state="loading" style={{ position: 'absolute', inset: 0 }}>
      <MapFrame {...props} MapView={PreviewMapView} loadBasemap={loadPreviewBasemap} />
    </div>
  );
}
