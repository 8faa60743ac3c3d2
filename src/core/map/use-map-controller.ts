import type { Coordinate } from '@ochava/contract';
import type { Feature } from 'geojson';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { fitCamera, getVisibleCenter, type MapCamera } from './map-camera';
import type { MapCanvasProps } from './map-canvas-props';
import { findPressTarget } from './map-press';

const NO_PADDING = { top: 0, bottom: 0 };
const CLUSTER_ZOOM_STEP = 2;

interface CameraState {
  readonly camera: MapCamera;
  readonly focusKey: string;
  readonly viewportKey: string;
  readonly hasUserMoved: boolean;
}

export interface MapController {
  /**
   * The map engine moves its camera whenever this object's identity changes. It is undefined until
   * the view is measured.
   */
  readonly camera: MapCamera | undefined;
  readonly handleLayout: (event: LayoutChangeEvent) => void;
  readonly handleMoveEnd: (camera: MapCamera, isGesture: boolean) => void;
  readonly handlePress: (coordinate: Coordinate, features: readonly Feature[]) => void;
}

/** The part of a `MapCanvas` that does not depend on the map engine. */
export function useMapController(props: MapCanvasProps): MapController {
  const { focus, padding = NO_PADDING, onCameraIdle, onFeaturePress, onMapPress } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [state, setState] = useState<CameraState>();
  const settledZoomRef = useRef<number>(undefined);

  const viewport = { ...size, ...padding };
  const viewportKey = JSON.stringify(viewport);
  const isOutdated =
    state?.focusKey !== focus.key || (state.viewportKey !== viewportKey && !state.hasUserMoved);
  if (isOutdated && size.height > 0 && focus.coordinates.length > 0) {
    const camera = fitCamera(focus, viewport);
    setState({ camera, focusKey: focus.key, viewportKey, hasUserMoved: false });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }

  function handleMoveEnd(camera: MapCamera, isGesture: boolean): void {
    settledZoomRef.current = camera.zoom;
    if (!isGesture) return;
    setState((current) => current && { ...current, hasUserMoved: true });
    onCameraIdle?.(getVisibleCenter(camera, padding));
  }

  function expandCluster(center: Coordinate): void {
    if (!state) return;
    const zoom = (settledZoomRef.current ?? state.camera.zoom) + CLUSTER_ZOOM_STEP;
    const camera = fitCamera({ coordinates: [center], zoom }, viewport);
    setState({ ...state, camera, hasUserMoved: true });
  }

  function handlePress(coordinate: Coordinate, features: readonly Feature[]): void {
    const target = findPressTarget(features, coordinate);
    if (!target) onMapPress?.(coordinate);
    else if (target.kind === 'cluster') expandCluster(target.center);
    else onFeaturePress?.(target);
  }

  return { camera: state?.camera, handleLayout, handleMoveEnd, handlePress };
}
