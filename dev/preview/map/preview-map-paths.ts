/** Locations inside the preview's public directory. */
export const PREVIEW_BASEMAP_PATH = 'city';
export const PREVIEW_WORKER_PATH = 'maplibre/maplibre-gl-worker.mjs';
