import type { Point } from '@ochava/contract';

/** The width of the world at zoom 0, in points. */
const WORLD_WIDTH = 512;
/** Two markers that are this many points apart overlap neither their circles nor their labels. */
const MARKER_SPACING = 34;
/** Stations at one position never separate, so both are drawn in full from this zoom. */
const MAX_SEPARATION_ZOOM = 19;

/**
 * Returns, for each point, the lowest integer zoom from which its marker overlaps the marker of no
 * earlier point that is drawn at that zoom.
 */
export function listMarkerMinZooms(points: readonly Point[]): number[] {
  const markers: { x: number; y: number; minZoom: number }[] = [];
  for (const { lat, lon } of points) {
    const x = (lon / 360) * WORLD_WIDTH;
    const y = (Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * WORLD_WIDTH;
    let minZoom = 0;
    for (const other of markers) {
      const distance = Math.hypot(x - other.x, y - other.y);
      const separationZoom = Math.ceil(Math.log2(MARKER_SPACING / distance));
      if (separationZoom > other.minZoom) minZoom = Math.max(minZoom, separationZoom);
    }
    markers.push({ x, y, minZoom: Math.min(minZoom, MAX_SEPARATION_ZOOM) });
  }
  return markers.map(({ minZoom }) => minZoom);
}
