import { getMetersPerLongitudeDegree } from '@ochava/contract';

const WORLD_SIZE_AT_ZOOM_0 = 512;

/** Returns the width of the whole map at `zoom`, in screen points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Returns the zoom at which one screen point covers `metersPerPoint` at `latitude`. */
export function getZoomForScale(metersPerPoint: number, latitude: number): number {
  const circumferenceM = 360 * getMetersPerLongitudeDegree(latitude);
  return Math.log2(circumferenceM / metersPerPoint / WORLD_SIZE_AT_ZOOM_0);
}
