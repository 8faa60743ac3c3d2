import type { ReactElement } from 'react';

import { installBasemap } from './install-basemap';
import type { MapCanvasProps } from './map-canvas-props';
import { MapFrame } from './map-frame';
import { NativeMapView } from './native-map-view';

/** The phone's map: MapLibre Native on the basemap that is bundled with the app. */
export function NativeMapCanvas(props: MapCanvasProps): ReactElement {
  return <MapFrame {...props} MapView={NativeMapView} loadBasemap={installBasemap} />;
}
