import { type Point, projectToMercator } from '@ochava/contract';

/** The width of the world at zoom 0, in points. */
const WORLD_WIDTH = 512;
/** Two markers that are this many points apart overlap neither their circles nor their labels. */
const MARKER_SPACING = 34;
/** Upper limit of the result. Markers at one position would otherwise need an infinite zoom. */
const MAX_SEPARATION_ZOOM = 19;

/**
 * Returns, for each point, the lowest integer zoom from which its marker overlaps the marker of no
 * earlier point that is drawn at that zoom.
 */
export function listMarkerMinZooms(points: readonly Point[]): number[] {
  const markers: { x: number; y: number; minZoom: number }[] = [];
  for (const { x, y } of points.map(projectToMercator)) {
    let minZoom = 0;
    for (const other of markers) {
      const distance = Math.hypot(x - other.x, y - other.y) * WORLD_WIDTH;
      const separationZoom = Math.ceil(Math.log2(MARKER_SPACING / distance));
      if (separationZoom > other.minZoom) minZoom = Math.max(minZoom, separationZoom);
    }
    markers.push({ x, y, minZoom: Math.min(minZoom, MAX_SEPARATION_ZOOM) });
  }
  return markers.map(({ minZoom }) => minZoom);
}
