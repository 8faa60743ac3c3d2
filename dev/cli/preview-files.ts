import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildOcrPage } from '../../scripts/build-ocr-page.ts';
import { copyPreviewMapAssets } from './copy-preview-map-assets.ts';

interface PreviewFileOptions {
  readonly publicDirectory: string;
  readonly cityBuildDirectory: string;
  readonly apiBaseUrl: string;
}

/** Writes what the preview fetches at run time, so that one bundle serves any city and API. */
export async function writePreviewFiles({
  publicDirectory,
  cityBuildDirectory,
  apiBaseUrl,
}: PreviewFileOptions): Promise<void> {
  await mkdir(publicDirectory, { recursive: true });
  await copyPreviewMapAssets(cityBuildDirectory, publicDirectory);
  await buildOcrPage(publicDirectory);
  await writeFile(
    path.join(publicDirectory, 'preview-config.json'),
    JSON.stringify({ apiBaseUrl }),
  );
}
