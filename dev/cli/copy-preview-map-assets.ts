import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { copyBasemap } from '@ochava/server/city/basemap/copy-basemap.ts';

import { PREVIEW_BASEMAP_PATH, PREVIEW_WORKER_PATH } from '../preview/map/preview-map-paths.ts';

/** Copies what the preview's map fetches: the basemap, and the worker that Metro cannot bundle. */
export async function copyPreviewMapAssets(
  cityBuildDirectory: string,
  publicDirectory: string,
): Promise<void> {
  await copyBasemap(cityBuildDirectory, join(publicDirectory, PREVIEW_BASEMAP_PATH));
  const workerUrl = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
  await cp(workerUrl, join(publicDirectory, PREVIEW_WORKER_PATH));
}
